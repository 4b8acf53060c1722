"""What a visitor sees of a form: never a customer, and of a session only its services, time and seats."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement
from sqlmodel import col, select

from app.core.database import DatabaseSession
from app.core.errors import NotFoundError
from app.core.wall_clock import format_local_time, format_time_of_day
from app.models.connections import ChannelConnection, ConnectionStatus, Platform
from app.models.forms import Form
from app.models.workspaces import Workspace
from app.schemas.forms import FieldType, FormField
from app.schemas.open_slots import OpenSlot
from app.services.forms.definitions import PUBLIC_PATH_PREFIX
from app.services.scheduling.open_slots import list_bookable_sessions
from app.services.scoping import is_in_workspace


@dataclass(frozen=True)
class PublicForm:
    """A copy of a form and its workspace's details, which stays readable after a rollback."""

    id: UUID
    path: str
    title: str
    description: str
    fields: list[FormField]
    active: bool
    workspace_id: UUID
    business_name: str
    country: str
    time_zone: str
    whatsapp_url: str | None

    @property
    def session_picker(self) -> FormField | None:
        return next((field for field in self.fields if field.type == FieldType.SESSION_PICKER), None)

    @property
    def time_zone_label(self) -> str:
        return f"{self.time_zone.rpartition('/')[2].replace('_', ' ')} time"

    def format_time_range(self, start: datetime, end: datetime) -> str:
        """Return "Fri 15 Jan, 9:30 – 10:30" in the workspace's time zone."""  # noqa: RUF002
        zone = ZoneInfo(self.time_zone)
        return f"{format_local_time(start, zone)} – {format_time_of_day(end, zone)}"


def find_whatsapp_url(db: DatabaseSession, workspace_id: UUID) -> str | None:
    """Return the link that opens a chat with the workspace's oldest connected number."""
    statement = select(ChannelConnection.handle).where(
        is_in_workspace(ChannelConnection, workspace_id),
        ChannelConnection.platform == Platform.WHATSAPP,
        ChannelConnection.status == ConnectionStatus.CONNECTED,
    )
    phone = db.exec(statement.order_by(col(ChannelConnection.created_at))).first()
    return f"https://wa.me/{''.join(filter(str.isdigit, phone))}" if phone else None


def get_public_form(db: DatabaseSession, slug: str) -> PublicForm:
    statement = select(Form, Workspace).join(Workspace).where(Form.public_slug == slug)
    row = db.exec(statement.where(col(Workspace.deleted_at).is_(None))).first()
    if row is None:
        raise NotFoundError("no form has this slug")
    form, workspace = row
    return PublicForm(
        id=form.id,
        path=f"{PUBLIC_PATH_PREFIX}/{slug}",
        title=form.title,
        description=form.description,
        fields=[FormField.model_validate(field) for field in form.fields],
        active=form.active,
        workspace_id=workspace.id,
        business_name=workspace.name,
        country=workspace.country,
        time_zone=workspace.time_zone,
        whatsapp_url=find_whatsapp_url(db, workspace.id),
    )


def list_offered_sessions(db: DatabaseSession, form: PublicForm, *conditions: ColumnElement[bool]) -> list[OpenSlot]:
    if form.session_picker is None:
        return []
    return list_bookable_sessions(
        db, *conditions, workspace_id=form.workspace_id, service_ids=form.session_picker.service_ids
    )
