from uuid import UUID

from app.core.database import DatabaseSession
from app.integrations.chat_completions import is_provider_configured
from app.schemas.drafts import AiVoiceRead, AiVoiceUpdate
from app.services.events import publish_resource_change
from app.services.team.workspaces import get_workspace

RESOURCE_TAG = "aiVoice"


def get_ai_voice(db: DatabaseSession, *, workspace_id: UUID) -> AiVoiceRead:
    workspace = get_workspace(db, workspace_id)
    return AiVoiceRead(
        tone=workspace.ai_voice,
        sample_phrases=workspace.ai_sample_phrases,
        is_draft_configured=is_provider_configured(),
    )


def update_ai_voice(db: DatabaseSession, *, workspace_id: UUID, payload: AiVoiceUpdate) -> AiVoiceRead:
    workspace = get_workspace(db, workspace_id)
    workspace.ai_voice = payload.tone
    workspace.ai_sample_phrases = payload.sample_phrases
    publish_resource_change(db, workspace_id, RESOURCE_TAG)
    return get_ai_voice(db, workspace_id=workspace_id)
