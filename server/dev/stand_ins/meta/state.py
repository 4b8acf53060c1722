"""The simulator's accounts. Each is a JSON file, so that they outlive the process and the seed can write them."""

import secrets
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from pathlib import Path
from typing import Any, Literal

from pydantic import Field

from app.core.clock import get_current_time
from app.core.settings import get_settings
from app.models.connections import Platform
from app.schemas.base import Schema
from dev.stand_ins.meta.errors import SimulatedGraphError

JsonObject = dict[str, Any]
Operation = Literal["send", "upload", "download", "profile", "template"]
FaultKind = Literal[
    "rate_limit", "server_error", "timeout", "gateway_timeout", "error", "failed_status", "revoked_token"
]

account_lock = threading.RLock()


def generate_id() -> str:
    return str(10**14 + secrets.randbelow(9 * 10**14))


class Fault(Schema):
    """Fails count calls of operation, starting with the call_number-th from now."""

    kind: FaultKind
    operation: Operation = "send"
    call_number: int = Field(default=1, ge=1)
    count: int = Field(default=1, ge=1)
    code: int | None = None
    subcode: int | None = None


class Contact(Schema):
    id: str
    name: str
    last_inbound_at: datetime | None = None


class MediaFile(Schema):
    id: str = Field(default_factory=generate_id)
    mime_type: str
    size_bytes: int
    filename: str


class SentMessage(Schema):
    """One accepted send call. text is the body, the caption or the rendered template."""

    id: str
    recipient_id: str
    type: str
    text: str = ""
    media: list[MediaFile] = Field(default_factory=list)
    request: JsonObject
    created_at: datetime = Field(default_factory=get_current_time)


class Template(Schema):
    id: str = Field(default_factory=generate_id)
    name: str
    language: str = "en"
    category: str = "UTILITY"
    parameter_format: str = "POSITIONAL"
    components: list[JsonObject]
    status: str = "APPROVED"
    created_at: datetime = Field(default_factory=get_current_time)


class Account(Schema):
    id: str = Field(default_factory=generate_id)
    platform: Platform
    name: str = "Oak Studio"
    business_account_id: str | None = None
    phone: str = "+65 6555 0100"
    is_registered: bool = True
    # Holds the webhooks of sends and the review of templates until a test releases them.
    is_manual: bool = False
    token_generation: int = 0
    subscribed_fields: list[str] = Field(default_factory=list)
    contacts: dict[str, Contact] = Field(default_factory=dict)
    media: dict[str, MediaFile] = Field(default_factory=dict)
    templates: list[Template] = Field(default_factory=list)
    faults: list[Fault] = Field(default_factory=list)
    sent_messages: list[SentMessage] = Field(default_factory=list)
    read_receipts: list[JsonObject] = Field(default_factory=list)
    pending_webhooks: list[JsonObject] = Field(default_factory=list)

    @property
    def username(self) -> str:
        return self.name.lower().replace(" ", "")


def get_state_path(filename: str) -> Path:
    directory = get_settings().storage_directory / "meta-simulator"
    directory.mkdir(parents=True, exist_ok=True)
    return directory / filename


def save_account(account: Account) -> None:
    with account_lock:
        get_state_path(f"{account.id}.json").write_text(account.model_dump_json())


def load_account(account_id: str) -> Account:
    path = get_state_path(f"{account_id}.json")
    with account_lock:
        if not account_id.isdecimal() or not path.exists():
            raise SimulatedGraphError(100, f"Object with ID '{account_id}' does not exist", subcode=33)
        return Account.model_validate_json(path.read_text())


def list_accounts() -> list[Account]:
    return [load_account(path.stem) for path in sorted(get_state_path("").glob("*.json"))]


@contextmanager
def edit_account(account_id: str) -> Iterator[Account]:
    """Yield the account under the lock, and save it unless the block raises."""
    with account_lock:
        account = load_account(account_id)
        yield account
        save_account(account)


def store_media(account: Account, content: bytes, *, mime_type: str, filename: str) -> MediaFile:
    media = MediaFile(mime_type=mime_type, size_bytes=len(content), filename=filename)
    get_state_path(f"{media.id}.bin").write_bytes(content)
    account.media[media.id] = media
    return media


def build_media_url(account: Account, media: MediaFile) -> str:
    return f"{get_settings().meta_graph_url}/media/{account.id}/{media.id}"
