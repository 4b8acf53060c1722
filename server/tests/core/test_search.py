import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import literal
from sqlmodel import select

from app.core.search import SearchVector, match_search_query, tokenize_text


def is_match(db, text, query):
    return db.exec(select(match_search_query(literal(tokenize_text(text), SearchVector()), query))).one()


@pytest.mark.parametrize(
    ("text", "query"),
    [
        ("Zoë Müller", "zoe MULLER"),
        ("Reformer class", "refo"),
        ("星期五有位子吗", "位子"),
        ("星期五", "五"),
        ("it's", "it’s"),
    ],
)
def test_query_matches(db, text, query):
    assert is_match(db, text, query)


@pytest.mark.parametrize(("text", "query"), [("Friday", "Friday yoga"), ("星期五", "五星"), ("Friday", "' | !")])
def test_query_does_not_match(db, text, query):
    assert not is_match(db, text, query)


@given(st.text(min_size=1).filter(tokenize_text))
def test_any_text_matches_itself(db, text):
    assert is_match(db, text, text)
