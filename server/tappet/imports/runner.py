"""Runs import jobs in whichever process gets to them first: the API after a request, or a worker."""

from datetime import UTC, datetime, timedelta
from threading import BoundedSemaphore
from uuid import UUID

import structlog
from sqlalchemy import delete, func, select

from tappet.core.database import SessionFactory
from tappet.core.errors import ApiError
from tappet.core.runtime import Runtime
from tappet.imports.job_run import JobRun
from tappet.imports.memory import defer_garbage_collection, release_free_memory
from tappet.models.imports import ACTIVE_STATUSES, ImportJob

logger = structlog.get_logger()

MAX_ATTEMPT_COUNT = 3
JOB_RETENTION = timedelta(days=7)
INTERRUPTED_MESSAGE = "The import was interrupted and nothing was saved. Try again."

# Bounds the memory of one process. A job that gets no slot starts on a later poll.
run_slots = BoundedSemaphore(2)


def run_organisation_jobs(session_factory: SessionFactory, org_id: UUID) -> None:
    """Run the active jobs of org_id in order, unless another thread or process is running them.

    PostgreSQL releases the advisory lock when its holder dies, so the next call resumes the job.
    """
    if not run_slots.acquire(blocking=False):
        return
    try:
        with session_factory.begin() as lock_session:
            lock_key = func.hashtextextended(f"imports:{org_id}", 0)
            if lock_session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
                while job := claim_next_job(session_factory, org_id):
                    run_job(session_factory, job)
    finally:
        run_slots.release()


def claim_next_job(session_factory: SessionFactory, org_id: UUID) -> ImportJob | None:
    """Count the attempt before it starts, so that a job which kills its process cannot repeat for ever."""
    with session_factory.begin() as session:
        job = session.scalar(
            select(ImportJob)
            .where(ImportJob.org_id == org_id, ImportJob.status.in_(ACTIVE_STATUSES))
            .order_by(ImportJob.created_at)
            .limit(1)
            .with_for_update()
        )
        if job:
            job.attempt_count += 1
        return job


def run_job(session_factory: SessionFactory, job: ImportJob) -> None:
    run = JobRun(session_factory, job)
    if job.attempt_count > MAX_ATTEMPT_COUNT:
        run.store_values(status="error", message=INTERRUPTED_MESSAGE)
        return
    try:
        with defer_garbage_collection():
            run.execute_step()
    except ApiError as error:
        run.store_values(status="error", message=error.body.message)
    except Exception:
        # The job stays active, so the caller's loop retries it up to MAX_ATTEMPT_COUNT.
        logger.exception("import_attempt_failed", job_id=str(job.id), attempt_count=job.attempt_count)
    release_free_memory()


def resume_import_jobs(runtime: Runtime) -> None:
    with runtime.session_factory.begin() as session:
        query = select(ImportJob.org_id).where(ImportJob.status.in_(ACTIVE_STATUSES)).distinct()
        org_ids = session.scalars(query).all()
    for org_id in org_ids:
        run_organisation_jobs(runtime.session_factory, org_id)


def delete_expired_import_jobs(runtime: Runtime) -> None:
    with runtime.session_factory.begin() as session:
        is_expired = ImportJob.created_at < datetime.now(UTC) - JOB_RETENTION
        session.execute(delete(ImportJob).where(is_expired, ImportJob.status.not_in(ACTIVE_STATUSES)))
