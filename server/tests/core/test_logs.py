import io
import json
import logging

import pytest

from app.core.logs import create_formatter, redact_task_exception
from app.services.accounts import login
from app.workers.main import celery
from tests.waiting import wait_until

CONFIDENTIAL_TEXT = "knee-injury"


@pytest.fixture
def log_output(override_settings, caplog, api_url):
    """The JSON lines that the application and Celery log during the test."""
    override_settings(log_format="json")
    caplog.set_level(logging.INFO, "app")
    handler = logging.StreamHandler(io.StringIO())
    handler.setFormatter(create_formatter())
    handler.addFilter(redact_task_exception)
    logging.getLogger().addHandler(handler)
    yield handler.stream
    logging.getLogger().removeHandler(handler)


def test_request_is_logged_with_the_id_of_its_response(staff_client, log_output):
    response = staff_client.get("/members")

    record = json.loads(wait_until(log_output.getvalue))

    assert (record["request_id"], record["route"], record["status"]) == (
        response.headers["X-Request-Id"],
        "list_members",
        200,
    )


def test_query_string_is_not_logged(staff_client, log_output):
    staff_client.get("/customers", params={"q": CONFIDENTIAL_TEXT})

    assert CONFIDENTIAL_TEXT not in wait_until(log_output.getvalue)


def test_failed_task_is_logged_without_its_arguments_or_exception_text(log_output, monkeypatch):
    def raise_error(email):
        raise ValueError(email)

    monkeypatch.setattr(login, "send_login_code", raise_error)

    celery.tasks["send_login_code"].apply([CONFIDENTIAL_TEXT])

    assert "builtins.ValueError" in log_output.getvalue()
    assert CONFIDENTIAL_TEXT not in log_output.getvalue()
