"""Links two conversations that prove to have one WhatsApp contact.

They are not merged, because the sync protocol cannot remove a conversation from a phone, and an outbox can still hold
a reply to it. The previous conversation keeps its messages, and the contact's ids become aliases of the current one.
"""

from collections.abc import Collection, Sequence

from sqlmodel import and_, col, select, update

from app.core.database import DatabaseSession
from app.models.conversations import Conversation
from app.models.messages import MessageKind
from app.models.webhooks import ContactAlias
from app.schemas.messages import MessageDetails
from app.services.inbound.contact_links import find_erasure_time
from app.services.inbox.threads import add_internal_entry, save_conversation_change

PREVIOUS_CONVERSATION_NOTE = "This person has another WhatsApp conversation. Their new messages arrive there."
CURRENT_CONVERSATION_NOTE = "This person has another WhatsApp conversation. Their new messages arrive here."

IS_ROUTING_ID = and_(
    ContactAlias.connection_id == Conversation.connection_id,
    ContactAlias.external_id == Conversation.external_thread_id,
)


def lock_previous_conversations(db: DatabaseSession, conversation: Conversation) -> Sequence[Conversation]:
    """Return the other conversations whose routing id is an alias of conversation."""
    statement = (
        select(Conversation)
        .join(ContactAlias, IS_ROUTING_ID)
        .where(ContactAlias.conversation_id == conversation.id, Conversation.id != conversation.id)
    )
    locking_statement = statement.with_for_update(of=Conversation, key_share=True)
    return db.exec(locking_statement.execution_options(populate_existing=True)).all()


def has_other_user_id(db: DatabaseSession, conversation: Conversation, contact_ids: Collection[str]) -> bool:
    """Return whether conversation's contact differs from that of contact_ids, as when a phone was reassigned."""
    alias_ids = db.exec(select(ContactAlias.external_id).where(ContactAlias.conversation_id == conversation.id))
    known_user_ids = {item for item in [conversation.external_thread_id, *alias_ids] if not item.isdigit()}
    user_ids = {item for item in contact_ids if not item.isdigit()}
    return bool(known_user_ids and user_ids and known_user_ids.isdisjoint(user_ids))


def link_conversations(db: DatabaseSession, *, previous: Conversation, current: Conversation) -> None:
    """Both are locked. Neither is archived, since either can hold a message that awaits a reply."""
    is_previous_alias = col(ContactAlias.conversation_id) == previous.id
    db.exec(update(ContactAlias).where(is_previous_alias).values(conversation_id=current.id))
    if find_erasure_time(db, previous) or find_erasure_time(db, current):
        return
    customer_id = current.customer_id or previous.customer_id
    current.contact_phone = current.contact_phone or previous.contact_phone
    for conversation, note in ((previous, PREVIOUS_CONVERSATION_NOTE), (current, CURRENT_CONVERSATION_NOTE)):
        conversation.customer_id = conversation.customer_id or customer_id
        save_conversation_change(db, conversation)
        add_internal_entry(
            db,
            conversation=conversation,
            kind=MessageKind.INTERNAL_NOTE,
            body=note,
            details=MessageDetails(),
            member_id=None,
        )
