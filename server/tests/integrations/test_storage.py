"""Runs each test on a directory and on moto's S3 server."""

from io import BytesIO
from uuid import uuid4

import pytest
from moto.server import ThreadedMotoServer
from pydantic import SecretStr

from app.core.errors import NotFoundError
from app.integrations.storage import get_storage
from tests.media import PDF_CONTENT


@pytest.fixture(scope="module")
def s3_url():
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    server.start()
    yield f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    server.stop()


@pytest.fixture
def s3_storage(s3_url, override_settings):
    """An S3Storage whose bucket does not exist yet."""
    credentials = {"s3_access_key_id": "test", "s3_secret_access_key": SecretStr("test")}
    override_settings(s3_bucket=f"foyer-{uuid4()}", s3_endpoint_url=s3_url, **credentials)
    get_storage.cache_clear()
    yield get_storage()
    get_storage.cache_clear()


@pytest.fixture(params=["directory", "s3"])
def storage(request):
    if request.param == "s3":
        s3_storage = request.getfixturevalue("s3_storage")
        s3_storage.client.create_bucket(Bucket=s3_storage.bucket)
    return get_storage()


@pytest.fixture
def document_url(storage, staff_client, upload_attachment):
    return upload_attachment(staff_client, PDF_CONTENT, "prices.pdf")["url"]


def test_uploaded_file_is_served_whole(anonymous_client, document_url):
    response = anonymous_client.get(document_url)

    assert (response.status_code, response.content) == (200, PDF_CONTENT)
    assert (response.headers["Accept-Ranges"], response.headers["Content-Type"]) == ("bytes", "application/pdf")


def test_range_request_returns_that_part(anonymous_client, document_url):
    response = anonymous_client.get(document_url, headers={"Range": "bytes=1-3"})

    assert (response.status_code, response.content) == (206, b"PDF")
    assert response.headers["Content-Range"] == f"bytes 1-3/{len(PDF_CONTENT)}"


def test_range_beyond_the_file_is_refused(anonymous_client, document_url):
    assert anonymous_client.get(document_url, headers={"Range": "bytes=9000-"}).status_code == 416


def test_deleting_a_prefix_keeps_other_prefixes(storage):
    for key in ("one/a/file", "one-more/a/file"):
        storage.write_file(key, BytesIO(b"content"))

    storage.delete_prefix("one/")

    assert storage.read_file("one-more/a/file") == b"content"
    with pytest.raises(NotFoundError):
        storage.read_file("one/a/file")


def test_deleting_a_file_can_be_repeated(storage):
    storage.write_file("one/file", BytesIO(b"content"))

    for _ in range(2):
        storage.delete_file("one/file")

    with pytest.raises(NotFoundError):
        storage.read_file("one/file")


def test_missing_file_is_not_found(storage, anonymous_client, document_url, workspace):
    storage.delete_prefix(f"{workspace.id}/")

    assert anonymous_client.get(document_url).status_code == 404


def test_store_failure_is_reported_as_temporary(s3_storage, staff_client):
    response = staff_client.post("/attachments", files={"file": ("prices.pdf", PDF_CONTENT)})

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")
