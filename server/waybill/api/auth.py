from typing import Any

from waybill.api import rate_limits
from waybill.api.blueprint import Blueprint
from waybill.api.rate_limits import is_failed_sign_in, limiter
from waybill.api.schemas.auth import (
    ApprovalRequestSchema,
    ApprovalTokenSchema,
    CredentialsSchema,
    RefreshTokenSchema,
    RegistrationSchema,
    SessionSchema,
)
from waybill.models import Role
from waybill.services.errors import ForbiddenError
from waybill.services.identity import auth, sessions
from waybill.services.identity.auth import ApprovalRequest
from waybill.services.identity.sessions import Session

blueprint = Blueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/register")
@limiter.limit(rate_limits.REGISTRATIONS_PER_ADDRESS)
@blueprint.arguments(RegistrationSchema)
@blueprint.response(201, ApprovalRequestSchema)
@blueprint.alt_response(429, "TOO_MANY_REQUESTS")
def register(body: dict[str, Any]) -> ApprovalRequest:
    """Create a pending account."""
    return auth.register_account(**{**body, "role": Role(body["role"])})


@blueprint.post("/login")
@limiter.limit(rate_limits.FAILED_SIGN_INS_PER_ADDRESS, deduct_when=is_failed_sign_in)
@limiter.limit(
    rate_limits.FAILED_SIGN_INS_PER_ACCOUNT,
    key_func=rate_limits.get_email_key,
    deduct_when=is_failed_sign_in,
)
@limiter.limit(
    rate_limits.FAILED_SIGN_INS_PER_ACCOUNT_AND_ADDRESS,
    key_func=rate_limits.get_email_and_address_key,
    deduct_when=is_failed_sign_in,
)
@blueprint.arguments(CredentialsSchema)
@blueprint.response(200, SessionSchema)
@blueprint.alt_response(401, "UNAUTHORIZED")
@blueprint.alt_response(403, "FORBIDDEN")
@blueprint.alt_response(429, "TOO_MANY_REQUESTS")
def login(body: dict[str, Any]) -> Session:
    """Sign in. The 403 of a pending or rejected account has `account` and `approval_token`."""
    return _require_session(auth.sign_in(**body))


@blueprint.post("/approval")
@blueprint.arguments(ApprovalTokenSchema)
@blueprint.response(200, SessionSchema)
@blueprint.alt_response(401, "UNAUTHORIZED")
@blueprint.alt_response(403, "FORBIDDEN")
def exchange_approval_token(body: dict[str, Any]) -> Session:
    """Exchange an approval token for a session, once the account is approved."""
    return _require_session(auth.exchange_approval_token(**body))


@blueprint.post("/refresh")
@blueprint.arguments(RefreshTokenSchema)
@blueprint.response(200, SessionSchema)
@blueprint.alt_response(401, "UNAUTHORIZED")
def refresh_session(body: dict[str, Any]) -> Session:
    """Rotate the refresh token. A retry returns the same new refresh token."""
    return sessions.refresh_session(**body)


@blueprint.post("/logout")
@blueprint.arguments(RefreshTokenSchema)
@blueprint.response(204)
def logout(body: dict[str, Any]) -> None:
    """End the session of one device."""
    auth.sign_out(**body)


def _require_session(result: Session | ApprovalRequest) -> Session:
    if isinstance(result, ApprovalRequest):
        status = result.account.status
        raise ForbiddenError(
            f"The account is {status}", f"account_{status}", ApprovalRequestSchema().dump(result)
        )
    return result
