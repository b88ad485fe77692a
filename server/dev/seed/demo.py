from sqlalchemy import select

from dev.seed.assets import seed_asset_details, seed_assets
from dev.seed.erp import seed_erp_link
from dev.seed.insights import seed_insights
from dev.seed.inspections import seed_inspections
from dev.seed.inventory import seed_part_usage, seed_parts
from dev.seed.meters import seed_meters
from dev.seed.organisation import DEMO, seed_organisation
from dev.seed.schedules import seed_schedules
from dev.seed.team import seed_team
from dev.seed.work_orders import seed_open_work, seed_work_history
from dev.seed.work_requests import seed_work_requests
from tappet.core.runtime import Runtime
from tappet.models.accounts import Account


def seed_demo_once(runtime: Runtime) -> None:
    """Create the demo organisation through the real services, unless it exists."""
    with runtime.session_factory.begin() as session:
        if session.scalar(select(Account).where(Account.email == DEMO["accounts"][0]["email"])):
            return
    plant = seed_organisation(runtime)
    seed_assets(plant)
    seed_parts(plant)
    seed_work_history(plant)
    seed_open_work(plant)
    seed_part_usage(plant)
    seed_erp_link(plant)
    seed_asset_details(plant)
    seed_inspections(plant)
    seed_schedules(plant, counter_ids=seed_meters(plant))
    seed_work_requests(plant)
    seed_insights(plant)
    seed_team(plant)
