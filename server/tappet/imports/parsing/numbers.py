import re
import unicodedata
from collections.abc import Iterable
from decimal import ROUND_HALF_UP, Decimal
from typing import Literal

from tappet.imports.errors import InvalidCellError
from tappet.imports.parsing.text import clean_text, quote_value
from tappet.imports.reading.sheet import Cell

DecimalSeparator = Literal["point", "comma"]

MAX_MAGNITUDE = Decimal("999999999.999")
PRECISION = Decimal("0.001")
CURRENCY = (
    r"[A-Z]{0,2}\$|[€£¥₹₩₺₽₪₱฿]|kr\.?|zł|Kč|USD|EUR|GBP|CHF|AUD|CAD|NZD|SEK|NOK|DKK|PLN|INR|ZAR|MXN|BRL"
)
CURRENCY_PREFIX = re.compile(rf"(-?)(?:{CURRENCY}) *")
CURRENCY_SUFFIX = re.compile(rf" *(?:{CURRENCY})$")
# A number with two different readings has a single point or comma, before three digits.
AMBIGUOUS_SEPARATOR = re.compile(r"(?<!\d)(?<!\d[.,])\d{1,3}[.,]\d{3}(?![.,]?\d)")
# Digits with an optional exponent, or in groups. Groups of two digits are the Indian convention: 1,23,456.
NUMBER_TEMPLATE = (
    r"[-+]?(?=[.,]?\d)(\d*([{decimal}]\d*)?([eE][-+]?\d{{1,2}})?"
    r"|[1-9]\d{{0,2}}([{group} '’]\d{{2,3}})*[{group} '’]\d{{3}}([{decimal}]\d*)?)"
)
NUMBER_PATTERNS: dict[DecimalSeparator, re.Pattern[str]] = {
    "point": re.compile(NUMBER_TEMPLATE.format(group=",", decimal=".")),
    "comma": re.compile(NUMBER_TEMPLATE.format(group=".", decimal=",")),
}
TRANSLATIONS = {"point": str.maketrans("", "", ", '’"), "comma": str.maketrans(",", ".", ". '’")}


def strip_currency(text: str) -> str:
    if match := CURRENCY_PREFIX.match(text):
        text = match[1] + text[match.end() :]
    return text if text[-1:].isdigit() else CURRENCY_SUFFIX.sub("", text)


def extract_signed_digits(text: str) -> str:
    """Remove the currency. Excel's accounting format shows 0 as "$ -" and -5 as "($5)"."""
    amount = strip_currency(text)
    if amount == "-" and amount != text:
        return "0"
    return f"-{strip_currency(amount[1:-1])}" if amount.startswith("(") and amount.endswith(")") else amount


def may_be_ambiguous(cells: Iterable[Cell]) -> bool:
    """Tell whether the decimal separator can affect any of cells, much faster than parsing them."""
    text = "\n".join([cell for cell in cells if isinstance(cell, str)])
    return AMBIGUOUS_SEPARATOR.search(normalise_digits(text)) is not None


def normalise_digits(text: str) -> str:
    return unicodedata.normalize("NFKC", clean_text(text)).replace("\N{MINUS SIGN}", "-")


def list_number_readings(cell: Cell) -> dict[DecimalSeparator, Decimal]:
    """Return the value of cell under each decimal separator for which it is well formed."""
    if not isinstance(cell, str) or cell.isdecimal():
        return dict.fromkeys(NUMBER_PATTERNS, Decimal(clean_text(cell)))
    text = extract_signed_digits(normalise_digits(cell))
    return {
        separator: Decimal(text.translate(TRANSLATIONS[separator]))
        for separator, pattern in NUMBER_PATTERNS.items()
        if pattern.fullmatch(text)
    }


def parse_number(cell: Cell, decimal_separator: DecimalSeparator) -> Decimal:
    """Parse cell to 3 decimals. decimal_separator only decides a value that is valid both ways."""
    readings = list_number_readings(cell)
    if not readings:
        raise InvalidCellError(f"{quote_value(cell)} is not a number.")
    number = readings.get(decimal_separator, next(iter(readings.values())))
    if abs(number) > MAX_MAGNITUDE:
        raise InvalidCellError(f"{quote_value(cell)} is too large.")
    return number.quantize(PRECISION, ROUND_HALF_UP)


def parse_non_negative_number(cell: Cell, decimal_separator: DecimalSeparator) -> Decimal:
    number = parse_number(cell, decimal_separator)
    if number < 0:
        raise InvalidCellError(f"{quote_value(cell)} cannot be negative.")
    return number
