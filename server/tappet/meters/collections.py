from sqlalchemy import select
from sqlalchemy.orm import aliased

from tappet.change_tracking.collection import Collection
from tappet.change_tracking.record_json import build_json_array
from tappet.change_tracking.scope import build_site_scope
from tappet.meters.readings import NEWEST_FIRST
from tappet.meters.schemas import MeterReadingRecord, MeterRecord
from tappet.models.meters import Meter, MeterReading

SYNCED_READING_COUNT = 100

RecentReading = aliased(MeterReading)
RECENT_READING_IDS = (
    select(RecentReading.id)
    .where(RecentReading.meter_id == Meter.id)
    .order_by(RecentReading.read_at.desc(), RecentReading.sequence.desc())
    .limit(SYNCED_READING_COUNT)
    .correlate(Meter)
)

METERS = Collection(
    Meter,
    MeterRecord,
    scope=build_site_scope(Meter.site_id),
    computed_fields={
        "readings": build_json_array(
            MeterReadingRecord,
            MeterReading,
            where=(MeterReading.meter_id == Meter.id) & MeterReading.id.in_(RECENT_READING_IDS),
            order_by=NEWEST_FIRST,
        )
    },
)
