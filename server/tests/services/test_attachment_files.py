from datetime import timedelta
from io import BytesIO
from uuid import UUID

import pytest

from app.core.clock import get_current_time
from app.core.database import open_transaction
from app.core.settings import get_settings
from app.integrations.storage import get_storage
from app.models.attachments import Attachment, AttachmentKind
from app.services.files import attachment_files, attachments
from tests.media import PDF_CONTENT, create_animation, create_image


def load_attachment(attachment_id):
    with open_transaction() as db:
        return db.get(Attachment, attachment_id)


def count_files(workspace):
    return sum(path.is_file() for path in (get_settings().storage_directory / str(workspace.id)).rglob("*"))


def delete_attachments(message):
    with open_transaction() as db:
        attachments.delete_message_attachments(db, [message.id])


@pytest.fixture
def message(add_message, conversation):
    return add_message(conversation, "")


@pytest.fixture
def create_pending(message):
    def create_with_kind(kind=AttachmentKind.IMAGE):
        with open_transaction() as db:
            return attachments.create_pending_attachment(db, message=message, kind=kind, source="media-1").id

    return create_with_kind


@pytest.mark.parametrize(
    ("kind", "content", "expected"),
    [
        (AttachmentKind.IMAGE, create_image(), ("image", "image.jpg")),
        (AttachmentKind.STICKER, create_animation("WEBP"), ("sticker", "sticker.webp")),
        (AttachmentKind.IMAGE, create_image()[:200], ("document", "image.jpg")),
    ],
    ids=["photo", "sticker", "undecodable"],
)
def test_download_completes_the_attachment(create_pending, kind, content, expected):
    attachment_id = create_pending(kind)

    attachment_files.store_downloaded_file(attachment_id, BytesIO(content))

    attachment = load_attachment(attachment_id)
    assert (attachment.status, attachment.source, attachment.kind, attachment.name) == ("ready", None, *expected)


def test_image_sent_as_a_document_is_kept_unchanged(create_pending):
    attachment_id = create_pending(AttachmentKind.DOCUMENT)
    scan = create_image("PNG", size=(4000, 100))

    attachment_files.store_downloaded_file(attachment_id, BytesIO(scan))

    assert attachment_files.read_attachment_file(load_attachment(attachment_id)).content == scan


def test_download_for_an_unsent_message_leaves_no_file(create_pending, message, workspace):
    attachment_id = create_pending()
    delete_attachments(message)

    attachment_files.store_downloaded_file(attachment_id, BytesIO(create_image()))

    assert (load_attachment(attachment_id).status, count_files(workspace)) == ("failed", 0)


def test_deletion_removes_the_row_and_files(create_pending, message, workspace, run_tasks):
    attachment_id = create_pending()
    attachment_files.store_downloaded_file(attachment_id, BytesIO(create_image()))

    delete_attachments(message)
    run_tasks()

    assert (load_attachment(attachment_id), count_files(workspace)) == (None, 0)


@pytest.mark.parametrize(("age_days", "expected_file_count"), [(6, 2), (8, 0)])
def test_unsent_upload_is_kept_for_seven_days(
    staff_client, upload_attachment, workspace, time_machine, run_tasks, age_days, expected_file_count
):
    upload_attachment(staff_client)
    time_machine.move_to(get_current_time() + timedelta(days=age_days))

    run_tasks("delete_unlinked_attachments")

    assert count_files(workspace) == expected_file_count


def test_files_of_an_interrupted_upload_are_deleted(staff, workspace, time_machine, run_tasks, monkeypatch):
    write_file = get_storage().write_file

    def write_and_fail(key, file):
        write_file(key, file)
        raise OSError("the disk is full")

    monkeypatch.setattr(get_storage(), "write_file", write_and_fail)
    with pytest.raises(OSError, match="full"):
        attachment_files.store_upload(member=staff, file=BytesIO(PDF_CONTENT), name="prices.pdf")
    time_machine.move_to(get_current_time() + timedelta(days=8))

    run_tasks("delete_unlinked_attachments")

    assert count_files(workspace) == 0


def test_sent_upload_is_kept(staff_client, upload_attachment, post_team_message, time_machine, run_tasks):
    attachment_id = upload_attachment(staff_client)["id"]
    post_team_message(staff_client, attachmentIds=[attachment_id])
    time_machine.move_to(get_current_time() + timedelta(days=400))

    run_tasks("delete_unlinked_attachments")

    assert load_attachment(UUID(attachment_id)).status == "ready"
