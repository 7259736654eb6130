"""Keyset pagination: the cost of a page does not depend on its position or the table's size."""

import base64
import json
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from waybill.models import db
from waybill.models.base import UtcDateTime
from waybill.services.errors import RuleError

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
MAX_INTEGER = 2**31 - 1

Item = TypeVar("Item")
OrderColumn = ColumnElement[Any] | InstrumentedAttribute[Any]


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: list[Item]
    next_cursor: str | None


def paginate(
    statement: Select[Any],
    order_by: Sequence[OrderColumn],
    cursor: str | None,
    limit: int,
    *,
    descending: bool = False,
) -> Page[Any]:
    """Return one page of `statement`. The columns of `order_by` are non-null and unique together.

    Items are the selected entity, or result rows if the statement selects several things.
    """
    selects_one_entity = len(statement.column_descriptions) == 1
    if cursor:
        values = decode_cursor(cursor, order_by)
        position = tuple_(
            *(literal(value, column.type) for value, column in zip(values, order_by, strict=True))
        )
        key = tuple_(*order_by)
        statement = statement.where(key < position if descending else key > position)

    rows = db.session.execute(
        statement.add_columns(*(column.label(None) for column in order_by))
        .order_by(*(column.desc() if descending else column for column in order_by))
        .limit(limit + 1)
    ).all()
    items = [row[0] if selects_one_entity else row for row in rows[:limit]]
    if len(rows) <= limit:
        return Page(items, None)
    return Page(items, encode_cursor(rows[limit - 1][-len(order_by) :]))


def encode_cursor(values: Sequence[Any]) -> str:
    text = json.dumps([str(value) for value in values], ensure_ascii=False)
    return base64.urlsafe_b64encode(text.encode()).decode()


def decode_cursor(cursor: str, order_by: Sequence[OrderColumn]) -> list[Any]:
    try:
        texts = json.loads(base64.urlsafe_b64decode(cursor))
        return [_parse_value(text, column) for text, column in zip(texts, order_by, strict=True)]
    except (ValueError, TypeError, OverflowError, RecursionError):
        raise RuleError(
            "invalid_input", "cursor is not a next_cursor of this list", "cursor"
        ) from None


def _parse_value(text: object, column: OrderColumn) -> Any:
    if not isinstance(text, str) or b"\0" in text.encode():
        raise ValueError("A cursor value must be text that the database can store")
    if isinstance(column.type, UtcDateTime):
        return datetime.fromisoformat(text).astimezone(UTC)
    parsers: dict[type, Callable[[str], Any]] = {UUID: UUID, int: _parse_integer, str: str}
    return parsers[column.type.python_type](text)


def _parse_integer(text: str) -> int:
    if abs(int(text)) > MAX_INTEGER:
        raise ValueError(f"A cursor integer must be at most {MAX_INTEGER}")
    return int(text)
