"""JSON routes with which end-to-end tests create accounts and play the customer."""

from fastapi import APIRouter

from dev.stand_ins.meta import accounts, customer, faults, templates
from dev.stand_ins.meta.state import Account, Fault, JsonObject, SentMessage, load_account

router = APIRouter(prefix="/control/accounts")


@router.post("", status_code=201)
def create_account(account: Account) -> JsonObject:
    return accounts.build_credentials(accounts.create_account(account))


@router.get("/{account_id}/credentials")
def get_credentials(account_id: str) -> JsonObject:
    return accounts.build_credentials(load_account(account_id))


@router.post("/{account_id}/messages")
def receive_message(account_id: str, message: customer.InboundMessage) -> customer.ReceivedMessage:
    return customer.receive_message(account_id, message)


@router.get("/{account_id}/sent-messages")
def list_sent_messages(account_id: str) -> list[SentMessage]:
    return load_account(account_id).sent_messages


@router.post("/{account_id}/reads", status_code=204)
def mark_read(account_id: str, body: dict[str, str]) -> None:
    customer.mark_read(account_id, sender_id=body.get("senderId"))


@router.post("/{account_id}/reactions", status_code=204)
def react_to_message(account_id: str, body: dict[str, str]) -> None:
    customer.react_to_message(account_id, message_id=body["messageId"], emoji=body["emoji"])


@router.post("/{account_id}/faults", status_code=204)
def inject_fault(account_id: str, fault: Fault) -> None:
    faults.inject_fault(account_id, fault)


@router.post("/{account_id}/template-reviews", status_code=204)
def review_templates(account_id: str, body: dict[str, str]) -> None:
    templates.review_templates(account_id, body["status"])
