from marshmallow import Schema, fields, validate

from waybill.api.schemas.common import PageSchema, ResponseSchema
from waybill.api.schemas.fields import Text, UpperCaseText, UtcDateTime, Uuid

MIN_CODE_LENGTH = 3
MAX_CODE_LENGTH = 20


class CompanySummarySchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    code = fields.String()


class CompanySchema(CompanySummarySchema):
    created_at = UtcDateTime()


class CompanyPageSchema(PageSchema):
    items = fields.List(fields.Nested(CompanySchema))


class CompanyCreateSchema(Schema):
    id = Uuid(load_default=None)
    name = Text(required=True)
    code = UpperCaseText(
        MAX_CODE_LENGTH,
        MIN_CODE_LENGTH,
        required=True,
        validate=validate.Regexp(
            r"^[A-Za-z0-9-]+$", error="Must contain only letters, digits and hyphens."
        ),
    )
