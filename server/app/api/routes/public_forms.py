from pathlib import Path
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response
from fastapi import Path as PathParameter
from fastapi.responses import FileResponse, HTMLResponse, RedirectResponse
from limits import RateLimitItemPerMinute
from redis import RedisError

from app.api.dependencies import ClientAddress, DatabaseSession
from app.api.public_pages import PAGE_HEADERS, PublicPageRoute, render_form_page, render_page
from app.core.errors import NotFoundError, RateLimitedError
from app.core.rate_limits import check_rate_limit
from app.core.settings import get_settings
from app.services.forms import confirmations, submissions
from app.services.forms.answers import InvalidSubmissionError
from app.services.forms.definitions import PUBLIC_PATH_PREFIX
from app.services.forms.public_forms import get_public_form

ASSET_PATHS = {path.name: path for path in (Path(__file__).parents[2] / "static" / "forms").iterdir()}
MAX_INPUT_COUNT = 50

router = APIRouter(
    prefix=PUBLIC_PATH_PREFIX, tags=["public"], route_class=PublicPageRoute, default_response_class=HTMLResponse
)


async def read_form_values(request: Request) -> dict[str, str]:
    """Return the posted text by input name, without the NUL characters that PostgreSQL cannot store."""
    form_data = await request.form(max_files=0, max_fields=MAX_INPUT_COUNT)
    return {name: str(value).replace("\0", "") for name, value in form_data.items()}


Slug = Annotated[str, PathParameter(pattern=r"^[a-z0-9-]{1,64}$")]
FormValues = Annotated[dict[str, str], Depends(read_form_values)]


@router.get("/assets/{file_name}")
async def get_form_asset(file_name: str) -> Response:
    if file_name not in ASSET_PATHS:
        raise NotFoundError("no asset has this file_name")
    return FileResponse(ASSET_PATHS[file_name], headers={"Cache-Control": "public, max-age=3600"})


@router.get("/{slug}")
def show_public_form(slug: Slug, db: DatabaseSession) -> Response:
    form = get_public_form(db, slug)
    if not form.active:
        return render_page("unavailable", status_code=404, form=form)
    return render_form_page(db, form, values={})


@router.post("/{slug}", status_code=303)
def submit_public_form(slug: Slug, values: FormValues, client_address: ClientAddress, db: DatabaseSession) -> Response:
    """Redirects to the confirmation, or renders the form again with the posted values and what to correct."""
    form = get_public_form(db, slug)
    if not form.active:
        return render_page("unavailable", status_code=404, form=form)
    try:
        limit = RateLimitItemPerMinute(get_settings().form_submissions_per_minute)
        check_rate_limit(limit, action="form submission", key=client_address)
        submission = submissions.submit_form(db, form, values)
    except InvalidSubmissionError as error:
        db.rollback()
        return render_form_page(db, form, values=values, errors=error.messages_by_input, status_code=422)
    except RateLimitedError as error:
        notice = "Too many tries. Wait a minute, then send it again."
        response = render_form_page(db, form, values=values, notice=notice, status_code=429)
        response.headers["Retry-After"] = str(error.retry_after_seconds)
        return response
    except RedisError:
        notice = "We couldn’t take this just now. Please send it again in a moment."
        return render_form_page(db, form, values=values, notice=notice, status_code=503)
    return RedirectResponse(f"{form.path}/confirmations/{submission.id}", 303)


@router.get("/{slug}/confirmations/{submission_id}")
def show_form_confirmation(slug: Slug, submission_id: UUID, db: DatabaseSession) -> Response:
    form = get_public_form(db, slug)
    return render_page("confirmation", form=form, session=confirmations.find_confirmed_session(db, form, submission_id))


@router.get("/{slug}/confirmations/{submission_id}/booking.ics")
def download_calendar_file(slug: Slug, submission_id: UUID, db: DatabaseSession) -> Response:
    form = get_public_form(db, slug)
    session = confirmations.find_confirmed_session(db, form, submission_id)
    if session is None:
        raise NotFoundError(f"FormSubmission {submission_id} has no session")
    return Response(confirmations.build_calendar_file(form, session), headers=PAGE_HEADERS, media_type="text/calendar")
