"""The index behind booking search: a prefix lookup whose cost does not grow with the table."""

import re
import uuid
from typing import Any

from sqlalchemy import Connection, ForeignKey, Index, Text, delete, event, insert, inspect
from sqlalchemy.orm import Mapped, mapped_column

from waybill.models.base import Base
from waybill.models.booking import Booking
from waybill.models.search_text import normalize_search_text

MAX_TERM_LENGTH = 100
MAX_WORD_COUNT = 12
# Chinese and Japanese names have no spaces, so each of their characters counts as a word.
UNSPACED_CHARACTERS = "\u3040-\u30ff\u3400-\u9fff"
WORD_PATTERN = re.compile(rf"[{UNSPACED_CHARACTERS}]|[^\W_{UNSPACED_CHARACTERS}]+")


class BookingSearchTerm(Base):
    """Follows its booking on every ORM flush. Core inserts must add the rows themselves."""

    __tablename__ = "booking_search_terms"
    __table_args__ = (
        Index("ix_booking_search_terms_term", "term", "sort_key", "booking_id"),
        Index("ix_booking_search_terms_company", "company_id", "term", "sort_key", "booking_id"),
    )

    booking_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("bookings.id", ondelete="CASCADE"), primary_key=True
    )
    # Byte order makes the terms that share a prefix one range of the index.
    term: Mapped[str] = mapped_column(
        Text().with_variant(Text(collation="C"), "postgresql"), primary_key=True
    )
    company_id: Mapped[uuid.UUID]
    # The creation time in minutes, negated, so that ascending order lists the newest first.
    sort_key: Mapped[int]


def convert_to_term(text: str | None) -> str:
    """Reduce `text` to its letters and digits, without case or accents."""
    return "".join(_split_words(text))[:MAX_TERM_LENGTH]


def build_name_terms(name: str) -> set[str]:
    """Return the name starting at each of its words, and its first and last word together."""
    words = _split_words(name)[:MAX_WORD_COUNT]
    phrases = [words[index:] + words[:index] for index in range(len(words))]
    if len(words) > 2:
        phrases.append([words[0], words[-1]])
    return {"".join(phrase)[:MAX_TERM_LENGTH] for phrase in phrases}


def _split_words(text: str | None) -> list[str]:
    return WORD_PATTERN.findall(normalize_search_text(text))


@event.listens_for(Booking, "after_insert")
def insert_search_terms(_mapper: Any, connection: Connection, booking: Booking) -> None:
    terms = build_name_terms(booking.passenger_name)
    terms |= {convert_to_term(booking.booking_code), convert_to_term(booking.external_reference)}
    shared_values = {
        "booking_id": booking.id,
        "company_id": booking.company_id,
        "sort_key": -int(booking.created_at.timestamp() // 60),
    }
    rows = [{**shared_values, "term": term} for term in terms if term]
    connection.execute(insert(BookingSearchTerm), rows)


@event.listens_for(Booking, "after_update")
def replace_search_terms(mapper: Any, connection: Connection, booking: Booking) -> None:
    attributes = inspect(booking).attrs
    searched_attributes = (attributes.passenger_name, attributes.external_reference)
    if any(attribute.history.has_changes() for attribute in searched_attributes):
        connection.execute(
            delete(BookingSearchTerm).where(BookingSearchTerm.booking_id == booking.id)
        )
        insert_search_terms(mapper, connection, booking)
