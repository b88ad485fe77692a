import pytest

from dev.import_client import import_file, preview_file
from tests.factories import create_asset
from tests.imports.spreadsheets import get_counts, index_records, list_error_positions
from tests.inspections.factories import create_template

HIERARCHY_FILES = {
    "by name": "Name,Parent Asset\nMotor,Pump\nPump,\n",
    "by code": "Name,Code,Parent\nMotor,M-1,p-1\nPump,P-1,n/a\n",
    "by external id": "Asset Name,Limble Asset ID,Parent Asset ID,Barcode\nMotor,2,1,B2\nPump,1,0,B1\n",
}


@pytest.mark.parametrize("form", HIERARCHY_FILES)
def test_parent_can_follow_its_child(admin, site_id, form):
    import_file(admin, site_id, "assets", HIERARCHY_FILES[form])

    assets = index_records(admin, "assets")
    assert (assets["Motor"]["parentId"], assets["Pump"]["parentId"]) == (assets["Pump"]["id"], None)


@pytest.mark.parametrize("content", [*HIERARCHY_FILES.values(), "Name,Parent\nA,\nB,\nMotor,A\nMotor,B\n"])
def test_second_import_changes_nothing(admin, site_id, content):
    first_job = import_file(admin, site_id, "assets", content)

    assert get_counts(import_file(admin, site_id, "assets", content)) == {"skipped": first_job["rowCount"]}


def test_update_keeps_the_fields_whose_cells_are_blank(admin, site_id):
    create_asset(admin, site_id, name="Pump", code="P-1", location="Hall A", serial="S-1")

    job = import_file(admin, site_id, "assets", "Name,Code,Location,Serial\nPump,p-1,Hall B,\n")

    [asset] = admin.list_records("assets")
    assert (asset["location"], asset["serial"]) == ("Hall B", "S-1")
    assert job["samples"][0]["details"] == ["Location: Hall A → Hall B"]


def test_each_row_updates_only_its_own_fields(admin, site_id):
    import_file(admin, site_id, "assets", "Name,Code,Location,Model\nPump,P,Hall A,CR\nFan,F,Roof,AX\n")

    import_file(admin, site_id, "assets", "Name,Code,Location,Model\nPump,P,Hall B,\nFan,F,,BX\n")

    assets = {asset["name"]: (asset["location"], asset["model"]) for asset in admin.list_records("assets")}
    assert assets == {"Pump": ("Hall B", "CR"), "Fan": ("Roof", "BX")}


def test_status_update_starts_an_outage(admin, site_id):
    create_asset(admin, site_id, name="Pump", code="P-1")

    import_file(admin, site_id, "assets", "Name,Code,Status\nPump,P-1,Offline\n")

    [asset] = admin.list_records("assets")
    assert (asset["status"], len(asset["outages"])) == ("down", 1)


def test_same_name_at_another_location_is_a_new_asset(admin, site_id):
    create_asset(admin, site_id, name="Pump", location="Hall A")

    assert get_counts(preview_file(admin, site_id, "assets", "Name,Location\nPump,Hall B\n")) == {
        "created": 1
    }


@pytest.mark.parametrize(
    ("rows", "expected_positions"),
    [
        (",A,", [(2, "Name")]),
        ("Pump,A,\nFan,a,", [(3, "Code")]),
        ("Pump,,\nPump,,", [(3, "Name")]),
        ("Pump,A,Missing\nMotor,B,A", [(2, "Parent"), (3, "Parent")]),
        ("Pump,A,B\nMotor,B,A\nFan,C,", [(2, "Parent"), (3, "Parent")]),
        ("Pump,A,\nPump,B,\nMotor,C,Pump", [(4, "Parent")]),
        ("\n".join(f"Level {level},{level},{level - 1}" for level in range(1, 22)), [(22, "Parent")]),
    ],
    ids=[
        "no name",
        "repeated code",
        "repeated row",
        "missing parent",
        "loop",
        "ambiguous parent",
        "too deep",
    ],
)
def test_invalid_row_is_named(admin, site_id, rows, expected_positions):
    job = import_file(admin, site_id, "assets", f"Name,Code,Parent\n{rows}\n")

    assert list_error_positions(job) == expected_positions


def test_existing_asset_cannot_move_under_its_own_child(admin, site_id):
    import_file(admin, site_id, "assets", HIERARCHY_FILES["by code"])

    job = preview_file(admin, site_id, "assets", "Name,Code,Parent\nPump,P-1,M-1\n")

    assert list_error_positions(job) == [(2, "Parent")]


def test_asset_at_another_site_is_never_updated(admin, manager, site_id, other_site_id):
    create_asset(admin, other_site_id, code="P-1")

    assert get_counts(preview_file(manager, site_id, "assets", "Name,Code\nMine,P-1\n")) == {"error": 1}


def test_retired_asset_leaves_its_inspections(admin, site_id):
    asset = create_asset(admin, site_id, name="Pump", code="P-1")
    create_template(admin, site_id, assetIds=[asset["id"]])

    import_file(admin, site_id, "assets", "Name,Code,Status\nPump,P-1,Retired\n")

    assert admin.list_records("inspectionTargets") == []


def test_existing_asset_can_move_under_a_new_parent(admin, site_id):
    create_asset(admin, site_id, name="Motor", code="M-1")

    import_file(admin, site_id, "assets", HIERARCHY_FILES["by code"])

    assets = index_records(admin, "assets")
    assert assets["Motor"]["parentId"] == assets["Pump"]["id"]
