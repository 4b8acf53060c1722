import re
from datetime import UTC, datetime, timedelta
from html import escape

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from icalendar import Calendar
from redis import RedisError
from sqlmodel import select

from app.api.routes import public_forms
from app.core.clock import get_current_time
from app.models.sessions import Booking, BookingStatus, SessionStatus

MARKUP = "<img src=x onerror=alert(1)>"
FUTURE_START = datetime(2041, 1, 18, 1, 30, tzinfo=UTC)


def list_offered_ids(html):
    return re.findall(r'name="field-session" value="([^"]+)"', html)


def test_page_lists_only_bookable_sessions_of_the_chosen_public_services(
    anonymous_client, booking_form, create_session, create_service, create_booking, customer, service
):
    offered = create_session()
    create_booking(create_session(capacity=2), customer, guest_count=1)
    create_session(start=get_current_time() - timedelta(minutes=5))
    create_session(status=SessionStatus.CANCELLED)
    create_session(service_ids=[create_service(name="Yoga").id])
    create_session(service_ids=[service.id, create_service(name="Physio", is_public=False).id])

    assert list_offered_ids(anonymous_client.get(booking_form["publicUrl"]).text) == [str(offered.id)]


def test_session_shows_its_service_and_local_time_but_not_its_title(anonymous_client, booking_form, create_session):
    create_session(start=FUTURE_START, title="Maya's assessment")

    html = anonymous_client.get(booking_form["publicUrl"]).text

    assert all(text in html for text in ["Reformer", "Fri 18 Jan, 9:30 – 10:30", "Singapore time", "5 left"])
    assert "assessment" not in html


def test_page_without_sessions_links_to_the_connected_whatsapp_number(
    anonymous_client, booking_form, whatsapp_channel, save_record
):
    whatsapp_channel.connection.handle = "+65 6555 0100"
    save_record(whatsapp_channel.connection)

    assert 'href="https://wa.me/6565550100"' in anonymous_client.get(booking_form["publicUrl"]).text


def test_page_has_no_whatsapp_link_without_a_connected_number(anonymous_client, booking_form):
    assert "WhatsApp</a>" not in anonymous_client.get(booking_form["publicUrl"]).text


def test_chosen_later_session_stays_visible_after_an_error(booking_form, create_session, submit_form):
    sessions = [create_session(start=FUTURE_START + timedelta(days=index)) for index in range(19)]

    html = submit_form(booking_form, sessions[12], phone="").text

    assert list_offered_ids(html) == [str(session.id) for session in sessions]
    assert re.findall(r"<details (\w*)>", html) == ["open", "open", ""]


def test_page_loads_only_its_own_assets_under_a_strict_policy(anonymous_client, booking_form):
    response = anonymous_client.get(booking_form["publicUrl"])

    asset_paths = re.findall(r'(?:href|src)="([^"]+)"', response.text)
    assert all(path.startswith("/f/assets/") for path in asset_paths)
    assert {anonymous_client.get(path).status_code for path in asset_paths} == {200}
    assert response.headers["Content-Security-Policy"].startswith("default-src 'none'; script-src 'self';")


def test_markup_is_shown_as_text(owner_client, create_form, create_session, session_picker, submit_form, service):
    owner_client.patch(f"/services/{service.id}", json={"name": MARKUP})
    fields = [
        {"key": "note", "label": MARKUP, "type": "text"},
        {"key": "level", "label": MARKUP, "type": "choice", "options": [f'">{MARKUP}']},
        {**session_picker, "label": MARKUP},
    ]
    form = create_form(*fields, title=MARKUP, description=MARKUP)
    session = create_session(location=MARKUP)

    error_page = submit_form(form, answers={"note": f'">{MARKUP}'}, name=f'">{MARKUP}', token=f'">{MARKUP}').text
    confirmation_page = submit_form(form, session).text

    for html in (error_page, confirmation_page):
        assert "<img" not in html
        assert escape(MARKUP) in html


