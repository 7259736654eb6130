"""Strict field types. Each accepts only values that the database can store unchanged."""

from datetime import UTC, datetime
from functools import cache
from typing import Any
from uuid import UUID
from zoneinfo import available_timezones

from marshmallow import ValidationError, fields, validate

from waybill.clock import format_time
from waybill.models.base import MAX_NAME_LENGTH
from waybill.services.pagination import MAX_INTEGER

MAX_EMAIL_LENGTH = 254
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MIN_YEAR = 1970
MAX_YEAR = 2200


class Text(fields.String):
    """Trimmed text of `min_length` to `max_length` characters."""

    trims_whitespace = True

    def __init__(self, max_length: int = MAX_NAME_LENGTH, min_length: int = 1, **options: Any):
        super().__init__(**options)
        self.validators.insert(0, validate.Length(min=min_length, max=max_length))

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        try:
            encoded_text = text.encode()
        except UnicodeEncodeError:
            raise ValidationError("Must not contain unpaired surrogates.") from None
        if b"\0" in encoded_text:
            raise ValidationError("Must not contain NUL characters.")
        return text.strip() if self.trims_whitespace else text


class UpperCaseText(Text):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return super()._deserialize(value, attr, data, **kwargs).upper()


class Email(Text):
    """An address, converted to lower case."""

    def __init__(self, **options: Any) -> None:
        super().__init__(
            MAX_EMAIL_LENGTH, validate=validate.Email(), metadata={"format": "email"}, **options
        )

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return super()._deserialize(value, attr, data, **kwargs).lower()


class Password(Text):
    trims_whitespace = False

    def __init__(self, min_length: int = MIN_PASSWORD_LENGTH, **options: Any) -> None:
        super().__init__(MAX_PASSWORD_LENGTH, min_length, **options)


class TimeZone(Text):
    """An IANA time zone name."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        name = super()._deserialize(value, attr, data, **kwargs)
        if name not in _get_time_zone_names():
            raise ValidationError("Not an IANA time zone name.")
        return name


class Integer(fields.Integer):
    """A JSON integer within a range. A query parameter is text and needs `strict=False`."""

    def __init__(
        self, minimum: int = 0, maximum: int = MAX_INTEGER, strict: bool = True, **options: Any
    ) -> None:
        super().__init__(strict=strict, **options)
        self.validators.insert(0, validate.Range(min=minimum, max=maximum))


class Number(fields.Float):
    """A finite JSON number within a range."""

    def __init__(self, minimum: float, maximum: float, **options: Any) -> None:
        super().__init__(validate=validate.Range(min=minimum, max=maximum), **options)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> float:
        if isinstance(value, str):
            raise self.make_error("invalid")
        return super()._deserialize(value, attr, data, **kwargs)


class Boolean(fields.Boolean):
    """A JSON boolean. A query parameter is text and needs marshmallow's own field."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> bool:
        if not isinstance(value, bool):
            raise self.make_error("invalid")
        return value


class Uuid(fields.UUID):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> UUID:
        if not isinstance(value, str):
            raise self.make_error("invalid_uuid")
        return super()._deserialize(value, attr, data, **kwargs)


class Choice(fields.Enum[Any]):
    """A member of a string enumeration, by value."""

    def __init__(self, enum: Any, **options: Any) -> None:
        super().__init__(enum, by_value=fields.String, **options)


class BoundedList(fields.List[Any]):
    """A list whose length is checked before its items, so that a long one is refused quickly."""

    def __init__(
        self, item_field: fields.Field[Any], min_length: int, max_length: int, **options: Any
    ) -> None:
        self.validate_length = validate.Length(min=min_length, max=max_length)
        super().__init__(item_field, validate=self.validate_length, **options)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> list[Any]:
        if isinstance(value, list):
            self.validate_length(value)
        return super()._deserialize(value, attr, data, **kwargs)


class UtcDateTime(fields.AwareDateTime):
    """ISO 8601 with an offset, loaded as UTC and dumped with `Z`, both to the millisecond."""

    def _serialize(self, value: datetime | None, attr: str | None, obj: Any, **kwargs: Any) -> Any:
        return None if value is None else format_time(value)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> datetime:
        time = super()._deserialize(value, attr, data, **kwargs)
        if not MIN_YEAR <= time.year <= MAX_YEAR:
            raise ValidationError(f"The year must be between {MIN_YEAR} and {MAX_YEAR}.")
        return time.astimezone(UTC).replace(microsecond=time.microsecond // 1000 * 1000)


@cache
def _get_time_zone_names() -> set[str]:
    return available_timezones()
