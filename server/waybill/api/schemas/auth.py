from marshmallow import Schema, fields, validate

from waybill.api.schemas.accounts import AccountSchema
from waybill.api.schemas.common import ResponseSchema
from waybill.api.schemas.fields import Email, Password, Text, UpperCaseText
from waybill.models import Role

MAX_TOKEN_LENGTH = 1000


class NewAccountSchema(Schema):
    name = Text(required=True)
    email = Email(required=True)
    password = Password(required=True)


class RegistrationSchema(NewAccountSchema):
    role = fields.String(
        required=True, validate=validate.OneOf([Role.CAPTAIN.value, Role.OPERATOR.value])
    )
    company_code = UpperCaseText(required=True)


class CredentialsSchema(Schema):
    email = Email(required=True)
    password = Password(min_length=1, required=True)


class ApprovalTokenSchema(Schema):
    approval_token = Text(MAX_TOKEN_LENGTH, required=True)


class RefreshTokenSchema(Schema):
    refresh_token = Text(MAX_TOKEN_LENGTH, required=True)


class ApprovalRequestSchema(ResponseSchema):
    account = fields.Nested(AccountSchema)
    approval_token = fields.String()


class SessionSchema(ResponseSchema):
    access_token = fields.String()
    refresh_token = fields.String()
    account = fields.Nested(AccountSchema)
