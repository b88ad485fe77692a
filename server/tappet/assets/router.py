from uuid import UUID

from fastapi import APIRouter, Response
from pydantic import Field
from sqlalchemy import select

from tappet.assets.collections import ASSETS
from tappet.assets.label_sheets import LABEL_SHEETS, SheetFormat
from tappet.authentication.dependencies import CurrentManager
from tappet.change_tracking.scope import get_scope_parameters
from tappet.core.dependencies import CurrentRuntime
from tappet.core.errors import InvalidInputError, NotFoundError
from tappet.core.schemas import RequestSchema
from tappet.models.assets import Asset

MAX_LABEL_COUNT = 1000

router = APIRouter(tags=["assets"])


class AssetLabelsRequest(RequestSchema):
    """skip_count is the number of labels that are already used on the first sheet."""

    asset_ids: list[UUID] = Field(min_length=1, max_length=MAX_LABEL_COUNT)
    sheet_format: SheetFormat
    skip_count: int = Field(default=0, ge=0)


@router.post("/assets/labels", response_class=Response, responses={200: {"content": {"application/pdf": {}}}})
def print_labels(body: AssetLabelsRequest, actor: CurrentManager, runtime: CurrentRuntime) -> Response:
    # Imported on first use, because ReportLab adds 10 MB to a process.
    from tappet.assets.label_pdf import render_labels

    sheet = LABEL_SHEETS[body.sheet_format]
    if body.skip_count >= sheet.label_count:
        message = f"skipCount is {body.skip_count}; expected less than {sheet.label_count}"
        raise InvalidInputError(message, fields={"skipCount": message})
    query = select(Asset).where(ASSETS.visibility_condition, Asset.id.in_(body.asset_ids))
    # The connection returns to the pool before rendering starts.
    with runtime.session_factory.begin() as session:
        assets_by_id = {asset.id: asset for asset in session.scalars(query, get_scope_parameters(actor))}
    if missing_ids := set(body.asset_ids) - assets_by_id.keys():
        raise NotFoundError(f"Asset {missing_ids.pop()} was not found")
    assets = [assets_by_id[asset_id] for asset_id in body.asset_ids]
    return Response(render_labels(assets, sheet, skip_count=body.skip_count), media_type="application/pdf")
