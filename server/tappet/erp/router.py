import asyncio
from concurrent.futures import ThreadPoolExecutor

from fastapi import APIRouter

from tappet.authentication.dependencies import CurrentAdmin
from tappet.core.dependencies import CurrentRuntime, DatabaseSession
from tappet.erp import service
from tappet.erp.schemas import ErpConnectionRequest, ErpLinkDetails, ErpTestResult, SaveErpLinkRequest

router = APIRouter(prefix="/erp-link", tags=["erp"])

# A separate pool, so that slow ERPs cannot occupy the threads that serve pushes and pulls.
ERP_EXECUTOR = ThreadPoolExecutor(max_workers=4, thread_name_prefix="erp")


@router.get("")
def get_erp_link(actor: CurrentAdmin, session: DatabaseSession) -> ErpLinkDetails | None:
    link = service.find_link(session, actor.org_id)
    return None if link is None else ErpLinkDetails.model_validate(link)


@router.put("")
def save_erp_link(body: SaveErpLinkRequest, actor: CurrentAdmin, runtime: CurrentRuntime) -> ErpLinkDetails:
    service.require_permitted_endpoint(runtime, body.endpoint)
    return service.save_link(runtime, actor, body)


@router.delete("", status_code=204)
def delete_erp_link(actor: CurrentAdmin, runtime: CurrentRuntime) -> None:
    service.delete_link(runtime, actor.org_id)


@router.post("/test")
async def check_erp_connection(
    body: ErpConnectionRequest, actor: CurrentAdmin, runtime: CurrentRuntime
) -> ErpTestResult:
    return await asyncio.wrap_future(
        ERP_EXECUTOR.submit(service.check_connection, runtime, actor.org_id, body)
    )


@router.post("/sync")
async def sync_erp_link(actor: CurrentAdmin, runtime: CurrentRuntime) -> ErpLinkDetails:
    return await asyncio.wrap_future(ERP_EXECUTOR.submit(service.sync_link, runtime, actor))
