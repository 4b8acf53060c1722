"""A chat-completions server that answers with a fixed draft, and keeps the prompts that it receives.

A prompt that contains #refuse, #stall or #fail gets that fault, so a customer message can inject one.
"""

import asyncio
import json
import time
from collections import deque
from typing import Any

from fastapi import APIRouter, HTTPException, Request
from pydantic import BaseModel

FIXED_DRAFT = "Thanks for getting in touch! We'd love to see you. Shall I save you a place?"
MAX_PROMPT_COUNT = 200
STALL_POLL_SECONDS = 0.1


class CompletionRequest(BaseModel):
    model: str
    messages: list[dict[str, str]]


received_requests: deque[CompletionRequest] = deque(maxlen=MAX_PROMPT_COUNT)
router = APIRouter(prefix="/drafts")


@router.post("/v1/chat/completions")
async def create_completion(payload: CompletionRequest, request: Request) -> dict[str, Any]:
    received_requests.appendleft(payload)
    prompt = json.dumps(payload.messages)
    if "#fail" in prompt:
        raise HTTPException(500, "injected fault")
    while "#stall" in prompt and not await request.is_disconnected():
        await asyncio.sleep(STALL_POLL_SECONDS)
    answer = (
        {"content": None, "refusal": "I can't help with that."} if "#refuse" in prompt else {"content": FIXED_DRAFT}
    )
    return {
        "id": "chatcmpl-fixed",
        "object": "chat.completion",
        "created": int(time.time()),
        "model": payload.model,
        "choices": [{"index": 0, "message": {"role": "assistant", **answer}, "finish_reason": "stop"}],
    }


@router.get("/requests")
async def list_requests() -> list[CompletionRequest]:
    """Return the received requests, newest first."""
    return list(received_requests)
