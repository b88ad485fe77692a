"""The Bin resource of ERPNext, which has one row per item and warehouse."""

import json
from collections.abc import AsyncIterator

import httpx
from pydantic import BaseModel

from tappet.erp.client import ErpClient
from tappet.erp.connectors.connector import PAGE_SIZE, Connector, ErpQuantity, ErpRow
from tappet.erp.schemas import ErpName


class Bin(BaseModel):
    item_code: ErpName
    warehouse: ErpName
    actual_qty: ErpQuantity


class BinPage(BaseModel):
    data: list[Bin]


def build_headers(_endpoint: httpx.URL, secret: str) -> dict[str, str]:
    return {"Authorization": f"token {secret}"}


async def read_bins(client: ErpClient, offset: int) -> list[Bin]:
    parameters: dict[str, str | int] = {
        "fields": json.dumps(list(Bin.model_fields)),
        # A bin that is created during the sync then cannot shift the remaining pages.
        "order_by": "creation asc, name asc",
        "limit_start": offset,
        "limit_page_length": PAGE_SIZE,
    }
    return (await client.read_page(BinPage, client.build_url("/api/resource/Bin", parameters))).data


async def read_rows(client: ErpClient) -> AsyncIterator[ErpRow]:
    offset = 0
    while bins := await read_bins(client, offset):
        offset += len(bins)
        for stock_bin in bins:
            yield ErpRow(stock_bin.item_code, stock_bin.warehouse, stock_bin.actual_qty)


CONNECTOR = Connector(build_headers, read_rows)
