import os
import secrets

from fastapi import APIRouter, Response
from prometheus_client import CONTENT_TYPE_LATEST, REGISTRY, CollectorRegistry, Histogram, generate_latest
from prometheus_client.multiprocess import MultiProcessCollector

from tappet.authentication.dependencies import BearerCredentials
from tappet.core.dependencies import CurrentRuntime
from tappet.core.errors import UnauthorizedError

REQUEST_DURATION = Histogram(
    "tappet_request_duration_seconds", "Duration of HTTP requests", ["method", "route", "status"]
)

router = APIRouter(include_in_schema=False)


@router.get("/metrics")
def get_metrics(runtime: CurrentRuntime, credentials: BearerCredentials) -> Response:
    expected_token = runtime.settings.metrics_token
    if not (
        expected_token
        and credentials
        and secrets.compare_digest(
            credentials.credentials.encode(), expected_token.get_secret_value().encode()
        )
    ):
        raise UnauthorizedError("The bearer token must equal METRICS_TOKEN")
    registry = REGISTRY
    if "PROMETHEUS_MULTIPROC_DIR" in os.environ:
        registry = CollectorRegistry()
        MultiProcessCollector(registry)
    return Response(generate_latest(registry), media_type=CONTENT_TYPE_LATEST)
