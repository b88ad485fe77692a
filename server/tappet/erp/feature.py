from datetime import timedelta

from tappet.change_tracking.collection import Collection
from tappet.erp.network import ErpNetwork, SystemNetwork
from tappet.erp.router import router
from tappet.erp.schemas import ErpLinkRecord
from tappet.erp.sync import sync_due_links
from tappet.feature import Feature, Job
from tappet.models.erp import ErpLink

ERP_FEATURE = Feature(
    routers=[router],
    collections=[Collection(ErpLink, ErpLinkRecord)],
    jobs=[Job(sync_due_links, timedelta(seconds=30))],
    service_factories={ErpNetwork: lambda _settings: SystemNetwork()},
)
