import json
from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from tappet.core.database import TRANSIENT_DATABASE_ERRORS
from tappet.core.errors import ApiError, InvalidInputError, PayloadTooLargeError, ServiceUnavailableError
from tappet.core.schemas import ErrorBody

logger = structlog.get_logger()

MAX_REPORTED_FIELD_COUNT = 20


def escape_nul(text: str) -> str:
    """An error can quote its input, and a rejection is stored as jsonb, which cannot hold U+0000."""
    return text.replace("\x00", "\\x00")


def convert_validation_errors(errors: Sequence[Mapping[str, Any]]) -> InvalidInputError:
    """Convert Pydantic error dictionaries to one error whose fields are keyed by dotted path."""
    fields = {}
    for error in errors[:MAX_REPORTED_FIELD_COUNT]:
        path = ".".join(str(part) for part in error["loc"] if part != "body") or "body"
        fields[escape_nul(path)] = escape_nul(error["msg"])
    return InvalidInputError("; ".join(f"{path}: {text}" for path, text in fields.items()), fields=fields)


def build_error_response(status_code: int, body: ErrorBody) -> Response:
    # json.dumps escapes lone surrogates, which a rejected field name can contain.
    content = json.dumps({"error": {name: value for name, value in body if value is not None}})
    return Response(content, status_code=status_code, media_type="application/json")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        # error is in a reference cycle, so its frames would keep a refused file in memory until a collection.
        error.__traceback__ = error.__cause__ = error.__context__ = None
        return build_error_response(error.status_code, error.body)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        return await handle_api_error(request, convert_validation_errors(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        is_too_large = error.status_code == PayloadTooLargeError.status_code
        code = PayloadTooLargeError.code if is_too_large else HTTPStatus(error.status_code).name.lower()
        return build_error_response(error.status_code, ErrorBody(code=code, message=error.detail))

    async def handle_database_error(request: Request, error: Exception) -> Response:
        logger.warning("database_unavailable", error=str(error))
        return await handle_api_error(request, ServiceUnavailableError("The database is busy or unreachable"))

    for error_type in TRANSIENT_DATABASE_ERRORS:
        app.add_exception_handler(error_type, handle_database_error)
