"""Requests an AI draft. The draft is only returned: nothing is stored or sent."""

import asyncio
import logging
from uuid import UUID

from limits import RateLimitItemPerMinute

from app.core.database import open_transaction
from app.core.errors import ApiError, ConflictError
from app.core.rate_limits import check_rate_limit
from app.integrations.chat_completions import ChatMessage, CompletionError, create_completion, is_provider_configured
from app.models.workspaces import Member
from app.services.drafts.draft_prompts import build_draft_prompt

logger = logging.getLogger(__name__)

DRAFT_RATE_LIMIT = RateLimitItemPerMinute(20)


class DraftNotConfiguredError(ConflictError):
    code = "draft_not_configured"


class DraftFailedError(ApiError):
    status_code = 502
    code = "draft_failed"


def prepare_prompt(member: Member, conversation_id: UUID) -> list[ChatMessage]:
    if not is_provider_configured():
        raise DraftNotConfiguredError("DRAFT_API_URL and DRAFT_MODEL are not both set")
    check_rate_limit(DRAFT_RATE_LIMIT, action="draft", key=str(member.id))
    with open_transaction() as db:
        return build_draft_prompt(db, workspace_id=member.workspace_id, conversation_id=conversation_id)


async def create_draft(*, member: Member, conversation_id: UUID) -> str:
    prompt = await asyncio.to_thread(prepare_prompt, member, conversation_id)
    try:
        return await create_completion(prompt)
    except CompletionError as error:
        logger.warning("draft for conversation %s failed: %s", conversation_id, error)
        raise DraftFailedError(str(error)) from error
