"""Decides which rows an account may reach. A row out of reach is reported as not found."""

from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, true

from waybill.models import Account, ApiKey, Booking, Bus, Company, Role, Route, Stop, Trip, db
from waybill.services.errors import ForbiddenError, NotFoundError, RuleError

STAFF_ROLES = (Role.OPERATOR, Role.AGENT)

CompanyRow = TypeVar("CompanyRow", Account, ApiKey, Booking, Bus, Route, Trip)


@dataclass(frozen=True)
class Actor:
    """The approved account on whose behalf a service runs. An agent has no company."""

    account_id: UUID
    company_id: UUID | None
    role: Role
    name: str
    session_id: UUID | None = None

    @property
    def is_agent(self) -> bool:
        return self.role == Role.AGENT

    @property
    def is_staff(self) -> bool:
        return self.role in STAFF_ROLES


def require_role(actor: Actor, *roles: Role) -> None:
    if actor.role not in roles:
        raise ForbiddenError(f"role must be {' or '.join(roles)}, got {actor.role}")


def require_staff(actor: Actor) -> None:
    require_role(actor, *STAFF_ROLES)


def can_access_company(actor: Actor, company_id: UUID | None) -> bool:
    return actor.is_agent or actor.company_id == company_id


def can_access_trip(actor: Actor, company_id: UUID, captain_id: UUID | None) -> bool:
    """The rule of `build_trip_filter`, for a trip that is already loaded."""
    return can_access_company(actor, company_id) and (
        actor.is_staff or captain_id == actor.account_id
    )


def build_company_filter(
    actor: Actor, model: type[CompanyRow], company_id: UUID | None = None
) -> ColumnElement[bool]:
    """Limit `model` to the actor's company. `company_id` narrows an agent's view to one."""
    if company_id is not None:
        _require_company_access(actor, company_id)
        return model.company_id == company_id
    return true() if actor.is_agent else model.company_id == actor.company_id


def build_trip_filter(actor: Actor, company_id: UUID | None = None) -> ColumnElement[bool]:
    company_filter = build_company_filter(actor, Trip, company_id)
    if actor.is_staff:
        return company_filter
    return and_(company_filter, Trip.captain_id == actor.account_id)


def get_trip(actor: Actor, trip_id: UUID) -> Trip:
    trip = db.session.get(Trip, trip_id)
    if trip is None or not can_access_trip(actor, trip.company_id, trip.captain_id):
        raise NotFoundError(f"Trip {trip_id} not found")
    return trip


def get_company_row(
    actor: Actor, model: type[CompanyRow], row_id: UUID, *, lock: bool = False
) -> CompanyRow:
    """Return a row of the actor's company. `lock` holds it until the transaction ends."""
    statement = select(model).where(model.id == row_id, build_company_filter(actor, model))
    if lock:
        statement = statement.with_for_update(key_share=True).execution_options(
            populate_existing=True
        )
    row = db.session.scalar(statement)
    if row is None:
        raise NotFoundError(f"{model.__name__} {row_id} not found")
    return row


def find_replayed_row(
    actor: Actor, model: type[CompanyRow], row_id: UUID | None
) -> CompanyRow | None:
    """Return the row that an earlier request created under the client-generated `row_id`."""
    row = db.session.get(model, row_id) if row_id else None
    if row is not None and not can_access_company(actor, row.company_id):
        raise NotFoundError(f"{model.__name__} {row_id} not found", field="id")
    return row


def require_company_stop(company_id: UUID, stop_id: UUID, field: str) -> None:
    stop = select(Stop.id).join(Route).where(Stop.id == stop_id, Route.company_id == company_id)
    if db.session.scalar(stop) is None:
        raise NotFoundError(f"Stop {stop_id} not found", field=field)


def resolve_company_id(actor: Actor, company_id: UUID | None) -> UUID:
    """Return the company that a new row belongs to: the actor's, or the one an agent names."""
    if company_id is None:
        if actor.company_id is None:
            raise RuleError("invalid_input", "company_id is required for agents", "company_id")
        return actor.company_id
    _require_company_access(actor, company_id)
    if db.session.get(Company, company_id) is None:
        raise NotFoundError(f"Company {company_id} not found", field="company_id")
    return company_id


def _require_company_access(actor: Actor, company_id: UUID) -> None:
    if not can_access_company(actor, company_id):
        raise NotFoundError(f"Company {company_id} not found", field="company_id")
