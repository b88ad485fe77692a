from datetime import timedelta

from tappet.assets.events import AssetDeleting, AssetMoved, AssetStatusChanged
from tappet.change_tracking.events import WorkOrderDeleting
from tappet.change_tracking.mutation import MutationType
from tappet.feature import Feature, Job
from tappet.inspections import collections, evidence, follow_ups, jobs, payloads, runs, targets
from tappet.inspections.router import router
from tappet.organisations.events import SiteTimezoneChanged

INSPECTIONS_FEATURE = Feature(
    routers=[router],
    collections=[
        collections.INSPECTION_TEMPLATES,
        collections.INSPECTION_TARGETS,
        collections.INSPECTION_RUNS,
        collections.MISSED_INSPECTIONS,
    ],
    mutation_types=[
        MutationType("inspection_run.submit", payloads.SubmitInspectionRunPayload, runs.submit_run),
        MutationType("inspection_run.void", payloads.VoidInspectionRunPayload, runs.void_run),
        MutationType(
            "inspection_run.create_follow_up", payloads.CreateFollowUpPayload, follow_ups.create_follow_up
        ),
    ],
    subscriptions=[
        (AssetStatusChanged, targets.handle_asset_status_change),
        (AssetMoved, targets.reconcile_asset_targets),
        (AssetMoved, evidence.save_asset_snapshot),
        (AssetDeleting, targets.delete_asset_targets),
        (AssetDeleting, evidence.save_asset_snapshot),
        (SiteTimezoneChanged, targets.refresh_site_targets),
        (WorkOrderDeleting, follow_ups.unlink_follow_up),
    ],
    jobs=[
        Job(jobs.record_missed_inspections, timedelta(minutes=1)),
        Job(jobs.notify_due_inspections, timedelta(minutes=1)),
    ],
)
