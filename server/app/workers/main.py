"""The Celery entry point. Run with: celery --app app.workers.main worker (and one celery beat)."""

from celery.signals import setup_logging

from app.core.logs import configure_logging
from app.core.modules import import_submodules
from app.core.task_queue import get_celery_app

celery = get_celery_app()
import_submodules("app.workers.tasks")


@setup_logging.connect
def configure_worker_logging(**_arguments: object) -> None:
    configure_logging()
