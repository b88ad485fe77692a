import re
import unicodedata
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
CURRENCY_AFFIX = re.compile(rf"^(-?)(?:{CURRENCY}) *| *(?:{CURRENCY})$")
# How Excel's accounting format shows 0.
ACCOUNTING_ZERO = re.compile(rf"(?:{CURRENCY}) *-|- *(?:{CURRENCY})")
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


def list_number_readings(cell: Cell) -> dict[DecimalSeparator, Decimal]:
    """Return the value of cell under each decimal separator for which it is well formed."""
    if not isinstance(cell, str) or cell.isdecimal():
        return dict.fromkeys(NUMBER_PATTERNS, Decimal(clean_text(cell)))
    text = unicodedata.normalize("NFKC", clean_text(cell)).replace("\N{MINUS SIGN}", "-")
    text = "0" if ACCOUNTING_ZERO.fullmatch(text) else CURRENCY_AFFIX.sub(r"\1", text)
    if text.startswith("(") and text.endswith(")"):
        text = f"-{CURRENCY_AFFIX.sub('', text[1:-1])}"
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
