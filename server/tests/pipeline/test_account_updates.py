import pytest

from app.core.clock import get_current_time

BUSINESS_ACCOUNT_ID = "400000000000001"
PARTNER_BUSINESS_ID = "900000000000001"
CONNECTED = ("connected", None)


def build_update(event, *, entry_id=BUSINESS_ACCOUNT_ID, age_seconds=0, **fields):
    change = {"field": "account_update", "value": {"event": event, **fields}}
    entry = {"id": entry_id, "time": int(get_current_time().timestamp()) - age_seconds, "changes": [change]}
    return {"object": "whatsapp_business_account", "entry": [entry]}


def build_ban_update(state, **options):
    return build_update("DISABLED_UPDATE", ban_info={"waba_ban_state": state}, **options)


def build_partner_update(event, **waba_info):
    return build_update(event, entry_id=PARTNER_BUSINESS_ID, waba_info={"waba_id": BUSINESS_ACCOUNT_ID, **waba_info})


@pytest.fixture(autouse=True)
def channel(connect_channel):
    return connect_channel(business_account_id=BUSINESS_ACCOUNT_ID)


@pytest.fixture
def list_states(owner_client):
    return lambda: [(item["status"], item["errorReason"]) for item in owner_client.get("/connections").json()["items"]]


@pytest.mark.parametrize(
    ("body", "expected_reason"),
    [
        (build_ban_update("DISABLE"), "account_disabled"),
        (build_update("ACCOUNT_DELETED"), "account_deleted"),
        (build_update("ACCOUNT_OFFBOARDED"), "number_offboarded"),
        (build_partner_update("PARTNER_REMOVED"), "access_removed"),
        (build_partner_update("PARTNER_APP_UNINSTALLED"), "access_removed"),
    ],
)
def test_unusable_account_shows_its_reason(receive_webhooks, list_states, body, expected_reason):
    receive_webhooks(body)

    assert list_states() == [("error", expected_reason)]


@pytest.mark.parametrize(
    "body",
    [
        build_ban_update("SCHEDULE_FOR_DISABLE"),
        build_update("ACCOUNT_VIOLATION"),
        build_partner_update("PARTNER_APP_UNINSTALLED", partner_app_id="999"),
    ],
    ids=["scheduled ban", "warning", "another app"],
)
def test_update_that_leaves_the_account_usable_changes_nothing(receive_webhooks, list_states, body):
    receive_webhooks(body)

    assert list_states() == [CONNECTED]


def test_update_reaches_only_the_numbers_of_its_business_account(connect_channel, receive_webhooks, list_states):
    connect_channel(business_account_id=BUSINESS_ACCOUNT_ID)
    connect_channel()

    receive_webhooks(build_update("ACCOUNT_DELETED"))

    assert [status for status, _ in list_states()] == ["error", "error", "connected"]


@pytest.mark.parametrize("step", [1, -1], ids=["in order", "reversed"])
def test_reinstated_account_is_connected_in_any_arrival_order(receive_webhooks, list_states, step):
    receive_webhooks(*[build_ban_update("DISABLE", age_seconds=60), build_ban_update("REINSTATE")][::step])

    assert list_states() == [CONNECTED]


def test_reinstatement_does_not_clear_another_reason(receive_webhooks, list_states):
    receive_webhooks(build_partner_update("PARTNER_REMOVED"), build_ban_update("REINSTATE"))

    assert list_states() == [("error", "access_removed")]


def test_update_from_before_a_reconnection_is_ignored(owner_client, channel, receive_webhooks, list_states):
    owner_client.post("/connections", json=channel.credentials).raise_for_status()

    receive_webhooks(build_update("ACCOUNT_OFFBOARDED", age_seconds=60))

    assert list_states() == [CONNECTED]


def test_disconnected_account_stays_disconnected(owner_client, channel, receive_webhooks, list_states):
    owner_client.delete(f"/connections/{channel.connection.id}")

    receive_webhooks(build_update("ACCOUNT_DELETED"))

    assert list_states() == [("disconnected", None)]


def test_owner_is_emailed_once_when_the_connection_stops(owner, receive_webhooks, received_mails):
    receive_webhooks(build_partner_update("PARTNER_REMOVED"), build_partner_update("PARTNER_APP_UNINSTALLED"))

    assert [mail.subject for mail in received_mails] == ["WhatsApp has stopped working in Foyer"]
