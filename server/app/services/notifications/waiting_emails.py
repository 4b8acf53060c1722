"""Emails the members who asked for it when a conversation has waited for a reply."""

import logging
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from aiosmtplib import SMTPException
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, func, or_, select

from app.core.clock import get_current_time
from app.core.database import DatabaseSession, open_transaction
from app.core.templates import render_template
from app.integrations.mail import send_mail
from app.models.accounts import User
from app.models.conversations import Conversation, ConversationStatus
from app.models.messages import Direction, Message
from app.models.notifications import WaitingEmail
from app.models.workspaces import Member, Workspace
from app.services.inbox.conversation_reads import build_conversation_fields, select_conversations
from app.services.inbox.thread_changes import IS_AUTOMATIC_MESSAGE, IS_EXCHANGED_MESSAGE
from app.services.pagination import fetch_rows
from app.services.scoping import select_columns_in_workspace

logger = logging.getLogger(__name__)

WAIT_MINUTES = 15
# Turning the email on does not report conversations that have been inactive for longer.
MAX_INACTIVITY = timedelta(days=1)
MAX_CONVERSATION_COUNT = 100

LAST_REPLY_TIME = (
    select(func.max(Message.created_at))
    .where(
        Message.conversation_id == Conversation.id,
        Message.direction == Direction.OUT,
        IS_EXCHANGED_MESSAGE,
        ~IS_AUTOMATIC_MESSAGE,
    )
    .correlate(Conversation)
    .scalar_subquery()
)
FIRST_UNANSWERED_MESSAGE = (
    select(Message.id, Message.created_at)
    .where(Message.conversation_id == Conversation.id, Message.direction == Direction.IN)
    .where(Message.created_at >= func.coalesce(LAST_REPLY_TIME, datetime.fromtimestamp(0, UTC)))
    .order_by(col(Message.created_at), col(Message.sequence))
    .limit(1)
    .correlate(Conversation)
    .lateral()
)


def claim_waiting_conversations(db: DatabaseSession, member: Member) -> dict[UUID, UUID]:
    """Record and return the {message_id: conversation_id} of the waits that member has not been emailed about."""
    current_time = get_current_time()
    message = FIRST_UNANSWERED_MESSAGE.c
    is_reported = (
        select(WaitingEmail).where(WaitingEmail.message_id == message.id, WaitingEmail.member_id == member.id).exists()
    )
    statement = (
        select_columns_in_workspace(Conversation, member.workspace_id, Conversation.id, message.id.label("message_id"))
        .join(FIRST_UNANSWERED_MESSAGE, message.created_at <= current_time - timedelta(minutes=WAIT_MINUTES))
        .where(col(Conversation.status) == ConversationStatus.OPEN, col(Conversation.needs_reply), ~is_reported)
        .where(col(Conversation.last_message_at) > current_time - MAX_INACTIVITY)
        .where(or_(col(Conversation.assignee_id).is_(None), Conversation.assignee_id == member.id))
        .order_by(message.id)
        .limit(MAX_CONVERSATION_COUNT)
    )
    conversation_ids = {row["message_id"]: row["id"] for row in fetch_rows(db, statement)}
    if not conversation_ids:
        return {}
    records = [
        {"id": uuid4(), "workspace_id": member.workspace_id, "member_id": member.id, "message_id": message_id}
        for message_id in conversation_ids
    ]
    claim = insert(WaitingEmail).on_conflict_do_nothing().returning(col(WaitingEmail.message_id))
    return {message_id: conversation_ids[message_id] for message_id in db.connection().scalars(claim, records)}


def send_member_email(member: Member, *, email: str, workspace_name: str) -> None:
    """Send one email for all of member's new waits. If the SMTP server refuses it, the next run tries again."""
    with open_transaction() as db:
        claims = claim_waiting_conversations(db, member)
        if not claims:
            return
        rows = fetch_rows(
            db, select_conversations(member.workspace_id).where(col(Conversation.id).in_(claims.values()))
        )
    names = sorted(build_conversation_fields(row)["display_name"] for row in rows)
    subject = (
        f"{names[0]} is waiting for a reply" if len(names) == 1 else f"{len(names)} customers are waiting for a reply"
    )
    body = render_template(
        "mail/waiting_conversations.txt", names=names, workspace_name=workspace_name, wait_minutes=WAIT_MINUTES
    )
    try:
        send_mail(recipient=email, subject=subject, body=body)
    except SMTPException:
        logger.exception("waiting email to member %s was not accepted", member.id)
        with open_transaction() as db:
            db.exec(
                delete(WaitingEmail).where(
                    col(WaitingEmail.member_id) == member.id, col(WaitingEmail.message_id).in_(claims)
                )
            )


def send_due_emails() -> None:
    with open_transaction() as db:
        recipients = db.exec(
            select(Member, User.email, Workspace.name)
            .join(User, col(User.id) == Member.auth_user_id)
            .join(Workspace, col(Workspace.id) == Member.workspace_id)
            .where(
                Member.is_waiting_email_enabled, col(Member.removed_at).is_(None), col(Workspace.deleted_at).is_(None)
            )
        ).all()
    for member, email, workspace_name in recipients:
        send_member_email(member, email=email, workspace_name=workspace_name)
