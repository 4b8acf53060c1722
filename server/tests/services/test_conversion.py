import subprocess
import sys
import time
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

import psutil
import pytest

from app.services.media import conversion
from app.services.media.conversion import convert_file
from app.services.media.files import ConversionInterruptedError, UnreadableFileError


def list_imported_modules(source):
    command = [sys.executable, "-c", f"{source}; import sys; print(*sys.modules)"]
    return set(subprocess.check_output(command, cwd=conversion.SERVER_DIRECTORY, text=True).split())


def list_converters():
    return [process for process in psutil.Process().children() if "app.services.media.converter" in process.cmdline()]


def test_api_and_workers_import_no_decoder():
    modules = list_imported_modules("import app.main, app.workers.main; app.main.create_http_app()")

    assert not modules & {"PIL", "av", "pillow_heif"}


def test_converter_imports_no_models():
    modules = list_imported_modules("from app.services.media import animations, converter, recordings")

    assert "sqlmodel" not in modules


def test_decoder_that_crashes_makes_the_file_unreadable():
    with pytest.raises(UnreadableFileError):
        convert_file("tests.fake_decoders:crash_process", BytesIO())


def test_decoder_that_is_killed_is_a_temporary_failure():
    with pytest.raises(ConversionInterruptedError):
        convert_file("tests.fake_decoders:kill_process", BytesIO())


def test_decoder_that_hangs_is_terminated(monkeypatch):
    monkeypatch.setattr(conversion, "TIMEOUT_SECONDS", 0.5)

    with pytest.raises(ConversionInterruptedError):
        convert_file("tests.fake_decoders:sleep_seconds", BytesIO(), "600")

    assert list_converters() == []


def test_concurrent_conversions_are_limited():
    start_time = time.monotonic()

    with ThreadPoolExecutor() as executor:
        files = [BytesIO() for _ in range(conversion.MAX_CONCURRENT_CONVERSION_COUNT + 1)]
        list(executor.map(lambda file: convert_file("tests.fake_decoders:sleep_seconds", file, "1"), files))

    assert time.monotonic() - start_time >= 2
