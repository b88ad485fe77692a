"""The sync wire format. Records and Mutation are derived from the registered features."""

from typing import TYPE_CHECKING, Annotated, Any, Literal, Union
from uuid import UUID

from pydantic import Field, SkipValidation, create_model
from pydantic.alias_generators import to_pascal

from tappet.change_tracking.mutation import MutationType
from tappet.core.schemas import ErrorBody, IdList, Name, RequestSchema, Schema, Timestamp
from tappet.registry import COLLECTIONS, MUTATION_TYPES

MAX_MUTATIONS_PER_PUSH = 200


class MutationEnvelope(RequestSchema):
    id: UUID
    type: Name
    occurred_at: Timestamp
    payload: dict[str, Any]
    depends_on: IdList = Field(default_factory=list)
    retry_of: UUID | None = Field(None, description="The id of the rejected mutation that this one repeats.")


def build_mutation_schema(mutation_type: MutationType[Any]) -> type[MutationEnvelope]:
    return create_model(
        f"{to_pascal(mutation_type.name.replace('.', '_'))}Mutation",
        __base__=MutationEnvelope,
        type=Literal[mutation_type.name],
        payload=mutation_type.payload_schema,
    )


if TYPE_CHECKING:
    Mutation = Any
    Records = Any
else:
    Mutation = Union[*(build_mutation_schema(mutation_type) for mutation_type in MUTATION_TYPES.values())]
    Records = create_model(
        "Records", **{collection.name: list[collection.schema] for collection in COLLECTIONS}
    )


class PushRequest(RequestSchema):
    sent_at: Timestamp
    # Each mutation is validated when it is applied, so that an invalid one is rejected alone.
    mutations: list[Annotated[Mutation, SkipValidation]] = Field(max_length=MAX_MUTATIONS_PER_PUSH)


class MutationResult(Schema):
    id: str
    status: Literal["applied", "rejected"]
    error: ErrorBody | None


class Deletion(Schema):
    collection: str
    id: UUID
    change_sequence: int


class PushSummary(Schema):
    results: list[MutationResult]
    deletions: list[Deletion]


class PullSummary(Schema):
    deletions: list[Deletion]
    cursor: str
    has_more: bool
    has_all_active_records: bool
    reset_required: bool


class PushResponse(PushSummary):
    records: Records


class PullResponse(PullSummary):
    records: Records


class SocketAuthentication(RequestSchema):
    token: str = Field(max_length=1000)
