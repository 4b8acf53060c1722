def collapse_whitespace(text: str) -> str:
    """Replace each run of whitespace, including line breaks, with one space, and strip the ends."""
    return " ".join(text.split())


def format_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"
