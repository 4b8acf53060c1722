import contextlib
import csv
import io

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.schemas.customers import CustomerDetails
from app.services.customer_csv import table
from app.services.customer_csv.exports import encode_csv
from app.services.customer_csv.formulas import escape_formulas, unescape_formulas
from app.services.customer_csv.previews import parse_rows
from app.services.customer_csv.table import CsvFileError, read_table

FORMULA_CHARACTERS = "=+-@'\" ,;\t\r\n＝aZé陈1"
cell_text = st.text(FORMULA_CHARACTERS, max_size=12)
customer_details = st.builds(
    CustomerDetails,
    name=cell_text.filter(str.strip),
    phones=st.lists(st.sampled_from(["+6585550117", "+447700900123", "+5511987650001"]), unique=True),
    handles=st.lists(
        st.fixed_dictionaries(
            {
                "platform": st.sampled_from(["instagram", "messenger"]),
                "external_id": st.text("a1._-", min_size=1, max_size=5),
            }
        ),
        max_size=2,
    ),
    tags=st.lists(st.text("=+-@'\" a\t", min_size=1, max_size=5).filter(str.strip), max_size=3),
    notes=cell_text,
    is_opted_out=st.booleans(),
)


def parse_file(content):
    parsed_table = read_table(content if isinstance(content, bytes) else content.encode())
    rows_by_number, errors = parse_rows(parsed_table, country="SG")
    return list(rows_by_number.values()), errors


def export_details(rows):
    return encode_csv([row.model_dump(mode="json") for row in rows])


@pytest.mark.parametrize(
    "content",
    [
        "Name,Phone\nZoë Tan,+6585550117\n",
        "\ufeffName,Phone\r\nZoë Tan,8555 0117\r\n",
        "Name;Phone\rZoë Tan;8555-0117",
        "sep=;\nName;Phone\nZoë Tan;85550117",
        "Name\tPhone\nZoë Tan\t6585550117",
        " FULL NAME ,mobile_number\n Zoë Tan , 85550117 ",
        "Customer,\nExported in May,\n,\n\nName,Phone\n\n , \nZoë Tan,85550117\n,\n",
        'Phone, Email, Name\n"85550117", "z@example.com", "Zoë Tan"',
        "First name,Last name,Home phone,Mobile\nZoë,Tan,,85550117",
        "Name,Surname,Phone\nZoë,Tan,85550117",
        "Name,Surname,Phone\nZoë Tan,Tan,85550117",
        "Name,Phone\n----,----\nZoë Tan,85550117\n***",
        "Name,Phone,,\nZoë Tan,'+6585550117,,\nName,Phone,,\n",
    ],
)
def test_spreadsheet_variants_yield_the_same_customer(content):
    assert parse_file(content) == ([CustomerDetails(name="Zoë Tan", phones=["+6585550117"])], [])


def test_list_cells_are_split():
    rows, _ = parse_file('Name,Phones,Tags,Instagram\nMaya,8555 0117 / 8555 0118,"Member; Trial, VIP",@Maya.Moves')

    assert (rows[0].phones, rows[0].tags) == (["+6585550117", "+6585550118"], ["Member", "Trial", "VIP"])
    assert rows[0].handles[0].external_id == "maya.moves"


@pytest.mark.parametrize(
    ("row", "code", "value"),
    [
        (";85550117", "name_missing", ""),
        ("x" * 81, "name_invalid", "x" * 60),
        ("Maya;555", "phone_invalid", "555"),
        ("Maya;6.58555E+09", "phone_scientific_notation", "6.58555E+09"),
        ("Maya;6,58555E+09", "phone_scientific_notation", "6,58555E+09"),
        ("Maya;;" + "t" * 41, "tags_invalid", "t" * 41),
        ("Maya;;;maybe", "opt_out_invalid", "maybe"),
        ("Maya;;;;fax:1", "handles_invalid", "fax:1"),
        ("Maya;;;;;extra", "too_many_cells", "extra"),
    ],
)
def test_invalid_row_is_reported_with_its_spreadsheet_row_number(row, code, value):
    rows, errors = parse_file(f'Title\nName;Phone;Tags;Opted out;Handles\n\n"Two\nlines"\n{row}')

    assert (len(rows), [(error.row_number, error.code, error.value) for error in errors]) == (1, [(5, code, value)])


@pytest.mark.parametrize(
    ("content", "code"),
    [
        ("Name\nZoë".encode("cp1252"), "csv_not_utf8"),
        ("Name\nZoe".encode("utf-16-le"), "csv_not_utf8"),
        ("", "csv_header_missing"),
        ("Maya Tan,85550117", "csv_header_missing"),
        ('Name,Notes\nMaya,"unclosed\nBen,', "csv_malformed"),
        pytest.param("Name\n" + "a\n" * (table.MAX_IMPORT_ROW_COUNT + 1), "csv_too_large", id="too-many-rows"),
        pytest.param("a" * (table.MAX_IMPORT_FILE_BYTES + 1), "csv_too_large", id="too-many-bytes"),
    ],
)
def test_unreadable_file_is_rejected(content, code):
    with pytest.raises(CsvFileError) as error_info:
        parse_file(content)

    assert error_info.value.code == code


@given(st.text(FORMULA_CHARACTERS, max_size=60))
def test_every_data_row_becomes_a_customer_or_an_error(body):
    with contextlib.suppress(CsvFileError):
        parsed_table = read_table(f"Name,Phone,Tags,Handles,Opted out\n{body}".encode())
        rows, errors = parse_rows(parsed_table, country="SG")

        assert len(rows) + len(errors) == len(parsed_table.cells_by_row_number)


@given(cell_text)
def test_formula_escaping_is_reversible(text):
    assert unescape_formulas(escape_formulas(text)) == text


@given(st.lists(customer_details, max_size=4), st.sampled_from(",;\t"))
def test_no_exported_cell_starts_a_formula_with_any_delimiter(rows, delimiter):
    reader = csv.reader(io.StringIO(export_details(rows).decode("utf-8-sig"), newline=""), delimiter=delimiter)

    assert not [cell for cells in reader for cell in cells if cell.lstrip(" ").startswith(tuple("=+-@＝"))]


@given(st.lists(customer_details, max_size=4))
def test_exported_rows_are_parsed_back_unchanged(rows):
    assert parse_file(export_details(rows)) == (rows, [])
