import pytest

from dev.import_client import commit_job, import_file, preview_file
from tests.factories import complete_work_order, create_work_order
from tests.imports.spreadsheets import get_counts, index_records, list_error_positions, list_ledger
from tests.inventory.factories import add_usage, list_movements

PART_FILE = "Name,Part Number,Quantity,Minimum Quantity,Unit Cost,Area\nSeal,00123,5,8,$12.50,A-3\n"


def test_part_is_created_with_its_stock_and_a_ledger_row(admin, site_id):
    import_file(admin, site_id, "parts", PART_FILE)

    [part], [level] = admin.list_records("parts"), admin.list_records("stockLevels")
    assert (part["sku"], part["minQty"], part["unitCost"]) == ("00123", 8, 12.5)
    assert (level["siteId"], level["qty"], level["binLocation"]) == (site_id, 5, "A-3")
    assert list_ledger(admin) == [(5, 5)]


@pytest.mark.parametrize("content", [PART_FILE, "Name,Quantity\nSeal,5\n"])
def test_second_import_adds_no_part_and_no_stock(admin, site_id, content):
    import_file(admin, site_id, "parts", content)

    assert get_counts(import_file(admin, site_id, "parts", content)) == {"skipped": 1}
    assert list_ledger(admin) == [(5, 5)]


def test_count_is_recorded_against_the_balance_at_commit(admin, site_id):
    import_file(admin, site_id, "parts", PART_FILE)
    job = preview_file(admin, site_id, "parts", "Name,SKU,Quantity\nSeal,00123,9\n")
    part_id = admin.list_records("parts")[0]["id"]
    admin.apply_mutation(
        "stock.adjust", {"partId": part_id, "siteId": site_id, "delta": -2, "reason": "damaged"}
    )

    commit_job(admin, job)

    assert list_ledger(admin) == [(5, 5), (-2, 3), (6, 9)]
    assert admin.list_records("stockLevels")[0]["qty"] == 9


def test_changed_cost_updates_the_part(admin, site_id):
    import_file(admin, site_id, "parts", PART_FILE)

    import_file(admin, site_id, "parts", "Name,SKU,Price\nSeal,00123,14\n")

    assert admin.list_records("parts")[0]["unitCost"] == 14


def test_part_can_have_one_row_per_site(admin, site_id, other_site_id):
    import_file(admin, site_id, "parts", "Name,SKU,Site,Qty\nSeal,S,Riverside,5\nSeal,S,north depot,2\n")

    levels = admin.list_records("stockLevels")
    assert {level["siteId"]: level["qty"] for level in levels} == {site_id: 5, other_site_id: 2}


@pytest.mark.parametrize(("row", "expected_column"), [("Other seal,s,1", "SKU"), ("Bolt,B,-1", "Qty")])
def test_invalid_row_is_named(admin, site_id, row, expected_column):
    job = preview_file(admin, site_id, "parts", f"Name,SKU,Qty\nSeal,S,5\n{row}\n")

    assert list_error_positions(job) == [(3, expected_column)]


def test_existing_part_gets_stock_at_another_site(admin, site_id, other_site_id):
    import_file(admin, site_id, "parts", PART_FILE)

    import_file(admin, other_site_id, "parts", "Name,SKU,Qty,Bin\nSeal,00123,2,B-1\n")

    level = index_records(admin, "stockLevels", "siteId")[other_site_id]
    assert (level["qty"], level["binLocation"]) == (2, "B-1")


@pytest.mark.parametrize("quantities", [[5], [5, 9]], ids=["new level", "existing level"])
def test_level_has_the_time_of_its_latest_count(admin, site_id, quantities):
    for qty in quantities:
        import_file(admin, site_id, "parts", f"Name,Quantity\nSeal,{qty}\n")

    assert admin.list_records("stockLevels")[0]["countedAt"] == list_movements(admin)[-1]["occurredAt"]


def test_changed_bin_keeps_the_quantity(admin, site_id):
    import_file(admin, site_id, "parts", PART_FILE)

    import_file(admin, site_id, "parts", "Name,SKU,Bin\nSeal,00123,B-1\n")

    [level] = admin.list_records("stockLevels")
    assert (level["qty"], level["binLocation"], list_ledger(admin)) == (5, "B-1", [(5, 5)])


@pytest.fixture
def repair(admin, site_id):
    """An open work order that has taken 2 of the 5 seals."""
    import_file(admin, site_id, "parts", PART_FILE)
    work_order = create_work_order(admin, site_id)
    add_usage(admin, work_order, admin.list_records("parts")[0], 2)
    return work_order


def test_parts_already_taken_are_not_deducted_from_a_count_again(admin, site_id, repair):
    import_file(admin, site_id, "parts", "Name,SKU,Quantity\nSeal,00123,10\n")

    complete_work_order(admin, repair)

    assert admin.list_records("stockLevels")[0]["qty"] == 10


@pytest.mark.usefixtures("repair")
@pytest.mark.parametrize("qty", [3, 5], ids=["shelf quantity", "exported balance"])
def test_quantity_that_agrees_with_the_taken_parts_changes_nothing(admin, site_id, qty):
    job = import_file(admin, site_id, "parts", f"Name,SKU,Quantity\nSeal,00123,{qty}\n")

    assert get_counts(job) == {"skipped": 1}
