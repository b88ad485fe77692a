"""Creates, through the API, an organisation with a record for every placeholder of the examples."""

from dataclasses import dataclass

from dev.api_client import MemberClient, generate_id, read_json, sign_up_admin
from dev.import_client import preview_file
from tests.api_contract.example import Credential, Id, NewId
from tests.api_contract.locations import replace_value, walk_values
from tests.api_contract.mutation_examples import (
    CHECKLIST_ITEM,
    FAILED_RUN_FIELDS,
    ON_WORK_ORDER,
    PART_FIELDS,
    READING,
    STOCK_KEY,
    WORK_ORDER_FIELDS,
)
from tests.api_contract.route_examples import (
    ASSETS_FILE,
    COPILOT_QUESTION,
    ERP_LINK,
    INSPECTION_ITEM,
    PHOTO_FILE,
    TEAM,
    TEMPLATE,
    TIMING,
)
from tests.factories import SIGNATURE
from tests.media_factories import upload_file

UNIT_COST = 731.19
HOURLY_RATE = 864.27


@dataclass
class SeededSite:
    manager: MemberClient
    operator: MemberClient
    # Occurs in the text of the records that only this site's members may read.
    private_text: str
    # By placeholder.
    values: dict

    def resolve_placeholders(self, inputs):
        for location, value in walk_values(inputs):
            if isinstance(value, NewId):
                inputs = replace_value(inputs, location, generate_id())
            elif isinstance(value, Id | Credential):
                inputs = replace_value(inputs, location, self.values[value])
        return inputs

    def post_json(self, client, path, body):
        return read_json(client.send_request("POST", path, json=self.resolve_placeholders(body)))


@dataclass
class SeededOrganisation:
    admin: MemberClient
    sites: list[SeededSite]


def seed_organisation(http_client, site_names):
    admin = sign_up_admin(http_client)
    shared_ids = {Id.PART: generate_id(), Id.WAREHOUSE_SITE: admin.create_site("Warehouse")}
    admin.send_request("PATCH", "/organisation", json={"hourlyRate": HOURLY_RATE}).raise_for_status()
    admin.apply_mutation(
        "part.create", {**PART_FIELDS, "id": shared_ids[Id.PART], "sku": "SEA-035", "unitCost": UNIT_COST}
    )
    # The last admin could not delete their account.
    second_admin = admin.add_member("Robin Admin", "manager", [shared_ids[Id.WAREHOUSE_SITE]])
    admin.send_request("PATCH", f"/members/{second_admin.user_id}", json={"isAdmin": True}).raise_for_status()
    sites = [seed_site(admin, site_name, shared_ids) for site_name in site_names]
    admin.send_request("PUT", "/erp-link", json=sites[0].resolve_placeholders(ERP_LINK)).raise_for_status()
    return SeededOrganisation(admin, sites)


def seed_site(admin, site_name, shared_ids):
    site_id = admin.create_site(site_name)
    manager = admin.add_member("Dana Okafor", "manager", [site_id])
    operator = admin.add_member("Luis Moreno", "operator", [site_id], managerId=manager.user_id)
    values = {
        **{placeholder: generate_id() for placeholder in Id},
        **shared_ids,
        Id.SITE: site_id,
        Id.MANAGER: manager.user_id,
        Id.OPERATOR: operator.user_id,
        Credential.OPERATOR_EMAIL: operator.email,
    }
    site = SeededSite(manager, operator, f"Private{site_name}", values)
    reset_response = site.post_json(admin, f"/members/{operator.user_id}/reset-code", {})
    values[Credential.RESET_CODE] = reset_response["code"]
    values[Id.TEAM] = site.post_json(manager, "/teams", {**TEAM, "name": site_name})["id"]
    seed_assets(site)
    seed_work_orders(site)
    seed_plans(site)
    seed_requests(site)
    mention = {**ON_WORK_ORDER, "text": "Is this done?", "mentionedIds": [Id.OPERATOR]}
    apply_mutations(site, manager, [("comment.add", mention)])
    values[Id.NOTIFICATION] = operator.list_records("notifications")[0]["id"]
    return site


def apply_mutations(site, client, mutations):
    for mutation_type, payload in mutations:
        client.apply_mutation(mutation_type, site.resolve_placeholders(payload))


