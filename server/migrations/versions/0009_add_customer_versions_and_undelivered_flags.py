"""Add the version of customers and the undelivered flag of messages"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column("customers", sa.Column("version", sa.Integer(), nullable=False, server_default="1"))
    op.alter_column("customers", "version", server_default=None)
    op.add_column("messages", sa.Column("is_undelivered", sa.Boolean(), nullable=False, server_default="false"))
    op.alter_column("messages", "is_undelivered", server_default=None)
    op.execute(
        """
        UPDATE messages SET is_undelivered = true
        WHERE status = 'failed' AND NOT EXISTS (
            SELECT FROM message_parts AS part
            WHERE part.message_id = messages.id AND (part.status != 'failed' OR part.failure_code = 'unconfirmed')
        )
        """
    )


def downgrade() -> None:
    op.drop_column("messages", "is_undelivered")
    op.drop_column("customers", "version")
