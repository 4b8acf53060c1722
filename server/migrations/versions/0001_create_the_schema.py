"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "webhook_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("digest", sa.LargeBinary(), nullable=False),
        sa.Column("platform", sa.String(length=32), nullable=False),
        sa.Column("account_id", sa.String(), nullable=False),
        sa.Column("thread_key", sa.BigInteger(), nullable=False),
        sa.Column("payload", sa.String(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("awaited_id", sa.String(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_webhook_events")),
        sa.UniqueConstraint("digest", name=op.f("uq_webhook_events_digest")),
    )
    op.create_index(
        op.f("ix_webhook_events_awaited_id"),
        "webhook_events",
        ["awaited_id"],
        unique=False,
        postgresql_where=sa.text("awaited_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_webhook_events_created_at"), "webhook_events", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_webhook_events_due_at"),
        "webhook_events",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_webhook_events_thread_key_sequence"),
        "webhook_events",
        ["thread_key", "sequence"],
        unique=False,
        postgresql_where=sa.text("payload IS NOT NULL"),
    )
    op.create_table(
        "workspaces",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("country", sa.String(), nullable=False),
        sa.Column("ai_voice", sa.String(), nullable=False),
        sa.Column("ai_sample_phrases", sa.String(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workspaces")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token_hash", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_code_login", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint("refresh_token_hash", name=op.f("uq_auth_sessions_refresh_token_hash")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "canned_responses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_canned_responses_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_canned_responses")),
    )
    op.create_index(op.f("ix_canned_responses_workspace_id"), "canned_responses", ["workspace_id"], unique=False)
    op.create_table(
        "channel_connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("platform", sa.String(length=32), nullable=False),
        sa.Column("external_account_id", sa.String(), nullable=False),
        sa.Column("business_account_id", sa.String(), nullable=True),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("handle", sa.String(), nullable=True),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("access_token_ref", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_channel_connections_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_channel_connections")),
        sa.UniqueConstraint(
            "workspace_id",
            "platform",
            "external_account_id",
            name=op.f("uq_channel_connections_workspace_id_platform_external_account_id"),
        ),
    )
    op.create_index(
        op.f("ix_channel_connections_platform_external_account_id"),
        "channel_connections",
        ["platform", "external_account_id"],
        unique=True,
        postgresql_where=sa.text("status != 'disconnected'"),
    )
    op.create_index(op.f("ix_channel_connections_workspace_id"), "channel_connections", ["workspace_id"], unique=False)
    op.create_table(
        "customer_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("new_row_count", sa.Integer(), nullable=False),
        sa.Column("processed_row_count", sa.Integer(), nullable=False),
        sa.Column("created_customer_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_customer_imports_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customer_imports")),
    )
    op.create_index(op.f("ix_customer_imports_workspace_id"), "customer_imports", ["workspace_id"], unique=False)
    op.create_table(
        "customers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("normalized_name", sa.String(), nullable=False),
        sa.Column("phones", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("handles", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column("tags", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_opted_out", sa.Boolean(), nullable=False),
        sa.Column("search_tokens", postgresql.TSVECTOR(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_customers_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customers")),
    )
    op.create_index(
        op.f("ix_customers_handles"),
        "customers",
        ["handles"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"handles": "jsonb_path_ops"},
    )
    op.create_index(op.f("ix_customers_phones"), "customers", ["phones"], unique=False, postgresql_using="gin")
    op.create_index(
        op.f("ix_customers_search_tokens"), "customers", ["search_tokens"], unique=False, postgresql_using="gin"
    )
    op.create_index(op.f("ix_customers_workspace_id"), "customers", ["workspace_id"], unique=False)
    op.create_index(
        op.f("ix_customers_workspace_id_normalized_name_id"),
        "customers",
        ["workspace_id", "normalized_name", "id"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "forms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("fields", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("public_slug", sa.String(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_forms_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_forms")),
        sa.UniqueConstraint("public_slug", name=op.f("uq_forms_public_slug")),
    )
    op.create_index(op.f("ix_forms_workspace_id"), "forms", ["workspace_id"], unique=False)
    op.create_table(
        "login_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_login_codes_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_login_codes")),
        sa.UniqueConstraint("user_id", name=op.f("uq_login_codes_user_id")),
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("auth_user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("role", sa.String(length=32), nullable=False),
        sa.Column("push_tokens", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("theme", sa.String(length=32), nullable=False),
        sa.Column("calendar_span", sa.Integer(), nullable=False),
        sa.Column("calendar_anchor", sa.Date(), nullable=True),
        sa.Column("muted_notification_kinds", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_waiting_email_enabled", sa.Boolean(), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["auth_user_id"], ["users.id"], name=op.f("fk_members_auth_user_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_members_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("auth_user_id", "workspace_id", name=op.f("uq_members_auth_user_id_workspace_id")),
    )
    op.create_index(op.f("ix_members_workspace_id"), "members", ["workspace_id"], unique=False)
    op.create_table(
        "services",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("colour", sa.String(), nullable=False),
        sa.Column("is_public", sa.Boolean(), nullable=False),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_services_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_services")),
    )
    op.create_index(op.f("ix_services_workspace_id"), "services", ["workspace_id"], unique=False)
    op.create_table(
        "session_series",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_session_series_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_session_series")),
    )
    op.create_index(op.f("ix_session_series_workspace_id"), "session_series", ["workspace_id"], unique=False)
    op.create_table(
        "team_channels",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_team_channels_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_team_channels")),
        sa.UniqueConstraint("workspace_id", "name", name=op.f("uq_team_channels_workspace_id_name")),
    )
    op.create_index(op.f("ix_team_channels_workspace_id"), "team_channels", ["workspace_id"], unique=False)
    op.create_table(
        "availability_exceptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_availability_exceptions_member_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_availability_exceptions_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_availability_exceptions")),
    )
    op.create_index(
        op.f("ix_availability_exceptions_member_id_end"), "availability_exceptions", ["member_id", "end"], unique=False
    )
    op.create_index(
        op.f("ix_availability_exceptions_workspace_id"), "availability_exceptions", ["workspace_id"], unique=False
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("platform", sa.String(length=32), nullable=False),
        sa.Column("external_thread_id", sa.String(), nullable=False),
        sa.Column("contact_name", sa.String(), nullable=True),
        sa.Column("contact_phone", sa.String(), nullable=True),
        sa.Column("contact_username", sa.String(), nullable=True),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("last_message_id", sa.Uuid(), nullable=True),
        sa.Column("last_message_preview", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_inbound_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("needs_reply", sa.Boolean(), nullable=False),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("search_tokens", postgresql.TSVECTOR(), nullable=False),
        sa.ForeignKeyConstraint(["assignee_id"], ["members.id"], name=op.f("fk_conversations_assignee_id")),
        sa.ForeignKeyConstraint(
            ["connection_id"], ["channel_connections.id"], name=op.f("fk_conversations_connection_id")
        ),
        sa.ForeignKeyConstraint(["customer_id"], ["customers.id"], name=op.f("fk_conversations_customer_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_conversations_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "connection_id", "external_thread_id", name=op.f("uq_conversations_connection_id_external_thread_id")
        ),
    )
    op.create_index(
        op.f("ix_conversations_assignee_id_status_last_message_at_id"),
        "conversations",
        ["assignee_id", "status", "last_message_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_conversations_customer_id"), "conversations", ["customer_id"], unique=False)
    op.create_index(
        "ix_conversations_needs_reply",
        "conversations",
        ["workspace_id", "status", "last_message_at", "id"],
        unique=False,
        postgresql_where=sa.text("needs_reply"),
    )
    op.create_index(
        op.f("ix_conversations_search_tokens"), "conversations", ["search_tokens"], unique=False, postgresql_using="gin"
    )
    op.create_index(
        "ix_conversations_unread",
        "conversations",
        ["workspace_id", "status", "last_message_at", "id"],
        unique=False,
        postgresql_where=sa.text("unread_count > 0"),
    )
    op.create_index(op.f("ix_conversations_workspace_id"), "conversations", ["workspace_id"], unique=False)
    op.create_index(
        op.f("ix_conversations_workspace_id_last_message_at_id"),
        "conversations",
        ["workspace_id", "last_message_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversations_workspace_id_platform_last_message_at_id"),
        "conversations",
        ["workspace_id", "platform", "last_message_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversations_workspace_id_status_last_message_at_id"),
        "conversations",
        ["workspace_id", "status", "last_message_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversations_workspace_id_updated_at"), "conversations", ["workspace_id", "updated_at"], unique=False
    )
    op.create_table(
        "customer_import_batches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("rows", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["import_id"],
            ["customer_imports.id"],
            name=op.f("fk_customer_import_batches_import_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_customer_import_batches_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customer_import_batches")),
    )
    op.create_index(
        op.f("ix_customer_import_batches_import_id"), "customer_import_batches", ["import_id"], unique=False
    )
    op.create_index(
        op.f("ix_customer_import_batches_workspace_id"), "customer_import_batches", ["workspace_id"], unique=False
    )
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("role", sa.String(length=32), nullable=False),
        sa.Column("inviter_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["inviter_id"], ["members.id"], name=op.f("fk_invitations_inviter_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_invitations_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("email", "workspace_id", name=op.f("uq_invitations_email_workspace_id")),
    )
    op.create_index(op.f("ix_invitations_inviter_id"), "invitations", ["inviter_id"], unique=False)
    op.create_index(op.f("ix_invitations_workspace_id"), "invitations", ["workspace_id"], unique=False)
    op.create_table(
        "notice_settings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("enabled_kinds", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("reminder_lead_hours", sa.Integer(), nullable=False),
        sa.Column("template_statuses", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["connection_id"], ["channel_connections.id"], name=op.f("fk_notice_settings_connection_id")
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_notice_settings_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notice_settings")),
        sa.UniqueConstraint("workspace_id", name=op.f("uq_notice_settings_workspace_id")),
    )
    op.create_index(op.f("ix_notice_settings_connection_id"), "notice_settings", ["connection_id"], unique=False)
    op.create_index(op.f("ix_notice_settings_workspace_id"), "notice_settings", ["workspace_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("target_type", sa.String(length=32), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_notifications_member_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_notifications_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False)
    op.create_index(op.f("ix_notifications_customer_id"), "notifications", ["customer_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_member_id_created_at_id"),
        "notifications",
        ["member_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_notifications_member_id_read"), "notifications", ["member_id", "read"], unique=False)
    op.create_index(op.f("ix_notifications_target_id"), "notifications", ["target_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_target_id_member_id"),
        "notifications",
        ["target_id", "member_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'message' AND NOT read"),
    )
    op.create_index(op.f("ix_notifications_workspace_id"), "notifications", ["workspace_id"], unique=False)
    op.create_table(
        "roster_blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start_time", sa.String(), nullable=False),
        sa.Column("end_time", sa.String(), nullable=False),
        sa.Column("for_booking", sa.Boolean(), nullable=False),
        sa.Column("for_rostering", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_roster_blocks_member_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_roster_blocks_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_roster_blocks")),
    )
    op.create_index(op.f("ix_roster_blocks_member_id"), "roster_blocks", ["member_id"], unique=False)
    op.create_index(op.f("ix_roster_blocks_workspace_id"), "roster_blocks", ["workspace_id"], unique=False)
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("service_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("staff_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("location", sa.String(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("client_session_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint('"end" > start', name=op.f("ck_sessions_end_after_start")),
        sa.ForeignKeyConstraint(["series_id"], ["session_series.id"], name=op.f("fk_sessions_series_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_sessions_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
        sa.UniqueConstraint(
            "workspace_id", "client_session_id", name=op.f("uq_sessions_workspace_id_client_session_id")
        ),
    )
    op.create_index(
        op.f("ix_sessions_end"), "sessions", ["end"], unique=False, postgresql_where=sa.text("status = 'scheduled'")
    )
    op.create_index(op.f("ix_sessions_series_id"), "sessions", ["series_id"], unique=False)
    op.create_index(op.f("ix_sessions_workspace_id"), "sessions", ["workspace_id"], unique=False)
    op.create_index(op.f("ix_sessions_workspace_id_start"), "sessions", ["workspace_id", "start"], unique=False)
    op.create_table(
        "stickers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("uploader_member_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["uploader_member_id"], ["members.id"], name=op.f("fk_stickers_uploader_member_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_stickers_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stickers")),
    )
    op.create_index(op.f("ix_stickers_uploader_member_id"), "stickers", ["uploader_member_id"], unique=False)
    op.create_index(op.f("ix_stickers_workspace_id"), "stickers", ["workspace_id"], unique=False)
    op.create_table(
        "team_channel_cursors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("last_read_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["channel_id"], ["team_channels.id"], name=op.f("fk_team_channel_cursors_channel_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_team_channel_cursors_member_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_team_channel_cursors_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_team_channel_cursors")),
        sa.UniqueConstraint("channel_id", "member_id", name=op.f("uq_team_channel_cursors_channel_id_member_id")),
    )
    op.create_index(op.f("ix_team_channel_cursors_member_id"), "team_channel_cursors", ["member_id"], unique=False)
    op.create_index(
        op.f("ix_team_channel_cursors_workspace_id"), "team_channel_cursors", ["workspace_id"], unique=False
    )
    op.create_table(
        "team_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("client_message_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("mentions", sa.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["channel_id"], ["team_channels.id"], name=op.f("fk_team_messages_channel_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_team_messages_member_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_team_messages_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_team_messages")),
        sa.UniqueConstraint(
            "channel_id", "client_message_id", name=op.f("uq_team_messages_channel_id_client_message_id")
        ),
    )
    op.create_index(
        op.f("ix_team_messages_channel_id_sequence"), "team_messages", ["channel_id", "sequence"], unique=True
    )
    op.create_index(op.f("ix_team_messages_member_id"), "team_messages", ["member_id"], unique=False)
    op.create_index(op.f("ix_team_messages_workspace_id"), "team_messages", ["workspace_id"], unique=False)
    op.create_table(
        "watermarks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("external_thread_id", sa.String(), nullable=False),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["connection_id"], ["channel_connections.id"], name=op.f("fk_watermarks_connection_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_watermarks_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_watermarks")),
        sa.UniqueConstraint(
            "connection_id", "external_thread_id", name=op.f("uq_watermarks_connection_id_external_thread_id")
        ),
    )
    op.create_index(op.f("ix_watermarks_workspace_id"), "watermarks", ["workspace_id"], unique=False)
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("guest_count", sa.Integer(), nullable=False),
        sa.Column("source", sa.String(length=32), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("booked_by_id", sa.Uuid(), nullable=True),
        sa.Column("attendance", sa.String(length=32), nullable=True),
        sa.ForeignKeyConstraint(["booked_by_id"], ["members.id"], name=op.f("fk_bookings_booked_by_id")),
        sa.ForeignKeyConstraint(["conversation_id"], ["conversations.id"], name=op.f("fk_bookings_conversation_id")),
        sa.ForeignKeyConstraint(["customer_id"], ["customers.id"], name=op.f("fk_bookings_customer_id")),
        sa.ForeignKeyConstraint(["session_id"], ["sessions.id"], name=op.f("fk_bookings_session_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_bookings_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
    )
    op.create_index(op.f("ix_bookings_booked_by_id"), "bookings", ["booked_by_id"], unique=False)
    op.create_index(op.f("ix_bookings_conversation_id"), "bookings", ["conversation_id"], unique=False)
    op.create_index(op.f("ix_bookings_customer_id"), "bookings", ["customer_id"], unique=False)
    op.create_index(op.f("ix_bookings_session_id"), "bookings", ["session_id"], unique=False)
    op.create_index(
        op.f("ix_bookings_session_id_customer_id"),
        "bookings",
        ["session_id", "customer_id"],
        unique=True,
        postgresql_where=sa.text("status = 'booked'"),
    )
    op.create_index(op.f("ix_bookings_workspace_id"), "bookings", ["workspace_id"], unique=False)
    op.create_table(
        "contact_aliases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["channel_connections.id"],
            name=op.f("fk_contact_aliases_connection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_contact_aliases_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_contact_aliases_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contact_aliases")),
        sa.UniqueConstraint("connection_id", "external_id", name=op.f("uq_contact_aliases_connection_id_external_id")),
    )
    op.create_index(op.f("ix_contact_aliases_conversation_id"), "contact_aliases", ["conversation_id"], unique=False)
    op.create_index(op.f("ix_contact_aliases_workspace_id"), "contact_aliases", ["workspace_id"], unique=False)
    op.create_table(
        "form_submissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("form_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("has_consented", sa.Boolean(), nullable=False),
        sa.Column("answers", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("guest_count", sa.Integer(), nullable=False),
        sa.Column("was_already_booked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["customer_id"], ["customers.id"], name=op.f("fk_form_submissions_customer_id")),
        sa.ForeignKeyConstraint(
            ["form_id"], ["forms.id"], name=op.f("fk_form_submissions_form_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["session_id"], ["sessions.id"], name=op.f("fk_form_submissions_session_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_form_submissions_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_form_submissions")),
        sa.UniqueConstraint("form_id", "idempotency_key", name=op.f("uq_form_submissions_form_id_idempotency_key")),
    )
    op.create_index(op.f("ix_form_submissions_customer_id"), "form_submissions", ["customer_id"], unique=False)
    op.create_index(
        op.f("ix_form_submissions_form_id_created_at_id"),
        "form_submissions",
        ["form_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_form_submissions_session_id"), "form_submissions", ["session_id"], unique=False)
    op.create_index(op.f("ix_form_submissions_workspace_id"), "form_submissions", ["workspace_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("direction", sa.String(length=32), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("sender_member_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("gif_url", sa.String(), nullable=True),
        sa.Column("details", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("failure_code", sa.String(), nullable=True),
        sa.Column("external_id", sa.String(), nullable=True),
        sa.Column("client_message_id", sa.Uuid(), nullable=True),
        sa.Column("reply_to_message_id", sa.Uuid(), nullable=True),
        sa.Column("reaction", sa.String(), nullable=True),
        sa.Column("reacted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("search_tokens", postgresql.TSVECTOR(), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_messages_conversation_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["sender_member_id"], ["members.id"], name=op.f("fk_messages_sender_member_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_messages_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id", "client_message_id", name=op.f("uq_messages_conversation_id_client_message_id")
        ),
        sa.UniqueConstraint("conversation_id", "external_id", name=op.f("uq_messages_conversation_id_external_id")),
    )
    op.create_index(
        op.f("ix_messages_conversation_id_created_at_sequence"),
        "messages",
        ["conversation_id", "created_at", "sequence"],
        unique=False,
    )
    op.create_index(
        "ix_messages_failed_notices",
        "messages",
        ["workspace_id"],
        unique=False,
        postgresql_where=sa.text("messages.status = 'failed' AND messages.sender_member_id IS NULL"),
    )
    op.create_index(
        op.f("ix_messages_search_tokens"), "messages", ["search_tokens"], unique=False, postgresql_using="gin"
    )
    op.create_index(op.f("ix_messages_sender_member_id"), "messages", ["sender_member_id"], unique=False)
    op.create_index(op.f("ix_messages_workspace_id"), "messages", ["workspace_id"], unique=False)
    op.create_index(
        op.f("ix_messages_workspace_id_updated_at"), "messages", ["workspace_id", "updated_at"], unique=False
    )
    op.create_table(
        "read_cursors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("last_read_message_id", sa.Uuid(), nullable=True),
        sa.Column("scroll_message_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_read_cursors_conversation_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_read_cursors_member_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_read_cursors_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_read_cursors")),
        sa.UniqueConstraint("conversation_id", "member_id", name=op.f("uq_read_cursors_conversation_id_member_id")),
    )
    op.create_index(op.f("ix_read_cursors_member_id"), "read_cursors", ["member_id"], unique=False)
    op.create_index(op.f("ix_read_cursors_workspace_id"), "read_cursors", ["workspace_id"], unique=False)
    op.create_table(
        "session_alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("session_start", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["sessions.id"], name=op.f("fk_session_alerts_session_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_session_alerts_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_session_alerts")),
    )
    op.create_index(
        op.f("ix_session_alerts_session_id_session_start"),
        "session_alerts",
        ["session_id", "session_start"],
        unique=True,
    )
    op.create_index(op.f("ix_session_alerts_workspace_id"), "session_alerts", ["workspace_id"], unique=False)
    op.create_table(
        "waitlist_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("guest_count", sa.Integer(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_waitlist_entries_conversation_id")
        ),
        sa.ForeignKeyConstraint(["customer_id"], ["customers.id"], name=op.f("fk_waitlist_entries_customer_id")),
        sa.ForeignKeyConstraint(["session_id"], ["sessions.id"], name=op.f("fk_waitlist_entries_session_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_waitlist_entries_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waitlist_entries")),
        sa.UniqueConstraint("session_id", "customer_id", name=op.f("uq_waitlist_entries_session_id_customer_id")),
    )
    op.create_index(op.f("ix_waitlist_entries_conversation_id"), "waitlist_entries", ["conversation_id"], unique=False)
    op.create_index(op.f("ix_waitlist_entries_customer_id"), "waitlist_entries", ["customer_id"], unique=False)
    op.create_index(op.f("ix_waitlist_entries_workspace_id"), "waitlist_entries", ["workspace_id"], unique=False)
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("team_message_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("uploader_member_id", sa.Uuid(), nullable=True),
        sa.Column("source", sa.String(), nullable=True),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("mime", sa.String(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("duration_ms", sa.Integer(), nullable=True),
        sa.Column("has_thumbnail", sa.Boolean(), nullable=False),
        sa.Column("has_playback_copy", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_attachments_message_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["team_message_id"], ["team_messages.id"], name=op.f("fk_attachments_team_message_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["uploader_member_id"], ["members.id"], name=op.f("fk_attachments_uploader_member_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_attachments_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
    )
    op.create_index(
        op.f("ix_attachments_created_at"),
        "attachments",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("message_id IS NULL AND team_message_id IS NULL"),
    )
    op.create_index(op.f("ix_attachments_message_id"), "attachments", ["message_id"], unique=False)
    op.create_index(op.f("ix_attachments_team_message_id"), "attachments", ["team_message_id"], unique=False)
    op.create_index(op.f("ix_attachments_uploader_member_id"), "attachments", ["uploader_member_id"], unique=False)
    op.create_index(op.f("ix_attachments_workspace_id"), "attachments", ["workspace_id"], unique=False)
    op.create_table(
        "customer_notices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("unreachable_reason", sa.String(length=32), nullable=True),
        sa.Column("announced_session_id", sa.Uuid(), nullable=True),
        sa.Column("announced_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_customer_notices_booking_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_customer_notices_message_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_customer_notices_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customer_notices")),
    )
    op.create_index(op.f("ix_customer_notices_booking_id"), "customer_notices", ["booking_id"], unique=False)
    op.create_index(
        op.f("ix_customer_notices_booking_id_announced_start"),
        "customer_notices",
        ["booking_id", "announced_start"],
        unique=True,
        postgresql_where=sa.text("kind = 'reminder'"),
    )
    op.create_index(
        op.f("ix_customer_notices_due_at"),
        "customer_notices",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(op.f("ix_customer_notices_message_id"), "customer_notices", ["message_id"], unique=False)
    op.create_index(
        "ix_customer_notices_unreachable",
        "customer_notices",
        ["workspace_id"],
        unique=False,
        postgresql_where=sa.text("status = 'unreachable'"),
    )
    op.create_index(op.f("ix_customer_notices_workspace_id"), "customer_notices", ["workspace_id"], unique=False)
    op.create_table(
        "message_parts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("body", sa.String(), nullable=True),
        sa.Column("attachment_id", sa.Uuid(), nullable=True),
        sa.Column("gif_url", sa.String(), nullable=True),
        sa.Column("template", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("failure_code", sa.String(length=32), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("external_id", sa.String(), nullable=True),
        sa.Column("previous_external_id", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_message_parts_conversation_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_message_parts_message_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_message_parts_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message_parts")),
        sa.UniqueConstraint("message_id", "position", name=op.f("uq_message_parts_message_id_position")),
    )
    op.create_index(
        op.f("ix_message_parts_conversation_id_external_id"),
        "message_parts",
        ["conversation_id", "external_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_message_parts_due_at"),
        "message_parts",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_message_parts_queue",
        "message_parts",
        ["conversation_id"],
        unique=False,
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_message_parts_workspace_id"), "message_parts", ["workspace_id"], unique=False)
    op.create_table(
        "waiting_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_waiting_emails_member_id")),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_waiting_emails_message_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_waiting_emails_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waiting_emails")),
    )
    op.create_index(op.f("ix_waiting_emails_member_id"), "waiting_emails", ["member_id"], unique=False)
    op.create_index(
        op.f("ix_waiting_emails_message_id_member_id"), "waiting_emails", ["message_id", "member_id"], unique=True
    )
    op.create_index(op.f("ix_waiting_emails_workspace_id"), "waiting_emails", ["workspace_id"], unique=False)
    op.create_table(
        "media_downloads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attachment_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["attachment_id"], ["attachments.id"], name=op.f("fk_media_downloads_attachment_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_media_downloads_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_downloads")),
        sa.UniqueConstraint("attachment_id", name=op.f("uq_media_downloads_attachment_id")),
    )
    op.create_index(op.f("ix_media_downloads_due_at"), "media_downloads", ["due_at"], unique=False)
    op.create_index(op.f("ix_media_downloads_workspace_id"), "media_downloads", ["workspace_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_media_downloads_workspace_id"), table_name="media_downloads")
    op.drop_index(op.f("ix_media_downloads_due_at"), table_name="media_downloads")
    op.drop_table("media_downloads")
    op.drop_index(op.f("ix_waiting_emails_workspace_id"), table_name="waiting_emails")
    op.drop_index(op.f("ix_waiting_emails_message_id_member_id"), table_name="waiting_emails")
    op.drop_index(op.f("ix_waiting_emails_member_id"), table_name="waiting_emails")
    op.drop_table("waiting_emails")
    op.drop_index(op.f("ix_message_parts_workspace_id"), table_name="message_parts")
    op.drop_index("ix_message_parts_queue", table_name="message_parts", postgresql_where=sa.text("due_at IS NOT NULL"))
    op.drop_index(
        op.f("ix_message_parts_due_at"), table_name="message_parts", postgresql_where=sa.text("due_at IS NOT NULL")
    )
    op.drop_index(op.f("ix_message_parts_conversation_id_external_id"), table_name="message_parts")
    op.drop_table("message_parts")
    op.drop_index(op.f("ix_customer_notices_workspace_id"), table_name="customer_notices")
    op.drop_index(
        "ix_customer_notices_unreachable",
        table_name="customer_notices",
        postgresql_where=sa.text("status = 'unreachable'"),
    )
    op.drop_index(op.f("ix_customer_notices_message_id"), table_name="customer_notices")
    op.drop_index(
        op.f("ix_customer_notices_due_at"),
        table_name="customer_notices",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(
        op.f("ix_customer_notices_booking_id_announced_start"),
        table_name="customer_notices",
        postgresql_where=sa.text("kind = 'reminder'"),
    )
    op.drop_index(op.f("ix_customer_notices_booking_id"), table_name="customer_notices")
    op.drop_table("customer_notices")
    op.drop_index(op.f("ix_attachments_workspace_id"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_uploader_member_id"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_team_message_id"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_message_id"), table_name="attachments")
    op.drop_index(
        op.f("ix_attachments_created_at"),
        table_name="attachments",
        postgresql_where=sa.text("message_id IS NULL AND team_message_id IS NULL"),
    )
    op.drop_table("attachments")
    op.drop_index(op.f("ix_waitlist_entries_workspace_id"), table_name="waitlist_entries")
    op.drop_index(op.f("ix_waitlist_entries_customer_id"), table_name="waitlist_entries")
    op.drop_index(op.f("ix_waitlist_entries_conversation_id"), table_name="waitlist_entries")
    op.drop_table("waitlist_entries")
    op.drop_index(op.f("ix_session_alerts_workspace_id"), table_name="session_alerts")
    op.drop_index(op.f("ix_session_alerts_session_id_session_start"), table_name="session_alerts")
    op.drop_table("session_alerts")
    op.drop_index(op.f("ix_read_cursors_workspace_id"), table_name="read_cursors")
    op.drop_index(op.f("ix_read_cursors_member_id"), table_name="read_cursors")
    op.drop_table("read_cursors")
    op.drop_index(op.f("ix_messages_workspace_id_updated_at"), table_name="messages")
    op.drop_index(op.f("ix_messages_workspace_id"), table_name="messages")
    op.drop_index(op.f("ix_messages_sender_member_id"), table_name="messages")
    op.drop_index(op.f("ix_messages_search_tokens"), table_name="messages", postgresql_using="gin")
    op.drop_index(
        "ix_messages_failed_notices",
        table_name="messages",
        postgresql_where=sa.text("messages.status = 'failed' AND messages.sender_member_id IS NULL"),
    )
    op.drop_index(op.f("ix_messages_conversation_id_created_at_sequence"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_form_submissions_workspace_id"), table_name="form_submissions")
    op.drop_index(op.f("ix_form_submissions_session_id"), table_name="form_submissions")
    op.drop_index(op.f("ix_form_submissions_form_id_created_at_id"), table_name="form_submissions")
    op.drop_index(op.f("ix_form_submissions_customer_id"), table_name="form_submissions")
    op.drop_table("form_submissions")
    op.drop_index(op.f("ix_contact_aliases_workspace_id"), table_name="contact_aliases")
    op.drop_index(op.f("ix_contact_aliases_conversation_id"), table_name="contact_aliases")
    op.drop_table("contact_aliases")
    op.drop_index(op.f("ix_bookings_workspace_id"), table_name="bookings")
    op.drop_index(
        op.f("ix_bookings_session_id_customer_id"), table_name="bookings", postgresql_where=sa.text("status = 'booked'")
    )
    op.drop_index(op.f("ix_bookings_session_id"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_customer_id"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_conversation_id"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_booked_by_id"), table_name="bookings")
    op.drop_table("bookings")
    op.drop_index(op.f("ix_watermarks_workspace_id"), table_name="watermarks")
    op.drop_table("watermarks")
    op.drop_index(op.f("ix_team_messages_workspace_id"), table_name="team_messages")
    op.drop_index(op.f("ix_team_messages_member_id"), table_name="team_messages")
    op.drop_index(op.f("ix_team_messages_channel_id_sequence"), table_name="team_messages")
    op.drop_table("team_messages")
    op.drop_index(op.f("ix_team_channel_cursors_workspace_id"), table_name="team_channel_cursors")
    op.drop_index(op.f("ix_team_channel_cursors_member_id"), table_name="team_channel_cursors")
    op.drop_table("team_channel_cursors")
    op.drop_index(op.f("ix_stickers_workspace_id"), table_name="stickers")
    op.drop_index(op.f("ix_stickers_uploader_member_id"), table_name="stickers")
    op.drop_table("stickers")
    op.drop_index(op.f("ix_sessions_workspace_id_start"), table_name="sessions")
    op.drop_index(op.f("ix_sessions_workspace_id"), table_name="sessions")
    op.drop_index(op.f("ix_sessions_series_id"), table_name="sessions")
    op.drop_index(op.f("ix_sessions_end"), table_name="sessions", postgresql_where=sa.text("status = 'scheduled'"))
    op.drop_table("sessions")
    op.drop_index(op.f("ix_roster_blocks_workspace_id"), table_name="roster_blocks")
    op.drop_index(op.f("ix_roster_blocks_member_id"), table_name="roster_blocks")
    op.drop_table("roster_blocks")
    op.drop_index(op.f("ix_notifications_workspace_id"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_target_id_member_id"),
        table_name="notifications",
        postgresql_where=sa.text("kind = 'message' AND NOT read"),
    )
    op.drop_index(op.f("ix_notifications_target_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_member_id_read"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_member_id_created_at_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_customer_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_created_at"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_notice_settings_workspace_id"), table_name="notice_settings")
    op.drop_index(op.f("ix_notice_settings_connection_id"), table_name="notice_settings")
    op.drop_table("notice_settings")
    op.drop_index(op.f("ix_invitations_workspace_id"), table_name="invitations")
    op.drop_index(op.f("ix_invitations_inviter_id"), table_name="invitations")
    op.drop_table("invitations")
    op.drop_index(op.f("ix_customer_import_batches_workspace_id"), table_name="customer_import_batches")
    op.drop_index(op.f("ix_customer_import_batches_import_id"), table_name="customer_import_batches")
    op.drop_table("customer_import_batches")
    op.drop_index(op.f("ix_conversations_workspace_id_updated_at"), table_name="conversations")
    op.drop_index(op.f("ix_conversations_workspace_id_status_last_message_at_id"), table_name="conversations")
    op.drop_index(op.f("ix_conversations_workspace_id_platform_last_message_at_id"), table_name="conversations")
    op.drop_index(op.f("ix_conversations_workspace_id_last_message_at_id"), table_name="conversations")
    op.drop_index(op.f("ix_conversations_workspace_id"), table_name="conversations")
    op.drop_index("ix_conversations_unread", table_name="conversations", postgresql_where=sa.text("unread_count > 0"))
    op.drop_index(op.f("ix_conversations_search_tokens"), table_name="conversations", postgresql_using="gin")
    op.drop_index("ix_conversations_needs_reply", table_name="conversations", postgresql_where=sa.text("needs_reply"))
    op.drop_index(op.f("ix_conversations_customer_id"), table_name="conversations")
    op.drop_index(op.f("ix_conversations_assignee_id_status_last_message_at_id"), table_name="conversations")
    op.drop_table("conversations")
    op.drop_index(op.f("ix_availability_exceptions_workspace_id"), table_name="availability_exceptions")
    op.drop_index(op.f("ix_availability_exceptions_member_id_end"), table_name="availability_exceptions")
    op.drop_table("availability_exceptions")
    op.drop_index(op.f("ix_team_channels_workspace_id"), table_name="team_channels")
    op.drop_table("team_channels")
    op.drop_index(op.f("ix_session_series_workspace_id"), table_name="session_series")
    op.drop_table("session_series")
    op.drop_index(op.f("ix_services_workspace_id"), table_name="services")
    op.drop_table("services")
    op.drop_index(op.f("ix_members_workspace_id"), table_name="members")
    op.drop_table("members")
    op.drop_table("login_codes")
    op.drop_index(op.f("ix_forms_workspace_id"), table_name="forms")
    op.drop_table("forms")
    op.drop_index(
        op.f("ix_customers_workspace_id_normalized_name_id"),
        table_name="customers",
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.drop_index(op.f("ix_customers_workspace_id"), table_name="customers")
    op.drop_index(op.f("ix_customers_search_tokens"), table_name="customers", postgresql_using="gin")
    op.drop_index(op.f("ix_customers_phones"), table_name="customers", postgresql_using="gin")
    op.drop_index(
        op.f("ix_customers_handles"),
        table_name="customers",
        postgresql_using="gin",
        postgresql_ops={"handles": "jsonb_path_ops"},
    )
    op.drop_table("customers")
    op.drop_index(op.f("ix_customer_imports_workspace_id"), table_name="customer_imports")
    op.drop_table("customer_imports")
    op.drop_index(op.f("ix_channel_connections_workspace_id"), table_name="channel_connections")
    op.drop_index(
        op.f("ix_channel_connections_platform_external_account_id"),
        table_name="channel_connections",
        postgresql_where=sa.text("status != 'disconnected'"),
    )
    op.drop_table("channel_connections")
    op.drop_index(op.f("ix_canned_responses_workspace_id"), table_name="canned_responses")
    op.drop_table("canned_responses")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("workspaces")
    op.drop_index(
        op.f("ix_webhook_events_thread_key_sequence"),
        table_name="webhook_events",
        postgresql_where=sa.text("payload IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_webhook_events_due_at"), table_name="webhook_events", postgresql_where=sa.text("due_at IS NOT NULL")
    )
    op.drop_index(op.f("ix_webhook_events_created_at"), table_name="webhook_events")
    op.drop_index(
        op.f("ix_webhook_events_awaited_id"),
        table_name="webhook_events",
        postgresql_where=sa.text("awaited_id IS NOT NULL"),
    )
    op.drop_table("webhook_events")
    op.drop_table("users")
