"""The search index. It is derived from synced records and can be rebuilt from them."""

from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from tappet.models.base import Base

EntryType = Literal["work_order", "instructions", "safety", "inspection_run", "document", "part"]


class SearchEntry(Base):
    """One completed work order, inspection finding, part or passage of text."""

    __tablename__ = "search_entries"
    __table_args__ = (Index(None, "terms", postgresql_using="gin"), Index(None, "org_id", "type", "asset_id"))

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id", ondelete="CASCADE"))
    # None for a part, which every member can read.
    site_id: Mapped[UUID | None]
    asset_id: Mapped[UUID | None]
    type: Mapped[EntryType]
    record_id: Mapped[UUID] = mapped_column(index=True)
    page_number: Mapped[int | None]
    occurred_at: Mapped[datetime | None]
    excerpt: Mapped[str]
    title_terms: Mapped[str] = mapped_column(TSVECTOR)
    terms: Mapped[str] = mapped_column(TSVECTOR)
    # The number of components and faults that the title names.
    title_length: Mapped[int]
    # The concept of each word, which search_words counts until this entry is deleted.
    word_concepts: Mapped[dict[str, Any]] = mapped_column(deferred=True)


class SearchWord(Base):
    """A word of an organisation's entries, for spelling variants and term weights."""

    __tablename__ = "search_words"
    __table_args__ = (Index(None, "org_id", "concept"),)

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id", ondelete="CASCADE"), primary_key=True)
    # The C collation lets the primary key serve prefix ranges.
    word: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    concept: Mapped[str]
    entry_count: Mapped[int]


class SearchIndexState(Base):
    __tablename__ = "search_index_states"

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id", ondelete="CASCADE"), primary_key=True)
    # Every change up to this change_sequence is in the index.
    indexed_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    entry_count: Mapped[int] = mapped_column(default=0)
    vocabulary_version: Mapped[str]


class IndexedDocument(Base):
    """Marks a document whose text has been extracted, even if it had none."""

    __tablename__ = "indexed_documents"

    document_id: Mapped[UUID] = mapped_column(
        ForeignKey("asset_documents.id", ondelete="CASCADE"), primary_key=True
    )
