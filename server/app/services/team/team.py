"""Changes the roles and membership of a workspace, which always has exactly one owner."""

from uuid import UUID

from sqlmodel import col, delete, select, update

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.core.errors import ConflictError, ForbiddenError, NotFoundError
from app.core.realtime import publish_access_change
from app.models.conversations import Conversation
from app.models.invitations import Invitation
from app.models.workspaces import Member, Role
from app.services.events import publish_resource_change
from app.services.inbox.threads import save_conversation_change
from app.services.scheduling.sessions import unassign_member
from app.services.scoping import get_many_in_workspace, is_in_workspace, select_in_workspace

MAX_PUBLISHED_CONVERSATION_COUNT = 100


class OwnerRequiredError(ConflictError):
    code = "owner_required"


def lock_target_member(db: DatabaseSession, *, actor: Member, member_id: UUID) -> Member:
    """Lock both members and return the target. actor is reloaded, because a concurrent request can change its role."""
    members = get_many_in_workspace(db, Member, [actor.id, member_id], workspace_id=actor.workspace_id, lock=True)
    target = next(member for member in members if member.id == member_id)
    if actor.removed_at or (target is not actor and not actor.is_admin):
        raise ForbiddenError(f"member {actor.id} is no longer an owner or admin")
    if target.removed_at:
        raise NotFoundError(f"member {member_id} was removed")
    if target.role == Role.OWNER:
        if target is actor:
            raise OwnerRequiredError("the owner must transfer ownership to another member first")
        raise ForbiddenError("only the owner can change the owner")
    return target


def withdraw_invitations(db: DatabaseSession, member: Member) -> None:
    db.exec(
        delete(Invitation).where(
            is_in_workspace(Invitation, member.workspace_id), col(Invitation.inviter_id) == member.id
        )
    )
    publish_resource_change(db, member.workspace_id, "invitations")


def change_role(db: DatabaseSession, *, actor: Member, member_id: UUID, role: Role) -> None:
    member = lock_target_member(db, actor=actor, member_id=member_id)
    member.role = role
    if not member.is_admin:
        withdraw_invitations(db, member)
    publish_resource_change(db, actor.workspace_id, "members", "profile")


def transfer_ownership(db: DatabaseSession, *, actor: Member, member_id: UUID) -> None:
    target = lock_target_member(db, actor=actor, member_id=member_id)
    if actor.role != Role.OWNER:
        raise ForbiddenError(f"member {actor.id} is no longer the owner")
    actor.role, target.role = Role.ADMIN, Role.OWNER
    publish_resource_change(db, actor.workspace_id, "members", "profile")


def unassign_conversations(db: DatabaseSession, member: Member) -> None:
    """Publish the most recent conversations as events; clients receive the others from GET /sync."""
    is_assigned = col(Conversation.assignee_id) == member.id
    # Locked in id order first, as schedule_locks.py requires.
    db.exec(select(Conversation.id).where(is_assigned).order_by(col(Conversation.id)).with_for_update(key_share=True))
    statement = select_in_workspace(Conversation, member.workspace_id).where(is_assigned)
    statement = statement.order_by(col(Conversation.last_message_at).desc()).limit(MAX_PUBLISHED_CONVERSATION_COUNT)
    for conversation in db.exec(statement).all():
        conversation.assignee_id = None
        save_conversation_change(db, conversation)
    db.exec(
        update(Conversation)
        .where(is_in_workspace(Conversation, member.workspace_id), is_assigned)
        .values(assignee_id=None)
    )


def remove_member(db: DatabaseSession, *, actor: Member, member_id: UUID) -> None:
    """End the member's access, and withdraw their assignments and the invitations that they sent."""
    member = lock_target_member(db, actor=actor, member_id=member_id)
    member.removed_at = get_current_time()
    member.push_tokens = []
    publish_access_change(db)
    unassign_member(db, workspace_id=member.workspace_id, member_id=member.id)
    unassign_conversations(db, member)
    withdraw_invitations(db, member)
    publish_resource_change(db, member.workspace_id, "members")
