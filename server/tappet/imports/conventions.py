"""Infers a file's date order and decimal separator from its values, and asks where they prove neither."""

from collections.abc import Callable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import filterfalse
from typing import Generic, TypeVar

from tappet.imports.columns import MappedColumn
from tappet.imports.parsing.dates import DateOrder, get_date_prefix, list_date_readings, split_timestamp
from tappet.imports.parsing.durations import DurationUnit, extract_amount, split_unit
from tappet.imports.parsing.numbers import DecimalSeparator, list_number_readings, may_be_ambiguous
from tappet.imports.parsing.text import is_blank, quote_value
from tappet.imports.reading.sheet import Cell
from tappet.imports.schemas import ImportOption, ImportOptions, ImportQuestion
from tappet.imports.value_formatting import format_value

ConventionT = TypeVar("ConventionT", bound=str)

NUMBER_FIELD_TYPES = ("quantity", "signed_number", "duration")


@dataclass(frozen=True)
class Conventions:
    """Its values are only meaningful if every question has an answer."""

    date_order: DateOrder
    decimal_separator: DecimalSeparator
    duration_unit: DurationUnit
    questions: list[ImportQuestion]


@dataclass(frozen=True)
class Evidence(Generic[ConventionT]):
    # For each convention, a description of the first cell that is valid under no other.
    proofs: dict[ConventionT, str]
    # The description and the readings of the first cell whose value depends on the convention.
    ambiguity: tuple[str, Mapping[ConventionT, object]] | None

    def get_proven_convention(self, default: ConventionT) -> ConventionT:
        return next(iter(self.proofs), default)


def describe_cell(column: MappedColumn, cell: Cell) -> str:
    return f"{quote_value(cell)} in row {column.find_row_number(cell)} ({column.header})"


def iterate_distinct_cells(
    column: MappedColumn, get_key: Callable[[Cell], Cell] | None = None
) -> Iterator[Cell]:
    """Yield the first cell with each value, or each key, unless it is blank."""
    first_cells: dict[Cell, Cell] = {}
    for cell in column.cells.values:
        first_cells.setdefault(get_key(cell) if get_key else cell, cell)
    return filterfalse(is_blank, first_cells.values())


def collect_evidence(
    columns: Sequence[MappedColumn],
    list_readings: Callable[[Cell], Mapping[ConventionT, object]],
    get_key: Callable[[Cell], Cell] | None = None,
) -> Evidence[ConventionT]:
    proofs: dict[ConventionT, str] = {}
    ambiguity = None
    for column in columns:
        for cell in iterate_distinct_cells(column, get_key):
            readings = list_readings(cell)
            if len(readings) == 1 and (convention := next(iter(readings))) not in proofs:
                proofs[convention] = describe_cell(column, cell)
            elif ambiguity is None and len(set(readings.values())) > 1:
                ambiguity = (describe_cell(column, cell), readings)
    return Evidence(proofs, ambiguity)


def detect_conventions(columns: Sequence[MappedColumn], options: ImportOptions) -> Conventions:
    date_evidence = collect_evidence(
        [column for column in columns if column.field.type in ("date", "due_date")],
        lambda cell: list_date_readings(split_timestamp(cell)[0]),
        get_date_prefix,
    )
    number_columns = [column for column in columns if column.field.type in NUMBER_FIELD_TYPES]
    needs_separator = any(may_be_ambiguous(column.cells.values) for column in number_columns)
    number_evidence = collect_evidence(
        number_columns if needs_separator else [],
        lambda cell: list_number_readings(cell) or list_number_readings(extract_amount(cell)),
    )
    questions = (
        build_date_question(date_evidence, options),
        build_number_question(number_evidence, options),
        build_duration_question(columns, options),
    )
    return Conventions(
        date_order=options.date_order or date_evidence.get_proven_convention("day_first"),
        decimal_separator=options.decimal_separator or number_evidence.get_proven_convention("point"),
        duration_unit=options.duration_unit or "minutes",
        questions=[question for question in questions if question],
    )


def build_date_question(evidence: Evidence[DateOrder], options: ImportOptions) -> ImportQuestion | None:
    if len(evidence.proofs) > 1:
        cause = f"{' and '.join(evidence.proofs.values())} are written in different orders."
    elif evidence.ambiguity and not evidence.proofs:
        description, readings = evidence.ambiguity
        cause = f"{description} could be {' or '.join(map(format_value, readings.values()))}."
    else:
        return None
    return ImportQuestion(
        name="dateOrder",
        message=f"{cause} Which comes first in this file’s dates?",
        options=[
            ImportOption(value="day_first", label="Day first"),
            ImportOption(value="month_first", label="Month first"),
        ],
        answer=options.date_order,
    )


def build_number_question(
    evidence: Evidence[DecimalSeparator], options: ImportOptions
) -> ImportQuestion | None:
    if evidence.ambiguity is None or len(evidence.proofs) == 1:
        return None
    description, readings = evidence.ambiguity
    return ImportQuestion(
        name="decimalSeparator",
        message=f"{description} can be read two ways. Which mark comes before decimals in this file?",
        options=[
            ImportOption(value=separator, label=f"A {separator}: it is {format_value(number)}")
            for separator, number in readings.items()
        ],
        answer=options.decimal_separator,
    )


def build_duration_question(columns: Sequence[MappedColumn], options: ImportOptions) -> ImportQuestion | None:
    descriptions = (
        describe_cell(column, cell)
        for column in columns
        if column.field.type == "duration" and split_unit(column.header)[1] is None
        for cell in iterate_distinct_cells(column)
        if list_number_readings(cell)
    )
    description = next(descriptions, None)
    if description is None:
        return None
    return ImportQuestion(
        name="durationUnit",
        message=f"Is {description} in minutes or in hours?",
        options=[ImportOption(value="minutes", label="Minutes"), ImportOption(value="hours", label="Hours")],
        answer=options.duration_unit,
    )
