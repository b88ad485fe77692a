from datetime import datetime
from decimal import Decimal
from typing import Any, ClassVar, Literal
from uuid import UUID

from sqlalchemy import BigInteger, DateTime, ForeignKey, Index, MetaData, Numeric, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        Literal: Text,
        datetime: DateTime(timezone=True),
        Decimal: Numeric(15, 3),
        list[UUID]: ARRAY(Uuid),
        list[str]: ARRAY(Text),
        dict[str, Any]: JSONB(none_as_null=True),
        list[dict[str, Any]]: JSONB(none_as_null=True),
    }


class SyncedRecord(Base):
    """A row that devices keep a copy of. Write it only through a ChangeSet."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), sort_order=-1)
    change_sequence: Mapped[int] = mapped_column(BigInteger)


class SiteRecord(SyncedRecord):
    """A synced row that only members of its site can read."""

    __abstract__ = True

    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))


class FieldTimestampsMixin:
    """Stores the time of the last write to each field, for last-write-wins merging."""

    field_timestamps: Mapped[dict[str, Any]] = mapped_column(default=dict)


def build_sync_index() -> Index:
    """Build the index that pulls use. Every SyncedRecord table lists it in __table_args__."""
    return Index(None, "org_id", "change_sequence")
