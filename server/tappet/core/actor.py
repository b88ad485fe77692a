from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from tappet.core.errors import ForbiddenError

Role = Literal["operator", "manager"]


@dataclass(frozen=True)
class Actor:
    """The authenticated member on whose behalf a request runs."""

    user_id: UUID
    org_id: UUID
    auth_session_id: UUID
    role: Role
    is_admin: bool
    site_ids: list[UUID]

    @property
    def is_manager(self) -> bool:
        return self.role == "manager"

    def can_access_site(self, site_id: UUID) -> bool:
        return self.is_admin or site_id in self.site_ids

    def require_manager(self) -> None:
        if not self.is_manager:
            raise ForbiddenError(f"This operation requires role manager; the member has role {self.role}")

    def require_admin(self) -> None:
        if not self.is_admin:
            raise ForbiddenError("This operation requires a member with isAdmin")
