"""The form for people without an account. It shows the site's name and no other data."""

from typing import Annotated

from anyio import to_thread
from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import RedirectResponse
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from starlette.datastructures import FormData, UploadFile

from tappet.core.dependencies import ClientAddress, CurrentRuntime
from tappet.core.errors import ApiError, InvalidInputError, RateLimitedError
from tappet.core.runtime import Runtime
from tappet.media.errors import MediaTooLargeError, UnsupportedFileError
from tappet.media.router import UPLOAD_THREADS
from tappet.models.organisations import Site
from tappet.work_requests.links import PAGE_PREFIX, find_link_site
from tappet.work_requests.pages import render_form, render_page, render_revoked_page
from tappet.work_requests.schemas import WorkRequestSubmission
from tappet.work_requests.submissions import count_submission, submit_request

REQUIRED_MESSAGES = {
    "description": "Describe the problem",
    "location": "Say where it is",
    "requesterName": "Enter your name",
}
ERROR_MESSAGES: dict[type[ApiError], dict[str, str]] = {
    RateLimitedError: {
        "form": "A lot of requests have just been sent. Wait 15 minutes, then send yours again."
    },
    UnsupportedFileError: {"photo": "That file is not a photo we can read. Use a JPEG, PNG or WebP."},
    MediaTooLargeError: {"photo": "That photo is too large. Use one under 25 MB."},
}
PHOTO_CLEARED_ERROR = {"photo": "Add your photo again"}

router = APIRouter(prefix=PAGE_PREFIX)


def get_link_site(token: str, runtime: CurrentRuntime) -> Site | None:
    with runtime.session_factory.begin() as session:
        return find_link_site(session, token)


LinkSite = Annotated[Site | None, Depends(get_link_site)]


@router.get("/{token}")
def show_request_page(site: LinkSite, sent: str | None = None) -> Response:
    if site is None:
        return render_revoked_page()
    if sent:
        return render_page("sent.html.jinja", site_name=site.name)
    return render_form(site.name, values={}, errors={})


@router.post("/{token}")
async def receive_request_form(
    request: Request, site: LinkSite, runtime: CurrentRuntime, client_address: ClientAddress
) -> Response:
    if site is None:
        return render_revoked_page()
    try:
        async with request.form(max_files=1, max_fields=8) as form:
            return await to_thread.run_sync(
                process_form, runtime, site, form, client_address, limiter=UPLOAD_THREADS
            )
    except UnicodeError as error:
        raise InvalidInputError("The charset in Content-Type cannot decode the form") from error


def process_form(runtime: Runtime, site: Site, form: FormData, client_address: str) -> Response:
    values = {name: read_text_field(form, name) for name in ("formId", *REQUIRED_MESSAGES)}
    upload = form.get("photo")
    photo = upload.file.read() if isinstance(upload, UploadFile) else b""
    try:
        submission = WorkRequestSubmission.model_validate(values)
        count_submission(runtime, site, client_address)
        submit_request(runtime, site, submission, photo=photo)
    except ValidationError as error:
        errors = {str(details["loc"][0]): describe_field_error(details) for details in error.errors()}
        status_code = InvalidInputError.status_code
    except (RateLimitedError, UnsupportedFileError, MediaTooLargeError) as error:
        errors, status_code = ERROR_MESSAGES[type(error)], error.status_code
    else:
        return RedirectResponse("?sent=1", status_code=303)
    # A page cannot refill a file input.
    errors = {**PHOTO_CLEARED_ERROR, **errors} if photo else errors
    return render_form(site.name, values=values, errors=errors, status_code=status_code)


def read_text_field(form: FormData, name: str) -> str:
    value = form.get(name)
    return value.replace("\r\n", "\n").replace("\x00", "") if isinstance(value, str) else ""


def describe_field_error(details: ErrorDetails) -> str:
    if details["type"] == "string_too_long":
        return f"Use at most {details['ctx']['max_length']:,} characters"
    return REQUIRED_MESSAGES[str(details["loc"][0])]
