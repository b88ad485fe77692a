from datetime import UTC, datetime

from dev.api_client import build_mutation

NOON = datetime(2026, 6, 10, 12, tzinfo=UTC)


def build_edit(work_order, **envelope):
    return build_mutation(
        "work_order.update", {"id": work_order["id"], "fields": {"title": "New"}}, **envelope
    )


def push_edits(client, work_order, edit_count=1):
    """Return the status of each edit."""
    results = client.push_mutations([build_edit(work_order) for _ in range(edit_count)])["results"]
    return [result["status"] for result in results]
