"""Renders the HTML pages of public forms."""

import secrets
from collections.abc import Callable, Coroutine, Mapping
from typing import Any

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse
from fastapi.routing import APIRoute

from app.core.database import DatabaseSession
from app.core.errors import NotFoundError
from app.core.templates import render_template
from app.services.forms.answers import MAX_ANSWER_LENGTH, MAX_NAME_LENGTH
from app.services.forms.public_forms import PublicForm, list_offered_sessions

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; "
    "img-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}


def render_page(page_name: str, *, status_code: int = 200, **context: Any) -> HTMLResponse:
    return HTMLResponse(render_template(f"forms/{page_name}.html", **context), status_code, PAGE_HEADERS)


def render_form_page(
    db: DatabaseSession,
    form: PublicForm,
    *,
    values: Mapping[str, str],
    errors: Mapping[str, str] | None = None,
    notice: str | None = None,
    status_code: int = 200,
) -> HTMLResponse:
    """Render form filled in with values. errors maps input names to messages; notice concerns the whole form."""
    return render_page(
        "form",
        status_code=status_code,
        form=form,
        sessions=list_offered_sessions(db, form),
        values=values,
        errors=errors or {},
        notice=notice,
        token=values.get("token") or secrets.token_urlsafe(),
        max_name_length=MAX_NAME_LENGTH,
        max_answer_length=MAX_ANSWER_LENGTH,
    )


class PublicPageRoute(APIRoute):
    """Answers a mistyped or outdated link with a page instead of a JSON error."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except (NotFoundError, RequestValidationError):
                return render_page("unavailable", status_code=404, form=None)

        return handle_page_request
