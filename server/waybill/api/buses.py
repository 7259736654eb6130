from typing import Any
from uuid import UUID

from waybill.api.blueprint import Blueprint, authenticate
from waybill.api.schemas.buses import BusCreateSchema, BusPageSchema, BusSchema, BusUpdateSchema
from waybill.api.schemas.common import CompanySearchQuerySchema
from waybill.models import Bus
from waybill.services.access import Actor
from waybill.services.fleet import buses
from waybill.services.pagination import Page

blueprint = Blueprint("buses", __name__)


@blueprint.get("/buses")
@authenticate
@blueprint.arguments(CompanySearchQuerySchema, location="query")
@blueprint.response(200, BusPageSchema)
def list_buses(actor: Actor, query: dict[str, Any]) -> Page[Bus]:
    """List buses by plate."""
    return buses.list_buses(actor, **query)


@blueprint.post("/buses")
@authenticate
@blueprint.arguments(BusCreateSchema)
@blueprint.response(201, BusSchema)
def create_bus(actor: Actor, body: dict[str, Any]) -> Bus:
    """Create a bus."""
    return buses.create_bus(actor, **body)


@blueprint.get("/buses/<uuid:bus_id>")
@authenticate
@blueprint.response(200, BusSchema)
def get_bus(actor: Actor, bus_id: UUID) -> Bus:
    """Get a bus."""
    return buses.get_bus(actor, bus_id)


@blueprint.patch("/buses/<uuid:bus_id>")
@authenticate
@blueprint.arguments(BusUpdateSchema(partial=True))
@blueprint.response(200, BusSchema)
def update_bus(actor: Actor, body: dict[str, Any], bus_id: UUID) -> Bus:
    """Edit a bus. A seat count that would strand a booking is refused."""
    return buses.update_bus(actor, bus_id, body)


@blueprint.delete("/buses/<uuid:bus_id>")
@authenticate
@blueprint.response(204)
def delete_bus(actor: Actor, bus_id: UUID) -> None:
    """Delete a bus, or archive it if past trips use it."""
    buses.delete_bus(actor, bus_id)
