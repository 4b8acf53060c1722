from contextlib import suppress
from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.services.media.animations import read_frames
from app.services.media.file_types import MAX_NAME_LENGTH, detect_mime, sanitize_name
from app.services.media.files import ImageTooLargeError, UnreadableFileError
from app.services.media.images import prepare_image
from app.services.media.recordings import prepare_recording
from tests.media import create_animation, create_audio, create_image, create_video

IMAGES = {name: create_image(name) for name in ("JPEG", "PNG", "HEIF", "WEBP")} | {"GIF": create_animation()}
RECORDINGS = {"MP4": create_video(), "OGG": create_audio()}
BYTE_CHANGES = st.lists(st.tuples(st.integers(0, 4000), st.integers(0, 255)), min_size=1, max_size=6)


def corrupt_content(content, changes):
    corrupted = bytearray(content)
    for index, value in changes:
        corrupted[index % len(content)] = value
    return BytesIO(corrupted)


@given(st.text(max_size=300))
def test_sanitized_name_is_a_short_single_line_base_name(text):
    name = sanitize_name(text)

    assert 0 < len(name) <= MAX_NAME_LENGTH
    assert not set(name) & set("/\\\r\n\0\u202e")


def test_long_name_keeps_its_extension():
    assert sanitize_name("a" * 300 + ".pdf").endswith("a.pdf")


@pytest.mark.parametrize("file_format", IMAGES | RECORDINGS)
@settings(max_examples=60)
@given(changes=BYTE_CHANGES)
def test_corrupted_media_is_prepared_or_refused(file_format, changes):
    content = (IMAGES | RECORDINGS)[file_format]
    prepare_media = prepare_image if file_format in IMAGES else prepare_recording

    with suppress(UnreadableFileError, ImageTooLargeError):
        prepared = prepare_media(corrupt_content(content, changes), detect_mime(BytesIO(content), "file"))

        with prepared.original:
            assert prepared.mime.startswith(prepared.kind)


@settings(max_examples=60)
@given(changes=BYTE_CHANGES)
def test_corrupted_animation_has_frames_or_is_refused(changes):
    with suppress(UnreadableFileError, ImageTooLargeError):
        assert read_frames(corrupt_content(IMAGES["GIF"], changes))
