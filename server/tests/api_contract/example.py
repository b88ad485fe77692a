"""The vocabulary of the example tables."""

from dataclasses import dataclass, field
from enum import Enum, auto
from typing import Any, NamedTuple

OK = "ok"
UNAUTHORIZED = "unauthorized"
FORBIDDEN = "forbidden"
NOT_FOUND = "not_found"
INVALID = "validation_error"


class Access(NamedTuple):
    """The expected outcome for each caller. The operator and the manager belong to the example's site."""

    anonymous: str = UNAUTHORIZED
    operator: str = OK
    manager: str = OK
    admin: str = OK
    other_site_manager: str = NOT_FOUND
    other_organisation_admin: str = NOT_FOUND


# For examples that name a record.
SITE_MEMBERS = Access()
SITE_MANAGERS = Access(operator=FORBIDDEN)
ORGANISATION_MANAGERS = Access(operator=FORBIDDEN, other_site_manager=OK)
ORGANISATION_ADMINS = Access(operator=FORBIDDEN, manager=FORBIDDEN, other_site_manager=FORBIDDEN)

# For examples that name no record, and so act on the caller's own organisation.
ANY_MEMBER = Access(other_site_manager=OK, other_organisation_admin=OK)
ANY_MANAGER = ORGANISATION_MANAGERS._replace(other_organisation_admin=OK)
ANY_ADMIN = ORGANISATION_ADMINS._replace(other_organisation_admin=OK)
PUBLIC = ANY_MEMBER._replace(anonymous=OK)


class Id(Enum):
    """A placeholder for the id of a record that seed.py creates."""

    SITE = auto()
    WAREHOUSE_SITE = auto()
    MANAGER = auto()
    OPERATOR = auto()
    TEAM = auto()
    INVITE = auto()
    NOTIFICATION = auto()
    ASSET = auto()
    UNUSED_ASSET = auto()
    DOCUMENT = auto()
    METER = auto()
    READING = auto()
    PART = auto()
    STARTED_WORK_ORDER = auto()
    SHORTFALL_WORK_ORDER = auto()
    DONE_WORK_ORDER = auto()
    CHECKLIST_ITEM = auto()
    PART_USAGE = auto()
    TIME_ENTRY = auto()
    PHOTO = auto()
    TEMPLATE = auto()
    INSPECTION_ITEM = auto()
    FAILED_RUN = auto()
    SCHEDULE = auto()
    WORK_REQUEST = auto()
    COPILOT_REQUEST = auto()
    IMPORT_JOB = auto()


# The records that members of every site can read.
ORGANISATION_WIDE_IDS = {Id.SITE, Id.WAREHOUSE_SITE, Id.MANAGER, Id.OPERATOR, Id.TEAM, Id.PART}


class Credential(Enum):
    """A placeholder for a credential that seed.py creates."""

    OPERATOR_EMAIL = auto()
    RESET_CODE = auto()
    INVITE_CODE = auto()
    LINK_TOKEN = auto()


@dataclass(frozen=True)
class NewId:
    """A placeholder for the client-chosen id of a new record of the same table as existing_id."""

    existing_id: Id


@dataclass(frozen=True)
class Example:
    """A valid request. In form, a file is a dictionary of filename and content."""

    access: Access
    json: Any = None
    form: dict | None = None
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    header: dict = field(default_factory=dict)

    @property
    def inputs(self):
        return {name: value for name, value in vars(self).items() if name != "access" and value}
