"""Request builders and times for scheduling tests. Times are in the default test workspace's zone."""

from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from threading import Barrier
from zoneinfo import ZoneInfo

from pydantic_core import to_jsonable_python

from app.core.clock import get_current_time
from app.core.wall_clock import get_local_date, resolve_wall_clock_time

SINGAPORE = ZoneInfo("Asia/Singapore")
EDITABLE_FIELD_NAMES = ("title", "serviceIds", "start", "end", "staffIds", "location", "capacity", "notes", "version")


def get_monday_date(week_offset=0):
    """Return a Monday that is 2 to 8 days ahead, moved by week_offset weeks."""
    earliest_date = get_local_date(get_current_time(), SINGAPORE) + timedelta(days=2)
    return earliest_date + timedelta(days=-earliest_date.weekday() % 7, weeks=week_offset)


def get_monday_time(wall_clock_time, week_offset=0):
    return resolve_wall_clock_time(get_monday_date(week_offset), wall_clock_time, SINGAPORE)


def get_past_time():
    return get_current_time() - timedelta(days=1)


def list_starts(items):
    return [datetime.fromisoformat(item["start"]) for item in items]


def get_error(response):
    return response.status_code, response.json().get("code")


def get_invalid_fields(response):
    return list(response.json()["fieldErrors"])


def post_json(client, path, **body):
    return client.post(path, json=to_jsonable_python(body))


def get_json(client, path, **params):
    return client.get(path, params=to_jsonable_python(params)).raise_for_status().json()


def post_session(client, service, start=None, **fields):
    """Create a session that by default is on Monday from 10:00 to 11:00."""
    start = start or get_monday_time("10:00")
    defaults = {"title": "Reformer Basics", "serviceIds": [service.id], "capacity": 5}
    return post_json(client, "/sessions", **{**defaults, "start": start, "end": start + timedelta(hours=1), **fields})


def get_session(client, session_id):
    return get_json(client, f"/sessions/{session_id}")


def put_session(client, session, **changes):
    """Save changes to session, which is the detail that the editor read."""
    body = {name: session[name] for name in EDITABLE_FIELD_NAMES} | changes
    return client.put(f"/sessions/{session['id']}", json=to_jsonable_python(body))


def edit_session(client, session_id, **changes):
    return put_session(client, get_session(client, session_id), **changes)


def list_sessions(client, **params):
    period = {"start": get_monday_time("00:00"), "end": get_monday_time("00:00", week_offset=8)}
    return get_json(client, "/sessions", **{**period, **params})["items"]


def post_booking(client, session_id, customer, **fields):
    return post_json(client, f"/sessions/{session_id}/bookings", customerId=customer.id, **fields)


def run_concurrently(function, arguments):
    """Call function once for each argument, in threads that start together, and return the results."""
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))
