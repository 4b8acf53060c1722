"""Parses WhatsApp's account_update webhooks, which concern every number of a business account."""

from dataclasses import dataclass
from datetime import datetime

from app.core.settings import get_settings
from app.integrations.meta.events import parse_timestamp
from app.integrations.meta.json_values import JsonObject, get_object, get_string
from app.models.connections import ErrorReason

ACCOUNT_UPDATE_FIELD = "account_update"
# The (reason, is_resolved) of each event, or of each ban state for DISABLED_UPDATE.
OUTCOMES: dict[str | None, tuple[ErrorReason, bool]] = {
    "ACCOUNT_DELETED": (ErrorReason.ACCOUNT_DELETED, False),
    "PARTNER_REMOVED": (ErrorReason.ACCESS_REMOVED, False),
    "PARTNER_APP_UNINSTALLED": (ErrorReason.ACCESS_REMOVED, False),
    "ACCOUNT_OFFBOARDED": (ErrorReason.NUMBER_OFFBOARDED, False),
    "ACCOUNT_RECONNECTED": (ErrorReason.NUMBER_OFFBOARDED, True),
    "DISABLE": (ErrorReason.ACCOUNT_DISABLED, False),
    "REINSTATE": (ErrorReason.ACCOUNT_DISABLED, True),
}


@dataclass(frozen=True)
class AccountUpdate:
    timestamp: datetime
    reason: ErrorReason
    # Whether the problem that reason names has ended.
    is_resolved: bool


def parse_account_update(payload: JsonObject, *, received_at: datetime) -> AccountUpdate | None:
    """Return None for an event that leaves the account usable, or that concerns another Meta app."""
    item = payload["item"]
    outcome_key = get_string(get_object(item, "ban_info"), "waba_ban_state") or get_string(item, "event")
    app_id = get_string(get_object(item, "waba_info"), "partner_app_id")
    if outcome_key not in OUTCOMES or app_id not in (None, get_settings().meta_app_id):
        return None
    timestamp = parse_timestamp(payload["time"], units_per_second=1, received_at=received_at)
    return AccountUpdate(timestamp, *OUTCOMES[outcome_key])
