from datetime import timedelta

from tappet.copilot.interface import Copilot
from tappet.copilot.model_copilot import ModelCopilot
from tappet.copilot.record_copilot import RecordCopilot
from tappet.copilot.requests import delete_expired_requests
from tappet.copilot.router import router
from tappet.core.settings import Settings
from tappet.feature import Feature, Job
from tappet.search.documents import index_pending_documents
from tappet.search.indexing import update_all_indexes


def create_copilot(settings: Settings) -> Copilot:
    if settings.copilot_model_url is None:
        return RecordCopilot()
    return ModelCopilot(
        RecordCopilot(), settings.copilot_model_url, settings.copilot_model_name, settings.copilot_model_key
    )


COPILOT_FEATURE = Feature(
    routers=[router],
    jobs=[
        Job(update_all_indexes, timedelta(seconds=10)),
        Job(index_pending_documents, timedelta(seconds=15)),
        Job(delete_expired_requests, timedelta(minutes=10)),
    ],
    service_factories={Copilot: create_copilot},
)
