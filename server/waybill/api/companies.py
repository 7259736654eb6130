from typing import Any

from waybill.api.blueprint import Blueprint, authenticate
from waybill.api.schemas.common import SearchQuerySchema
from waybill.api.schemas.companies import CompanyCreateSchema, CompanyPageSchema, CompanySchema
from waybill.models import Company
from waybill.services.access import Actor
from waybill.services.identity import companies
from waybill.services.pagination import Page

blueprint = Blueprint("companies", __name__)


@blueprint.get("/companies")
@authenticate
@blueprint.arguments(SearchQuerySchema, location="query")
@blueprint.response(200, CompanyPageSchema)
def list_companies(actor: Actor, query: dict[str, Any]) -> Page[Company]:
    """List companies by name. An operator sees only their own."""
    return companies.list_companies(actor, **query)


@blueprint.post("/companies")
@authenticate
@blueprint.arguments(CompanyCreateSchema)
@blueprint.response(201, CompanySchema)
def create_company(actor: Actor, body: dict[str, Any]) -> Company:
    """Create a company (agents only)."""
    return companies.create_company(actor, **body)
