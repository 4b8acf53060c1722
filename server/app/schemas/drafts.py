from typing import Annotated, Self

from pydantic import Field, StringConstraints, model_validator

from app.schemas.base import Schema, VersionedUpdate

MAX_AI_VOICE_LENGTH = 1000

VoiceText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_AI_VOICE_LENGTH)]


class DraftRead(Schema):
    draft: str


class AiVoiceUpdate(VersionedUpdate):
    """tone and sample_phrases share one length limit."""

    tone: VoiceText
    sample_phrases: VoiceText = ""

    @model_validator(mode="after")
    def check_total_length(self) -> Self:
        if len(self.tone) + len(self.sample_phrases) > MAX_AI_VOICE_LENGTH:
            raise ValueError(f"tone and samplePhrases must have at most {MAX_AI_VOICE_LENGTH} characters together")
        return self


class AiVoiceRead(Schema):
    tone: str
    sample_phrases: str
    version: int
    is_draft_configured: bool = Field(description="Whether the operator has set up a draft provider.")
