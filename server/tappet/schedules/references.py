from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tappet.change_tracking.change_set import ChangeSet
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.actor import Actor
from tappet.core.errors import InvalidInputError
from tappet.models.assets import Asset
from tappet.models.inventory import Part
from tappet.models.meters import Meter
from tappet.schedules.schemas import ScheduleRequest
from tappet.work_orders.service import validate_assignees


def validate_references(changes: ChangeSet, actor: Actor, request: ScheduleRequest) -> UUID:
    """Check every id in request against actor's scope, and return the site of its targets."""
    session = changes.session
    preload_references(session, request)
    site_ids = {
        get_scoped_record(session, actor, Asset, target.asset_id).site_id for target in request.targets
    }
    if len(site_ids) > 1:
        message = f"The assets in targets are at {len(site_ids)} sites; expected 1"
        raise InvalidInputError(message, fields={"targets": message})
    for target in request.targets:
        meter = target.meter_id and get_scoped_record(session, actor, Meter, target.meter_id)
        if meter and (meter.asset_id, meter.kind) != (target.asset_id, "cumulative"):
            message = f"Meter {meter.id} is not a cumulative meter of asset {target.asset_id}"
            raise InvalidInputError(message, fields={"targets": message})
    for expected_part in request.expected_parts:
        get_scoped_record(session, actor, Part, expected_part.part_id)
    site_id = site_ids.pop()
    validate_assignees(changes, request.assignee_ids, site_id=site_id)
    return site_id


def preload_references(session: Session, request: ScheduleRequest) -> None:
    """Load the records that request names with one query per table. session must retain loaded objects."""
    ids_by_model = {
        Asset: [target.asset_id for target in request.targets],
        Meter: [target.meter_id for target in request.targets if target.meter_id],
        Part: [expected_part.part_id for expected_part in request.expected_parts],
    }
    for model, record_ids in ids_by_model.items():
        session.scalars(select(model).where(model.id.in_(record_ids))).all()
