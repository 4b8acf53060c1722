import pytest

from app.core.clock import get_current_time

WORKSPACE = {"name": "Oak Studio", "timeZone": "Asia/Singapore", "country": "SG"}


def test_creator_becomes_the_owner(create_client, create_user):
    client = create_client(create_user())

    workspace_id = client.post("/workspaces", json=WORKSPACE).json()["id"]

    assert client.get("/me", headers={"X-Workspace-Id": workspace_id}).json()["role"] == "owner"


@pytest.mark.parametrize(("field", "value"), [("name", "  "), ("timeZone", "Mars/Olympus"), ("country", "ZZ")])
def test_invalid_field_is_named_in_the_error(staff_client, field, value):
    response = staff_client.post("/workspaces", json={**WORKSPACE, field: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field])


def test_nul_character_is_a_validation_error(staff_client):
    assert staff_client.post("/workspaces", json={**WORKSPACE, "name": "Oak\u0000"}).status_code == 422


def test_workspace_of_another_team_is_not_found(staff_client, other_workspace):
    response = staff_client.get("/workspaces/current", headers={"X-Workspace-Id": str(other_workspace.id)})

    assert (response.status_code, response.json()["code"]) == (404, "workspace_not_found")


def test_removed_member_has_no_access(create_client, create_member):
    client = create_client(create_member(removed_at=get_current_time()))

    assert client.get("/workspaces/current").status_code == 404


def test_member_list_excludes_other_workspaces(staff_client, owner, other_workspace_owner):
    response = staff_client.get("/members")

    assert [member["name"] for member in response.json()["items"]] == ["Jo Lim", "Noor Aziz"]


def test_null_calendar_anchor_clears_the_stored_date(staff_client):
    staff_client.patch("/me", json={"calendarAnchor": "2027-02-01"})

    assert staff_client.patch("/me", json={"calendarAnchor": None}).json()["calendarAnchor"] is None


def test_omitted_calendar_anchor_keeps_the_stored_date(staff_client):
    staff_client.patch("/me", json={"calendarAnchor": "2027-02-01"})

    assert staff_client.patch("/me", json={"calendarSpan": 5}).json()["calendarAnchor"] == "2027-02-01"


def test_calendar_view_is_stored_for_other_devices(staff_client, create_client, staff):
    staff_client.patch("/me", json={"calendarSpan": 7})

    assert create_client(staff).get("/me").json()["calendarSpan"] == 7


def test_admin_edits_the_workspace(admin_client):
    changes = {"name": "Oak Pilates", "timeZone": "Europe/London", "country": "GB"}

    admin_client.put("/workspaces/current", json=changes)

    assert admin_client.get("/workspaces/current").json().items() >= changes.items()
