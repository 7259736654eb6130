from typing import Any
from uuid import UUID

from flask import jsonify, request
from werkzeug import Response

from waybill.api.blueprint import Blueprint, authenticate
from waybill.api.schemas.trips import (
    DashboardQuerySchema,
    DashboardSchema,
    ManifestSchema,
    TripBatchCreateSchema,
    TripBatchSchema,
    TripCreateSchema,
    TripDetailSchema,
    TripPageSchema,
    TripQuerySchema,
    TripUpdateSchema,
)
from waybill.models import Trip
from waybill.services.access import Actor
from waybill.services.pagination import Page
from waybill.services.scheduling import (
    dashboard,
    trip_edits,
    trip_queries,
    trip_series,
    trip_status,
    trips,
)
from waybill.services.scheduling.trip_summaries import TripSummary, describe_trip
from waybill.services.transaction import commit_transaction

blueprint = Blueprint("trips", __name__)
manifest_schema = ManifestSchema()


@blueprint.get("/trips")
@authenticate
@blueprint.arguments(TripQuerySchema, location="query")
@blueprint.response(200, TripPageSchema)
def list_trips(actor: Actor, query: dict[str, Any]) -> Page[TripSummary]:
    """List, by departure, the trips that overlap a period."""
    cursor, limit = query.pop("cursor"), query.pop("limit")
    return trip_queries.list_trips(actor, trip_queries.TripQuery(**query), cursor, limit)


@blueprint.post("/trips")
@authenticate
@blueprint.arguments(TripCreateSchema)
@blueprint.response(201, TripDetailSchema)
def create_trip(actor: Actor, body: dict[str, Any]) -> TripSummary:
    """Create a trip and notify its captain."""
    return describe_trip(actor, trips.create_trip(actor, trips.TripPlan(**body)).id)


@blueprint.post("/trips/batch")
@authenticate
@blueprint.arguments(TripBatchCreateSchema)
@blueprint.response(201, TripBatchSchema)
def create_trip_batch(actor: Actor, body: dict[str, Any]) -> trip_series.Series:
    """Repeat a trip on chosen weekdays, or preview the dates with `dry_run`."""
    return trip_series.create_series(actor, trip_series.SeriesPlan(**body))


@blueprint.get("/trips/<uuid:trip_id>")
@authenticate
@blueprint.response(200, TripDetailSchema)
def get_trip(actor: Actor, trip_id: UUID) -> TripSummary:
    """Get a trip with its stops and notes."""
    return trip_queries.get_trip_detail(actor, trip_id)


@blueprint.patch("/trips/<uuid:trip_id>")
@authenticate
@blueprint.arguments(TripUpdateSchema)
@blueprint.response(200, TripDetailSchema)
@blueprint.alt_response(409, "CONFLICT")
def update_trip(actor: Actor, body: dict[str, Any], trip_id: UUID) -> TripSummary:
    """Edit a trip, advance its status or cancel it. A stale `version` gives 409."""
    if "status" in body:
        trip = _change_status(actor, trip_id, trip_status.StatusChange(**body))
    else:
        trip = trip_edits.edit_trip(actor, trip_id, **body)
    return describe_trip(actor, trip.id)


@blueprint.delete("/trips/<uuid:trip_id>")
@authenticate
@blueprint.response(204)
def delete_trip(actor: Actor, trip_id: UUID) -> None:
    """Delete a scheduled trip that has no bookings."""
    trips.delete_trip(actor, trip_id)


@blueprint.get("/trips/<uuid:trip_id>/manifest")
@authenticate
@blueprint.response(200, manifest_schema)
@blueprint.alt_response(304, description="If-None-Match holds the current ETag")
def get_manifest(actor: Actor, trip_id: UUID) -> Response:
    """Get a trip with all of its bookings, under an ETag."""
    response = jsonify(manifest_schema.dump(trip_queries.get_manifest(actor, trip_id)))
    response.add_etag()
    return response.make_conditional(request)


@blueprint.get("/dashboard")
@authenticate
@blueprint.arguments(DashboardQuerySchema, location="query")
@blueprint.response(200, DashboardSchema)
def get_dashboard(actor: Actor, query: dict[str, Any]) -> dashboard.Dashboard:
    """Count a period's trips and list those that need action."""
    return dashboard.get_dashboard(actor, **query)


def _change_status(actor: Actor, trip_id: UUID, change: trip_status.StatusChange) -> Trip:
    try:
        return trip_status.change_status(actor, trip_id, change)
    except trip_status.ReportedConflictError:
        commit_transaction()
        raise
