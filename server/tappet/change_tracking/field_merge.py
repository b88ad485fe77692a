from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from tappet.core.schemas import format_timestamp
from tappet.models.base import FieldTimestampsMixin


@dataclass(frozen=True)
class MergeResult:
    # The value that each changed attribute had before the merge.
    previous_values: dict[str, Any]
    # The submitted value of each attribute that a later write had already set.
    superseded_values: dict[str, Any]


def merge_fields(
    record: FieldTimestampsMixin, fields: Mapping[str, Any], *, occurred_at: datetime
) -> MergeResult:
    """Set each attribute in fields unless it was written after occurred_at. A tie goes to this call."""
    result = MergeResult(previous_values={}, superseded_values={})
    timestamp = format_timestamp(occurred_at)
    timestamps = dict(record.field_timestamps or {})
    for name, value in fields.items():
        current_value = getattr(record, name)
        is_latest = timestamp >= timestamps.get(name, timestamp)
        if is_latest:
            timestamps[name] = timestamp
        if value == current_value:
            continue
        if is_latest:
            result.previous_values[name] = current_value
            setattr(record, name, value)
        else:
            result.superseded_values[name] = value
    record.field_timestamps = timestamps
    return result
