import pytest
from sqlmodel import select

from app.core.database import open_transaction
from app.models.connections import Platform
from app.models.conversations import Conversation
from app.models.webhooks import ContactAlias, WebhookEvent
from app.services.inbound.contacts import erase_contact_identity, get_or_create_whatsapp_conversation
from tests.pipeline.bodies import (
    CONTACT_IDS,
    build_whatsapp_body,
    build_whatsapp_item,
    build_whatsapp_message,
    build_whatsapp_status,
    build_whatsapp_text,
)

pytestmark = pytest.mark.usefixtures("example_channels")

PHONE = CONTACT_IDS[Platform.WHATSAPP]
NEW_PHONE = "12025550199"


def build_text_from(message_id, *, phone=None, user_id=None):
    return build_whatsapp_text(message_id, "Hi", from_user_id=user_id, **{"from": phone})


@pytest.mark.parametrize(
    ("phones", "conversation_count"),
    [
        (["5215512345678", "525512345678"], 1),
        (["551133334444", "5511933334444"], 2),
        (["5491123456789", "541123456789"], 2),
    ],
    ids=["Mexican mobile", "Brazilian landline", "Argentine landline"],
)
def test_only_equivalent_phone_forms_share_a_conversation(phones, conversation_count, receive_webhooks, list_inbox):
    receive_webhooks(*(build_text_from(phone, phone=phone) for phone in phones))

    assert len(list_inbox()) == conversation_count


def test_contact_who_hides_their_phone_keeps_their_conversation(receive_webhooks, list_thread):
    receive_webhooks(
        build_text_from("wamid.1", phone=PHONE, user_id="US.1"), build_text_from("wamid.2", user_id="US.1")
    )

    assert len(list_thread()) == 2


def test_contact_who_reveals_their_phone_is_matched_to_a_customer(create_customer, receive_webhooks, list_inbox):
    customer = create_customer(phones=[f"+{PHONE}"])

    receive_webhooks(
        build_text_from("wamid.1", user_id="US.1"), build_text_from("wamid.2", phone=PHONE, user_id="US.1")
    )

    assert [(item["contactPhone"], item["customerId"]) for item in list_inbox()] == [(f"+{PHONE}", str(customer.id))]


def test_changed_number_keeps_the_conversation_and_releases_the_previous_number(receive_webhooks, list_inbox):
    change = build_whatsapp_message("wamid.2", "system", {"type": "user_changed_number", "wa_id": NEW_PHONE})
    receive_webhooks(build_text_from("wamid.1", phone=PHONE), change)

    receive_webhooks(build_text_from("wamid.3", phone=NEW_PHONE), build_text_from("wamid.4", phone=PHONE))

    assert {item["externalThreadId"]: item["unreadCount"] for item in list_inbox()} == {NEW_PHONE: 2, PHONE: 1}


def test_status_teaches_the_id_under_which_a_dialled_number_answers(
    example_channels, create_outbound_part, receive_webhooks, list_thread
):
    with open_transaction() as db:
        connection = example_channels[Platform.WHATSAPP].connection
        conversation = get_or_create_whatsapp_conversation(db, connection=connection, phone="+541123456789")
    part_id = str(create_outbound_part(conversation).id)
    status = build_whatsapp_status("wamid.1", "sent", recipient_id="5491123456789", biz_opaque_callback_data=part_id)

    receive_webhooks(status, build_text_from("wamid.2", phone="5491123456789"))

    assert [message["direction"] for message in list_thread()] == ["out", "in"]


def test_latest_profile_name_wins_in_any_arrival_order(receive_webhooks, list_inbox):
    for seconds, name in [(0, "Mira"), (20, "Mira Okafor"), (10, "M")]:
        item = build_whatsapp_item(f"wamid.{seconds}", "text", {"body": "Hi"}, seconds=seconds)
        receive_webhooks(build_whatsapp_body(item, contacts=[{"wa_id": PHONE, "profile": {"name": name}}]))

    assert list_inbox()[0]["displayName"] == "Mira Okafor"


@pytest.mark.parametrize("platform", [Platform.MESSENGER, Platform.INSTAGRAM])
def test_profile_lookup_names_the_conversation_and_its_notification(
    platform, staff_client, open_conversation, list_inbox
):
    open_conversation(platform, name="Sofia Reyes")

    [notification] = staff_client.get("/notifications").json()["items"]
    assert (list_inbox()[0]["displayName"], notification["title"]) == ("Sofia Reyes", "Sofia Reyes")


def test_instagram_username_is_matched_to_a_customer(create_customer, open_conversation, list_inbox):
    customer = create_customer(handles=[{"platform": "instagram", "external_id": "sofia.reyes"}])

    open_conversation(Platform.INSTAGRAM, name="Sofia Reyes")

    assert list_inbox()[0]["customerId"] == str(customer.id)


def test_failed_profile_lookup_is_repeated_on_the_next_message(example_channels, run_tasks, list_inbox):
    channel = example_channels[Platform.MESSENGER]
    channel.inject_fault("server_error", operation="profile")
    names = []

    for text in ("Hi", "Anyone there?"):
        channel.receive_message(text, name="Liam Walsh")
        run_tasks()
        names.append(list_inbox()[0]["displayName"])

    assert names == ["Unknown customer", "Liam Walsh"]


def test_erasure_keeps_only_the_routing_id(receive_examples):
    receive_examples("whatsapp_text", "whatsapp_reaction_removed")

    with open_transaction() as db:
        conversation = db.exec(select(Conversation)).one()
        erase_contact_identity(db, conversation)

        assert (conversation.contact_name, conversation.contact_phone, conversation.search_tokens) == (None, None, [])
        assert (db.exec(select(ContactAlias)).all(), set(db.exec(select(WebhookEvent.payload)))) == ([], {None})
        assert conversation.external_thread_id == PHONE
