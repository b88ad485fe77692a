"""Writes search entries and keeps the word counts in step with them."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import delete, func, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tappet.models.search import EntryType, SearchEntry, SearchIndexState, SearchWord
from tappet.search.analysis import analyse_text, collect_index_terms, list_compounds, select_topic_tokens

# Keeps the terms of one entry well under the 1 MB limit of a tsvector.
MAX_BODY_LENGTH = 60_000


@dataclass(frozen=True)
class EntryText:
    type: EntryType
    record_id: UUID
    site_id: UUID | None
    asset_id: UUID | None
    title: str = ""
    body: str = ""
    excerpt: str = ""
    page_number: int | None = None
    occurred_at: datetime | None = None


def build_entry_row(org_id: UUID, entry: EntryText) -> dict[str, Any]:
    title_tokens = analyse_text(entry.title)
    body_tokens = analyse_text(entry.body[:MAX_BODY_LENGTH])
    title_terms = collect_index_terms(title_tokens) | {term for _, _, term in list_compounds(title_tokens)}
    return {
        "org_id": org_id,
        "site_id": entry.site_id,
        "asset_id": entry.asset_id,
        "type": entry.type,
        "record_id": entry.record_id,
        "page_number": entry.page_number,
        "occurred_at": entry.occurred_at,
        "excerpt": entry.excerpt,
        "title_terms": " ".join(title_terms),
        "terms": " ".join(title_terms | collect_index_terms(body_tokens)),
        "title_length": len(select_topic_tokens(title_tokens)),
        "word_concepts": {token.word: token.concept for token in title_tokens + body_tokens},
    }


def replace_entries(
    session: Session, state: SearchIndexState, *, record_ids: Sequence[UUID], entries: Sequence[EntryText]
) -> None:
    """Delete the entries of record_ids, then insert entries. The caller holds the lock on state."""
    deleted_words = session.scalars(
        delete(SearchEntry)
        .where(SearchEntry.org_id == state.org_id, SearchEntry.record_id == func.any(list(record_ids)))
        .returning(SearchEntry.word_concepts)
    ).all()
    rows = [build_entry_row(state.org_id, entry) for entry in entries]
    if rows:
        insert_entry_rows(session, rows)
    state.entry_count += len(rows) - len(deleted_words)

    count_changes = Counter(pair for row in rows for pair in row["word_concepts"].items())
    count_changes.subtract(pair for word_concepts in deleted_words for pair in word_concepts.items())
    update_word_counts(session, state.org_id, count_changes)


def insert_entry_rows(session: Session, rows: Sequence[dict[str, Any]]) -> None:
    """Send rows as one JSON parameter, which is several times faster than one INSERT for each."""
    column_list = ", ".join(rows[0])
    statement = text(
        f"INSERT INTO search_entries ({column_list}) "
        f"SELECT {column_list} FROM json_populate_recordset(NULL::search_entries, CAST(:rows AS json))"
    )
    session.execute(statement, {"rows": to_json(rows).decode()})


def update_word_counts(session: Session, org_id: UUID, count_changes: Counter[tuple[str, str]]) -> None:
    rows = [
        {"org_id": org_id, "word": word, "concept": concept, "entry_count": change}
        for (word, concept), change in count_changes.items()
        if change
    ]
    if not rows:
        return
    statement = insert(SearchWord)
    session.connection().execute(
        statement.on_conflict_do_update(
            index_elements=[SearchWord.org_id, SearchWord.word],
            set_={"entry_count": SearchWord.entry_count + statement.excluded.entry_count},
        ),
        rows,
    )
