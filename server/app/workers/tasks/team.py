from uuid import UUID

from aiosmtplib import SMTPException
from celery import shared_task

from app.services.team import invitations, workspace_erasure
from app.workers.periodic import register_periodic_task


@shared_task(name="send_invitation_mail", autoretry_for=(SMTPException,), retry_backoff=10, max_retries=5)
def send_invitation_mail(invitation_id: str) -> None:
    invitations.send_invitation_mail(UUID(invitation_id))


@register_periodic_task(interval_seconds=3600)
def erase_deleted_workspaces() -> None:
    workspace_erasure.erase_deleted_workspaces()
