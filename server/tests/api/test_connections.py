import pytest
from sqlmodel import select

from app.core.security import decrypt_secret
from app.models.connections import ChannelConnection, Platform
from dev.stand_ins.meta.tokens import issue_token


def get_error(response):
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize(
    ("platform", "handle"),
    [(Platform.WHATSAPP, "+65 6555 0100"), (Platform.INSTAGRAM, "@oakstudio"), (Platform.MESSENGER, None)],
)
def test_valid_token_connects_and_subscribes_the_account(owner_client, create_meta_account, platform, handle):
    channel = create_meta_account(platform)

    connection = owner_client.post("/connections", json=channel.credentials).json()

    assert (connection["status"], connection["handle"]) == ("connected", handle)
    assert "messages" in channel.account.subscribed_fields


def test_token_is_stored_encrypted_and_never_returned(owner_client, create_meta_account, db):
    credentials = create_meta_account().credentials

    response_text = owner_client.post("/connections", json=credentials).text + owner_client.get("/connections").text

    stored_token = db.exec(select(ChannelConnection.access_token_ref)).one()
    assert decrypt_secret(stored_token) == credentials["accessToken"]
    assert credentials["accessToken"] not in response_text + stored_token
    assert stored_token not in response_text


def test_token_of_another_meta_app_is_refused(owner_client, create_meta_account):
    channel = create_meta_account()
    access_token = issue_token([channel.account], app_id="999")

    response = owner_client.post("/connections", json={**channel.credentials, "accessToken": access_token})

    assert get_error(response) == (422, "meta_app_mismatch")


def test_invalid_token_is_refused(owner_client, create_meta_account):
    response = owner_client.post("/connections", json={**create_meta_account().credentials, "accessToken": "invalid"})

    assert get_error(response) == (422, "meta_token_rejected")


@pytest.mark.parametrize("platform", Platform)
def test_token_of_another_account_is_refused(owner_client, create_meta_account, platform):
    credentials = {**create_meta_account(platform).credentials, "externalAccountId": "123"}

    assert get_error(owner_client.post("/connections", json=credentials)) == (422, "meta_refused")


@pytest.mark.parametrize(
    ("field", "value"), [("businessAccountId", None), ("externalAccountId", "../me"), ("accessToken", "two\nlines")]
)
def test_malformed_field_is_named(owner_client, create_meta_account, field, value):
    response = owner_client.post("/connections", json={**create_meta_account().credentials, field: value})

    assert list(response.json()["fieldErrors"]) == [field]


def test_unregistered_phone_number_is_registered(owner_client, create_meta_account):
    channel = create_meta_account(is_registered=False)

    owner_client.post("/connections", json=channel.credentials)

    assert channel.account.is_registered


def test_account_of_another_workspace_is_refused(other_workspace_client, whatsapp_channel):
    response = other_workspace_client.post("/connections", json=whatsapp_channel.credentials)

    assert get_error(response) == (409, "account_in_use")


def test_disconnecting_releases_the_account(owner_client, other_workspace_client, whatsapp_channel):
    owner_client.delete(f"/connections/{whatsapp_channel.connection.id}")

    assert other_workspace_client.post("/connections", json=whatsapp_channel.credentials).status_code == 201


def test_disconnecting_erases_the_token(owner_client, whatsapp_channel, db):
    owner_client.delete(f"/connections/{whatsapp_channel.connection.id}")

    connection = db.get_one(ChannelConnection, whatsapp_channel.connection.id)
    assert (connection.status, connection.access_token_ref) == ("disconnected", None)


def test_reconnecting_keeps_the_connection_id(owner_client, whatsapp_channel):
    owner_client.delete(f"/connections/{whatsapp_channel.connection.id}")

    connection = owner_client.post("/connections", json=whatsapp_channel.credentials).json()

    assert (connection["id"], connection["status"]) == (str(whatsapp_channel.connection.id), "connected")


def test_staff_can_list_but_not_change_connections(staff_client, whatsapp_channel):
    assert len(staff_client.get("/connections").json()["items"]) == 1
    assert staff_client.post("/connections", json=whatsapp_channel.credentials).status_code == 403
    assert staff_client.delete(f"/connections/{whatsapp_channel.connection.id}").status_code == 403


def test_connection_of_another_workspace_is_not_found(other_workspace_client, whatsapp_channel):
    assert other_workspace_client.get("/connections").json()["items"] == []
    assert other_workspace_client.delete(f"/connections/{whatsapp_channel.connection.id}").status_code == 404
