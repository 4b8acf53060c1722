"""Splits text into the lengths that each platform accepts in one call."""

import re
import unicodedata

from app.models.connections import Platform

# Meta does not define "character" for WhatsApp (4,096) and Messenger (under 2,000); UTF-16 units are stricter.
BYTE_LIMITS = {
    Platform.WHATSAPP: ("utf-16-le", 2 * 4096),
    Platform.MESSENGER: ("utf-16-le", 2 * 1999),
    Platform.INSTAGRAM: ("utf-8", 1000),
}
BREAK_PATTERNS = [re.compile(r"\n"), re.compile(r"[.!?]\s|[。！？]"), re.compile(r"\s")]
ZERO_WIDTH_JOINER = "\u200d"
MODIFIER_CATEGORIES = {"Mn", "Mc", "Me", "Sk"}


def is_inside_cluster(text: str, index: int) -> bool:
    """Whether a split at index would separate an accent, a skin tone or a joined emoji from its base."""
    return ZERO_WIDTH_JOINER in text[index - 1 : index + 1] or unicodedata.category(text[index]) in MODIFIER_CATEGORIES


def find_split_index(text: str, max_length: int) -> int:
    """Prefer a line, sentence or word boundary in the second half of the first max_length characters."""
    min_length = max_length // 2
    for pattern in BREAK_PATTERNS:
        if matches := list(pattern.finditer(text, min_length, max_length)):
            return matches[-1].end()
    indexes = range(max_length, min_length, -1)
    return next((index for index in indexes if not is_inside_cluster(text, index)), max_length)


def split_text(text: str, platform: Platform) -> list[str]:
    """Return the non-blank chunks of text, without the whitespace at their edges."""
    encoding, max_byte_count = BYTE_LIMITS[platform]
    chunks = []
    while text := text.strip():
        max_length = len(text.encode(encoding)[:max_byte_count].decode(encoding, errors="ignore"))
        index = len(text) if max_length == len(text) else find_split_index(text, max_length)
        chunks.append(text[:index].rstrip())
        text = text[index:]
    return chunks
