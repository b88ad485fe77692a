from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import count
from typing import Generic, TypeVar

ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class EncodedColumn(Generic[ValueT]):
    """A dictionary-encoded column, so that a repeated value is stored and processed once."""

    # In order of first occurrence.
    values: list[ValueT]
    # For each row, the index of its value.
    value_indexes: list[int]

    def iterate_row_values(self) -> Iterator[ValueT]:
        return map(self.values.__getitem__, self.value_indexes)


def encode_column(row_values: Iterable[ValueT]) -> EncodedColumn[ValueT]:
    indexes_by_value: defaultdict[ValueT, int] = defaultdict(count().__next__)
    value_indexes = list(map(indexes_by_value.__getitem__, row_values))
    return EncodedColumn(list(indexes_by_value), value_indexes)
