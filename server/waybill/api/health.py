from http import HTTPStatus

from marshmallow import fields, validate

from waybill.api.blueprint import Blueprint
from waybill.api.schemas.common import ResponseSchema
from waybill.services import health

blueprint = Blueprint("health", __name__)

DEPENDENCY_STATES = {True: "ok", False: "unavailable", None: "not_configured"}


class HealthSchema(ResponseSchema):
    status = fields.String(validate=validate.OneOf(["ok", "degraded", "unavailable"]))
    database = fields.String(validate=validate.OneOf(["ok", "unavailable"]))
    redis = fields.String(validate=validate.OneOf(list(DEPENDENCY_STATES.values())))


@blueprint.get("/health")
@blueprint.response(200, HealthSchema)
@blueprint.alt_response(503, schema=HealthSchema)
def get_health() -> tuple[dict[str, str], int]:
    """Report the database and Redis. Only a database outage gives 503."""
    body = {
        "database": DEPENDENCY_STATES[health.is_database_available()],
        "redis": DEPENDENCY_STATES[health.is_redis_available()],
    }
    if body["database"] == "unavailable":
        return {"status": "unavailable", **body}, HTTPStatus.SERVICE_UNAVAILABLE
    return {"status": "degraded" if body["redis"] == "unavailable" else "ok", **body}, HTTPStatus.OK
