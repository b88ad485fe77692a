from dataclasses import dataclass

from tappet.models.organisations import Member, Site


class DailyEditLimitChanged:
    """Published after Organisation.daily_edit_limit is set."""


@dataclass(frozen=True)
class MemberChanged:
    member: Member


@dataclass(frozen=True)
class SiteTimezoneChanged:
    site: Site
    previous_timezone: str
