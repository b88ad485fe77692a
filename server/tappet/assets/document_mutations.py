from tappet.assets.payloads import AddAssetDocumentPayload, AssetDocumentPayload
from tappet.change_tracking.mutation import MutationContext
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.errors import InvalidInputError
from tappet.media.links import link_media, unlink_media
from tappet.models.assets import Asset, AssetDocument

MAX_DOCUMENT_COUNT = 200


def add_document(context: MutationContext, payload: AddAssetDocumentPayload) -> None:
    asset = get_scoped_record(context.session, context.actor, Asset, payload.asset_id)
    context.actor.require_manager()
    if len(asset.documents) >= MAX_DOCUMENT_COUNT:
        raise InvalidInputError(f"An asset has at most {MAX_DOCUMENT_COUNT} documents")
    if any(document.id == payload.id for document in asset.documents):
        raise InvalidInputError(f"Document {payload.id} already exists")
    link_media(context.changes, payload.id, asset, actor=context.actor, kinds=[payload.kind])
    asset.documents.append(
        AssetDocument(
            id=payload.id,
            name=payload.name,
            kind=payload.kind,
            created_by=context.actor.user_id,
            created_at=context.occurred_at,
        )
    )
    context.changes.mark_changed(asset)


def remove_document(context: MutationContext, payload: AssetDocumentPayload) -> None:
    """Remove the document and its file. Removing it a second time changes nothing."""
    asset = get_scoped_record(context.session, context.actor, Asset, payload.asset_id)
    context.actor.require_manager()
    document = next((document for document in asset.documents if document.id == payload.id), None)
    if document is not None:
        asset.documents.remove(document)
        unlink_media(context.changes, asset, document.id)
    context.changes.mark_changed(asset)
