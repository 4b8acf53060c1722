"""Creates accounts for end-to-end tests, so that each test has its own workspace."""

import secrets
from uuid import UUID

from fastapi import APIRouter

from app.core.database import open_transaction
from app.models.workspaces import Member, Role
from app.schemas.auth import AccountCreate
from app.schemas.base import Schema
from app.services.accounts import accounts

router = APIRouter(prefix="/accounts")


class GeneratedAccountCreate(Schema):
    name: str
    workspace_id: UUID | None = None
    role: Role = Role.STAFF


@router.post("", status_code=201)
def generate_account(payload: GeneratedAccountCreate) -> AccountCreate:
    """Create an account with a random email and password, as a member of workspace_id if given."""
    account = AccountCreate(
        email=f"{secrets.token_hex(6)}@e2e.example", name=payload.name, password=secrets.token_hex()
    )
    with open_transaction() as db:
        user = accounts.create_account(db, account)
        if payload.workspace_id:
            db.add(Member(workspace_id=payload.workspace_id, auth_user_id=user.id, name=user.name, role=payload.role))
    return account
