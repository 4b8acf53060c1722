import pytest

from tests.scheduling import (
    edit_session,
    get_error,
    get_invalid_fields,
    get_json,
    post_session,
    run_concurrently,
)

FIELDS = {"name": "Barre", "durationMin": 45, "colour": "#F472B6"}


def test_new_service_is_private(admin_client, staff_client):
    admin_client.post("/services", json=FIELDS)

    [service] = get_json(staff_client, "/services")["items"]

    assert service == {**FIELDS, "id": service["id"], "isPublic": False, "isRetired": False, "version": 1}


def test_staff_cannot_change_a_service(staff_client, service):
    assert staff_client.patch(f"/services/{service.id}", json={"name": "Barre"}).status_code == 403


@pytest.mark.parametrize(
    ("field", "value"), [("name", " "), ("durationMin", 0), ("durationMin", 721), ("colour", "red")]
)
def test_invalid_field_is_rejected(admin_client, field, value):
    assert get_invalid_fields(admin_client.post("/services", json={**FIELDS, field: value})) == [field]


def test_active_services_cannot_share_a_name(admin_client, create_service):
    create_service(name="barre")

    assert get_error(admin_client.post("/services", json=FIELDS)) == (409, "service_name_taken")


def test_concurrent_creates_cannot_share_a_name(admin_client):
    responses = run_concurrently(lambda _: admin_client.post("/services", json=FIELDS), range(10))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 9


def test_name_of_a_retired_service_can_be_reused(admin_client, create_service):
    create_service(name="Barre", is_retired=True)

    assert admin_client.post("/services", json=FIELDS).status_code == 201


def test_session_with_a_retired_service_keeps_it_when_edited(admin_client, service, create_session):
    session = create_session()
    admin_client.patch(f"/services/{service.id}", json={"isRetired": True})

    response = edit_session(admin_client, session.id, title="Last class")

    assert [item["name"] for item in response.json()["services"]] == ["Reformer"]


def test_retired_service_cannot_be_used_in_a_new_session(staff_client, create_service):
    response = post_session(staff_client, create_service(is_retired=True))

    assert get_invalid_fields(response) == ["serviceIds"]
