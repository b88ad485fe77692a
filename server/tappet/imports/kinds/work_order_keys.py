from collections import defaultdict
from hashlib import blake2b

from sqlalchemy import select

from tappet.imports.context import ImportContext
from tappet.imports.errors import InvalidRowError
from tappet.imports.kinds.work_order_assets import ASSET_FIELD_NAMES
from tappet.imports.kinds.work_order_repeats import build_repeat_key, pair_repeats, read_repeats
from tappet.imports.parsed_sheet import ParsedRow
from tappet.imports.parsing.text import build_lookup_key, quote_value
from tappet.imports.queries import build_membership_condition, stream_rows
from tappet.models.work_orders import WorkOrder

DATE_FIELD_NAMES = ("created_at", "due_at", "started_at", "completed_at")
MAX_NUMBER_DIGIT_COUNT = 9


class WorkOrderKeys:
    """Recognises rows that an earlier import created, and rows of this organisation's own exports.

    A row's key is its id and title. Without an id it is its text, asset and first date, and how many
    identical rows precede it, since real histories repeat a job within a day.
    """

    def __init__(self, context: ImportContext, rows: list[ParsedRow]) -> None:
        self._context = context
        self.keys_by_row_number: dict[int, str] = {}
        self._first_row_numbers: dict[str, int] = {}
        # The rows without an id, by fingerprint.
        repeated_rows: defaultdict[str, list[ParsedRow]] = defaultdict(list)
        for row in rows:
            key = compute_fingerprint(row)
            if "external_id" in row.values:
                self._first_row_numbers.setdefault(key, row.number)
            else:
                repeated_rows[key].append(row)
                key = build_repeat_key(key, len(repeated_rows[key]))
            self.keys_by_row_number[row.number] = key

        query = select(WorkOrder.import_key, WorkOrder.number).where(
            WorkOrder.org_id == context.job.org_id,
            build_membership_condition(WorkOrder.import_key, self.keys_by_row_number.values()),
        )
        self._numbers_by_key = {row.import_key: row.number for row in stream_rows(context.session, query)}
        self._pair_partial_imports(repeated_rows)
        self._add_exported_numbers([row for row in rows if not self._has_match(row)])

    def find_existing_number(self, row: ParsedRow) -> int | None:
        """Raises InvalidRowError if an earlier row has the same id and title."""
        key = self.keys_by_row_number[row.number]
        first_row_number = self._first_row_numbers.get(key, row.number)
        if first_row_number != row.number:
            message = (
                f"Work order {quote_value(row.values['external_id'])} is already in row {first_row_number}."
            )
            raise InvalidRowError("external_id", message)
        return self._numbers_by_key.get(key)

    def _has_match(self, row: ParsedRow) -> bool:
        return self.keys_by_row_number[row.number] in self._numbers_by_key

    def _pair_partial_imports(self, repeated_rows: dict[str, list[ParsedRow]]) -> None:
        """Row order alone cannot tell which repeats exist if an earlier import rejected some of them."""
        fingerprints = [
            fingerprint
            for fingerprint, rows in repeated_rows.items()
            if any(map(self._has_match, rows))
            and ("original_row" in rows[0].values or not all(map(self._has_match, rows)))
        ]
        for fingerprint, repeats in read_repeats(self._context, fingerprints).items():
            self._numbers_by_key.update({repeat.import_key: repeat.number for repeat in repeats})
            for row, key in pair_repeats(fingerprint, repeated_rows[fingerprint], repeats):
                self.keys_by_row_number[row.number] = key

    def _add_exported_numbers(self, rows: list[ParsedRow]) -> None:
        query = select(WorkOrder.site_id, WorkOrder.number, WorkOrder.title).where(
            WorkOrder.org_id == self._context.job.org_id,
            build_membership_condition(WorkOrder.number, list_numeric_ids(rows)),
        )
        for site_id, number, title in stream_rows(self._context.session, query):
            exported_row = ParsedRow(number, site_id, {"external_id": str(number), "title": title})
            self._numbers_by_key[compute_fingerprint(exported_row)] = number


def compute_fingerprint(row: ParsedRow) -> str:
    values = row.values
    if "external_id" in values:
        texts = [values["external_id"], values["title"]]
    else:
        first_date = next((values[name].isoformat() for name in DATE_FIELD_NAMES if name in values), "")
        texts = [first_date, *(values.get(name) for name in ("title", "description", *ASSET_FIELD_NAMES))]
    content = "\n".join(map(build_lookup_key, texts))
    return blake2b(row.site_id.bytes + content.encode(), digest_size=16).hexdigest()


def list_numeric_ids(rows: list[ParsedRow]) -> list[int]:
    external_ids = (row.values.get("external_id", "") for row in rows)
    return [int(text) for text in external_ids if text.isdecimal() and len(text) <= MAX_NUMBER_DIGIT_COUNT]
