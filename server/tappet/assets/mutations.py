from sqlalchemy import exists, select

from tappet.assets.schemas import CreateAssetPayload
from tappet.change_tracking.mutation import MutationContext
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.errors import ConflictError
from tappet.models.assets import Asset
from tappet.models.organisations import Site


class DuplicateCodeError(ConflictError):
    code = "duplicate_code"


def create_asset(context: MutationContext, payload: CreateAssetPayload) -> None:
    get_scoped_record(context.session, context.actor, Site, payload.site_id)
    context.actor.require_manager()
    code = payload.code or payload.id.hex[:8].upper()
    if context.session.scalar(
        select(exists().where(Asset.org_id == context.actor.org_id, Asset.code == code))
    ):
        raise DuplicateCodeError(f"An asset with code {code!r} already exists")
    fields = payload.model_dump(by_alias=False, exclude={"code"})
    context.changes.add_record(Asset(**fields, code=code, created_at=context.occurred_at))
