from collections.abc import Callable

from app.core.task_queue import DEFAULT_QUEUE, get_celery_app

TaskFunction = Callable[[], None]


def register_periodic_task(*, interval_seconds: float, queue: str = DEFAULT_QUEUE) -> Callable[[TaskFunction], None]:
    """Register the decorated function as a task, named after it, that beat sends every interval_seconds."""

    def register_function(function: TaskFunction) -> None:
        celery_app = get_celery_app()
        celery_app.task(name=function.__name__)(function)
        # expires discards the runs that accumulate while no worker is available.
        celery_app.conf.beat_schedule[function.__name__] = {
            "task": function.__name__,
            "schedule": interval_seconds,
            "options": {"queue": queue, "expires": max(interval_seconds, 30)},
        }

    return register_function
