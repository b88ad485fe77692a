import hashlib
from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import Annotated

from pydantic import BaseModel, Field

from tappet.core.actor import Actor
from tappet.core.errors import InvalidInputError

SequenceNumber = Annotated[int, Field(ge=0, lt=2**62)]


class BackfillPosition(BaseModel):
    """Progress through the records that existed at start_sequence, when the device first pulled."""

    start_sequence: SequenceNumber
    step_name: str
    max_sequence: SequenceNumber


class Cursor(BaseModel):
    epoch: str
    live_sequence: SequenceNumber
    backfill: BackfillPosition | None


def compute_epoch(actor: Actor, database_identity: str) -> str:
    """Compute a value that changes when the database is restored or actor's visibility changes."""
    site_ids = [] if actor.is_admin else sorted(actor.site_ids)
    parts = [database_identity, actor.user_id, actor.role, actor.is_admin, *site_ids]
    return hashlib.sha256(":".join(map(str, parts)).encode()).hexdigest()[:16]


def encode_cursor(cursor: Cursor) -> str:
    return urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(encoded_cursor: str) -> Cursor:
    try:
        return Cursor.model_validate_json(urlsafe_b64decode(encoded_cursor))
    except ValueError as error:
        raise InvalidInputError("cursor is not a value that a pull returned") from error
