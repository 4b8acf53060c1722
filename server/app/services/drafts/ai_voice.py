from uuid import UUID

from app.core.database import DatabaseSession
from app.integrations.chat_completions import is_provider_configured
from app.schemas.drafts import AiVoiceRead, AiVoiceUpdate
from app.services.team.workspaces import begin_workspace_update, get_workspace

RESOURCE_TAG = "aiVoice"


def get_ai_voice(db: DatabaseSession, *, workspace_id: UUID) -> AiVoiceRead:
    workspace = get_workspace(db, workspace_id)
    return AiVoiceRead(
        tone=workspace.ai_voice,
        sample_phrases=workspace.ai_sample_phrases,
        version=workspace.version,
        is_draft_configured=is_provider_configured(),
    )


def update_ai_voice(db: DatabaseSession, *, workspace_id: UUID, payload: AiVoiceUpdate) -> AiVoiceRead:
    workspace = begin_workspace_update(db, workspace_id, expected_version=payload.version)
    workspace.ai_voice = payload.tone
    workspace.ai_sample_phrases = payload.sample_phrases
    return get_ai_voice(db, workspace_id=workspace_id)
