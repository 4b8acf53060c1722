"""PostgreSQL advisory locks, for what has no row to lock."""

import hashlib

from sqlalchemy import BigInteger, bindparam
from sqlmodel import func, select

from app.core.database import DatabaseSession

ACQUIRE_LOCK = select(func.pg_advisory_xact_lock(bindparam("key", type_=BigInteger)))


def create_lock_key(*parts: object) -> int:
    digest = hashlib.blake2b("/".join(map(str, parts)).encode(), digest_size=8).digest()
    return int.from_bytes(digest, signed=True)


def acquire_advisory_lock(db: DatabaseSession, key: int) -> None:
    """Wait for the lock and hold it until the transaction ends."""
    db.connection().execute(ACQUIRE_LOCK, {"key": key})
