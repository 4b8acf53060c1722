"""Emails the owners and admins about a connection that has stopped, or whose token is about to expire."""

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import col, select

from app.core.database import open_transaction
from app.core.templates import render_template
from app.integrations.mail import send_mail
from app.models.accounts import User
from app.models.connections import ChannelConnection, ConnectionStatus, Platform
from app.models.workspaces import ADMIN_ROLES, Member, Workspace
from app.services.scoping import is_in_workspace

PLATFORM_NAMES = {Platform.WHATSAPP: "WhatsApp", Platform.INSTAGRAM: "Instagram", Platform.MESSENGER: "Messenger"}
SELECT_ADMIN_EMAILS = (
    select(User.email)
    .join(Member, col(Member.auth_user_id) == User.id)
    .where(col(Member.role).in_(ADMIN_ROLES), col(Member.removed_at).is_(None))
)


def send_connection_mail(connection_id: UUID) -> None:
    """Send nothing if the problem has been resolved since the task was enqueued."""
    with open_transaction() as db:
        connection = db.get_one(ChannelConnection, connection_id)
        workspace = db.get_one(Workspace, connection.workspace_id)
        recipients = db.exec(SELECT_ADMIN_EMAILS.where(is_in_workspace(Member, workspace.id))).all()
    platform_name = PLATFORM_NAMES[connection.platform]
    if connection.status == ConnectionStatus.ERROR:
        end_date, subject = None, f"{platform_name} has stopped working in Foyer"
    elif connection.access_ends_at:
        ends_at = connection.access_ends_at.astimezone(ZoneInfo(workspace.time_zone))
        end_date = f"{ends_at.day} {ends_at:%B}"
        subject = f"Reconnect {platform_name} before {end_date}"
    else:
        return
    body = render_template(
        "mail/connection_problem.txt",
        account=f"{platform_name} ({connection.handle or connection.name})",
        workspace_name=workspace.name,
        end_date=end_date,
    )
    for recipient in recipients:
        send_mail(recipient=recipient, subject=subject, body=body)
