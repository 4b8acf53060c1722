"""Parses phone numbers as people type or paste them. The stored form is E.164."""

import re
import unicodedata

import phonenumbers
from phonenumbers import PhoneNumber, PhoneNumberFormat, PhoneNumberType, ValidationResult

MAX_TYPED_PHONE_LENGTH = 50
MIN_SEARCH_DIGIT_COUNT = 3
PHONE_PATTERN = re.compile(r"\+?[0-9]+")
# Spaces, dashes, brackets, and control and format characters such as direction marks.
SEPARATOR_CATEGORIES = {"Zs", "Pd", "Ps", "Pe", "Cc", "Cf"}
SEPARATOR_CHARACTERS = "./−"
# 0011 is Australia's international prefix, which phonenumbers handles.
DOUBLE_ZERO_PATTERN = re.compile(r"^00(?!11)")
# WhatsApp ids can omit Brazil's mobile 9 and include Mexico's former mobile 1.
EQUIVALENT_FORM_RULES = [
    (re.compile(r"(\+55\d\d)9([6-9]\d{7})"), r"\1\2"),
    (re.compile(r"(\+55\d\d)([6-9]\d{7})"), r"\g<1>9\2"),
    (re.compile(r"\+521(\d{10})"), r"+52\1"),
    (re.compile(r"\+52(\d{10})"), r"+521\1"),
]


class InvalidPhoneError(ValueError):
    def __init__(self) -> None:
        super().__init__("must be a phone number of the workspace's country, or start with + and a country code")


def strip_phone_separators(text: str) -> str | None:
    """Return the ASCII digits of text with its leading plus, or None if text contains anything else."""
    compact_text = "".join(
        str(unicodedata.decimal(character, character))
        for character in unicodedata.normalize("NFKC", text).lower().removeprefix("tel:")
        if unicodedata.category(character) not in SEPARATOR_CATEGORIES and character not in SEPARATOR_CHARACTERS
    )
    return compact_text if PHONE_PATTERN.fullmatch(compact_text) else None


def parse_number(text: str, country: str | None = None) -> PhoneNumber | None:
    try:
        return phonenumbers.parse(text, country)
    except phonenumbers.NumberParseException:
        return None


def has_subscriber_length(number: PhoneNumber) -> bool:
    """Accept a number in a range that is newer than the library's metadata."""
    result = phonenumbers.is_possible_number_for_type_with_reason(number, PhoneNumberType.FIXED_LINE_OR_MOBILE)
    return result == ValidationResult.IS_POSSIBLE


def parse_phone(text: str, country: str) -> str:
    """Return text in E.164, or raise InvalidPhoneError. country is the ISO code that local numbers belong to."""
    digits = strip_phone_separators(text)
    if digits is None:
        raise InvalidPhoneError
    international_digits = DOUBLE_ZERO_PATTERN.sub("+", digits)
    for candidate in [*list_equivalent_phones(international_digits), digits]:
        number = parse_number(candidate, country)
        if number and (phonenumbers.is_valid_number(number) or has_subscriber_length(number)):
            return phonenumbers.format_number(number, PhoneNumberFormat.E164)
    # Spreadsheets drop the plus of an international number.
    number = parse_number(f"+{digits}")
    if number and phonenumbers.is_valid_number(number):
        return phonenumbers.format_number(number, PhoneNumberFormat.E164)
    raise InvalidPhoneError


def format_phone(phone: str) -> str:
    """Format an E.164 phone for display: "+65 8555 0117"."""
    number = parse_number(phone)
    return phonenumbers.format_number(number, PhoneNumberFormat.INTERNATIONAL) if number else phone


def separate_country_code(phone: str) -> str:
    """Return an E.164 phone as "+65 85550117", many times faster than format_phone. No code is a prefix of another."""
    end_index = next(index for index in (2, 3, 4) if int(phone[:index]) in phonenumbers.COUNTRY_CODE_TO_REGION_CODE)
    return f"{phone[:end_index]} {phone[end_index:]}"


def list_equivalent_phones(phone: str) -> list[str]:
    """Return an E.164 phone, followed by any other form that reaches the same subscriber."""
    matches = ((pattern.fullmatch(phone), template) for pattern, template in EQUIVALENT_FORM_RULES)
    return [phone, *(match.expand(template) for match, template in matches if match)]


def tokenize_phone(phone: str) -> list[str]:
    """Return the search tokens of an E.164 phone: its suffixes, so that a prefix query matches any run of digits."""
    return [
        form[index:]
        for form in list_equivalent_phones(phone)
        for index in range(1, len(form) - MIN_SEARCH_DIGIT_COUNT + 1)
    ]


def normalize_phone_query(query: str) -> str | None:
    """Return the digits that match tokenize_phone's tokens, or None if query is not part of a phone number."""
    # The 00 and trunk prefixes are not part of E.164.
    digits = (strip_phone_separators(query.replace("(0)", "")) or "").lstrip("+0")
    return digits or None
