from sqlmodel import select

from app.core.database import DatabaseSession
from app.core.errors import ConflictError
from app.core.security import hash_password
from app.models.accounts import User
from app.schemas.auth import AccountCreate


def find_user_by_email(db: DatabaseSession, email: str) -> User | None:
    return db.exec(select(User).where(User.email == email)).first()


def create_account(db: DatabaseSession, payload: AccountCreate) -> User:
    if find_user_by_email(db, payload.email):
        raise ConflictError(f"an account with email {payload.email} already exists")
    password_hash = hash_password(payload.password) if payload.password else None
    user = User(email=payload.email, name=payload.name, password_hash=password_hash)
    db.add(user)
    db.flush()
    return user
