import phonenumbers
import pytest
from hypothesis import given
from hypothesis import strategies as st
from phonenumbers import PhoneNumberFormat, PhoneNumberType

from app.core.phones import (
    InvalidPhoneError,
    format_phone,
    list_equivalent_phones,
    normalize_phone_query,
    parse_phone,
    tokenize_phone,
)

EXAMPLE_NUMBERS = {
    country: number
    for country in sorted(phonenumbers.SUPPORTED_REGIONS)
    if (number := phonenumbers.example_number_for_type(country, PhoneNumberType.MOBILE))
}
countries = st.sampled_from(list(EXAMPLE_NUMBERS))
separators = st.text(" -.()\u00a0\u2011\u2013\u200e\u202a\u202c\u2066\u2069", max_size=2)
zero_code_points = st.sampled_from([ord("0"), 0xFF10, 0x0660, 0x0966])


def format_example(country, number_format=PhoneNumberFormat.E164):
    return phonenumbers.format_number(EXAMPLE_NUMBERS[country], number_format)


@pytest.mark.parametrize(
    ("text", "country", "expected"),
    [
        ("8555 0117", "SG", "+6585550117"),
        ("(+65) 8555-0117", "GB", "+6585550117"),
        ("0065 8555 0117", "SG", "+6585550117"),
        ("0011 65 8555 0117", "AU", "+6585550117"),
        ("6585550117", "SG", "+6585550117"),
        ("60123456789", "SG", "+60123456789"),
        ("＋６５　８５５５　０１１７", "SG", "+6585550117"),
        ("\u202a+65 8555\u20110117\u202c", "SG", "+6585550117"),
        ("tel:+6585550117", "SG", "+6585550117"),
        ("07700 900123", "GB", "+447700900123"),
        ("+44 (0) 7700 900123", "SG", "+447700900123"),
        ("1 (202) 555.0105", "US", "+12025550105"),
        ("+52 1 55 1234 5678", "SG", "+525512345678"),
    ],
)
def test_typed_phone_is_parsed_to_e164(text, country, expected):
    assert parse_phone(text, country) == expected


@pytest.mark.parametrize("text", ["", "+", "8555", "855501170", "call me", "8555 ABCD", "6.58555E+09", "+999 123456"])
def test_invalid_phone_is_rejected(text):
    with pytest.raises(InvalidPhoneError):
        parse_phone(text, "SG")


@given(countries)
def test_national_format_is_parsed_in_its_own_country(country):
    assert parse_phone(format_example(country, PhoneNumberFormat.NATIONAL), country) == format_example(country)


@given(countries, countries)
def test_displayed_phone_is_parsed_back_in_any_country(phone_country, workspace_country):
    phone = format_example(phone_country)

    assert parse_phone(format_phone(phone), workspace_country) == phone


@given(countries, countries, st.sampled_from(["+", "00"]), zero_code_points, st.data())
def test_separators_and_digit_scripts_do_not_change_the_result(country, workspace_country, prefix, zero, data):
    phone = format_example(country)
    text = prefix + "".join(data.draw(separators) + chr(zero + int(digit)) for digit in phone[1:])

    assert parse_phone(text, workspace_country) == phone


@given(st.text(max_size=50) | st.text("+0123456789 ", max_size=18), countries)
def test_any_text_is_rejected_or_parsed_idempotently(text, country):
    try:
        phone = parse_phone(text, country)
    except InvalidPhoneError:
        return

    assert parse_phone(phone, country) == phone


@pytest.mark.parametrize("forms", [["+5511987650001", "+551187650001"], ["+525512345678", "+5215512345678"]])
def test_equivalent_forms_are_symmetric(forms):
    assert [list_equivalent_phones(form) for form in forms] == [forms, forms[::-1]]


def test_brazilian_landline_has_no_equivalent_form():
    assert list_equivalent_phones("+551132650001") == ["+551132650001"]


@pytest.mark.parametrize("query", ["07700 900", "+44 (0) 7700", "0044 7700 900123", "0123", "900-12"])
def test_partial_phone_query_is_a_prefix_of_a_token(query):
    digits = normalize_phone_query(query)

    assert any(token.startswith(digits) for token in tokenize_phone("+447700900123"))


def test_text_is_not_a_phone_query():
    assert normalize_phone_query("Room 12") is None
