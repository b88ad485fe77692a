from tappet.imports.fields import Choice, ImportField

BARCODE_ALIASES = "QR/barcode, barcode, QR code"
ASSET_ALIASES = "asset name, equipment, equipment name, machine, machine name"
ASSET_CODE_ALIASES = (
    "asset code, asset tag, asset number, asset no, equipment code, equipment number, equipment no, equip no"
)
BOOLEAN_CHOICES = (Choice("yes", "Yes", "y, true, 1, x"), Choice("no", "No", "n, false, 0"))

# Its choices are the member's sites.
SITE_FIELD = ImportField("site", "Site", "choice", "site name, plant, facility")
ASSET_CODE_FIELD = ImportField("asset_code", "Asset code", "code", ASSET_CODE_ALIASES)
ASSIGNEES_FIELD = ImportField(
    "assignees", "Assigned to", "text", "assignee, assignees, technician, engineer, primary user, owner"
)
CHECKLIST_FIELD = ImportField("checklist", "Checklist", "checklist", "checklist items, steps, tasks")
ESTIMATE_FIELD = ImportField(
    "estimated_minutes",
    "Estimate",
    "duration",
    "estimated, estimated time, estimated duration, time estimate",
)
PRIORITY_FIELD = ImportField(
    "priority",
    "Priority",
    "choice",
    "priority level, urgency",
    choices=(
        Choice("low", "Low", "none, minor, lowest"),
        Choice("medium", "Medium", "normal, med, moderate, standard, routine"),
        Choice("high", "High", "major, important"),
        Choice("urgent", "Urgent", "critical, emergency, highest"),
    ),
)
