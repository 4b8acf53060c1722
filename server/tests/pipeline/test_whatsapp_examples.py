import pytest
from sqlmodel import select

from app.core.database import open_transaction
from app.models.connections import Platform
from app.models.conversations import Conversation
from app.models.delivery import MessagePart
from app.models.webhooks import ContactAlias
from app.services.inbound.contacts import get_or_create_whatsapp_conversation
from app.services.inbound.receipts import confirm_part
from tests.pipeline.bodies import build_whatsapp_body, format_time, get_unix_time, read_example

pytestmark = pytest.mark.usefixtures("example_channels")

SECONDS_PER_DAY = 86_400


@pytest.fixture
def conversation(create_example_conversation):
    return create_example_conversation(Platform.WHATSAPP, contact_name="Mira Okafor")


def test_text_creates_a_conversation_with_both_ids(receive_examples, list_inbox, list_thread, db):
    receive_examples("whatsapp_text")

    [conversation], [message] = list_inbox(), list_thread()
    assert (message["body"], message["createdAt"]) == ("Olá! Is Friday at 10:00 free? 🙂", format_time(0))
    assert (conversation["displayName"], conversation["contactPhone"]) == ("Mira Okafor", "+12025550101")
    assert (conversation["unreadCount"], conversation["replyWindowEndsAt"]) == (1, format_time(SECONDS_PER_DAY))
    assert db.exec(select(ContactAlias.external_id)).all() == ["US.9000000000000001"]


def test_media_batch_is_stored_in_array_order_although_no_download_succeeds(receive_examples, list_thread):
    receive_examples("whatsapp_media_batch")

    messages = list_thread()
    attachments = [attachment for message in messages for attachment in message["attachments"]]
    assert [attachment["kind"] for attachment in attachments] == ["image", "audio", "video", "document", "sticker"]
    assert (messages[0]["body"], attachments[3]["name"]) == ("This colour", "orçamento nº 7.pdf")
    assert attachments[1]["mime"].startswith("audio/ogg")
    assert [message["replyTo"] for message in messages] == [None] * 5


def test_later_removal_wins_over_a_reaction(conversation, create_outbound_part, receive_examples, list_thread):
    create_outbound_part(conversation, "wamid.OUT_1")

    receive_examples("whatsapp_reaction_removed")

    assert [message["reaction"] for message in list_thread()] == [None]


def test_contact_without_a_phone_is_answered_by_user_id(
    example_channels, receive_examples, list_inbox, post_reply, run_tasks
):
    receive_examples("whatsapp_username_only")
    [conversation] = list_inbox()

    post_reply(conversation["id"], "We do")
    run_tasks()

    request = example_channels[Platform.WHATSAPP].sent_messages[0].request
    assert (conversation["displayName"], conversation["contactPhone"]) == ("Kai", None)
    assert (request["recipient"], "to" in request) == ("BR.9000000000000003", False)


@pytest.mark.parametrize("step", [1, -1], ids=["in order", "change first"])
def test_changed_user_id_receives_the_replies(
    step, example_channels, receive_examples, list_inbox, post_reply, run_tasks
):
    receive_examples(*["whatsapp_username_only", "whatsapp_user_id_changed"][::step])
    [conversation] = list_inbox()

    post_reply(conversation["id"], "We do")
    run_tasks()

    assert example_channels[Platform.WHATSAPP].sent_messages[0].request["recipient"] == "BR.9000000000000004"


def test_both_user_ids_reach_one_conversation_after_a_change(receive_examples, receive_webhooks, list_inbox):
    receive_examples("whatsapp_username_only", "whatsapp_user_id_changed")
    item = {"timestamp": get_unix_time(70), "type": "text", "text": {"body": "Hello"}}
    user_ids = ["BR.9000000000000004", "BR.9000000000000003"]

    receive_webhooks(build_whatsapp_body(*({**item, "id": user_id, "from_user_id": user_id} for user_id in user_ids)))

    assert [(item["externalThreadId"], item["unreadCount"]) for item in list_inbox()] == [(user_ids[0], 3)]


def test_brazilian_id_without_the_mobile_9_reaches_the_dialled_conversation(
    example_channels, receive_examples, list_thread
):
    connection = example_channels[Platform.WHATSAPP].connection
    with open_transaction() as db:
        conversation = get_or_create_whatsapp_conversation(db, connection=connection, phone="+5511987650001")

    receive_examples("whatsapp_brazil_ad_referral")

    [message] = list_thread()
    assert message["conversationId"] == str(conversation.id)
    assert message["details"]["referral"] == {"title": "January offer", "url": "https://ads.example/1"}


def test_brazilian_id_without_the_mobile_9_matches_the_customer(create_customer, receive_examples, list_inbox):
    customer = create_customer(phones=["+5511987650001"])

    receive_examples("whatsapp_brazil_ad_referral")

    assert [conversation["customerId"] for conversation in list_inbox()] == [str(customer.id)]


def test_unsupported_messages_are_placeholders_from_a_number(receive_examples, list_inbox, list_thread):
    receive_examples("whatsapp_unsupported")

    assert [conversation["displayName"] for conversation in list_inbox()] == ["+1 202-555-0104"]
    assert [message["kind"] for message in list_thread()] == ["unsupported", "unsupported"]


def test_edit_and_revoke_change_the_original_messages(receive_examples, list_thread):
    receive_examples("whatsapp_text", "whatsapp_media_batch", "whatsapp_edit_revoke")

    text, image, *other_messages = list_thread()
    assert (text["body"], text["editedAt"]) == ("Is Friday at 11:00 free?", format_time(90))
    assert (image["body"], image["attachments"], image["deletedAt"]) == ("", [], format_time(91))
    assert len(other_messages) == 4


def test_business_app_echo_is_outbound_and_opens_no_window(
    example_channels, receive_examples, run_tasks, list_inbox, list_thread
):
    receive_examples("whatsapp_business_app_echo")
    run_tasks("enqueue_due_deliveries")

    [conversation], [message] = list_inbox(), list_thread()
    assert (message["direction"], message["status"], message["body"]) == ("out", "sent", "Your order is ready")
    assert conversation["contactPhone"] == "+12025550105"
    assert (conversation["unreadCount"], conversation["replyWindowEndsAt"]) == (0, None)
    assert example_channels[Platform.WHATSAPP].sent_messages == []


def test_statuses_in_reverse_order_end_as_read(
    conversation, create_outbound_part, receive_examples, list_inbox, list_thread
):
    create_outbound_part(conversation, "wamid.OUT_1")

    receive_examples("whatsapp_status_out_of_order")

    assert (list_thread()[0]["status"], list_inbox()[0]["displayName"]) == ("read", "Mira Okafor")


def test_failed_status_is_not_reset_by_the_later_send_response(
    conversation, create_outbound_part, receive_webhooks, list_thread
):
    part = create_outbound_part(conversation)
    body = read_example("whatsapp_status_failed_before_response").replace(b"local-message-0002", str(part.id).encode())

    receive_webhooks(body)
    with open_transaction() as db:
        part = db.get_one(MessagePart, part.id)
        external_id_before_response = part.external_id
        confirm_part(db, db.get_one(Conversation, conversation.id), part, external_id="wamid.OUT_2")

    [message] = list_thread()
    assert (message["status"], message["failureCode"]) == ("failed", "reply_window_closed")
    assert (external_id_before_response, part.due_at) == ("wamid.OUT_2", None)
