"""The simulator refuses what Meta refuses; otherwise the adapters' tests would prove nothing."""

from datetime import timedelta

import pytest

from app.core.clock import get_current_time
from app.integrations.meta.graph import GraphError, call_graph
from app.models.connections import Platform


@pytest.fixture
def create_sender(connect_channel, create_conversation):
    """Return a channel and a function that sends text to a contact who wrote hours_ago."""

    def create_with_contact(platform, hours_ago=1):
        channel = connect_channel(platform)
        last_inbound_at = get_current_time() - timedelta(hours=hours_ago)
        contact_id = create_conversation(channel.connection, last_inbound_at=last_inbound_at).external_thread_id

        def send_text(text="Hello", **fields):
            body = {"recipient": {"id": contact_id}, "message": {"text": text}}
            if platform == Platform.WHATSAPP:
                body = {"messaging_product": "whatsapp", "to": contact_id, "text": {"body": text}}
            access_token = channel.credentials["accessToken"]
            return call_graph("POST", f"{channel.account_id}/messages", access_token=access_token, json=body | fields)

        return channel, send_text

    return create_with_contact


@pytest.mark.parametrize(
    ("platform", "longest_text"),
    [(Platform.WHATSAPP, "é" * 4096), (Platform.MESSENGER, "é" * 2000), (Platform.INSTAGRAM, "é" * 500)],
    ids=["whatsapp", "messenger", "instagram"],
)
def test_text_above_the_limit_is_refused(create_sender, platform, longest_text):
    _, send_text = create_sender(platform)
    send_text(longest_text)

    with pytest.raises(GraphError, match="code 100"):
        send_text(longest_text + "a")


def test_closed_whatsapp_window_fails_by_webhook(create_sender):
    channel, send_text = create_sender(Platform.WHATSAPP, hours_ago=25)

    send_text()

    [webhook] = channel.account.pending_webhooks
    assert webhook["entry"][0]["changes"][0]["value"]["statuses"][0]["errors"][0]["code"] == 131047
    assert channel.sent_messages == []


def test_closed_messenger_window_requires_the_human_agent_tag(create_sender):
    _, send_text = create_sender(Platform.MESSENGER, hours_ago=25)
    send_text(messaging_type="MESSAGE_TAG", tag="HUMAN_AGENT")

    with pytest.raises(GraphError, match="subcode 2018278"):
        send_text()


def test_instagram_echo_has_another_id_than_the_response(create_sender):
    channel, send_text = create_sender(Platform.INSTAGRAM)

    response_id = send_text()["message_id"]

    [webhook] = channel.account.pending_webhooks
    assert webhook["entry"][0]["messaging"][0]["message"]["mid"] != response_id


def test_whatsapp_refuses_a_gif_upload(whatsapp_channel):
    with pytest.raises(GraphError, match="code 131053"):
        call_graph(
            "POST",
            f"{whatsapp_channel.account_id}/media",
            access_token=whatsapp_channel.credentials["accessToken"],
            data={"messaging_product": "whatsapp"},
            files={"file": ("wave.gif", b"GIF89a", "image/gif")},
        )


def test_fault_fails_only_the_numbered_call(create_sender):
    channel, send_text = create_sender(Platform.WHATSAPP)
    channel.inject_fault("rate_limit", call_number=2)

    send_text("first")
    with pytest.raises(GraphError, match="HTTP 429"):
        send_text("second")
    send_text("third")

    assert [message.text for message in channel.sent_messages] == ["first", "third"]
