from datetime import timedelta
from uuid import uuid4

import httpx
import pytest

from app.core.clock import get_current_time
from tests.media import PDF_CONTENT


@pytest.fixture
def document(staff_client, upload_attachment):
    return upload_attachment(staff_client, PDF_CONTENT, "价目表 2027.pdf")


def test_other_workspace_cannot_read_an_attachment(other_workspace_client, document):
    assert other_workspace_client.get(f"/attachments/{document['id']}").status_code == 404


def test_other_workspace_upload_cannot_be_sent_to_a_customer(
    staff_client, other_workspace_client, upload_attachment, conversation
):
    attachment_ids = [upload_attachment(other_workspace_client)["id"]]

    response = staff_client.post(f"/conversations/{conversation.id}/messages", json={"attachmentIds": attachment_ids})

    assert response.status_code == 404


def test_other_workspace_upload_cannot_be_sent_to_a_channel(
    staff_client, other_workspace_client, upload_attachment, post_team_message
):
    attachment_ids = [upload_attachment(other_workspace_client)["id"]]

    assert post_team_message(staff_client, attachmentIds=attachment_ids).status_code == 404


def test_colleague_upload_cannot_be_sent(owner_client, document, post_team_message):
    assert post_team_message(owner_client, attachmentIds=[document["id"]]).json()["code"] == "attachment_unavailable"


def test_upload_cannot_be_sent_twice(staff_client, document, post_team_message):
    post_team_message(staff_client, attachmentIds=[document["id"]])

    assert post_team_message(staff_client, attachmentIds=[document["id"]]).json()["code"] == "attachment_unavailable"


def test_repeated_attachment_id_is_refused(staff_client, document, post_team_message):
    assert post_team_message(staff_client, attachmentIds=[document["id"]] * 2).status_code == 422


def test_attachments_keep_the_order_of_the_request(staff_client, upload_attachment, post_team_message):
    attachment_ids = sorted((upload_attachment(staff_client)["id"] for _ in range(3)), reverse=True)

    message = post_team_message(staff_client, attachmentIds=attachment_ids).json()

    assert [attachment["id"] for attachment in message["attachments"]] == attachment_ids


def test_document_is_served_as_an_inert_download(anonymous_client, document):
    headers = anonymous_client.get(document["url"]).headers

    assert headers["Content-Disposition"] == "attachment; filename*=UTF-8''%E4%BB%B7%E7%9B%AE%E8%A1%A8%202027.pdf"
    assert (headers["Content-Type"], headers["X-Content-Type-Options"]) == ("application/pdf", "nosniff")
    assert "sandbox" in headers["Content-Security-Policy"]


@pytest.mark.parametrize(
    "change_url",
    [
        lambda url: url.copy_set_param("signature", "é" * 64),
        lambda url: url.copy_set_param("expires", int(url.params["expires"]) + 1),
        lambda url: url.copy_with(path=url.path.replace("original", "thumbnail")),
        lambda url: url.copy_with(path=f"/files/{uuid4()}/original"),
    ],
    ids=["signature", "expiry", "variant", "attachment"],
)
def test_altered_url_is_refused(anonymous_client, document, change_url):
    assert anonymous_client.get(change_url(httpx.URL(document["url"]))).status_code == 403


def test_url_expires(anonymous_client, document, time_machine):
    time_machine.move_to(get_current_time() + timedelta(hours=2))

    assert anonymous_client.get(document["url"]).json()["code"] == "file_url_invalid"


def test_expired_url_can_be_refreshed(anonymous_client, create_client, owner, document, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=1))

    url = create_client(owner).get(f"/attachments/{document['id']}").json()["url"]

    assert anonymous_client.get(url).content == PDF_CONTENT


def test_url_is_stable_within_an_hour(create_client, owner, document, time_machine):
    start = get_current_time().replace(minute=0) + timedelta(hours=1)

    def get_url_at(minute):
        time_machine.move_to(start + timedelta(minutes=minute))
        return create_client(owner).get(f"/attachments/{document['id']}").json()["url"]

    assert get_url_at(1) == get_url_at(55)


def test_url_stops_working_when_the_workspace_is_deleted(anonymous_client, document, workspace, save_record):
    workspace.deleted_at = get_current_time()
    save_record(workspace)

    assert anonymous_client.get(document["url"]).status_code == 404
