"""Every route, mutation type and page, each with its example and its input schema."""

from dataclasses import dataclass, field

from tappet.app import API_PREFIX
from tests.api_contract.example import OK, Example
from tests.api_contract.mutation_examples import MUTATION_EXAMPLES
from tests.api_contract.openapi import MUTATION_SCHEMAS, PUSH_ROUTE, ROUTE_SCHEMAS, walk_schemas
from tests.api_contract.route_examples import PAGE_EXAMPLES, ROUTE_EXAMPLES, build_push_body


@dataclass(frozen=True)
class Operation:
    name: str
    route: str = field(repr=False)
    example: Example = field(repr=False)
    schema: dict = field(repr=False)
    prefix: str = field(default=API_PREFIX, repr=False)

    def __str__(self):
        return self.name

    @property
    def permitted_caller(self):
        """Prefer the manager, who may set more fields than the operator but is still limited to one site."""
        callers = ("anonymous", "manager", "operator", "admin")
        return next(caller for caller in callers if getattr(self.example.access, caller) == OK)

    def list_input_schemas(self):
        """List each input's location and schema. A mutation's handler reads only its payload and time."""
        return [
            (location, schema)
            for location, schema in walk_schemas(self.schema, self.example.inputs)
            if self.name == self.route or "payload" in location or "occurredAt" in location
        ]


ROUTES = [
    Operation(route, route, example, ROUTE_SCHEMAS.get(route, {}))
    for route, example in ROUTE_EXAMPLES.items()
]
MUTATIONS = [
    Operation(
        name, PUSH_ROUTE, Example(access, build_push_body(name, payload)), MUTATION_SCHEMAS.get(name, {})
    )
    for name, (access, payload) in MUTATION_EXAMPLES.items()
]
PAGES = [Operation(route, route, example, schema={}, prefix="") for route, example in PAGE_EXAMPLES.items()]
OPERATIONS = [*ROUTES, *MUTATIONS, *PAGES]


def get_operation(name):
    return next(operation for operation in OPERATIONS if operation.name == name)
