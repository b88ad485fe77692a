"""A leading apostrophe stops a spreadsheet program from evaluating a CSV cell."""

import re

# Text that already starts with apostrophes gets one more, so that unescaping is exact.
FORMULA_START = re.compile(r"'*\s*[=+\-@]")


def escape_formula(text: str) -> str:
    return f"'{text}" if FORMULA_START.match(text) else text


def unescape_formula(text: str) -> str:
    return text[1:] if text.startswith("'") and FORMULA_START.match(text) else text
