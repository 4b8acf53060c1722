import pytest

from app.models.sessions import WaitlistEntry


@pytest.fixture
def duplicate(create_customer):
    return create_customer(name="Maya T", phones=["+6585550118"])


@pytest.fixture
def merge_customers(owner_client):
    return lambda target, source, client=owner_client: client.post(
        f"/customers/{target.id}/merge", json={"duplicateId": str(source.id)}
    )


def test_merge_combines_details_and_deletes_the_duplicate(owner_client, create_customer, merge_customers):
    target = create_customer(tags=["Member"], notes="Mornings")
    source = create_customer(
        name="Maya T", phones=["+6585550117", "+6585550118"], tags=["member", "VIP"], notes="Knee", is_opted_out=True
    )

    merged = merge_customers(target, source).json()

    assert (merged["name"], merged["phones"]) == ("Maya Tan", ["+6585550117", "+6585550118"])
    assert (merged["tags"], merged["notes"], merged["isOptedOut"]) == (["Member", "VIP"], "Mornings\n\nKnee", True)
    assert owner_client.get(f"/customers/{source.id}").status_code == 404


def test_merge_increments_the_version(customer, duplicate, merge_customers):
    assert merge_customers(customer, duplicate).json()["version"] == 2


def test_merge_keeps_conversations(owner_client, customer, duplicate, create_conversation, merge_customers):
    for linked_customer in (customer, duplicate):
        create_conversation(customer_id=linked_customer.id, contact_name=None)

    merge_customers(customer, duplicate)

    conversations = owner_client.get("/conversations", params={"customerId": str(customer.id), "q": "0118"}).json()
    assert [item["displayName"] for item in conversations["items"]] == ["Maya Tan", "Maya Tan"]


def test_merge_keeps_one_booking_of_each_session(
    owner_client, customer, duplicate, create_session, create_booking, merge_customers
):
    shared_session = create_session()
    create_booking(shared_session, customer)
    create_booking(shared_session, duplicate, guest_count=2)
    create_booking(create_session(), duplicate, guest_count=1)

    merge_customers(customer, duplicate)

    bookings = owner_client.get(f"/customers/{customer.id}/bookings?period=upcoming").json()["items"]
    assert sorted(booking["guestCount"] for booking in bookings) == [1, 2]


def test_merge_keeps_waitlist_entries(db, customer, duplicate, create_session, save_record, merge_customers):
    session = create_session()
    entry = save_record(
        WaitlistEntry(workspace_id=session.workspace_id, session_id=session.id, customer_id=duplicate.id)
    )

    merge_customers(customer, duplicate)

    assert db.get_one(WaitlistEntry, entry.id).customer_id == customer.id


def test_merge_keeps_submissions(customer, duplicate, create_form, submit_form, list_submissions, merge_customers):
    form = create_form()
    submit_form(form, name="Maya T", phone="8555 0118")

    merge_customers(customer, duplicate)

    assert [submission["customerId"] for submission in list_submissions(form)] == [str(customer.id)]


def test_merge_that_would_truncate_notes_changes_nothing(owner_client, create_customer, merge_customers):
    response = merge_customers(create_customer(notes="a" * 3000), create_customer(notes="b" * 3000))

    assert (response.json()["code"], owner_client.get("/customers/count").json()["count"]) == (
        "merge_exceeds_limits",
        2,
    )


def test_customer_cannot_be_merged_into_itself(customer, merge_customers):
    assert merge_customers(customer, customer).status_code == 422


def test_duplicate_of_another_workspace_is_not_found(customer, create_customer, other_workspace, merge_customers):
    assert merge_customers(customer, create_customer(workspace_id=other_workspace.id)).status_code == 404


def test_staff_cannot_merge(staff_client, customer, duplicate, merge_customers):
    assert merge_customers(customer, duplicate, staff_client).status_code == 403
