from uuid import uuid4

import pytest

from app.models.connections import Platform

FOLLOW_UP_TEXT = "Hi Maya, sorry we missed you. Do you still need help with Friday? Reply here and we will pick it up."
PHONE = "+6585550117"


def build_payload(name="follow_up", **values):
    values = values or {"body_1": "Maya", "body_2": "Friday"}
    items = [{"key": key, "text": text} for key, text in values.items()]
    return {"clientMessageId": str(uuid4()), "name": name, "language": "en", "values": items}


@pytest.fixture
def send_path(create_conversation, whatsapp_channel):
    conversation = create_conversation(connection=whatsapp_channel.connection, last_inbound_at=None)
    return f"/conversations/{conversation.id}/template-messages"


@pytest.fixture
def start_conversation(staff_client, whatsapp_channel):
    def post_first_message(customer, **fields):
        payload = {**build_payload(), "connectionId": str(whatsapp_channel.connection.id), "phone": PHONE, **fields}
        return staff_client.post(f"/customers/{customer.id}/template-messages", json=payload)

    return post_first_message


def test_approved_templates_are_listed_in_pages(staff_client, whatsapp_channel):
    path = f"/connections/{whatsapp_channel.connection.id}/templates"

    first_page = staff_client.get(path, params={"limit": 3}).json()
    last_page = staff_client.get(path, params={"limit": 3, "cursor": first_page["nextCursor"]}).json()

    names = [item["name"] for item in first_page["items"] + last_page["items"]]
    assert (names, last_page["nextCursor"]) == (
        ["follow_up", "spot_available", "say_hello", "invoice_ready", "timetable"],
        None,
    )


def test_invalid_cursor_is_refused(staff_client, whatsapp_channel):
    path = f"/connections/{whatsapp_channel.connection.id}/templates"

    assert staff_client.get(path, params={"cursor": "invalid"}).status_code == 422


def test_listing_with_a_revoked_token_sets_the_error_status(staff_client, whatsapp_channel):
    whatsapp_channel.inject_fault("revoked_token")

    response = staff_client.get(f"/connections/{whatsapp_channel.connection.id}/templates")

    assert response.json()["code"] == "meta_token_rejected"
    assert staff_client.get("/connections").json()["items"][0]["status"] == "error"


def test_outage_of_meta_is_reported_as_unavailable(staff_client, whatsapp_channel):
    whatsapp_channel.inject_fault("server_error", operation="template")

    response = staff_client.get(f"/connections/{whatsapp_channel.connection.id}/templates")

    assert (response.status_code, response.json()["code"]) == (503, "meta_unavailable")


def test_only_whatsapp_has_templates(staff_client, connect_channel):
    connection = connect_channel(Platform.MESSENGER).connection

    assert staff_client.get(f"/connections/{connection.id}/templates").json()["code"] == "not_whatsapp"


def test_template_is_delivered_outside_the_reply_window(staff_client, whatsapp_channel, send_path, run_tasks):
    message = staff_client.post(send_path, json=build_payload()).json()
    run_tasks()

    assert (message["kind"], message["body"]) == ("template", FOLLOW_UP_TEXT)
    assert [(item.type, item.text) for item in whatsapp_channel.sent_messages] == [("template", FOLLOW_UP_TEXT)]


def test_named_and_header_parameters_are_delivered_on_one_line(staff_client, whatsapp_channel, send_path, run_tasks):
    payload = build_payload(
        "spot_available", header_day="Friday", body_first_name="Maya", body_class_name="Mat\n\tYoga"
    )

    staff_client.post(send_path, json=payload)
    run_tasks()

    expected_text = "Good news for Friday\n\nHi Maya, a spot has opened in Mat Yoga. Would you like it?"
    assert whatsapp_channel.sent_messages[0].text == expected_text


def test_link_button_is_delivered_and_shown_with_its_url(staff_client, whatsapp_channel, send_path, run_tasks):
    message = staff_client.post(send_path, json=build_payload("invoice_ready", body_1="Maya", button_0="A 17")).json()
    run_tasks()

    assert message["body"].endswith("Pay now: https://oak.example/pay/A%2017")
    assert len(whatsapp_channel.sent_messages) == 1


