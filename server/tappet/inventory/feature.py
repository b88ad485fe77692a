from tappet.change_tracking.events import WorkOrderDeleting, WorkOrderStatusChanged
from tappet.change_tracking.mutation import MutationType
from tappet.feature import Feature
from tappet.inventory import part_mutations, payloads, stock_mutations, usage_mutations, withdrawals
from tappet.inventory.collections import PARTS, STOCK_LEVELS, STOCK_MOVEMENTS
from tappet.inventory.deduction import deduct_used_parts

INVENTORY_FEATURE = Feature(
    collections=[PARTS, STOCK_LEVELS, STOCK_MOVEMENTS],
    mutation_types=[
        MutationType("part.create", payloads.CreatePartPayload, part_mutations.create_part),
        MutationType("part.update", payloads.UpdatePartPayload, part_mutations.update_part),
        MutationType("stock.adjust", payloads.AdjustStockPayload, stock_mutations.adjust_stock),
        MutationType("stock.count", payloads.CountStockPayload, stock_mutations.count_stock),
        MutationType("stock.transfer", payloads.TransferStockPayload, stock_mutations.transfer_stock),
        MutationType(
            "stock.record_found", payloads.RecordFoundStockPayload, stock_mutations.record_found_stock
        ),
        MutationType(
            "stock.set_bin_location", payloads.SetBinLocationPayload, stock_mutations.set_bin_location
        ),
        MutationType("part_usage.add", payloads.AddPartUsagePayload, usage_mutations.add_usage),
        MutationType("part_usage.update", payloads.UpdatePartUsagePayload, usage_mutations.update_usage),
        MutationType("part_usage.remove", payloads.PartUsagePayload, usage_mutations.remove_usage),
    ],
    subscriptions=[
        (WorkOrderStatusChanged, withdrawals.withdraw_expected_parts),
        (WorkOrderStatusChanged, withdrawals.return_parts_of_cancelled_work),
        (WorkOrderDeleting, withdrawals.return_parts_of_deleted_work),
        (WorkOrderStatusChanged, deduct_used_parts),
    ],
)
