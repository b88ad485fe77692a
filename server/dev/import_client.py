"""Drives imports and exports through the HTTP API, for tests and benchmarks."""

import time
from typing import Any

from httpx2 import Response

from dev.api_client import Json, MemberClient, read_json
from tappet.models.imports import ACTIVE_STATUSES

POLL_INTERVAL_SECONDS = 0.4
TIMEOUT_SECONDS = 600


def upload_file(client: MemberClient, site_id: str, kind: str, content: str | bytes) -> Response:
    files = {"file": ("sample.csv", content.encode() if isinstance(content, str) else content)}
    return client.send_request("POST", "/imports", data={"kind": kind, "siteId": site_id}, files=files)


def wait_for_job(client: MemberClient, job: Json) -> Json:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        job = read_json(client.send_request("GET", f"/imports/{job['id']}"))
        if job["status"] not in ACTIVE_STATUSES:
            return job
        time.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"ImportJob {job['id']} has status {job['status']} after {TIMEOUT_SECONDS} s")


def preview_file(client: MemberClient, site_id: str, kind: str, content: str | bytes) -> Json:
    return wait_for_job(client, read_json(upload_file(client, site_id, kind, content)))


def update_job(client: MemberClient, job: Json, **options: Any) -> Json:
    return wait_for_job(
        client, read_json(client.send_request("PATCH", f"/imports/{job['id']}", json=options))
    )


def commit_job(client: MemberClient, job: Json) -> Json:
    return wait_for_job(client, read_json(client.send_request("POST", f"/imports/{job['id']}/commit")))


def import_file(client: MemberClient, site_id: str, kind: str, content: str | bytes, **options: Any) -> Json:
    """Upload, correct and commit a file whose import must finish."""
    job = preview_file(client, site_id, kind, content)
    job = commit_job(client, update_job(client, job, **options) if options else job)
    if job["status"] != "done":
        raise RuntimeError(f"ImportJob ended with status {job['status']}: {job['message']}")
    return job


def export_file(client: MemberClient, kind: str, file_format: str = "csv", **filters: Any) -> bytes:
    body = {"kind": kind, "format": file_format, "filters": filters}
    return client.send_request("POST", "/exports", json=body).raise_for_status().content
