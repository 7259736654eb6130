from typing import Any
from uuid import UUID

from waybill.api.blueprint import Blueprint, authenticate
from waybill.api.schemas.accounts import (
    AccountPageSchema,
    AccountQuerySchema,
    AccountSchema,
    AccountUpdateSchema,
)
from waybill.models import Account
from waybill.services.access import Actor
from waybill.services.identity import accounts
from waybill.services.pagination import Page

blueprint = Blueprint("accounts", __name__)


@blueprint.get("/accounts")
@authenticate
@blueprint.arguments(AccountQuerySchema, location="query")
@blueprint.response(200, AccountPageSchema)
def list_accounts(actor: Actor, query: dict[str, Any]) -> Page[Account]:
    """List accounts by name."""
    return accounts.list_accounts(actor, **query)


@blueprint.get("/accounts/<uuid:account_id>")
@authenticate
@blueprint.response(200, AccountSchema)
def get_account(actor: Actor, account_id: UUID) -> Account:
    """Get an account."""
    return accounts.get_account(actor, account_id)


@blueprint.patch("/accounts/<uuid:account_id>")
@authenticate
@blueprint.arguments(AccountUpdateSchema)
@blueprint.response(200, AccountSchema)
def update_account(actor: Actor, body: dict[str, Any], account_id: UUID) -> Account:
    """Approve, reject, suspend or reinstate an account (agents only)."""
    return accounts.change_account_status(actor, account_id, body["status"])
