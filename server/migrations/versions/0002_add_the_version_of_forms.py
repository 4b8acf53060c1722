"""Add the version of forms"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("forms", sa.Column("version", sa.Integer(), nullable=False, server_default="1"))
    op.alter_column("forms", "version", server_default=None)


def downgrade() -> None:
    op.drop_column("forms", "version")
