"""Indexes the text of PDF documents, page by page."""

import logging
import re
import time
from io import BytesIO
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from tappet.core.runtime import Runtime
from tappet.media.service import read_media
from tappet.models.assets import Asset, AssetDocument
from tappet.models.media import Media
from tappet.models.search import IndexedDocument
from tappet.search.entries import EntryText, replace_entries
from tappet.search.indexing import lock_index
from tappet.search.passages import build_passage_entries

JOB_TIMEOUT_SECONDS = 300
MAX_PAGE_LENGTH = 20_000
MAX_PAGE_COUNT = 2000
# PostgreSQL text can hold neither U+0000 nor a lone surrogate.
INVALID_CHARACTERS = re.compile("[\x00\ud800-\udfff]")

logger = logging.getLogger(__name__)


def list_pending_document_ids(session: Session, *, asset_id: UUID | None = None) -> list[UUID]:
    statement = (
        select(AssetDocument.id)
        .join(Media, Media.id == AssetDocument.id)
        .where(
            AssetDocument.kind == "pdf",
            Media.storage_path.is_not(None),
            ~exists().where(IndexedDocument.document_id == AssetDocument.id),
        )
        .order_by(Media.byte_count)
    )
    if asset_id:
        statement = statement.where(AssetDocument.asset_id == asset_id)
    return list(session.scalars(statement))


def extract_pages(document_id: UUID, content: bytes, *, deadline: float) -> list[str]:
    """Extract each page's text, stopping at the time.monotonic value deadline or at malformed data."""
    # Imported on first use, because pypdf adds 10 MB to a process.
    from pypdf import PdfReader

    pages = []
    try:
        for page in PdfReader(BytesIO(content)).pages[:MAX_PAGE_COUNT]:
            if time.monotonic() >= deadline:
                break
            pages.append(INVALID_CHARACTERS.sub("", page.extract_text()[:MAX_PAGE_LENGTH]))
    # pypdf raises built-in exception types as well as its own for a malformed file.
    except Exception as error:
        logger.warning(
            "Text extraction from document %s failed after %d pages: %r", document_id, len(pages), error
        )
    return pages


def store_pages(session: Session, org_id: UUID, document_id: UUID, pages: list[str]) -> None:
    state = lock_index(session, org_id)
    asset = session.scalar(select(Asset).join(Asset.documents).where(AssetDocument.id == document_id))
    if asset is None or session.get(IndexedDocument, document_id) is not None:
        return
    entries: list[EntryText] = []
    for page_number, text in enumerate(pages, start=1):
        template = EntryText("document", document_id, asset.site_id, asset.id, page_number=page_number)
        entries += build_passage_entries(template, text)
    replace_entries(session, state, record_ids=[document_id], entries=entries)
    session.add(IndexedDocument(document_id=document_id))


def index_document(runtime: Runtime, document_id: UUID, *, deadline: float, allow_partial: bool) -> bool:
    """Index one document. Unless allow_partial, store nothing and return False once deadline passes."""
    with runtime.session_factory.begin() as session:
        org_id = session.scalar(select(Media.org_id).where(Media.id == document_id))
        content = read_media(runtime, session, document_id)
    pages = extract_pages(document_id, content, deadline=deadline) if content else []
    if time.monotonic() >= deadline and not allow_partial:
        return False
    if org_id:
        with runtime.session_factory.begin() as session:
            store_pages(session, org_id, document_id, pages)
    return True


def index_pending_documents(runtime: Runtime) -> None:
    with runtime.session_factory.begin() as session:
        document_ids = list_pending_document_ids(session)
    for document_id in document_ids:
        index_document(
            runtime, document_id, deadline=time.monotonic() + JOB_TIMEOUT_SECONDS, allow_partial=True
        )
