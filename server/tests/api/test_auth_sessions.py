from datetime import timedelta

from app.core.clock import get_current_time


def test_access_token_expires(staff_client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=16))

    assert staff_client.get("/me").status_code == 401


def test_refresh_issues_a_valid_access_token(staff_client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=1))

    token = staff_client.post("/auth/refresh", json={"refreshToken": staff_client.refresh_token}).json()["token"]

    assert staff_client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_unused_refresh_token_expires(staff_client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=61))

    assert staff_client.post("/auth/refresh", json={"refreshToken": staff_client.refresh_token}).status_code == 401


def test_logout_revokes_the_access_token(staff_client):
    staff_client.post("/auth/logout", json={"refreshToken": staff_client.refresh_token})

    assert staff_client.get("/me").status_code == 401


def test_logout_revokes_the_refresh_token(staff_client):
    staff_client.post("/auth/logout", json={"refreshToken": staff_client.refresh_token})

    assert staff_client.post("/auth/refresh", json={"refreshToken": staff_client.refresh_token}).status_code == 401


def test_logout_keeps_other_devices_signed_in(staff_client, create_client, staff):
    other_device_client = create_client(staff)

    staff_client.post("/auth/logout", json={"refreshToken": staff_client.refresh_token})

    assert other_device_client.get("/me").status_code == 200
