from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from dev.sample_media import draw_gauge_photo, draw_seal_photo, synthesise_machine_hum
from dev.seed.plant import DemoPlant
from tappet.media.service import store_media

HUM_LEVELS = [20 + index * 37 % 75 for index in range(32)]
HUM_SECONDS = 12


def seed_field_notes(plant: DemoPlant, actor_key: str, work_order_id: UUID, started_at: datetime) -> None:
    """Add two photos, a voice note and a comment to a work order that is in progress."""
    attachments: list[tuple[bytes, dict[str, Any]]] = [
        (draw_seal_photo(), {"kind": "photo"}),
        (draw_gauge_photo(), {"kind": "photo"}),
        (
            synthesise_machine_hum(HUM_LEVELS, HUM_SECONDS),
            {"kind": "voice", "durationSec": HUM_SECONDS, "levels": HUM_LEVELS},
        ),
    ]
    user_id = plant.actors[actor_key].user_id
    for content, fields in attachments:
        media_id = uuid4()
        store_media(plant.runtime, content, media_id=media_id, org_id=plant.org_id, uploaded_by=user_id)
        payload = {"id": media_id, "workOrderId": work_order_id, **fields}
        plant.apply_mutation(actor_key, "attachment.add", payload, started_at + timedelta(minutes=25))
    comment = {
        "workOrderId": work_order_id,
        "text": "@Dana Okafor the seal faces are scored, but the shaft sleeve looks fine.",
        "mentionedIds": [plant.actors["dana"].user_id],
    }
    plant.apply_mutation(actor_key, "comment.add", comment, started_at + timedelta(minutes=42))
