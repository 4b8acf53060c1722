from app.core.database import DatabaseSession
from app.models.connections import ChannelConnection, Platform
from app.models.workspaces import Workspace
from dev.stand_ins.meta.accounts import build_connection, create_account
from dev.stand_ins.meta.state import Account


def seed_connections(db: DatabaseSession, workspace: Workspace) -> dict[Platform, ChannelConnection]:
    """Create one simulator account per platform and connect it to workspace."""
    accounts = [
        Account(id="100000000000001", platform=Platform.WHATSAPP, business_account_id="400000000000001"),
        Account(id="200000000000001", platform=Platform.MESSENGER),
        Account(id="300000000000001", platform=Platform.INSTAGRAM),
    ]
    connections = {account.platform: build_connection(create_account(account).id, workspace) for account in accounts}
    db.add_all(connections.values())
    db.flush()
    return connections
