import pytest


@pytest.fixture
def second_operator(admin, site_id):
    return admin.add_member("Priya Nair", "operator", [site_id])
