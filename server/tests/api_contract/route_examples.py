"""One valid request for each route, and who may send it."""

from datetime import UTC, datetime, timedelta

from dev.api_client import PASSWORD, build_mutation, generate_id
from tests.api_contract.example import (
    ANY_ADMIN,
    ANY_MANAGER,
    ANY_MEMBER,
    FORBIDDEN,
    NOT_FOUND,
    ORGANISATION_ADMINS,
    PUBLIC,
    SITE_MANAGERS,
    SITE_MEMBERS,
    Access,
    Credential,
    Example,
    Id,
    NewId,
)
from tests.api_contract.mutation_examples import ASSIGNMENT_FIELDS
from tests.erp.factories import build_connection
from tests.factories import build_checklist_item
from tests.inspections.factories import build_item
from tests.media_factories import build_image

MEMBER_ADMINS = Access(operator=FORBIDDEN, manager=FORBIDDEN)
COPILOT_REQUEST_AUTHOR = Access(manager=NOT_FOUND, admin=NOT_FOUND)
IMPORT_AUTHOR = Access(operator=FORBIDDEN, admin=NOT_FOUND)

NOW = datetime.now(UTC)
PERIOD = {"startDate": f"{NOW - timedelta(days=7):%F}", "endDate": f"{NOW + timedelta(days=1):%F}"}
SITE_PERIOD = {**PERIOD, "siteIds": [Id.SITE]}
NEW_ACCOUNT = {"email": "sam@example.com", "password": PASSWORD, "displayName": "Sam Reed"}
OPERATOR_ACCOUNT = {"email": Credential.OPERATOR_EMAIL}
TEAM = {"name": "Night shift", "memberIds": [Id.OPERATOR]}
ERP_LINK = {**build_connection(), "warehouseSites": {"Main": Id.SITE}}
PHOTO_FILE = {"filename": "photo.jpg", "content": build_image(size=(16, 16))}
# The last row has no name, so that the job has an error file.
ASSETS_FILE = {"filename": "assets.csv", "content": b"Name,Code\nMixer,M-1\n,M-2\n"}
INSPECTION_ITEM = build_item("number", min=1, max=8)
TEMPLATE = {
    "name": "Pump round",
    "items": [INSPECTION_ITEM],
    "intervalDays": 7,
    "assetIds": [Id.ASSET],
    # Validation folds this shorthand into assetIds.
    "assetId": None,
}
COPILOT_QUESTION = {"contextType": "asset", "contextId": Id.ASSET, "prompt": "What failed before?"}
TIMING = {"intervalCount": 1, "intervalUnit": "month", "firstDueAt": (NOW + timedelta(days=9)).isoformat()}
SCHEDULE = {
    **TIMING,
    "basis": "completion",
    "meterInterval": 500,
    "title": "Grease the bearings",
    "assigneeIds": [Id.OPERATOR],
    "checklist": [build_checklist_item()],
    "expectedParts": [{"partId": Id.PART, "qty": 1}],
    "targets": [{"assetId": Id.ASSET, "meterId": Id.METER}],
}

SITE_PATH = {"site_id": Id.SITE}
MEMBER_PATH = {"user_id": Id.OPERATOR}
TEMPLATE_PATH = {"template_id": Id.TEMPLATE}
SCHEDULE_PATH = {"schedule_id": Id.SCHEDULE}
REQUEST_PATH = {"request_id": Id.WORK_REQUEST}
IMPORT_PATH = {"id": Id.IMPORT_JOB}
LINK_PATH = {"token": Credential.LINK_TOKEN}


def build_push_body(mutation_type, payload):
    # The server keeps the occurredAt of a retry, so an extreme value reaches the handler.
    mutation = build_mutation(
        mutation_type, payload, occurred_at=NOW, retryOf=generate_id(), dependsOn=[generate_id()]
    )
    return {"sentAt": NOW.isoformat(), "mutations": [mutation]}


