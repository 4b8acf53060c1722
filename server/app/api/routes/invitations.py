from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import CurrentAdmin, DatabaseSession
from app.models.invitations import Invitation
from app.schemas.base import Page
from app.schemas.invitations import InvitationCreate, InvitationRead
from app.services.scoping import get_in_workspace
from app.services.team import invitations

router = APIRouter(prefix="/invitations", tags=["invitations"])


@router.get("")
def list_invitations(member: CurrentAdmin, db: DatabaseSession) -> Page[InvitationRead]:
    return Page(items=invitations.list_invitations(db, workspace_id=member.workspace_id))


@router.post("", status_code=201)
def send_invitation(payload: InvitationCreate, member: CurrentAdmin, db: DatabaseSession) -> InvitationRead:
    """Repeating it for the same email resends the invitation, with the new role and a new expiry."""
    return InvitationRead.model_validate(invitations.send_invitation(db, inviter=member, payload=payload))


@router.delete("/{invitation_id}", status_code=204)
def revoke_invitation(invitation_id: UUID, member: CurrentAdmin, db: DatabaseSession) -> None:
    invitation = get_in_workspace(db, Invitation, invitation_id, workspace_id=member.workspace_id, lock=True)
    invitations.delete_invitation(db, invitation)
