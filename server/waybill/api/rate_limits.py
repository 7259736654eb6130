"""Limits on password guesses. Only failures count, so a depot can share one address."""

from http import HTTPStatus

from flask import Response, g, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from waybill.services.identity.tokens import hash_token

FAILED_SIGN_INS_PER_ACCOUNT_AND_ADDRESS = "10 per 15 minutes"
FAILED_SIGN_INS_PER_ACCOUNT = "30 per 15 minutes"
FAILED_SIGN_INS_PER_ADDRESS = "300 per 15 minutes"
FAILED_CONFIRMATIONS_PER_ACCOUNT = "10 per 15 minutes"
REGISTRATIONS_PER_ADDRESS = "200 per hour"

limiter = Limiter(get_remote_address)


def get_email_key() -> str:
    """Return a hash of the body's `email`, which keeps addresses out of Redis and the log."""
    try:
        body = request.get_json(silent=True)
    except RecursionError:
        body = None
    email = body.get("email") if isinstance(body, dict) else None
    return hash_token(ascii(email.strip().lower()) if isinstance(email, str) else "")


def get_email_and_address_key() -> str:
    return f"{get_email_key()}/{get_remote_address()}"


def get_account_key() -> str:
    return str(g.account_id)


def is_failed_sign_in(response: Response) -> bool:
    return response.status_code == HTTPStatus.UNAUTHORIZED


def is_failed_confirmation(response: Response) -> bool:
    return (response.get_json(silent=True) or {}).get("code") == "incorrect_password"
