from collections import Counter
from functools import partial
from uuid import uuid4

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.scheduling import (
    edit_session,
    get_error,
    get_monday_time,
    get_session,
    list_sessions,
    post_booking,
    post_json,
    post_session,
    put_session,
    run_concurrently,
)


def count_results(responses):
    return Counter(map(get_error, responses))


def test_100_concurrent_requests_for_5_seats_sell_exactly_5(staff_client, create_session, create_customer):
    session = create_session(capacity=5)
    customers = [create_customer() for _ in range(100)]

    responses = run_concurrently(lambda customer: post_booking(staff_client, session.id, customer), customers)

    assert count_results(responses) == {(201, None): 5, (409, "session_full"): 95}
    assert get_session(staff_client, session.id)["usedSeatCount"] == 5


def test_concurrent_sessions_of_one_member_cannot_both_skip_the_overlap_warning(admin_client, service, instructor):
    responses = run_concurrently(lambda _: post_session(admin_client, service, staffIds=[instructor.id]), range(10))

    assert count_results(responses) == {(201, None): 1, (409, "staff_overlap"): 9}


def test_concurrent_sessions_in_one_room_cannot_both_skip_the_room_warning(staff_client, service):
    locations = ["Studio 1", "studio 1"] * 5

    responses = run_concurrently(lambda location: post_session(staff_client, service, location=location), locations)

    assert count_results(responses) == {(201, None): 1, (409, "room_conflict"): 9}


def test_concurrent_moves_into_one_room_cannot_both_skip_the_room_warning(staff_client, create_session):
    sessions = [get_session(staff_client, create_session().id) for _ in range(8)]

    responses = run_concurrently(lambda session: put_session(staff_client, session, location="Studio 1"), sessions)

    assert count_results(responses) == {(200, None): 1, (409, "room_conflict"): 7}


def test_concurrent_repeats_of_a_create_store_one_session(staff_client, service, customer):
    fields = {"clientSessionId": uuid4(), "bookings": [{"customerId": customer.id}]}

    responses = run_concurrently(lambda _: post_session(staff_client, service, **fields), range(8))

    [session] = list_sessions(staff_client)
    assert {response.json()["id"] for response in responses} == {session["id"]}


def test_concurrent_edits_of_one_version_save_once(staff_client, create_session):
    opened = get_session(staff_client, create_session().id)

    responses = run_concurrently(lambda index: put_session(staff_client, opened, title=f"Class {index}"), range(8))

    assert count_results(responses) == {(200, None): 1, (409, "version_conflict"): 7}


def test_concurrent_guest_increases_share_the_available_seats(
    staff_client, create_session, create_booking, create_customer
):
    session = create_session(capacity=10)
    paths = [f"/bookings/{create_booking(session, create_customer()).id}" for _ in range(8)]

    responses = run_concurrently(lambda path: staff_client.patch(path, json={"guestCount": 1}), paths)

    assert count_results(responses) == {(200, None): 2, (409, "session_full"): 6}


def test_concurrent_moves_in_opposite_directions_do_not_deadlock(
    staff_client, create_session, create_booking, create_customer
):
    first, second = create_session(capacity=20), create_session(capacity=20)
    moves = [
        (create_booking(source, create_customer()), target) for source, target in [(first, second), (second, first)] * 6
    ]

    responses = run_concurrently(
        lambda move: post_json(staff_client, f"/bookings/{move[0].id}/move", sessionId=move[1].id), moves
    )

    assert count_results(responses) == {(200, None): 12}


def test_concurrent_moves_of_one_booking_leave_it_in_one_session(
    staff_client, create_session, create_booking, customer
):
    booking = create_booking(create_session(get_monday_time("08:00")), customer)
    targets = [create_session(get_monday_time("10:00")) for _ in range(6)]

    responses = run_concurrently(
        lambda target: post_json(staff_client, f"/bookings/{booking.id}/move", sessionId=target.id), targets
    )

    assert count_results(responses) == {(200, None): 6}
    assert sum(session["usedSeatCount"] for session in list_sessions(staff_client)) == 1


@settings(max_examples=12)
@given(
    operations=st.lists(
        st.tuples(st.sampled_from(["book", "guests", "cancel", "resize"]), st.integers(0, 2), st.integers(0, 4)),
        min_size=4,
        max_size=10,
    )
)
def test_an_operation_succeeds_exactly_when_its_seats_fit(staff_client, create_session, create_customer, operations):
    capacity, seats, booking_ids = 5, {}, {}
    session = create_session(capacity=capacity)
    customers = [create_customer() for _ in range(3)]

    for name, index, count in operations:
        next_capacity, next_seats = capacity, {**seats, index: 1 + count}
        if name == "resize":
            next_capacity, next_seats = 1 + count, seats
            response = edit_session(staff_client, session.id, capacity=next_capacity)
        elif index not in seats:
            response = post_booking(staff_client, session.id, customers[index], guestCount=count)
            booking_ids[index] = response.json().get("id")
        elif name == "cancel":
            del next_seats[index]
            response = post_json(staff_client, f"/bookings/{booking_ids[index]}/cancel")
        else:
            response = staff_client.patch(f"/bookings/{booking_ids[index]}", json={"guestCount": count})
        assert response.is_success == (sum(next_seats.values()) <= next_capacity)
        if response.is_success:
            capacity, seats = next_capacity, next_seats

    assert get_session(staff_client, session.id)["usedSeatCount"] == sum(seats.values())


def test_concurrent_changes_to_a_series_and_its_customers_do_not_deadlock(
    admin_client, service, instructor, create_customer, create_conversation
):
    customers = [create_customer() for _ in range(6)]
    attendees = [
        {"customerId": item.id, "conversationId": create_conversation(customer_id=item.id).id} for item in customers
    ]
    fields = {"staffIds": [instructor.id], "repeat": {"count": 4}, "bookings": attendees[:3]}
    first = post_session(admin_client, service, **fields).json()
    path = f"/sessions/{first['id']}"
    requests = [
        partial(put_session, admin_client, first, start=get_monday_time("09:30"), scope="following"),
        partial(post_json, admin_client, f"/bookings/{first['bookings'][0]['id']}/cancel", scope="following"),
        *(partial(post_json, admin_client, f"{path}/series-bookings", **attendee) for attendee in attendees[3:]),
        *(partial(admin_client.delete, f"/customers/{customer.id}") for customer in customers[1:4]),
    ]

    responses = run_concurrently(lambda send_request: send_request(), requests)

    assert [response.text for response in responses if response.is_server_error] == []
