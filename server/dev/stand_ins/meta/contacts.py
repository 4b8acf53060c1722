from datetime import timedelta

from sqlmodel import col, select

from app.core.clock import get_current_time
from app.core.database import open_transaction
from app.models.connections import ChannelConnection
from app.models.conversations import Conversation
from dev.stand_ins.meta.state import Account, Contact

MAX_IMPORTED_CONTACT_COUNT = 100


def load_contacts(account: Account, contact_id: str | None = None) -> dict[str, Contact]:
    """Return the account's contacts by id.

    Seeded conversations did not pass through the simulator, so senders that it does not know come from the database.
    """
    if contact_id in account.contacts:
        return account.contacts
    statement = (
        select(Conversation)
        .join(ChannelConnection)
        .where(ChannelConnection.external_account_id == account.id)
        .order_by(col(Conversation.last_message_at).desc())
        .limit(MAX_IMPORTED_CONTACT_COUNT)
    )
    if contact_id:
        statement = statement.where(Conversation.external_thread_id == contact_id)
    with open_transaction() as db:
        stored_contacts = [
            Contact(id=item.external_thread_id, name=item.contact_name or "", last_inbound_at=item.last_inbound_at)
            for item in db.exec(statement)
        ]
    return {contact.id: contact for contact in stored_contacts} | account.contacts


def find_contact(account: Account, contact_id: str) -> Contact | None:
    return load_contacts(account, contact_id).get(contact_id)


def has_written_within(contact: Contact | None, duration: timedelta) -> bool:
    return bool(contact and contact.last_inbound_at and get_current_time() - contact.last_inbound_at < duration)
