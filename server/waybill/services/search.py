from sqlalchemy import ColumnElement, and_, or_, true
from sqlalchemy.orm import InstrumentedAttribute

from waybill.models.search_text import normalize_search_text


def build_search_filter(
    search: str | None, *columns: InstrumentedAttribute[str]
) -> ColumnElement[bool]:
    """Require every word of `search` to occur in one of the `search_text` columns given."""
    word_filters = [
        or_(*(column.contains(word, autoescape=True) for column in columns))
        for word in normalize_search_text(search).split()
    ]
    return and_(true(), *word_filters)
