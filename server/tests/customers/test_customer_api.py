import pytest

from app.core.clock import get_current_time


def list_names(client, **params):
    return [item["name"] for item in client.get("/customers", params=params).json()["items"]]


def test_created_customer_has_normalized_details(staff_client):
    payload = {
        "name": " Maya Tan ",
        "phones": ["8555-0117", "0065 8555 0117"],
        "handles": [{"platform": "instagram", "externalId": "@Maya.Moves"}],
        "tags": ["Member", "member"],
    }

    customer_id = staff_client.post("/customers", json=payload).json()["id"]

    customer = staff_client.get(f"/customers/{customer_id}").json()
    assert (customer["name"], customer["tags"]) == ("Maya Tan", ["Member"])
    assert (customer["phones"], customer["displayPhones"]) == (["+6585550117"], ["+65 8555 0117"])
    assert customer["handles"] == [{"platform": "instagram", "externalId": "maya.moves"}]


def test_invalid_phone_is_reported_with_its_index(staff_client):
    response = staff_client.post("/customers", json={"name": "Maya", "phones": ["8555 0117", "123"]})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["phones.1"])


def test_update_keeps_omitted_fields(staff_client, create_customer):
    customer = create_customer(notes="Prefers mornings")

    updated = staff_client.patch(f"/customers/{customer.id}", json={"isOptedOut": True}).json()

    assert (updated["isOptedOut"], updated["notes"], updated["phones"]) == (True, "Prefers mornings", ["+6585550117"])


def test_update_from_an_outdated_version_is_rejected(staff_client, customer):
    staff_client.patch(f"/customers/{customer.id}", json={"notes": "Knee injury", "version": 1})

    response = staff_client.patch(f"/customers/{customer.id}", json={"notes": "Mornings", "version": 1})

    assert (response.status_code, response.json().get("code")) == (409, "version_conflict")


def test_update_makes_other_devices_refetch(staff_client, customer, published_events):
    staff_client.patch(f"/customers/{customer.id}", json={"notes": "New"})

    assert any("customers" in event.data.get("tags", []) for event in published_events)


def test_list_is_paged_by_name_ignoring_case_and_accents(staff_client, create_customer):
    for name in ["Zoe", "émile", "Ben", "Fay"]:
        create_customer(name=name)

    cursor = staff_client.get("/customers", params={"limit": 2}).json()["nextCursor"]

    assert list_names(staff_client, limit=2) + list_names(staff_client, cursor=cursor) == ["Ben", "émile", "Fay", "Zoe"]


@pytest.mark.parametrize("query", ["zoe", "FERN zo", "美玲", "prenatal", "@zf.moves", "+65 8555-0198", "0198"])
def test_search_matches_name_tag_handle_and_phone(staff_client, create_customer, customer, query):
    handles = [{"platform": "instagram", "external_id": "zf.moves"}]
    create_customer(name="Zoë Fernandez 陈美玲", phones=["+6585550198"], tags=["Prenatal"], handles=handles)

    assert list_names(staff_client, q=query) == ["Zoë Fernandez 陈美玲"]


def test_search_syntax_is_treated_as_text(staff_client, customer):
    assert list_names(staff_client, q="' | !:* \\") == []


def test_phone_filter_lists_everyone_who_shares_the_phone(staff_client, create_customer):
    create_customer(name="Grace Wong")
    create_customer(name="Ethan Wong")
    create_customer(name="Ben Carter", phones=["+6585550186"])

    assert list_names(staff_client, phone="8555 0117") == ["Ethan Wong", "Grace Wong"]


def test_list_and_count_exclude_deleted_and_foreign_customers(staff_client, create_customer, customer, other_workspace):
    create_customer(name="Deleted", deleted_at=get_current_time())
    create_customer(name="Foreign", workspace_id=other_workspace.id)

    assert (list_names(staff_client), staff_client.get("/customers/count").json()) == (["Maya Tan"], {"count": 1})


def test_list_query_count_is_constant(staff_client, create_customer, customer, count_queries):
    expected_count = count_queries(lambda: staff_client.get("/customers"))
    for index in range(10):
        create_customer(name=f"Customer {index}")

    assert count_queries(lambda: staff_client.get("/customers")) == expected_count


@pytest.mark.parametrize("method", ["GET", "PATCH"])
def test_customer_of_another_workspace_is_not_found(other_workspace_client, customer, method):
    assert other_workspace_client.request(method, f"/customers/{customer.id}", json={}).status_code == 404
