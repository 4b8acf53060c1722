"""Downloads inbound media, from Meta's hosts only."""

import time
from fnmatch import fnmatchcase
from typing import IO
from urllib.parse import quote

import httpx

from app.core.settings import get_settings
from app.integrations.meta.graph import call_graph, get_http_client

MAX_MEDIA_BYTES = 100 * 1024 * 1024
MAX_REDIRECT_COUNT = 5
MAX_DOWNLOAD_SECONDS = 240


class MediaRefusedError(Exception):
    """The media's address or size is not acceptable, so repeating the download is pointless."""


def check_media_url(url: httpx.URL) -> None:
    settings = get_settings()
    graph_url = httpx.URL(settings.meta_graph_url)
    is_graph_origin = (url.scheme, url.netloc) == (graph_url.scheme, graph_url.netloc)
    is_media_host = any(fnmatchcase(url.host, pattern) for pattern in settings.meta_media_hosts)
    if not (is_graph_origin or (is_media_host and url.scheme == "https" and url.port is None)):
        raise MediaRefusedError(f"host {url.host!r} is not an HTTPS host in META_MEDIA_HOSTS")


def copy_response_body(response: httpx.Response, file: IO[bytes]) -> None:
    deadline = time.monotonic() + MAX_DOWNLOAD_SECONDS
    for chunk in response.iter_bytes():
        file.write(chunk)
        if file.tell() > MAX_MEDIA_BYTES:
            raise MediaRefusedError(f"the media exceeds {MAX_MEDIA_BYTES} bytes")
        if time.monotonic() > deadline:
            raise TimeoutError(f"the download exceeded {MAX_DOWNLOAD_SECONDS} s")
    file.seek(0)


def download_url(url: str, file: IO[bytes], *, access_token: str | None = None) -> None:
    """Write the body of url to file. The address of every redirect is checked before it is requested."""
    client = get_http_client()
    headers = {"Authorization": f"Bearer {access_token}"} if access_token else None
    request = client.build_request("GET", url, headers=headers, timeout=get_settings().meta_timeout_seconds)
    for _ in range(MAX_REDIRECT_COUNT + 1):
        check_media_url(request.url)
        response = client.send(request, stream=True)
        try:
            if response.next_request is None:
                copy_response_body(response.raise_for_status(), file)
                return
            request = response.next_request
        finally:
            response.close()
    raise MediaRefusedError(f"the download exceeded {MAX_REDIRECT_COUNT} redirects")


def download_whatsapp_media(media_id: str, file: IO[bytes], *, access_token: str) -> None:
    """Resolve media_id on every attempt, because its URL expires after five minutes."""
    media = call_graph("GET", quote(media_id, safe=""), access_token=access_token)
    download_url(media["url"], file, access_token=access_token)
