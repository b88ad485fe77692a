from datetime import UTC, time
from decimal import Decimal
from zoneinfo import ZoneInfo

import pytest

from tappet.imports.errors import InvalidCellError, InvalidRowError
from tappet.imports.parsing.checklists import parse_checklist
from tappet.imports.parsing.dates import parse_timestamp
from tappet.imports.parsing.durations import parse_duration_minutes
from tappet.imports.parsing.intervals import parse_interval
from tappet.imports.parsing.numbers import parse_number
from tappet.imports.parsing.text import parse_code


def parse_berlin_timestamp(cell):
    return parse_timestamp(cell, "day_first", ZoneInfo("Europe/Berlin"), time(12))


@pytest.mark.parametrize(
    "cell",
    ["1234.5", "1234,5", "$1,234.50", "1.234,50 €", "1\u202f234,5", "CHF 1'234.50", "1.2345E+03", 1234.5],
)
def test_number_is_read_in_any_locale(cell):
    assert parse_number(cell, "point") == Decimal("1234.5")


def test_point_before_an_exponent_is_never_a_group_separator():
    assert parse_number("1.095E+03", "comma") == 1095


@pytest.mark.parametrize("cell", ["-$5.00", "$-5", "($5.00)", "$ (5.00)"])
def test_negative_amount_keeps_its_sign(cell):
    assert parse_number(cell, "point") == -5


@pytest.mark.parametrize("cell", [" $ -   ", "£-", "-   €"])
def test_dash_of_the_accounting_format_is_zero(cell):
    assert parse_number(cell, "point") == 0


@pytest.mark.parametrize("cell", ["about 5", "NaN", "inf", "1,2,3", "12 34", "5%", "$", ".", "#REF!", "1e30"])
def test_invalid_number_is_rejected(cell):
    with pytest.raises(InvalidCellError):
        parse_number(cell, "point")


@pytest.mark.parametrize(
    "cell",
    [
        "2025-03-04",
        "2025/3/4",
        "20250304",
        "04.03.2025",
        "4/3/25",
        "4-Mar-25",
        "March 4th, 2025",
        "Tuesday, 4 March 2025",
        "04/03/2025 12:00 PM",
        "2025-03-04T11:00:00.000Z",
        "2025-03-04 06:00:00-05:00",
        "45720",
        45720.5,
    ],
)
def test_date_is_read_in_the_site_timezone(cell):
    assert parse_berlin_timestamp(cell).isoformat() == "2025-03-04T11:00:00+00:00"


@pytest.mark.parametrize(
    ("time_text", "expected_time"),
    [
        ("12:05 AM", time(0, 5)),
        ("9:05 am", time(9, 5)),
        ("9 PM", time(21)),
        ("at 1:15 p.m.", time(13, 15)),
        ("12:05PM", time(12, 5)),
        ("9:05:30 PM", time(21, 5, 30)),
    ],
)
def test_twelve_hour_time_is_read(time_text, expected_time):
    assert parse_timestamp(f"2025-03-04 {time_text}", "day_first", UTC, time(12)).time() == expected_time


@pytest.mark.parametrize(
    "cell", ["2025-02-30", "03/13/2025", "March 2025", "4/3", "2025", "2025-03-04 25:00", "soon"]
)
def test_invalid_or_incomplete_date_is_rejected(cell):
    with pytest.raises(InvalidCellError):
        parse_berlin_timestamp(cell)


@pytest.mark.parametrize("cell", ["1,5", "1:30", "90 min", "90m", "1.5h", "1h 30m", "1 hr, 30 mins", 1.5])
def test_duration_unit_in_the_cell_overrides_the_column_unit(cell):
    assert parse_duration_minutes(cell, "hours", "point") == 90


@pytest.mark.parametrize(
    ("text", "unit_text", "header", "expected"),
    [
        ("Monthly", None, "Interval", (1, "month")),
        ("Every 2 weeks", None, "Interval", (2, "week")),
        ("Once a year", None, "Interval", (1, "year")),
        ("every 3 mos.", None, "Interval", (3, "month")),
        ("Semi-annual", None, "Interval", (6, "month")),
        ("90", None, "Interval (days)", (90, "day")),
        ("3", "Years", "Frequency", (3, "year")),
        ("1.095E+03", None, "Interval (days)", (1095, "day")),
        ("1,095", None, "Interval (days)", (1095, "day")),
    ],
)
def test_interval_is_read(text, unit_text, header, expected):
    assert parse_interval(text, unit_text, header) == expected


@pytest.mark.parametrize("text", ["30", "biweekly", "500 hours", "0 days", "1.5 months", "5000 miles"])
def test_unclear_interval_is_rejected(text):
    with pytest.raises(InvalidRowError):
        parse_interval(text, None, "Interval")


@pytest.mark.parametrize("cell", ["Lock out; Grease", "Lock out | Grease", "1. Lock out\n2. Grease"])
def test_checklist_is_split_into_items(cell):
    assert [item.text for item in parse_checklist(cell)] == ["Lock out", "Grease"]


@pytest.mark.parametrize("cell", ["4.00638E+12", 1.23456789012346e17])
def test_code_that_a_spreadsheet_rounded_is_rejected(cell):
    with pytest.raises(InvalidCellError):
        parse_code(cell)


def test_code_written_as_a_text_formula_keeps_its_leading_zeros():
    assert parse_code('="00123"') == "00123"
