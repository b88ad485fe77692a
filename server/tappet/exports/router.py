from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from tappet.authentication.dependencies import CurrentAdmin, CurrentManager
from tappet.core.dependencies import CurrentRuntime, DatabaseSession
from tappet.exports.archive import write_archive
from tappet.exports.responses import build_file_response, build_table_response
from tappet.exports.schemas import ExportRequest
from tappet.exports.service import read_export_table

router = APIRouter(prefix="/exports", tags=["exports"], default_response_class=StreamingResponse)


@router.post("")
def export_records(body: ExportRequest, actor: CurrentManager, session: DatabaseSession) -> StreamingResponse:
    table = read_export_table(session, actor, body.kind, body.filters)
    return build_table_response(body.kind, body.format, table)


@router.get("/organisation")
def export_organisation(
    actor: CurrentAdmin,
    runtime: CurrentRuntime,
    include_media: Annotated[bool, Query(alias="includeMedia")] = True,
) -> StreamingResponse:
    return build_file_response(
        "tappet_data", "zip", partial(write_archive, runtime, actor, include_media=include_media)
    )
