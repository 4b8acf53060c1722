"""Lists the customers whose latest notice did not arrive, so that staff can contact them another way."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import aliased
from sqlmodel import col, exists, or_, union_all

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.models.customers import Customer
from app.models.messages import FAILED_NOTICE_CONDITION, Message
from app.models.notices import CustomerNotice, NoticeKind, NoticeStatus, UnreachableReason
from app.models.sessions import Booking, Session
from app.schemas.base import Page
from app.schemas.notices import UnreachedCustomerRead
from app.services.pagination import PageRequest, fetch_page
from app.services.scheduling.session_queries import IS_ACTIVE_BOOKING
from app.services.scoping import is_in_workspace, select_columns_in_workspace

UNREACHED_TAG = "unreached-customers"
# Nobody needs to act when a customer who opted out gets no confirmation or reminder.
KINDS_LISTED_AFTER_OPT_OUT = (NoticeKind.MOVE, NoticeKind.CANCELLATION)


def select_unreached_customers(workspace_id: UUID, session_id: UUID | None) -> Select[Any]:
    """Select one row per customer, for their next affected session."""
    is_unreachable = (col(CustomerNotice.status) == NoticeStatus.UNREACHABLE) & or_(
        col(CustomerNotice.unreachable_reason) != UnreachableReason.OPTED_OUT,
        col(CustomerNotice.kind).in_(KINDS_LISTED_AFTER_OPT_OUT),
    )
    # Each branch has a partial index, which their disjunction could not use.
    notice_ids = select_columns_in_workspace(CustomerNotice, workspace_id, CustomerNotice.id)
    failed_ids = notice_ids.join(Message).where(is_in_workspace(Message, workspace_id), FAILED_NOTICE_CONDITION)
    unreached_ids = union_all(notice_ids.where(is_unreachable).correlate(None), failed_ids.correlate(None))
    later_notice = aliased(CustomerNotice)
    is_superseded = exists().where(
        col(later_notice.booking_id) == CustomerNotice.booking_id,
        col(later_notice.created_at) > CustomerNotice.created_at,
        col(later_notice.status) == NoticeStatus.SENT,
    )
    columns: tuple[Any, ...] = (
        Booking.customer_id,
        col(Customer.name).label("customer_name"),
        Booking.session_id,
        col(Session.title).label("session_title"),
        col(Session.start).label("session_start"),
        CustomerNotice.kind,
        CustomerNotice.unreachable_reason,
        Message.conversation_id,
    )
    statement = (
        select_columns_in_workspace(Session, workspace_id, *columns)
        .join(Booking, col(Booking.session_id) == Session.id)
        .join(Customer, col(Customer.id) == Booking.customer_id)
        .join(CustomerNotice, col(CustomerNotice.booking_id) == Booking.id)
        .outerjoin(Message, col(Message.id) == CustomerNotice.message_id)
        .where(col(Session.start) > get_current_time(), IS_ACTIVE_BOOKING, ~is_superseded)
        .where(col(CustomerNotice.id).in_(unreached_ids))
        .ext(distinct_on(col(Booking.customer_id)))
        .order_by(col(Booking.customer_id), col(Session.start), col(CustomerNotice.created_at).desc())
    )
    return statement.where(col(Session.id) == session_id) if session_id else statement


def list_unreached_customers(
    db: DatabaseSession, page: PageRequest, *, workspace_id: UUID, session_id: UUID | None = None
) -> Page[UnreachedCustomerRead]:
    """List the soonest session first."""
    unreached = select_unreached_customers(workspace_id, session_id).subquery()
    sort_columns = (unreached.c.session_start, unreached.c.customer_name, unreached.c.customer_id)
    rows, next_cursor = fetch_page(db, Select(unreached), page, sort_columns=sort_columns, descending=False)
    items = [
        UnreachedCustomerRead.model_validate(
            {**row, "reason": row["unreachable_reason"] or UnreachableReason.NOT_DELIVERED}
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
