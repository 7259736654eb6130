from marshmallow import Schema, fields

from waybill.api.schemas.common import CompanySearchQuerySchema, PageSchema, ResponseSchema
from waybill.api.schemas.companies import CompanySummarySchema
from waybill.api.schemas.fields import Choice, Password, Text, TimeZone, UtcDateTime
from waybill.models import AccountStatus, Role

MAX_PUSH_TOKEN_LENGTH = 255


class AccountSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    email = fields.String()
    role = Choice(Role)
    status = Choice(AccountStatus)
    company_id = fields.UUID(allow_none=True)
    company = fields.Nested(CompanySummarySchema, allow_none=True)
    created_at = UtcDateTime()


class AccountPageSchema(PageSchema):
    items = fields.List(fields.Nested(AccountSchema))


class AccountQuerySchema(CompanySearchQuerySchema):
    role = Choice(Role, load_default=None)
    status = Choice(AccountStatus, load_default=None)


class AccountUpdateSchema(Schema):
    status = Choice(AccountStatus, required=True)


class ProfileUpdateSchema(Schema):
    push_token = Text(MAX_PUSH_TOKEN_LENGTH, allow_none=True)
    time_zone = TimeZone()


class ProfileDeletionSchema(Schema):
    password = Password(min_length=1, required=True)


class PasswordChangeSchema(Schema):
    current_password = Password(min_length=1, required=True)
    new_password = Password(required=True)
