"""The codes that people type: invite codes and password reset codes."""

import re
import secrets
from textwrap import wrap

CODE_LENGTH = 12
CODE_GROUP_LENGTH = 4
# Omits 0, 1, I, L and O, which are easily confused in print.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalise_code(code: str) -> str:
    return re.sub(r"[\s-]", "", code).upper()


def format_code(code: str) -> str:
    return "-".join(wrap(code, CODE_GROUP_LENGTH))
