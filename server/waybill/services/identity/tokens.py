"""Signed tokens. The audience claim keeps one kind from being accepted as another."""

import hashlib
import math
from collections.abc import Mapping
from enum import StrEnum, auto
from functools import lru_cache
from typing import Any

import jwt
from flask import current_app

from waybill.clock import get_current_time
from waybill.services.errors import UnauthorizedError

ALGORITHM = "HS256"
CACHED_TOKEN_COUNT = 4096


class TokenKind(StrEnum):
    ACCESS = auto()
    REFRESH = auto()
    APPROVAL = auto()


def encode_token(kind: TokenKind, **claims: Any) -> str:
    key = jwt.Key.load(current_app.config["SECRET_KEY"], ALGORITHM)
    return jwt.encode({"aud": kind, **claims}, key, ALGORITHM)


def decode_token(kind: TokenKind, token: str) -> Mapping[str, Any]:
    try:
        claims = _verify_signature(kind, token, current_app.config["SECRET_KEY"])
    except (jwt.InvalidTokenError, UnicodeError):
        raise UnauthorizedError("invalid_token", f"The {kind} token is invalid") from None
    if claims.get("exp", math.inf) <= get_current_time().timestamp():
        raise UnauthorizedError("token_expired", f"The {kind} token has expired")
    return claims


def hash_token(token: str) -> str:
    """Hash a high-entropy secret for storage. Not for passwords."""
    return hashlib.sha256(token.encode()).hexdigest()


@lru_cache(CACHED_TOKEN_COUNT)
def _verify_signature(kind: TokenKind, token: str, secret_key: str) -> Mapping[str, Any]:
    """Cached because a device repeats one token. The caller checks the expiry on every use."""
    key = jwt.Key.load(secret_key, ALGORITHM)
    return jwt.decode(token, key, [ALGORITHM], audience=kind, options={"verify_exp": False})
