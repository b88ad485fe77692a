from datetime import UTC, datetime
from typing import Annotated, Self
from uuid import UUID

import httpx
from pydantic import AfterValidator, Field, SecretStr, StringConstraints

from tappet.core.schemas import NoNul, RecordSchema, RequestSchema, Schema
from tappet.erp.errors import ErpError, FailureCode
from tappet.models.erp import ErpKind

MAX_WAREHOUSE_COUNT = 2000
MAX_PORT = 65535

ErpName = Annotated[str, StringConstraints(strip_whitespace=True, max_length=500), NoNul]


def validate_endpoint(endpoint: str) -> str:
    try:
        url = httpx.URL(endpoint)
    except httpx.InvalidURL:
        raise ValueError("endpoint must be a valid URL") from None
    if url.scheme not in ("http", "https") or not url.host or not 0 <= (url.port or 0) <= MAX_PORT:
        raise ValueError("endpoint must be an http or https URL with a host and a valid port")
    if url.userinfo:
        raise ValueError("endpoint must not contain credentials; pass them in secret")
    return endpoint


def validate_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value().strip()
    if not (value and value.isascii() and value.isprintable()):
        raise ValueError("secret must consist of printable ASCII characters")
    return SecretStr(value)


class ErpConnectionRequest(RequestSchema):
    """secret may be omitted only if kind and endpoint equal those of the stored link."""

    kind: ErpKind
    endpoint: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=2000), AfterValidator(validate_endpoint)
    ]
    secret: Annotated[SecretStr, Field(max_length=8000), AfterValidator(validate_secret)] | None = None


class SaveErpLinkRequest(ErpConnectionRequest):
    warehouse_sites: Annotated[dict[ErpName, UUID], Field(max_length=MAX_WAREHOUSE_COUNT)]


class ErpFailure(Schema):
    code: FailureCode
    message: str
    occurred_at: datetime

    @classmethod
    def from_error(cls, error: ErpError) -> Self:
        return cls(code=error.code, message=error.user_message, occurred_at=datetime.now(UTC))


class ErpSyncSummary(Schema):
    """The unmatched lists are truncated. Their counts are exact."""

    row_count: int
    warehouses: list[str]
    matched_part_count: int
    changed_count: int
    unmatched_part_count: int
    unmatched_part_ids: list[UUID]
    unmatched_item_count: int
    unmatched_item_codes: list[str]


class ErpTestResult(Schema):
    failure: ErpFailure | None
    row_count: int
    warehouses: list[str]


class ErpLinkDetails(Schema):
    kind: ErpKind
    endpoint: str
    warehouse_sites: dict[str, UUID]
    last_synced_at: datetime | None
    last_summary: ErpSyncSummary | None
    last_failure: ErpFailure | None


class ErpLinkRecord(RecordSchema):
    last_synced_at: datetime | None
