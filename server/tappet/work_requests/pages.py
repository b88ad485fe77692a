"""Renders the public pages. Jinja escapes every value."""

import secrets
from collections.abc import Mapping
from functools import cache
from pathlib import Path
from typing import TYPE_CHECKING
from uuid import uuid4

from fastapi.responses import HTMLResponse

from tappet.core.schemas import MAX_NAME_LENGTH, MAX_TEXT_LENGTH

if TYPE_CHECKING:
    from jinja2 import Environment

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"


@cache
def get_template_environment() -> "Environment":
    # Imported on first use, so that a process that serves no page does not hold Jinja in memory.
    from jinja2 import Environment, FileSystemLoader, StrictUndefined

    return Environment(
        loader=FileSystemLoader(TEMPLATE_DIRECTORY), autoescape=True, undefined=StrictUndefined
    )


def render_page(template_name: str, *, status_code: int = 200, **variables: object) -> HTMLResponse:
    nonce = secrets.token_urlsafe(16)
    headers = {
        "Content-Security-Policy": (
            f"default-src 'none'; style-src 'nonce-{nonce}'; script-src 'nonce-{nonce}'; "
            "img-src blob: data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
        ),
        "Cache-Control": "no-store",
        "Referrer-Policy": "no-referrer",
        "X-Robots-Tag": "noindex",
    }
    content = get_template_environment().get_template(template_name).render(nonce=nonce, **variables)
    return HTMLResponse(content, status_code=status_code, headers=headers)


def render_revoked_page() -> HTMLResponse:
    return render_page("revoked.html.jinja", status_code=404)


def render_form(
    site_name: str, *, values: Mapping[str, str], errors: Mapping[str, str], status_code: int = 200
) -> HTMLResponse:
    """Render the form. errors is keyed by field name, or by "form" for the whole submission."""
    return render_page(
        "form.html.jinja",
        status_code=status_code,
        site_name=site_name,
        values=values,
        errors=errors,
        form_id=uuid4(),
        max_name_length=MAX_NAME_LENGTH,
        max_text_length=MAX_TEXT_LENGTH,
    )
