import os
import signal
import subprocess
import sys
import time
from collections.abc import Iterator, Sequence
from contextlib import contextmanager, suppress
from typing import IO

from dev.environment import SERVER_DIRECTORY

STOP_TIMEOUT_SECONDS = 5
POLL_INTERVAL_SECONDS = 0.3


def build_uvicorn_command(factory: str, *, host: str, port: int) -> list[str]:
    options = ["--host", host, "--port", str(port), "--log-level", "warning", "--timeout-graceful-shutdown", "1"]
    return [sys.executable, "-m", "uvicorn", "--factory", factory, *options]


def build_celery_command(*arguments: str) -> list[str]:
    return [sys.executable, "-m", "celery", "--quiet", "--app", "app.workers.main", *arguments]


def stop_processes(processes: Sequence[subprocess.Popen[bytes]]) -> None:
    for process in processes:
        process.terminate()
    for process in processes:
        with suppress(subprocess.TimeoutExpired):
            process.wait(STOP_TIMEOUT_SECONDS)
        process.kill()


@contextmanager
def start_processes(
    commands: Sequence[list[str]], log_file: IO[bytes] | None = None
) -> Iterator[list[subprocess.Popen[bytes]]]:
    environment = os.environ | {"C_FORCE_ROOT": "1"}
    processes = [
        subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment, stdout=log_file, stderr=log_file)
        for command in commands
    ]
    try:
        yield processes
    finally:
        stop_processes(processes)


def run_until_stopped(commands: Sequence[list[str]]) -> int:
    """Run commands until one exits (returns 1) or this process receives SIGINT or SIGTERM (returns 0)."""
    received_signals: list[int] = []
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda number, _frame: received_signals.append(number))
    with start_processes(commands) as processes:
        while not received_signals and all(process.poll() is None for process in processes):
            time.sleep(POLL_INTERVAL_SECONDS)
    return 0 if received_signals else 1
