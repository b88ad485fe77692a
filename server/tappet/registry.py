"""Assembles the feature packages."""

from collections.abc import Mapping

from sqlalchemy.orm import sessionmaker

from tappet.accounts.feature import ACCOUNTS_FEATURE
from tappet.asset_health.feature import ASSET_HEALTH_FEATURE
from tappet.assets.feature import ASSETS_FEATURE
from tappet.change_tracking.change_set import SUBSCRIPTIONS_KEY
from tappet.copilot.feature import COPILOT_FEATURE
from tappet.core.database import create_database_engine
from tappet.core.runtime import Runtime, Services
from tappet.core.settings import Settings
from tappet.edit_limits.feature import EDIT_LIMITS_FEATURE
from tappet.erp.feature import ERP_FEATURE
from tappet.exports.feature import EXPORTS_FEATURE
from tappet.imports.feature import IMPORTS_FEATURE
from tappet.insights.feature import INSIGHTS_FEATURE
from tappet.inspections.feature import INSPECTIONS_FEATURE
from tappet.inventory.feature import INVENTORY_FEATURE
from tappet.mail.feature import MAIL_FEATURE
from tappet.media.feature import MEDIA_FEATURE
from tappet.meters.feature import METERS_FEATURE
from tappet.notifications.feature import NOTIFICATIONS_FEATURE
from tappet.organisations.feature import ORGANISATIONS_FEATURE
from tappet.printouts.feature import PRINTOUTS_FEATURE
from tappet.reports.feature import REPORTS_FEATURE
from tappet.schedules.feature import SCHEDULES_FEATURE
from tappet.work_orders.feature import WORK_ORDERS_FEATURE
from tappet.work_requests.feature import WORK_REQUESTS_FEATURE

# A new device loads collections in this order, and subscribers to one event run in this order.
FEATURES = (
    ORGANISATIONS_FEATURE,
    ACCOUNTS_FEATURE,
    EDIT_LIMITS_FEATURE,
    MAIL_FEATURE,
    NOTIFICATIONS_FEATURE,
    MEDIA_FEATURE,
    ASSETS_FEATURE,
    ASSET_HEALTH_FEATURE,
    WORK_ORDERS_FEATURE,
    INVENTORY_FEATURE,
    ERP_FEATURE,
    INSPECTIONS_FEATURE,
    PRINTOUTS_FEATURE,
    METERS_FEATURE,
    SCHEDULES_FEATURE,
    WORK_REQUESTS_FEATURE,
    COPILOT_FEATURE,
    INSIGHTS_FEATURE,
    IMPORTS_FEATURE,
    EXPORTS_FEATURE,
    REPORTS_FEATURE,
)

COLLECTIONS = [collection for feature in FEATURES for collection in feature.collections]
MUTATION_TYPES = {
    mutation_type.name: mutation_type for feature in FEATURES for mutation_type in feature.mutation_types
}
SUBSCRIPTIONS = [subscription for feature in FEATURES for subscription in feature.subscriptions]
JOBS = [job for feature in FEATURES for job in feature.jobs]


def create_services(settings: Settings, overrides: Mapping[type, object] | None = None) -> Services:
    """Create the production implementation of every interface that overrides does not provide."""
    implementations = dict(overrides or {})
    for feature in FEATURES:
        for interface, create_service in feature.service_factories.items():
            if interface not in implementations:
                implementations[interface] = create_service(settings)
    return Services(implementations)


def create_runtime(settings: Settings, services: Services) -> Runtime:
    engine = create_database_engine(settings.database_url)
    session_factory = sessionmaker(engine, expire_on_commit=False, info={SUBSCRIPTIONS_KEY: SUBSCRIPTIONS})
    return Runtime(settings=settings, services=services, engine=engine, session_factory=session_factory)
