import pytest

from app.models.connections import Platform
from tests.pipeline.bodies import build_messaging_body, build_whatsapp_message, build_whatsapp_text, format_time

pytestmark = pytest.mark.usefixtures("example_channels")

SECONDS_PER_DAY = 86_400


@pytest.mark.parametrize(
    ("message_type", "content"),
    [
        ("button", {"payload": "confirm", "text": "Yes"}),
        ("interactive", {"type": "button_reply", "button_reply": {"id": "1", "title": "Yes"}}),
        ("interactive", {"type": "list_reply", "list_reply": {"id": "1", "title": "Yes"}}),
        ("interactive", {"type": "nfm_reply", "nfm_reply": {"body": "Yes", "response_json": "{}"}}),
    ],
)
def test_whatsapp_button_reply_is_its_title(message_type, content, receive_webhooks, list_thread):
    receive_webhooks(build_whatsapp_message("wamid.1", message_type, content))

    assert [(message["kind"], message["body"]) for message in list_thread()] == [("standard", "Yes")]


def test_whatsapp_location_keeps_its_coordinates_and_address(receive_webhooks, list_thread):
    location = {"latitude": 1.28, "longitude": 103.85, "name": "Oak Studio", "address": "1 Amoy Street"}

    receive_webhooks(build_whatsapp_message("wamid.1", "location", location))

    assert [(message["kind"], message["details"]["location"]) for message in list_thread()] == [("location", location)]


def test_whatsapp_contact_cards_keep_names_and_phones(receive_webhooks, list_thread):
    cards = [
        {"name": {"formatted_name": "Hana"}, "phones": [{"phone": "+65 8555 0117"}]},
        {"name": {"formatted_name": "Li"}},
    ]

    receive_webhooks(build_whatsapp_message("wamid.1", "contacts", cards))

    expected_cards = [{"name": "Hana", "phones": ["+65 8555 0117"]}, {"name": "Li", "phones": []}]
    assert list_thread()[0]["details"]["contactCards"] == expected_cards


@pytest.mark.parametrize(
    ("message_type", "content"),
    [
        ("hologram", {}),
        ("interactive", None),
        ("image", {"mime_type": "image/png"}),
        ("text", "not an object"),
        ("reaction", {}),
        ("location", {"latitude": float("inf"), "longitude": 0}),
    ],
)
def test_unknown_or_malformed_whatsapp_message_is_a_placeholder(message_type, content, receive_webhooks, list_thread):
    receive_webhooks(build_whatsapp_message("wamid.1", message_type, content))

    assert [message["kind"] for message in list_thread()] == ["unsupported"]


@pytest.mark.parametrize("context", ["not an object", {"id": 5}])
def test_malformed_context_does_not_cost_the_text(context, receive_webhooks, list_thread):
    receive_webhooks(build_whatsapp_text("wamid.1", "Hi", context=context))

    assert [message["body"] for message in list_thread()] == ["Hi"]


@pytest.mark.parametrize(
    "fields", [{"is_unsupported": True}, {"attachments": [{"type": "ephemeral"}]}, {"attachments": 1}]
)
def test_instagram_message_without_readable_content_is_a_placeholder(fields, receive_webhooks, list_thread):
    receive_webhooks(build_messaging_body(Platform.INSTAGRAM, message={"mid": "ig_1", **fields}))

    assert [message["kind"] for message in list_thread()] == ["unsupported"]


def test_unstorable_characters_are_replaced(receive_webhooks, list_thread):
    receive_webhooks(build_whatsapp_text("wamid.\x00", "a\x00b\ud83dc \\u0000"))

    assert [message["body"] for message in list_thread()] == ["a\ufffdb\ufffdc \\u0000"]


@pytest.mark.parametrize("timestamp", [None, "soon", "9" * 30, "4000000000"])
def test_unusable_timestamp_becomes_the_arrival_time(timestamp, receive_webhooks, list_thread):
    receive_webhooks(build_whatsapp_text("wamid.1", "Hi", timestamp=timestamp))

    assert list_thread()[0]["createdAt"] == format_time(900)


def test_messenger_postback_is_its_title(receive_webhooks, list_thread):
    receive_webhooks(build_messaging_body(postback={"mid": "m_1", "title": "Book a class", "payload": "BOOK"}))

    assert [message["body"] for message in list_thread()] == ["Book a class"]


def test_messenger_referral_opens_the_reply_window(receive_webhooks, list_inbox, list_thread):
    receive_webhooks(build_messaging_body(referral={"source": "ADS", "ads_context_data": {"ad_title": "Trial week"}}))

    assert list_thread()[0]["details"]["referral"]["title"] == "Trial week"
    assert list_inbox()[0]["replyWindowEndsAt"] == format_time(SECONDS_PER_DAY)


def test_messenger_reaction_extends_the_reply_window(receive_webhooks, list_inbox):
    reaction = build_messaging_body(seconds=60, reaction={"mid": "m_1", "action": "react", "emoji": "👍"})

    receive_webhooks(build_messaging_body(message={"mid": "m_1", "text": "Hi"}), reaction)

    assert list_inbox()[0]["replyWindowEndsAt"] == format_time(60 + SECONDS_PER_DAY)


def test_instagram_unsend_removes_the_text_from_the_thread_and_the_bell(receive_webhooks, list_thread, staff_client):
    receive_webhooks(build_messaging_body(Platform.INSTAGRAM, message={"mid": "ig_1", "text": "Wrong chat"}))

    receive_webhooks(build_messaging_body(Platform.INSTAGRAM, seconds=5, message={"mid": "ig_1", "is_deleted": True}))

    assert [(message["body"], message["deletedAt"]) for message in list_thread()] == [("", format_time(5))]
    assert staff_client.get("/notifications").json()["items"] == []


def test_unsend_of_a_long_message_removes_it_from_the_bell(receive_webhooks, staff_client):
    receive_webhooks(build_whatsapp_text("wamid.1", "Wrong chat. " * 30))

    receive_webhooks(build_whatsapp_message("wamid.2", "revoke", {"original_message_id": "wamid.1"}, seconds=5))

    assert staff_client.get("/notifications").json()["items"] == []


def test_edit_replaces_the_text_in_the_bell(receive_webhooks, staff_client):
    receive_webhooks(build_whatsapp_text("wamid.1", "My PIN is 1234"))
    edit = {"original_message_id": "wamid.1", "message": {"type": "text", "text": {"body": "Hello"}}}

    receive_webhooks(build_whatsapp_message("wamid.2", "edit", edit, seconds=5))

    assert [item["text"] for item in staff_client.get("/notifications").json()["items"]] == ["Hello"]
