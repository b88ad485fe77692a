from io import BytesIO

import pytest
from openpyxl import load_workbook

from dev.import_client import export_file, import_file
from tests.factories import create_asset, create_work_order
from tests.imports.spreadsheets import parse_csv
from tests.inspections.factories import build_item, create_template, submit_run


def list_column(content, header):
    return [row[header] for row in parse_csv(content)]


def test_csv_starts_with_the_byte_order_mark_that_excel_needs(admin):
    assert export_file(admin, "assets").startswith(b"\xef\xbb\xbfName,")


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_csv_escapes_text_that_looks_like_a_formula(admin, site_id, name):
    create_asset(admin, site_id, name=name)

    assert list_column(export_file(admin, "assets"), "Name") == [f"'{name}"]


def test_workbook_stores_a_formula_as_text(admin, site_id):
    create_asset(admin, site_id, name="=Größe", safety="Bell \x07")

    cell = load_workbook(BytesIO(export_file(admin, "assets", "xlsx"))).active["A2"]

    assert (cell.value, cell.data_type) == ("=Größe", "s")


@pytest.mark.parametrize(
    ("filters", "expected_titles"),
    [
        ({"query": "munchen SEAL"}, ["Seal in München"]),
        ({"query": "%"}, []),
        ({"priorities": ["urgent"]}, ["Belt"]),
        ({"statuses": ["done"]}, []),
        ({"endAt": "2020-01-01T00:00:00Z"}, []),
        ({"ids": []}, []),
    ],
)
def test_work_order_export_applies_a_filter(admin, site_id, filters, expected_titles):
    create_work_order(admin, site_id, title="Seal in München")
    create_work_order(admin, site_id, title="Belt", priority="urgent")

    assert list_column(export_file(admin, "work_orders", **filters), "Title") == expected_titles


def test_work_order_export_filters_by_assignee(admin, site_id):
    create_work_order(admin, site_id)
    create_work_order(admin, site_id, assigneeIds=[admin.user_id])

    content = export_file(admin, "work_orders", assigneeIds=[admin.user_id])

    assert list_column(content, "Assigned to") == ["Alex Admin"]


def test_times_are_in_the_site_timezone(admin, site_id):
    create_work_order(admin, site_id, dueAt="2030-06-01T08:30:00Z")

    assert list_column(export_file(admin, "work_orders"), "Due date") == ["2030-06-01 09:30:00"]


def test_stock_ledger_keeps_a_negative_change_numeric(admin, site_id):
    import_file(admin, site_id, "parts", "Name,Qty\nSeal,5\n")
    import_file(admin, site_id, "parts", "Name,Qty\nSeal,3.5\n")

    assert list_column(export_file(admin, "stock_movements"), "Change") == ["5", "-1.5"]


def test_inspection_export_has_a_row_per_item(admin, site_id):
    items = [
        build_item("number", label="Inlet", unit="bar", max=9),
        build_item("number", label="Outlet", max=4),
    ]
    submit_run(admin, create_template(admin, site_id, items=items), 6.5, comment="High")

    rows = parse_csv(export_file(admin, "inspection_runs"))

    assert [(row["Item"], row["Answer"], row["Item result"]) for row in rows] == [
        ("Inlet", "6.5", "Pass"),
        ("Outlet", "6.5", "Fail"),
    ]


@pytest.mark.parametrize("kind", ["work_orders", "assets", "stock_movements", "inspection_runs"])
def test_export_leaves_out_other_sites(admin, manager, other_site_id, kind):
    import_file(admin, other_site_id, "work_orders", "Title,Asset\nSeal,Pump\n")
    import_file(admin, other_site_id, "parts", "Name,Qty\nSeal,5\n")
    submit_run(admin, create_template(admin, other_site_id))

    assert parse_csv(export_file(manager, kind, siteIds=[other_site_id])) == []


def test_part_export_leaves_out_other_organisations(admin, site_id, other_organisation_admin):
    import_file(admin, site_id, "parts", "Name,Qty\nSeal,5\n")

    assert parse_csv(export_file(other_organisation_admin, "parts")) == []


def test_operator_cannot_export(operator):
    assert (
        operator.send_request("POST", "/exports", json={"kind": "parts", "format": "csv"}).status_code == 403
    )


def test_part_export_has_only_the_stock_of_the_managers_sites(admin, manager, other_site_id):
    import_file(admin, other_site_id, "parts", "Name,Site,Qty\nSeal,Riverside,5\nSeal,North depot,2\n")

    assert list_column(export_file(manager, "parts"), "Site") == ["Riverside"]
