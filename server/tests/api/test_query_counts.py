"""The lists whose own test files do not count queries."""

from datetime import timedelta
from urllib.parse import urlencode
from uuid import uuid4

import pytest

from app.core.clock import get_current_time
from app.models.attachments import Sticker
from app.models.canned_responses import CannedResponse
from app.models.invitations import Invitation
from app.models.notices import CustomerNotice, NoticeKind, NoticeStatus, UnreachableReason
from app.models.sessions import WaitlistEntry
from app.models.workspaces import Role

PATHS = [
    "/canned-responses",
    "/connections",
    "/conversations?q=hello",
    "/customers/{customer_id}/bookings?period=upcoming",
    "/invitations",
    "/members",
    "/members/{owner_id}/roster",
    "/members/{owner_id}/sessions",
    "/notifications",
    "/open-slots?serviceId={service_id}",
    "/services",
    "/session-alerts",
    "/sessions/{session_id}",
    "/sessions/{session_id}/bookings",
    "/staff-availability?{period}",
    "/stickers",
    "/sync?{since}",
    "/unreached-customers",
]


@pytest.fixture
def session(create_session):
    return create_session(capacity=20)


@pytest.fixture
def add_team_items(owner, save_record, create_member, create_conversation, add_message):
    def add_items():
        scope = {"workspace_id": owner.workspace_id}
        invitation = {"role": Role.STAFF, "inviter_id": owner.id, "expires_at": get_current_time() + timedelta(days=1)}
        create_member()
        add_message(create_conversation(), "Hello")
        save_record(CannedResponse(**scope, title="Hours", body="We open at 8."))
        save_record(Invitation(**scope, **invitation, email=f"{uuid4().hex}@test.example"))
        save_record(Sticker(**scope, uploader_member_id=owner.id, name="Wave"))

    return add_items


@pytest.fixture
def add_schedule_items(
    owner, session, customer, save_record, create_booking, create_customer, create_session, create_service
):
    def add_items():
        scope = {"workspace_id": owner.workspace_id}
        outcome = {"status": NoticeStatus.UNREACHABLE, "unreachable_reason": UnreachableReason.NO_PHONE}
        create_service()
        create_booking(create_session(staff_ids=[owner.id]), customer)
        booking = create_booking(session, create_customer())
        save_record(CustomerNotice(**scope, **outcome, booking_id=booking.id, kind=NoticeKind.MOVE, due_at=session.end))
        save_record(WaitlistEntry(**scope, session_id=session.id, customer_id=create_customer().id))

    return add_items


@pytest.mark.parametrize("path", PATHS)
def test_query_count_does_not_grow_with_the_list(
    path, owner_client, owner, session, customer, add_team_items, add_schedule_items, count_queries
):
    url = path.format(
        customer_id=customer.id,
        owner_id=owner.id,
        service_id=session.service_ids[0],
        session_id=session.id,
        period=urlencode({"start": session.start.isoformat(), "end": session.end.isoformat()}),
        since=urlencode({"since": get_current_time().isoformat()}),
    )
    bodies, query_counts = [], []

    for _ in range(2):
        add_team_items()
        add_schedule_items()
        query_counts.append(count_queries(lambda: bodies.append(owner_client.get(url).raise_for_status().content)))

    assert len(bodies[1]) > len(bodies[0])
    assert query_counts[1] == query_counts[0]
