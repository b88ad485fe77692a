from typing import Literal
from uuid import UUID

from tappet.core.schemas import Schema
from tappet.evidence.schemas import Source, SuggestedAction

InsightKind = Literal[
    "unresolved_inspection",
    "failure_trend",
    "reading_trend",
    "recurring_fault",
    "recurring_part",
    "overdue_preventive_work",
    "part_shortage",
]


class Insight(Schema):
    kind: InsightKind
    asset_id: UUID
    evidence: str
    sources: list[Source]
    action: SuggestedAction


class InsightListResponse(Schema):
    insights: list[Insight]
