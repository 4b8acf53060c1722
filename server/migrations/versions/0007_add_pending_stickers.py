"""Add pending stickers"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column("stickers", sa.Column("is_pending", sa.Boolean(), nullable=False, server_default=sa.false()))
    op.alter_column("stickers", "is_pending", server_default=None)


def downgrade() -> None:
    op.drop_column("stickers", "is_pending")
