"""The time zones and currencies that settings accept."""

from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator

from tappet.core.schemas import Name

get_timezone_names = cache(available_timezones)


@cache
def get_currency_names() -> dict[str, str]:
    """Map the ISO 4217 code of each currency in circulation to its English name."""
    # Imported on first use, because only the organisation settings need Babel.
    from babel import Locale
    from babel.numbers import get_currency_name, get_territory_currencies

    locale = Locale("en")
    codes = {code for territory in locale.territories for code in get_territory_currencies(str(territory))}
    return {code: get_currency_name(code, locale=locale) for code in sorted(codes)}


def validate_timezone(name: str) -> str:
    if name not in get_timezone_names():
        raise ValueError(f"{name!r} is not an IANA time zone name")
    return name


def validate_currency(code: str) -> str:
    if code not in get_currency_names():
        raise ValueError(f"{code!r} is not the ISO 4217 code of a currency in circulation")
    return code


TimezoneName = Annotated[Name, AfterValidator(validate_timezone)]
CurrencyCode = Annotated[Name, AfterValidator(validate_currency)]
