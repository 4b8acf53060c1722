from tests.scheduling import (
    edit_session,
    get_error,
    get_monday_time,
    list_sessions,
    post_booking,
    post_json,
    post_session,
)

BLOCK = {"weekday": 1, "startTime": "09:00", "endTime": "12:00", "forBooking": True, "forRostering": False}


def test_records_of_another_workspace_are_not_found(
    other_workspace_client,
    staff_client,
    staff,
    service,
    customer,
    create_customer,
    create_session,
    create_booking,
    create_roster_block,
):
    session, block = create_session(), create_roster_block(staff)
    booking = create_booking(session, customer)
    waitlist = post_json(staff_client, f"/sessions/{session.id}/waitlist", customerId=create_customer().id).json()[
        "waitlist"
    ]
    requests = [
        ("PATCH", f"/services/{service.id}", {}),
        ("GET", f"/open-slots?serviceId={service.id}", None),
        ("GET", f"/members/{staff.id}/roster", None),
        ("GET", f"/members/{staff.id}/sessions", None),
        ("POST", f"/members/{staff.id}/roster", BLOCK),
        ("PUT", f"/roster-blocks/{block.id}", BLOCK),
        ("DELETE", f"/roster-blocks/{block.id}", None),
        ("GET", f"/sessions/{session.id}", None),
        ("GET", f"/sessions/{session.id}/bookings", None),
        ("POST", f"/sessions/{session.id}/cancel", {"scope": "following"}),
        ("PATCH", f"/bookings/{booking.id}", {"guestCount": 1}),
        ("POST", f"/bookings/{booking.id}/cancel", {}),
        ("PUT", f"/bookings/{booking.id}/attendance", {"attendance": None}),
        ("POST", f"/waitlist-entries/{waitlist[0]['id']}/book", None),
        ("DELETE", f"/waitlist-entries/{waitlist[0]['id']}", None),
        ("GET", f"/customers/{customer.id}/bookings?period=past", None),
        ("GET", f"/customers/{customer.id}/booking-summary", None),
    ]

    errors = {get_error(other_workspace_client.request(method, path, json=body)) for method, path, body in requests}

    assert errors == {(404, "not_found")}


def test_ids_of_another_workspace_in_a_body_are_not_found(
    staff_client,
    other_workspace,
    other_workspace_owner,
    service,
    customer,
    create_service,
    create_customer,
    create_conversation,
    create_session,
    create_booking,
):
    other_service = create_service(workspace_id=other_workspace.id)
    other_customer = create_customer(workspace_id=other_workspace.id)
    other_session = create_session(workspace_id=other_workspace.id, service_ids=[other_service.id])
    other_booking = create_booking(other_session, other_customer)
    other_conversation = create_conversation(workspace_id=other_workspace.id)
    session = create_session()

    responses = [
        post_session(staff_client, other_service),
        post_session(staff_client, service, staffIds=[other_workspace_owner.id]),
        post_session(staff_client, service, bookings=[{"customerId": other_customer.id}]),
        edit_session(staff_client, session.id, serviceIds=[other_service.id]),
        edit_session(staff_client, session.id, staffIds=[other_workspace_owner.id]),
        edit_session(staff_client, session.id, bookingChanges={"cancel": [other_booking.id]}),
        post_booking(staff_client, session.id, other_customer),
        post_booking(staff_client, session.id, customer, conversationId=other_conversation.id),
        post_json(staff_client, f"/sessions/{session.id}/waitlist", customerId=other_customer.id),
        post_json(staff_client, f"/bookings/{create_booking(session, customer).id}/move", sessionId=other_session.id),
    ]

    assert set(map(get_error, responses)) == {(404, "not_found")}


def test_sessions_of_another_workspace_are_not_listed(other_workspace_client, create_session):
    create_session(get_monday_time("10:00"))

    assert list_sessions(other_workspace_client) == []
