from uuid import uuid4

import pytest

from app.core.errors import InvalidFieldError
from app.models.workspaces import Member
from app.services.pagination import PageRequest, encode_cursor, fetch_page
from app.services.scoping import select_columns_in_workspace

SORT_COLUMNS = (Member.name, Member.created_at, Member.id)


@pytest.fixture
def fetch_member_page(db, workspace):
    statement = select_columns_in_workspace(Member, workspace.id, *SORT_COLUMNS)
    return lambda page, descending=False: fetch_page(
        db, statement, page, sort_columns=SORT_COLUMNS, descending=descending
    )


@pytest.mark.parametrize("descending", [False, True])
def test_pages_cover_every_row_once_in_order(fetch_member_page, create_member, descending):
    expected_ids = [create_member(name=name).id for name in ("Al", "Bo", "Bo", "Cy")]

    first_rows, cursor = fetch_member_page(PageRequest(limit=2), descending)
    second_rows, last_cursor = fetch_member_page(PageRequest(cursor=cursor, limit=2), descending)

    assert [row["id"] for row in first_rows + second_rows] == (expected_ids[::-1] if descending else expected_ids)
    assert last_cursor is None


@pytest.mark.parametrize("cursor", ["%%%", "W10=", "é"])
def test_malformed_cursor_is_a_field_error(fetch_member_page, cursor):
    with pytest.raises(InvalidFieldError, match="cursor"):
        fetch_member_page(PageRequest(cursor=cursor))


@pytest.mark.parametrize("instant", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00", "2027-01-15T09:00:00"])
def test_cursor_with_an_instant_that_has_no_utc_form_is_a_field_error(fetch_member_page, instant):
    with pytest.raises(InvalidFieldError, match="cursor"):
        fetch_member_page(PageRequest(cursor=encode_cursor(["Al", instant, uuid4()])))
