import pytest
from sqlmodel import select

from app.integrations.meta.message_ids import normalize_message_id
from app.models.connections import Platform
from app.models.messages import Message
from app.models.webhooks import WebhookEvent
from app.services.inbound import contact_profiles
from tests.pipeline.bodies import format_time, read_example

pytestmark = pytest.mark.usefixtures("example_channels")

INSTAGRAM_RESPONSE_ID = "bmV3X2lnX2RtX2l0ZAW06MTpJR01lc3NhZA2VJRDozMDAwMDAwMDAwMDAwMDE6ODEwMDAxOjkyMDAwMQZDZD"
SECONDS_PER_DAY = 86_400


@pytest.fixture
def messenger_conversation(create_example_conversation):
    return create_example_conversation(Platform.MESSENGER)


@pytest.fixture
def instagram_conversation(create_example_conversation):
    return create_example_conversation(Platform.INSTAGRAM, contact_name=None)


def test_messenger_reply_keeps_the_highest_edit(
    messenger_conversation, create_outbound_part, receive_examples, list_thread
):
    create_outbound_part(messenger_conversation, "m_out_1")

    receive_examples("messenger_text_edit_reaction")

    quoted, reply = list_thread()
    assert (reply["body"], reply["createdAt"]) == ("Table for 4 please", format_time(200))
    assert (reply["replyTo"]["id"], quoted["reaction"]) == (quoted["id"], "❤️")


def test_empty_profile_leaves_a_fallback_name(monkeypatch, receive_examples, list_inbox):
    monkeypatch.setattr(contact_profiles, "call_graph", lambda *args, **options: {})

    receive_examples("messenger_text_edit_reaction")

    assert [conversation["displayName"] for conversation in list_inbox()] == ["Unknown customer"]


def test_messenger_attachments_are_files_a_link_and_a_placeholder(receive_examples, list_thread):
    receive_examples("messenger_attachments")

    messages = list_thread()
    kinds = [[attachment["kind"] for attachment in message["attachments"]] for message in messages]
    assert kinds == [["image", "image"], ["sticker"], [], []]
    assert messages[2]["details"]["link"] == {"title": "New opening hours", "url": "https://social.example/posts/1"}
    assert [message["kind"] for message in messages] == ["standard", "standard", "standard", "unsupported"]


def test_messenger_echo_adds_a_message_only_if_another_app_sent_it(
    messenger_conversation, create_outbound_part, receive_webhooks, list_thread, db
):
    part = create_outbound_part(messenger_conversation, body="See you on Friday")

    receive_webhooks(read_example("messenger_echoes").replace(b"local-message-0003", str(part.id).encode()))

    assert [(message["direction"], message["status"], message["body"]) for message in list_thread()] == [
        ("out", "sent", "See you on Friday"),
        ("out", "sent", "Parking is free"),
    ]
    assert db.get_one(Message, part.message_id).external_id == "m_out_2"


def test_watermarks_cover_earlier_messages_of_one_conversation(
    messenger_conversation, create_example_conversation, create_outbound_part, receive_examples, list_thread
):
    other_conversation = create_example_conversation(Platform.MESSENGER, external_thread_id="6100000000000002")
    create_outbound_part(other_conversation, "m_other", seconds=260)
    for seconds in (270, 275, 290):
        create_outbound_part(messenger_conversation, f"m_{seconds}", seconds=seconds)

    receive_examples("messenger_watermarks")

    assert [message["status"] for message in list_thread(messenger_conversation.id)] == ["read", "delivered", "sent"]
    assert [message["status"] for message in list_thread(other_conversation.id)] == ["sent"]


def test_standby_message_is_stored_and_not_answered(example_channels, receive_examples, list_thread):
    receive_examples("messenger_standby")

    assert [message["body"] for message in list_thread()] == ["Can I talk to a person?"]
    assert example_channels[Platform.MESSENGER].sent_messages == []


@pytest.mark.parametrize("error_code", [230, 9010])
def test_instagram_message_is_stored_when_the_profile_is_refused(
    error_code, example_channels, instagram_conversation, receive_examples, list_thread, owner_client
):
    channel = example_channels[Platform.INSTAGRAM]
    channel.inject_fault("error", operation="profile", code=error_code)

    receive_examples("instagram_text_reaction")

    assert [message["body"] for message in list_thread()] == ["How much is a trim?"]
    assert channel.account.faults == []
    assert {item["status"] for item in owner_client.get("/connections").json()["items"]} == {"connected"}


def test_instagram_unreact_removes_the_reaction(
    instagram_conversation, create_outbound_part, receive_examples, list_thread, published_events
):
    part = create_outbound_part(instagram_conversation, "ig_out_1")

    receive_examples("instagram_text_reaction")

    updates = [event.data["message"] for event in published_events if event.name == "message:status"]
    assert [(update["id"], update["reaction"]) for update in updates] == [
        (str(part.message_id), "❤️"),
        (str(part.message_id), None),
    ]
    assert list_thread()[0]["reaction"] is None


def test_stories_are_links_without_downloads(receive_examples, list_inbox, list_thread):
    receive_examples("instagram_story_mention_reply")

    assert [(item["kind"], item["details"]["link"]["url"], item["attachments"]) for item in list_thread()] == [
        ("storyMention", "https://cdn.example/story/1", []),
        ("storyReply", "https://cdn.example/story/2", []),
    ]
    assert list_inbox()[0]["replyWindowEndsAt"] == format_time(411 + SECONDS_PER_DAY)


def test_instagram_echo_matches_the_other_id_encoding_and_not_the_text(
    instagram_conversation, create_outbound_part, receive_examples, list_thread
):
    external_id = normalize_message_id(INSTAGRAM_RESPONSE_ID)
    create_outbound_part(instagram_conversation, external_id, seconds=440, body="A trim is 25")

    receive_examples("instagram_echo_read")

    assert [(message["direction"], message["status"]) for message in list_thread()] == [
        ("out", "read"),
        ("out", "sent"),
    ]


def test_dashboard_test_stores_nothing(receive_examples, list_inbox, db):
    receive_examples("instagram_dashboard_test")

    assert (list_inbox(), db.exec(select(WebhookEvent)).all()) == ([], [])
