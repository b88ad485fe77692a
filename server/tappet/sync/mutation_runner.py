from collections.abc import Mapping
from uuid import UUID

import structlog
from pydantic import ValidationError
from sqlalchemy.exc import IntegrityError

from tappet.change_tracking.change_set import ChangeSet
from tappet.change_tracking.mutation import MutationContext
from tappet.core.actor import Actor
from tappet.core.database import TRANSIENT_DATABASE_ERRORS
from tappet.core.error_handlers import convert_validation_errors
from tappet.core.errors import ApiError, ConflictError, InvalidInputError
from tappet.registry import MUTATION_TYPES
from tappet.sync.outcomes import MutationOutcome
from tappet.sync.schemas import MutationEnvelope

logger = structlog.get_logger()


class DependencyRejectedError(ConflictError):
    code = "dependency_rejected"


def apply_mutation(
    changes: ChangeSet, actor: Actor, mutation: MutationEnvelope, outcomes: Mapping[UUID, MutationOutcome]
) -> MutationOutcome:
    """Run mutation's handler. After an exception the caller must roll back."""
    for dependency_id in mutation.depends_on:
        if dependency_id in outcomes and outcomes[dependency_id].error is not None:
            raise DependencyRejectedError(f"Mutation {dependency_id} in dependsOn was rejected")
    mutation_type = MUTATION_TYPES.get(mutation.type)
    if mutation_type is None:
        raise InvalidInputError(f"Unknown mutation type {mutation.type!r}")
    payload = mutation_type.payload_schema.model_validate(mutation.payload)
    changes.changed_ids.clear()
    mutation_type.handler(MutationContext(changes, actor, mutation.id, mutation.occurred_at), payload)
    changed_ids = {table_name: list(map(str, ids)) for table_name, ids in changes.changed_ids.items()}
    return MutationOutcome(mutation.id, changed_ids=changed_ids)


def apply_or_reject_mutation(
    changes: ChangeSet, actor: Actor, mutation: MutationEnvelope, outcomes: Mapping[UUID, MutationOutcome]
) -> MutationOutcome:
    """Run mutation's handler under a savepoint, and convert its failure to a rejection."""
    try:
        with changes.session.begin_nested():
            return apply_mutation(changes, actor, mutation, outcomes)
    except TRANSIENT_DATABASE_ERRORS:
        raise
    except Exception as error:
        # The rollback expires only modified objects, not those that were read inside the savepoint.
        changes.session.expire_all()
        return MutationOutcome(mutation.id, error=convert_to_rejection(error, mutation).body.model_dump())


def convert_to_rejection(error: Exception, mutation: MutationEnvelope) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, ValidationError):
        return convert_validation_errors(error.errors())
    if isinstance(error, IntegrityError):
        return InvalidInputError(
            f"{mutation.type} violates a constraint, such as an id that is already in use"
        )
    logger.error("mutation_failed", mutation_type=mutation.type, mutation_id=str(mutation.id), exc_info=error)
    return InvalidInputError(f"{mutation.type} could not be applied")
