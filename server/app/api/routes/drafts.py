from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import CurrentAdmin, CurrentMember, DatabaseSession, DetachedMember
from app.schemas.drafts import AiVoiceRead, AiVoiceUpdate, DraftRead
from app.services.drafts import ai_voice, drafts

router = APIRouter()


@router.post("/conversations/{conversation_id}/draft", tags=["drafts"])
async def create_draft(conversation_id: UUID, member: DetachedMember) -> DraftRead:
    return DraftRead(draft=await drafts.create_draft(member=member, conversation_id=conversation_id))


@router.get("/ai-voice", tags=[ai_voice.RESOURCE_TAG])
def get_ai_voice(member: CurrentMember, db: DatabaseSession) -> AiVoiceRead:
    return ai_voice.get_ai_voice(db, workspace_id=member.workspace_id)


@router.put("/ai-voice", tags=[ai_voice.RESOURCE_TAG])
def update_ai_voice(payload: AiVoiceUpdate, member: CurrentAdmin, db: DatabaseSession) -> AiVoiceRead:
    return ai_voice.update_ai_voice(db, workspace_id=member.workspace_id, payload=payload)
