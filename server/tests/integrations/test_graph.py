import socket

import httpx
import pytest

from app.integrations.meta.graph import GraphError, GraphOutcomeUnknownError, GraphUnreachableError, call_graph
from app.models.connections import Platform
from app.services.connections.connections import get_access_token


@pytest.fixture
def send_text(create_conversation):
    def send_to_new_contact(channel):
        contact_id = create_conversation(connection=channel.connection).external_thread_id
        body = {"recipient": {"id": contact_id}, "message": {"text": "Hello"}}
        if channel.connection.platform == Platform.WHATSAPP:
            body = {"messaging_product": "whatsapp", "to": contact_id, "type": "text", "text": {"body": "Hello"}}
        access_token = get_access_token(channel.connection)
        return call_graph("POST", f"{channel.account_id}/messages", access_token=access_token, json=body)

    return send_to_new_contact


@pytest.mark.parametrize("platform", Platform)
def test_accepted_call_reaches_the_customer(connect_channel, send_text, platform):
    channel = connect_channel(platform)

    send_text(channel)

    assert [message.text for message in channel.sent_messages] == ["Hello"]


@pytest.mark.parametrize(
    ("fault", "is_retryable", "requires_reconnection"),
    [
        ({"kind": "rate_limit"}, True, False),
        ({"kind": "server_error"}, True, False),
        ({"kind": "revoked_token"}, False, True),
        ({"kind": "error", "code": 10}, False, True),
        ({"kind": "error", "code": 10, "subcode": 2018278}, False, False),
        ({"kind": "error", "code": 200, "subcode": 2534041}, False, True),
        ({"kind": "error", "code": 551}, False, False),
    ],
)
def test_refusal_is_classified(connect_channel, send_text, fault, is_retryable, requires_reconnection):
    channel = connect_channel(Platform.MESSENGER)
    channel.inject_fault(**fault)

    with pytest.raises(GraphError) as raised:
        send_text(channel)

    assert (raised.value.is_retryable, raised.value.requires_reconnection) == (is_retryable, requires_reconnection)


@pytest.mark.parametrize(
    "fault", [{"kind": "timeout"}, {"kind": "gateway_timeout"}, {"kind": "error", "code": 1, "subcode": 1357046}]
)
def test_call_that_may_have_succeeded_has_an_unknown_outcome(whatsapp_channel, send_text, override_settings, fault):
    override_settings(meta_timeout_seconds=0.5)
    whatsapp_channel.inject_fault(**fault)

    with pytest.raises(GraphOutcomeUnknownError):
        send_text(whatsapp_channel)


def test_refused_connection_is_certainly_not_received(override_settings):
    with socket.socket() as idle_socket:
        idle_socket.bind(("127.0.0.1", 0))
        override_settings(meta_graph_url=f"http://127.0.0.1:{idle_socket.getsockname()[1]}")

        with pytest.raises(GraphUnreachableError):
            call_graph("GET", "app", access_token="token")


def test_refusal_that_quotes_the_token_does_not_disclose_it(monkeypatch):
    body = {"error": {"message": "Malformed access token EAAG123", "code": 190}}
    client = httpx.Client(transport=httpx.MockTransport(lambda request: httpx.Response(400, json=body)))
    monkeypatch.setattr("app.integrations.meta.graph.get_http_client", lambda: client)

    with pytest.raises(GraphError, match=r"Malformed access token \(omitted\)$"):
        call_graph("GET", "app", access_token="EAAG123")
