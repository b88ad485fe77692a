import pytest

from dev.import_client import export_file, import_file
from tests.factories import build_checklist_item, complete_work_order, create_asset, create_work_order
from tests.imports.spreadsheets import get_counts, parse_csv

pytestmark = [
    pytest.mark.parametrize("kind", ["assets", "parts", "work_orders"]),
    pytest.mark.parametrize("file_format", ["csv", "xlsx"]),
]


@pytest.fixture(autouse=True)
def records(admin, site_id):
    line = create_asset(admin, site_id, name="=Linie München", code="007", instructions="- Vent\n- Drain")
    pump = create_asset(admin, site_id, name='Pump 2", east', code="+P1", parentId=line["id"], status="down")
    checklist = [build_checklist_item("Lock out; tag", mandatory=True)]
    create_work_order(
        admin,
        site_id,
        assetId=pump["id"],
        dueAt="2030-06-01T08:30:00Z",
        checklist=checklist,
        assigneeIds=[admin.user_id],
    )
    repair = create_work_order(
        admin, site_id, title="@Night shift", priority="urgent", dueAt="2030-01-01T00:00:00Z"
    )
    complete_work_order(admin, repair, completionNotes="Größe 35", downtimeMinutes=90, isFailure=True)
    import_file(admin, site_id, "parts", "Name,SKU,Quantity,Cost\nÖl,00123,1.2340,2.1250\n-Shim,S-1,,\n")


def test_export_imports_into_the_same_organisation_without_changes(admin, site_id, kind, file_format):
    job = import_file(admin, site_id, kind, export_file(admin, kind, file_format))

    assert get_counts(job) == {"skipped": 2}


def test_export_recreates_the_records_in_another_organisation(
    admin, other_organisation_admin, kind, file_format
):
    new_site_id = other_organisation_admin.create_site("Riverside")

    import_file(other_organisation_admin, new_site_id, kind, export_file(admin, kind, file_format))

    assert parse_csv(export_file(other_organisation_admin, kind)) == parse_csv(export_file(admin, kind))
