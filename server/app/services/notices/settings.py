"""Turns notices on and off, and keeps their templates submitted to Meta."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, update

from app.core.database import DatabaseSession, open_transaction
from app.integrations.meta import templates
from app.models.connections import ChannelConnection
from app.models.notices import DEFAULT_REMINDER_LEAD_HOURS, NoticeKind, NoticeSettings
from app.schemas.notices import NoticeSettingsRead, NoticeSettingsUpdate, NoticeTemplateRead, TemplateStatus
from app.services.connections.connection_checks import use_access_token
from app.services.connections.templates import get_whatsapp_connection
from app.services.events import publish_resource_change
from app.services.notices import wording
from app.services.notices.queue import find_settings
from app.services.team.workspaces import get_workspace

SETTINGS_TAG = "notice-settings"
# Meta's other statuses (paused, disabled, over a limit) all mean that sending has stopped.
TEMPLATE_STATUSES: dict[str | None, TemplateStatus] = {
    None: "notSubmitted",
    "PENDING": "pending",
    "IN_APPEAL": "pending",
    "APPROVED": "approved",
    "REJECTED": "rejected",
}


def get_settings_read(db: DatabaseSession, workspace_id: UUID) -> NoticeSettingsRead:
    settings = find_settings(db, workspace_id)
    statuses = settings.template_statuses if settings else {}
    example_values = wording.build_example_values(get_workspace(db, workspace_id).name)
    return NoticeSettingsRead(
        connection_id=settings.connection_id if settings else None,
        enabled_kinds=[NoticeKind(kind) for kind in settings.enabled_kinds] if settings else [],
        reminder_lead_hours=settings.reminder_lead_hours if settings else DEFAULT_REMINDER_LEAD_HOURS,
        templates=[
            NoticeTemplateRead(
                kind=kind,
                status=TEMPLATE_STATUSES.get(statuses.get(kind), "paused"),
                example_text=template.render_text(example_values),
            )
            for kind, template in wording.TEMPLATES.items()
        ],
    )


def synchronize_templates(connection: ChannelConnection, kinds: Collection[str]) -> dict[str, str]:
    """Submit the templates of kinds that the account lacks. Return Meta's status for each kind that has a template."""
    account_id = str(connection.business_account_id)
    example_values = list(wording.build_example_values(connection.name).values())
    statuses: dict[str, str] = {}
    with use_access_token(connection) as access_token:
        matches = templates.search_templates(account_id, access_token=access_token, name=wording.TEMPLATE_PREFIX)
        stored_statuses = {(item.name, item.language): item.status for item in matches}
        for kind, template in wording.TEMPLATES.items():
            if status := stored_statuses.get((template.name, template.language)):
                statuses[kind] = status
            elif kind in kinds:
                statuses[kind] = templates.create_template(
                    account_id, template, access_token=access_token, example_values=example_values
                )
    return statuses


def update_settings(workspace_id: UUID, payload: NoticeSettingsUpdate) -> NoticeSettingsRead:
    """Save payload. Meta is called only to turn something on, so turning off works while it is unavailable."""
    with open_transaction() as db:
        connection = get_whatsapp_connection(db, payload.connection_id, workspace_id=workspace_id)
        settings = find_settings(db, workspace_id)
    values = {**payload.model_dump(), "enabled_kinds": sorted(set(payload.enabled_kinds))}
    if not settings or settings.connection_id != connection.id or {*payload.enabled_kinds} - {*settings.enabled_kinds}:
        values["template_statuses"] = synchronize_templates(connection, payload.enabled_kinds)
    statement = insert(NoticeSettings).values(workspace_id=workspace_id, **values)
    with open_transaction() as db:
        db.exec(statement.on_conflict_do_update(index_elements=["workspace_id"], set_=values))
        publish_resource_change(db, workspace_id, SETTINGS_TAG)
        return get_settings_read(db, workspace_id)


def refresh_template_statuses(workspace_id: UUID) -> None:
    with open_transaction() as db:
        settings = find_settings(db, workspace_id)
        if settings is None:
            return
        connection = db.get_one(ChannelConnection, settings.connection_id)
    statuses = synchronize_templates(connection, settings.enabled_kinds)
    if statuses == settings.template_statuses:
        return
    statement = update(NoticeSettings).where(col(NoticeSettings.connection_id) == connection.id)
    with open_transaction() as db:
        db.exec(statement.values(template_statuses=statuses))
        publish_resource_change(db, workspace_id, SETTINGS_TAG)
