"""Access tokens of the form EAA.<app id>.<account id>-<generation>..., which need no storage."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Header

from dev.environment import META_APP_ID
from dev.stand_ins.meta.errors import SimulatedGraphError
from dev.stand_ins.meta.state import Account, edit_account, load_account

TOKEN_PATTERN = re.compile(r"EAA\.(\d+)((?:\.\d+-\d+)*)")


@dataclass(frozen=True)
class Grant:
    app_id: str
    accounts: list[Account]

    def list_accounts_of(self, node_id: str) -> list[Account]:
        """Return the granted accounts whose id or business account id is node_id; there is at least one."""
        accounts = [account for account in self.accounts if node_id in (account.id, account.business_account_id, "me")]
        if not accounts:
            raise SimulatedGraphError(100, f"Object with ID '{node_id}' cannot be loaded with this token", subcode=33)
        return accounts

    def get_account(self, node_id: str) -> Account:
        return self.list_accounts_of(node_id)[0]


def issue_token(accounts: Iterable[Account], *, app_id: str = META_APP_ID) -> str:
    return ".".join(["EAA", app_id, *(f"{account.id}-{account.token_generation}" for account in accounts)])


def revoke_tokens(account_id: str) -> None:
    with edit_account(account_id) as account:
        account.token_generation += 1


def decode_token(token: str) -> Grant:
    match = TOKEN_PATTERN.fullmatch(token)
    if match is None:
        raise SimulatedGraphError(190, "Cannot parse access token", status=401)
    accounts = [load_account(account_id) for account_id in re.findall(r"\.(\d+)-", match[2])]
    if token != issue_token(accounts, app_id=match[1]):
        raise SimulatedGraphError(190, "The session has been invalidated", subcode=460, status=401)
    return Grant(app_id=match[1], accounts=accounts)


def get_grant(authorization: Annotated[str, Header()] = "") -> Grant:
    return decode_token(authorization.removeprefix("Bearer "))


CurrentGrant = Annotated[Grant, Depends(get_grant)]
