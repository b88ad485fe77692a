"""One valid payload for each mutation type, and who may push it."""

from dev.api_client import generate_id
from tests.api_contract.example import (
    ANY_MANAGER,
    ANY_MEMBER,
    FORBIDDEN,
    ORGANISATION_MANAGERS,
    SITE_MANAGERS,
    SITE_MEMBERS,
    Access,
    Id,
    NewId,
)
from tests.factories import SIGNATURE, build_checklist_item

ATTACHMENT_AUTHOR = Access(manager=FORBIDDEN, admin=FORBIDDEN)

WORK_ORDER = {"id": Id.STARTED_WORK_ORDER}
ON_WORK_ORDER = {"workOrderId": Id.STARTED_WORK_ORDER}
CHECKLIST_ITEM = {**ON_WORK_ORDER, "id": Id.CHECKLIST_ITEM}
READING = {"id": Id.READING, "meterId": Id.METER}
STOCK_KEY = {"partId": Id.PART, "siteId": Id.SITE}
PART_FIELDS = {"name": "V-belt", "sku": "BLT-7", "unit": "each", "minQty": 2, "unitCost": 9.5}
ASSET_FIELDS = {
    "siteId": Id.SITE,
    "name": "Fan",
    "code": "F-7",
    "parentId": Id.UNUSED_ASSET,
    "photoId": Id.PHOTO,
}
ASSIGNMENT_FIELDS = {"title": "Replace the belt", "assetId": Id.ASSET, "assigneeIds": [Id.OPERATOR]}
WORK_ORDER_FIELDS = {**ASSIGNMENT_FIELDS, "siteId": Id.SITE}
FAILED_RUN_FIELDS = {
    "templateId": Id.TEMPLATE,
    "templateVersion": 1,
    "assetId": Id.ASSET,
    "results": [{"itemId": Id.INSPECTION_ITEM, "value": 12, "comment": "Too high", "photoIds": [Id.PHOTO]}],
}

