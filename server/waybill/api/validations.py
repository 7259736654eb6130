from typing import Any
from uuid import UUID

from waybill.api.blueprint import Blueprint, authenticate
from waybill.api.errors import serialize_error
from waybill.api.schemas.common import PageQuerySchema
from waybill.api.schemas.validations import (
    ActionSchema,
    CorrectionSchema,
    ValidationBatchCreateSchema,
    ValidationBatchSchema,
    ValidationCreateSchema,
    ValidationOutcomeSchema,
    ValidationPageSchema,
)
from waybill.models import Validation
from waybill.services.access import Actor
from waybill.services.errors import ServiceError
from waybill.services.pagination import Page
from waybill.services.scans import corrections, history
from waybill.services.scans.recording import Scan, ScanOutcome, record_scan, record_scans

blueprint = Blueprint("validations", __name__)


@blueprint.get("/trips/<uuid:trip_id>/validations")
@authenticate
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, ValidationPageSchema)
def list_validations(actor: Actor, query: dict[str, Any], trip_id: UUID) -> Page[Validation]:
    """List a trip's scans, newest first."""
    return history.list_validations(actor, trip_id, **query)


@blueprint.post("/trips/<uuid:trip_id>/validations")
@authenticate
@blueprint.arguments(ValidationCreateSchema)
@blueprint.response(201, ValidationOutcomeSchema)
def create_validation(actor: Actor, scan: Scan, trip_id: UUID) -> ScanOutcome:
    """Validate a ticket. A replay of `id` returns the stored result."""
    return record_scan(actor, trip_id, scan)


@blueprint.post("/trips/<uuid:trip_id>/validations/batch")
@authenticate
@blueprint.arguments(ValidationBatchCreateSchema)
@blueprint.response(201, ValidationBatchSchema)
def create_validation_batch(actor: Actor, body: dict[str, Any], trip_id: UUID) -> dict[str, Any]:
    """Validate tickets in order. Each item gets an outcome or an error."""
    outcomes = record_scans(actor, trip_id, body["items"])
    return {"items": list(map(_build_batch_item, body["items"], outcomes))}


@blueprint.post("/validations/<uuid:validation_id>/undo")
@authenticate
@blueprint.arguments(ActionSchema)
@blueprint.response(200, CorrectionSchema)
def undo_validation(
    actor: Actor, body: dict[str, Any], validation_id: UUID
) -> corrections.Correction:
    """Undo a boarding. The validation stays in the history, and a repeat changes nothing."""
    return corrections.undo_validation(actor, validation_id, body["at"])


def _build_batch_item(scan: Scan, outcome: ScanOutcome | ServiceError) -> dict[str, Any]:
    if isinstance(outcome, ServiceError):
        return {"id": scan.id, "outcome": None, "error": serialize_error(outcome)}
    return {"id": scan.id, "outcome": outcome, "error": None}
