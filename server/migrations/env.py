from typing import Any, Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Enum, TypeDecorator, create_engine
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlmodel import SQLModel

import app.models  # noqa: F401
from app.core.database import get_database_url


def render_item(kind: str, item: Any, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render application column types as plain SQL types, so that migrations do not import application code."""
    if kind == "type" and isinstance(item, Enum):
        return f"sa.String(length={item.length})"
    if kind == "type" and isinstance(item, TypeDecorator):
        module_name = "postgresql" if isinstance(item.impl_instance, TSVECTOR) else "sa"
        return f"{module_name}.{item.impl_instance!r}"
    return False


# A separate engine, because the application's statement timeout would interrupt index builds.
engine = create_engine(get_database_url())
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
