from typing import Any

from marshmallow import Schema, fields

from waybill.api.schemas.fields import Integer, Text, Uuid
from waybill.services.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE

MAX_CURSOR_LENGTH = 2500


class ResponseSchema(Schema):
    """A response in which every field is always present, and documented as such."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.required = True

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        # A shortcut for the usual case: marshmallow's general lookup takes a third of a dump.
        if "." in attr or hasattr(obj, "__getitem__"):
            return super().get_attribute(obj, attr, default)
        return getattr(obj, attr, default)


class ErrorSchema(Schema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    errors = fields.Dict(keys=fields.String(), values=fields.List(fields.String()))
    details = fields.Dict()


class PageSchema(ResponseSchema):
    """The base of list responses. A subclass adds `items`."""

    next_cursor = fields.String(allow_none=True)


class PageQuerySchema(Schema):
    cursor = Text(MAX_CURSOR_LENGTH, min_length=0, load_default=None)
    limit = Integer(1, MAX_PAGE_SIZE, strict=False, load_default=DEFAULT_PAGE_SIZE)


class SearchQuerySchema(PageQuerySchema):
    search = Text(min_length=0, load_default=None)


class CompanySearchQuerySchema(SearchQuerySchema):
    company_id = Uuid(load_default=None)
