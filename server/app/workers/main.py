"""The Celery entry point. Run with: celery --app app.workers.main worker (and one celery beat)."""

import gc

from celery.signals import setup_logging, worker_init

from app.core.logs import configure_logging
from app.core.modules import import_submodules
from app.core.task_queue import get_celery_app

celery = get_celery_app()
import_submodules("app.workers.tasks")


@worker_init.connect
def freeze_imported_objects(**_arguments: object) -> None:
    """Exclude them from garbage collection, which would pause tasks and copy their pages into each forked process."""
    gc.freeze()


@setup_logging.connect
def configure_worker_logging(**_arguments: object) -> None:
    configure_logging()
