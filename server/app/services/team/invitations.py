from datetime import timedelta
from uuid import UUID, uuid4

from limits import parse
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.sql.expression import Select

from app.core.clock import get_current_time
from app.core.database import DatabaseSession, open_transaction
from app.core.errors import ConflictError, NotFoundError
from app.core.rate_limits import check_rate_limit
from app.core.task_queue import enqueue_task
from app.core.templates import render_template
from app.integrations.mail import send_mail
from app.models.accounts import User
from app.models.invitations import Invitation
from app.models.workspaces import Member, Workspace
from app.schemas.auth import AccountCreate
from app.schemas.invitations import InvitationCreate, InvitationRead, ReceivedInvitationRead
from app.schemas.workspaces import WorkspaceSummary
from app.services.accounts.accounts import create_account
from app.services.events import publish_resource_change
from app.services.scoping import select_in_workspace
from app.services.team.workspaces import get_workspace

INVITATION_LIFETIME = timedelta(days=14)
INVITATION_LIMIT = parse("50 per day")


class AlreadyMemberError(ConflictError):
    code = "already_member"


def find_member_by_email(db: DatabaseSession, *, workspace_id: UUID, email: str) -> Member | None:
    """Find a current or removed member."""
    return db.exec(select_in_workspace(Member, workspace_id).join(User).where(User.email == email)).first()


def list_invitations(db: DatabaseSession, *, workspace_id: UUID) -> list[InvitationRead]:
    invitations = db.exec(select_in_workspace(Invitation, workspace_id).order_by(Invitation.email))
    return [InvitationRead.model_validate(invitation) for invitation in invitations]


def send_invitation(db: DatabaseSession, *, inviter: Member, payload: InvitationCreate) -> Invitation:
    check_rate_limit(INVITATION_LIMIT, action="invitation", key=str(inviter.auth_user_id))
    member = find_member_by_email(db, workspace_id=inviter.workspace_id, email=payload.email)
    if member and member.removed_at is None:
        raise AlreadyMemberError(f"{payload.email} is already a member of this workspace")
    terms = {"role": payload.role, "inviter_id": inviter.id, "expires_at": get_current_time() + INVITATION_LIFETIME}
    invitation = db.scalars(
        insert(Invitation)
        .values(id=uuid4(), workspace_id=inviter.workspace_id, email=payload.email, **terms)
        .on_conflict_do_update(index_elements=["email", "workspace_id"], set_=terms)
        .returning(Invitation)
    ).one()
    enqueue_task(db, "send_invitation_mail", str(invitation.id))
    publish_resource_change(db, inviter.workspace_id, "invitations")
    return invitation


def delete_invitation(db: DatabaseSession, invitation: Invitation) -> None:
    db.delete(invitation)
    publish_resource_change(db, invitation.workspace_id, "invitations")


def select_valid_invitations() -> Select[Invitation, str, str]:
    """Select unexpired invitations with the names of their workspace and inviter."""
    return (
        select(Invitation, Workspace.name, Member.name)
        .join(Workspace, col(Workspace.id) == Invitation.workspace_id)
        .join(Member, col(Member.id) == Invitation.inviter_id)
        .where(Invitation.expires_at > get_current_time(), col(Workspace.deleted_at).is_(None))
    )


def send_invitation_mail(invitation_id: UUID) -> None:
    with open_transaction() as db:
        row = db.exec(select_valid_invitations().where(Invitation.id == invitation_id)).first()
    if row is None:
        return
    invitation, workspace_name, inviter_name = row
    body = render_template(
        "mail/invitation.txt",
        invitation=invitation,
        workspace_name=workspace_name,
        inviter_name=inviter_name,
        lifetime_days=INVITATION_LIFETIME.days,
    )
    send_mail(recipient=invitation.email, subject=f"{inviter_name} invited you to {workspace_name} on Foyer", body=body)


def list_received_invitations(db: DatabaseSession, *, email: str) -> list[ReceivedInvitationRead]:
    rows = db.exec(select_valid_invitations().where(Invitation.email == email).order_by(Workspace.name))
    return [
        ReceivedInvitationRead(id=invitation.id, role=invitation.role, workspace_name=workspace, inviter_name=inviter)
        for invitation, workspace, inviter in rows
    ]


def create_invited_account(db: DatabaseSession, email: str) -> User | None:
    """Create an account if email has a valid invitation. Accepting the invitation replaces the provisional name."""
    if not list_received_invitations(db, email=email):
        return None
    return create_account(db, AccountCreate(email=email, name=email.partition("@")[0]))


def lock_received_invitation(db: DatabaseSession, *, user: User, invitation_id: UUID) -> Invitation:
    statement = select_valid_invitations().where(Invitation.id == invitation_id, Invitation.email == user.email)
    row = db.exec(statement.with_for_update(of=Invitation)).first()
    if row is None:
        raise NotFoundError(f"invitation {invitation_id} is expired, revoked or addressed to another email")
    return row[0]


def accept_invitation(db: DatabaseSession, *, user: User, invitation_id: UUID, name: str) -> WorkspaceSummary:
    """Make user a member. A removed member gets the same row back, and with it their history."""
    invitation = lock_received_invitation(db, user=user, invitation_id=invitation_id)
    workspace = get_workspace(db, invitation.workspace_id)
    member = find_member_by_email(db, workspace_id=workspace.id, email=user.email)
    if member is None:
        member = Member(workspace_id=workspace.id, auth_user_id=user.id, name=name, role=invitation.role)
        db.add(member)
    elif member.removed_at is not None:
        member.sqlmodel_update({"name": name, "role": invitation.role, "removed_at": None})
    user.name = name
    delete_invitation(db, invitation)
    publish_resource_change(db, workspace.id, "members")
    return WorkspaceSummary(id=workspace.id, name=workspace.name, role=member.role)
