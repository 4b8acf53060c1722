"""The Celery entry point. Run with: celery --app app.workers.main worker (and one celery beat)."""

from app.core.modules import import_submodules
from app.core.task_queue import get_celery_app

celery = get_celery_app()
import_submodules("app.workers.tasks")
