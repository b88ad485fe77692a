"""Pairs rows that share a fingerprint with the work orders that an earlier import made of some of them."""

from collections import defaultdict
from collections.abc import Collection, Iterator
from decimal import Decimal
from itertools import count
from typing import NamedTuple

from sqlalchemy import func, select

from tappet.imports.context import ImportContext
from tappet.imports.kinds.work_order_fields import DEFAULT_TYPE
from tappet.imports.parsed_sheet import ParsedRow
from tappet.imports.queries import build_membership_condition, stream_rows
from tappet.models.work_orders import WorkOrder


class Repeat(NamedTuple):
    import_key: str
    number: int
    type: str
    cost: Decimal | None


def build_repeat_key(fingerprint: str, occurrence: int) -> str:
    return f"{fingerprint}-{occurrence}"


def read_repeats(context: ImportContext, fingerprints: Collection[str]) -> dict[str, list[Repeat]]:
    repeats: defaultdict[str, list[Repeat]] = defaultdict(list)
    if fingerprints:
        fingerprint = func.split_part(WorkOrder.import_key, "-", 1, type_=WorkOrder.import_key.type)
        query = select(
            fingerprint, WorkOrder.import_key, WorkOrder.number, WorkOrder.type, WorkOrder.imported_cost
        )
        query = query.where(
            WorkOrder.org_id == context.job.org_id, build_membership_condition(fingerprint, fingerprints)
        )
        for key, *values in stream_rows(context.session, query.order_by(WorkOrder.number)):
            repeats[key].append(Repeat(*values))
    return repeats


def pair_repeats(
    fingerprint: str, rows: list[ParsedRow], repeats: list[Repeat]
) -> Iterator[tuple[ParsedRow, str]]:
    """Yield each row with the import key of its work order, or with an unused one.

    An equal type and cost pair first. The rest pair in order, except that a corrected row from a file of
    rejected rows cannot be one of the earlier import's.
    """
    unpaired_repeats, unpaired_rows = list(repeats), []
    for row in rows:
        details = (row.values.get("type", DEFAULT_TYPE), row.values.get("cost"))
        if repeat := next((item for item in unpaired_repeats if (item.type, item.cost) == details), None):
            unpaired_repeats.remove(repeat)
            yield row, repeat.import_key
        else:
            unpaired_rows.append(row)
    used_keys = {repeat.import_key for repeat in repeats}
    unused_keys = (
        key for index in count(1) if (key := build_repeat_key(fingerprint, index)) not in used_keys
    )
    for row in unpaired_rows:
        can_pair = unpaired_repeats and "original_row" not in row.values
        yield row, unpaired_repeats.pop(0).import_key if can_pair else next(unused_keys)
