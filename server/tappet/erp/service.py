import asyncio
from datetime import UTC, datetime
from uuid import UUID

import httpx
from sqlalchemy import select
from sqlalchemy.orm import Session

from tappet.change_tracking.change_set import track_changes
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.actor import Actor
from tappet.core.errors import NotFoundError
from tappet.core.runtime import Runtime
from tappet.core.settings import Settings
from tappet.erp.address_guard import resolve_permitted_addresses
from tappet.erp.encryption import decrypt_secret, encrypt_secret
from tappet.erp.errors import EndpointRefusedError, ErpError, SecretRequiredError
from tappet.erp.fetch import fetch_rows
from tappet.erp.matching import list_warehouses
from tappet.erp.network import ErpNetwork
from tappet.erp.quantities import read_erp_quantities, write_erp_quantities
from tappet.erp.schemas import (
    ErpConnectionRequest,
    ErpFailure,
    ErpLinkDetails,
    ErpTestResult,
    SaveErpLinkRequest,
)
from tappet.erp.sync import claim_organisation_link, run_sync
from tappet.models.erp import ErpLink
from tappet.models.organisations import Site


def find_link(session: Session, org_id: UUID) -> ErpLink | None:
    return session.scalar(select(ErpLink).where(ErpLink.org_id == org_id))


def require_link(link: ErpLink | None) -> ErpLink:
    if link is None:
        raise NotFoundError("The organisation has no ERP link")
    return link


def select_encrypted_secret(settings: Settings, link: ErpLink | None, request: ErpConnectionRequest) -> str:
    """Use request.secret, or the stored secret if it would go to the same endpoint as before."""
    if request.secret is not None:
        return encrypt_secret(settings, request.secret)
    if link is None or (link.kind, link.endpoint) != (request.kind, request.endpoint):
        raise SecretRequiredError("secret is required when kind or endpoint differs from the stored link")
    return link.encrypted_secret


def require_permitted_endpoint(runtime: Runtime, endpoint: str) -> None:
    """Accept a host that does not resolve now; every sync checks the addresses again."""
    network = runtime.services.get(ErpNetwork)
    try:
        asyncio.run(
            resolve_permitted_addresses(network, httpx.URL(endpoint), runtime.settings.erp_allowed_endpoints)
        )
    except ErpError as error:
        if error.code == "address_refused":
            raise EndpointRefusedError(
                "endpoint must use https on a public address, or be listed in ERP_ALLOWED_ENDPOINTS"
            ) from None


def save_link(runtime: Runtime, actor: Actor, request: SaveErpLinkRequest) -> ErpLinkDetails:
    """Create or replace the link. It cancels a running sync and makes the next one due at once."""
    with runtime.session_factory.begin() as session, track_changes(session, actor.org_id) as changes:
        for site_id in set(request.warehouse_sites.values()):
            get_scoped_record(session, actor, Site, site_id)
        stored_link = find_link(session, actor.org_id)
        link = stored_link or ErpLink()
        link.encrypted_secret = select_encrypted_secret(runtime.settings, stored_link, request)
        link.kind = request.kind
        link.endpoint = request.endpoint
        link.warehouse_sites = {name: str(site_id) for name, site_id in request.warehouse_sites.items()}
        link.next_sync_at = datetime.now(UTC)
        link.active_sync_id = None
        if stored_link is None:
            changes.add_record(link)
        else:
            changes.mark_changed(link)
        return ErpLinkDetails.model_validate(link)


def delete_link(runtime: Runtime, org_id: UUID) -> None:
    """Delete the link with its secret, and clear erp_qty on every stock level."""
    with runtime.session_factory.begin() as session, track_changes(session, org_id) as changes:
        changes.delete_record(require_link(find_link(session, org_id)))
    with runtime.session_factory.begin() as session:
        cleared_quantities = dict.fromkeys(read_erp_quantities(session, org_id))
    write_erp_quantities(
        runtime.session_factory, cleared_quantities, org_id=org_id, sync_id=None, synced_at=datetime.now(UTC)
    )


def check_connection(runtime: Runtime, org_id: UUID, request: ErpConnectionRequest) -> ErpTestResult:
    """Read the ERP's stock without storing anything."""
    with runtime.session_factory.begin() as session:
        encrypted_secret = select_encrypted_secret(runtime.settings, find_link(session, org_id), request)
    try:
        secret = decrypt_secret(runtime.settings, encrypted_secret)
        rows = fetch_rows(runtime, kind=request.kind, endpoint=request.endpoint, secret=secret)
    except ErpError as error:
        return ErpTestResult(failure=ErpFailure.from_error(error), row_count=0, warehouses=[])
    return ErpTestResult(failure=None, row_count=len(rows), warehouses=list_warehouses(rows))


def sync_link(runtime: Runtime, actor: Actor) -> ErpLinkDetails:
    run_sync(runtime, require_link(claim_organisation_link(runtime, actor.org_id)), actor_id=actor.user_id)
    with runtime.session_factory.begin() as session:
        return ErpLinkDetails.model_validate(require_link(find_link(session, actor.org_id)))
