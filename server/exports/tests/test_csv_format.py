import csv
import io

import pytest

from exports.csv_format import format_rows


def parse_csv(text):
    return list(csv.reader(io.StringIO(text, newline="")))


@pytest.mark.parametrize(
    "text", ["a, b", 'say "hi"', "line 1\nline 2", "line 1\r\nline 2", "単語帳🦉", "a=b", ""]
)
def test_text_is_read_back_unchanged(text):
    assert parse_csv(format_rows([[text, 30]])) == [[text, "30"]]


@pytest.mark.parametrize(
    "text", ["=1+1", "+1", "-ing forms", "@SUM(A1)", "＝1+1", "－1", "\t=1+1", "\r=1+1", " =1+1"]
)
def test_text_that_would_be_a_formula_gets_an_apostrophe(text):
    assert parse_csv(format_rows([[text]])) == [[f"'{text}"]]


def test_numbers_are_not_quoted():
    assert format_rows([["Drills", 30]]) == '"Drills",30\r\n'
