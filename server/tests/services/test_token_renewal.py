from datetime import timedelta

import pytest

from app.core.clock import get_current_time
from app.core.database import open_transaction
from app.integrations.meta import tokens
from app.integrations.meta.graph import GraphError
from app.models.connections import ChannelConnection
from app.services.connections.token_renewal import renew_expiring_token
from dev.stand_ins.meta.tokens import issue_token


def load_connection(channel):
    with open_transaction() as db:
        return db.get_one(ChannelConnection, channel.connection.id)


@pytest.fixture
def connect_expiring_token(owner_client, whatsapp_channel):
    def connect_with_lifetime(token_type, *, days):
        expiry_seconds = int((get_current_time() + timedelta(days=days)).timestamp())
        access_token = issue_token([whatsapp_channel.account], token_type=token_type, expiry_seconds=expiry_seconds)
        payload = {**whatsapp_channel.credentials, "accessToken": access_token}
        owner_client.post("/connections", json=payload).raise_for_status()
        return whatsapp_channel

    return connect_with_lifetime


@pytest.mark.parametrize(("token_type", "expected_status"), [("SYSTEM_USER", "connected"), ("USER", "error")])
def test_only_a_system_user_token_outlives_its_expiry(
    connect_expiring_token, run_tasks, time_machine, token_type, expected_status
):
    channel = connect_expiring_token(token_type, days=60)

    for _ in range(2):
        time_machine.move_to(get_current_time() + timedelta(days=35))
        run_tasks("check_connections")

    assert load_connection(channel).status == expected_status


@pytest.mark.parametrize(("token_type", "days"), [("SYSTEM_USER", 5), ("USER", 20)])
def test_renewed_or_distant_expiry_warns_nobody(connect_expiring_token, run_tasks, received_mails, token_type, days):
    channel = connect_expiring_token(token_type, days=days)

    run_tasks("check_connections")

    assert (load_connection(channel).access_ends_at, list(received_mails)) == (None, [])


def test_admins_are_emailed_once_about_a_token_that_cannot_be_renewed(
    connect_expiring_token, run_tasks, received_mails, admin, staff
):
    connect_expiring_token("USER", days=10)

    run_tasks("check_connections")
    run_tasks("check_connections")

    assert [mail.subject.startswith("Reconnect WhatsApp before") for mail in received_mails] == [True, True]


def test_refused_renewal_shows_the_expiry_and_keeps_the_connection(
    owner_client, connect_expiring_token, run_tasks, monkeypatch
):
    def refuse_renewal(access_token):
        raise GraphError("refused", status=400, code=190)

    connect_expiring_token("SYSTEM_USER", days=10)
    monkeypatch.setattr(tokens, "renew_system_user_token", refuse_renewal)

    run_tasks("check_connections")

    [connection] = owner_client.get("/connections").json()["items"]
    assert (connection["status"], bool(connection["accessEndsAt"])) == ("connected", True)


def test_reconnecting_clears_the_warning(owner_client, connect_expiring_token, run_tasks):
    channel = connect_expiring_token("USER", days=10)
    run_tasks("check_connections")

    connection = owner_client.post("/connections", json=channel.credentials).json()

    assert connection["accessEndsAt"] is None


def test_renewal_does_not_restore_the_token_of_a_disconnected_account(owner_client, connect_expiring_token):
    channel = connect_expiring_token("SYSTEM_USER", days=10)
    connection = load_connection(channel)
    owner_client.delete(f"/connections/{connection.id}")

    renew_expiring_token(connection)

    assert load_connection(channel).access_token_ref is None
