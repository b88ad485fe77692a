"""Writes all of an organisation's data as one ZIP file."""

from typing import IO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from sqlalchemy import select
from sqlalchemy.orm import Session

from tappet.core.actor import Actor
from tappet.core.runtime import Runtime
from tappet.exports.archive_tables import iterate_table_queries
from tappet.exports.schemas import ExportFilters
from tappet.exports.service import FETCH_ROW_COUNT, QUERY_BUILDERS, read_export_table
from tappet.exports.writers import write_csv
from tappet.media.storage import MediaStorage
from tappet.models.media import Media

# The extension of any other content type is its subtype.
EXTENSIONS_BY_CONTENT_TYPE = {"image/jpeg": "jpg", "audio/mp4": "m4a", "audio/mpeg": "mp3"}


def write_archive(runtime: Runtime, actor: Actor, output: IO[bytes], *, include_media: bool) -> None:
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        with runtime.session_factory.begin() as session:
            # One snapshot keeps the references between files valid.
            session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
            write_records(archive, session, actor)
            storage_paths = read_storage_paths(session, actor.org_id) if include_media else {}
        write_media(archive, runtime.services.get(MediaStorage), storage_paths)


def write_records(archive: ZipFile, session: Session, actor: Actor) -> None:
    for kind in QUERY_BUILDERS:
        with archive.open(f"spreadsheets/{kind}.csv", "w", force_zip64=True) as entry:
            write_csv(read_export_table(session, actor, kind, ExportFilters()), entry)
    for table_name, query in iterate_table_queries(actor.org_id):
        with archive.open(f"records/{table_name}.jsonl", "w", force_zip64=True) as entry:
            lines = session.scalars(query.execution_options(yield_per=FETCH_ROW_COUNT))
            entry.writelines(f"{line}\n".encode() for line in lines)


def read_storage_paths(session: Session, org_id: UUID) -> dict[str, str]:
    """Read the storage path of each uploaded file that a record links to, by its name in the archive."""
    query = select(Media.id, Media.content_type, Media.storage_path).where(
        Media.org_id == org_id, Media.purge_at.is_(None)
    )
    return {
        f"{media_id}.{get_extension(content_type)}": storage_path
        for media_id, content_type, storage_path in session.execute(query)
        if content_type and storage_path
    }


def get_extension(content_type: str) -> str:
    return EXTENSIONS_BY_CONTENT_TYPE.get(content_type, content_type.partition("/")[2])


def write_media(archive: ZipFile, storage: MediaStorage, storage_paths: dict[str, str]) -> None:
    missing_names = []
    for name, storage_path in storage_paths.items():
        try:
            chunks = storage.read_file(storage_path)
        except FileNotFoundError:
            missing_names.append(name)
            continue
        with archive.open(f"media/{name}", "w") as entry:
            entry.writelines(chunks)
    if missing_names:
        archive.writestr("media/missing.txt", "\n".join(missing_names))
