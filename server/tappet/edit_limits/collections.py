import datetime
from uuid import UUID

from sqlalchemy import or_, select

from tappet.change_tracking.collection import Collection
from tappet.change_tracking.scope import ACTOR_IS_ADMIN, ACTOR_IS_MANAGER, ACTOR_SITE_IDS, ACTOR_USER_ID
from tappet.core.schemas import RecordSchema
from tappet.models.edit_limits import EditCounter
from tappet.models.organisations import Member


class EditCounterRecord(RecordSchema):
    user_id: UUID
    date: datetime.date
    count: int
    alerted: bool
    resets_at: datetime.datetime


SUPERVISED_MEMBER_QUERY = select(Member.id).where(
    Member.id == EditCounter.user_id,
    or_(ACTOR_IS_ADMIN, Member.manager_id == ACTOR_USER_ID, Member.site_ids.overlap(ACTOR_SITE_IDS)),
)

EDIT_COUNTERS = Collection(
    EditCounter,
    EditCounterRecord,
    scope=(EditCounter.user_id == ACTOR_USER_ID) | (ACTOR_IS_MANAGER & SUPERVISED_MEMBER_QUERY.exists()),
)
