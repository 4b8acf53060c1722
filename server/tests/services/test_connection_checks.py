import pytest

from app.models.connections import ChannelConnection, Platform
from app.services.connections.connections import mark_connection_error
from dev.stand_ins.meta.state import edit_account


def get_status(client):
    return client.get("/connections").json()["items"][0]["status"]


@pytest.mark.parametrize("platform", Platform)
def test_periodic_check_detects_a_revoked_token(owner_client, connect_channel, run_tasks, published_events, platform):
    connect_channel(platform).inject_fault("revoked_token")

    run_tasks("check_connections")

    assert get_status(owner_client) == "error"
    assert [event.data for event in published_events] == [{"tags": ["connections"]}]


def test_periodic_check_restores_a_lost_subscription(connect_channel, run_tasks):
    channel = connect_channel(Platform.MESSENGER)
    with edit_account(channel.account_id) as account:
        account.subscribed_fields = []

    run_tasks("check_connections")

    assert "messages" in channel.account.subscribed_fields


def test_new_token_clears_the_error(owner_client, whatsapp_channel, run_tasks):
    whatsapp_channel.inject_fault("revoked_token")
    run_tasks("check_connections")

    owner_client.post("/connections", json=whatsapp_channel.credentials)

    assert get_status(owner_client) == "connected"


def test_rejection_of_a_replaced_token_changes_nothing(db, whatsapp_channel):
    mark_connection_error(db, whatsapp_channel.connection.id, access_token_ref="previous ciphertext")

    assert db.get_one(ChannelConnection, whatsapp_channel.connection.id).status == "connected"
