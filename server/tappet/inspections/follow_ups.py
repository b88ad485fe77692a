from sqlalchemy import select

from tappet.change_tracking.change_set import ChangeSet
from tappet.change_tracking.events import WorkOrderDeleting
from tappet.change_tracking.mutation import MutationContext
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.errors import InvalidInputError, NotFoundError
from tappet.inspections.errors import FollowUpExistsError
from tappet.inspections.payloads import CreateFollowUpPayload
from tappet.inspections.runs import reject_voided_run
from tappet.models.assets import Asset
from tappet.models.inspections import InspectionRun
from tappet.work_orders.attachments import insert_attachment
from tappet.work_orders.payloads import CreateWorkOrderPayload
from tappet.work_orders.service import insert_work_order


def create_follow_up(context: MutationContext, payload: CreateFollowUpPayload) -> None:
    run = get_scoped_record(context.session, context.actor, InspectionRun, payload.id)
    validate_follow_up(run, payload)
    asset = context.session.get(Asset, run.asset_id) if run.asset_id else None
    work_order = insert_work_order(
        context.changes,
        CreateWorkOrderPayload(
            id=payload.work_order_id,
            site_id=run.site_id,
            asset_id=asset.id if asset and asset.site_id == run.site_id else None,
            title=payload.title,
            description=payload.description,
            priority="high",
        ),
        created_by=context.actor.user_id,
        created_at=context.occurred_at,
        activity_id=context.mutation_id,
        inspection_run_id=run.id,
    )
    for photo_id in payload.photo_ids:
        insert_attachment(
            context.changes, work_order, photo_id, actor=context.actor, created_at=context.occurred_at
        )
    run.follow_up_work_order_id = work_order.id
    context.changes.mark_changed(run)


def validate_follow_up(run: InspectionRun, payload: CreateFollowUpPayload) -> None:
    reject_voided_run(run)
    if run.result != "fail":
        raise InvalidInputError(f"Inspection run {run.id} has result {run.result}; expected fail")
    if run.follow_up_work_order_id is not None:
        raise FollowUpExistsError(f"Inspection run {run.id} has follow-up {run.follow_up_work_order_id}")
    run_photo_ids = {photo_id for result in run.results for photo_id in result["photoIds"]}
    if unknown_ids := set(map(str, payload.photo_ids)) - run_photo_ids:
        raise NotFoundError(f"Photo {unknown_ids.pop()} was not found in inspection run {run.id}")


def unlink_follow_up(changes: ChangeSet, event: WorkOrderDeleting) -> None:
    query = select(InspectionRun).where(InspectionRun.follow_up_work_order_id == event.work_order.id)
    for run in changes.session.scalars(query):
        run.follow_up_work_order_id = None
        changes.mark_changed(run)
