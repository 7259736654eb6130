"""The keys with which marketplaces act for a company. Only a hash of each is stored."""

import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from waybill.clock import get_current_time
from waybill.models import ApiKey, Role, db
from waybill.services.access import Actor, build_company_filter, get_company_row, require_role
from waybill.services.errors import UnauthorizedError
from waybill.services.identity.tokens import hash_token
from waybill.services.pagination import Page, paginate
from waybill.services.transaction import commit_transaction

KEY_MARKER = "wbk_"
SECRET_BYTE_COUNT = 24
PREFIX_LENGTH = 10
LAST_USE_RESOLUTION = timedelta(minutes=1)


@dataclass(frozen=True)
class CreatedApiKey:
    api_key: ApiKey
    key: str


def list_api_keys(actor: Actor, cursor: str | None, limit: int) -> Page[ApiKey]:
    require_role(actor, Role.OPERATOR)
    statement = (
        select(ApiKey)
        .where(build_company_filter(actor, ApiKey))
        .options(joinedload(ApiKey.creator))
    )
    return paginate(statement, [ApiKey.created_at, ApiKey.id], cursor, limit, descending=True)


def create_api_key(actor: Actor, name: str) -> CreatedApiKey:
    require_role(actor, Role.OPERATOR)
    key = KEY_MARKER + secrets.token_hex(SECRET_BYTE_COUNT)
    api_key = ApiKey(
        company_id=actor.company_id,
        name=name,
        key_prefix=key[:PREFIX_LENGTH],
        key_hash=hash_token(key),
        created_by=actor.account_id,
    )
    db.session.add(api_key)
    db.session.flush()
    return CreatedApiKey(api_key, key)


def revoke_api_key(actor: Actor, api_key_id: UUID) -> None:
    require_role(actor, Role.OPERATOR)
    api_key = get_company_row(actor, ApiKey, api_key_id)
    api_key.revoked_at = api_key.revoked_at or get_current_time()


def authenticate_api_key(key: str) -> UUID:
    """Return the id of the company that `key` acts for, and record the use."""
    api_key = db.session.scalar(select(ApiKey).where(ApiKey.key_hash == hash_token(key)))
    if api_key is None or api_key.revoked_at is not None:
        raise UnauthorizedError("invalid_api_key", "The API key is unknown or revoked")
    now = get_current_time()
    if api_key.last_used_at is None or now - api_key.last_used_at > LAST_USE_RESOLUTION:
        api_key.last_used_at = now
        # Committed apart, so that a refused request counts as a use and holds no lock on the key.
        commit_transaction()
    return api_key.company_id
