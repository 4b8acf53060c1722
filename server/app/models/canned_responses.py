from app.models.base import WorkspaceRecord


class CannedResponse(WorkspaceRecord, table=True):
    """A saved reply that the team shares. The app fills in the name placeholders of body."""

    __tablename__ = "canned_responses"

    title: str
    body: str
    version: int = 1
