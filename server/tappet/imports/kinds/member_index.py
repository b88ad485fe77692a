import re
from collections import defaultdict
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from tappet.imports.context import ImportContext
from tappet.imports.parsing.text import build_lookup_key
from tappet.models.accounts import Account
from tappet.models.organisations import Member


class ResolvedNames(NamedTuple):
    member_ids: tuple[UUID, ...]
    unknown_names: tuple[str, ...]


NO_NAMES = ResolvedNames((), ())


class MemberIndex:
    """Finds active members by display name or e-mail address."""

    def __init__(self, context: ImportContext) -> None:
        self._members_by_key: defaultdict[str, list[Member]] = defaultdict(list)
        self._resolved_names: dict[tuple[str, UUID], ResolvedNames] = {}
        query = (
            select(Member, Account.email)
            .join(Account, Account.user_id == Member.id)
            .where(Member.org_id == context.job.org_id, Member.is_active)
        )
        for member, email in context.session.execute(query):
            for key in {build_lookup_key(member.display_name), build_lookup_key(email)}:
                self._members_by_key[key].append(member)

    def resolve_names(self, text: str | None, site_id: UUID) -> ResolvedNames:
        if not text:
            return NO_NAMES
        if (resolved := self._resolved_names.get((text, site_id))) is None:
            resolved = self._resolved_names[text, site_id] = self._match_names(text, site_id)
        return resolved

    def _find_member_id(self, name: str, site_id: UUID) -> UUID | None:
        """Return None unless exactly one member of site_id has name."""
        members = self._members_by_key.get(build_lookup_key(name), [])
        member_ids = [member.id for member in members if member.is_admin or site_id in member.site_ids]
        return member_ids[0] if len(member_ids) == 1 else None

    def _match_names(self, text: str, site_id: UUID) -> ResolvedNames:
        names = [
            name.strip()
            for entry in re.split(r"[;|\n]", text)
            for name in ([entry] if self._find_member_id(entry, site_id) else entry.split(","))
            if name.strip()
        ]
        ids_by_name = {name: self._find_member_id(name, site_id) for name in names}
        member_ids = dict.fromkeys(member_id for member_id in ids_by_name.values() if member_id)
        unknown_names = (name for name, member_id in ids_by_name.items() if member_id is None)
        return ResolvedNames(tuple(member_ids), tuple(unknown_names))
