import pytest

from app.services.inbox import canned_responses

DIRECTIONS = {"title": "Directions", "body": "Hi {name}! We are above the bakery."}


@pytest.fixture
def response_url(staff_client):
    return f"/canned-responses/{staff_client.post('/canned-responses', json=DIRECTIONS).json()['id']}"


def list_titles(client):
    return [item["title"] for item in client.get("/canned-responses").json()["items"]]


def test_responses_are_shared_and_sorted_by_title(owner_client, response_url):
    owner_client.post("/canned-responses", json={"title": "cancelling", "body": "No problem."})

    assert list_titles(owner_client) == ["cancelling", "Directions"]


def test_response_is_updated(staff_client, response_url):
    staff_client.put(response_url, json={**DIRECTIONS, "title": "Finding us"})

    assert list_titles(staff_client) == ["Finding us"]


def test_response_is_deleted(staff_client, response_url):
    staff_client.delete(response_url)

    assert list_titles(staff_client) == []


@pytest.mark.parametrize("body", [" ", "a" * 2001], ids=["empty", "long"])
def test_invalid_body_is_rejected(staff_client, body):
    assert staff_client.post("/canned-responses", json={**DIRECTIONS, "body": body}).status_code == 422


def test_response_count_is_limited(staff_client, response_url, monkeypatch):
    monkeypatch.setattr(canned_responses, "MAX_CANNED_RESPONSE_COUNT", 1)

    assert staff_client.post("/canned-responses", json=DIRECTIONS).json()["code"] == "canned_response_limit_reached"


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_response_of_another_workspace_is_not_found(other_workspace_client, response_url, method):
    assert other_workspace_client.request(method, response_url, json=DIRECTIONS).status_code == 404
