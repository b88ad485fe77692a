from collections.abc import Mapping
from uuid import UUID

from tappet.assets.hierarchy import MAX_HIERARCHY_DEPTH

ParentIds = Mapping[UUID, UUID | None]


def list_ancestry(parent_ids: ParentIds, asset_id: UUID) -> list[UUID]:
    """List asset_id and its ancestors, stopping one level past the depth limit."""
    ancestry = [asset_id]
    while len(ancestry) <= MAX_HIERARCHY_DEPTH and (parent_id := parent_ids.get(ancestry[-1])):
        ancestry.append(parent_id)
    return ancestry


def find_hierarchy_errors(existing_parent_ids: ParentIds, planned_parent_ids: ParentIds) -> dict[UUID, str]:
    """Find the planned assets to reject so that the rest form a valid hierarchy, each with its cause."""
    errors: dict[UUID, str] = {}
    while True:
        accepted = {
            asset_id: parent_id
            for asset_id, parent_id in planned_parent_ids.items()
            if asset_id not in errors
        }
        parent_ids = {**existing_parent_ids, **accepted}
        error_count = len(errors)
        for asset_id in parent_ids:
            ancestry = list_ancestry(parent_ids, asset_id)
            if message := describe_ancestry_error(parent_ids, ancestry):
                errors[next(ancestor_id for ancestor_id in ancestry if ancestor_id in accepted)] = message
        if len(errors) == error_count:
            return errors


def describe_ancestry_error(parent_ids: ParentIds, ancestry: list[UUID]) -> str | None:
    if ancestry[-1] not in parent_ids:
        return "The row of its parent has a problem. Correct that row first."
    if len(ancestry) <= MAX_HIERARCHY_DEPTH:
        return None
    if len(set(ancestry)) < len(ancestry):
        return "The parents form a loop: an asset cannot be inside itself."
    return f"This would nest assets more than {MAX_HIERARCHY_DEPTH} levels deep."
