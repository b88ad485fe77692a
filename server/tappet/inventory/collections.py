from sqlalchemy import true

from tappet.change_tracking.collection import Collection
from tappet.change_tracking.record_json import build_json_array
from tappet.change_tracking.scope import build_site_scope, restrict_to_managers
from tappet.inventory.records import PartRecord, PartUsageRecord, StockLevelRecord, StockMovementRecord
from tappet.models.inventory import Part, PartUsage, StockLevel, StockMovement
from tappet.models.work_orders import WorkOrder

PARTS = Collection(Part, PartRecord, computed_fields={"unit_cost": restrict_to_managers(Part.unit_cost)})

STOCK_LEVELS = Collection(StockLevel, StockLevelRecord)

STOCK_MOVEMENTS = Collection(
    StockMovement,
    StockMovementRecord,
    scope=build_site_scope(StockMovement.site_id),
    history_condition=true(),
)

# The partUsages field of a work order record.
PART_USAGES_JSON = build_json_array(
    PartUsageRecord,
    PartUsage,
    where=PartUsage.work_order_id == WorkOrder.id,
    order_by=[PartUsage.created_at, PartUsage.id],
    computed_fields={"unit_cost": restrict_to_managers(PartUsage.unit_cost)},
)
