"""Add the message of a notification"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

# A stored notification quotes the start of its message. Among equal texts, the closest in time is that message.
LINK_QUOTED_MESSAGES = """
UPDATE notifications SET message_id = (
    SELECT messages.id FROM messages
    WHERE messages.conversation_id = notifications.target_id AND CASE notifications.kind
        WHEN 'message' THEN messages.direction = 'in' AND left(messages.body, 160) = notifications.text
        ELSE messages.kind = 'internalNote'
            AND starts_with(messages.body, substring(notifications.text FROM ' mentioned you: (.+)'))
    END
    ORDER BY abs(extract(epoch FROM messages.created_at - notifications.created_at))
    LIMIT 1
)
WHERE target_type = 'conversation' AND kind IN ('message', 'mention')
"""


def upgrade() -> None:
    op.add_column("notifications", sa.Column("message_id", sa.Uuid(), nullable=True))
    op.execute(LINK_QUOTED_MESSAGES)


def downgrade() -> None:
    op.drop_column("notifications", "message_id")
