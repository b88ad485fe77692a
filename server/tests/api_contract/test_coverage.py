"""A new route, mutation type or id field fails these tests until the example tables include it."""

import pytest

from tappet.app import create_api
from tappet.registry import FEATURES
from tests.api_contract.locations import walk_values
from tests.api_contract.mutation_examples import MUTATION_EXAMPLES
from tests.api_contract.openapi import DOCUMENT, MUTATION_SCHEMAS, ROUTE_SCHEMAS, contains_id
from tests.api_contract.operations import MUTATIONS, ROUTES
from tests.api_contract.route_examples import PAGE_EXAMPLES, ROUTE_EXAMPLES


def test_openapi_file_matches_the_server():
    assert create_api().openapi() == DOCUMENT


def test_every_route_has_an_example():
    assert ROUTE_EXAMPLES.keys() == ROUTE_SCHEMAS.keys()


def test_every_mutation_type_has_an_example():
    assert MUTATION_EXAMPLES.keys() == MUTATION_SCHEMAS.keys()


def test_every_page_has_an_example():
    routes = [route for feature in FEATURES for router in feature.page_routers for route in router.routes]

    assert PAGE_EXAMPLES.keys() == {f"{method} {route.path}" for route in routes for method in route.methods}


@pytest.mark.parametrize("operation", [*ROUTES, *MUTATIONS], ids=str)
def test_example_fills_every_parameter_group_and_id_field(operation):
    inputs = operation.example.inputs
    filled_locations = {
        location[: index + 1] for location, _ in walk_values(inputs) for index in range(len(location))
    }

    required_locations = {
        location
        for location, schema in operation.list_input_schemas()
        if len(location) == 1 or contains_id(schema)
    }

    assert required_locations <= filled_locations
