from functools import wraps
from typing import Any
from uuid import UUID

from waybill.api.blueprint import Blueprint, View, document_security, get_bearer_token
from waybill.api.schemas.marketplace import (
    CANCELLED,
    MarketplaceBookingPathSchema,
    MarketplaceBookingPutSchema,
    MarketplaceBookingSchema,
    MarketplaceTripPageSchema,
    MarketplaceTripQuerySchema,
)
from waybill.models import Booking
from waybill.services.identity.api_keys import authenticate_api_key
from waybill.services.pagination import Page
from waybill.services.ticketing import marketplace

blueprint = Blueprint("marketplace", __name__)


def require_api_key(view: View) -> View:
    """Require an active API key and pass its company's id as first argument."""

    @document_security("apiKey")
    @wraps(view)
    def authenticated_view(*args: Any, **kwargs: Any) -> Any:
        return view(authenticate_api_key(get_bearer_token()), *args, **kwargs)

    return authenticated_view


@blueprint.get("/marketplace/trips")
@require_api_key
@blueprint.arguments(MarketplaceTripQuerySchema, location="query")
@blueprint.response(200, MarketplaceTripPageSchema)
def list_marketplace_trips(
    company_id: UUID, query: dict[str, Any]
) -> Page[marketplace.TripAvailability]:
    """List the company's trips with their free seats and remaining capacity."""
    return marketplace.list_trips(company_id, **query)


@blueprint.put("/marketplace/bookings/<path:external_reference>")
@require_api_key
@blueprint.arguments(MarketplaceBookingPathSchema, location="path", as_kwargs=True)
@blueprint.arguments(MarketplaceBookingPutSchema)
@blueprint.response(200, MarketplaceBookingSchema)
def put_marketplace_booking(
    company_id: UUID, body: dict[str, Any], external_reference: str
) -> Booking:
    """Create, replace or cancel the booking with this reference. Repeating it changes nothing."""
    if body.pop("status") == CANCELLED:
        return marketplace.cancel_booking(company_id, external_reference, body.get("trip_id"))
    return marketplace.confirm_booking(company_id, external_reference, **body)
