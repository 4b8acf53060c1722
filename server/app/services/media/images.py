"""Converts images. It runs in the converter process."""

from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from app.services.media.files import ImageTooLargeError, PreparedFile, UnreadableFileError

register_heif_opener()

DECODER_NAMES = ["JPEG", "PNG", "GIF", "WEBP", "HEIF", "AVIF"]
MAX_PIXEL_COUNT = 20_000_000
# Admits the 48 and 50 megapixel photos of phone cameras.
MAX_CAMERA_PIXEL_COUNT = 52_000_000
CAMERA_FORMATS = {"JPEG", "MPO", "HEIF"}
MAX_SIDE_PIXELS = 3200
THUMBNAIL_SIDE_PIXELS = 720
# WhatsApp's limit, which is the lowest of the platforms.
MAX_PHOTO_BYTES = 5 * 1024 * 1024
JPEG_QUALITIES = (85, 60, 30, 10)


@contextmanager
def open_image(file: IO[bytes]) -> Iterator[Image.Image]:
    """Yield an image that is not yet decoded, and translate the decoding errors of the block."""
    try:
        with Image.open(file, formats=DECODER_NAMES) as image:
            # A large JPEG is decoded at a fraction of its size.
            scale = min(1, MAX_SIDE_PIXELS / max(image.size))
            image.draft(None, (max(1, round(image.width * scale)), max(1, round(image.height * scale))))
            max_pixel_count = MAX_CAMERA_PIXEL_COUNT if image.format in CAMERA_FORMATS else MAX_PIXEL_COUNT
            if image.width * image.height > max_pixel_count:
                raise ImageTooLargeError(f"{image.width}x{image.height} exceeds {max_pixel_count} pixels")
            yield image
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError("the image exceeds the pixel limit of the decoder") from error
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise UnreadableFileError("the image cannot be decoded") from error


def encode_image(image: Image.Image, image_format: str, **options: object) -> BytesIO:
    output = BytesIO()
    image.save(output, image_format, **options)
    return output


def create_thumbnail(image: Image.Image) -> BytesIO:
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS))
    return encode_image(thumbnail, "WEBP", quality=78, method=2)


def normalize_pixels(image: Image.Image) -> Image.Image:
    """Return image upright, within MAX_SIDE_PIXELS, in 8-bit RGB or RGBA, with no metadata but its colour profile."""
    mode = "RGBA" if image.has_transparency_data else "RGB"
    color_profile = image.info.get("icc_profile") if image.mode == mode else None
    result = image if image.mode == mode else image.convert(mode)
    result.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS), reducing_gap=1)
    result = ImageOps.exif_transpose(result)
    result.info = {"icc_profile": color_profile}
    return result


def encode_photo(image: Image.Image, *, is_lossless: bool) -> tuple[BytesIO, str]:
    """Return a PNG or JPEG within MAX_PHOTO_BYTES, and its MIME type."""
    if is_lossless or image.mode == "RGBA":
        output = encode_image(image, "PNG", compress_level=3)
        if output.tell() <= MAX_PHOTO_BYTES:
            return output, "image/png"
    opaque_image = image
    if image.mode == "RGBA":
        opaque_image = Image.new("RGB", image.size, "white")
        opaque_image.paste(image, mask=image)
    for quality in JPEG_QUALITIES:
        output = encode_image(opaque_image, "JPEG", quality=quality, icc_profile=image.info["icc_profile"])
        if output.tell() <= MAX_PHOTO_BYTES:
            return output, "image/jpeg"
    raise ImageTooLargeError(f"the image cannot be compressed to {MAX_PHOTO_BYTES} bytes")


def prepare_image(file: IO[bytes], mime: str) -> PreparedFile:
    """Keep a GIF or an animated WebP, and convert any other image to a photo that every platform accepts."""
    with open_image(file) as image:
        if mime == "image/gif" or (mime == "image/webp" and getattr(image, "is_animated", False)):
            return PreparedFile("image", mime, file, width=image.width, height=image.height)
        is_lossless = image.format == "PNG"
        photo = normalize_pixels(image)
        original, stored_mime = encode_photo(photo, is_lossless=is_lossless)
        return PreparedFile(
            "image",
            stored_mime,
            original,
            thumbnail=create_thumbnail(photo),
            width=photo.width,
            height=photo.height,
        )