def test_input_is_kept_after_an_error(create_form, session_picker, create_session, submit_form):
    form = create_form({"key": "level", "label": "Level", "type": "choice", "options": ["New"]}, session_picker)
    session = create_session()

    response = submit_form(form, session, {"level": "New"}, phone="12", guests="2", consent="yes")

    assert (response.status_code, "Check this number" in response.text) == (422, True)
    assert re.findall(r'value="([^"]+)" checked', response.text) == ["New", str(session.id), "yes"]
    assert all(f'value="{value}"' in response.text for value in ["Sofia Reyes", "12", "2"])


@pytest.mark.parametrize(
    ("field", "answer", "message"),
    [
        ({"type": "text", "required": True}, " ", "Fill in this field."),
        ({"type": "text"}, "x" * 1001, "Use 1,000 characters or fewer."),
        ({"type": "phone"}, "soon", "Check this number."),
        ({"type": "choice", "options": ["New"]}, "Other", "Choose one."),
    ],
)
def test_invalid_answer_is_explained(create_form, submit_form, field, answer, message):
    form = create_form({"key": "question", "label": "Question", **field})

    assert message in submit_form(form, answers={"question": answer}).text


@settings(max_examples=30)
@given(st.dictionaries(st.sampled_from(["name", "phone", "guests", "token", "field-session"]), st.text(max_size=90)))
def test_arbitrary_input_renders_the_form_again(booking_form, submit_form, values):
    assert submit_form(booking_form, **values).status_code == 422


def test_rate_limited_visitor_keeps_their_input(create_form, submit_form, list_submissions, override_settings):
    override_settings(form_submissions_per_minute=1)
    form = create_form()
    submit_form(form)

    response = submit_form(form, name="Ben Carter")

    assert (response.status_code, 'value="Ben Carter"' in response.text) == (429, True)
    assert len(list_submissions(form)) == 1


def test_visitor_keeps_their_input_while_redis_is_unavailable(create_form, submit_form, monkeypatch):
    def raise_redis_error(*arguments, **options):
        raise RedisError

    monkeypatch.setattr(public_forms, "check_rate_limit", raise_redis_error)

    response = submit_form(create_form())

    assert (response.status_code, 'value="Sofia Reyes"' in response.text) == (503, True)


def test_inactive_form_is_closed(anonymous_client, create_form, submit_form, list_submissions):
    form = create_form(active=False)

    responses = [anonymous_client.get(form["publicUrl"]), submit_form(form)]

    assert all("This form is closed" in response.text for response in responses)
    assert list_submissions(form) == []


def test_form_of_a_deleted_workspace_is_not_found(anonymous_client, booking_form, workspace, save_record):
    save_record(workspace.sqlmodel_update({"deleted_at": get_current_time()}))

    assert anonymous_client.get(booking_form["publicUrl"]).status_code == 404


@pytest.mark.parametrize("path", ["/f/unknown", "/f/a%00b", "/f/unknown/confirmations/1", "/f/assets/missing.css"])
def test_wrong_link_gets_a_page(anonymous_client, path):
    response = anonymous_client.get(path)

    assert (response.status_code, "find this page" in response.text) == (404, True)


def test_confirmation_links_to_a_calendar_file(anonymous_client, booking_form, create_session, submit_form):
    html = submit_form(booking_form, create_session(start=FUTURE_START, location="Room 1\nEND:VEVENT")).text

    response = anonymous_client.get(re.search(r'href="([^"]+\.ics)"', html).group(1))

    [event] = Calendar.from_ical(response.content).walk("VEVENT")
    assert (event.start, event.end) == (FUTURE_START, FUTURE_START + timedelta(hours=1))
    assert (event["summary"], event["location"]) == ("Reformer at Oak Studio", "Oak Studio, Room 1\nEND:VEVENT")


def test_confirmation_shows_a_cancelled_session(
    anonymous_client, booking_form, create_session, submit_form, save_record
):
    session = create_session()
    confirmation_url = submit_form(booking_form, session).url

    save_record(session.sqlmodel_update({"status": SessionStatus.CANCELLED}))

    assert "This booking was cancelled" in anonymous_client.get(confirmation_url).text


def test_confirmation_shows_a_cancelled_booking(db, anonymous_client, booking_form, create_session, submit_form):
    confirmation_url = submit_form(booking_form, create_session()).url

    db.exec(select(Booking)).one().status = BookingStatus.CANCELLED
    db.commit()

    assert "This booking was cancelled" in anonymous_client.get(confirmation_url).text
