from tappet.assets.events import AssetDeleting, AssetMoved
from tappet.change_tracking.mutation import MutationType
from tappet.core.schemas import IdPayload
from tappet.feature import Feature
from tappet.meters import mutations, schemas, subscribers
from tappet.meters.collections import METERS

METERS_FEATURE = Feature(
    collections=[METERS],
    mutation_types=[
        MutationType("meter.create", schemas.CreateMeterPayload, mutations.create_meter),
        MutationType("meter.update", schemas.UpdateMeterPayload, mutations.update_meter),
        MutationType("meter.delete", IdPayload, mutations.delete_meter),
        MutationType("meter_reading.add", schemas.MeterReadingValuePayload, mutations.add_reading),
        MutationType("meter_reading.correct", schemas.MeterReadingValuePayload, mutations.correct_reading),
        MutationType("meter_reading.remove", schemas.MeterReadingPayload, mutations.remove_reading),
    ],
    subscriptions=[
        (AssetDeleting, subscribers.delete_asset_meters),
        (AssetMoved, subscribers.move_asset_meters),
    ],
)
