import secrets

import pytest

from app.core.security import hash_password
from app.models.workspaces import Member, Role
from app.services.accounts import login

PASSWORD = secrets.token_hex()


@pytest.fixture(scope="module")
def password_hash():
    return hash_password(PASSWORD)


@pytest.fixture
def user(create_user, password_hash):
    return create_user(email="jo@test.example", password_hash=password_hash)


def test_login_returns_the_users_workspaces(anonymous_client, user, workspace, save_record):
    save_record(Member(workspace_id=workspace.id, auth_user_id=user.id, name="Jo", role=Role.ADMIN))

    response = anonymous_client.post("/auth/login", json={"email": user.email, "password": PASSWORD})

    assert response.json()["workspaces"] == [{"id": str(workspace.id), "name": "Oak Studio", "role": "admin"}]


def test_login_token_authenticates_requests(anonymous_client, user):
    token = anonymous_client.post("/auth/login", json={"email": user.email, "password": PASSWORD}).json()["token"]

    response = anonymous_client.get("/workspaces", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


def test_email_case_and_surrounding_spaces_are_ignored(anonymous_client, user):
    response = anonymous_client.post("/auth/login", json={"email": " Jo@Test.Example ", "password": PASSWORD})

    assert response.json()["user"]["id"] == str(user.id)


def test_wrong_password_is_rejected(anonymous_client, user):
    response = anonymous_client.post("/auth/login", json={"email": user.email, "password": "wrong"})

    assert (response.status_code, response.json()["code"]) == (401, "wrong_password")


def test_unknown_email_gets_the_same_response_as_a_wrong_password(anonymous_client, user):
    known = anonymous_client.post("/auth/login", json={"email": user.email, "password": "wrong"})

    unknown = anonymous_client.post("/auth/login", json={"email": "nobody@test.example", "password": "wrong"})

    assert (unknown.status_code, unknown.json()) == (known.status_code, known.json())


def test_password_with_a_nul_character_is_a_client_error(anonymous_client, user):
    response = anonymous_client.post("/auth/login", json={"email": user.email, "password": "a\u0000b"})

    assert response.status_code == 401


def test_repeated_failures_are_rate_limited_per_email(anonymous_client, user):
    for _ in range(login.PASSWORD_ATTEMPT_LIMIT.amount):
        anonymous_client.post("/auth/login", json={"email": user.email, "password": "wrong"})

    response = anonymous_client.post("/auth/login", json={"email": user.email, "password": PASSWORD})

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) > 0


def test_attempts_are_rate_limited_per_address(anonymous_client, override_settings):
    override_settings(auth_requests_per_minute=1)
    anonymous_client.post("/auth/login", json={"email": "first@test.example", "password": "wrong"})

    response = anonymous_client.post("/auth/login", json={"email": "second@test.example", "password": "wrong"})

    assert response.status_code == 429
