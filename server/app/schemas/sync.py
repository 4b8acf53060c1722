from datetime import datetime

from pydantic import Field

from app.schemas.base import Schema
from app.schemas.conversations import ConversationRead
from app.schemas.messages import MessageRead


class SyncRead(Schema):
    """The records changed since a timestamp. A deleted message is included, with deleted_at set."""

    timestamp: datetime = Field(description="The since parameter of the next request.")
    reset: bool = Field(description="The changes are omitted, and the client must refetch what it has cached.")
    conversations: list[ConversationRead] = Field(default_factory=list)
    messages: list[MessageRead] = Field(default_factory=list)
