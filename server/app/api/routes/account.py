"""Routes of the signed-in user that need no workspace."""

from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import AuthSessionId, CurrentUser, DatabaseSession
from app.schemas.auth import PasswordStatus, PasswordUpdate
from app.schemas.base import Page
from app.schemas.invitations import InvitationAcceptance, ReceivedInvitationRead
from app.schemas.workspaces import WorkspaceSummary
from app.services.accounts import passwords
from app.services.team import invitations

router = APIRouter(prefix="/account", tags=["account"])


@router.get("/password")
def get_password_status(auth_session_id: AuthSessionId, db: DatabaseSession) -> PasswordStatus:
    return passwords.get_password_status(db, auth_session_id=auth_session_id)


@router.put("/password", status_code=204)
def set_password(payload: PasswordUpdate, auth_session_id: AuthSessionId) -> None:
    passwords.set_password(auth_session_id=auth_session_id, payload=payload)


@router.get("/invitations")
def list_received_invitations(user: CurrentUser, db: DatabaseSession) -> Page[ReceivedInvitationRead]:
    return Page(items=invitations.list_received_invitations(db, email=user.email))


@router.post("/invitations/{invitation_id}/acceptance")
def accept_invitation(
    invitation_id: UUID, payload: InvitationAcceptance, user: CurrentUser, db: DatabaseSession
) -> WorkspaceSummary:
    return invitations.accept_invitation(db, user=user, invitation_id=invitation_id, name=payload.name)


@router.delete("/invitations/{invitation_id}", status_code=204)
def decline_invitation(invitation_id: UUID, user: CurrentUser, db: DatabaseSession) -> None:
    invitations.delete_invitation(db, invitations.lock_received_invitation(db, user=user, invitation_id=invitation_id))
