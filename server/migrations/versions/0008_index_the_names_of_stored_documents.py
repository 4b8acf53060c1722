"""Index the names of stored documents"""

import sqlalchemy as sa
from alembic import op

from app.core.search import tokenize_text

revision = "0008"
down_revision = "0007"

SELECT_DOCUMENTS = sa.text(
    "SELECT message_id, name FROM attachments WHERE kind = 'document' AND message_id IS NOT NULL"
)
ADD_TOKENS = sa.text(
    "UPDATE messages SET search_tokens = search_tokens || array_to_tsvector(CAST(:tokens AS text[])) WHERE id = :id"
)


def upgrade() -> None:
    connection = op.get_bind()
    for message_id, name in connection.execute(SELECT_DOCUMENTS).all():
        connection.execute(ADD_TOKENS, {"id": message_id, "tokens": tokenize_text(name)})


def downgrade() -> None:
    """The tokens are valid in the previous schema too."""
