"""Reads sessions with their services and seat counts, in a constant number of queries."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select
from sqlmodel import and_, col, func, select

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.core.intervals import Interval
from app.models.sessions import Booking, BookingStatus, Session, SessionStatus
from app.models.workspaces import Member
from app.schemas.base import Page
from app.schemas.periods import MAX_SESSION_DURATION
from app.schemas.sessions import SessionListQuery, SessionRead, SessionUpdateEvent
from app.services.events import publish_to_workspace
from app.services.pagination import PageRequest, Row, fetch_page, fetch_rows
from app.services.scheduling.service_catalog import list_services
from app.services.scoping import get_in_workspace, select_columns_in_workspace

IS_ACTIVE_BOOKING = col(Booking.status) == BookingStatus.BOOKED
IS_SCHEDULED = col(Session.status) == SessionStatus.SCHEDULED
IS_NOT_CANCELLED = col(Session.status) != SessionStatus.CANCELLED
USED_SEAT_COUNT = (
    select(func.coalesce(func.sum(Booking.guest_count + 1), 0))
    .where(Booking.session_id == Session.id, IS_ACTIVE_BOOKING)
    .correlate(Session)
    .scalar_subquery()
)
SESSION_COLUMNS = [getattr(Session, name) for name in SessionRead.model_fields if name in Session.model_fields]
SORT_COLUMNS = [col(Session.start), col(Session.id)]


def overlaps_period(period: Interval) -> ColumnElement[bool]:
    # The lower bound on start lets the (workspace_id, start) index skip the history.
    earliest_start = period.start - MAX_SESSION_DURATION
    return and_(Session.start > earliest_start, Session.start < period.end, Session.end > period.start)


def has_staff_member(member_id: UUID) -> ColumnElement[bool]:
    return col(Session.staff_ids).contains([member_id])


def is_future_session() -> ColumnElement[bool]:
    return and_(IS_SCHEDULED, Session.start > get_current_time())


def is_later_in_series(session: Session) -> ColumnElement[bool]:
    """Match the scheduled sessions that follow session, which are none if it has no series."""
    has_series = col(Session.series_id).is_not(None)
    return and_(has_series, Session.series_id == session.series_id, Session.start > session.start, IS_SCHEDULED)


def select_sessions(workspace_id: UUID) -> Select[Any]:
    return select_columns_in_workspace(
        Session, workspace_id, *SESSION_COLUMNS, USED_SEAT_COUNT.label("used_seat_count")
    )


def build_session_reads(db: DatabaseSession, rows: Sequence[Row], *, workspace_id: UUID) -> list[SessionRead]:
    services = {service.id: service for service in list_services(db, workspace_id=workspace_id)}
    return [
        SessionRead(
            **row,
            services=[services[service_id] for service_id in row["service_ids"]],
            available_seat_count=row["capacity"] - row["used_seat_count"],
        )
        for row in rows
    ]


def list_session_reads(
    db: DatabaseSession, *conditions: ColumnElement[bool], workspace_id: UUID, limit: int | None = None
) -> list[SessionRead]:
    statement = select_sessions(workspace_id).where(*conditions).order_by(*SORT_COLUMNS).limit(limit)
    return build_session_reads(db, fetch_rows(db, statement), workspace_id=workspace_id)


def fetch_session_page(
    db: DatabaseSession, *conditions: ColumnElement[bool], workspace_id: UUID, page: PageRequest
) -> Page[SessionRead]:
    statement = select_sessions(workspace_id).where(*conditions)
    rows, next_cursor = fetch_page(db, statement, page, sort_columns=SORT_COLUMNS, descending=False)
    return Page(items=build_session_reads(db, rows, workspace_id=workspace_id), next_cursor=next_cursor)


def list_sessions(db: DatabaseSession, *, workspace_id: UUID, query: SessionListQuery) -> Page[SessionRead]:
    conditions = [overlaps_period(Interval(query.start, query.end))]
    if query.staff_id is not None:
        conditions.append(has_staff_member(query.staff_id))
    if not query.include_cancelled:
        conditions.append(IS_NOT_CANCELLED)
    return fetch_session_page(db, *conditions, workspace_id=workspace_id, page=PageRequest(query.cursor, query.limit))


def list_member_sessions(
    db: DatabaseSession, *, workspace_id: UUID, member_id: UUID, page: PageRequest
) -> Page[SessionRead]:
    """List the scheduled sessions of a member that have not started."""
    get_in_workspace(db, Member, member_id, workspace_id=workspace_id)
    conditions = (has_staff_member(member_id), is_future_session())
    return fetch_session_page(db, *conditions, workspace_id=workspace_id, page=page)


def publish_session_updates(db: DatabaseSession, sessions: Collection[Session]) -> None:
    """Publish the current state of sessions, which share one workspace. Call it after the last change."""
    if not sessions:
        return
    workspace_id = next(iter(sessions)).workspace_id
    is_changed = col(Session.id).in_([session.id for session in sessions])
    event = SessionUpdateEvent(sessions=list_session_reads(db, is_changed, workspace_id=workspace_id))
    publish_to_workspace(db, workspace_id, event)
