from datetime import timedelta
from io import BytesIO
from uuid import UUID

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.models.attachments import AttachmentKind
from app.models.canned_responses import CannedResponse
from app.models.connections import ChannelConnection, Platform
from app.models.conversations import Conversation, ConversationStatus
from app.models.customers import Customer
from app.models.messages import Message, MessageStatus
from app.services.files.attachment_files import write_files
from app.services.files.attachments import create_pending_attachment
from app.services.inbox.threads import add_message
from app.services.media.preparation import prepare_file
from dev.seed.conversation_data import CANNED_RESPONSES, THREADS, Entry, Thread
from dev.seed.conversation_files import FILE_BUILDERS
from dev.seed.team import SeededTeam

FIRST_SENDER_ID = 7_000_000_000_000_001


def get_member_id(team: SeededTeam, attribute: str | None) -> UUID | None:
    return getattr(team, attribute).id if attribute else None


def build_conversation(
    thread: Thread, *, team: SeededTeam, connection: ChannelConnection, customer: Customer | None
) -> Conversation:
    phone = (customer.phones[0] if customer else thread.phone) if thread.platform == Platform.WHATSAPP else None
    return Conversation(
        workspace_id=team.workspace.id,
        connection_id=connection.id,
        platform=thread.platform,
        external_thread_id=phone.removeprefix("+") if phone else str(FIRST_SENDER_ID + THREADS.index(thread)),
        contact_name=thread.name,
        contact_phone=phone,
        customer_id=customer.id if customer else None,
        assignee_id=get_member_id(team, thread.assignee),
        last_message_at=get_current_time(),
    )


def build_message(entry: Entry, *, team: SeededTeam, conversation: Conversation) -> Message:
    return Message(
        workspace_id=team.workspace.id,
        conversation_id=conversation.id,
        direction=entry.direction,
        body=entry.body,
        sender_member_id=get_member_id(team, entry.sender),
        created_at=get_current_time() - timedelta(minutes=entry.age_minutes),
        **{"status": MessageStatus.DELIVERED, **entry.fields},
    )


def attach_files(db: DatabaseSession, message: Message, file_keys: tuple[str, ...]) -> None:
    for position, file_key in enumerate(file_keys):
        name, content = FILE_BUILDERS[file_key]()
        attachment = create_pending_attachment(
            db, message=message, kind=AttachmentKind.DOCUMENT, source=file_key, position=position, name=name
        )
        write_files(attachment, prepare_file(BytesIO(content), name))


def seed_thread(db: DatabaseSession, thread: Thread, *, team: SeededTeam, conversation: Conversation) -> None:
    db.add(conversation)
    db.flush()
    previous_id = None
    for entry in thread.entries:
        message = build_message(entry, team=team, conversation=conversation)
        message.reply_to_message_id = previous_id if entry.quotes_previous else None
        add_message(db, conversation=conversation, message=message)
        attach_files(db, message, entry.files)
        previous_id = message.id
    conversation.unread_count = thread.unread_count
    conversation.status = ConversationStatus.ARCHIVED if thread.is_archived else ConversationStatus.OPEN


def seed_conversations(
    db: DatabaseSession,
    team: SeededTeam,
    connections: dict[Platform, ChannelConnection],
    customers: dict[str, Customer],
) -> None:
    for thread in reversed(THREADS):
        connection, customer = connections[thread.platform], customers.get(thread.name or "")
        conversation = build_conversation(thread, team=team, connection=connection, customer=customer)
        seed_thread(db, thread, team=team, conversation=conversation)
    db.add_all(
        CannedResponse(workspace_id=team.workspace.id, title=title, body=body)
        for title, body in CANNED_RESPONSES.items()
    )
