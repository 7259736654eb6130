"""The normalised column that makes search ignore case and accents."""

import unicodedata
from typing import Any, ClassVar

from sqlalchemy import event
from sqlalchemy.orm import Mapped

# NFKD can expand one character to 18, and a PostgreSQL index entry holds about 2,700 bytes.
MAX_SEARCH_TEXT_LENGTH = 400

# Letters whose diacritic is part of the code point, so that NFKD does not separate it.
LETTER_REPLACEMENTS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ð": "d", "ħ": "h", "\u0131": "i", "æ": "ae", "œ": "oe"}
)


def normalize_search_text(*values: str | None) -> str:
    """Join `values` into lower-case words without accents, separated by single spaces."""
    decomposed = unicodedata.normalize("NFKD", " ".join(filter(None, values))).casefold()
    letters = "".join(character for character in decomposed if not unicodedata.combining(character))
    return " ".join(letters.translate(LETTER_REPLACEMENTS).split())[:MAX_SEARCH_TEXT_LENGTH]


class Searchable:
    """Keeps `search_text` equal to the normalised `searched_attributes` on every ORM flush.

    Core inserts and updates must set the column themselves.
    """

    searched_attributes: ClassVar[tuple[str, ...]]
    search_text: Mapped[str]


@event.listens_for(Searchable, "before_insert", propagate=True)
@event.listens_for(Searchable, "before_update", propagate=True)
def update_search_text(_mapper: Any, _connection: Any, row: Searchable) -> None:
    row.search_text = normalize_search_text(
        *(getattr(row, name) for name in row.searched_attributes)
    )
