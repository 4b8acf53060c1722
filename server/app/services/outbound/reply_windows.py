"""The periods after a customer's last message in which a platform accepts free-form replies."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import Enum, auto

from app.core.clock import get_current_time
from app.core.errors import ConflictError
from app.core.settings import get_settings
from app.models.connections import Platform
from app.models.conversations import Conversation

STANDARD_WINDOW = timedelta(hours=24)
HUMAN_AGENT_WINDOW = timedelta(days=7)


class WindowState(Enum):
    OPEN = auto()
    # A message needs the HUMAN_AGENT tag.
    HUMAN_AGENT = auto()
    CLOSED = auto()


class ReplyWindowClosedError(ConflictError):
    code = "reply_window_closed"


@dataclass(frozen=True)
class ReplyWindow:
    ends_at: datetime | None = None
    human_agent_ends_at: datetime | None = None


def get_reply_window(platform: Platform, last_inbound_at: datetime | None) -> ReplyWindow:
    if last_inbound_at is None:
        return ReplyWindow()
    if platform == Platform.WHATSAPP or not get_settings().meta_human_agent_enabled:
        return ReplyWindow(last_inbound_at + STANDARD_WINDOW)
    return ReplyWindow(last_inbound_at + STANDARD_WINDOW, last_inbound_at + HUMAN_AGENT_WINDOW)


def get_window_state(
    conversation: Conversation, *, at: datetime | None = None, is_automated: bool = False
) -> WindowState:
    """Return the state at the given time, which defaults to now. Meta forbids HUMAN_AGENT on automated messages."""
    at = at or get_current_time()
    window = get_reply_window(conversation.platform, conversation.last_inbound_at)
    if window.ends_at and at < window.ends_at:
        return WindowState.OPEN
    if window.human_agent_ends_at and at < window.human_agent_ends_at and not is_automated:
        return WindowState.HUMAN_AGENT
    return WindowState.CLOSED


def check_reply_window(conversation: Conversation, *, at: datetime | None = None, is_automated: bool = False) -> None:
    if get_window_state(conversation, at=at, is_automated=is_automated) == WindowState.CLOSED:
        raise ReplyWindowClosedError(f"the reply window of conversation {conversation.id} is closed at the send time")
