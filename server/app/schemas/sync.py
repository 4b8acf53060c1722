from datetime import datetime

from pydantic import Field

from app.schemas.base import Schema
from app.schemas.conversations import ConversationRead
from app.schemas.messages import MessageRead


class SyncRead(Schema):
    """The records changed since a timestamp. A deleted message is included, with deleted_at set."""

    timestamp: datetime = Field(description="The since parameter of the next request.")
    reset: bool = Field(description="The changes are omitted, and the client must refetch what it has cached.")
    deleted_customer_count: int = Field(
        description="The workspace's total. When it changes, the client must discard what can name a customer."
    )
    conversations: list[ConversationRead] = Field(default_factory=list)
    messages: list[MessageRead] = Field(default_factory=list)
