import pytest
from hypothesis import assume, given
from hypothesis import strategies as st

from app.core.realtime import get_member_room
from app.schemas.team_channels import normalize_channel_name
from app.services.team_chat import team_channels


def list_channels(client):
    return client.get("/team-channels").json()["items"]


def get_unread_count(client):
    return list_channels(client)[0]["unreadCount"]


@pytest.fixture
def mark_read(team_channel):
    return lambda client, sequence: client.put(
        f"/team-channels/{team_channel.id}/read-cursor", json={"lastReadSequence": sequence}
    )


def test_new_workspace_has_a_general_channel(create_client, create_user):
    client = create_client(create_user())

    workspace = client.post("/workspaces", json={"name": "Oak", "timeZone": "Asia/Singapore", "country": "SG"}).json()

    client.headers["X-Workspace-Id"] = workspace["id"]
    assert [channel["name"] for channel in list_channels(client)] == ["general"]


def test_admin_creates_a_channel_with_a_normalized_name(admin_client):
    response = admin_client.post("/team-channels", json={"name": " #Front  Desk"})

    assert (response.status_code, response.json()["name"]) == (201, "front-desk")


@given(st.text())
def test_name_normalization_is_idempotent(text):
    assume(any(character.isalnum() for character in text))
    name = normalize_channel_name(text)

    assert normalize_channel_name(name) == name


@pytest.mark.parametrize("name", ["", "# -", "a" * 41, "a\0b"])
def test_invalid_name_is_refused(admin_client, name):
    assert admin_client.post("/team-channels", json={"name": name}).status_code == 422


def test_taken_name_is_refused_for_a_new_channel(admin_client, team_channel):
    assert admin_client.post("/team-channels", json={"name": "Front desk"}).json()["code"] == "channel_name_taken"


def test_taken_name_is_refused_for_a_rename(admin_client, team_channel, create_team_channel):
    create_team_channel(name="general")

    response = admin_client.patch(f"/team-channels/{team_channel.id}", json={"name": "general"})

    assert response.json()["code"] == "channel_name_taken"


def test_channel_count_is_limited(admin_client, team_channel, monkeypatch):
    monkeypatch.setattr(team_channels, "MAX_CHANNEL_COUNT", 1)

    assert admin_client.post("/team-channels", json={"name": "extra"}).json()["code"] == "channel_limit_reached"


def test_admin_restores_a_channel_without_renaming_it(admin_client, create_team_channel):
    channel = create_team_channel(archived=True)

    restored = admin_client.patch(f"/team-channels/{channel.id}", json={"archived": False}).json()

    assert (restored["name"], restored["archived"]) == ("front-desk", False)


def test_staff_cannot_create_or_archive(staff_client, team_channel):
    responses = [
        staff_client.post("/team-channels", json={"name": "mine"}),
        staff_client.patch(f"/team-channels/{team_channel.id}", json={"archived": True}),
    ]

    assert [response.status_code for response in responses] == [403, 403]


def test_other_workspace_cannot_reach_the_channel(other_workspace_client, team_channel, post_team_message, mark_read):
    responses = [
        other_workspace_client.patch(f"/team-channels/{team_channel.id}", json={"archived": True}),
        other_workspace_client.get(f"/team-channels/{team_channel.id}/messages"),
        post_team_message(other_workspace_client),
        mark_read(other_workspace_client, 1),
    ]

    assert ([response.status_code for response in responses], list_channels(other_workspace_client)) == ([404] * 4, [])


def test_unread_count_excludes_own_messages(owner_client, staff_client, post_team_message):
    for client in (owner_client, owner_client, staff_client):
        post_team_message(client)

    assert (get_unread_count(owner_client), get_unread_count(staff_client)) == (1, 2)


def test_reading_affects_only_the_reader(owner_client, admin_client, staff_client, post_team_message, mark_read):
    post_team_message(owner_client)

    mark_read(staff_client, 1)

    assert (get_unread_count(staff_client), get_unread_count(admin_client)) == (0, 1)


def test_cursor_never_moves_back(owner_client, staff_client, post_team_message, mark_read):
    post_team_message(owner_client)
    mark_read(staff_client, 1)

    mark_read(staff_client, 0)

    assert get_unread_count(staff_client) == 0


def test_cursor_cannot_pass_the_newest_message(owner_client, staff_client, post_team_message, mark_read):
    mark_read(staff_client, 99)

    post_team_message(owner_client)

    assert get_unread_count(staff_client) == 1


def test_history_before_joining_is_not_unread(owner_client, post_team_message, create_client, create_member):
    post_team_message(owner_client)

    assert get_unread_count(create_client(create_member())) == 0


def test_reading_is_published_to_the_reader_only(staff, staff_client, mark_read, published_events):
    mark_read(staff_client, 0)

    assert [(event.name, event.room) for event in published_events] == [("channel:read", get_member_room(staff.id))]


@pytest.mark.parametrize(("sequence", "expected_read"), [(1, False), (2, True)])
def test_mention_is_cleared_at_the_newest_message(
    owner_client, staff, staff_client, post_team_message, mark_read, sequence, expected_read
):
    post_team_message(owner_client)
    post_team_message(owner_client, mentions=[str(staff.id)])

    mark_read(staff_client, sequence)

    assert [item["read"] for item in staff_client.get("/notifications").json()["items"]] == [expected_read]


def test_list_previews_the_last_message(staff, staff_client, post_team_message, upload_attachment):
    post_team_message(staff_client, "First")
    post_team_message(staff_client, "", attachmentIds=[upload_attachment(staff_client)["id"] for _ in range(2)])

    [channel] = list_channels(staff_client)

    preview = channel["lastMessage"]
    assert (preview["memberId"], preview["body"], preview["attachmentKind"]) == (str(staff.id), "", "image")


def test_list_query_count_is_constant(staff_client, team_channel, create_team_channel, count_queries):
    expected_count = count_queries(lambda: list_channels(staff_client))
    for index in range(3):
        create_team_channel(name=f"channel-{index}")

    assert count_queries(lambda: list_channels(staff_client)) == expected_count
