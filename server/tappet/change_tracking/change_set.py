from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from tappet.core.errors import InvalidInputError
from tappet.models.base import SiteRecord, SyncedRecord
from tappet.models.organisations import Organisation
from tappet.models.sync import Tombstone

# The trigger signal_change notifies this channel when an organisation's last_change_sequence is updated.
CHANGE_CHANNEL = "tappet_changes"
SUBSCRIPTIONS_KEY = "subscriptions"

Subscription = tuple[type, Callable[["ChangeSet", Any], None]]

# FOR NO KEY UPDATE serialises writers without blocking foreign key checks on the row.
LOCK_ORGANISATION = (
    select(Organisation)
    .where(Organisation.id == bindparam("org_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


class ChangeSet:
    """Writes the synced records of one locked organisation. Obtain it from track_changes."""

    def __init__(self, session: Session, organisation: Organisation) -> None:
        self.session = session
        self.organisation = organisation
        self.org_id = organisation.id
        self.changed_ids: dict[str, set[UUID]] = {}

    def reserve_sequences(self, count: int) -> range:
        """Reserve count change sequence numbers, for a bulk statement that gives one to each row."""
        first_sequence = self.organisation.last_change_sequence + 1
        self.organisation.last_change_sequence += count
        return range(first_sequence, first_sequence + count)

    def add_record(self, record: SyncedRecord) -> None:
        self.add_records([record])

    def add_records(self, records: Iterable[SyncedRecord]) -> None:
        """Insert records at once, so that their defaults are set and other rows can reference them."""
        for record in records:
            record.id = record.id or uuid4()
            if Session.identity_key(type(record), record.id) in self.session.identity_map:
                raise InvalidInputError(f"id {record.id} is already in use")
            record.org_id = self.org_id
            self.mark_changed(record)
            self.session.add(record)
        self.session.flush()

    def mark_changed(self, record: SyncedRecord) -> None:
        record.change_sequence = self._allocate_sequence(record)

    def move_record(self, record: SiteRecord, *, previous_site_id: UUID) -> None:
        """Remove record from the devices of members who can read only previous_site_id."""
        self.add_tombstone(record, site_id=previous_site_id)
        self.mark_changed(record)

    def delete_record(self, record: SyncedRecord) -> None:
        self.add_tombstone(record, site_id=record.site_id if isinstance(record, SiteRecord) else None)
        self.session.delete(record)
        self.session.flush()

    def add_tombstone(self, record: SyncedRecord, *, site_id: UUID | None) -> None:
        """Make devices at site_id (all devices if None) drop record, unless they can still read it."""
        self.session.add(
            Tombstone(
                org_id=self.org_id,
                change_sequence=self._allocate_sequence(record),
                table_name=record.__tablename__,
                record_id=record.id,
                site_id=site_id,
            )
        )

    def publish_event(self, event: object) -> None:
        subscriptions: list[Subscription] = self.session.info[SUBSCRIPTIONS_KEY]
        for event_type, handle_event in subscriptions:
            if isinstance(event, event_type):
                handle_event(self, event)

    def _allocate_sequence(self, record: SyncedRecord) -> int:
        self.changed_ids.setdefault(record.__tablename__, set()).add(record.id)
        return self.reserve_sequences(1).start


@contextmanager
def track_changes(session: Session, org_id: UUID) -> Iterator[ChangeSet]:
    """Lock the organisation until session's transaction ends, and signal its devices on commit.

    The lock makes change sequence order equal commit order. Do no slow work while holding it.
    """
    organisation = session.scalars(LOCK_ORGANISATION, {"org_id": org_id}).one()
    yield ChangeSet(session, organisation)
    session.flush()
