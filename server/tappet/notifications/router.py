from fastapi import APIRouter

from tappet.authentication.dependencies import CurrentActor
from tappet.core.dependencies import CurrentRuntime, DatabaseSession
from tappet.mail.mailer import Mailer
from tappet.models.accounts import Account
from tappet.notifications.schemas import NotificationPreferences, UpdateNotificationPreferencesRequest

router = APIRouter(tags=["notifications"])


@router.get("/notification-preferences")
def get_notification_preferences(
    actor: CurrentActor, runtime: CurrentRuntime, session: DatabaseSession
) -> NotificationPreferences:
    return NotificationPreferences(
        email_types=session.get_one(Account, actor.user_id).email_notification_types,
        is_mail_configured=runtime.services.get(Mailer).is_configured,
    )


@router.put("/notification-preferences", status_code=204)
def update_notification_preferences(
    body: UpdateNotificationPreferencesRequest, actor: CurrentActor, session: DatabaseSession
) -> None:
    session.get_one(Account, actor.user_id).email_notification_types = sorted(body.email_types)
