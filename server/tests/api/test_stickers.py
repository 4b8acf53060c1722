from datetime import timedelta
from io import BytesIO

import pytest
from PIL import Image, ImageSequence
from sqlmodel import select

from app.core.clock import get_current_time
from app.core.settings import get_settings
from app.integrations.storage import get_storage
from app.models.attachments import Sticker
from app.models.connections import Platform
from app.services.files import stickers
from app.services.media.animations import MAX_ANIMATED_WEBP_BYTES, MAX_FRAME_COUNT, read_frames
from tests.media import PDF_CONTENT, create_animation, create_image


def post_sticker(client, content=None):
    return client.post("/stickers", files={"file": ("Wave.gif", content or create_animation())})


def list_urls(client):
    return [item["url"] for item in client.get("/stickers").json()["items"]]


def open_whatsapp_file(workspace, gif_url):
    file = stickers.read_sticker_file(workspace_id=workspace.id, gif_url=gif_url, platform=Platform.WHATSAPP)
    assert len(file.content) <= MAX_ANIMATED_WEBP_BYTES
    return Image.open(BytesIO(file.content))


@pytest.fixture
def sticker(staff_client):
    return post_sticker(staff_client).json()


@pytest.fixture
def send_sticker(staff_client, conversation):
    return lambda url: staff_client.post(f"/conversations/{conversation.id}/messages", json={"gifUrl": url})


def test_at_least_twelve_animated_gifs_are_bundled(staff_client, anonymous_client):
    images = [Image.open(BytesIO(anonymous_client.get(url).content)) for url in list_urls(staff_client)]

    assert len(images) >= 12
    assert {(image.format, image.is_animated) for image in images} == {("GIF", True)}


def test_every_sticker_has_an_animated_webp_within_whatsapp_limits(staff_client, workspace, sticker):
    images = [open_whatsapp_file(workspace, url) for url in list_urls(staff_client)]

    assert {(image.format, image.size, image.is_animated) for image in images} == {("WEBP", (512, 512), True)}


def test_upload_is_listed_first_for_the_team(owner_client, sticker):
    assert owner_client.get("/stickers").json()["items"][0] == sticker


def test_upload_keeps_its_frames_and_is_padded_with_transparency(anonymous_client, sticker):
    image = Image.open(BytesIO(anonymous_client.get(sticker["url"]).content))

    assert [frame.convert("RGBA").getpixel((0, 0))[3] for frame in ImageSequence.Iterator(image)] == [0, 0, 0]


def test_photo_becomes_a_still_sticker(staff_client, workspace):
    url = post_sticker(staff_client, create_image()).json()["url"]

    assert open_whatsapp_file(workspace, url).size == (512, 512)


def test_preview_frame_of_a_camera_file_is_not_animated():
    photo = create_animation("MPO", frame_count=2)

    assert len(read_frames(BytesIO(photo))) == 1


def test_long_animation_is_reduced_to_ten_seconds_of_few_frames():
    frames = read_frames(BytesIO(create_animation(frame_count=130, duration_ms=100)))

    assert len(frames) <= MAX_FRAME_COUNT
    assert sum(duration_ms for _, duration_ms in frames) == 10_000


def test_file_that_is_not_an_image_is_refused(staff_client):
    assert post_sticker(staff_client, PDF_CONTENT).json()["code"] == "file_unreadable"


def test_upload_count_is_limited(staff_client, sticker, monkeypatch):
    monkeypatch.setattr(stickers, "MAX_UPLOADED_STICKER_COUNT", 1)

    assert post_sticker(staff_client).json()["code"] == "sticker_limit_reached"


def test_removed_sticker_leaves_the_list_but_keeps_its_url(admin_client, anonymous_client, sticker):
    admin_client.delete(f"/stickers/{sticker['id']}")

    assert sticker["url"] not in list_urls(admin_client)
    assert anonymous_client.get(sticker["url"]).status_code == 200


def test_interrupted_upload_is_deleted_with_its_files(staff, workspace, db, time_machine, run_tasks, monkeypatch):
    write_file = get_storage().write_file

    def write_and_fail(key, file):
        write_file(key, file)
        raise OSError("the disk is full")

    monkeypatch.setattr(get_storage(), "write_file", write_and_fail)
    with pytest.raises(OSError, match="full"):
        stickers.create_sticker(member=staff, file=BytesIO(create_animation()), name="Wave.gif")
    time_machine.move_to(get_current_time() + timedelta(days=1))

    run_tasks("delete_interrupted_stickers")

    paths = list((get_settings().storage_directory / str(workspace.id) / "stickers").iterdir())
    assert (db.exec(select(Sticker)).all(), paths) == ([], [])


def test_removed_sticker_is_not_deleted(admin_client, anonymous_client, sticker, time_machine, run_tasks):
    admin_client.delete(f"/stickers/{sticker['id']}")
    time_machine.move_to(get_current_time() + timedelta(days=400))

    run_tasks("delete_interrupted_stickers")

    assert anonymous_client.get(sticker["url"]).status_code == 200


def test_queued_message_can_send_a_removed_sticker(staff_client, sticker, send_sticker):
    staff_client.delete(f"/stickers/{sticker['id']}")

    assert send_sticker(sticker["url"]).is_success


def test_staff_cannot_remove_a_colleague_sticker(create_client, create_member, sticker):
    assert create_client(create_member()).delete(f"/stickers/{sticker['id']}").status_code == 403


def test_other_workspace_cannot_list_or_remove_a_sticker(other_workspace_client, sticker):
    assert sticker["url"] not in list_urls(other_workspace_client)
    assert other_workspace_client.delete(f"/stickers/{sticker['id']}").status_code == 404


def test_other_workspace_sticker_cannot_be_sent(other_workspace_client, send_sticker):
    assert send_sticker(post_sticker(other_workspace_client).json()["url"]).status_code == 422


def test_url_that_is_not_a_sticker_cannot_be_sent(api_url, send_sticker):
    assert send_sticker(f"{api_url}/other/thank-you.gif").status_code == 422


def test_stored_message_follows_a_changed_base_url(staff_client, conversation, send_sticker, gif_url, monkeypatch):
    send_sticker(gif_url)
    monkeypatch.setattr(get_settings(), "public_base_url", "https://new.example")

    [message] = staff_client.get(f"/conversations/{conversation.id}/messages").json()["items"]

    assert message["gifUrl"] == "https://new.example/sticker-files/thank-you.gif"


def test_sticker_queued_under_a_previous_base_url_is_delivered(open_conversation, post_reply, run_tasks):
    channel, conversation_id = open_conversation(Platform.MESSENGER)

    post_reply(conversation_id, gifUrl="http://previous.invalid/sticker-files/thank-you.gif")
    run_tasks()

    assert [media.mime_type for message in channel.sent_messages for media in message.media] == ["image/gif"]


def test_unknown_sticker_file_is_not_found(anonymous_client):
    assert anonymous_client.get("/sticker-files/unknown.gif").status_code == 404
