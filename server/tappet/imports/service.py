from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, defer

from tappet.change_tracking.scope import get_scoped_record
from tappet.core.actor import Actor
from tappet.core.errors import NotFoundError
from tappet.core.schemas import MAX_NAME_LENGTH
from tappet.imports.columns import create_header_scorer
from tappet.imports.errors import ImportStatusError
from tappet.imports.kinds.registry import IMPORTERS
from tappet.imports.options import merge_options
from tappet.imports.parsing.text import clean_line
from tappet.imports.reading.files import check_file
from tappet.imports.schemas import ImportJobResponse, ImportJobSummary, ImportOptions, create_empty_preview
from tappet.models.imports import ImportJob, ImportKind, ImportStatus
from tappet.models.organisations import Site

RECENT_JOB_COUNT = 10
COMMITTED_STATUSES: tuple[ImportStatus, ...] = ("running", "done")


def create_job(
    session: Session, actor: Actor, *, kind: ImportKind, site_id: UUID, file_name: str, content: bytes
) -> ImportJob:
    check_file(content, create_header_scorer(IMPORTERS[kind].fields))
    job = ImportJob(
        org_id=actor.org_id,
        site_id=get_scoped_record(session, actor, Site, site_id).id,
        created_by=actor.user_id,
        created_at=datetime.now(UTC),
        kind=kind,
        file_name=clean_line(file_name)[:MAX_NAME_LENGTH],
        content=content,
        preview=create_empty_preview().model_dump(mode="json"),
    )
    session.add(job)
    session.flush()
    # Back in the pool, the connection would keep a buffer of the file's size.
    session.connection().detach()
    return job


def select_own_jobs(actor: Actor) -> Select[ImportJob]:
    query = select(ImportJob).where(ImportJob.org_id == actor.org_id, ImportJob.created_by == actor.user_id)
    return query if actor.is_admin else query.where(ImportJob.site_id.in_(actor.site_ids))


def list_recent_jobs(session: Session, actor: Actor) -> list[ImportJob]:
    query = select_own_jobs(actor).options(defer(ImportJob.preview)).order_by(ImportJob.created_at.desc())
    return list(session.scalars(query.limit(RECENT_JOB_COUNT)))


def get_job(session: Session, actor: Actor, job_id: UUID, *, for_update: bool = False) -> ImportJob:
    query = select_own_jobs(actor).where(ImportJob.id == job_id)
    job = session.scalar(query.with_for_update() if for_update else query)
    if job is None:
        raise NotFoundError(f"ImportJob {job_id} was not found")
    return job


def update_options(job: ImportJob, patch: ImportOptions) -> None:
    if job.status in COMMITTED_STATUSES:
        raise ImportStatusError(f"ImportJob {job.id} has status {job.status} and cannot be changed")
    job.options = merge_options(job, patch).model_dump(mode="json")
    start_revision(job, "validating")


def request_commit(job: ImportJob) -> None:
    """Start the commit. A repeated request changes nothing."""
    if job.status == "ready":
        start_revision(job, "running")
    elif job.status not in COMMITTED_STATUSES:
        raise ImportStatusError(f"ImportJob {job.id} has status {job.status}; a commit requires status ready")


def start_revision(job: ImportJob, status: ImportStatus) -> None:
    job.status = status
    job.revision += 1
    job.attempt_count = 0
    job.progress = 0
    job.message = None


def build_job_response(job: ImportJob) -> ImportJobResponse:
    return ImportJobResponse(
        **dict(ImportJobSummary.model_validate(job)),
        **job.preview,
        create_missing_assets=ImportOptions.model_validate(job.options).create_missing_assets,
    )
