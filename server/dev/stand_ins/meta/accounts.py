from app.core.security import encrypt_secret
from app.models.connections import ChannelConnection, Platform
from app.models.workspaces import Workspace
from dev.stand_ins.meta.nodes import SUBSCRIBABLE_FIELDS
from dev.stand_ins.meta.state import Account, JsonObject, edit_account, generate_id, save_account
from dev.stand_ins.meta.templates import build_sample_templates
from dev.stand_ins.meta.tokens import issue_token


def create_account(account: Account) -> Account:
    if account.platform == Platform.WHATSAPP:
        account.business_account_id = account.business_account_id or generate_id()
        account.templates = account.templates or build_sample_templates()
    save_account(account)
    return account


def build_credentials(account: Account) -> JsonObject:
    """Return the body of POST /connections."""
    return {
        "platform": account.platform,
        "externalAccountId": account.id,
        "businessAccountId": account.business_account_id,
        "accessToken": issue_token([account]),
    }


def build_connection(account_id: str, workspace: Workspace) -> ChannelConnection:
    """Subscribe the account and return its unsaved row, for when the API or the simulator is not running."""
    with edit_account(account_id) as account:
        account.subscribed_fields = SUBSCRIBABLE_FIELDS[account.platform]
    handles = {Platform.WHATSAPP: account.phone, Platform.INSTAGRAM: f"@{account.username}"}
    return ChannelConnection(
        workspace_id=workspace.id,
        platform=account.platform,
        external_account_id=account.id,
        business_account_id=account.business_account_id,
        name=account.name,
        handle=handles.get(account.platform),
        access_token_ref=encrypt_secret(issue_token([account])),
    )
