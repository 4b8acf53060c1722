"""The page on which a developer plays the customer."""

from typing import Annotated, get_args

from fastapi import APIRouter, Form, Request, Response
from fastapi.responses import RedirectResponse

from dev.stand_ins.meta import customer, faults
from dev.stand_ins.meta.accounts import build_credentials
from dev.stand_ins.meta.contacts import load_contacts
from dev.stand_ins.meta.media import create_media_response
from dev.stand_ins.meta.state import Fault, FaultKind, Operation, list_accounts, load_account
from dev.templating import templates

VISIBLE_MESSAGE_COUNT = 30

router = APIRouter()

TextField = Annotated[str, Form()]


def redirect_to_page(account_id: str, sender_id: str = "") -> Response:
    return RedirectResponse(f"/meta/?account_id={account_id}&sender_id={sender_id}", status_code=303)


@router.get("/")
def render_page(request: Request, account_id: str = "", sender_id: str = "") -> Response:
    accounts = list_accounts()
    account = load_account(account_id) if account_id else next(iter(accounts), None)
    context = {"accounts": accounts, "account": account, "sender_id": sender_id}
    account_context = account and {
        "contacts": load_contacts(account),
        "credentials": build_credentials(account),
        "messages": account.sent_messages[::-1][:VISIBLE_MESSAGE_COUNT],
        "fault_kinds": get_args(FaultKind),
        "operations": get_args(Operation),
    }
    return templates.TemplateResponse(request, "meta.html", {**context, **(account_context or {})})


@router.post("/page/{account_id}/messages")
def submit_message(
    account_id: str,
    name: TextField = "Maya Tan",
    sender_id: TextField = "",
    text: TextField = "",
    has_photo: Annotated[bool, Form()] = False,
) -> Response:
    contact = load_contacts(load_account(account_id)).get(sender_id)
    media = customer.InboundMedia() if has_photo or not text else None
    message = customer.InboundMessage(
        text=text, name=contact.name if contact else name, sender_id=sender_id, media=media
    )
    return redirect_to_page(account_id, customer.receive_message(account_id, message).sender_id)


@router.post("/page/{account_id}/reactions")
def submit_reaction(account_id: str, message_id: TextField, sender_id: TextField, emoji: TextField = "") -> Response:
    customer.react_to_message(account_id, message_id=message_id, emoji=emoji)
    return redirect_to_page(account_id, sender_id)


@router.post("/page/{account_id}/reads")
def submit_read(account_id: str, sender_id: TextField) -> Response:
    customer.mark_read(account_id, sender_id=sender_id)
    return redirect_to_page(account_id, sender_id)


@router.post("/page/{account_id}/faults")
def submit_fault(account_id: str, fault: Annotated[Fault, Form()]) -> Response:
    faults.inject_fault(account_id, fault)
    return redirect_to_page(account_id)


@router.get("/page/{account_id}/media/{media_id}")
def get_media(account_id: str, media_id: str) -> Response:
    return create_media_response(account_id, media_id)
