"""Builds small valid media files."""

from io import BytesIO

import av
from PIL import Image
from pillow_heif import register_heif_opener

register_heif_opener()

PDF_CONTENT = b"%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n"


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_image(image_format="JPEG", size=(64, 48), **options):
    return encode_image(Image.new("RGB", size, "teal"), image_format, **options)


def create_animation(image_format="GIF", frame_count=3, duration_ms=100):
    frames = [Image.new("RGB", (40, 20), (index % 256, 255 * (index % 2), 0)) for index in range(frame_count)]
    return encode_image(frames[0], image_format, save_all=True, append_images=frames[1:], duration=duration_ms)


def create_audio(container_format="ogg", codec="libopus", seconds=1):
    output = BytesIO()
    with av.open(output, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=48_000, layout="mono")
        frame = av.AudioFrame(format="s16", layout="mono", samples=48_000 * seconds)
        frame.planes[0].update(bytes(frame.planes[0].buffer_size))
        frame.sample_rate = 48_000
        container.mux(stream.encode(frame) + stream.encode(None))
    return output.getvalue()


def create_video(container_format="mp4", metadata=None, rotation=0, codec="libx264"):
    """Return one second of 64x48 video."""
    output = BytesIO()
    with av.open(output, "w", format=container_format) as container:
        container.metadata.update(metadata or {})
        stream = container.add_stream(codec, rate=10, width=64, height=48)
        stream.set_display_rotation(rotation)
        for _ in range(10):
            container.mux(stream.encode(av.VideoFrame.from_image(Image.new("RGB", (64, 48), "teal"))))
        container.mux(stream.encode(None))
    return output.getvalue()
