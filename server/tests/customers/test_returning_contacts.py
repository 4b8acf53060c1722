"""A conversation whose customer was deleted stays anonymous until its contact writes or is written to again."""

import pytest

from app.models.connections import Platform
from app.models.conversations import Conversation
from tests.pipeline.bodies import CONTACT_IDS, build_messaging_body, build_whatsapp_body, build_whatsapp_item

PHONE = f"+{CONTACT_IDS[Platform.WHATSAPP]}"
PROFILE = {"wa_id": CONTACT_IDS[Platform.WHATSAPP], "profile": {"name": "Maya"}}


@pytest.fixture
def create_erased_conversation(staff_client, create_customer, create_example_conversation, advance_time):
    """Delete the conversation's customer at second 900 of the examples, and advance to second 960."""

    def create_and_erase(platform=Platform.WHATSAPP):
        customer = create_customer(phones=[PHONE])
        conversation = create_example_conversation(platform, customer_id=customer.id)
        staff_client.delete(f"/customers/{customer.id}").raise_for_status()
        advance_time(seconds=60)
        return conversation

    return create_and_erase


def build_message(seconds):
    item = build_whatsapp_item("wamid.1", "text", {"body": "Hello again"}, seconds=seconds)
    return build_whatsapp_body(item, contacts=[PROFILE])


def test_contact_who_writes_again_is_an_unknown_sender(create_erased_conversation, receive_webhooks, list_inbox):
    create_erased_conversation()

    receive_webhooks(build_message(seconds=950))

    [item] = list_inbox()
    assert (item["displayName"], item["contactPhone"], item["customerId"]) == ("Maya", PHONE, None)


def test_contact_who_writes_again_is_matched_to_a_new_record(
    create_erased_conversation, create_customer, receive_webhooks, list_inbox
):
    create_erased_conversation()
    customer = create_customer(phones=[PHONE])

    receive_webhooks(build_message(seconds=950))

    assert list_inbox()[0]["customerId"] == str(customer.id)


def test_late_message_from_before_the_deletion_restores_no_details(db, create_erased_conversation, receive_webhooks):
    conversation = create_erased_conversation()

    receive_webhooks(build_message(seconds=850))

    stored = db.get_one(Conversation, conversation.id)
    assert (stored.contact_name, stored.contact_phone) == (None, None)


def test_reply_from_the_platform_app_starts_no_profile_lookup(
    create_erased_conversation, receive_webhooks, monkeypatch
):
    create_erased_conversation(Platform.MESSENGER)
    looked_up_ids = []
    monkeypatch.setattr("app.services.inbound.contact_profiles.fetch_contact_profile", looked_up_ids.append)

    receive_webhooks(build_messaging_body(seconds=950, message={"mid": "m_1", "text": "Bye", "is_echo": True}))

    assert looked_up_ids == []
