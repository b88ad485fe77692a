from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from tappet.authentication.dependencies import CurrentManager
from tappet.core.dependencies import DatabaseSession
from tappet.exports.responses import build_table_response
from tappet.exports.schemas import ExportRequest
from tappet.exports.service import read_export_table

router = APIRouter(prefix="/exports", tags=["exports"], default_response_class=StreamingResponse)


@router.post("")
def export_records(body: ExportRequest, actor: CurrentManager, session: DatabaseSession) -> StreamingResponse:
    table = read_export_table(session, actor, body.kind, body.filters)
    return build_table_response(body.kind, body.format, table)
