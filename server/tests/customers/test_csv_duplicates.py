import pytest

from app.services.customer_csv import previews

HEADER = "Name,Phone,Instagram,Tags,Notes\n"
DISTINCT_NAMESAKES = [
    "Wei Chen,85550155\nWei Chen,85550156",
    "Wei Chen,,wei.runs\nWei Chen,,wei.swims",
    "Wei Chen,,,Junior\nWei Chen,,,Member",
    "Wei Chen,,,,Born 1980\nWei Chen,,,,Born 2014",
    "Wei Chen,85550155\nWei Chen",
]


@pytest.fixture
def classify_rows(preview_csv):
    """Return the new row count, the duplicate row count, and the row number and code of each error."""

    def preview_rows(rows):
        preview = preview_csv(HEADER + rows).json()
        errors = [(error["rowNumber"], error["code"]) for error in preview["rowErrors"]]
        return preview["newRowCount"], preview["duplicateRowCount"], errors

    return preview_rows


@pytest.mark.parametrize("rows", DISTINCT_NAMESAKES)
def test_namesakes_with_different_details_are_two_customers(import_csv, monkeypatch, rows):
    monkeypatch.setattr(previews, "BATCH_SIZE", 1)

    assert import_csv(HEADER + rows)["createdCustomerCount"] == 2


@pytest.mark.parametrize("rows", DISTINCT_NAMESAKES)
def test_namesakes_are_duplicates_in_a_second_import(import_csv, classify_rows, rows):
    import_csv(HEADER + rows)

    assert classify_rows(rows.upper()) == (0, 2, [])


@pytest.mark.parametrize(
    "rows",
    [
        "Ben O'Hara,85550155\nben o’hara,+65 8555 0155,,Member",
        "Ben O'Hara,85550155,ben.runs\nBen O'Hara,,@Ben.Runs",
    ],
)
def test_rows_with_one_name_and_a_shared_phone_or_handle_are_duplicates(classify_rows, rows):
    assert classify_rows(rows) == (1, 1, [])


def test_rows_with_one_phone_and_different_names_are_two_customers(classify_rows):
    assert classify_rows("Grace Wong,85550155\nEthan Wong,85550155") == (2, 0, [])


def test_identical_row_without_a_phone_or_handle_is_reported(classify_rows):
    assert classify_rows("Wei Chen,,,Member\nWei Chen,,,Member") == (1, 0, [(3, "name_repeated")])


def test_reported_row_is_new_once_a_note_distinguishes_it(import_csv, classify_rows):
    import_csv(f"{HEADER}Wei Chen\nWei Chen")

    assert classify_rows("Wei Chen,,,,Born 2014\nWei Chen") == (1, 1, [])


@pytest.mark.parametrize(
    ("phones", "row"),
    [
        (["+6585550117"], "Maya Tan"),
        (["+6585550117"], "Maya Tan,,maya.moves"),
        ([], "Maya Tan,85550117"),
        ([], "Maya Tan,,,,Knee injury"),
    ],
)
def test_row_that_cannot_be_compared_with_an_existing_namesake_is_reported(create_customer, classify_rows, phones, row):
    create_customer(name="Maya Tan", phones=phones)

    assert classify_rows(row) == (0, 0, [(2, "name_ambiguous")])


def test_row_with_another_phone_than_an_existing_namesake_is_new(create_customer, classify_rows):
    create_customer(name="Maya Tan", phones=["+6585550117"])

    assert classify_rows("Maya Tan,85550118") == (1, 0, [])


def test_errors_are_listed_in_row_order(classify_rows):
    assert classify_rows("Wei Chen\nWei Chen\nBen,12")[2] == [(3, "name_repeated"), (4, "phone_invalid")]
