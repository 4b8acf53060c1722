from datetime import timedelta
from urllib.parse import parse_qsl, urlsplit

import pytest

from app.models.connections import Platform


@pytest.fixture
def submit_dialog(anonymous_client, stand_ins_url):
    """Start a login as client, share channels in the dialog, and return the query of the app's return URL."""

    def follow_redirects(client, platform, *channels, **form):
        login = client.post("/meta-logins", json={"platform": platform}).json()
        form["account_ids"] = [channel.account_id for channel in channels]
        callback_url = anonymous_client.post(login["authorizationUrl"], data=form).headers["location"]
        return_url = anonymous_client.get(callback_url).headers["location"]
        assert return_url.startswith(f"{login['returnUrl']}?")
        return dict(parse_qsl(urlsplit(return_url).query))

    return follow_redirects


def select_account(client, options, account_id):
    return client.post(f"/meta-logins/{options['loginId']}/connections", json={"externalAccountId": account_id})


def get_error(response):
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize("platform", Platform)
def test_login_connects_only_the_selected_account(owner_client, create_meta_account, submit_dialog, platform):
    first, second = create_meta_account(platform), create_meta_account(platform, name="Oak East")
    result = submit_dialog(owner_client, platform, first, second)
    options = owner_client.post("/meta-logins/results", json=result).json()

    connection = select_account(owner_client, options, second.account_id).json()

    assert [account["externalAccountId"] for account in options["accounts"]] == [first.account_id, second.account_id]
    assert (connection["externalAccountId"], connection["status"]) == (second.account_id, "connected")
    assert [bool(channel.account.subscribed_fields) for channel in (first, second)] == [False, True]


def test_account_options_contain_no_token(owner_client, create_meta_account, submit_dialog):
    channel = create_meta_account()

    response = owner_client.post("/meta-logins/results", json=submit_dialog(owner_client, "whatsapp", channel))

    assert channel.account_id in response.text
    assert channel.credentials["accessToken"] not in response.text


@pytest.mark.parametrize("client_name", ["admin_client", "other_workspace_client"])
def test_another_member_cannot_complete_the_login(request, owner_client, submit_dialog, client_name):
    result = submit_dialog(owner_client, "whatsapp", new_account_name="Oak")

    response = request.getfixturevalue(client_name).post("/meta-logins/results", json=result)

    assert get_error(response) == (422, "meta_login_invalid")


def test_another_member_cannot_select_an_account(owner_client, admin_client, create_meta_account, submit_dialog):
    channel = create_meta_account()
    options = owner_client.post("/meta-logins/results", json=submit_dialog(owner_client, "whatsapp", channel)).json()

    assert get_error(select_account(admin_client, options, channel.account_id)) == (422, "meta_login_invalid")


def test_account_that_was_not_shared_is_not_found(owner_client, create_meta_account, submit_dialog):
    options = owner_client.post("/meta-logins/results", json=submit_dialog(owner_client, "whatsapp")).json()

    assert select_account(owner_client, options, create_meta_account().account_id).status_code == 404


def test_expired_state_is_refused(owner, create_client, submit_dialog, time_machine):
    result = submit_dialog(create_client(owner), "whatsapp", new_account_name="Oak")
    time_machine.move_to(timedelta(minutes=61))

    assert get_error(create_client(owner).post("/meta-logins/results", json=result)) == (422, "meta_login_invalid")


@pytest.mark.parametrize("state", ["a.b.c", "é", "\x00"])
def test_malformed_state_is_refused(owner_client, state):
    response = owner_client.post("/meta-logins/results", json={"code": "code", "state": state})

    assert get_error(response) == (422, "meta_login_invalid")


def test_code_works_once(owner_client, submit_dialog):
    result = submit_dialog(owner_client, "messenger", new_account_name="Oak")
    owner_client.post("/meta-logins/results", json=result)

    assert get_error(owner_client.post("/meta-logins/results", json=result)) == (422, "meta_refused")


def test_cancelled_dialog_returns_to_the_app_without_a_code(owner_client, submit_dialog):
    assert list(submit_dialog(owner_client, "instagram", is_cancelled="true")) == ["state"]


def test_login_requires_a_configuration_id(owner_client, override_settings):
    override_settings(meta_instagram_config_id=None)

    response = owner_client.post("/meta-logins", json={"platform": "instagram"})

    assert get_error(response) == (409, "meta_login_not_configured")


def test_staff_cannot_start_a_login(staff_client):
    assert staff_client.post("/meta-logins", json={"platform": "whatsapp"}).status_code == 403
