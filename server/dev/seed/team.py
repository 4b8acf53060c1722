from dataclasses import dataclass

from app.core.database import DatabaseSession
from app.models.workspaces import Member, Role, Workspace
from app.schemas.auth import AccountCreate
from app.services.accounts.accounts import create_account
from dev.environment import ACCOUNTS

AI_VOICE = "Warm, brief and plain-spoken. Use the customer's first name and end with a clear next step."


@dataclass(frozen=True)
class SeededTeam:
    workspace: Workspace
    owner: Member
    admin: Member
    staff: Member
    physiotherapist: Member


def seed_team(db: DatabaseSession) -> SeededTeam:
    workspace = Workspace(name="Oak Studio", time_zone="Asia/Singapore", country="SG", ai_voice=AI_VOICE)
    db.add(workspace)
    create_account(db, AccountCreate(name="Sam Rivera", **ACCOUNTS["noWorkspace"]))

    def add_member(name: str, role: Role, credentials: dict[str, str]) -> Member:
        user = create_account(db, AccountCreate(name=name, **credentials))
        member = Member(workspace_id=workspace.id, auth_user_id=user.id, name=name, role=role)
        db.add(member)
        db.flush()
        return member

    return SeededTeam(
        workspace=workspace,
        owner=add_member("Jo Lim", Role.OWNER, ACCOUNTS["owner"]),
        admin=add_member("Ari Kumar", Role.ADMIN, ACCOUNTS["admin"]),
        staff=add_member("Noor Binte Aziz", Role.STAFF, ACCOUNTS["staff"]),
        physiotherapist=add_member("Tom Chen", Role.STAFF, {"email": "tom@oakstudio.example"}),
    )
