from datetime import UTC, datetime
from hashlib import sha256
from uuid import uuid4, uuid5

from tappet.authentication.rate_limits import RateLimit, count_attempt
from tappet.change_tracking.change_set import track_changes
from tappet.core.runtime import Runtime
from tappet.media.links import link_media
from tappet.media.service import store_media
from tappet.models.organisations import Site
from tappet.models.work_requests import WorkRequest
from tappet.notifications.service import NotificationContent, notify_site_managers
from tappet.work_requests.schemas import WorkRequestSubmission

MAX_SUBMISSIONS_PER_ADDRESS = 10
MAX_SUBMISSIONS_PER_SITE = 40
MAX_NOTIFICATION_LENGTH = 200


def count_submission(runtime: Runtime, site: Site, client_address: str) -> None:
    """Raises RateLimitedError. The address is counted first, so one client cannot use up the site's limit."""
    key = f"work-request:{site.id}"
    count_attempt(runtime.session_factory, RateLimit(f"{key}:{client_address}", MAX_SUBMISSIONS_PER_ADDRESS))
    count_attempt(runtime.session_factory, RateLimit(key, MAX_SUBMISSIONS_PER_SITE))


def submit_request(runtime: Runtime, site: Site, submission: WorkRequestSubmission, *, photo: bytes) -> None:
    """Store a request and notify the managers of site. Posting the same form again changes nothing."""
    request = WorkRequest(
        **submission.model_dump(by_alias=False, exclude={"form_id"}),
        id=uuid5(site.id, submission.model_dump_json() + sha256(photo).hexdigest()),
        site_id=site.id,
        photo_id=uuid4() if photo else None,
        created_at=datetime.now(UTC),
    )
    if request.photo_id:
        store_media(runtime, photo, media_id=request.photo_id, org_id=site.org_id, kinds=["image"])
    with runtime.session_factory.begin() as session, track_changes(session, site.org_id) as changes:
        if session.get(WorkRequest, request.id):
            return
        changes.add_record(request)
        if request.photo_id:
            link_media(changes, request.photo_id, request, actor=None, is_manager_only=True)
        notify_site_managers(changes, build_notification(request))


def build_notification(request: WorkRequest) -> NotificationContent:
    return NotificationContent(
        type="work_request",
        ref_id=request.id,
        site_id=request.site_id,
        title=collapse_whitespace(f"Request from {request.requester_name}"),
        body=collapse_whitespace(f"{request.location}: {request.description}")[:MAX_NOTIFICATION_LENGTH],
        path=f"/requests/{request.id}",
    )


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())
