"""Converts video and audio. It runs in the converter process."""

from dataclasses import replace
from io import BytesIO
from tempfile import TemporaryFile
from typing import IO

import av
from av.container import InputContainer

from app.services.media.file_types import DEMUXERS_BY_MIME
from app.services.media.files import ImageTooLargeError, PreparedFile, UnreadableFileError
from app.services.media.images import MAX_PIXEL_COUNT, create_thumbnail

MP4_VIDEO_CODECS = {"h264", "hevc", "mpeg4"}
MAX_PLAYBACK_COPY_SECONDS = 30 * 60
PLAYBACK_SAMPLE_RATE = 24_000


def copy_streams_to_mp4(container: InputContainer) -> IO[bytes]:
    """Copy the first video and audio streams without re-encoding, which drops the location and other metadata."""
    output_file = TemporaryFile()  # noqa: SIM115 (the caller closes it)
    input_streams = (*container.streams.video[:1], *container.streams.audio[:1])
    with av.open(output_file, "w", format="mp4") as output:
        output_streams = {stream.index: output.add_stream_from_template(stream) for stream in input_streams}
        for packet in container.demux(input_streams):
            if packet.dts is not None:
                packet.stream = output_streams[packet.stream_index]
                output.mux(packet)
    return output_file


def encode_m4a(container: InputContainer) -> BytesIO | None:
    """Return the audio as mono AAC, or None if it is longer than MAX_PLAYBACK_COPY_SECONDS."""
    output_file = BytesIO()
    decoded_seconds = 0.0
    with av.open(output_file, "w", format="ipod") as output:
        stream = output.add_stream("aac", rate=PLAYBACK_SAMPLE_RATE, layout="mono", bit_rate=48_000)
        for frame in container.decode(audio=0):
            decoded_seconds += frame.samples / frame.sample_rate
            if decoded_seconds > MAX_PLAYBACK_COPY_SECONDS:
                return None
            frame.pts = None
            output.mux(stream.encode(frame))
        output.mux(stream.encode(None))
    return output_file


def prepare_video(container: InputContainer, file: IO[bytes], mime: str) -> PreparedFile:
    stream = container.streams.video[0]
    if not stream.cctx:
        raise UnreadableFileError("the video stream has an unknown codec")
    if stream.cctx.width * stream.cctx.height > MAX_PIXEL_COUNT:
        raise ImageTooLargeError(f"{stream.cctx.width}x{stream.cctx.height} exceeds {MAX_PIXEL_COUNT} pixels")
    frame = next(container.decode(stream))
    poster = frame.to_image().rotate(frame.rotation, expand=True)
    video = PreparedFile(
        "video",
        mime,
        file,
        thumbnail=create_thumbnail(poster),
        width=poster.width,
        height=poster.height,
        video_codec=stream.cctx.name,
    )
    if stream.cctx.name not in MP4_VIDEO_CODECS or mime == "video/3gpp":
        return video
    file.seek(0)
    with av.open(file, "r", format=DEMUXERS_BY_MIME[mime]) as source:
        return replace(video, mime="video/mp4", original=copy_streams_to_mp4(source))


def prepare_audio(container: InputContainer, file: IO[bytes], mime: str) -> PreparedFile:
    if not container.streams.audio:
        raise UnreadableFileError("the recording has no video or audio stream")
    # An MP4 or WebM file with only an audio stream has the signature of a video.
    stored_mime = "audio/mp4" if DEMUXERS_BY_MIME[mime] == "mp4" else mime.replace("video/", "audio/")
    playback_copy = encode_m4a(container) if mime == "audio/ogg" else None
    return PreparedFile("audio", stored_mime, file, playback_copy=playback_copy)


def prepare_recording(file: IO[bytes], mime: str) -> PreparedFile:
    """mime is a key of DEMUXERS_BY_MIME."""
    try:
        with av.open(file, "r", format=DEMUXERS_BY_MIME[mime]) as container:
            duration_ms = container.duration * 1000 // av.time_base if container.duration else None
            # The video stream of an audio file is its cover art.
            is_video = mime.startswith("video/") and container.streams.video
            prepared = prepare_video(container, file, mime) if is_video else prepare_audio(container, file, mime)
            return replace(prepared, duration_ms=duration_ms)
    except (av.FFmpegError, StopIteration, ValueError) as error:
        raise UnreadableFileError(f"the {mime} file cannot be decoded") from error
