import re
import unicodedata
from string import ascii_letters, digits

from tappet.core.schemas import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from tappet.exports.formula_escaping import unescape_formula
from tappet.imports.errors import InvalidCellError
from tappet.imports.reading.sheet import UNCALCULATED_FORMULA, Cell

BLANK_PLACEHOLDERS = frozenset({"", "n/a", "n.a.", "null", "-", "--", "–", "—"})
# Cleaning keeps a leading letter or digit, so most cells are known not to be blank without it.
NON_BLANK_INITIALS = frozenset(
    character
    for character in ascii_letters + digits
    if not any(text.startswith(character.lower()) for text in BLANK_PLACEHOLDERS)
)
SPREADSHEET_ERROR = re.compile(r"#(N/A|REF!|VALUE!|DIV/0!|NAME\?|NUM!|NULL!|SPILL!|##+)")
CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0b-\x1f\x7f\u200b\ufeff]")
ESCAPED_CARRIAGE_RETURN = "_x000D_"
INVISIBLE_CHARACTERS = re.compile(rf"\x1b\[[\d;]*m|{CONTROL_CHARACTER.pattern}|{ESCAPED_CARRIAGE_RETURN}")
NON_ALPHANUMERIC = re.compile(r"[\W_]+")
ROUNDED_CODE = re.compile(r"\d([.,]\d+)?[Ee]\+\d\d")
# Some programs write ="00123" so that Excel keeps the leading zeros.
QUOTED_DIGITS_FORMULA = re.compile(r'="(\d+)"')
MAX_QUOTED_LENGTH = 40


def clean_text(cell: Cell) -> str:
    if not isinstance(cell, str):
        return str(cell) if isinstance(cell, int) else f"{cell:.15g}"
    if not (cell.isascii() and cell.isprintable()):
        # These two searches take a third of the time of the substitution.
        if CONTROL_CHARACTER.search(cell) or ESCAPED_CARRIAGE_RETURN in cell:
            cell = INVISIBLE_CHARACTERS.sub("", cell)
        cell = unicodedata.normalize("NFC", cell).replace("\xa0", " ")
    text = cell.strip()
    return unescape_formula(text).strip() if text.startswith("'") else text


def clean_line(cell: Cell) -> str:
    return " ".join(clean_text(cell).split())


def build_lookup_key(text: str | None) -> str:
    """Build the form in which record names and codes are compared."""
    if not text:
        return ""
    if text.isascii() and text.isprintable() and "'" not in text:
        return " ".join(text.lower().split())
    return unicodedata.normalize("NFKC", clean_line(text)).casefold()


def normalise_label(text: str) -> str:
    """Remove case, accents, spaces and punctuation from a header or a choice. "#" reads as "number"."""
    return NON_ALPHANUMERIC.sub("", unicodedata.normalize("NFKD", text.replace("#", "number")).casefold())


def is_blank(cell: Cell) -> bool:
    if not isinstance(cell, str) or cell[:1] in NON_BLANK_INITIALS:
        return False
    return clean_text(cell).lower() in BLANK_PLACEHOLDERS


def quote_value(cell: Cell) -> str:
    text = clean_line(cell)
    return f"“{text}”" if len(text) <= MAX_QUOTED_LENGTH else f"“{text[:MAX_QUOTED_LENGTH]}…”"


def validate_text(text: str, max_length: int) -> str:
    if text == UNCALCULATED_FORMULA:
        raise InvalidCellError("This formula has no saved result. Open the file in Excel and save it again.")
    if SPREADSHEET_ERROR.fullmatch(text):
        raise InvalidCellError(f"{quote_value(text)} is a spreadsheet error. Correct or clear the cell.")
    if len(text) > max_length:
        raise InvalidCellError(f"This has {len(text):,} characters. The most allowed is {max_length:,}.")
    return text


def parse_line(cell: Cell) -> str:
    return validate_text(clean_line(cell), MAX_NAME_LENGTH)


def parse_long_text(cell: Cell) -> str:
    return validate_text(clean_text(cell), MAX_TEXT_LENGTH)


def parse_code(cell: Cell) -> str:
    code = parse_line(cell)
    if ROUNDED_CODE.fullmatch(code):
        raise InvalidCellError(
            f"The spreadsheet shortened this code to {quote_value(code)}. Format the column as text."
        )
    return match[1] if (match := QUOTED_DIGITS_FORMULA.fullmatch(code)) else code