MUTATION_EXAMPLES = {
    "notification.mark_read": (ANY_MEMBER, {"ids": [Id.NOTIFICATION]}),
    # Assets
    "asset.create": (SITE_MANAGERS, {**ASSET_FIELDS, "id": NewId(Id.ASSET)}),
    "asset.update": (SITE_MANAGERS, {"id": Id.ASSET, "fields": ASSET_FIELDS}),
    "asset.release_code": (SITE_MANAGERS, {"id": Id.ASSET, "code": "F-6"}),
    "asset.delete": (SITE_MANAGERS, {"id": Id.UNUSED_ASSET}),
    "asset_document.add": (
        SITE_MANAGERS,
        {"id": NewId(Id.PHOTO), "assetId": Id.ASSET, "name": "Wiring", "kind": "image"},
    ),
    "asset_document.remove": (SITE_MANAGERS, {"id": Id.DOCUMENT, "assetId": Id.ASSET}),
    # Work orders
    "work_order.create": (
        SITE_MEMBERS,
        {**WORK_ORDER_FIELDS, "id": NewId(Id.STARTED_WORK_ORDER), "checklist": [build_checklist_item()]},
    ),
    "work_order.update": (SITE_MANAGERS, {**WORK_ORDER, "fields": WORK_ORDER_FIELDS}),
    "work_order.start": (SITE_MEMBERS, {"id": Id.SHORTFALL_WORK_ORDER}),
    "work_order.pause": (SITE_MEMBERS, WORK_ORDER),
    "work_order.resume": (SITE_MEMBERS, WORK_ORDER),
    "work_order.complete": (
        SITE_MEMBERS,
        {**WORK_ORDER, "signature": SIGNATURE, "isFailure": True, "downtimeMinutes": 30},
    ),
    "work_order.cancel": (SITE_MANAGERS, WORK_ORDER),
    "work_order.reopen": (SITE_MANAGERS, {"id": Id.DONE_WORK_ORDER}),
    "work_order.delete": (SITE_MANAGERS, WORK_ORDER),
    "checklist_item.add": (SITE_MEMBERS, {**ON_WORK_ORDER, **build_checklist_item()}),
    "checklist_item.set_done": (SITE_MEMBERS, {**CHECKLIST_ITEM, "done": True}),
    "checklist_item.update": (SITE_MANAGERS, {**CHECKLIST_ITEM, "fields": {"text": "Isolate"}}),
    "checklist_item.remove": (SITE_MANAGERS, CHECKLIST_ITEM),
    "attachment.add": (SITE_MEMBERS, {**ON_WORK_ORDER, "id": NewId(Id.PHOTO), "kind": "photo"}),
    "attachment.delete": (ATTACHMENT_AUTHOR, {**ON_WORK_ORDER, "id": Id.PHOTO}),
    "comment.add": (SITE_MEMBERS, {**ON_WORK_ORDER, "text": "Belt is worn", "mentionedIds": [Id.MANAGER]}),
    "time_entry.add": (
        SITE_MEMBERS,
        {**ON_WORK_ORDER, "id": generate_id(), "minutes": 20, "userId": Id.OPERATOR},
    ),
    "time_entry.correct": (SITE_MEMBERS, {**ON_WORK_ORDER, "id": Id.TIME_ENTRY, "minutes": 25}),
    # Inventory
    "part.create": (ANY_MANAGER, {**PART_FIELDS, "id": NewId(Id.PART)}),
    "part.update": (ORGANISATION_MANAGERS, {"id": Id.PART, "fields": PART_FIELDS}),
    "part_usage.add": (SITE_MEMBERS, {**ON_WORK_ORDER, **STOCK_KEY, "id": generate_id(), "qty": 1}),
    "part_usage.update": (SITE_MEMBERS, {**ON_WORK_ORDER, "id": Id.PART_USAGE, "qty": 2}),
    "part_usage.remove": (SITE_MEMBERS, {**ON_WORK_ORDER, "id": Id.PART_USAGE}),
    "stock.adjust": (SITE_MANAGERS, {**STOCK_KEY, "delta": 3, "reason": "received"}),
    "stock.count": (SITE_MANAGERS, {**STOCK_KEY, "qty": 3}),
    "stock.record_found": (SITE_MEMBERS, {**STOCK_KEY, "workOrderId": Id.SHORTFALL_WORK_ORDER, "qty": 1}),
    "stock.set_bin_location": (SITE_MANAGERS, {**STOCK_KEY, "binLocation": "A-4"}),
    "stock.transfer": (
        SITE_MANAGERS,
        {"partId": Id.PART, "sourceSiteId": Id.SITE, "destinationSiteId": Id.WAREHOUSE_SITE, "qty": 1},
    ),
    # Inspections
    "inspection_run.submit": (SITE_MEMBERS, {**FAILED_RUN_FIELDS, "id": NewId(Id.FAILED_RUN)}),
    "inspection_run.void": (SITE_MANAGERS, {"id": Id.FAILED_RUN, "reason": "Wrong pump"}),
    "inspection_run.create_follow_up": (
        SITE_MEMBERS,
        {
            "id": Id.FAILED_RUN,
            "workOrderId": NewId(Id.STARTED_WORK_ORDER),
            "title": "Lower the pressure",
            "description": "It reads 12 bar",
            "photoIds": [Id.PHOTO],
        },
    ),
    # Meters
    "meter.create": (
        SITE_MANAGERS,
        {"id": NewId(Id.METER), "assetId": Id.ASSET, "name": "Pressure", "unit": "bar", "kind": "gauge"},
    ),
    "meter.update": (SITE_MANAGERS, {"id": Id.METER, "fields": {"name": "Run time"}}),
    "meter.delete": (SITE_MANAGERS, {"id": Id.METER}),
    "meter_reading.add": (SITE_MEMBERS, {"id": generate_id(), "meterId": Id.METER, "value": 120}),
    "meter_reading.correct": (SITE_MANAGERS, {**READING, "value": 110}),
    "meter_reading.remove": (SITE_MANAGERS, READING),
}
