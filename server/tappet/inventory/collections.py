from sqlalchemy import true

from tappet.change_tracking.collection import Collection
from tappet.change_tracking.scope import build_site_scope, restrict_to_managers
from tappet.inventory.records import PartRecord, StockLevelRecord, StockMovementRecord
from tappet.models.inventory import Part, StockLevel, StockMovement

PARTS = Collection(Part, PartRecord, computed_fields={"unit_cost": restrict_to_managers(Part.unit_cost)})

STOCK_LEVELS = Collection(StockLevel, StockLevelRecord)

STOCK_MOVEMENTS = Collection(
    StockMovement,
    StockMovementRecord,
    scope=build_site_scope(StockMovement.site_id),
    history_condition=true(),
)
