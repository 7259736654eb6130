from marshmallow import Schema, fields

from waybill.api.schemas.common import PageSchema, ResponseSchema
from waybill.api.schemas.fields import Text, UtcDateTime


class ApiKeyCreateSchema(Schema):
    name = Text(required=True)


class ApiKeySchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    key_prefix = fields.String()
    created_at = UtcDateTime()
    created_by_name = fields.String(attribute="creator.name")
    last_used_at = UtcDateTime(allow_none=True)
    revoked_at = UtcDateTime(allow_none=True)


class ApiKeyPageSchema(PageSchema):
    items = fields.List(fields.Nested(ApiKeySchema))


class CreatedApiKeySchema(ResponseSchema):
    id = fields.UUID(attribute="api_key.id")
    name = fields.String(attribute="api_key.name")
    key = fields.String(metadata={"description": "The secret. No other response holds it."})
