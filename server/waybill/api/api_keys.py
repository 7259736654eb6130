from typing import Any
from uuid import UUID

from waybill.api.blueprint import Blueprint, authenticate
from waybill.api.schemas.api_keys import ApiKeyCreateSchema, ApiKeyPageSchema, CreatedApiKeySchema
from waybill.api.schemas.common import PageQuerySchema
from waybill.models import ApiKey
from waybill.services.access import Actor
from waybill.services.identity import api_keys
from waybill.services.pagination import Page

blueprint = Blueprint("api_keys", __name__)


@blueprint.get("/api-keys")
@authenticate
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, ApiKeyPageSchema)
def list_api_keys(actor: Actor, query: dict[str, Any]) -> Page[ApiKey]:
    """List the company's API keys, newest first."""
    return api_keys.list_api_keys(actor, **query)


@blueprint.post("/api-keys")
@authenticate
@blueprint.arguments(ApiKeyCreateSchema)
@blueprint.response(201, CreatedApiKeySchema)
def create_api_key(actor: Actor, body: dict[str, Any]) -> api_keys.CreatedApiKey:
    """Create a key for the marketplace API."""
    return api_keys.create_api_key(actor, body["name"])


@blueprint.delete("/api-keys/<uuid:api_key_id>")
@authenticate
@blueprint.response(204)
def revoke_api_key(actor: Actor, api_key_id: UUID) -> None:
    """Revoke a key. It stays in the list."""
    api_keys.revoke_api_key(actor, api_key_id)
