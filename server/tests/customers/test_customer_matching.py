import pytest

from app.core.clock import get_current_time
from app.models.connections import Platform
from app.services.customers.customer_matching import find_matching_customer_id


@pytest.fixture
def match_sender(db, workspace):
    def find_with_defaults(**fields):
        defaults = {"platform": Platform.WHATSAPP, "external_id": "sender-1", "phone": None, "username": None}
        return find_matching_customer_id(db, workspace_id=workspace.id, **{**defaults, **fields})

    return find_with_defaults


def test_sender_matches_the_only_customer_with_the_phone(match_sender, customer):
    assert match_sender(phone="+6585550117") == customer.id


def test_shared_phone_matches_nobody(match_sender, create_customer):
    create_customer(name="Grace Wong")
    create_customer(name="Ethan Wong")

    assert match_sender(phone="+6585550117") is None


def test_brazilian_id_without_the_mobile_nine_matches(match_sender, create_customer):
    customer = create_customer(phones=["+5511987650001"])

    assert match_sender(phone="+551187650001") == customer.id


def test_username_matches_on_its_own_platform_only(match_sender, create_customer):
    customer = create_customer(handles=[{"platform": "instagram", "external_id": "maya.moves"}])

    assert match_sender(platform=Platform.INSTAGRAM, username="Maya.Moves") == customer.id
    assert match_sender(platform=Platform.MESSENGER, username="Maya.Moves") is None


def test_linked_conversation_resolves_a_shared_phone(match_sender, create_customer, create_conversation):
    parent = create_customer(name="Grace Wong")
    create_customer(name="Ethan Wong")
    create_conversation(external_thread_id="sender-1", customer_id=parent.id)

    assert match_sender(phone="+6585550117") == parent.id


def test_deleted_and_foreign_customers_never_match(match_sender, create_customer, other_workspace):
    create_customer(deleted_at=get_current_time())
    create_customer(workspace_id=other_workspace.id)

    assert match_sender(phone="+6585550117") is None
