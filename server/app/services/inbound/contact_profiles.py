"""Looks up the names of Messenger and Instagram contacts, which webhooks do not include."""

import logging
from uuid import UUID

from sqlmodel import col, update

from app.core.database import DatabaseSession, open_transaction
from app.core.task_queue import enqueue_task
from app.integrations.meta.graph import GraphCallError, call_graph
from app.integrations.meta.json_values import get_string, replace_unstorable_values
from app.models.connections import ChannelConnection, Platform
from app.models.conversations import Conversation
from app.models.notifications import Notification
from app.services.connections.connections import ChannelDisconnectedError, get_access_token
from app.services.inbound.contact_links import find_erasure_time, link_matching_customer
from app.services.inbox.conversation_reads import get_conversation_read
from app.services.inbox.threads import lock_conversation, save_conversation_change
from app.services.notifications.notifications import publish_feed_changes

logger = logging.getLogger(__name__)

PROFILE_FIELDS = {Platform.MESSENGER: "name", Platform.INSTAGRAM: "name,username"}


def enqueue_profile_lookup(db: DatabaseSession, conversation: Conversation) -> None:
    """Called for every new message, so a lookup that failed is repeated until the contact has a name."""
    has_name = conversation.contact_name or conversation.contact_username
    if conversation.platform in PROFILE_FIELDS and not has_name and not find_erasure_time(db, conversation):
        enqueue_task(db, "fetch_contact_profile", str(conversation.id))


def rename_notifications(db: DatabaseSession, conversation: Conversation) -> None:
    """Replace the fallback name in the notifications that were created before the lookup finished."""
    display_name = get_conversation_read(db, conversation.id, workspace_id=conversation.workspace_id).display_name
    statement = (
        update(Notification)
        .where(col(Notification.target_id) == conversation.id)
        .values(title=display_name, customer_id=conversation.customer_id)
        .returning(col(Notification.member_id))
    )
    publish_feed_changes(db, db.connection().scalars(statement))


def fetch_contact_profile(conversation_id: UUID) -> None:
    with open_transaction() as db:
        conversation = db.get_one(Conversation, conversation_id)
        connection = db.get_one(ChannelConnection, conversation.connection_id)
    params = {"fields": PROFILE_FIELDS[conversation.platform]}
    try:
        profile = call_graph(
            "GET", conversation.external_thread_id, access_token=get_access_token(connection), params=params
        )
    except (GraphCallError, ChannelDisconnectedError) as error:
        logger.info("profile lookup for conversation %s failed: %s", conversation_id, type(error).__name__)
        return
    name, username = (replace_unstorable_values(get_string(profile, field)) for field in ("name", "username"))
    if not (name or username):
        return
    with open_transaction() as db:
        conversation = lock_conversation(db, conversation_id, workspace_id=conversation.workspace_id)
        if find_erasure_time(db, conversation):
            return
        conversation.sqlmodel_update({"contact_name": name, "contact_username": username})
        link_matching_customer(db, conversation)
        save_conversation_change(db, conversation)
        rename_notifications(db, conversation)
