from tappet.exports.table import ExportTable
from tappet.imports.fields import Choice, ImportField
from tappet.imports.kinds.common_fields import ASSET_ALIASES, ASSET_CODE_ALIASES, BARCODE_ALIASES, SITE_FIELD

STATUS_CHOICES = (
    Choice("running", "Running", "online, operational, active, in service, in use, up, ok, do not track"),
    Choice("down", "Down", "offline, out of service, broken, stopped, under repair, not operational"),
    Choice("retired", "Retired", "decommissioned, disposed, scrapped, sold, archived"),
)

ASSET_FIELDS = (
    ImportField(
        "name",
        "Name",
        "line",
        f"{ASSET_ALIASES}, asset, title, asset description, description",
        is_required=True,
    ),
    ImportField("code", "Code", "code", f"{ASSET_CODE_ALIASES}, tag, tag number, {BARCODE_ALIASES}"),
    ImportField(
        "external_id", "ID in your old system", "code", "ID, asset ID, Limble asset ID, equipment ID"
    ),
    SITE_FIELD,
    ImportField(
        "parent",
        "Parent",
        "code",
        "parent code, parent asset code, parent asset ID, parent ID, parent asset, parent name",
    ),
    ImportField("location", "Location", "line", "location name, asset location, area, room, building"),
    ImportField("manufacturer", "Manufacturer", "line", "make, brand"),
    ImportField("model", "Model", "line", "model number, model no"),
    ImportField("serial", "Serial number", "code", "serial no, S/N"),
    ImportField("status", "Status", "choice", "asset status, machine status, state", choices=STATUS_CHOICES),
    ImportField("instructions", "Instructions", "text", "repair instructions, description, notes"),
    ImportField("safety", "Safety", "text", "safety protocols, safety notes, safety instructions"),
)

ASSET_TEMPLATE = ExportTable(
    title="Assets",
    headers=[
        "Name",
        "Code",
        "Parent",
        "Location",
        "Model",
        "Serial number",
        "Status",
        "Instructions",
        "Safety",
    ],
    rows=[
        ["Example line", "EX-1", "", "Hall A", "", "", "Running", "", ""],
        ["Example pump", "EX-2", "EX-1", "Hall A", "CR 32", "A-7731", "Running", "Vent first", "Lock out Q4"],
    ],
)
