import re
from collections import defaultdict
from uuid import UUID

from sqlalchemy import select

from tappet.imports.context import ImportContext
from tappet.imports.parsing.text import build_lookup_key
from tappet.models.accounts import Account
from tappet.models.organisations import Member


class MemberIndex:
    """Finds active members by display name or e-mail address."""

    def __init__(self, context: ImportContext) -> None:
        self._members_by_key: defaultdict[str, list[Member]] = defaultdict(list)
        query = (
            select(Member, Account.email)
            .join(Account, Account.user_id == Member.id)
            .where(Member.org_id == context.job.org_id, Member.is_active)
        )
        for member, email in context.session.execute(query):
            for key in {build_lookup_key(member.display_name), build_lookup_key(email)}:
                self._members_by_key[key].append(member)

    def find_member_id(self, name: str, site_id: UUID) -> UUID | None:
        """Return None unless exactly one member of site_id has name."""
        members = self._members_by_key.get(build_lookup_key(name), [])
        member_ids = [member.id for member in members if member.is_admin or site_id in member.site_ids]
        return member_ids[0] if len(member_ids) == 1 else None

    def resolve_names(self, text: str | None, site_id: UUID) -> tuple[list[UUID], list[str]]:
        """Return the ids of the members that text lists, and the names that match no member."""
        if not text:
            return [], []
        names = [
            name.strip()
            for entry in re.split(r"[;|\n]", text)
            for name in ([entry] if self.find_member_id(entry, site_id) else entry.split(","))
            if name.strip()
        ]
        ids_by_name = {name: self.find_member_id(name, site_id) for name in names}
        member_ids = dict.fromkeys(member_id for member_id in ids_by_name.values() if member_id)
        return list(member_ids), [name for name, member_id in ids_by_name.items() if member_id is None]
