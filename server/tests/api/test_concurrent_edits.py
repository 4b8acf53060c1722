"""The settings editors send back the version that they read."""

import pytest

SERVICE = {"name": "Barre", "durationMin": 45, "colour": "#17CBE8"}
CANNED_RESPONSE = {"title": "Hours", "body": "We open at 9."}


@pytest.fixture(params=["service", "canned_response", "workspace", "ai_voice"])
def editor_request(request, admin_client):
    """The method, path and body with which an editor saves the record that it has just read."""
    match request.param:
        case "service":
            service = admin_client.post("/services", json=SERVICE).json()
            return "PATCH", f"/services/{service['id']}", service
        case "canned_response":
            response = admin_client.post("/canned-responses", json=CANNED_RESPONSE).json()
            return "PUT", f"/canned-responses/{response['id']}", response
        case "workspace":
            return "PUT", "/workspaces/current", admin_client.get("/workspaces/current").json()
    return "PUT", "/ai-voice", admin_client.get("/ai-voice").json()


def test_save_after_a_colleagues_save_is_rejected(editor_request, owner_client, admin_client):
    method, path, body = editor_request
    owner_client.request(method, path, json=body).raise_for_status()

    response = admin_client.request(method, path, json=body)

    assert (response.status_code, response.json().get("code")) == (409, "version_conflict")


def test_save_with_the_returned_version_is_accepted(editor_request, admin_client):
    method, path, body = editor_request
    saved_body = admin_client.request(method, path, json=body).json()

    assert admin_client.request(method, path, json=saved_body).status_code == 200
