"""Add connection errors and video codecs"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("attachments", sa.Column("video_codec", sa.String(), nullable=True))
    op.add_column("channel_connections", sa.Column("error_reason", sa.String(length=32), nullable=True))
    op.add_column("channel_connections", sa.Column("account_confirmed_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("channel_connections", sa.Column("access_ends_at", sa.DateTime(timezone=True), nullable=True))
    # The previous schema had no other cause of an error.
    op.execute("UPDATE channel_connections SET error_reason = 'token_rejected' WHERE status = 'error'")


def downgrade() -> None:
    op.drop_column("channel_connections", "access_ends_at")
    op.drop_column("channel_connections", "account_confirmed_at")
    op.drop_column("channel_connections", "error_reason")
    op.drop_column("attachments", "video_codec")