def test_repeated_request_succeeds_during_an_outage_of_meta(staff_client, whatsapp_channel, send_path):
    payload = build_payload()
    message = staff_client.post(send_path, json=payload).json()
    whatsapp_channel.inject_fault("server_error", operation="template")

    assert staff_client.post(send_path, json=payload).json() == message


def test_repeated_request_sends_once(staff_client, whatsapp_channel, send_path, run_tasks):
    payload = build_payload()

    message_ids = {staff_client.post(send_path, json=payload).json()["id"] for _ in range(2)}
    run_tasks()

    assert (len(message_ids), len(whatsapp_channel.sent_messages)) == (1, 1)


@pytest.mark.parametrize(
    ("payload", "expected_code"),
    [
        (build_payload(body_1="Maya"), "validation_failed"),
        (build_payload(body_1="Maya", body_2=" "), "validation_failed"),
        (build_payload(body_1="a" * 500, body_2="b" * 500), "template_too_long"),
        (build_payload("new_term"), "template_unavailable"),
        (build_payload("invoice_ready", body_1="Maya"), "validation_failed"),
        (build_payload("timetable"), "template_unavailable"),
        (build_payload("follow"), "template_unavailable"),
    ],
)
def test_invalid_template_request_is_refused(staff_client, send_path, payload, expected_code):
    assert staff_client.post(send_path, json=payload).json()["code"] == expected_code


def test_first_message_creates_a_linked_conversation(
    staff_client, whatsapp_channel, create_customer, start_conversation, run_tasks
):
    customer = create_customer(phones=[PHONE])

    message = start_conversation(customer).json()
    run_tasks()

    assert staff_client.get(f"/conversations/{message['conversationId']}").json()["customerId"] == str(customer.id)
    assert whatsapp_channel.sent_messages[0].recipient_id == PHONE.removeprefix("+")


def test_first_message_reuses_the_conversation_of_the_phone(create_customer, start_conversation):
    parent, child = create_customer(phones=[PHONE]), create_customer(name="Kai Tan", phones=[PHONE])

    conversation_ids = {start_conversation(customer).json()["conversationId"] for customer in (parent, child)}

    assert len(conversation_ids) == 1


@pytest.mark.parametrize(
    ("dialled_phone", "wa_id"),
    [("+5511987654321", "551187654321"), ("+525512345678", "5215512345678")],
    ids=["Brazil", "Mexico"],
)
def test_answer_from_another_form_of_the_dialled_phone_joins_the_conversation(
    whatsapp_channel, create_customer, start_conversation, run_tasks, list_thread, dialled_phone, wa_id
):
    start_conversation(create_customer(phones=[dialled_phone]), phone=dialled_phone)

    whatsapp_channel.receive_message("Yes please", phone=f"+{wa_id}")
    run_tasks()

    assert sorted(message["direction"] for message in list_thread()) == ["in", "out"]


def test_first_message_takes_over_the_conversation_of_a_deleted_customer(
    staff_client, create_customer, start_conversation
):
    deleted_customer = create_customer(phones=[PHONE])
    path = f"/conversations/{start_conversation(deleted_customer).json()['conversationId']}"
    staff_client.delete(f"/customers/{deleted_customer.id}")
    customer = create_customer(name="Kai Tan", phones=[PHONE])

    start_conversation(customer)

    conversation = staff_client.get(path).json()
    assert (conversation["customerId"], conversation["contactPhone"]) == (str(customer.id), PHONE)


def test_first_message_requires_a_phone_of_the_customer(create_customer, start_conversation):
    assert list(start_conversation(create_customer(phones=[])).json()["fieldErrors"]) == ["phone"]


def test_records_of_another_workspace_are_not_found(
    other_workspace_client, other_workspace, connect_channel, create_customer, start_conversation, send_path
):
    other_connection_id = str(connect_channel(workspace=other_workspace).connection.id)
    other_customer = create_customer(phones=[PHONE], workspace_id=other_workspace.id)

    assert other_workspace_client.post(send_path, json=build_payload()).status_code == 404
    assert start_conversation(other_customer).status_code == 404
    assert start_conversation(create_customer(phones=[PHONE]), connectionId=other_connection_id).status_code == 404
