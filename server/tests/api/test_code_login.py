import re
from datetime import timedelta

import pytest

from app.core.clock import get_current_time
from app.services.accounts import login

EMAIL = "jo@test.example"


@pytest.fixture
def request_code(anonymous_client, create_user, run_tasks, received_mails):
    create_user(email=EMAIL)

    def request_and_read_code():
        anonymous_client.post("/auth/code/request", json={"email": EMAIL})
        run_tasks()
        return re.search(r"\d{6}", received_mails[0].body).group()

    return request_and_read_code


@pytest.fixture
def verify_code(anonymous_client):
    return lambda code: anonymous_client.post("/auth/code/verify", json={"email": EMAIL, "code": code})


def get_different_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_mailed_code_signs_the_user_in(request_code, verify_code):
    response = verify_code(request_code())

    assert response.json()["user"]["email"] == EMAIL


def test_wrong_code_is_rejected(request_code, verify_code):
    response = verify_code(get_different_code(request_code()))

    assert (response.status_code, response.json()["code"]) == (401, "wrong_code")


def test_code_is_single_use(request_code, verify_code):
    code = request_code()
    verify_code(code)

    assert verify_code(code).status_code == 401


def test_code_expires_after_ten_minutes(request_code, verify_code, time_machine):
    code = request_code()

    time_machine.move_to(get_current_time() + timedelta(minutes=10, seconds=1))

    assert verify_code(code).status_code == 401


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(request_code, verify_code, failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        verify_code(get_different_code(code))

    assert verify_code(code).status_code == expected_status


def test_second_request_issues_a_usable_code(request_code, verify_code):
    request_code()

    assert verify_code(request_code()).status_code == 200


def test_unknown_email_is_accepted_and_gets_no_mail(anonymous_client, run_tasks, received_mails):
    response = anonymous_client.post("/auth/code/request", json={"email": "nobody@test.example"})
    run_tasks()

    assert (response.status_code, len(received_mails)) == (204, 0)


def test_code_requests_are_rate_limited(anonymous_client):
    for _ in range(login.CODE_REQUEST_LIMIT.amount):
        anonymous_client.post("/auth/code/request", json={"email": EMAIL})

    assert anonymous_client.post("/auth/code/request", json={"email": EMAIL}).status_code == 429
