"""The Material Stock service of SAP S/4HANA, which uses OData v2."""

from base64 import b64encode
from collections.abc import AsyncIterator

import httpx
from pydantic import BaseModel, Field

from tappet.erp.client import ErpClient
from tappet.erp.connectors.connector import PAGE_SIZE, Connector, ErpQuantity, ErpRow
from tappet.erp.errors import ErpError
from tappet.erp.schemas import ErpName

STOCK_PATH = "/sap/opu/odata/sap/API_MATERIAL_STOCK_SRV/A_MatlStkInAcctMod"
UNRESTRICTED_STOCK_TYPE = "01"
# Ordering by the whole entity key keeps the pages disjoint.
ENTITY_KEY = (
    "Material,Plant,StorageLocation,Batch,Supplier,Customer,WBSElementInternalID,"
    "SDDocument,SDDocumentItem,InventorySpecialStockType,InventoryStockType"
)


class StockEntity(BaseModel):
    material: ErpName = Field(alias="Material")
    plant: ErpName = Field(alias="Plant")
    storage_location: ErpName = Field(alias="StorageLocation")
    qty: ErpQuantity = Field(alias="MatlWrhsStkQtyInMatlBaseUnit")


class EntitySet(BaseModel):
    results: list[StockEntity]
    total_count: int = Field(default=0, alias="__count")
    next_link: str | None = Field(default=None, alias="__next")


class StockPage(BaseModel):
    entity_set: EntitySet = Field(alias="d")


def build_headers(_endpoint: httpx.URL, secret: str) -> dict[str, str]:
    """Use Basic authentication if secret has the form user:password, and a bearer token otherwise."""
    if ":" in secret:
        return {"Authorization": f"Basic {b64encode(secret.encode()).decode()}"}
    return {"Authorization": f"Bearer {secret}"}


def build_page_url(client: ErpClient, offset: int) -> httpx.URL:
    parameters: dict[str, str | int] = {
        "$format": "json",
        "$filter": f"InventoryStockType eq '{UNRESTRICTED_STOCK_TYPE}'",
        "$orderby": ENTITY_KEY,
        "$inlinecount": "allpages",
        "$top": PAGE_SIZE,
        "$skip": offset,
    }
    return client.build_url(STOCK_PATH, parameters)


async def read_rows(client: ErpClient) -> AsyncIterator[ErpRow]:
    """Page with $skip, and follow __next where the server splits a page further."""
    row_count = 0
    url = build_page_url(client, row_count)
    while True:
        page = (await client.read_page(StockPage, url)).entity_set
        row_count += len(page.results)
        for entity in page.results:
            warehouse = "/".join(filter(None, (entity.plant, entity.storage_location)))
            yield ErpRow(entity.material, warehouse, entity.qty)
        if not page.results and not page.next_link:
            break
        url = url.join(page.next_link) if page.next_link else build_page_url(client, row_count)
    if row_count < page.total_count:
        raise ErpError("truncated_response")


def normalise_material(material: str) -> str:
    """Remove the zeros with which SAP pads a numeric material number."""
    return material.lstrip("0") if material.isdecimal() else material.casefold()


CONNECTOR = Connector(build_headers, read_rows, normalise_material)
