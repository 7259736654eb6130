from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Connection, CursorResult, Select, Update, bindparam


class KeyedStatement:
    """A prebuilt statement on the rows whose `key_column` has one of the given values.

    SQLAlchemy renders an IN list again on every execution, so a single key is compared with `=`.
    """

    def __init__(
        self, statement: Select[*tuple[Any, ...]] | Update, key_column: ColumnElement[Any]
    ) -> None:
        self._by_key = statement.where(key_column == bindparam("key"))
        self._by_keys = statement.where(key_column.in_(bindparam("keys", expanding=True)))

    def execute(
        self, connection: Connection, keys: Sequence[Any], **parameters: Any
    ) -> CursorResult[*tuple[Any, ...]]:
        if len(keys) == 1:
            return connection.execute(self._by_key, {"key": keys[0], **parameters})
        return connection.execute(self._by_keys, {"keys": keys, **parameters})
