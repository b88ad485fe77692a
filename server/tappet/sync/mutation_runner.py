from collections.abc import Sequence
from datetime import datetime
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
from tappet.models.sync import StoredMutationResult
from tappet.registry import MUTATION_TYPES
from tappet.sync.schemas import MutationEnvelope

logger = structlog.get_logger()


class DependencyRejectedError(ConflictError):
    code = "dependency_rejected"


def apply_mutation(changes: ChangeSet, actor: Actor, mutation: MutationEnvelope) -> None:
    mutation_type = MUTATION_TYPES.get(mutation.type)
    if mutation_type is None:
        raise InvalidInputError(f"Unknown mutation type {mutation.type!r}")
    payload = mutation_type.payload_schema.model_validate(mutation.payload)
    mutation_type.handler(MutationContext(changes, actor, mutation.id, mutation.occurred_at), payload)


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


class MutationRunner:
    """Applies mutations in order and adds the result of each to results."""

    def __init__(
        self,
        changes: ChangeSet,
        actor: Actor,
        results: dict[UUID, StoredMutationResult],
        received_at: datetime,
    ) -> None:
        self._changes = changes
        self._actor = actor
        self._results = results
        self._received_at = received_at

    def run_mutations(self, mutations: Sequence[MutationEnvelope]) -> None:
        """Apply mutations under one savepoint. If any fails, roll back and run them one at a time."""
        try:
            with self._changes.session.begin_nested():
                applied_results = {mutation.id: self._apply_mutation(mutation) for mutation in mutations}
        except TRANSIENT_DATABASE_ERRORS:
            raise
        except Exception as error:
            # The rollback expires only modified objects, not those that were read inside the savepoint.
            self._changes.session.expire_all()
            if len(mutations) == 1:
                self._reject_mutation(mutations[0], error)
            else:
                for mutation in mutations:
                    self.run_mutations([mutation])
        else:
            self._results.update(applied_results)

    def _apply_mutation(self, mutation: MutationEnvelope) -> StoredMutationResult:
        for dependency_id in mutation.depends_on:
            dependency = self._results.get(dependency_id)
            if dependency is not None and dependency.error is not None:
                raise DependencyRejectedError(f"Mutation {dependency_id} in dependsOn was rejected")
        self._changes.changed_ids.clear()
        apply_mutation(self._changes, self._actor, mutation)
        result = self._build_result(mutation)
        result.changed_ids = {
            table_name: list(map(str, ids)) for table_name, ids in self._changes.changed_ids.items()
        }
        return result

    def _reject_mutation(self, mutation: MutationEnvelope, error: Exception) -> None:
        result = self._build_result(mutation)
        result.error = convert_to_rejection(error, mutation).body.model_dump()
        self._results[mutation.id] = result

    def _build_result(self, mutation: MutationEnvelope) -> StoredMutationResult:
        return StoredMutationResult(
            user_id=self._actor.user_id,
            mutation_id=mutation.id,
            error=None,
            changed_ids={},
            received_at=self._received_at,
        )
