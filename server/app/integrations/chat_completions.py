"""A client for the chat-completions protocol, at the address that the operator configures."""

import asyncio
from typing import Literal, TypedDict

import httpx
from pydantic import BaseModel, Field, ValidationError

from app.core.settings import get_settings

# Shorter than the app's 15 seconds, so the app receives the error instead of abandoning the request.
COMPLETION_TIMEOUT_SECONDS = 14.0
SSL_CONTEXT = httpx.create_ssl_context()


class ChatMessage(TypedDict):
    role: Literal["system", "user"]
    content: str


class CompletionError(Exception):
    """The provider failed, timed out or refused. The message contains no prompt text."""


class CompletionMessage(BaseModel):
    content: str | None = None
    refusal: str | None = None


class CompletionChoice(BaseModel):
    message: CompletionMessage
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


def is_provider_configured() -> bool:
    settings = get_settings()
    return bool(settings.draft_api_url and settings.draft_model)


def parse_completion(body: bytes) -> str:
    try:
        choice = Completion.model_validate_json(body).choices[0]
    except ValidationError as error:
        raise CompletionError("the response is not a chat completion") from error
    text = (choice.message.content or "").strip()
    if choice.message.refusal or choice.finish_reason in ("content_filter", "length") or not text:
        raise CompletionError(f"the completion is refused, truncated or empty (finish_reason={choice.finish_reason})")
    return text


async def create_completion(messages: list[ChatMessage]) -> str:
    """Return the completion's text. It is asynchronous so that a slow provider occupies no thread."""
    settings = get_settings()
    headers = {"Authorization": f"Bearer {key.get_secret_value()}"} if (key := settings.draft_api_key) else {}
    url = f"{settings.draft_api_url}/chat/completions"
    try:
        async with (
            asyncio.timeout(COMPLETION_TIMEOUT_SECONDS),
            httpx.AsyncClient(headers=headers, timeout=None, verify=SSL_CONTEXT) as client,
        ):
            response = await client.post(url, json={"model": settings.draft_model, "messages": messages})
    except (TimeoutError, httpx.HTTPError) as error:
        raise CompletionError(f"the request failed with {type(error).__name__}") from error
    if not response.is_success:
        raise CompletionError(f"the provider answered with status {response.status_code}")
    return parse_completion(response.content)
