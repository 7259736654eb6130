"""Signed tokens. The audience claim keeps one kind from being accepted as another."""

import hashlib
from enum import StrEnum, auto
from typing import Any

import jwt
from flask import current_app

from waybill.services.errors import UnauthorizedError

ALGORITHM = "HS256"


class TokenKind(StrEnum):
    ACCESS = auto()
    REFRESH = auto()
    APPROVAL = auto()


def encode_token(kind: TokenKind, **claims: Any) -> str:
    return jwt.encode({"aud": kind, **claims}, _get_signing_key(), ALGORITHM)


def decode_token(kind: TokenKind, token: str) -> dict[str, Any]:
    try:
        return jwt.decode(token, _get_signing_key(), [ALGORITHM], audience=kind)
    except jwt.ExpiredSignatureError:
        raise UnauthorizedError("token_expired", f"The {kind} token has expired") from None
    except (jwt.InvalidTokenError, UnicodeError):
        raise UnauthorizedError("invalid_token", f"The {kind} token is invalid") from None


def hash_token(token: str) -> str:
    """Hash a high-entropy secret for storage. Not for passwords."""
    return hashlib.sha256(token.encode()).hexdigest()


def _get_signing_key() -> jwt.Key:
    return jwt.Key.load(current_app.config["SECRET_KEY"], ALGORITHM)
