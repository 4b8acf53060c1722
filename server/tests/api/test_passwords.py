import secrets
from datetime import timedelta

import pytest

from app.core.clock import get_current_time
from app.core.database import open_transaction
from app.core.security import hash_password
from app.services.accounts import auth_sessions

OLD_PASSWORD = secrets.token_hex()
NEW_PASSWORD = secrets.token_hex()


@pytest.fixture
def user(create_user):
    return create_user(password_hash=hash_password(OLD_PASSWORD))


def log_in_with_code(user):
    with open_transaction() as db:
        return auth_sessions.create_auth_session(db, user, is_code_login=True)


def test_user_without_a_password_sets_one_and_signs_in_with_it(create_client, create_user):
    user = create_user()
    client = create_client(user)

    client.put("/account/password", json={"newPassword": NEW_PASSWORD})

    assert client.post("/auth/login", json={"email": user.email, "password": NEW_PASSWORD}).status_code == 200


def test_change_requires_the_current_password(create_client, user):
    response = create_client(user).put("/account/password", json={"currentPassword": "x", "newPassword": NEW_PASSWORD})

    assert (response.status_code, response.json()["code"]) == (401, "wrong_password")


def test_change_signs_out_only_the_other_devices(create_client, user):
    client, other_client = create_client(user), create_client(user)

    client.put("/account/password", json={"currentPassword": OLD_PASSWORD, "newPassword": NEW_PASSWORD})

    assert (client.get("/workspaces").status_code, other_client.get("/workspaces").status_code) == (200, 401)


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(29, 204), (31, 401)])
def test_recent_code_login_replaces_the_current_password(
    anonymous_client, user, time_machine, elapsed_minutes, expected_status
):
    login = log_in_with_code(user)
    time_machine.move_to(get_current_time() + timedelta(minutes=elapsed_minutes))
    token = anonymous_client.post("/auth/refresh", json={"refreshToken": login.refresh_token}).json()["token"]

    response = anonymous_client.put(
        "/account/password", json={"newPassword": NEW_PASSWORD}, headers={"Authorization": f"Bearer {token}"}
    )

    assert response.status_code == expected_status
