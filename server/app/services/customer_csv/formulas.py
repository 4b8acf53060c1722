"""Reversibly escapes text that a spreadsheet would evaluate as a formula."""

import re

# A spreadsheet that expects another delimiter also starts a cell after these characters.
CELL_START = r"(?:^|(?<=[;\t\r\n]))"
# Text that is already prefixed with apostrophes gains one more, which keeps the escaping reversible.
BEFORE_FORMULA = r"""(?=['" ]*[=+\-@＝＋－＠])"""
ESCAPE_PATTERN = re.compile(CELL_START + BEFORE_FORMULA)
UNESCAPE_PATTERN = re.compile(CELL_START + "'" + BEFORE_FORMULA)


def escape_formulas(text: str) -> str:
    return ESCAPE_PATTERN.sub("'", text)


def unescape_formulas(text: str) -> str:
    return UNESCAPE_PATTERN.sub("", text)
