"""Sign-in by password or emailed code. An unknown email gets the same response as a known one."""

import hmac
import secrets
from datetime import timedelta

from limits import parse
from sqlmodel import col, delete, select

from app.core import task_queue
from app.core.clock import get_current_time
from app.core.database import open_transaction
from app.core.errors import UnauthorizedError
from app.core.rate_limits import check_rate_limit, reset_rate_limit
from app.core.security import hash_secret, verify_password
from app.core.templates import render_template
from app.integrations.mail import send_mail
from app.models.accounts import LoginCode
from app.schemas.auth import CodeLogin, LoginRead, PasswordLogin
from app.services.accounts.accounts import find_user_by_email
from app.services.accounts.auth_sessions import create_auth_session
from app.services.team.invitations import create_invited_account

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPT_COUNT = 5
PASSWORD_ATTEMPT_LIMIT = parse("10 per 15 minutes")
CODE_REQUEST_LIMIT = parse("5 per 30 minutes")


class WrongPasswordError(UnauthorizedError):
    code = "wrong_password"


class WrongCodeError(UnauthorizedError):
    code = "wrong_code"


def log_in_with_password(payload: PasswordLogin) -> LoginRead:
    check_rate_limit(PASSWORD_ATTEMPT_LIMIT, action="password_login", key=payload.email)
    with open_transaction() as db:
        user = find_user_by_email(db, payload.email)
    # Hashing takes about 300 ms, so it runs without a database connection.
    if not verify_password(payload.password, user.password_hash if user else None) or user is None:
        raise WrongPasswordError("email and password do not match an account")
    reset_rate_limit(PASSWORD_ATTEMPT_LIMIT, action="password_login", key=payload.email)
    with open_transaction() as db:
        return create_auth_session(db, user)


def request_login_code(email: str) -> None:
    """Leave the account lookup to the worker, so that the response time does not reveal whether email is known."""
    check_rate_limit(CODE_REQUEST_LIMIT, action="code_request", key=email)
    task_queue.send_task("send_login_code", email)


def send_login_code(email: str) -> None:
    """Replace the account's login code and mail the new one."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    with open_transaction() as db:
        user = find_user_by_email(db, email) or create_invited_account(db, email)
        if user is None:
            return
        db.refresh(user, with_for_update={"key_share": True})
        db.exec(delete(LoginCode).where(col(LoginCode.user_id) == user.id))
        expires_at = get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
        db.add(LoginCode(user_id=user.id, code_hash=hash_secret(code), expires_at=expires_at))
    body = render_template("mail/login_code.txt", code=code, lifetime_minutes=CODE_LIFETIME_MINUTES)
    send_mail(recipient=email, subject=f"{code} is your Foyer sign-in code", body=body)


def log_in_with_code(payload: CodeLogin) -> LoginRead:
    with open_transaction() as db:
        user = find_user_by_email(db, payload.email)
        login_code = user and db.exec(select(LoginCode).where(LoginCode.user_id == user.id).with_for_update()).first()
        if user and login_code and is_code_usable(login_code):
            if hmac.compare_digest(login_code.code_hash, hash_secret(payload.code)):
                db.delete(login_code)
                return create_auth_session(db, user, is_code_login=True)
            login_code.attempt_count += 1
    # Raised outside the transaction, so that attempt_count is committed.
    raise WrongCodeError("code is wrong, expired or already used")


def is_code_usable(login_code: LoginCode) -> bool:
    return login_code.expires_at > get_current_time() and login_code.attempt_count < MAX_CODE_ATTEMPT_COUNT
