"""Decodes each file in a child process, so that a decoder's memory, crash or hang never affects the caller."""

import json
import logging
import shutil
import signal
import subprocess
import sys
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import BoundedSemaphore
from typing import IO, Any

from app.services.media.files import ConversionInterruptedError, ImageTooLargeError, UnreadableFileError

logger = logging.getLogger(__name__)

MAX_CONCURRENT_CONVERSION_COUNT = 2
TIMEOUT_SECONDS = 60
# The signals of the out-of-memory killer and of a shutdown. A decoder's own crash raises another.
INTERRUPTING_SIGNALS = {signal.SIGKILL, signal.SIGTERM, signal.SIGINT}
SERVER_DIRECTORY = Path(__file__).parents[3]
ERROR_CLASSES = {error_class.code: error_class for error_class in (ImageTooLargeError, UnreadableFileError)}

conversion_semaphore = BoundedSemaphore(MAX_CONCURRENT_CONVERSION_COUNT)


def run_converter(*arguments: str | Path) -> Any:
    command = [sys.executable, "-m", "app.services.media.converter", *arguments]
    try:
        with conversion_semaphore:
            return json.loads(subprocess.check_output(command, cwd=SERVER_DIRECTORY, timeout=TIMEOUT_SECONDS))
    except (subprocess.CalledProcessError, subprocess.TimeoutExpired) as error:
        logger.warning("conversion failed: %s", error)
        if isinstance(error, subprocess.TimeoutExpired) or -error.returncode in INTERRUPTING_SIGNALS:
            raise ConversionInterruptedError(f"the converter was killed or exceeded {TIMEOUT_SECONDS} s") from error
        raise UnreadableFileError(f"the decoder crashed with exit code {error.returncode}") from error


def convert_file(operation: str, file: IO[bytes], *arguments: str) -> dict[str, Any]:
    """Call operation(file, *arguments), and return the fields of its result. The caller closes those that are files.

    operation has the form "module:function", so that this process never imports a decoder.
    """
    with TemporaryDirectory() as directory:
        input_path, output_directory = Path(directory, "input"), Path(directory, "output")
        output_directory.mkdir()
        file.seek(0)
        with input_path.open("wb") as input_file:
            shutil.copyfileobj(file, input_file)
        response = run_converter(operation, input_path, output_directory, *arguments)
        if error := response.get("error"):
            raise ERROR_CLASSES[error["code"]](error["message"])
        # An open file stays readable after its directory is deleted.
        return {**response["fields"], **{path.name: path.open("rb") for path in output_directory.iterdir()}}
