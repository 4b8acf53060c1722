import pytest

from app.models.connections import Platform
from tests.pipeline.bodies import CONTACT_IDS, build_whatsapp_message, build_whatsapp_status, build_whatsapp_text

pytestmark = pytest.mark.usefixtures("example_channels")

PHONE = CONTACT_IDS[Platform.WHATSAPP]
NEW_PHONE = "12025550199"


def build_text(body, *, phone=None, user_id=None, seconds=0):
    return build_whatsapp_text(f"wamid.{body}", body, seconds=seconds, from_user_id=user_id, **{"from": phone})


BY_USER_ID = build_text("by-user-id", user_id="US.1")
BY_PHONE = build_text("by-phone", phone=PHONE)
BY_BOTH = build_text("by-both", phone=PHONE, user_id="US.1", seconds=10)
CHANGE = {"type": "user_changed_user_id", "wa_id": NEW_PHONE, "user_id": "US.2", "previous_user_id": "US.1"}
LATE_NUMBER_CHANGE = [
    BY_BOTH,
    build_text("by-new-number", phone=NEW_PHONE, user_id="US.2", seconds=30),
    build_whatsapp_message("wamid.change", "system", CHANGE, seconds=20),
]


@pytest.fixture
def list_entries(list_inbox, list_thread):
    """Return the messages of one direction, by the id that replies in their conversation are addressed to."""

    def list_by_routing_id(direction):
        return {
            item["externalThreadId"]: [
                entry["body"] for entry in list_thread(item["id"]) if entry["direction"] == direction
            ]
            for item in list_inbox()
        }

    return list_by_routing_id


def test_later_messages_under_either_id_arrive_in_one_conversation(receive_webhooks, list_entries):
    receive_webhooks(BY_USER_ID, BY_PHONE, BY_BOTH, build_text("later", phone=PHONE, seconds=20))

    assert list_entries("in") == {"US.1": ["by-user-id", "by-both", "later"], PHONE: ["by-phone"]}


def test_each_conversation_gets_one_note_that_says_where_messages_arrive(receive_webhooks, list_entries):
    receive_webhooks(BY_USER_ID, BY_PHONE, BY_BOTH, build_text("later", phone=PHONE, user_id="US.1", seconds=20))

    last_words = {key: [note.split()[-1] for note in notes] for key, notes in list_entries("internal").items()}
    assert last_words == {"US.1": ["here."], PHONE: ["there."]}


def test_both_conversations_get_the_customer(create_customer, receive_webhooks, list_inbox):
    customer = create_customer(phones=[f"+{PHONE}"])

    receive_webhooks(BY_USER_ID, BY_PHONE, BY_BOTH)

    assert [item["customerId"] for item in list_inbox()] == [str(customer.id)] * 2


def test_message_in_the_previous_conversation_can_be_unsent(receive_webhooks, list_entries):
    unsend = build_whatsapp_message("wamid.x", "revoke", {"original_message_id": "wamid.by-phone"}, from_user_id="US.1")

    receive_webhooks(BY_USER_ID, BY_PHONE, BY_BOTH, unsend)

    assert list_entries("in")[PHONE] == [""]


def test_answer_to_a_dialled_number_arrives_beside_the_message_that_it_answers(
    create_example_conversation, create_outbound_part, receive_webhooks, list_entries
):
    part = create_outbound_part(create_example_conversation(Platform.WHATSAPP, last_inbound_at=None))
    status = build_whatsapp_status("wamid.1", "sent", recipient_user_id="US.1", biz_opaque_callback_data=str(part.id))

    receive_webhooks(BY_USER_ID, status, BY_BOTH)

    assert list_entries("in") == {"US.1": ["by-user-id"], PHONE: ["by-both"]}


def test_previous_owner_of_a_number_is_not_linked(receive_webhooks, list_entries):
    receive_webhooks(BY_USER_ID, build_text("previous-owner", phone=PHONE, user_id="US.9"), BY_BOTH)

    assert list_entries("internal") == {"US.1": [], PHONE: []}


def test_late_number_change_addresses_both_conversations_to_the_new_identity(receive_webhooks, list_entries):
    receive_webhooks(*LATE_NUMBER_CHANGE, build_text("later", phone=NEW_PHONE, user_id="US.2", seconds=40))

    assert list_entries("in") == {"US.2": ["by-both"], NEW_PHONE: ["by-new-number", "later"]}


def test_late_number_change_releases_the_previous_number(receive_webhooks, list_entries):
    receive_webhooks(*LATE_NUMBER_CHANGE, build_text("next-owner", phone=PHONE, user_id="US.9", seconds=40))

    assert list_entries("in")[PHONE] == ["next-owner"]


def test_number_change_releases_the_number_of_a_linked_conversation(receive_webhooks, list_entries):
    change = build_whatsapp_message("wamid.change", "system", CHANGE, seconds=20)
    next_owner_text = build_text("next-owner", phone=PHONE, user_id="US.9", seconds=40)

    receive_webhooks(BY_USER_ID, BY_PHONE, BY_BOTH, change, next_owner_text)

    assert list_entries("in") == {NEW_PHONE: ["by-user-id", "by-both"], "US.2": ["by-phone"], PHONE: ["next-owner"]}
