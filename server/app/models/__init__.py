from app.core.modules import import_submodules

# Foreign keys and Alembic need every table in SQLModel.metadata, whichever model is imported first.
import_submodules(__name__)
