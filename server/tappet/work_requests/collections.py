from tappet.change_tracking.collection import Collection
from tappet.change_tracking.scope import ACTOR_IS_MANAGER, build_site_scope
from tappet.models.work_requests import WorkRequest
from tappet.work_requests.schemas import WorkRequestRecord

WORK_REQUESTS = Collection(
    WorkRequest,
    WorkRequestRecord,
    scope=ACTOR_IS_MANAGER & build_site_scope(WorkRequest.site_id),
    history_condition=WorkRequest.status != "pending",
)
