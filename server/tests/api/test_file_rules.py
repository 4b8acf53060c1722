import pytest

from app.models.connections import Platform
from app.schemas.attachments import MEGABYTE
from tests.media import PDF_CONTENT, create_animation, create_audio, create_image, create_video


@pytest.fixture
def send_file(staff_client, create_conversation, upload_attachment):
    def upload_and_send(platform, content, name):
        payload = {"attachmentIds": [upload_attachment(staff_client, content, name)["id"]]}
        return staff_client.post(f"/conversations/{create_conversation(platform=platform).id}/messages", json=payload)

    return upload_and_send


@pytest.mark.parametrize("platform", Platform)
def test_every_platform_accepts_a_heic_photo(send_file, platform):
    assert send_file(platform, create_image("HEIF"), "photo.heic").is_success


@pytest.mark.parametrize("platform", Platform)
def test_every_platform_accepts_a_pdf(send_file, platform):
    assert send_file(platform, PDF_CONTENT, "prices.pdf").is_success


@pytest.mark.parametrize(
    ("platform", "content", "name"),
    [
        (Platform.WHATSAPP, create_animation(), "wave.gif"),
        (Platform.WHATSAPP, b"<html>", "renamed.pdf"),
        (Platform.INSTAGRAM, b"Notes", "notes.txt"),
        (Platform.INSTAGRAM, create_audio(), "voice.ogg"),
    ],
    ids=["gif", "renamed", "text", "ogg"],
)
def test_type_that_the_platform_refuses_is_not_sent(send_file, platform, content, name):
    assert send_file(platform, content, name).json()["code"] == "file_type_not_accepted"


def test_whatsapp_refuses_hevc_video_by_its_codec(send_file):
    response = send_file(Platform.WHATSAPP, create_video(codec="libx265"), "clip.mp4")

    assert response.json()["code"] == "video_codec_not_accepted"


@pytest.mark.parametrize(("platform", "codec"), [(Platform.WHATSAPP, "libx264"), (Platform.MESSENGER, "libx265")])
def test_video_in_a_codec_that_the_platform_accepts_is_sent(send_file, platform, codec):
    assert send_file(platform, create_video(codec=codec), "clip.mp4").is_success


def test_file_over_the_platform_limit_is_not_sent(send_file):
    response = send_file(Platform.INSTAGRAM, create_animation() + bytes(8 * MEGABYTE), "long.gif")

    assert response.json()["code"] == "file_size_not_accepted"


def test_rules_cover_every_kind_of_upload_on_every_platform(staff_client):
    items = staff_client.get("/file-rules").json()["items"]

    kinds_by_platform = {item["platform"]: {rule["kind"] for rule in item["rules"]} for item in items}
    assert kinds_by_platform == {platform: {"image", "video", "audio", "document"} for platform in Platform}
