from sqlmodel import literal, select

from app.core.database import open_transaction
from app.core.redis import get_redis


def check_dependencies() -> None:
    """Raise the driver's error if PostgreSQL or Redis does not respond."""
    with open_transaction() as db:
        db.exec(select(literal(1)))
    get_redis().ping()
