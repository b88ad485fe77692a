from datetime import timedelta

from tests.reports.factories import MID_JUNE, build_time_entry


def test_records_are_those_behind_one_group(get_report, add_work_order, asset):
    work_order_id = add_work_order(asset_id=asset["id"], downtime_minutes=90, completed_at=MID_JUNE)
    add_work_order(downtime_minutes=30, completed_at=MID_JUNE)

    records = get_report("/records", measure="downtime", groupKey=asset["id"])["records"]

    assert [(record["recordId"], record["value"]) for record in records] == [(work_order_id, 1.5)]


def test_hours_record_names_its_work_order_asset_and_member(
    get_report, add_work_order, asset, operator, site_id
):
    work_order_id = add_work_order(asset_id=asset["id"], time_entries=[build_time_entry(operator, 2)])

    (record,) = get_report("/records", measure="hours")["records"]

    assert record == {
        "recordId": work_order_id,
        "number": 1,
        "title": "Repair",
        "assetName": asset["name"],
        "memberName": "Luis Moreno",
        "category": "corrective",
        "siteId": site_id,
        "occurredAt": "2026-06-15T12:00:00Z",
        "value": 2,
    }


def test_missed_occurrence_is_a_record_without_a_work_order(get_report, add_occurrence):
    add_occurrence(None)

    (record,) = get_report("/records", measure="on_time")["records"]

    assert (record["recordId"], record["title"], record["value"]) == (None, "Deleted schedule", 0)


def test_offset_skips_the_newest_records(get_report, add_work_order):
    oldest_id = add_work_order(completed_at=MID_JUNE - timedelta(days=1))
    add_work_order(completed_at=MID_JUNE)

    page = get_report("/records", measure="completed", offset=1)

    assert ([record["recordId"] for record in page["records"]], page["totalCount"]) == ([oldest_id], 2)
