"""Makes the platform calls of a conversation's parts. No transaction is open during a call."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from app.core.clock import get_current_time
from app.core.database import DatabaseSession, open_transaction
from app.core.settings import get_settings
from app.integrations.meta.failures import classify_error, is_temporary_error
from app.integrations.meta.graph import GraphError, GraphOutcomeUnknownError, GraphUnreachableError
from app.integrations.meta.senders import Account, SendOptions, send_content
from app.models.connections import ChannelConnection
from app.models.conversations import Conversation
from app.models.delivery import FailureCode, MessagePart, PartStatus
from app.models.messages import Message
from app.models.workspaces import Workspace
from app.services.connections.connections import ChannelDisconnectedError, get_access_token, mark_connection_error
from app.services.inbound.receipts import confirm_part
from app.services.inbox.threads import lock_conversation
from app.services.outbound.delivery_queue import claim_next_part
from app.services.outbound.part_contents import prepare_content
from app.services.outbound.part_statuses import fail_part
from app.services.outbound.reply_windows import ReplyWindowClosedError, WindowState, get_window_state

logger = logging.getLogger(__name__)

# Meta advises 4^n seconds after its per-recipient rate limit.
RETRY_DELAYS_SECONDS = (1, 4, 16)
# How long a call without a response waits for a correlated webhook event.
CONFIRMATION_TIMEOUT = timedelta(seconds=60)


@dataclass
class Attempt:
    """One worker's lease on a part. part is its state when this worker last wrote it."""

    part: MessagePart
    connection: ChannelConnection
    window_state: WindowState
    options: SendOptions
    is_workspace_deleted: bool

    def holds_lease(self, stored_part: MessagePart) -> bool:
        """A webhook event or another worker ends the lease by changing the part."""
        return (stored_part.status, stored_part.due_at) == (self.part.status, self.part.due_at)


def start_attempt(conversation_id: UUID) -> Attempt | None:
    with open_transaction() as db:
        conversation = db.get(Conversation, conversation_id, with_for_update={"key_share": True})
        part = claim_next_part(db, conversation) if conversation else None
        if conversation is None or part is None:
            return None
        message = db.get_one(Message, part.message_id)
        quoted_id = message.reply_to_message_id if part.position == 0 else None
        window_state = get_window_state(conversation, is_automated=message.sender_member_id is None)
        return Attempt(
            part=part,
            connection=db.get_one(ChannelConnection, conversation.connection_id),
            window_state=window_state,
            options=SendOptions(
                recipient_id=conversation.external_thread_id,
                correlation_id=str(part.id),
                reply_to_external_id=db.get_one(Message, quoted_id).external_id if quoted_id else None,
                has_human_agent_tag=window_state == WindowState.HUMAN_AGENT,
            ),
            is_workspace_deleted=db.get_one(Workspace, part.workspace_id).deleted_at is not None,
        )


@contextmanager
def lock_part(attempt: Attempt) -> Iterator[tuple[DatabaseSession, Conversation, MessagePart]]:
    with open_transaction() as db:
        conversation = lock_conversation(db, attempt.part.conversation_id, workspace_id=attempt.part.workspace_id)
        yield db, conversation, db.get_one(MessagePart, attempt.part.id)


def get_sending_account(attempt: Attempt) -> Account:
    connection = attempt.connection
    if attempt.is_workspace_deleted:
        raise ChannelDisconnectedError(f"the workspace of connection {connection.id} is deleted")
    if attempt.window_state == WindowState.CLOSED and not attempt.part.template:
        raise ReplyWindowClosedError(f"the reply window closed before part {attempt.part.id} was sent")
    return Account(connection.platform, connection.external_account_id, get_access_token(connection))


def mark_in_flight(attempt: Attempt) -> bool:
    """Commit that the call may have been made, so that a worker which dies during it causes no second call."""
    with lock_part(attempt) as (_, _, part):
        if not attempt.holds_lease(part):
            return False
        part.status = PartStatus.IN_FLIGHT
        part.sent_at = get_current_time()
        part.due_at = part.sent_at + timedelta(seconds=get_settings().meta_timeout_seconds) + CONFIRMATION_TIMEOUT
    attempt.part = part
    return True


def classify_refusal(error: Exception) -> tuple[FailureCode, bool]:
    """Return the failure code of a part that was certainly not sent, and whether another attempt can succeed."""
    match error:
        case GraphError():
            return classify_error(error), is_temporary_error(error)
        case ChannelDisconnectedError() | ReplyWindowClosedError():
            return FailureCode(error.code), False
    return FailureCode.PLATFORM_UNAVAILABLE, True


def record_refusal(attempt: Attempt, error: Exception) -> None:
    failure_code, is_retryable = classify_refusal(error)
    attempt_count = attempt.part.attempt_count
    logger.warning("attempt %d of part %s failed: %s", attempt_count, attempt.part.id, failure_code, exc_info=error)
    with lock_part(attempt) as (db, conversation, part):
        if failure_code == FailureCode.CHANNEL_DISCONNECTED:
            mark_connection_error(db, attempt.connection.id, access_token_ref=attempt.connection.access_token_ref)
        if not attempt.holds_lease(part):
            return
        if is_retryable and part.attempt_count <= len(RETRY_DELAYS_SECONDS):
            part.status = PartStatus.PENDING
            part.due_at = get_current_time() + timedelta(seconds=RETRY_DELAYS_SECONDS[part.attempt_count - 1])
        else:
            fail_part(db, conversation, part, failure_code)


def record_unknown_outcome(attempt: Attempt) -> None:
    with lock_part(attempt) as (_, _, part):
        if attempt.holds_lease(part):
            part.due_at = get_current_time() + CONFIRMATION_TIMEOUT


def send_part(attempt: Attempt) -> None:
    try:
        account = get_sending_account(attempt)
        content = prepare_content(account, attempt.part)
    except Exception as error:
        # Whatever failed, including storage, the customer has received nothing.
        record_refusal(attempt, error)
        return
    if not mark_in_flight(attempt):
        return
    try:
        external_id = send_content(account, content, attempt.options)
    except (GraphError, GraphUnreachableError) as error:
        record_refusal(attempt, error)
    except GraphOutcomeUnknownError:
        record_unknown_outcome(attempt)
    else:
        with lock_part(attempt) as (db, conversation, part):
            confirm_part(db, conversation, part, external_id=external_id)


def send_due_parts(conversation_id: UUID) -> None:
    while attempt := start_attempt(conversation_id):
        send_part(attempt)
