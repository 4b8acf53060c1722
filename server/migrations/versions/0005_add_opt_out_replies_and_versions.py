"""Add opt-out replies and the versions of settings"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

VERSIONED_TABLE_NAMES = ("canned_responses", "services", "workspaces")


def upgrade() -> None:
    op.create_table(
        "opt_out_replies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("is_opted_out", sa.Boolean(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_pending", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_opt_out_replies_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_opt_out_replies_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_opt_out_replies")),
        sa.UniqueConstraint("conversation_id", name=op.f("uq_opt_out_replies_conversation_id")),
    )
    op.create_index(
        "ix_opt_out_replies_pending", "opt_out_replies", ["id"], unique=False, postgresql_where=sa.text("is_pending")
    )
    op.create_index(op.f("ix_opt_out_replies_workspace_id"), "opt_out_replies", ["workspace_id"], unique=False)
    for table_name in VERSIONED_TABLE_NAMES:
        op.add_column(table_name, sa.Column("version", sa.Integer(), nullable=False, server_default="1"))
        op.alter_column(table_name, "version", server_default=None)


def downgrade() -> None:
    for table_name in VERSIONED_TABLE_NAMES:
        op.drop_column(table_name, "version")
    op.drop_table("opt_out_replies")