ROUTE_EXAMPLES = {
    "GET /health": Example(PUBLIC),
    "POST /sync/push": Example(
        ANY_MEMBER, build_push_body("notification.mark_read", {"ids": [generate_id()]})
    ),
    "GET /sync/pull": Example(ANY_MEMBER, query={"cursor": ""}),
    # Accounts
    "POST /auth/sign-up": Example(PUBLIC, {**NEW_ACCOUNT, "organisationName": "Hillside Dairy"}),
    "POST /auth/redeem-invite": Example(PUBLIC, {**NEW_ACCOUNT, "inviteCode": Credential.INVITE_CODE}),
    "POST /auth/sign-in": Example(PUBLIC, {**OPERATOR_ACCOUNT, "password": PASSWORD}),
    "POST /auth/request-reset-code": Example(PUBLIC, OPERATOR_ACCOUNT),
    "POST /auth/reset-password": Example(
        PUBLIC, {**OPERATOR_ACCOUNT, "code": Credential.RESET_CODE, "newPassword": PASSWORD}
    ),
    "POST /auth/sign-out": Example(ANY_MEMBER),
    "POST /auth/change-password": Example(ANY_MEMBER, {"currentPassword": PASSWORD, "newPassword": PASSWORD}),
    "POST /auth/delete-account": Example(ANY_MEMBER, {"password": PASSWORD}),
    "GET /notification-preferences": Example(ANY_MEMBER),
    "PUT /notification-preferences": Example(ANY_MEMBER, {"emailTypes": ["assigned"]}),
    # Organisation
    "PATCH /organisation": Example(ANY_ADMIN, {"name": "Hillside Dairy"}),
    "GET /organisation/server-status": Example(ANY_ADMIN),
    "GET /currencies": Example(ANY_ADMIN),
    "GET /timezones": Example(ANY_MANAGER),
    "POST /sites": Example(ANY_MANAGER, {"name": "East yard", "timezone": "UTC"}),
    "PATCH /sites/{site_id}": Example(SITE_MANAGERS, {"timezone": "Asia/Tokyo"}, path=SITE_PATH),
    "PATCH /members/{user_id}": Example(
        MEMBER_ADMINS, {"siteIds": [Id.SITE], "managerId": Id.MANAGER}, path=MEMBER_PATH
    ),
    "POST /members/{user_id}/reset-code": Example(ORGANISATION_ADMINS, path=MEMBER_PATH),
    "GET /invites": Example(ANY_MANAGER),
    "POST /invites": Example(
        SITE_MANAGERS,
        {"role": "operator", "siteIds": [Id.SITE], "managerId": Id.MANAGER, "email": "sam@example.com"},
    ),
    "DELETE /invites/{invite_id}": Example(SITE_MANAGERS, path={"invite_id": Id.INVITE}),
    "POST /teams": Example(SITE_MANAGERS, TEAM),
    "PUT /teams/{team_id}": Example(SITE_MANAGERS, TEAM, path={"team_id": Id.TEAM}),
    "DELETE /teams/{team_id}": Example(SITE_MANAGERS, path={"team_id": Id.TEAM}),
    # ERP
    "GET /erp-link": Example(ANY_ADMIN),
    "PUT /erp-link": Example(ORGANISATION_ADMINS, ERP_LINK),
    "DELETE /erp-link": Example(ANY_ADMIN),
    "POST /erp-link/test": Example(ANY_ADMIN, build_connection()),
    "POST /erp-link/sync": Example(ANY_ADMIN),
    # Media and printouts
    "POST /media": Example(ANY_MEMBER, form={"id": NewId(Id.PHOTO), "file": PHOTO_FILE}),
    "GET /media/{id}": Example(
        SITE_MEMBERS, path={"id": Id.PHOTO}, query={"size": "full"}, header={"Range": "bytes=0-9"}
    ),
    "POST /assets/labels": Example(SITE_MANAGERS, {"assetIds": [Id.ASSET], "sheetFormat": "a4_21"}),
    "GET /work-orders/{work_order_id}/pdf": Example(SITE_MEMBERS, path={"work_order_id": Id.DONE_WORK_ORDER}),
    "GET /inspection-runs/{run_id}/pdf": Example(SITE_MEMBERS, path={"run_id": Id.FAILED_RUN}),
    "POST /inspection-records/pdf": Example(
        SITE_MEMBERS, {**SITE_PERIOD, "assetIds": [Id.ASSET], "templateIds": [Id.TEMPLATE]}
    ),
    # Inspection templates
    "POST /inspection-templates": Example(SITE_MANAGERS, {**TEMPLATE, "siteId": Id.SITE}),
    "PUT /inspection-templates/{template_id}": Example(
        SITE_MANAGERS, {**TEMPLATE, "version": 1}, path=TEMPLATE_PATH
    ),
    "PATCH /inspection-templates/{template_id}": Example(
        SITE_MANAGERS, {"isArchived": True}, path=TEMPLATE_PATH
    ),
    # Schedules
    "POST /schedules": Example(SITE_MANAGERS, {**SCHEDULE, "id": NewId(Id.SCHEDULE)}),
    "POST /schedules/preview": Example(SITE_MANAGERS, {**TIMING, "siteId": Id.SITE}),
    "PUT /schedules/{schedule_id}": Example(SITE_MANAGERS, SCHEDULE, path=SCHEDULE_PATH),
    "DELETE /schedules/{schedule_id}": Example(SITE_MANAGERS, path=SCHEDULE_PATH),
    "POST /schedules/{schedule_id}/pause": Example(SITE_MANAGERS, path=SCHEDULE_PATH),
    "POST /schedules/{schedule_id}/resume": Example(SITE_MANAGERS, path=SCHEDULE_PATH),
    "POST /schedules/{schedule_id}/work-orders": Example(SITE_MANAGERS, path=SCHEDULE_PATH),
    # Work requests
    "POST /work-requests/{request_id}/approve": Example(SITE_MANAGERS, ASSIGNMENT_FIELDS, path=REQUEST_PATH),
    "POST /work-requests/{request_id}/decline": Example(SITE_MANAGERS, {"reason": "Done"}, path=REQUEST_PATH),
    "GET /work-request-links": Example(ANY_MANAGER),
    "PUT /work-request-links/{site_id}": Example(SITE_MANAGERS, path=SITE_PATH),
    "DELETE /work-request-links/{site_id}": Example(SITE_MANAGERS, path=SITE_PATH),
    "GET /work-request-links/{site_id}/poster": Example(SITE_MANAGERS, path=SITE_PATH),
    # Copilot
    "POST /copilot/requests": Example(SITE_MEMBERS, COPILOT_QUESTION),
    "GET /copilot/requests/{id}": Example(COPILOT_REQUEST_AUTHOR, path={"id": Id.COPILOT_REQUEST}),
    "GET /insights": Example(SITE_MEMBERS, query={"assetId": Id.ASSET, "siteId": Id.SITE}),
    # Imports, exports and reports
    "GET /imports": Example(ANY_MANAGER),
    "POST /imports": Example(SITE_MANAGERS, form={"kind": "assets", "siteId": Id.SITE, "file": ASSETS_FILE}),
    "GET /imports/templates/{kind}": Example(ANY_MANAGER, path={"kind": "assets"}, query={"format": "csv"}),
    "GET /imports/{id}": Example(IMPORT_AUTHOR, path=IMPORT_PATH),
    "PATCH /imports/{id}": Example(
        IMPORT_AUTHOR,
        {"columnMapping": {"name": "Name"}, "valueMapping": {"status": {"Broken": "down"}}},
        path=IMPORT_PATH,
    ),
    "POST /imports/{id}/commit": Example(IMPORT_AUTHOR, path=IMPORT_PATH),
    "GET /imports/{id}/errors": Example(IMPORT_AUTHOR, path=IMPORT_PATH),
    "POST /exports": Example(
        ANY_MANAGER,
        {
            "kind": "work_orders",
            "format": "csv",
            "filters": {
                "ids": [Id.STARTED_WORK_ORDER],
                "siteIds": [Id.SITE],
                "assigneeIds": [Id.OPERATOR],
                "partIds": [Id.PART],
            },
        },
    ),
    "GET /exports/organisation": Example(ANY_ADMIN, query={"includeMedia": True}),
    "GET /reports": Example(SITE_MANAGERS, query=SITE_PERIOD),
    "GET /reports/records": Example(SITE_MANAGERS, query={**SITE_PERIOD, "measure": "cost"}),
}

# The HTML pages, which are outside the API prefix and the OpenAPI document.
PAGE_EXAMPLES = {
    "GET /request/{token}": Example(PUBLIC, path=LINK_PATH, query={"sent": ""}),
    "POST /request/{token}": Example(
        PUBLIC,
        path=LINK_PATH,
        form={
            "formId": "1",
            "description": "Water on the floor",
            "location": "Line 1",
            "requesterName": "Sam Reed",
            "photo": PHOTO_FILE,
        },
    ),
}
