import pytest
import socketio

from tests.waiting import wait_until


def test_event_reaches_another_member_of_the_workspace(connect_socket, owner_client, staff_client):
    socket = connect_socket(staff_client)

    owner_client.patch("/me", json={"name": "Jo"})

    assert wait_until(lambda: socket.events)[0][0] == "resource:change"


def test_socket_without_a_token_is_refused(connect_socket, anonymous_client):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(anonymous_client)


def test_socket_cannot_join_another_workspace(connect_socket, staff_client, other_workspace):
    staff_client.headers["X-Workspace-Id"] = str(other_workspace.id)

    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(staff_client)


def test_logout_disconnects_only_that_devices_socket(connect_socket, staff_client, owner_client):
    staff_socket, owner_socket = connect_socket(staff_client), connect_socket(owner_client)

    staff_client.post("/auth/logout", json={"refreshToken": staff_client.refresh_token})

    wait_until(lambda: not staff_socket.connected)
    assert owner_socket.connected
