"""Base classes and field types of the wire format."""

from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated, Any
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 120
MAX_TEXT_LENGTH = 20_000
MAX_DECIMAL_EXPONENT = 16


class Schema(BaseModel):
    """snake_case in Python, camelCase on the wire."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, from_attributes=True
    )


class RequestSchema(Schema):
    model_config = ConfigDict(extra="forbid", from_attributes=False)


class PatchSchema(RequestSchema):
    """A partial update. Declare each field as `name: Type = omit_by_default()`."""

    def get_provided_fields(self) -> dict[str, Any]:
        return {name: value for name, value in self if name in self.model_fields_set}


def omit_by_default() -> Any:
    """Make a field optional without making it nullable."""
    return Field(default_factory=lambda: None)


class IdPayload(RequestSchema):
    id: UUID


class RecordSchema(Schema):
    id: UUID
    change_sequence: int
    is_history: bool


class ErrorBody(Schema):
    code: str
    message: str
    fields: dict[str, str] | None = None


class ErrorResponse(Schema):
    error: ErrorBody


def reject_nul(value: str) -> str:
    if "\x00" in value:
        raise ValueError("text must not contain U+0000")
    return value


def reject_extreme_exponent(value: Decimal) -> Decimal:
    """Pydantic counts 1e-999999999 as 0 when it checks decimal_places, but PostgreSQL cannot parse it."""
    if abs(int(value.as_tuple().exponent)) > MAX_DECIMAL_EXPONENT:
        raise ValueError(
            f"the exponent is outside the range -{MAX_DECIMAL_EXPONENT} to {MAX_DECIMAL_EXPONENT}"
        )
    return value


def normalise_timestamp(value: datetime) -> datetime:
    """The range is checked in UTC, so that the result is itself a valid Timestamp."""
    if not datetime(1900, 1, 1, tzinfo=UTC) <= value < datetime(2201, 1, 1, tzinfo=UTC):
        raise ValueError(f"{value.isoformat()} is outside the years 1900 to 2200")
    return value.astimezone(UTC)


def remove_duplicate_ids(ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(ids))


def format_timestamp(value: datetime) -> str:
    """Format value like JavaScript's Date.toISOString, so that wire timestamps sort as strings."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


NoNul = AfterValidator(reject_nul)

Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH), NoNul
]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH), NoNul]
LongText = Annotated[str, StringConstraints(max_length=MAX_TEXT_LENGTH), NoNul]
RequiredText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TEXT_LENGTH), NoNul
]
Timestamp = Annotated[AwareDatetime, AfterValidator(normalise_timestamp)]
IdList = Annotated[list[UUID], Field(max_length=2000), AfterValidator(remove_duplicate_ids)]
Quantity = Annotated[
    Decimal,
    Field(max_digits=12, decimal_places=3),
    AfterValidator(reject_extreme_exponent),
    PlainSerializer(float, when_used="json"),
    WithJsonSchema({"type": "number"}),
]
