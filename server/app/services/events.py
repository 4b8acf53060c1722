from uuid import UUID

from app.core.database import DatabaseSession
from app.core.realtime import get_member_room, get_workspace_room, publish_event
from app.schemas.base import EventSchema, ResourceChangeEvent


def publish_to_workspace(db: DatabaseSession, workspace_id: UUID, event: EventSchema) -> None:
    publish_event(db, event.event_name, event, room=get_workspace_room(workspace_id))


def publish_to_member(db: DatabaseSession, member_id: UUID, event: EventSchema) -> None:
    publish_event(db, event.event_name, event, room=get_member_room(member_id))


def publish_resource_change(db: DatabaseSession, workspace_id: UUID, *tags: str) -> None:
    """Make the workspace's clients refetch the routes with these OpenAPI tags."""
    publish_to_workspace(db, workspace_id, ResourceChangeEvent(tags=list(tags)))
