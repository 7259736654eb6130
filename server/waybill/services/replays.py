"""Recognises a queued action, note, message or photo that an earlier request has already stored."""

from typing import TypeVar
from uuid import UUID

from waybill.models import Message, TripAction, TripNote, Upload, db
from waybill.services.errors import NotFoundError

QueuedRow = TypeVar("QueuedRow", Message, TripAction, TripNote, Upload)


def find_row_by_client_id(
    model: type[QueuedRow], row_id: UUID | None, **expected_columns: object
) -> QueuedRow | None:
    """Return the row `row_id`. One that differs in `expected_columns` is not the sender's."""
    row = db.session.get(model, row_id) if row_id else None
    if row and any(getattr(row, name) != value for name, value in expected_columns.items()):
        raise NotFoundError(f"{model.__name__} {row_id} not found", field="id")
    return row
