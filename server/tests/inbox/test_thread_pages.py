from datetime import timedelta

import pytest

from app.core.clock import get_current_time


@pytest.fixture
def messages(conversation, add_message):
    """Nine messages with the bodies 0 to 8. They share one timestamp, so arrival decides their order."""
    created_at = get_current_time()
    return [add_message(conversation, str(index), created_at=created_at) for index in range(9)]


@pytest.fixture
def get_page(staff_client, conversation):
    return lambda **params: staff_client.get(f"/conversations/{conversation.id}/messages", params=params).json()


def join_bodies(page):
    return "".join(item["body"] for item in page["items"])


def test_pages_run_from_newest_to_oldest(get_page, messages):
    first_page = get_page(limit=5)
    second_page = get_page(limit=5, cursor=first_page["nextCursor"])

    assert (join_bodies(first_page), first_page["newerCursor"]) == ("87654", None)
    assert (join_bodies(second_page), second_page["nextCursor"]) == ("3210", None)


def test_platform_timestamp_outranks_arrival(get_page, conversation, add_message):
    add_message(conversation, "1")
    add_message(conversation, "0", created_at=get_current_time() - timedelta(minutes=1))

    assert join_bodies(get_page()) == "10"


def test_page_around_a_message_continues_in_both_directions(get_page, messages):
    page = get_page(around=messages[4].id, limit=4)

    assert join_bodies(page) == "65432"
    assert join_bodies(get_page(cursor=page["nextCursor"])) == "10"
    assert join_bodies(get_page(after=page["newerCursor"])) == "87"


def test_newer_page_continues_with_the_older_one(get_page, messages):
    newer_page = get_page(after=get_page(around=messages[4].id, limit=2)["newerCursor"], limit=2)

    assert join_bodies(get_page(cursor=newer_page["nextCursor"])) == "543210"


def test_page_around_the_newest_message_has_no_newer_cursor(get_page, messages):
    assert get_page(around=messages[-1].id)["newerCursor"] is None


def test_message_of_another_conversation_is_not_a_center(get_page, create_conversation, add_message):
    assert get_page(around=add_message(create_conversation()).id)["code"] == "not_found"


def test_malformed_cursor_is_rejected(get_page):
    assert get_page(after="abc")["code"] == "validation_failed"


def test_two_positions_are_rejected(get_page, messages):
    assert get_page(around=messages[0].id, cursor=get_page(limit=1)["nextCursor"])["code"] == "validation_failed"


def test_reply_quotes_a_message_outside_its_page(get_page, conversation, messages, add_message):
    add_message(conversation, "That one", reply_to_message_id=messages[0].id)

    [item] = get_page(limit=1)["items"]

    assert item["replyTo"]["body"] == "0"


def test_page_runs_one_query_after_authentication(get_page, messages, count_queries):
    assert count_queries(get_page) == 2
