"""Reads the operations and their input schemas from the OpenAPI document."""

import json
from pathlib import Path

from tappet.app import API_PREFIX

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
BODY_NAMES = {"application/json": "json", "multipart/form-data": "form"}
PUSH_ROUTE = "POST /sync/push"


def list_alternatives(schema):
    """Resolve $ref and flatten anyOf."""
    if "$ref" in schema:
        return list_alternatives(DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]])
    if "anyOf" in schema:
        return [alternative for member in schema["anyOf"] for alternative in list_alternatives(member)]
    return [schema]


def build_input_schema(route):
    """Combine the parameters and the body of route in the shape of Example.inputs."""
    properties = {}
    for parameter in route.get("parameters", []):
        group = properties.setdefault(parameter["in"], {"properties": {}})
        group["properties"][parameter["name"]] = parameter["schema"]
    for content_type, body in route.get("requestBody", {}).get("content", {}).items():
        properties[BODY_NAMES[content_type]] = list_alternatives(body["schema"])[0]
    return {"properties": properties}


def walk_schemas(schema, value, location=()):
    """Yield the location and the schema of everything in value, and of the properties that it omits."""
    schema = list_alternatives(schema)[0]
    if isinstance(value, list):
        value = dict(enumerate(value))
    if isinstance(value, dict):
        element_schema = schema.get("items") or schema.get("additionalProperties") or {"type": "string"}
        for key, child_schema in (
            dict.fromkeys(value, element_schema) | schema.get("properties", {})
        ).items():
            yield (*location, key), child_schema
            yield from walk_schemas(child_schema, value.get(key), (*location, key))


def contains_id(schema):
    return any(
        alternative.get("format") == "uuid" or any(map(contains_id, list_child_schemas(alternative)))
        for alternative in list_alternatives(schema)
    )


def list_child_schemas(schema):
    children = [
        *schema.get("properties", {}).values(),
        schema.get("items"),
        schema.get("additionalProperties"),
    ]
    return [child for child in children if isinstance(child, dict)]


def build_mutation_schemas(push_schema):
    """Narrow the input schema of the push route to each mutation type."""
    properties = push_schema["properties"]["json"]["properties"]
    return {
        mutation["properties"]["type"]["const"]: {
            "properties": {"json": {"properties": {**properties, "mutations": {"items": mutation}}}}
        }
        for mutation in list_alternatives(properties["mutations"]["items"])
    }


ROUTE_SCHEMAS = {
    f"{method.upper()} {path.removeprefix(API_PREFIX)}": build_input_schema(route)
    for path, routes in DOCUMENT["paths"].items()
    for method, route in routes.items()
}
MUTATION_SCHEMAS = build_mutation_schemas(ROUTE_SCHEMAS[PUSH_ROUTE])
