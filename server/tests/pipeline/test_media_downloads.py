from io import BytesIO

import httpx
import pytest
from sqlmodel import select

from app.integrations.meta import downloads
from app.models.connections import Platform
from app.models.webhooks import MediaDownload
from app.services.inbound.media_downloads import RETRY_DELAYS_SECONDS
from app.services.media import conversion
from tests.media import PDF_CONTENT, create_image
from tests.pipeline.bodies import build_messaging_body


@pytest.fixture
def mock_media_host(monkeypatch, override_settings):
    """Answer downloads in process from a table of responses by URL, and return the list of requests made."""
    override_settings(meta_media_hosts=["*.cdn.example"])

    def serve_responses(responses):
        requests = []

        def handle_request(request):
            requests.append(request)
            return responses[str(request.url)]

        client = httpx.Client(transport=httpx.MockTransport(handle_request))
        monkeypatch.setattr(downloads, "get_http_client", lambda: client)
        return requests

    return serve_responses


@pytest.mark.parametrize("platform", Platform)
def test_inbound_file_is_downloaded_and_published(platform, open_conversation, published_events, anonymous_client):
    open_conversation(platform, media={"content": PDF_CONTENT, "mime_type": "application/pdf"})

    [update] = [event.data["message"] for event in published_events if event.name == "message:status"]
    assert anonymous_client.get(update["attachments"][0]["url"]).content == PDF_CONTENT


def test_failed_download_is_retried(connect_channel, run_tasks, advance_time, list_thread):
    channel = connect_channel()
    channel.inject_fault("server_error", operation="download")
    channel.receive_message(media={})
    run_tasks()
    status_before_retry = list_thread()[0]["attachments"][0]["status"]

    advance_time(seconds=RETRY_DELAYS_SECONDS[0])

    assert (status_before_retry, list_thread()[0]["attachments"][0]["status"]) == ("pending", "ready")


@pytest.fixture
def photo_with_interrupted_conversion(connect_channel, run_tasks, monkeypatch):
    monkeypatch.setattr(conversion, "TIMEOUT_SECONDS", 0)
    connect_channel().receive_message(media={"content": create_image(), "mime_type": "image/jpeg"})
    run_tasks()


@pytest.mark.usefixtures("photo_with_interrupted_conversion")
def test_interrupted_conversion_is_retried(advance_time, list_thread, monkeypatch):
    monkeypatch.setattr(conversion, "TIMEOUT_SECONDS", 60)

    advance_time(seconds=RETRY_DELAYS_SECONDS[0])

    [attachment] = list_thread()[0]["attachments"]
    assert (attachment["status"], attachment["kind"]) == ("ready", "image")


@pytest.mark.usefixtures("photo_with_interrupted_conversion")
def test_file_whose_conversion_never_completes_is_kept_as_a_document(advance_time, list_thread):
    for seconds in RETRY_DELAYS_SECONDS[:3]:
        advance_time(seconds=seconds)

    [attachment] = list_thread()[0]["attachments"]
    assert (attachment["status"], attachment["kind"]) == ("ready", "document")


def test_download_that_never_succeeds_leaves_the_message(connect_channel, run_tasks, advance_time, list_thread, db):
    channel = connect_channel()
    channel.inject_fault("server_error", operation="download", count=100)
    channel.receive_message("This one", media={})
    run_tasks()

    for seconds in RETRY_DELAYS_SECONDS:
        advance_time(seconds=seconds)

    [message] = list_thread()
    assert (message["body"], message["attachments"][0]["status"]) == ("This one", "failed")
    assert db.exec(select(MediaDownload)).all() == []


def test_file_on_another_host_fails_without_a_request(example_channels, mock_media_host, receive_webhooks, list_thread):
    requests = mock_media_host({})
    attachment = {"type": "image", "payload": {"url": "https://other.example/a.jpg"}}

    receive_webhooks(build_messaging_body(message={"mid": "m_1", "attachments": [attachment]}))

    assert (list_thread()[0]["attachments"][0]["status"], requests) == ("failed", [])


@pytest.mark.parametrize(
    "location",
    [
        "https://other.example/a",
        "http://a.cdn.example/a",
        "https://a.cdn.example:8443/a",
        "https://a.cdn.example.other.example/a",
        "https://a.cdn.example@other.example/a",
    ],
)
def test_redirect_outside_the_media_hosts_is_not_followed(location, mock_media_host):
    requests = mock_media_host({"https://a.cdn.example/1": httpx.Response(302, headers={"Location": location})})

    with pytest.raises(downloads.MediaRefusedError):
        downloads.download_url("https://a.cdn.example/1", BytesIO())

    assert len(requests) == 1


def test_redirect_to_another_media_host_is_followed_without_the_token(mock_media_host):
    redirect = httpx.Response(302, headers={"Location": "https://b.cdn.example/2"})
    requests = mock_media_host(
        {"https://a.cdn.example/1": redirect, "https://b.cdn.example/2": httpx.Response(200, content=b"file")}
    )
    file = BytesIO()

    downloads.download_url("https://a.cdn.example/1", file, access_token="token")

    assert (file.read(), ["Authorization" in request.headers for request in requests]) == (b"file", [True, False])


def test_redirect_loop_is_refused(mock_media_host):
    mock_media_host({"https://a.cdn.example/1": httpx.Response(302, headers={"Location": "/1"})})

    with pytest.raises(downloads.MediaRefusedError, match="redirects"):
        downloads.download_url("https://a.cdn.example/1", BytesIO())


def test_endless_body_is_refused_at_the_size_limit(mock_media_host, monkeypatch):
    monkeypatch.setattr(downloads, "MAX_MEDIA_BYTES", 1000)
    mock_media_host({"https://a.cdn.example/1": httpx.Response(200, content=iter(lambda: b"x" * 100, None))})

    with pytest.raises(downloads.MediaRefusedError, match="1000 bytes"):
        downloads.download_url("https://a.cdn.example/1", BytesIO())
