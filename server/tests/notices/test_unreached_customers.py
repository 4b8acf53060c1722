import pytest


@pytest.fixture
def book_customer(create_session, create_customer, schedule_actions):
    def book_new_session(**customer_fields):
        session = create_session()
        customer = create_customer(**{"name": "Maya Tan", "phones": ["+6585550117"], **customer_fields})
        schedule_actions.book_session(session, customer)
        return session

    return book_new_session


def test_customer_without_a_phone_is_listed_on_their_session_only(
    enable_notices, book_customer, schedule_actions, send_notices_after
):
    enable_notices()
    sessions = [book_customer(phones=[]), book_customer(name="Liam Walsh")]

    send_notices_after(minutes=3)

    lists = [schedule_actions.list_unreached(f"/sessions/{session.id}/unreached-customers") for session in sessions]
    assert lists == [[("Maya Tan", "confirmation", "noPhone")], []]


def test_unapproved_template_is_reported(enable_notices, book_customer, schedule_actions, send_notices_after):
    enable_notices(template_status="REJECTED")
    book_customer()

    assert send_notices_after(minutes=3) == []
    assert schedule_actions.list_unreached() == [("Maya Tan", "confirmation", "templateNotApproved")]


def test_missing_phone_is_reported_while_the_template_is_in_review(
    enable_notices, book_customer, schedule_actions, send_notices_after
):
    enable_notices(template_status="PENDING")
    book_customer(phones=[])

    send_notices_after(minutes=3)

    assert schedule_actions.list_unreached() == [("Maya Tan", "confirmation", "noPhone")]


def test_revoked_token_is_reported(
    enable_notices, book_customer, whatsapp_channel, run_tasks, schedule_actions, send_notices_after
):
    enable_notices()
    book_customer()
    whatsapp_channel.inject_fault("revoked_token")
    run_tasks("check_connections")

    send_notices_after(minutes=3)

    assert schedule_actions.list_unreached() == [("Maya Tan", "confirmation", "channelDisconnected")]


def test_opted_out_customer_gets_nothing_and_is_listed_only_for_a_change(
    enable_notices, book_customer, schedule_actions, send_notices_after
):
    enable_notices()
    session = book_customer(is_opted_out=True)
    assert (send_notices_after(minutes=3), schedule_actions.list_unreached()) == ([], [])

    schedule_actions.cancel_session(session)

    assert send_notices_after(minutes=3) == []
    assert schedule_actions.list_unreached() == [("Maya Tan", "cancellation", "optedOut")]


def test_undelivered_message_is_listed_until_a_later_one_arrives(
    enable_notices, book_customer, whatsapp_channel, run_tasks, schedule_actions, send_notices_after
):
    enable_notices()
    book_customer()
    whatsapp_channel.inject_fault("failed_status")
    send_notices_after(minutes=3)
    whatsapp_channel.deliver_webhooks()
    run_tasks()
    assert schedule_actions.list_unreached() == [("Maya Tan", "confirmation", "notDelivered")]

    send_notices_after(hours=24)

    assert schedule_actions.list_unreached() == []


def test_started_session_is_no_longer_listed(enable_notices, book_customer, schedule_actions, send_notices_after):
    enable_notices()
    book_customer(phones=[])
    send_notices_after(minutes=3)

    send_notices_after(days=2)

    assert schedule_actions.list_unreached() == []


def test_query_count_does_not_grow_with_the_list(
    enable_notices, book_customer, send_notices_after, create_client, staff, count_queries
):
    enable_notices()
    client = create_client(staff)
    empty_query_count = count_queries(lambda: client.get("/unreached-customers"))
    for _ in range(3):
        book_customer(phones=[])
    send_notices_after(minutes=3)

    assert count_queries(lambda: client.get("/unreached-customers")) == empty_query_count


def test_another_workspace_sees_nobody(
    enable_notices, book_customer, send_notices_after, create_client, other_workspace_owner
):
    enable_notices()
    session = book_customer(phones=[])
    send_notices_after(minutes=3)
    client = create_client(other_workspace_owner)

    assert client.get("/unreached-customers").json()["items"] == []
    assert client.get(f"/sessions/{session.id}/unreached-customers").status_code == 404


@pytest.mark.parametrize(("consent", "expected_message_count"), [("yes", 1), ("", 0)])
def test_existing_customer_is_confirmed_only_with_the_forms_consent(
    enable_notices,
    create_customer,
    create_session,
    booking_form,
    submit_form,
    send_notices_after,
    consent,
    expected_message_count,
):
    enable_notices()
    create_customer(name="Sofia Reyes", phones=["+6585550163"])

    submit_form(booking_form, create_session(), consent=consent)

    assert len(send_notices_after(minutes=3)) == expected_message_count


def test_list_is_paged_by_start_and_name(
    session, create_session, create_customer, schedule_actions, send_notices_after, create_client, staff
):
    later_session = create_session(session.end)
    for name, booked_session in [("Ana", later_session), ("Zoe", session), ("Ben", session)]:
        schedule_actions.book_session(booked_session, create_customer(name=name, phones=[]))
    send_notices_after(minutes=3)
    client = create_client(staff)

    first_page = client.get("/unreached-customers", params={"limit": 2}).json()
    last_page = client.get("/unreached-customers", params={"cursor": first_page["nextCursor"]}).json()

    names = [[item["customerName"] for item in page["items"]] for page in (first_page, last_page)]
    assert names == [["Ben", "Zoe"], ["Ana"]]
