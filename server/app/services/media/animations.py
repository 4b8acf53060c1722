"""Converts an uploaded image to the two files of a sticker. It runs in the converter process."""

from io import BytesIO
from typing import IO

from PIL import Image, ImageOps, ImageSequence

from app.services.media.files import ImageTooLargeError, StickerFiles
from app.services.media.images import CAMERA_FORMATS, encode_image, open_image

# WhatsApp's limits for stickers.
SIDE_PIXELS = 512
MAX_ANIMATED_WEBP_BYTES = 500_000
MAX_STATIC_WEBP_BYTES = 100_000
MAX_DURATION_MS = 10_000

# Bounds the decoding work over all frames.
MAX_DECODED_PIXEL_COUNT = 300_000_000
MAX_FRAME_COUNT = 48
DEFAULT_FRAME_DURATION_MS = 100
MIN_FRAME_DURATION_MS = 20
# The (frame step, quality) pairs that are tried in order.
WEBP_ENCODINGS = [(1, 70), (1, 35), (2, 35), (4, 20), (8, 5)]

Frames = list[tuple[Image.Image, int]]


def reduce_frames(frames: Frames, step: int) -> Frames:
    """Keep every step-th frame, and the total duration."""
    groups = [frames[index : index + step] for index in range(0, len(frames), step)]
    return [(group[0][0], sum(duration_ms for _, duration_ms in group)) for group in groups]


def fit_to_square(frame: Image.Image) -> Image.Image:
    """Return frame upright, without metadata, centred on a transparent square."""
    # Palette images are converted first, because they cannot be resampled smoothly.
    source = frame if frame.mode == "RGB" else frame.convert("RGBA")
    upright = ImageOps.exif_transpose(ImageOps.contain(source, (SIDE_PIXELS, SIDE_PIXELS)))
    square = ImageOps.pad(upright.convert("RGBA"), (SIDE_PIXELS, SIDE_PIXELS))
    square.info = {}
    return square


def read_frames(file: IO[bytes]) -> Frames:
    """Return at most MAX_FRAME_COUNT square frames of the first MAX_DURATION_MS, each with its duration."""
    frames: Frames = []
    elapsed_ms = 0
    step = 1
    with open_image(file) as image:
        # The further frames of a camera file are previews and depth maps.
        sequence = [image] if image.format in CAMERA_FORMATS else ImageSequence.Iterator(image)
        for index, frame in enumerate(sequence):
            if (index + 1) * frame.width * frame.height > MAX_DECODED_PIXEL_COUNT:
                raise ImageTooLargeError(f"the frames exceed {MAX_DECODED_PIXEL_COUNT} pixels")
            frame.load()
            duration_ms = max(int(frame.info.get("duration") or DEFAULT_FRAME_DURATION_MS), MIN_FRAME_DURATION_MS)
            duration_ms = min(duration_ms, MAX_DURATION_MS - elapsed_ms)
            if duration_ms < MIN_FRAME_DURATION_MS:
                break
            elapsed_ms += duration_ms
            if index % step == 0 and len(frames) == MAX_FRAME_COUNT:
                frames, step = reduce_frames(frames, 2), step * 2
            if index % step == 0:
                frames.append((fit_to_square(frame), duration_ms))
            else:
                frames[-1] = (frames[-1][0], frames[-1][1] + duration_ms)
    return frames


def encode_frames(frames: Frames, image_format: str, **options: object) -> BytesIO:
    images = [image for image, _ in frames]
    durations = [duration_ms for _, duration_ms in frames]
    return encode_image(
        images[0], image_format, save_all=True, append_images=images[1:], duration=durations, loop=0, **options
    )


def encode_whatsapp_webp(frames: Frames) -> BytesIO:
    """Return the best encoding within WhatsApp's size limit."""
    for step, quality in WEBP_ENCODINGS:
        output = encode_frames(reduce_frames(frames, step), "WEBP", quality=quality, method=2)
        # The encoder merges identical frames, so an animation can become a static image.
        is_animated = getattr(Image.open(output), "is_animated", False)
        if output.getbuffer().nbytes <= (MAX_ANIMATED_WEBP_BYTES if is_animated else MAX_STATIC_WEBP_BYTES):
            return output
    raise ImageTooLargeError("the image cannot be compressed to the size limit of a WhatsApp sticker")


def encode_sticker(file: IO[bytes]) -> StickerFiles:
    frames = read_frames(file)
    return StickerFiles(gif=encode_frames(frames, "GIF", disposal=2), webp=encode_whatsapp_webp(frames))
