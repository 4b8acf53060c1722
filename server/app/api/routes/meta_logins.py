from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import RedirectResponse

from app.api.dependencies import DetachedAdmin
from app.schemas.connections import (
    AccountOptionsRead,
    AccountSelection,
    ConnectionRead,
    MetaLoginCreate,
    MetaLoginRead,
    MetaLoginResult,
)
from app.services.connections import meta_logins
from app.services.connections.connections import CONNECTIONS_TAG

router = APIRouter(prefix="/meta-logins")

CallbackValue = Annotated[str, Query(max_length=4096)]


@router.post("", status_code=201, tags=["meta-logins"])
def start_meta_login(payload: MetaLoginCreate, member: DetachedAdmin) -> MetaLoginRead:
    return meta_logins.start_login(member, payload.platform)


@router.get("/callback", tags=["public"], status_code=303)
def redirect_meta_login(code: CallbackValue = "", state: CallbackValue = "") -> RedirectResponse:
    return RedirectResponse(meta_logins.build_return_url(code=code, state=state), status_code=303)


@router.post("/results", tags=["meta-logins"])
def complete_meta_login(payload: MetaLoginResult, member: DetachedAdmin) -> AccountOptionsRead:
    return meta_logins.complete_login(member, payload)


@router.post("/{login_id}/connections", status_code=201, tags=[CONNECTIONS_TAG])
def connect_login_account(login_id: UUID, payload: AccountSelection, member: DetachedAdmin) -> ConnectionRead:
    return meta_logins.connect_selected_account(
        member, login_id=login_id, external_account_id=payload.external_account_id
    )
