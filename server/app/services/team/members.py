from uuid import UUID

from sqlmodel import col

from app.core.database import DatabaseSession
from app.models.accounts import User
from app.models.workspaces import Member
from app.schemas.members import CurrentMemberUpdate, MemberRead
from app.services.events import publish_resource_change
from app.services.pagination import fetch_rows
from app.services.scoping import select_columns_in_workspace

MAX_PUSH_TOKEN_COUNT = 10


def list_members(db: DatabaseSession, *, workspace_id: UUID) -> list[MemberRead]:
    columns = (Member.id, Member.name, User.email, Member.role, Member.removed_at)
    statement = select_columns_in_workspace(Member, workspace_id, *columns).join(User).order_by(col(Member.name))
    return [MemberRead.model_validate(row) for row in fetch_rows(db, statement)]


def update_current_member(db: DatabaseSession, *, member: Member, payload: CurrentMemberUpdate) -> Member:
    member.sqlmodel_update(payload.model_dump(exclude_none=True))
    if "calendar_anchor" in payload.model_fields_set:
        member.calendar_anchor = payload.calendar_anchor
    if payload.name is not None:
        publish_resource_change(db, member.workspace_id, "members", "profile")
    return member


def add_push_token(member: Member, token: str) -> None:
    """Store token as the newest, and drop the oldest beyond MAX_PUSH_TOKEN_COUNT."""
    other_tokens = [stored_token for stored_token in member.push_tokens if stored_token != token]
    member.push_tokens = [*other_tokens, token][-MAX_PUSH_TOKEN_COUNT:]
