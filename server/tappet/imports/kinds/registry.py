from tappet.imports.importer import Importer
from tappet.imports.kinds.assets import AssetImporter
from tappet.imports.kinds.parts import PartImporter
from tappet.imports.kinds.schedules import ScheduleImporter
from tappet.imports.kinds.work_orders import WorkOrderImporter
from tappet.models.imports import ImportKind

IMPORTERS: dict[ImportKind, type[Importer]] = {
    "assets": AssetImporter,
    "parts": PartImporter,
    "work_orders": WorkOrderImporter,
    "schedules": ScheduleImporter,
}
