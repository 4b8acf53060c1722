"""Writes a bundled sticker's GIF and WebP from a PNG on standard input that holds its square frames in one column."""

import sys

from PIL import Image

from app.services.files.stickers import BUNDLED_DIRECTORY
from app.services.media.animations import encode_frames

FRAME_DURATION_MS = 80
GIF_SIDE_PIXELS = 360
GIF_COLOR_COUNT = 47
WEBP_QUALITY = 40


def create_gif_frames(images: list[Image.Image]) -> list[Image.Image]:
    """Reduce images to one small palette without dithering, which keeps flat colours steady and the file small."""
    resized_images = [image.resize((GIF_SIDE_PIXELS, GIF_SIDE_PIXELS), Image.Resampling.BOX) for image in images]
    palette = resized_images[0].convert("RGB").quantize(GIF_COLOR_COUNT, Image.Quantize.MAXCOVERAGE, kmeans=3)
    frames = []
    for image in resized_images:
        frame = image.convert("RGB").quantize(palette=palette, dither=Image.Dither.NONE)
        frame.putpalette([*(palette.getpalette() or [])[: GIF_COLOR_COUNT * 3], 255, 0, 255])
        frame.paste(GIF_COLOR_COUNT, mask=image.getchannel("A").point(lambda alpha: 255 if alpha < 128 else 0))
        frame.info["transparency"] = GIF_COLOR_COUNT
        frames.append(frame)
    return frames


def write_animation(file_name: str, images: list[Image.Image], image_format: str, **options: object) -> None:
    output = encode_frames([(image, FRAME_DURATION_MS) for image in images], image_format, **options)
    (BUNDLED_DIRECTORY / file_name).write_bytes(output.getvalue())


def write_sticker(key: str, sheet: Image.Image) -> None:
    images = [sheet.crop((0, top, sheet.width, top + sheet.width)) for top in range(0, sheet.height, sheet.width)]
    write_animation(f"{key}.gif", create_gif_frames(images), "GIF", disposal=2)
    write_animation(f"{key}.webp", images, "WEBP", quality=WEBP_QUALITY, alpha_quality=30, method=3)


if __name__ == "__main__":
    write_sticker(sys.argv[1], Image.open(sys.stdin.buffer).convert("RGBA"))
