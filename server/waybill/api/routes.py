from typing import Any
from uuid import UUID

from waybill.api.blueprint import Blueprint, authenticate
from waybill.api.schemas.common import CompanySearchQuerySchema
from waybill.api.schemas.routes import (
    RouteCreateSchema,
    RoutePageSchema,
    RouteSchema,
    RouteUpdateSchema,
)
from waybill.models import Route
from waybill.services.access import Actor
from waybill.services.fleet import routes
from waybill.services.pagination import Page

blueprint = Blueprint("routes", __name__)


@blueprint.get("/routes")
@authenticate
@blueprint.arguments(CompanySearchQuerySchema, location="query")
@blueprint.response(200, RoutePageSchema)
def list_routes(actor: Actor, query: dict[str, Any]) -> Page[Route]:
    """List routes by name."""
    return routes.list_routes(actor, **query)


@blueprint.post("/routes")
@authenticate
@blueprint.arguments(RouteCreateSchema)
@blueprint.response(201, RouteSchema)
def create_route(actor: Actor, body: dict[str, Any]) -> Route:
    """Create a route."""
    return routes.create_route(actor, **body)


@blueprint.get("/routes/<uuid:route_id>")
@authenticate
@blueprint.response(200, RouteSchema)
def get_route(actor: Actor, route_id: UUID) -> Route:
    """Get a route."""
    return routes.get_route(actor, route_id)


@blueprint.patch("/routes/<uuid:route_id>")
@authenticate
@blueprint.arguments(RouteUpdateSchema)
@blueprint.response(200, RouteSchema)
def update_route(actor: Actor, body: dict[str, Any], route_id: UUID) -> Route:
    """Edit a route. New stops apply to its scheduled trips only."""
    return routes.update_route(actor, route_id, **body)


@blueprint.delete("/routes/<uuid:route_id>")
@authenticate
@blueprint.response(204)
def delete_route(actor: Actor, route_id: UUID) -> None:
    """Delete a route, or archive it if past trips use it."""
    routes.delete_route(actor, route_id)
