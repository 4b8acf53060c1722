from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import CurrentAdmin, CurrentMember, DatabaseSession, DetachedAdmin
from app.models.connections import ChannelConnection
from app.schemas.base import Page
from app.schemas.connections import ConnectionCreate, ConnectionRead
from app.services.connections import connection_setup, connections
from app.services.scoping import get_in_workspace

router = APIRouter(prefix="/connections", tags=[connections.CONNECTIONS_TAG])


@router.get("")
def list_connections(member: CurrentMember, db: DatabaseSession) -> Page[ConnectionRead]:
    items = connections.list_connections(db, workspace_id=member.workspace_id)
    return Page(items=[ConnectionRead.model_validate(item) for item in items])


@router.post("", status_code=201)
def create_connection(payload: ConnectionCreate, member: DetachedAdmin) -> ConnectionRead:
    return connection_setup.connect_with_token(workspace_id=member.workspace_id, payload=payload)


@router.delete("/{connection_id}", status_code=204)
def disconnect_connection(connection_id: UUID, member: CurrentAdmin, db: DatabaseSession) -> None:
    connection = get_in_workspace(db, ChannelConnection, connection_id, workspace_id=member.workspace_id, lock=True)
    connections.disconnect_connection(db, connection)
