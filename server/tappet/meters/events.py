from dataclasses import dataclass

from tappet.models.meters import Meter


@dataclass(frozen=True)
class MeterReadingsChanged:
    """A reading of meter was added, corrected or removed."""

    meter: Meter


@dataclass(frozen=True)
class MeterDeleting:
    """Published while the row still exists."""

    meter: Meter
