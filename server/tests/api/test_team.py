from concurrent.futures import ThreadPoolExecutor

from app.models.workspaces import Member
from app.services.team import team
from tests.waiting import is_blocking_a_transaction, wait_until


def get_roles(client):
    return {member["name"]: member["role"] for member in client.get("/members").json()["items"]}


def test_promoted_member_gains_admin_access(admin_client, staff_client, staff):
    admin_client.patch(f"/members/{staff.id}", json={"role": "admin"})

    assert staff_client.get("/invitations").status_code == 200


def test_admin_cannot_change_the_owners_role(admin_client, owner):
    assert admin_client.patch(f"/members/{owner.id}", json={"role": "staff"}).status_code == 403


def test_admin_cannot_remove_the_owner(admin_client, owner):
    assert admin_client.delete(f"/members/{owner.id}").status_code == 403


def test_owner_cannot_leave(owner_client):
    response = owner_client.delete("/me")

    assert (response.status_code, response.json()["code"]) == (409, "owner_required")


def test_owner_cannot_step_down_without_a_transfer(owner_client, owner):
    assert owner_client.patch(f"/members/{owner.id}", json={"role": "admin"}).status_code == 409


def test_transfer_makes_the_previous_owner_an_admin(owner_client, staff):
    owner_client.post(f"/members/{staff.id}/ownership")

    assert get_roles(owner_client) == {"Jo Lim": "admin", "Noor Aziz": "owner"}


def test_concurrent_transfers_leave_one_owner(owner_client, create_member):
    members = [create_member(name=f"Member {index}") for index in range(8)]

    with ThreadPoolExecutor(len(members)) as executor:
        list(executor.map(lambda member: owner_client.post(f"/members/{member.id}/ownership"), members))

    assert list(get_roles(owner_client).values()).count("owner") == 1


def test_ownership_cannot_pass_to_a_removed_member(owner_client, staff):
    owner_client.delete(f"/members/{staff.id}")

    assert owner_client.post(f"/members/{staff.id}/ownership").status_code == 404


def test_removal_ends_api_access(admin_client, staff_client, staff):
    admin_client.delete(f"/members/{staff.id}")

    assert staff_client.get("/me").json()["code"] == "workspace_not_found"


def test_removal_disconnects_the_socket(admin_client, staff_client, staff, connect_socket):
    socket = connect_socket(staff_client)

    admin_client.delete(f"/members/{staff.id}")

    assert wait_until(lambda: not socket.connected)


def test_removal_unassigns_every_conversation(admin_client, staff, create_conversation, monkeypatch):
    monkeypatch.setattr(team, "MAX_PUBLISHED_CONVERSATION_COUNT", 1)
    conversations = [create_conversation(assignee_id=staff.id) for _ in range(2)]

    admin_client.delete(f"/members/{staff.id}")

    assert [admin_client.get(f"/conversations/{item.id}").json()["assigneeId"] for item in conversations] == [
        None,
        None,
    ]


def test_removal_unassigns_future_sessions(admin_client, staff, create_session):
    session = create_session(staff_ids=[staff.id])

    admin_client.delete(f"/members/{staff.id}")

    assert admin_client.get(f"/sessions/{session.id}").json()["staffIds"] == []


def test_removal_withdraws_the_members_invitations(owner_client, admin_client, admin):
    admin_client.post("/invitations", json={"email": "lee@test.example", "role": "admin"})

    owner_client.delete(f"/members/{admin.id}")

    assert owner_client.get("/invitations").json()["items"] == []


def test_staff_can_leave(staff_client):
    staff_client.delete("/me")

    assert staff_client.get("/workspaces").json()["items"] == []


def test_push_token_is_stored_once(staff_client, staff, db):
    for _ in range(2):
        staff_client.post("/me/push-tokens", json={"token": "installation-1"})

    assert db.get_one(Member, staff.id).push_tokens == ["installation-1"]


def test_conversation_is_not_assigned_to_a_member_who_is_being_removed(db, admin_client, owner, staff, conversation):
    team.remove_member(db, actor=db.get_one(Member, owner.id), member_id=staff.id)

    with ThreadPoolExecutor() as executor:
        path, payload = f"/conversations/{conversation.id}", {"assigneeId": str(staff.id)}
        request = executor.submit(admin_client.patch, path, json=payload)
        wait_until(lambda: request.done() or is_blocking_a_transaction(db))
        db.commit()

    assert request.result().status_code == 404


def test_demotion_withdraws_the_members_invitations(owner_client, admin_client, admin):
    admin_client.post("/invitations", json={"email": "lee@test.example", "role": "admin"})

    owner_client.patch(f"/members/{admin.id}", json={"role": "staff"})

    assert owner_client.get("/invitations").json()["items"] == []
