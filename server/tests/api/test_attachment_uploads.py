import os
import socket
from io import BytesIO
from urllib.parse import urlsplit

import av
import pytest
from PIL import ExifTags, Image

from app.schemas.attachments import MAX_ATTACHMENT_BYTES, MEGABYTE
from tests.media import PDF_CONTENT, create_animation, create_audio, create_image, create_video, encode_image

LOCATION = "+01.3521+103.8198/"


@pytest.fixture
def post_file(staff_client):
    return lambda content, name="file": staff_client.post("/attachments", files={"file": (name, content)})


@pytest.fixture
def download(anonymous_client):
    return lambda url: BytesIO(anonymous_client.get(url).raise_for_status().content)


def send_headers_only(api_url, headers):
    """Return the status code of an upload whose body is never sent."""
    address = urlsplit(api_url)
    lines = ["POST /attachments HTTP/1.1", "Host: test", "Content-Type: multipart/form-data; boundary=b"]
    lines += [f"{name}: {value}" for name, value in headers.items()]
    with socket.create_connection((address.hostname, address.port), timeout=30) as connection:
        connection.sendall("\r\n".join([*lines, "", ""]).encode())
        return int(connection.recv(1024).split()[1])


def create_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (1.0, 21.0, 7.0)
    return exif.tobytes()


@pytest.mark.parametrize(
    ("content", "name", "expected"),
    [
        (create_image("JPEG"), "a.pdf", ("image", "image/jpeg", "a.jpg")),
        (create_image("PNG"), "a.png", ("image", "image/png", "a.png")),
        (create_image("HEIF"), "a.HEIC", ("image", "image/jpeg", "a.jpg")),
        (create_image("WEBP"), "a.webp", ("image", "image/jpeg", "a.jpg")),
        (create_animation(), "a.gif", ("image", "image/gif", "a.gif")),
        (create_video("mov"), "a.mov", ("video", "video/mp4", "a.mp4")),
        (create_audio("mp4", "aac"), "a.mp4", ("audio", "audio/mp4", "a.m4a")),
        (create_audio(), "a", ("audio", "audio/ogg", "a.ogg")),
        (PDF_CONTENT, "../../a.pdf", ("document", "application/pdf", "a.pdf")),
        (b"BMI chart", "a.txt", ("document", "text/plain", "a.txt")),
        (b"<script>alert(1)</script>", "a.html", ("document", "application/octet-stream", "a.html")),
        (b"<svg xmlns='http://www.w3.org/2000/svg'/>", "a.svg", ("document", "application/octet-stream", "a.svg")),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_type_comes_from_the_content(post_file, content, name, expected):
    attachment = post_file(content, name).json()

    assert (attachment["kind"], attachment["mime"], attachment["name"]) == expected


def test_anonymous_upload_is_refused_before_its_body_is_read(api_url):
    assert send_headers_only(api_url, {"Content-Length": MEGABYTE}) == 401


def test_oversized_upload_is_refused_before_its_body_is_read(api_url, staff_client):
    credentials = {name: staff_client.headers[name] for name in ("Authorization", "X-Workspace-Id")}

    assert send_headers_only(api_url, {**credentials, "Content-Length": 100 * MEGABYTE}) == 413


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 201), (1, 413)])
def test_size_limit_is_exact(post_file, extra_bytes, expected_status):
    assert post_file(bytes(MAX_ATTACHMENT_BYTES + extra_bytes)).status_code == expected_status


def test_name_encoded_by_react_native_is_decoded(post_file):
    assert post_file(PDF_CONTENT, "Caf%C3%A9%20menu.pdf").json()["name"] == "Café menu.pdf"


def test_empty_file_is_refused(post_file):
    assert post_file(b"").status_code == 422


def test_request_without_a_file_is_refused(staff_client):
    assert staff_client.post("/attachments", json={}).status_code == 422


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
def test_photo_loses_its_location(post_file, download, image_format):
    attachment = post_file(create_image(image_format, exif=create_exif())).json()

    assert [dict(Image.open(download(attachment[key])).getexif()) for key in ("url", "thumbnailUrl")] == [{}, {}]


def test_photo_is_stored_upright(post_file):
    attachment = post_file(create_image(size=(64, 48), exif=create_exif())).json()

    assert (attachment["width"], attachment["height"]) == (48, 64)


def test_large_photo_is_compressed_to_the_lowest_platform_limit(post_file):
    noise = Image.frombytes("RGB", (1600, 1600), os.urandom(1600 * 1600 * 3))

    attachment = post_file(encode_image(noise, "PNG", compress_level=0)).json()

    assert (attachment["mime"], attachment["sizeBytes"] <= 5 * MEGABYTE) == ("image/jpeg", True)


def test_photo_and_thumbnail_dimensions_are_bounded(post_file, download):
    attachment = post_file(create_image(size=(6400, 640))).json()

    assert [Image.open(download(attachment[key])).size for key in ("url", "thumbnailUrl")] == [(3200, 320), (720, 72)]


def test_image_with_too_many_pixels_is_refused(post_file):
    response = post_file(encode_image(Image.new("1", (5000, 5000)), "PNG"))

    assert (response.status_code, response.json()["code"]) == (422, "image_too_large")


@pytest.mark.parametrize("content", [create_image()[:200], create_video()[:60]], ids=["image", "video"])
def test_truncated_media_is_refused(post_file, content):
    response = post_file(content)

    assert (response.status_code, response.json()["code"]) == (422, "file_unreadable")


def test_video_loses_its_location(post_file, download):
    attachment = post_file(create_video(metadata={"location": LOCATION})).json()

    with av.open(download(attachment["url"])) as container:
        assert "location" not in container.metadata


def test_video_keeps_its_rotation_and_frames(post_file, download):
    attachment = post_file(create_video(rotation=90)).json()

    with av.open(download(attachment["url"])) as container:
        assert [frame.rotation for frame in container.decode(video=0)] == [90] * 10


def test_video_has_an_upright_thumbnail_and_a_duration(post_file, download):
    attachment = post_file(create_video(rotation=90)).json()

    assert (Image.open(download(attachment["thumbnailUrl"])).size, attachment["durationMs"]) == ((48, 64), 1000)


def test_ogg_voice_note_has_an_aac_copy_and_a_duration(post_file, download):
    attachment = post_file(create_audio(seconds=2)).json()

    with av.open(download(attachment["playbackUrl"])) as container:
        assert container.streams.audio[0].codec_context.name == "aac"
        assert container.duration / 1000 == pytest.approx(2000, abs=150)
    assert attachment["durationMs"] == pytest.approx(2000, abs=50)
