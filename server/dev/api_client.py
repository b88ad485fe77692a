"""A client of the HTTP API for tests and benchmarks."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any
from uuid import uuid4

from httpx2 import Client, Response

from tappet.app import API_PREFIX

Json = dict[str, Any]

PASSWORD = "correct horse battery"


def generate_id() -> str:
    return str(uuid4())


def generate_email() -> str:
    return f"{uuid4().hex}@example.com"


def build_mutation(
    mutation_type: str, payload: Json, *, occurred_at: datetime | None = None, **envelope: Any
) -> Json:
    timestamp = (occurred_at or datetime.now(UTC)).isoformat()
    return {
        "id": generate_id(),
        "type": mutation_type,
        "occurredAt": timestamp,
        "payload": payload,
        **envelope,
    }


def read_json(response: Response) -> Json:
    """Return the body of a successful response."""
    if not response.is_success:
        raise RuntimeError(f"{response.request.url.path} answered {response.status_code}: {response.text}")
    body: Json = response.json()
    return body


@dataclass
class PullResult:
    records: dict[str, list[Json]]
    deletions: list[Json]
    cursor: str
    reset_required: bool


class MemberClient:
    """One signed-in device of a member."""

    def __init__(self, http_client: Client, email: str, session: Json) -> None:
        self.http_client = http_client
        self.email = email
        self.token: str = session["token"]
        self.user_id: str = session["member"]["userId"]
        self.org_id: str = session["member"]["orgId"]

    def send_request(self, method: str, path: str, **options: Any) -> Response:
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        return self.http_client.request(method, API_PREFIX + path, headers=headers, **options)

    def push_mutations(self, mutations: list[Json], *, sent_at: datetime | None = None) -> Json:
        body = {"sentAt": (sent_at or datetime.now(UTC)).isoformat(), "mutations": mutations}
        return read_json(self.send_request("POST", "/sync/push", json=body))

    def try_mutation(self, mutation_type: str, payload: Json, **options: Any) -> str | None:
        """Push one mutation and return its rejection code, or None if it was applied."""
        response = self.push_mutations([build_mutation(mutation_type, payload, **options)])
        error = response["results"][0]["error"]
        return str(error["code"]) if error else None

    def apply_mutation(self, mutation_type: str, payload: Json, **options: Any) -> dict[str, list[Json]]:
        """Push one mutation that must be applied, and return the changed records by collection."""
        response = self.push_mutations([build_mutation(mutation_type, payload, **options)])
        if error := response["results"][0]["error"]:
            raise RuntimeError(f"{mutation_type} was rejected: {error}")
        return dict(response["records"])

    def pull_page(self, cursor: str = "") -> Json:
        return read_json(self.send_request("GET", "/sync/pull", params={"cursor": cursor}))

    def pull_changes(self, cursor: str = "") -> PullResult:
        """Pull every page after cursor, stopping at a reset."""
        records: dict[str, list[Json]] = {}
        deletions: list[Json] = []
        while True:
            page = self.pull_page(cursor)
            cursor = page["cursor"]
            deletions += page["deletions"]
            for collection, page_records in page["records"].items():
                records.setdefault(collection, []).extend(page_records)
            if page["resetRequired"] or not page["hasMore"]:
                return PullResult(records, deletions, cursor, page["resetRequired"])

    def list_records(self, collection: str) -> list[Json]:
        return self.pull_changes().records[collection]

    def get_record(self, collection: str, record_id: str) -> Json:
        return {record["id"]: record for record in self.list_records(collection)}[record_id]

    def create_site(self, name: str, timezone: str = "Europe/London") -> str:
        return str(
            read_json(self.send_request("POST", "/sites", json={"name": name, "timezone": timezone}))["id"]
        )

    def create_invite(self, role: str, site_ids: list[str], **fields: Any) -> Json:
        return read_json(
            self.send_request("POST", "/invites", json={"role": role, "siteIds": site_ids, **fields})
        )

    def add_member(self, display_name: str, role: str, site_ids: list[str], **fields: Any) -> "MemberClient":
        code = self.create_invite(role, site_ids, **fields)["code"]
        return start_session(
            self.http_client, "redeem-invite", generate_email(), displayName=display_name, inviteCode=code
        )

    def add_device(self) -> "MemberClient":
        return start_session(self.http_client, "sign-in", self.email)


def start_session(http_client: Client, endpoint: str, email: str, **fields: str) -> MemberClient:
    body = {"email": email, "password": PASSWORD, **fields}
    return MemberClient(
        http_client, email, read_json(http_client.post(f"{API_PREFIX}/auth/{endpoint}", json=body))
    )


def sign_up_admin(http_client: Client, organisation_name: str = "Clearwater Bottling") -> MemberClient:
    return start_session(
        http_client, "sign-up", generate_email(), displayName="Alex Admin", organisationName=organisation_name
    )
