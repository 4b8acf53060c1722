from typing import Annotated

from fastapi import APIRouter, Depends, Header, Query, Request
from fastapi.responses import PlainTextResponse

from app.api.runners import run_in_transaction
from app.core.errors import ForbiddenError
from app.integrations.meta.envelopes import is_signature_valid, is_verify_token_valid
from app.services.inbound import webhook_queue

router = APIRouter(prefix="/webhooks/meta", tags=["webhooks"])


async def read_signed_body(
    request: Request, signature: Annotated[str, Header(alias="X-Hub-Signature-256")] = ""
) -> bytes:
    body = await request.body()
    if not is_signature_valid(body, signature):
        raise ForbiddenError("X-Hub-Signature-256 does not match the body")
    return body


@router.get("", response_class=PlainTextResponse)
async def verify_meta_webhook(
    mode: Annotated[str, Query(alias="hub.mode", max_length=100)],
    verify_token: Annotated[str, Query(alias="hub.verify_token", max_length=1000)],
    challenge: Annotated[str, Query(alias="hub.challenge", max_length=1000)],
) -> str:
    """The handshake that Meta makes when the operator saves the webhook address."""
    if mode != "subscribe" or not is_verify_token_valid(verify_token):
        raise ForbiddenError("hub.mode is not subscribe, or hub.verify_token does not match")
    return challenge


@router.post("")
async def receive_meta_webhook(body: Annotated[bytes, Depends(read_signed_body)], request: Request) -> None:
    """Responds once the events are stored. A worker applies them."""
    await run_in_transaction(request, lambda db: webhook_queue.store_webhook(db, body))
