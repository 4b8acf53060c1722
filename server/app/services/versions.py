"""Optimistic concurrency: an editor sends back the version that it read, and each save increments the stored one."""

from typing import Protocol
from uuid import UUID

from app.core.errors import ConflictError


class VersionedRecord(Protocol):
    id: UUID
    version: int


class VersionConflictError(ConflictError):
    code = "version_conflict"


def check_version(record: VersionedRecord, expected_version: int) -> None:
    """Raise VersionConflictError unless record is at expected_version. The caller holds the record's row lock."""
    if record.version != expected_version:
        name = type(record).__name__
        raise VersionConflictError(f"version is {expected_version}, but {name} {record.id} is at {record.version}")


def increment_version(record: VersionedRecord, expected_version: int | None) -> None:
    """Record a change, after check_version unless expected_version is None. The caller holds the record's row lock."""
    if expected_version is not None:
        check_version(record, expected_version)
    record.version += 1
