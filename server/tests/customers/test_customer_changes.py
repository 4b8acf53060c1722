from datetime import timedelta

import pytest
from sqlalchemy import Text, cast, literal_column, select
from sqlmodel import SQLModel

from app.core.clock import get_current_time


def get_conversation(client, conversation):
    return client.get(f"/conversations/{conversation.id}").json()


def search_conversation_ids(client, query):
    return [item["id"] for item in client.get("/conversations", params={"q": query}).json()["items"]]


def list_tables_containing(db, text):
    return [
        name
        for name, table in SQLModel.metadata.tables.items()
        if db.scalar(select(1).select_from(table).where(cast(literal_column(name), Text).icontains(text)))
    ]


@pytest.fixture
def book_in_parent_conversation(staff_client, create_conversation, create_session):
    def post_booking(customer):
        booking = {"customerId": str(customer.id), "conversationId": str(create_conversation(contact_name="Parent").id)}
        staff_client.post(f"/sessions/{create_session().id}/bookings", json=booking).raise_for_status()

    return post_booking


def test_unknown_sender_becomes_a_customer(staff_client, conversation):
    payload = {"name": "Maya Tan-Lee", "conversationId": str(conversation.id)}

    customer_id = staff_client.post("/customers", json=payload).json()["id"]

    linked = get_conversation(staff_client, conversation)
    assert (linked["customerId"], linked["displayName"]) == (customer_id, "Maya Tan-Lee")


def test_conversation_of_another_workspace_cannot_be_linked(other_workspace_client, conversation):
    response = other_workspace_client.post("/customers", json={"name": "Eve", "conversationId": str(conversation.id)})

    assert (response.status_code, other_workspace_client.get("/customers/count").json()["count"]) == (404, 0)


def test_rename_updates_conversation_names_and_search(staff_client, customer, create_conversation, published_events):
    conversation = create_conversation(customer_id=customer.id, contact_name=None)
    staff_client.patch(f"/customers/{customer.id}", json={"name": "Maya Koh"})

    staff_client.patch(f"/customers/{customer.id}", json={"name": "Maya Lee"})

    updates = [event.data["conversation"] for event in published_events if event.name == "conversation:update"]
    assert updates[-1]["displayName"] == "Maya Lee"
    assert [search_conversation_ids(staff_client, query) for query in ("lee", "koh")] == [[str(conversation.id)], []]


def test_deletion_keeps_messages_as_unknown_customer(staff_client, customer, create_conversation, add_message):
    conversation = create_conversation(customer_id=customer.id, contact_phone="+6585550117")
    add_message(conversation, "Any slots Friday?")

    staff_client.delete(f"/customers/{customer.id}")

    messages = staff_client.get(f"/conversations/{conversation.id}/messages").json()["items"]
    assert [message["body"] for message in messages] == ["Any slots Friday?"]
    assert get_conversation(staff_client, conversation)["displayName"] == "Unknown customer"


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_deleted_customer_is_not_found(staff_client, customer, method):
    staff_client.delete(f"/customers/{customer.id}")

    assert staff_client.request(method, f"/customers/{customer.id}", json={}).status_code == 404


def test_deletion_leaves_no_copy_of_the_details_in_any_table(
    db,
    staff_client,
    owner,
    create_customer,
    create_conversation,
    book_in_parent_conversation,
    create_form,
    submit_form,
    add_message,
):
    handles = [{"platform": "instagram", "external_id": "quixley.moves"}]
    customer = create_customer(name="Quixley Tan", tags=["Quixley tag"], notes="Quixley note", handles=handles)
    conversation = create_conversation(contact_name="Quixley", contact_phone="+6585550117", contact_username="quixley")
    add_message(conversation, "Hello")
    staff_client.patch(f"/conversations/{conversation.id}", json={"customerId": str(customer.id)})
    book_in_parent_conversation(customer)
    form = create_form({"key": "goal", "label": "Goal", "type": "text"})
    submit_form(form, answers={"goal": "Quixley answer"}, name="Quixley Tan", phone="8555 0117")
    expected_tables = {"conversations", "customers", "form_submissions", "messages", "notifications"}
    assert set(list_tables_containing(db, "quixley")) == expected_tables

    staff_client.delete(f"/customers/{customer.id}")

    assert list_tables_containing(db, "quixley") + list_tables_containing(db, "85550117") == []


def test_deletion_erases_a_former_name(db, staff_client, create_customer, book_in_parent_conversation):
    customer = create_customer(name="Quixley Tan")
    book_in_parent_conversation(customer)
    staff_client.patch(f"/customers/{customer.id}", json={"name": "Maya Tan"})

    staff_client.delete(f"/customers/{customer.id}")

    assert list_tables_containing(db, "quixley") == []


def test_deletion_erases_the_name_of_a_merged_duplicate(
    db, admin_client, customer, create_customer, book_in_parent_conversation
):
    duplicate = create_customer(name="Quixley Tan")
    book_in_parent_conversation(duplicate)
    admin_client.post(f"/customers/{customer.id}/merge", json={"duplicateId": str(duplicate.id)})

    admin_client.delete(f"/customers/{customer.id}")

    assert list_tables_containing(db, "quixley") == []


def test_deletion_cancels_only_future_bookings(db, staff_client, customer, create_session, create_booking):
    sessions = [create_session(), create_session(start=get_current_time() - timedelta(days=1))]
    bookings = [create_booking(session, customer) for session in sessions]

    staff_client.delete(f"/customers/{customer.id}")

    assert [db.get(type(booking), booking.id).status for booking in bookings] == ["cancelled", "booked"]


def test_customer_of_another_workspace_cannot_be_deleted(other_workspace_client, customer):
    assert other_workspace_client.delete(f"/customers/{customer.id}").status_code == 404


def test_deletion_cancels_a_scheduled_message(
    staff_client, customer, create_conversation, whatsapp_channel, run_tasks, time_machine
):
    conversation = create_conversation(whatsapp_channel.connection, customer_id=customer.id)
    send_time = get_current_time() + timedelta(hours=1)
    message = {"body": "See you soon", "scheduledAt": send_time.isoformat()}
    staff_client.post(f"/conversations/{conversation.id}/messages", json=message).raise_for_status()

    staff_client.delete(f"/customers/{customer.id}")

    time_machine.move_to(send_time + timedelta(minutes=1))
    run_tasks("enqueue_due_deliveries")
    assert whatsapp_channel.sent_messages == []
