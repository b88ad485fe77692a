import pytest

from tests.inventory.factories import adjust_stock, create_part


@pytest.fixture
def part(manager, site_id):
    """A part with qty 5 at site_id and minQty 4."""
    part = create_part(manager, sku="SEA-035", minQty=4, unitCost=86.5)
    adjust_stock(manager, part, site_id, 5, "received")
    return part
