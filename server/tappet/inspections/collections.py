from sqlalchemy import case, func, true

from tappet.change_tracking.collection import Collection
from tappet.change_tracking.scope import build_site_scope
from tappet.inspections.records import (
    InspectionRunRecord,
    InspectionTargetRecord,
    InspectionTemplateRecord,
    MissedInspectionRecord,
)
from tappet.models.inspections import InspectionRun, InspectionTarget, InspectionTemplate, MissedInspection

# PostgreSQL array indexes start at 1.
SINGLE_ASSET_ID = case((func.cardinality(InspectionTemplate.asset_ids) == 1, InspectionTemplate.asset_ids[1]))

INSPECTION_TEMPLATES = Collection(
    InspectionTemplate,
    InspectionTemplateRecord,
    scope=build_site_scope(InspectionTemplate.site_id),
    computed_fields={"asset_id": SINGLE_ASSET_ID},
)

INSPECTION_TARGETS = Collection(
    InspectionTarget, InspectionTargetRecord, scope=build_site_scope(InspectionTarget.site_id)
)

# All runs and misses are history: a target holds what the due list needs of its latest run.
INSPECTION_RUNS = Collection(
    InspectionRun,
    InspectionRunRecord,
    scope=build_site_scope(InspectionRun.site_id),
    history_condition=true(),
)

MISSED_INSPECTIONS = Collection(
    MissedInspection,
    MissedInspectionRecord,
    scope=build_site_scope(MissedInspection.site_id),
    history_condition=true(),
)
