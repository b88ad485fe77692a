from decimal import Decimal

from tappet.models.inventory import Part


def format_quantity(qty: Decimal) -> str:
    """Format qty without trailing zeros or an exponent."""
    return f"{qty.normalize():f}"


def describe_part_quantity(part: Part, qty: Decimal) -> str:
    return f"{format_quantity(qty)} × {part.name}"
