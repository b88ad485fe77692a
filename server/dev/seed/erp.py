from pydantic import SecretStr

from dev.fake_erp.demo import DEMO_ERP_ROWS, WAREHOUSES_BY_SITE_NAME, get_demo_erp_url
from dev.fake_erp.server import FAKE_ERP_SECRET
from dev.seed.plant import DemoPlant
from tappet.erp.schemas import SaveErpLinkRequest
from tappet.erp.service import require_link, save_link
from tappet.erp.sync import claim_organisation_link, store_rows


def seed_erp_link(plant: DemoPlant) -> None:
    """Link the fake ERP and store its rows directly, because it need not be running yet."""
    request = SaveErpLinkRequest(
        kind="erpnext",
        endpoint=get_demo_erp_url(),
        secret=SecretStr(FAKE_ERP_SECRET),
        warehouse_sites={
            warehouse: plant.site_ids[name] for name, warehouse in WAREHOUSES_BY_SITE_NAME.items()
        },
    )
    save_link(plant.runtime, plant.actors["dana"], request)
    store_rows(
        plant.runtime, require_link(claim_organisation_link(plant.runtime, plant.org_id)), DEMO_ERP_ROWS
    )
