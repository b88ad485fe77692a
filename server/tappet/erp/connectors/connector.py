from collections.abc import AsyncIterator, Callable
from dataclasses import dataclass
from decimal import Decimal
from typing import Annotated, NamedTuple

import httpx
from pydantic import Field

from tappet.erp.client import ErpClient

PAGE_SIZE = 2000
QUANTITY_LIMIT = 10**11

ErpQuantity = Annotated[Decimal, Field(gt=-QUANTITY_LIMIT, lt=QUANTITY_LIMIT)]


class ErpRow(NamedTuple):
    """Several rows can have the same item_code and warehouse, such as one per lot."""

    item_code: str
    warehouse: str
    qty: Decimal


@dataclass(frozen=True)
class Connector:
    """Reads the stock of one kind of ERP."""

    # Receives the endpoint and the secret.
    build_headers: Callable[[httpx.URL, str], dict[str, str]]
    read_rows: Callable[[ErpClient], AsyncIterator[ErpRow]]
    # Two item codes match if their normalised forms are equal.
    normalise_item_code: Callable[[str], str] = str.casefold
