from datetime import datetime

from tappet.change_tracking.collection import Collection
from tappet.core.schemas import RecordSchema
from tappet.models.erp import ErpLink


class ErpLinkRecord(RecordSchema):
    last_synced_at: datetime | None


ERP_LINKS = Collection(ErpLink, ErpLinkRecord)
