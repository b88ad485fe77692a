from collections.abc import Callable
from typing import Any

from sqlalchemy import update
from sqlalchemy.orm import InstrumentedAttribute, Session

from tappet.core.database import SessionFactory
from tappet.imports.bulk_writer import BulkWriter
from tappet.imports.columns import create_header_scorer
from tappet.imports.context import ImportContext, load_context
from tappet.imports.error_file import build_error_csv
from tappet.imports.errors import StalePlanError
from tappet.imports.identity_checksum import compute_identity_checksum
from tappet.imports.kinds.registry import IMPORTERS
from tappet.imports.memory import begin_bulk_session, release_free_memory
from tappet.imports.parsed_sheet import ParsedSheet, deserialise_parsed_sheet, serialise_parsed_sheet
from tappet.imports.planning import Plan, build_plan
from tappet.imports.queries import read_binary_value
from tappet.imports.reading.files import deserialise_sheet, read_sheet, serialise_sheet
from tappet.imports.reading.sheet import Sheet
from tappet.imports.sheet_parsing import MissingInput, compute_parse_digest, parse_sheet
from tappet.models.imports import ImportJob

# Shares of a commit's progress bar.
PLANNING_SHARE = 0.2
STAGING_SHARE = 0.65
# The share of planning that is parsing.
PARSING_SHARE = 0.7
PREVIEW_CHANGED_MESSAGE = "Your records changed after this preview, so nothing was imported. Check it again."


class JobRun:
    """Takes one revision of a job from "validating" or "running" to its next status."""

    def __init__(self, session_factory: SessionFactory, job: ImportJob) -> None:
        self._session_factory = session_factory
        self._job = job
        self._score_header = create_header_scorer(IMPORTERS[job.kind].fields)

    def execute_step(self) -> None:
        is_commit = self._job.status == "running"
        with begin_bulk_session(self._session_factory) as session:
            context = load_context(session, self._job)
            checksum = compute_identity_checksum(session, self._job.org_id)
            plan = self._build_plan(context, progress_share=PLANNING_SHARE if is_commit else 1)
            preview = plan.preview
            values: dict[str, Any] = {"preview": preview.model_dump(mode="json"), "progress": 1}
            if isinstance(plan, MissingInput):
                values |= {"status": "needs_input", "message": plan.message, "error_csv": None}
            elif is_commit and plan.digest == self._job.plan_digest:
                self._write_plan(context, plan, checksum)
                values["status"] = "done"
            else:
                values |= {"status": "ready", "plan_digest": plan.digest}
                values["message"] = PREVIEW_CHANGED_MESSAGE if is_commit else None
                errors = plan.errors
                # Frees the planned rows before the sheet is loaded again.
                del plan
                release_free_memory()
                values["error_csv"] = (
                    build_error_csv(self._load_sheet(context), preview, errors) if errors else None
                )
            # The records and the status "done" commit together, so a resumed job never writes twice.
            is_job_updated = self._update_job(session, values)
            if is_commit and not is_job_updated:
                raise StalePlanError(f"Another runner finished ImportJob {self._job.id}")
        if values["status"] == "done":
            self._clear_stored_content()

    def store_values(self, **values: Any) -> None:
        """Update the job in a separate transaction, which clients see at once."""
        with self._session_factory.begin() as session:
            self._update_job(session, values)

    def _update_job(self, session: Session, values: dict[str, Any]) -> bool:
        """Return False if the job's revision or status has changed since this run started."""
        is_same_revision = (ImportJob.id == self._job.id) & (ImportJob.revision == self._job.revision)
        statement = update(ImportJob).where(is_same_revision, ImportJob.status == self._job.status)
        return session.scalar(statement.values(values).returning(ImportJob.id)) is not None

    def _clear_stored_content(self) -> None:
        """Deleting large values is slow, so it is not part of the transaction that locks the organisation."""
        statement = update(ImportJob).values(content=b"", cached_sheet=None, parsed_sheet=None)
        with self._session_factory.begin() as session:
            session.execute(statement.where(ImportJob.id == self._job.id))

    def _store_binary_columns(self, **values: Any) -> None:
        with begin_bulk_session(self._session_factory) as session:
            self._update_job(session, values)

    def _read_bytes(self, column: InstrumentedAttribute[bytes | None]) -> bytes:
        with begin_bulk_session(self._session_factory) as session:
            return read_binary_value(session, column, self._job.id) or b""

    def _build_plan(self, context: ImportContext, *, progress_share: float) -> Plan | MissingInput:
        def store_progress(fraction: float) -> None:
            self.store_values(progress=fraction * PARSING_SHARE * progress_share)

        sheet = self._load_parsed_sheet(context, store_progress)
        return sheet if isinstance(sheet, MissingInput) else build_plan(context, sheet)

    def _load_parsed_sheet(
        self, context: ImportContext, on_progress: Callable[[float], None]
    ) -> ParsedSheet | MissingInput:
        digest = compute_parse_digest(context)
        if (data := self._read_bytes(ImportJob.parsed_sheet)).startswith(digest):
            on_progress(1)
            return deserialise_parsed_sheet(data.removeprefix(digest), IMPORTERS[self._job.kind].fields)
        sheet = parse_sheet(context, lambda: self._load_sheet(context), on_progress)
        if isinstance(sheet, ParsedSheet):
            self._store_binary_columns(parsed_sheet=digest + serialise_parsed_sheet(sheet))
        return sheet

    def _load_sheet(self, context: ImportContext) -> Sheet:
        if cached_sheet := self._read_bytes(ImportJob.cached_sheet):
            sheet = deserialise_sheet(cached_sheet)
            if context.options.sheet_name in (None, sheet.name):
                return sheet
        content = self._read_bytes(ImportJob.content)
        sheet = read_sheet(content, context.options.sheet_name, self._score_header)
        if sheet.name:
            self._store_binary_columns(cached_sheet=serialise_sheet(sheet))
        return sheet

    def _write_plan(self, context: ImportContext, plan: Plan, expected_checksum: int) -> None:
        row_count = plan.preview.created_count + plan.preview.updated_count

        def store_progress(staged_count: int) -> None:
            fraction = staged_count / max(row_count * plan.importer.records_per_row, staged_count)
            self.store_values(progress=PLANNING_SHARE + fraction * STAGING_SHARE)

        writer = BulkWriter(context, self._session_factory, store_progress)
        plan.importer.stage_records(writer)
        with writer.lock_organisation() as changes:
            checksum = compute_identity_checksum(
                context.session, changes.org_id, sequence_limit=writer.first_staged_sequence
            )
            if checksum != expected_checksum:
                raise StalePlanError("Assets or parts changed between planning and locking")
            plan.importer.update_records(writer, changes)
