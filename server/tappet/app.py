from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES

from tappet.core.body_limit import BodyLimitMiddleware
from tappet.core.error_handlers import register_error_handlers
from tappet.core.runtime import Services
from tappet.core.schemas import ErrorResponse
from tappet.core.settings import Settings
from tappet.operations.health import router as health_router
from tappet.operations.metrics import router as metrics_router
from tappet.operations.request_tracking import RequestTrackingMiddleware
from tappet.operations.security_headers import SecurityHeadersMiddleware
from tappet.operations.web_app import WebAppFiles
from tappet.registry import FEATURES, create_runtime
from tappet.sync.change_listener import ChangeListener
from tappet.sync.push_queue import PushQueue
from tappet.sync.router import router as sync_router

API_PREFIX = "/api/v1"
COMPRESSED_CONTENT_TYPES = (*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/pdf")


def get_operation_id(route: APIRoute) -> str:
    return route.name


@asynccontextmanager
async def run_change_listener(app: FastAPI) -> AsyncIterator[None]:
    async with app.state.change_listener.run_in_background():
        yield


def create_api() -> FastAPI:
    """Create the application with its routes only, which is all that the OpenAPI document needs."""
    app = FastAPI(
        title="Tappet",
        version="1",
        lifespan=run_change_listener,
        generate_unique_id_function=get_operation_id,
        separate_input_output_schemas=False,
        openapi_url=f"{API_PREFIX}/openapi.json",
        docs_url=None,
        redoc_url=None,
    )
    api_routers: list[APIRouter] = [health_router, metrics_router, sync_router]
    for feature in FEATURES:
        api_routers += feature.routers
        for page_router in feature.page_routers:
            app.include_router(page_router, include_in_schema=False)
    for router in api_routers:
        app.include_router(router, prefix=API_PREFIX, responses={"4XX": {"model": ErrorResponse}})
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = create_api()
    app.state.runtime = create_runtime(settings, services)
    app.state.change_listener = ChangeListener(settings.database_url)
    app.state.push_queue = PushQueue()

    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    # Higher levels shrink sync pages only slightly and take several times as long.
    app.add_middleware(
        GZipMiddleware, minimum_size=4096, compresslevel=1, exclude_content_types=COMPRESSED_CONTENT_TYPES
    )
    app.add_middleware(SecurityHeadersMiddleware)
    app.add_middleware(RequestTrackingMiddleware)
    if settings.cors_origin_regex:
        app.add_middleware(
            CORSMiddleware,
            allow_origin_regex=settings.cors_origin_regex,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Content-Disposition"],
        )
    if settings.web_directory:
        app.mount("/", GZipMiddleware(WebAppFiles(directory=settings.web_directory), compresslevel=6))
    return app
