from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from typing import IO

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from starlette.background import BackgroundTask
from starlette.responses import Response, StreamingResponse

from app.core.errors import ApiError, NotFoundError
from app.core.settings import get_settings

CHUNK_BYTES = 256 * 1024
# Many S3-compatible stores reject the optional checksum headers that boto3 sends by default.
CLIENT_CONFIG = Config(
    connect_timeout=5,
    read_timeout=30,
    retries={"mode": "standard"},
    max_pool_connections=40,
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)


class StorageUnavailableError(ApiError):
    status_code = 503
    code = "unavailable"


class InvalidRangeError(ApiError):
    status_code = 416
    code = "invalid_range"


@contextmanager
def translate_errors(key: str) -> Iterator[None]:
    try:
        yield
    except ClientError as error:
        error_code = error.response["Error"]["Code"]
        if error_code == "NoSuchKey":
            raise NotFoundError(f"storage key {key} does not exist") from error
        if error_code == "InvalidRange":
            raise InvalidRangeError("the Range header is outside the file") from error
        raise StorageUnavailableError(f"the S3 store answered {error_code}") from error
    except BotoCoreError as error:
        raise StorageUnavailableError("the S3 store did not complete the request") from error


class S3Storage:
    """Stores files in a private bucket. The API streams them, so phones need no access to the store."""

    def __init__(self, bucket: str) -> None:
        settings = get_settings()
        secret_key = settings.s3_secret_access_key
        self.bucket = bucket
        self.client = boto3.Session().client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=secret_key.get_secret_value() if secret_key else None,
            config=CLIENT_CONFIG,
        )

    def write_file(self, key: str, file: IO[bytes]) -> None:
        with translate_errors(key):
            self.client.put_object(Bucket=self.bucket, Key=key, Body=file)

    def read_file(self, key: str) -> bytes:
        with translate_errors(key):
            return self.client.get_object(Bucket=self.bucket, Key=key)["Body"].read()

    def create_response(self, key: str, *, headers: dict[str, str], byte_range: str | None) -> Response:
        with translate_errors(key):
            if byte_range is None:
                result = self.client.get_object(Bucket=self.bucket, Key=key)
            else:
                result = self.client.get_object(Bucket=self.bucket, Key=key, Range=byte_range)
        response = StreamingResponse(
            result["Body"].iter_chunks(CHUNK_BYTES),
            headers={**headers, "Accept-Ranges": "bytes", "Content-Length": str(result["ContentLength"])},
            background=BackgroundTask(result["Body"].close),
        )
        if "ContentRange" in result:
            response.status_code = HTTPStatus.PARTIAL_CONTENT
            response.headers["Content-Range"] = result["ContentRange"]
        return response

    def delete_file(self, key: str) -> None:
        with translate_errors(key):
            self.client.delete_object(Bucket=self.bucket, Key=key)

    def delete_prefix(self, prefix: str) -> None:
        with translate_errors(prefix):
            for page in self.client.get_paginator("list_objects_v2").paginate(Bucket=self.bucket, Prefix=prefix):
                for item in page.get("Contents", []):
                    self.delete_file(item["Key"])
