from typing import Any

from waybill.api import rate_limits
from waybill.api.blueprint import Blueprint, authenticate
from waybill.api.schemas.accounts import (
    AccountSchema,
    PasswordChangeSchema,
    ProfileDeletionSchema,
    ProfileUpdateSchema,
)
from waybill.api.schemas.auth import SessionSchema
from waybill.models import Account
from waybill.services.access import Actor
from waybill.services.identity import account_deletion, profile
from waybill.services.identity.sessions import Session

blueprint = Blueprint("me", __name__)

limit_password_guesses = rate_limits.limiter.shared_limit(
    rate_limits.FAILED_CONFIRMATIONS_PER_ACCOUNT,
    scope="password_confirmation",
    key_func=rate_limits.get_account_key,
    deduct_when=rate_limits.is_failed_confirmation,
)


@blueprint.get("/me")
@authenticate
@blueprint.response(200, AccountSchema)
def get_me(actor: Actor) -> Account:
    """Get the signed-in account."""
    return profile.get_own_account(actor)


@blueprint.patch("/me")
@authenticate
@blueprint.arguments(ProfileUpdateSchema)
@blueprint.response(200, AccountSchema)
def update_me(actor: Actor, body: dict[str, Any]) -> Account:
    """Report the device's push token and time zone."""
    return profile.update_own_account(actor, body)


@blueprint.delete("/me")
@authenticate
@limit_password_guesses
@blueprint.arguments(ProfileDeletionSchema)
@blueprint.response(204)
@blueprint.alt_response(429, "TOO_MANY_REQUESTS")
def delete_me(actor: Actor, body: dict[str, Any]) -> None:
    """Erase the account's personal data and keep its trip history."""
    account_deletion.delete_own_account(actor, **body)


@blueprint.post("/me/password")
@authenticate
@limit_password_guesses
@blueprint.arguments(PasswordChangeSchema)
@blueprint.response(200, SessionSchema)
@blueprint.alt_response(429, "TOO_MANY_REQUESTS")
def change_password(actor: Actor, body: dict[str, Any]) -> Session:
    """Change the password and sign out the other devices."""
    return profile.change_password(actor, **body)
