import base64
import hmac
import logging
from datetime import timedelta
from functools import cache
from typing import Any

import jwt
from cryptography.fernet import Fernet
from passlib.context import CryptContext

from app.core.clock import get_current_time
from app.core.errors import UnauthorizedError
from app.core.settings import get_settings

# passlib logs a traceback because bcrypt 4.1+ has no __about__ attribute; hashing is unaffected.
logging.getLogger("passlib.handlers.bcrypt").setLevel(logging.ERROR)

# bcrypt_sha256 does not truncate passwords at 72 bytes, as plain bcrypt does.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def hash_password(password: str) -> str:
    return password_context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Compare password with password_hash. A missing hash takes the same time and returns False."""
    return password_context.verify(password, password_hash)


def derive_key(purpose: str) -> bytes:
    return hmac.digest(get_settings().secret_key.get_secret_value().encode(), purpose.encode(), "sha256")


def hash_secret(secret: str) -> str:
    """Return a keyed digest, so that a database dump does not reveal low-entropy secrets such as login codes."""
    return hmac.digest(derive_key("secret-hash"), secret.encode(), "sha256").hex()


@cache
def load_signing_key(purpose: str) -> jwt.Key:
    return jwt.Key.load(derive_key(purpose), "HS256")


def encode_token(claims: dict[str, Any], *, purpose: str, lifetime: timedelta) -> str:
    """Sign claims as a JWT that decode_token accepts only for the same purpose."""
    return jwt.encode({**claims, "exp": get_current_time() + lifetime}, load_signing_key(purpose), algorithm="HS256")


def decode_token(token: str, *, purpose: str) -> dict[str, Any]:
    try:
        return jwt.decode(token, load_signing_key(purpose), algorithms=["HS256"], options={"require": ["exp"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(f"{purpose} token is invalid or expired") from error


def create_cipher() -> Fernet:
    return Fernet(base64.urlsafe_b64encode(derive_key("encryption")))


def encrypt_secret(secret: str) -> str:
    return create_cipher().encrypt(secret.encode()).decode()


def decrypt_secret(ciphertext: str) -> str:
    return create_cipher().decrypt(ciphertext).decode()
