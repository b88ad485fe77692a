"""Ties files to synced records. A member can read a file if they can read a record that links to it."""

from collections.abc import Collection
from datetime import UTC, datetime, timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from tappet.change_tracking.change_set import ChangeSet
from tappet.change_tracking.scope import is_in_scope
from tappet.core.actor import Actor
from tappet.core.errors import InvalidInputError, NotFoundError
from tappet.models.base import Base, SyncedRecord
from tappet.models.media import Media, MediaKind, MediaLink

# How long an upload waits for its link, and a removed link for its upload, from a device that is offline.
UNMATCHED_RETENTION = timedelta(days=90)

IMAGE_KINDS: tuple[MediaKind, ...] = ("image",)


def link_media(
    changes: ChangeSet,
    media_id: UUID,
    record: SyncedRecord,
    *,
    actor: Actor | None,
    kinds: Collection[MediaKind] = IMAGE_KINDS,
    is_manager_only: bool = False,
) -> None:
    """Link media_id to record, before or after its upload. Linking twice changes nothing.

    actor must have sent the file or be able to read it. Pass None only for an id that the server chose.
    """
    session = changes.session
    media = session.get(Media, media_id, with_for_update=True)
    if media is None and actor is not None:
        media = Media(id=media_id, org_id=changes.org_id, uploaded_by=actor.user_id, kinds=list(kinds))
        session.add(media)
    elif media is None or media.is_deleted or (actor and not can_read_media(session, actor, media)):
        raise NotFoundError(f"Media {media_id} was not found")
    media.kinds = [kind for kind in media.kinds if kind in kinds]
    if not media.kinds:
        raise InvalidInputError(f"Media {media_id} is not of kind {' or '.join(kinds)}")
    media.purge_at = None
    session.flush()
    session.merge(
        MediaLink(
            media_id=media_id,
            table_name=record.__tablename__,
            record_id=record.id,
            is_manager_only=is_manager_only,
        )
    )


def unlink_media(changes: ChangeSet, record: SyncedRecord, media_id: UUID | None = None) -> None:
    """Remove record's link to media_id, or all its links. The worker purges a file that has none left."""
    statement = delete(MediaLink).where(
        MediaLink.table_name == record.__tablename__, MediaLink.record_id == record.id
    )
    if media_id is not None:
        statement = statement.where(MediaLink.media_id == media_id)
    unlinked_ids = changes.session.scalars(statement.returning(MediaLink.media_id)).all()
    query = select(Media).where(Media.id.in_(unlinked_ids), ~exists().where(MediaLink.media_id == Media.id))
    now = datetime.now(UTC)
    for media in changes.session.scalars(query):
        media.is_deleted = True
        media.purge_at = now if media.storage_path else now + UNMATCHED_RETENTION


def can_read_media(session: Session, actor: Actor, media: Media) -> bool:
    """A file without links is readable only by the member who sent it."""
    if media.org_id != actor.org_id or media.is_deleted:
        return False
    links = session.scalars(select(MediaLink).where(MediaLink.media_id == media.id)).all()
    if not links:
        return media.uploaded_by == actor.user_id
    return any(can_read_linked_record(session, actor, link) for link in links)


def can_read_linked_record(session: Session, actor: Actor, link: MediaLink) -> bool:
    if link.is_manager_only and not actor.is_manager:
        return False
    record = session.get(get_model(link.table_name), link.record_id)
    return record is not None and is_in_scope(actor, record)


@cache
def get_model(table_name: str) -> type[SyncedRecord]:
    models = (mapper.class_ for mapper in Base.registry.mappers)
    return next(model for model in models if model.__tablename__ == table_name)
