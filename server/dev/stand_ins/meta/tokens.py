"""Access tokens of the form EAA.<app id>.<type>.<expiry>.<account id>-<generation>..., which need no storage."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Header

from app.core.clock import get_current_time
from dev.environment import META_APP_ID
from dev.stand_ins.meta.errors import SimulatedGraphError
from dev.stand_ins.meta.state import Account, edit_account, load_account

SYSTEM_USER = "SYSTEM_USER"
TOKEN_PATTERN = re.compile(r"EAA\.(\d+)(?:\.([A-Z_]+)\.(\d+))?((?:\.\d+-\d+)*)")


@dataclass(frozen=True)
class Grant:
    app_id: str
    accounts: list[Account]
    token_type: str
    # A Unix time, or 0 if the token never expires.
    expiry_seconds: int

    def list_accounts_of(self, node_id: str) -> list[Account]:
        """Return the granted accounts whose id or business account id is node_id; there is at least one."""
        accounts = [account for account in self.accounts if node_id in (account.id, account.business_account_id, "me")]
        if not accounts:
            raise SimulatedGraphError(100, f"Object with ID '{node_id}' cannot be loaded with this token", subcode=33)
        return accounts

    def get_account(self, node_id: str) -> Account:
        return self.list_accounts_of(node_id)[0]


def encode_accounts(accounts: Iterable[Account]) -> str:
    return "".join(f".{account.id}-{account.token_generation}" for account in accounts)


def issue_token(
    accounts: Iterable[Account], *, app_id: str = META_APP_ID, token_type: str = SYSTEM_USER, expiry_seconds: int = 0
) -> str:
    return f"EAA.{app_id}.{token_type}.{expiry_seconds}{encode_accounts(accounts)}"


def revoke_tokens(account_id: str) -> None:
    with edit_account(account_id) as account:
        account.token_generation += 1


def decode_token(token: str) -> Grant:
    match = TOKEN_PATTERN.fullmatch(token)
    if match is None:
        raise SimulatedGraphError(190, "Cannot parse access token", status=401)
    app_id, token_type, expiry_seconds, encoded_accounts = match.groups()
    accounts = [load_account(account_id) for account_id in re.findall(r"\.(\d+)-", encoded_accounts)]
    if encoded_accounts != encode_accounts(accounts):
        raise SimulatedGraphError(190, "The session has been invalidated", subcode=460, status=401)
    grant = Grant(app_id, accounts, token_type or SYSTEM_USER, int(expiry_seconds or 0))
    if 0 < grant.expiry_seconds <= get_current_time().timestamp():
        raise SimulatedGraphError(190, "The session has expired", subcode=463, status=401)
    return grant


def get_grant(authorization: Annotated[str, Header()] = "") -> Grant:
    return decode_token(authorization.removeprefix("Bearer "))


CurrentGrant = Annotated[Grant, Depends(get_grant)]
