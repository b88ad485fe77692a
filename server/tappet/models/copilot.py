from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tappet.models.base import Base

ContextType = Literal["asset", "work_order"]
RequestStatus = Literal["pending", "done", "error"]


class CopilotRequest(Base):
    __tablename__ = "copilot_requests"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    context_type: Mapped[ContextType]
    context_id: Mapped[UUID]
    prompt: Mapped[str]
    status: Mapped[RequestStatus] = mapped_column(default="pending")
    answer: Mapped[str | None]
    sources: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    actions: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    created_at: Mapped[datetime] = mapped_column(index=True)
