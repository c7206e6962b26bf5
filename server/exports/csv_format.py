"""CSV that a spreadsheet opens with the user's text intact."""

import csv
import io
import unicodedata
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal

Cell = str | int | Decimal | date

# Without it, Japanese Excel reads the file as Shift_JIS.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@")


def format_rows(rows: Iterable[Sequence[Cell]]) -> str:
    output = io.StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerows([_escape_formula(cell) for cell in row] for row in rows)
    return output.getvalue()


def _escape_formula(cell: Cell) -> Cell:
    """Put an apostrophe before text that a spreadsheet would evaluate."""
    if not isinstance(cell, str):
        return cell
    # Japanese Excel also accepts the full-width forms of the prefixes.
    is_formula = unicodedata.normalize("NFKC", cell).lstrip().startswith(FORMULA_PREFIXES)
    return f"'{cell}" if is_formula else cell
