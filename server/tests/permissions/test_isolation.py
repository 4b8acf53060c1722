"""Replaces each record id of a valid request, in its path or body, with the id of another workspace's record."""

import json
import re
from datetime import timedelta
from uuid import uuid4

import pytest

from app.core.clock import get_current_time
from tests.permissions.routes import LEVELS, OPENAPI_DOCUMENT, OPERATIONS, Level

PLACEHOLDER_PATTERN = re.compile(r"\{(\w+_id)\}")
START = get_current_time().replace(minute=0, second=0, microsecond=0) + timedelta(days=3)
PERIOD = {"start": START.isoformat(), "end": (START + timedelta(hours=1)).isoformat()}
BOOKING = {"customerId": "{customer_id}", "conversationId": "{conversation_id}"}
SESSION = {**PERIOD, "title": "Barre", "capacity": 5, "serviceIds": ["{service_id}"]}
BLOCK = {"weekday": 3, "startTime": "09:00", "endTime": "12:00", "forBooking": True, "forRostering": True}
TEMPLATE = {"clientMessageId": str(uuid4()), "name": "hello", "language": "en"}
FORM = {
    "title": "Trial",
    "fields": [{"key": "a", "label": "Class", "type": "sessionPicker", "serviceIds": ["{service_id}"]}],
}
MESSAGE = {"clientMessageId": str(uuid4()), "body": "Hello"}

# A route can have several bodies, where one id would stop the request before the next is read.
BODIES = {
    "add_waitlist_entry": [BOOKING],
    "book_free_time": [{**BOOKING, "serviceId": "{service_id}", "staffId": "{member_id}", "start": PERIOD["start"]}],
    "book_remaining_sessions": [BOOKING],
    "cancel_booking": [{}],
    "cancel_session": [{}],
    "change_member_role": [{"role": "admin"}],
    "copy_roster_day": [{"sourceWeekday": 0, "targetWeekdays": [1]}],
    "create_availability_exception": [{**PERIOD, "kind": "timeOff"}],
    "create_booking": [BOOKING],
    "create_customer": [{"name": "Maya", "conversationId": "{conversation_id}"}],
    "create_form": [FORM],
    "create_internal_note": [{**MESSAGE, "mentions": ["{member_id}"]}],
    "create_roster_block": [BLOCK],
    "create_session": [{**SESSION, "staffIds": ["{member_id}"]}, {**SESSION, "bookings": [BOOKING]}],
    "mark_conversation_read": [{"lastReadMessageId": "{message_id}"}],
    "mark_team_channel_read": [{"lastReadSequence": 0}],
    "merge_customers": [{"duplicateId": "{duplicate_id}"}],
    "move_booking": [{"sessionId": "{other_session_id}"}],
    "preview_series": [{**PERIOD, "staffIds": ["{member_id}"], "repeat": {"count": 2}}],
    "send_message": [{**MESSAGE, "attachmentIds": ["{attachment_id}"], "replyToMessageId": "{message_id}"}],
    "send_team_message": [{**MESSAGE, "attachmentIds": ["{attachment_id}"], "mentions": ["{member_id}"]}],
    "send_template": [TEMPLATE],
    "start_conversation": [{**TEMPLATE, "connectionId": "{connection_id}", "phone": "+6585550117"}],
    "update_attendance": [{"attendance": "checkedIn"}],
    "update_availability_exception": [{**PERIOD, "kind": "timeOff"}],
    "update_booking": [{"guestCount": 1}],
    "update_canned_response": [{"title": "Hours", "body": "We open at 9."}],
    "update_conversation": [{"assigneeId": "{member_id}", "customerId": "{customer_id}"}],
    "update_customer": [{"name": "Maya"}],
    "update_form": [{**FORM, "version": 1}],
    "update_notice_settings": [{"connectionId": "{connection_id}", "enabledKinds": [], "reminderLeadHours": 24}],
    "update_read_cursor": [{"lastReadMessageId": "{message_id}"}, {"scrollMessageId": "{message_id}"}],
    "update_roster_block": [BLOCK],
    "update_service": [{"name": "Barre"}],
    "update_team_channel": [{"archived": True}],
    "update_session": [
        {**SESSION, "version": 1, "staffIds": ["{member_id}"]},
        {**SESSION, "version": 1, "bookingChanges": {"add": [BOOKING], "cancel": ["{booking_id}"]}},
        {**SESSION, "version": 1, "bookingChanges": {"update": [{"bookingId": "{booking_id}", "guestCount": 1}]}},
    ],
}
QUERIES = {"list_customer_bookings": "?period=upcoming", "list_messages": "?around={message_id}"}
# Its id names a pending login of one member, not a record; the tests of that login cover it.
EXCLUDED_NAMES = {"connect_login_account"}

WORKSPACE_NAMES = [name for name, level in LEVELS.items() if level >= Level.STAFF and name not in EXCLUDED_NAMES]
REQUEST_TEMPLATES = [
    pytest.param(template, id=name)
    for name in WORKSPACE_NAMES
    for body in BODIES.get(name, [None])
    if PLACEHOLDER_PATTERN.search(
        template := json.dumps(
            {
                "method": OPERATIONS[name]["method"],
                "url": OPERATIONS[name]["path"] + QUERIES.get(name, ""),
                "json": body,
            }
        )
    )
]


def send_request(client, template, record_ids):
    return client.request(**json.loads(PLACEHOLDER_PATTERN.sub(lambda match: record_ids[match[1]], template)))


def has_id_in_body(operation):
    schema = operation.get("requestBody", {}).get("content", {}).get("application/json", {}).get("schema", {})
    schemas = OPENAPI_DOCUMENT["components"]["schemas"]
    return any('"uuid"' in json.dumps(schemas[name]) for name in re.findall(r'schemas/([\w-]+)"', json.dumps(schema)))


def test_every_body_with_an_id_has_an_example():
    assert {name for name in WORKSPACE_NAMES if has_id_in_body(OPERATIONS[name])} <= set(BODIES)


@pytest.mark.parametrize("template", REQUEST_TEMPLATES)
def test_id_of_another_workspace_is_not_found(template, owner_client, owner, other_workspace_owner, create_record_ids):
    own_ids, foreign_ids = create_record_ids(owner), create_record_ids(other_workspace_owner)
    id_names = set(PLACEHOLDER_PATTERN.findall(template))

    status_codes = {
        name: send_request(owner_client, template, own_ids | {name: foreign_ids[name]}).status_code for name in id_names
    }

    assert status_codes == dict.fromkeys(id_names, 404)
    assert send_request(owner_client, template, own_ids).status_code != 404
