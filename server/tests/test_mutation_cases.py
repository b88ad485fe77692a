"""Runs the cases in dev/mutation-cases, which the app's applyMutation also has to satisfy."""

import json
import re
from collections import defaultdict
from datetime import UTC, datetime, timedelta
from pathlib import Path

import pytest
from pydantic import TypeAdapter
from pydantic.alias_generators import to_snake
from sqlalchemy import DateTime, Numeric, Uuid, inspect

from dev.api_client import generate_id
from tappet.change_tracking.change_set import track_changes
from tappet.core.schemas import format_timestamp
from tappet.registry import COLLECTIONS

CASE_DIRECTORY = Path(__file__).parents[2] / "dev" / "mutation-cases"
CASES = [case for path in sorted(CASE_DIRECTORY.glob("*.json")) for case in json.loads(path.read_bytes())]
DEFAULTS = {path.stem: json.loads(path.read_bytes()) for path in CASE_DIRECTORY.glob("defaults/*.json")}
MODELS = {collection.name: collection.model for collection in COLLECTIONS}


def resolve_case(case, known_values):
    """Fill in the default fields, and replace each "$name" with its known value or a new id."""
    records = {
        collection: [{**DEFAULTS[collection], **record} for record in partial_records]
        for collection, partial_records in case["records"].items()
    }
    values = defaultdict(generate_id, known_values)
    return json.loads(
        re.sub(r"\$(\w+)", lambda match: values[match[1]], json.dumps({**case, "records": records}))
    )


def build_row(model, record):
    mapper = inspect(model)
    attributes = {}
    for name, value in ((to_snake(key), value) for key, value in record.items()):
        if name in mapper.relationships:
            attributes[name] = [build_row(mapper.relationships[name].mapper.class_, child) for child in value]
        elif name in mapper.columns and value is not None:
            column_type = mapper.columns[name].type
            needs_parsing = isinstance(column_type, DateTime | Numeric | Uuid)
            attributes[name] = (
                TypeAdapter(column_type.python_type).validate_python(value) if needs_parsing else value
            )
    return model(**attributes)


def insert_records(runtime, org_id, records):
    with runtime.session_factory.begin() as session, track_changes(session, org_id) as changes:
        for collection, collection_records in records.items():
            for record in collection_records:
                changes.add_record(build_row(MODELS[collection], record))


def select_expected_keys(actual, expected):
    if isinstance(actual, dict) and isinstance(expected, dict):
        return {key: select_expected_keys(actual.get(key), value) for key, value in expected.items()}
    if isinstance(actual, list) and isinstance(expected, list) and len(actual) == len(expected):
        return list(map(select_expected_keys, actual, expected))
    return actual


@pytest.mark.parametrize("case", CASES, ids=[case["name"] for case in CASES])
def test_mutation_has_the_expected_effect(case, runtime, admin, site_id, other_site_id):
    now = datetime.now(UTC) - timedelta(minutes=1)
    known_values = {
        "org": admin.org_id,
        "actor": admin.user_id,
        "site": site_id,
        "otherSite": other_site_id,
        "now": format_timestamp(now),
    }
    case = resolve_case(case, known_values)
    insert_records(runtime, admin.org_id, case["records"])

    admin.apply_mutation(case["mutation"]["type"], case["mutation"]["payload"], occurred_at=now)

    records = {
        name: {record["id"]: record for record in records}
        for name, records in admin.pull_changes().records.items()
    }
    assert select_expected_keys(records, case["expected"]) == case["expected"]
