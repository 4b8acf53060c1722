from datetime import timedelta
from uuid import UUID

from app.core.clock import get_current_time
from app.core.database import DatabaseSession, open_transaction
from app.core.rate_limits import check_rate_limit
from app.core.security import hash_password, verify_password
from app.models.accounts import AuthSession
from app.schemas.auth import PasswordStatus, PasswordUpdate
from app.services.accounts import access
from app.services.accounts.auth_sessions import revoke_other_auth_sessions
from app.services.accounts.login import PASSWORD_ATTEMPT_LIMIT, WrongPasswordError

PASSWORD_RESET_WINDOW = timedelta(minutes=30)


def get_password_status(db: DatabaseSession, *, auth_session_id: UUID) -> PasswordStatus:
    """A recent sign-in by code proves control of the email address, which replaces the current password."""
    has_password = access.get_user(db, auth_session_id=auth_session_id).password_hash is not None
    auth_session = db.get_one(AuthSession, auth_session_id)
    is_reset = auth_session.is_code_login and get_current_time() - auth_session.created_at < PASSWORD_RESET_WINDOW
    return PasswordStatus(has_password=has_password, requires_current_password=has_password and not is_reset)


def set_password(*, auth_session_id: UUID, payload: PasswordUpdate) -> None:
    """Store the new password and sign out the user's other devices."""
    with open_transaction() as db:
        user = access.get_user(db, auth_session_id=auth_session_id)
        status = get_password_status(db, auth_session_id=auth_session_id)
    check_rate_limit(PASSWORD_ATTEMPT_LIMIT, action="password_change", key=user.email)
    if status.requires_current_password and not verify_password(payload.current_password, user.password_hash):
        raise WrongPasswordError("currentPassword does not match")
    password_hash = hash_password(payload.new_password)
    with open_transaction() as db:
        access.get_user(db, auth_session_id=auth_session_id).password_hash = password_hash
        revoke_other_auth_sessions(db, db.get_one(AuthSession, auth_session_id))
