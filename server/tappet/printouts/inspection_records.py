"""A register of the matching runs and missed intervals, followed by each run in full."""

from collections import Counter

from reportlab.platypus import Flowable, PageBreak

from tappet.change_tracking.scope import get_scoped_record
from tappet.core.actor import Actor
from tappet.models.assets import Asset
from tappet.models.inspections import InspectionRun, InspectionTemplate
from tappet.models.organisations import Site
from tappet.printouts import styles
from tappet.printouts.flowables import Cell, build_fields, build_section, build_table, build_text, build_title
from tappet.printouts.formatting import format_date, format_time
from tappet.printouts.inspection_run import (
    OUTCOME_COLORS,
    OUTCOME_LABELS,
    build_run_printout,
    describe_follow_up,
    get_run_outcome,
)
from tappet.printouts.record_query import InspectionRecord, read_records
from tappet.printouts.schemas import InspectionRecordFilters, Outcome
from tappet.printouts.source import PrintoutSource

REGISTER_COLUMNS = {"Date": 0.17, "Inspection": 0.37, "Inspected by": 0.18, "Result": 0.11, "Follow-up": 0.17}


def build_records_printout(
    source: PrintoutSource, actor: Actor, filters: InspectionRecordFilters
) -> list[Flowable]:
    session = source.session
    site_ids = filters.site_ids or list(filter(actor.can_access_site, source.sites))
    sites = [get_scoped_record(session, actor, Site, site_id) for site_id in site_ids]
    assets = [get_scoped_record(session, actor, Asset, asset_id) for asset_id in filters.asset_ids]
    templates = [
        get_scoped_record(session, actor, InspectionTemplate, template_id)
        for template_id in filters.template_ids
    ]
    records = read_records(session, filters, sites)
    fields = {
        "From": format_date(filters.start_date) if filters.start_date else "The first record",
        "To": format_date(filters.end_date) if filters.end_date else "The latest record",
        "Sites": ", ".join(sorted(site.name for site in sites)),
        "Assets": ", ".join(asset.name for asset in assets) or "All",
        "Inspections": ", ".join(template.name for template in templates) or "All",
        "Results": ", ".join(OUTCOME_LABELS[outcome] for outcome in filters.outcomes) or "All",
    }
    rows = [build_register_row(source, record) for record in records]
    flowables = [
        build_title("Inspection records"),
        build_fields(fields),
        *build_section("Summary", build_summary(records, filters.outcomes or list(OUTCOME_LABELS))),
        *build_section(
            "Register", build_table(REGISTER_COLUMNS, rows) if rows else build_text("No records match.")
        ),
    ]
    for record in records:
        if isinstance(record, InspectionRun):
            flowables += [PageBreak(), *build_run_printout(source, record)]
    return flowables


def get_record_outcome(record: InspectionRecord) -> Outcome:
    return get_run_outcome(record) if isinstance(record, InspectionRun) else "missed"


def build_summary(records: list[InspectionRecord], outcomes: list[Outcome]) -> Flowable:
    """Count only outcomes, so that a result which the filters exclude is not reported as zero."""
    counts = Counter(map(get_record_outcome, records))
    cells_by_label = {
        OUTCOME_LABELS[outcome]: build_text(str(counts[outcome]), styles.TITLE, OUTCOME_COLORS[outcome])
        for outcome in outcomes
    }
    return build_table(
        dict.fromkeys(cells_by_label, 1 / len(cells_by_label)), [list(cells_by_label.values())]
    )


def build_register_row(source: PrintoutSource, record: InspectionRecord) -> list[Cell]:
    outcome = get_record_outcome(record)
    subject = " · ".join(filter(None, [record.asset_name, record.asset_code, record.site_name]))
    if isinstance(record, InspectionRun):
        day, detail = format_time(record.at, source.sites[record.site_id].timezone).split(", ")
        inspector, follow_up = record.by_user_name, describe_follow_up(source, record)
    else:
        day, detail = format_date(record.due_date), "Due date"
        inspector = follow_up = ""
    return [
        [build_text(day), build_text(detail, styles.CAPTION)],
        [build_text(record.template_name), build_text(subject, styles.CAPTION)],
        build_text(inspector),
        build_text(OUTCOME_LABELS[outcome], styles.STRONG, OUTCOME_COLORS[outcome]),
        build_text(follow_up),
    ]
