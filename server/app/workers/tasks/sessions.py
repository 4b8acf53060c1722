from app.core.database import open_transaction
from app.services.scheduling import sessions
from app.workers.periodic import register_periodic_task


@register_periodic_task(interval_seconds=60)
def complete_ended_sessions() -> None:
    with open_transaction() as db:
        sessions.complete_ended_sessions(db)
