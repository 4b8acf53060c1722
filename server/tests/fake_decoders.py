"""Operations for convert_file that behave as a faulty or slow decoder does."""

import resource
import signal
import time
from types import SimpleNamespace


def kill_process(file):
    signal.raise_signal(signal.SIGKILL)


def crash_process(file):
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    signal.raise_signal(signal.SIGSEGV)


def sleep_seconds(file, seconds):
    time.sleep(float(seconds))
    return SimpleNamespace()
