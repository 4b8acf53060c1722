"""Tokenizes text for search: ignores case and accents, and splits unspaced scripts into bigrams."""

import re
import unicodedata
from typing import Any

from sqlalchemy import ColumnElement, Text, cast, func, literal
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY, TSVECTOR
from sqlalchemy.types import TypeDecorator

MAX_TOKEN_LENGTH = 64
# Thai, Hiragana, Katakana, Han and Hangul.
UNSPACED_CHARACTERS = "\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\U00020000-\U0003134f"
RUN_PATTERN = re.compile(rf"(?P<unspaced>[{UNSPACED_CHARACTERS}]+)|[^\W_{UNSPACED_CHARACTERS}]+")


def normalize_text(text: str) -> str:
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    unmarked = "".join(character for character in decomposed if not unicodedata.category(character).startswith("M"))
    return unicodedata.normalize("NFC", unmarked)


def tokenize_text(text: str, *, is_query: bool = False) -> list[str]:
    """Return the tokens of text. A stored run also yields its last character, so a one-character query finds it."""
    tokens = []
    for match in RUN_PATTERN.finditer(normalize_text(text)):
        run = match.group()
        if not match.group("unspaced") or len(run) == 1:
            tokens.append(run[:MAX_TOKEN_LENGTH])
            continue
        tokens.extend(run[index : index + 2] for index in range(len(run) - 1 if is_query else len(run)))
    return tokens


class SearchVector(TypeDecorator[list[str]]):
    """A tsvector column that is assigned the result of tokenize_text. Index it with GIN."""

    impl = TSVECTOR
    cache_ok = True

    def bind_expression(self, bindparam: Any) -> ColumnElement[Any]:
        return func.array_to_tsvector(cast(bindparam, ARRAY(Text)))

    def column_expression(self, column: Any) -> ColumnElement[Any]:
        return func.tsvector_to_array(column, type_=ARRAY(Text))


def match_search_query(column: Any, query: str) -> ColumnElement[bool]:
    """Match rows whose SearchVector column has a token starting with each token of query."""
    expression = " & ".join(f"'{token}':*" for token in tokenize_text(query, is_query=True))
    condition: ColumnElement[bool] = column.bool_op("@@")(cast(literal(expression), TSQUERY))
    return condition
