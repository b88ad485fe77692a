from decimal import Decimal

from tappet.exports.table import ExportTable
from tappet.imports.fields import ImportField
from tappet.imports.kinds.common_fields import BARCODE_ALIASES, BOOLEAN_CHOICES, SITE_FIELD

PART_FIELDS = (
    ImportField(
        "name",
        "Name",
        "line",
        "part name, item name, short name, part description, item description, part, description, item",
        is_required=True,
    ),
    ImportField(
        "sku",
        "SKU",
        "code",
        "part number, part numbers, part no, P/N, part code, item code, item number, item no, stock code, "
        f"material number, code, {BARCODE_ALIASES}",
    ),
    ImportField("external_id", "ID in your old system", "code", "ID, part ID, item ID"),
    SITE_FIELD,
    ImportField(
        "qty",
        "Quantity",
        "quantity",
        "qty, quantity in stock, qty in stock, quantity on hand, qty on hand, on hand, "
        "in stock, stock, stock level",
    ),
    ImportField("unit", "Unit", "line", "unit of measure, UoM"),
    ImportField(
        "min_qty",
        "Minimum quantity",
        "quantity",
        "min quantity, minimum qty, minimum stock, min stock, reorder point, reorder level, minimum, min",
    ),
    ImportField(
        "unit_cost", "Unit cost", "quantity", "unit price, cost per unit, cost each, cost pp, cost, price"
    ),
    ImportField("bin_location", "Bin", "line", "bin location, shelf, area, storage location, location"),
    ImportField("erp_id", "ERP ID", "code", "ERP code"),
    ImportField("is_archived", "Archived", "choice", choices=BOOLEAN_CHOICES),
)

PART_TEMPLATE = ExportTable(
    title="Parts",
    headers=["Name", "SKU", "Quantity", "Unit", "Minimum quantity", "Unit cost", "Bin"],
    rows=[
        ["Example bearing", "EX-6205", 18, "each", 6, Decimal("7.4"), "A-03"],
        ["Example oil", "EX-046", Decimal("122.5"), "litre", 40, Decimal("3.15"), "Oil store"],
    ],
)
