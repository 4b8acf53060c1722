from datetime import timedelta

import pytest

from app.core.clock import get_current_time
from app.models.accounts import User

EMAIL = "lee@test.example"


@pytest.fixture
def invitation(admin_client):
    return admin_client.post("/invitations", json={"email": EMAIL, "role": "staff"}).json()


@pytest.fixture
def invitee_client(create_client, create_user):
    return create_client(create_user(email=EMAIL))


def accept_invitation(client, invitation):
    return client.post(f"/account/invitations/{invitation['id']}/acceptance", json={"name": "Lee Park"})


def test_invitation_is_mailed(invitation, run_tasks, received_mails):
    run_tasks()

    assert [(mail.recipient, mail.subject) for mail in received_mails] == [
        (EMAIL, "Ari Kumar invited you to Oak Studio on Foyer")
    ]


def test_line_break_in_a_name_stays_in_the_subject(admin_client, invitation, run_tasks, received_mails):
    admin_client.patch("/me", json={"name": "Ari\r\nBcc: x@test.example"})

    run_tasks()

    assert received_mails[0].subject.startswith("Ari Bcc: x@test.example invited you")


def test_invited_email_without_an_account_gets_a_login_code(invitation, anonymous_client, run_tasks, received_mails):
    anonymous_client.post("/auth/code/request", json={"email": EMAIL})

    run_tasks()

    assert received_mails[0].subject.endswith("is your Foyer sign-in code")


def test_revoked_invitation_creates_no_account(invitation, admin_client, anonymous_client, run_tasks, received_mails):
    admin_client.delete(f"/invitations/{invitation['id']}")
    anonymous_client.post("/auth/code/request", json={"email": EMAIL})

    run_tasks()

    assert len(received_mails) == 0


def test_accepting_adds_the_member_with_the_invited_role(invitation, invitee_client, admin_client):
    accept_invitation(invitee_client, invitation)

    members = admin_client.get("/members").json()["items"]

    assert ("Lee Park", "staff") in [(member["name"], member["role"]) for member in members]


def test_accepted_invitation_is_no_longer_pending(invitation, invitee_client, admin_client):
    accept_invitation(invitee_client, invitation)

    assert admin_client.get("/invitations").json()["items"] == []


def test_declined_invitation_cannot_be_accepted(invitation, invitee_client):
    invitee_client.delete(f"/account/invitations/{invitation['id']}")

    assert accept_invitation(invitee_client, invitation).status_code == 404


def test_another_user_cannot_accept(invitation, create_client, create_user):
    assert accept_invitation(create_client(create_user()), invitation).status_code == 404


def test_expired_invitation_cannot_be_accepted(invitation, create_client, create_user, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=15))

    assert accept_invitation(create_client(create_user(email=EMAIL)), invitation).status_code == 404


def test_inviting_again_replaces_the_pending_invitation(invitation, admin_client):
    admin_client.post("/invitations", json={"email": EMAIL.upper(), "role": "admin"})

    assert [item["role"] for item in admin_client.get("/invitations").json()["items"]] == ["admin"]


def test_current_member_cannot_be_invited(admin_client, staff, db):
    email = db.get_one(User, staff.auth_user_id).email

    response = admin_client.post("/invitations", json={"email": email, "role": "admin"})

    assert (response.status_code, response.json()["code"]) == (409, "already_member")


def test_nobody_is_invited_as_owner(owner_client):
    assert owner_client.post("/invitations", json={"email": EMAIL, "role": "owner"}).status_code == 422


def test_removed_member_rejoins_with_the_same_id(admin_client, create_client, create_member, create_user):
    member = create_member(auth_user_id=create_user(email=EMAIL).id, removed_at=get_current_time())
    invitation = admin_client.post("/invitations", json={"email": EMAIL, "role": "staff"}).json()
    client = create_client(member)

    accept_invitation(client, invitation)

    assert client.get("/me").json()["id"] == str(member.id)
