from tempfile import TemporaryFile
from typing import Annotated, Literal
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Header, Request, Response
from fastapi.responses import StreamingResponse
from starlette.requests import ClientDisconnect

from tappet.authentication.dependencies import CurrentActor
from tappet.core.dependencies import CurrentRuntime
from tappet.core.errors import ApiError, NotFoundError
from tappet.core.schemas import Schema
from tappet.media.links import can_read_media
from tappet.media.responses import FILE_HEADERS, build_file_response
from tappet.media.service import get_thumbnail_path, store_media
from tappet.media.storage import MediaStorage
from tappet.media.upload_parser import UploadParser
from tappet.models.media import Media

router = APIRouter(prefix="/media", tags=["media"])

# Waiting uploads stay on disk and take none of the threads that serve sync.
UPLOAD_THREADS = CapacityLimiter(4)

UPLOAD_SCHEMA = {
    "type": "object",
    "required": ["id", "file"],
    "properties": {
        "id": {"type": "string", "format": "uuid"},
        "file": {"type": "string", "format": "binary"},
    },
}
UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}


class UploadResponse(Schema):
    storage_path: str


@router.post("", openapi_extra={"requestBody": UPLOAD_BODY})
async def upload_media(request: Request, actor: CurrentActor, runtime: CurrentRuntime) -> UploadResponse:
    with TemporaryFile() as file:
        try:
            content_type = request.headers.get("content-type", "")
            media_id = await UploadParser(file).parse_body(content_type, request.stream())
        except ClientDisconnect as error:
            raise ApiError("The connection closed before the upload was complete") from error

        def store_file() -> str:
            file.seek(0)
            return store_media(
                runtime, file.read(), media_id=media_id, org_id=actor.org_id, uploaded_by=actor.user_id
            )

        return UploadResponse(storage_path=await to_thread.run_sync(store_file, limiter=UPLOAD_THREADS))


@router.get("/{id}", response_class=Response)
def download_media(
    id: UUID,
    actor: CurrentActor,
    runtime: CurrentRuntime,
    size: Literal["full", "thumbnail"] = "full",
    range_header: Annotated[str | None, Header(alias="Range")] = None,
) -> Response:
    with runtime.session_factory.begin() as session:
        media = session.get(Media, id)
        if not (media and media.storage_path and media.byte_count and can_read_media(session, actor, media)):
            raise NotFoundError(f"Media {id} was not found")
    storage = runtime.services.get(MediaStorage)
    try:
        if size == "thumbnail":
            chunks = storage.stream_file(get_thumbnail_path(media.storage_path))
            return StreamingResponse(chunks, headers=FILE_HEADERS, media_type="image/jpeg")
        return build_file_response(
            storage,
            media.storage_path,
            content_type=media.content_type,
            byte_count=media.byte_count,
            range_header=range_header,
        )
    except FileNotFoundError as error:
        raise NotFoundError(f"Media {id} has no file of size {size}") from error
