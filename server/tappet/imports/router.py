from collections.abc import Callable
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Form, Query, UploadFile
from fastapi.responses import StreamingResponse

from tappet.authentication.dependencies import CurrentManager
from tappet.core.dependencies import CurrentRuntime, DatabaseSession
from tappet.core.errors import NotFoundError
from tappet.exports.responses import build_file_response, build_table_response
from tappet.exports.schemas import FileFormat
from tappet.imports import service
from tappet.imports.kinds.registry import IMPORTERS
from tappet.imports.runner import run_organisation_jobs
from tappet.imports.schemas import ImportJobResponse, ImportJobSummary, ImportOptions
from tappet.models.imports import ACTIVE_STATUSES, ImportJob, ImportKind

router = APIRouter(prefix="/imports", tags=["imports"])

JobResponder = Callable[[ImportJob], ImportJobResponse]


async def create_job_responder(runtime: CurrentRuntime, background_tasks: BackgroundTasks) -> JobResponder:
    """Every response about an active job also starts its runner, so imports need no worker."""

    def respond_with_job(job: ImportJob) -> ImportJobResponse:
        if job.status in ACTIVE_STATUSES:
            background_tasks.add_task(run_organisation_jobs, runtime.session_factory, job.org_id)
        return service.build_job_response(job)

    return respond_with_job


RespondWithJob = Annotated[JobResponder, Depends(create_job_responder)]


@router.post("")
def create_import(
    file: UploadFile,
    kind: Annotated[ImportKind, Form()],
    site_id: Annotated[UUID, Form(alias="siteId")],
    actor: CurrentManager,
    session: DatabaseSession,
    respond_with_job: RespondWithJob,
) -> ImportJobResponse:
    job = service.create_job(
        session, actor, kind=kind, site_id=site_id, file_name=file.filename or kind, content=file.file.read()
    )
    return respond_with_job(job)


@router.get("")
def list_imports(actor: CurrentManager, session: DatabaseSession) -> list[ImportJobSummary]:
    return [ImportJobSummary.model_validate(job) for job in service.list_recent_jobs(session, actor)]


@router.get("/templates/{kind}", response_class=StreamingResponse)
def download_import_template(
    kind: ImportKind,
    _actor: CurrentManager,
    file_format: Annotated[FileFormat, Query(alias="format")] = "csv",
) -> StreamingResponse:
    return build_table_response(f"{kind}_template", file_format, IMPORTERS[kind].template)


@router.get("/{id}")
def get_import(
    id: UUID, actor: CurrentManager, session: DatabaseSession, respond_with_job: RespondWithJob
) -> ImportJobResponse:
    return respond_with_job(service.get_job(session, actor, id))


@router.patch("/{id}")
def update_import(
    id: UUID,
    body: ImportOptions,
    actor: CurrentManager,
    session: DatabaseSession,
    respond_with_job: RespondWithJob,
) -> ImportJobResponse:
    job = service.get_job(session, actor, id, for_update=True)
    service.update_options(job, body)
    return respond_with_job(job)


@router.post("/{id}/commit")
def commit_import(
    id: UUID, actor: CurrentManager, session: DatabaseSession, respond_with_job: RespondWithJob
) -> ImportJobResponse:
    job = service.get_job(session, actor, id, for_update=True)
    service.request_commit(job)
    return respond_with_job(job)


@router.get("/{id}/errors", response_class=StreamingResponse)
def download_import_errors(id: UUID, actor: CurrentManager, session: DatabaseSession) -> StreamingResponse:
    error_csv = service.get_job(session, actor, id).error_csv
    if error_csv is None:
        raise NotFoundError(f"ImportJob {id} has no row errors")
    return build_file_response("import_problems", "csv", lambda output: output.write(error_csv))
