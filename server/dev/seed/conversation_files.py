"""Draws and synthesizes the files of seeded messages."""

import math
from array import array
from collections.abc import Callable
from functools import partial
from io import BytesIO

import av
from PIL import Image, ImageDraw, ImageOps

PHOTO_SIZE = (640, 480)
SAMPLE_RATE_HZ = 8000
VOICE_NOTE_SECONDS = 18


def draw_studio(wall_color: str, floor_color: str) -> Image.Image:
    gradient = Image.linear_gradient("L").resize(PHOTO_SIZE)
    image = ImageOps.colorize(gradient, black=wall_color, white=floor_color)
    canvas = ImageDraw.Draw(image, "RGBA")
    canvas.rectangle((0, 340, 640, 480), fill=floor_color)
    for left in (90, 260, 430):
        canvas.rounded_rectangle(
            (left, 60, left + 120, 280), 60, (255, 255, 255, 120), corners=(True, True, False, False)
        )
        canvas.rounded_rectangle((left - 10, 380, left + 130, 408), 10, (255, 255, 255, 170))
    return image


def encode_image(image: Image.Image, image_format: str) -> bytes:
    output = BytesIO()
    image.save(output, image_format)
    return output.getvalue()


def build_photo(wall_color: str, floor_color: str) -> tuple[str, bytes]:
    return "Studio.jpg", encode_image(draw_studio(wall_color, floor_color), "JPEG")


def build_letter() -> tuple[str, bytes]:
    page = Image.new("RGB", (595, 842), "white")
    text = "To whom it may concern,\n\nMs Nair may resume gentle exercise.\nNo overhead work for six weeks."
    ImageDraw.Draw(page).multiline_text((60, 80), text, fill="black", font_size=20)
    return "Physio letter.pdf", encode_image(page, "PDF")


def build_voice_note() -> tuple[str, bytes]:
    one_second = array("h", (int(2000 * math.sin(index * math.pi / 16)) for index in range(SAMPLE_RATE_HZ)))
    frame = av.AudioFrame(format="s16", layout="mono", samples=SAMPLE_RATE_HZ * VOICE_NOTE_SECONDS)
    frame.planes[0].update(one_second.tobytes() * VOICE_NOTE_SECONDS)
    frame.sample_rate = SAMPLE_RATE_HZ
    output = BytesIO()
    with av.open(output, "w", format="ipod") as container:
        stream = container.add_stream("aac", rate=SAMPLE_RATE_HZ, layout="mono")
        container.mux(stream.encode(frame) + stream.encode(None))
    return "Voice message.m4a", output.getvalue()


# Each returns a file name and the content.
FILE_BUILDERS: dict[str, Callable[[], tuple[str, bytes]]] = {
    "sand_photo": partial(build_photo, "#d9b48f", "#6f5238"),
    "green_photo": partial(build_photo, "#8fc7b0", "#356b58"),
    "blue_photo": partial(build_photo, "#9db1ea", "#414f86"),
    "letter": build_letter,
    "voice_note": build_voice_note,
}
