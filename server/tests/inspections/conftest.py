import pytest

from tests.inspections.factories import create_template


@pytest.fixture
def template(manager, site_id, asset):
    return create_template(manager, site_id, assetIds=[asset["id"]])
