"""The External JSON-2 API of Odoo 19. Odoo sends false for an empty field."""

from collections.abc import AsyncIterator
from typing import Literal

import httpx
from pydantic import BaseModel, RootModel

from tappet.erp.client import ErpClient
from tappet.erp.connectors.connector import PAGE_SIZE, Connector, ErpQuantity, ErpRow
from tappet.erp.schemas import ErpName

DATABASE_PARAMETER = "db"


class Quant(BaseModel):
    id: int
    product_id: tuple[int, str]
    warehouse_id: tuple[int, ErpName] | Literal[False]
    quantity: ErpQuantity


class Product(BaseModel):
    id: int
    default_code: ErpName | Literal[False]


def build_headers(endpoint: httpx.URL, secret: str) -> dict[str, str]:
    headers = {"Authorization": f"bearer {secret}"}
    if database_name := endpoint.params.get(DATABASE_PARAMETER):
        headers["X-Odoo-Database"] = database_name
    return headers


def build_search_url(client: ErpClient, model: str) -> httpx.URL:
    return client.build_url(f"/json/2/{model}/search_read", {}).copy_with(query=None)


async def read_quants(client: ErpClient, *, after_id: int) -> list[Quant]:
    """Page by id: Odoo deletes empty quants, which would shift an offset."""
    query = {
        "domain": [["location_id.usage", "=", "internal"], ["id", ">", after_id]],
        "fields": list(Quant.model_fields),
        "order": "id",
        "limit": PAGE_SIZE,
    }
    return (
        await client.read_page(RootModel[list[Quant]], build_search_url(client, "stock.quant"), query)
    ).root


async def read_product_codes(client: ErpClient, product_ids: set[int]) -> dict[int, str]:
    query = {
        "domain": [["id", "in", sorted(product_ids)]],
        "fields": list(Product.model_fields),
        "context": {"active_test": False},
    }
    page = await client.read_page(
        RootModel[list[Product]], build_search_url(client, "product.product"), query
    )
    default_codes = {product.id: product.default_code for product in page.root}
    return {
        product_id: default_codes.get(product_id) or f"product:{product_id}" for product_id in product_ids
    }


async def read_rows(client: ErpClient) -> AsyncIterator[ErpRow]:
    product_codes: dict[int, str] = {}
    after_id = 0
    while quants := await read_quants(client, after_id=after_id):
        after_id = quants[-1].id
        if new_product_ids := {quant.product_id[0] for quant in quants} - product_codes.keys():
            product_codes |= await read_product_codes(client, new_product_ids)
        for quant in quants:
            if quant.warehouse_id:
                yield ErpRow(product_codes[quant.product_id[0]], quant.warehouse_id[1], quant.quantity)


CONNECTOR = Connector(build_headers, read_rows)
