"""Stores, reads and purges files. Storage is slow, so never call these under the organisation lock."""

from collections.abc import Collection
from datetime import UTC, datetime
from typing import get_args
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from tappet.change_tracking.change_set import track_changes
from tappet.change_tracking.events import MediaUploaded
from tappet.core.errors import ApiError, NotFoundError
from tappet.core.runtime import Runtime
from tappet.media.errors import MediaDeletedError, UnsupportedFileError
from tappet.media.links import UNMATCHED_RETENTION
from tappet.media.preparation import PreparedFile, prepare_file
from tappet.media.storage import MediaStorage
from tappet.models.media import Media, MediaKind

PURGE_BATCH_SIZE = 500


def store_media(
    runtime: Runtime,
    content: bytes,
    *,
    media_id: UUID,
    org_id: UUID,
    uploaded_by: UUID | None = None,
    kinds: Collection[MediaKind] = get_args(MediaKind),
) -> str:
    """Validate and store content in its own transactions, and return its storage path.

    Storing a media_id again keeps the first file.
    """
    with runtime.session_factory.begin() as session:
        media = find_own_media(session, media_id, uploaded_by)
    if media and media.storage_path:
        return media.storage_path

    file = prepare_file(content)
    require_kind(file, kinds)
    storage = runtime.services.get(MediaStorage)
    # Each attempt has its own path, so concurrent attempts cannot overwrite each other.
    storage_path = f"{org_id}/{media_id.hex[:2]}/{media_id}.{uuid4().hex[:8]}"
    storage.write_file(storage_path, file.content)
    if file.thumbnail:
        storage.write_file(get_thumbnail_path(storage_path), file.thumbnail)

    new_media = Media(id=media_id, org_id=org_id, uploaded_by=uploaded_by, kinds=list(kinds))
    try:
        recorded_path = record_upload(runtime, new_media, file, storage_path)
    except ApiError:
        delete_files(storage, storage_path)
        raise
    if recorded_path != storage_path:
        delete_files(storage, storage_path)
    return recorded_path


def record_upload(runtime: Runtime, new_media: Media, file: PreparedFile, storage_path: str) -> str:
    """Return the path that the row holds, which differs from storage_path if another attempt won."""
    with runtime.session_factory.begin() as session, track_changes(session, new_media.org_id) as changes:
        media = find_own_media(session, new_media.id, new_media.uploaded_by)
        if media is None:
            media = new_media
            media.purge_at = datetime.now(UTC) + UNMATCHED_RETENTION
            session.add(media)
        if media.storage_path is None:
            require_kind(file, media.kinds)
            media.kinds = [file.file_type.kind]
            media.content_type = file.file_type.content_type
            media.byte_count = len(file.content)
            media.storage_path = storage_path
            changes.publish_event(MediaUploaded(media.id))
        return media.storage_path


def find_own_media(session: Session, media_id: UUID, uploaded_by: UUID | None) -> Media | None:
    media = session.get(Media, media_id)
    if media and media.uploaded_by != uploaded_by:
        raise NotFoundError(f"Media {media_id} was not found")
    if media and media.is_deleted:
        raise MediaDeletedError(f"Media {media_id} was deleted with its record")
    return media


def require_kind(file: PreparedFile, kinds: Collection[str]) -> None:
    if file.file_type.kind not in kinds:
        raise UnsupportedFileError(f"The file has kind {file.file_type.kind}; expected {' or '.join(kinds)}")


def read_media(runtime: Runtime, session: Session, media_id: UUID) -> bytes | None:
    """Read a file without an access check. Returns None if it has not been uploaded or is missing."""
    media = session.get(Media, media_id)
    if media is None or media.storage_path is None:
        return None
    try:
        return b"".join(runtime.services.get(MediaStorage).read_file(media.storage_path))
    except FileNotFoundError:
        return None


def purge_media(runtime: Runtime) -> None:
    """Remove the files that no record links to."""
    query = (
        select(Media)
        .where(Media.purge_at <= datetime.now(UTC))
        .limit(PURGE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    with runtime.session_factory.begin() as session:
        for media in session.scalars(query).all():
            if media.storage_path:
                delete_files(runtime.services.get(MediaStorage), media.storage_path)
            session.delete(media)


def get_thumbnail_path(storage_path: str) -> str:
    return f"{storage_path}.thumbnail"


def delete_files(storage: MediaStorage, storage_path: str) -> None:
    storage.delete_file(storage_path)
    storage.delete_file(get_thumbnail_path(storage_path))
