from typing import Any

from marshmallow import Schema

from waybill.api.blueprint import Blueprint
from waybill.api.rate_limits import get_email_key, limiter
from waybill.api.schemas.fields import Email, Password, Text
from waybill.services.errors import RuleError
from waybill.services.identity import password_reset
from waybill.services.transaction import commit_transaction

# Each code allows a few guesses, so the limit on codes also bounds the guesses for an account.
CODES_PER_EMAIL = "3 per 15 minutes; 10 per day"
REQUESTS_PER_ADDRESS = "100 per hour"

blueprint = Blueprint("password_reset", __name__)


class PasswordResetRequestSchema(Schema):
    email = Email(required=True)


class PasswordResetConfirmationSchema(PasswordResetRequestSchema):
    code = Text(required=True)
    password = Password(required=True)


@blueprint.post("/auth/password-reset")
@limiter.limit(REQUESTS_PER_ADDRESS)
@limiter.limit(CODES_PER_EMAIL, key_func=get_email_key)
@blueprint.arguments(PasswordResetRequestSchema)
@blueprint.response(204)
@blueprint.alt_response(429, "TOO_MANY_REQUESTS")
def request_password_reset(body: dict[str, Any]) -> None:
    """Mail a one-time code. The response is the same whether or not the address has an account."""
    password_reset.request_password_reset(**body)


@blueprint.post("/auth/password-reset/confirm")
@limiter.limit(REQUESTS_PER_ADDRESS)
@blueprint.arguments(PasswordResetConfirmationSchema)
@blueprint.response(204)
@blueprint.alt_response(429, "TOO_MANY_REQUESTS")
def confirm_password_reset(body: dict[str, Any]) -> None:
    """Set a new password with the mailed code and end every session of the account."""
    if not password_reset.confirm_password_reset(**body):
        commit_transaction()
        raise RuleError("invalid_reset_code", "code is wrong or has expired", "code")
