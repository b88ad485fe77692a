"""What an admin needs to know about the worker and mail delivery."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tappet.core.runtime import Runtime
from tappet.mail.mailer import Mailer
from tappet.models.mail import OutboxMessage
from tappet.models.organisations import WorkerHeartbeat
from tappet.organisations.schemas import ServerStatus

HEARTBEAT_ID = 1
HEARTBEAT_INTERVAL = timedelta(seconds=30)
HEARTBEAT_TIMEOUT = timedelta(minutes=3)


def record_heartbeat(runtime: Runtime) -> None:
    values = {"recorded_at": datetime.now(UTC)}
    statement = insert(WorkerHeartbeat).values(id=HEARTBEAT_ID, **values)
    with runtime.session_factory.begin() as session:
        session.execute(statement.on_conflict_do_update(index_elements=[WorkerHeartbeat.id], set_=values))


def is_worker_running(session: Session) -> bool:
    heartbeat = session.get(WorkerHeartbeat, HEARTBEAT_ID)
    return heartbeat is not None and datetime.now(UTC) - heartbeat.recorded_at < HEARTBEAT_TIMEOUT


def get_server_status(session: Session, mailer: Mailer, *, org_id: UUID) -> ServerStatus:
    latest_failure_query = (
        select(OutboxMessage.last_error, func.count().over())
        .where(OutboxMessage.org_id == org_id, OutboxMessage.attempt_count > 0)
        .order_by(OutboxMessage.next_attempt_at.desc())
        .limit(1)
    )
    last_mail_error, failed_mail_count = session.execute(latest_failure_query).first() or (None, 0)
    return ServerStatus(
        is_worker_running=is_worker_running(session),
        is_mail_configured=mailer.is_configured,
        failed_mail_count=failed_mail_count,
        last_mail_error=last_mail_error,
    )
