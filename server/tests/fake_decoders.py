"""Operations for convert_file that behave as a faulty or slow decoder does."""

import signal
import time
from types import SimpleNamespace


def kill_process(file):
    signal.raise_signal(signal.SIGKILL)


def sleep_seconds(file, seconds):
    time.sleep(float(seconds))
    return SimpleNamespace()