def seed_assets(site):
    on_asset = {"assetId": Id.ASSET, "name": site.private_text}
    mutations = [
        ("asset.create", {"id": Id.ASSET, "siteId": Id.SITE, "name": site.private_text}),
        ("asset.create", {"id": Id.UNUSED_ASSET, "siteId": Id.SITE, "name": site.private_text}),
        ("asset_document.add", {**on_asset, "id": Id.DOCUMENT, "kind": "pdf"}),
        ("meter.create", {**on_asset, "id": Id.METER, "unit": "h", "kind": "cumulative"}),
        ("meter_reading.add", {**READING, "value": 100}),
        ("stock.adjust", {**STOCK_KEY, "delta": 10, "reason": "received"}),
    ]
    apply_mutations(site, site.manager, mutations)


def seed_work_orders(site):
    fields = {**WORK_ORDER_FIELDS, "title": site.private_text}
    mutations = [
        ("work_order.create", {**fields, "id": Id.DONE_WORK_ORDER}),
        ("work_order.start", {"id": Id.DONE_WORK_ORDER}),
        ("part_usage.add", {**STOCK_KEY, "id": generate_id(), "workOrderId": Id.DONE_WORK_ORDER, "qty": 1}),
        ("work_order.complete", {"id": Id.DONE_WORK_ORDER, "signature": SIGNATURE}),
        ("work_order.create", {**fields, "id": Id.SHORTFALL_WORK_ORDER}),
        (
            "part_usage.add",
            {**STOCK_KEY, "id": generate_id(), "workOrderId": Id.SHORTFALL_WORK_ORDER, "qty": 50},
        ),
        ("work_order.create", {**fields, "id": Id.STARTED_WORK_ORDER}),
        ("work_order.start", {"id": Id.STARTED_WORK_ORDER}),
        ("checklist_item.add", {**CHECKLIST_ITEM, "text": site.private_text}),
        ("part_usage.add", {**ON_WORK_ORDER, **STOCK_KEY, "id": Id.PART_USAGE, "qty": 1}),
        ("time_entry.add", {**ON_WORK_ORDER, "id": Id.TIME_ENTRY, "minutes": 60, "userId": Id.OPERATOR}),
        ("attachment.add", {**ON_WORK_ORDER, "id": Id.PHOTO, "kind": "photo"}),
    ]
    apply_mutations(site, site.operator, mutations)
    upload_file(site.operator, site.values[Id.PHOTO], PHOTO_FILE["content"]).raise_for_status()


def seed_plans(site):
    """Create a schedule, and an inspection template with a failed run."""
    schedule = {**TIMING, "title": site.private_text, "targets": [{"assetId": Id.ASSET}]}
    site.values[Id.SCHEDULE] = site.post_json(site.manager, "/schedules", schedule)["id"]
    items = [{**INSPECTION_ITEM, "id": Id.INSPECTION_ITEM}]
    template = {**TEMPLATE, "siteId": Id.SITE, "name": site.private_text, "items": items}
    site.values[Id.TEMPLATE] = site.post_json(site.manager, "/inspection-templates", template)["id"]
    apply_mutations(
        site, site.operator, [("inspection_run.submit", {**FAILED_RUN_FIELDS, "id": Id.FAILED_RUN})]
    )


def seed_requests(site):
    """Create an invite, an import job, a Copilot request and a work request."""
    manager, values = site.manager, site.values
    invite = manager.create_invite("operator", [values[Id.SITE]])
    values[Id.INVITE], values[Credential.INVITE_CODE] = invite["id"], invite["code"]
    values[Id.IMPORT_JOB] = preview_file(manager, values[Id.SITE], "assets", ASSETS_FILE["content"])["id"]
    values[Id.COPILOT_REQUEST] = site.post_json(site.operator, "/copilot/requests", COPILOT_QUESTION)["id"]
    link_url = read_json(manager.send_request("PUT", f"/work-request-links/{values[Id.SITE]}"))["url"]
    values[Credential.LINK_TOKEN] = link_url.rpartition("/")[2]
    form = {"description": site.private_text, "location": "Line 1", "requesterName": "Sam Reed"}
    manager.http_client.post(link_url, data=form)
    values[Id.WORK_REQUEST] = manager.list_records("workRequests")[0]["id"]
