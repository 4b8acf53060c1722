from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from app.core.realtime import get_workspace_room


@pytest.fixture
def list_page(staff_client, team_channel):
    return lambda **params: staff_client.get(f"/team-channels/{team_channel.id}/messages", params=params).json()


@pytest.fixture
def archive_channel(admin_client, team_channel):
    return lambda: admin_client.patch(f"/team-channels/{team_channel.id}", json={"archived": True})


def list_notifications(client):
    return [(item["kind"], item["title"], item["text"]) for item in client.get("/notifications").json()["items"]]


def test_message_is_published_to_the_workspace(staff_client, workspace, post_team_message, published_events):
    message = post_team_message(staff_client).json()

    assert published_events == [("channel:message", {"message": message}, get_workspace_room(workspace.id))]


def test_pages_run_from_newest_to_oldest(staff_client, post_team_message, list_page):
    for body in "abc":
        post_team_message(staff_client, body)

    first_page = list_page(limit=2)
    second_page = list_page(limit=2, cursor=first_page["nextCursor"])

    assert [item["body"] for item in first_page["items"] + second_page["items"]] == ["c", "b", "a"]


def test_concurrent_repeats_store_one_message(staff_client, post_team_message, list_page):
    client_message_id = str(uuid4())

    with ThreadPoolExecutor(4) as executor:
        responses = list(
            executor.map(lambda _: post_team_message(staff_client, clientMessageId=client_message_id), range(4))
        )

    assert [response.json() for response in responses] == list_page()["items"] * 4


def test_concurrent_messages_get_consecutive_sequences(staff_client, post_team_message):
    with ThreadPoolExecutor(5) as executor:
        sequences = executor.map(lambda _: post_team_message(staff_client).json()["sequence"], range(5))

    assert sorted(sequences) == [1, 2, 3, 4, 5]


def test_blank_message_is_refused(staff_client, post_team_message):
    assert post_team_message(staff_client, "  ").status_code == 422


def test_archived_channel_refuses_a_message(staff_client, post_team_message, archive_channel):
    archive_channel()

    assert post_team_message(staff_client).json()["code"] == "channel_archived"


def test_repeat_succeeds_after_the_channel_is_archived(staff_client, post_team_message, archive_channel):
    message = post_team_message(staff_client).json()
    archive_channel()

    assert post_team_message(staff_client, clientMessageId=message["clientMessageId"]).json() == message


def test_mention_notifies_only_the_mentioned_colleague(
    owner, staff, owner_client, admin_client, staff_client, post_team_message
):
    post_team_message(owner_client, "@Noor Aziz can you cover?", mentions=[str(staff.id), str(staff.id), str(owner.id)])

    assert [list_notifications(client) for client in (staff_client, admin_client, owner_client)] == [
        [("mention", "Jo Lim in #front-desk", "@Noor Aziz can you cover?")],
        [],
        [],
    ]


def test_member_of_another_workspace_cannot_be_mentioned(staff_client, other_workspace_owner, post_team_message):
    assert post_team_message(staff_client, mentions=[str(other_workspace_owner.id)]).status_code == 404


def test_page_query_count_is_constant(staff_client, post_team_message, upload_attachment, list_page, count_queries):
    for _ in range(3):
        post_team_message(staff_client, attachmentIds=[upload_attachment(staff_client)["id"]])

    assert count_queries(lambda: list_page(limit=3)) == count_queries(lambda: list_page(limit=1))
