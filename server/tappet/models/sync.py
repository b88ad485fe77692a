from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tappet.models.base import Base


class Tombstone(Base):
    """Marks a record that was deleted, or that left site_id."""

    __tablename__ = "tombstones"

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), primary_key=True)
    change_sequence: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    table_name: Mapped[str]
    record_id: Mapped[UUID]
    site_id: Mapped[UUID | None]


class StoredMutationResult(Base):
    """The outcome of a mutation, which a replay of the same id returns again."""

    __tablename__ = "mutation_results"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)
    mutation_id: Mapped[UUID] = mapped_column(primary_key=True)
    error: Mapped[dict[str, Any] | None]
    # Record ids by table name.
    changed_ids: Mapped[dict[str, Any]]
    received_at: Mapped[datetime]
