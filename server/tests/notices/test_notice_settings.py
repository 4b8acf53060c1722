from datetime import UTC, datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.models.sessions import Session
from app.services.notices import wording

names = st.text(min_size=1, max_size=80).filter(str.strip)


@pytest.fixture
def put_settings(owner_client, whatsapp_channel):
    def put_with_defaults(*kinds, client=owner_client):
        payload = {"connectionId": str(whatsapp_channel.connection.id), "enabledKinds": kinds, "reminderLeadHours": 24}
        return client.put("/notice-settings", json=payload)

    return put_with_defaults


def get_template_statuses(client):
    templates = client.get("/notice-settings").json()["templates"]
    return {item["kind"]: item["status"] for item in templates if item["status"] != "notSubmitted"}


def test_everything_is_off_by_default(owner_client):
    assert owner_client.get("/notice-settings").json()["enabledKinds"] == []


def test_turning_on_submits_only_that_template(owner_client, put_settings):
    put_settings("reminder")

    assert get_template_statuses(owner_client) == {"reminder": "pending"}


def test_turning_on_again_reuses_the_template(put_settings, whatsapp_channel):
    for kinds in (["reminder"], [], ["reminder"]):
        put_settings(*kinds).raise_for_status()

    assert [item.name for item in whatsapp_channel.account.templates].count("foyer_booking_reminder") == 1


@pytest.mark.parametrize(
    ("meta_status", "expected_status"), [("APPROVED", "approved"), ("REJECTED", "rejected"), ("DISABLED", "paused")]
)
def test_check_shows_the_review_result(owner_client, put_settings, whatsapp_channel, meta_status, expected_status):
    put_settings("move")
    whatsapp_channel.review_templates(meta_status)

    owner_client.post("/notice-settings/template-checks")

    assert get_template_statuses(owner_client) == {"move": expected_status}


def test_failed_submission_leaves_notices_off(owner_client, put_settings, whatsapp_channel):
    whatsapp_channel.inject_fault("server_error", operation="template", call_number=2)

    assert put_settings("reminder").json()["code"] == "meta_unavailable"
    assert owner_client.get("/notice-settings").json()["enabledKinds"] == []


def test_turning_off_needs_no_connection(owner_client, put_settings, whatsapp_channel):
    put_settings("reminder")
    owner_client.delete(f"/connections/{whatsapp_channel.connection.id}")

    assert put_settings().json()["enabledKinds"] == []


def test_staff_cannot_change_settings(put_settings, staff_client):
    assert put_settings("reminder", client=staff_client).status_code == 403


def test_connection_of_another_workspace_is_not_found(put_settings, other_workspace_client):
    assert put_settings("reminder", client=other_workspace_client).status_code == 404


@given(names, names, st.lists(st.lists(names, min_size=1, max_size=10), min_size=1, max_size=8))
def test_any_notice_is_within_whatsapp_limits(customer_name, business_name, services_by_session):
    service_names, sessions = {}, []
    for index, services in enumerate(services_by_session):
        session_services = {uuid4(): name.ljust(80, "x") for name in services}
        service_names |= session_services
        start = datetime(2027, 1, 20, 12, tzinfo=UTC) + timedelta(weeks=index)
        sessions.append(Session(service_ids=list(session_services), start=start))

    sessions_text = wording.format_sessions(sessions, service_names, ZoneInfo("Asia/Singapore"))
    values = wording.build_values(customer_name=customer_name, business_name=business_name, sessions_text=sessions_text)

    texts = [template.render_text(values) for template in wording.TEMPLATES.values()]
    assert all(len(text) <= 1024 and text == " ".join(text.split()) for text in texts)
