from datetime import datetime
from decimal import Decimal
from itertools import pairwise
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tappet.models.meters import MeterReading

NEWEST_FIRST = (MeterReading.read_at.desc(), MeterReading.sequence.desc())


def find_latest_reading(session: Session, meter_id: UUID) -> MeterReading | None:
    return session.scalar(
        select(MeterReading).where(MeterReading.meter_id == meter_id).order_by(*NEWEST_FIRST).limit(1)
    )


def compute_usage(session: Session, meter_id: UUID, *, since: datetime) -> Decimal:
    """Sum the increases of a cumulative meter after since. A decrease means that the counter was reset."""
    query = select(MeterReading.value).where(MeterReading.meter_id == meter_id).order_by(*NEWEST_FIRST)
    values = [
        *session.scalars(query.where(MeterReading.read_at > since)),
        *session.scalars(query.where(MeterReading.read_at <= since).limit(1)),
    ]
    return sum((later - earlier for later, earlier in pairwise(values) if later > earlier), Decimal(0))
