from collections import defaultdict
from uuid import uuid4

import pytest

from app.core.realtime import emit_event, get_member_room, get_workspace_room
from tests.permissions.routes import LEVELS, OPERATIONS, Level
from tests.waiting import wait_until

REFUSAL_CODES = {"unauthorized", "forbidden", "workspace_not_found"}
EXPECTED_REFUSALS = {
    Level.PUBLIC: {},
    Level.SIGNED: dict.fromkeys(["anonymous", "outsider", "staff", "admin", "owner"], "forbidden"),
    Level.USER: {"anonymous": "unauthorized"},
    Level.STAFF: {"anonymous": "unauthorized", "outsider": "workspace_not_found"},
    Level.ADMIN: {"anonymous": "unauthorized", "outsider": "workspace_not_found", "staff": "forbidden"},
    Level.OWNER: {
        "anonymous": "unauthorized",
        "outsider": "workspace_not_found",
        "staff": "forbidden",
        "admin": "forbidden",
    },
}


@pytest.fixture
def members(other_workspace_owner, staff, admin, owner):
    return {"anonymous": None, "outsider": other_workspace_owner, "staff": staff, "admin": admin, "owner": owner}


def get_refusal_code(client, operation, *, member_id, workspace_id):
    """Call the route without a body, and return the error code if access is refused."""
    path = operation["path"].format_map(defaultdict(uuid4, member_id=member_id))
    response = client.request(operation["method"], path, headers={"X-Workspace-Id": str(workspace_id)})
    assert response.status_code < 500
    is_json_error = response.is_error and response.headers["Content-Type"] == "application/json"
    return response.json()["code"] if is_json_error and response.json()["code"] in REFUSAL_CODES else None


def test_every_route_has_an_access_level():
    assert set(OPERATIONS) == set(LEVELS)


@pytest.mark.parametrize("name", LEVELS)
def test_route_refuses_exactly_the_callers_below_its_level(name, members, create_client, workspace):
    codes = {
        caller: get_refusal_code(
            create_client(member), OPERATIONS[name], member_id=member and member.id, workspace_id=workspace.id
        )
        for caller, member in members.items()
    }

    assert {caller: code for caller, code in codes.items() if code} == EXPECTED_REFUSALS[LEVELS[name]]


@pytest.mark.parametrize(
    ("get_room", "expected_callers"),
    [
        (lambda members: get_workspace_room(members["staff"].workspace_id), {"staff", "admin", "owner"}),
        (lambda members: get_workspace_room(members["outsider"].workspace_id), {"outsider"}),
        (lambda members: get_member_room(members["staff"].id), {"staff"}),
        (lambda members: get_member_room(members["owner"].id), {"owner"}),
    ],
    ids=["workspace", "other_workspace", "staff", "owner"],
)
def test_room_reaches_exactly_its_members(get_room, expected_callers, members, create_client, connect_socket):
    sockets = {caller: connect_socket(create_client(member)) for caller, member in members.items() if member}

    emit_event("probe", {}, room=get_room(members))

    # Events arrive in order, so a socket that has the marker would already have the probe.
    emit_event("marker", {}, room=None)
    wait_until(lambda: all(("marker", {}) in socket.events for socket in sockets.values()))
    assert {caller for caller, socket in sockets.items() if ("probe", {}) in socket.events} == expected_callers
