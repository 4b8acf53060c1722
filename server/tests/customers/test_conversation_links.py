"""A customer who gains a phone is linked to the unknown conversation with that phone."""

from datetime import timedelta
from unittest.mock import patch

import pytest

from app.services.customer_csv import imports, previews

PHONE = "+6585550163"


@pytest.fixture
def unknown_conversation(create_conversation):
    return create_conversation(external_thread_id=PHONE[1:], contact_phone=PHONE, contact_name="sofía reyes")


@pytest.fixture
def get_linked_name(owner_client, unknown_conversation):
    def get_name():
        conversation = owner_client.get(f"/conversations/{unknown_conversation.id}").json()
        return conversation["customerName"] if conversation["customerId"] else None

    return get_name


def test_added_customer_is_linked(staff_client, get_linked_name):
    staff_client.post("/customers", json={"name": "Elena Reyes", "phones": ["8555 0163"]})

    assert get_linked_name() == "Elena Reyes"


def test_customer_is_linked_when_the_phone_is_added(staff_client, customer, get_linked_name):
    staff_client.patch(f"/customers/{customer.id}", json={"phones": [*customer.phones, PHONE]})

    assert get_linked_name() == customer.name


def test_edit_that_keeps_the_phone_links_nothing(staff_client, create_customer, get_linked_name):
    customer = create_customer(phones=[PHONE])

    staff_client.patch(f"/customers/{customer.id}", json={"phones": [PHONE, "8555 0100"]})

    assert get_linked_name() is None


def test_linked_conversation_keeps_its_customer(staff_client, customer, unknown_conversation, get_linked_name):
    staff_client.patch(f"/conversations/{unknown_conversation.id}", json={"customerId": str(customer.id)})

    staff_client.post("/customers", json={"name": "Elena Reyes", "phones": [PHONE]})

    assert get_linked_name() == customer.name


def test_customer_of_another_workspace_is_not_linked(other_workspace_client, get_linked_name):
    other_workspace_client.post("/customers", json={"name": "Elena Reyes", "phones": [PHONE]})

    assert get_linked_name() is None


def test_imported_customer_is_linked(import_csv, get_linked_name):
    import_csv("Name,Phone\nElena Reyes,8555 0163")

    assert get_linked_name() == "Elena Reyes"


def test_interrupted_linking_of_an_import_resumes(import_csv, get_linked_name, run_tasks, monkeypatch):
    with (
        patch.object(imports, "link_conversation", side_effect=OSError("stopped")),
        pytest.raises(OSError, match="stop"),
    ):
        import_csv("Name,Phone\nElena Reyes,8555 0163")
    monkeypatch.setattr(imports, "STALL_TIMEOUT", timedelta(0))

    run_tasks("maintain_customer_imports")

    assert get_linked_name() == "Elena Reyes"


def test_phone_that_rows_of_different_batches_share_links_nobody(import_csv, get_linked_name, monkeypatch):
    monkeypatch.setattr(previews, "BATCH_SIZE", 1)

    import_csv("Name,Phone\nElena Reyes,8555 0163\nLuis Reyes,8555 0163")

    assert get_linked_name() is None


@pytest.mark.parametrize(("name", "expected_name"), [("Sofia Reyes", "Sofia Reyes"), ("Ben Carter", None)])
def test_form_links_only_with_the_senders_name(create_form, submit_form, get_linked_name, name, expected_name):
    submit_form(create_form(), name=name, phone=PHONE)

    assert get_linked_name() == expected_name


def test_form_does_not_link_an_existing_customer(create_form, submit_form, create_customer, get_linked_name):
    create_customer(name="Sofia Reyes", phones=[PHONE])

    submit_form(create_form(), name="Sofia Reyes", phone=PHONE)

    assert get_linked_name() is None
