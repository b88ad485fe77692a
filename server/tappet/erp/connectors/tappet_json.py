"""Tappet's own format, described in docs/erp.md."""

from collections.abc import AsyncIterator

import httpx

from tappet.core.schemas import Schema
from tappet.erp.client import ErpClient
from tappet.erp.connectors.connector import Connector, ErpQuantity, ErpRow
from tappet.erp.schemas import ErpName


class StockItem(Schema):
    item_code: ErpName
    warehouse: ErpName
    qty: ErpQuantity


class StockPage(Schema):
    items: list[StockItem]
    next: str | None = None


def build_headers(_endpoint: httpx.URL, secret: str) -> dict[str, str]:
    return {"Authorization": f"Bearer {secret}"}


async def read_rows(client: ErpClient) -> AsyncIterator[ErpRow]:
    url: httpx.URL | None = client.endpoint
    while url is not None:
        page: StockPage = await client.read_page(StockPage, url)
        for item in page.items:
            yield ErpRow(item.item_code, item.warehouse, item.qty)
        url = url.join(page.next) if page.next else None


CONNECTOR = Connector(build_headers, read_rows)
