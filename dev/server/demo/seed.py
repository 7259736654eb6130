"""Fills an empty database from companies.json."""

import json
from pathlib import Path
from typing import Any

from dev.server.demo.accounts import DEMO_ACCOUNTS
from dev.server.demo.messages import add_conversation
from dev.server.demo.rows import save
from dev.server.demo.trips import add_trip
from waybill.models import Account, AccountStatus, Bus, Company, Role, Route, Stop
from waybill.services.identity.passwords import hash_password

LOGINS_BY_EMAIL = {login["email"]: login for login in DEMO_ACCOUNTS}
STOP_FIELDS = ("name", "offset_min", "lat", "lon")


def seed_demo_data() -> None:
    # Every demo account has the same password.
    password_hash = hash_password(DEMO_ACCOUNTS[0]["password"])
    for login in DEMO_ACCOUNTS:
        if login["role"] == Role.AGENT:
            _add_account(None, login, password_hash)
    companies = json.loads(Path(__file__).with_name("companies.json").read_text(encoding="utf-8"))
    for fields in companies:
        _add_company(fields, password_hash)


def _add_company(fields: dict[str, Any], password_hash: str) -> None:
    company = save(Company(name=fields["name"], code=fields["code"]))
    accounts = {
        account["email"]: _add_account(company, account, password_hash)
        for account in fields["accounts"]
    }
    buses = {bus["plate"]: save(Bus(company_id=company.id, **bus)) for bus in fields["buses"]}
    routes = {name: _add_route(company, name, stops) for name, stops in fields["routes"].items()}

    for trip in fields["trips"]:
        add_trip(trip, routes[trip["route"]], buses[trip["bus"]], accounts)
    if messages := fields.get("support_messages"):
        add_conversation(accounts[messages[0]["author"]], messages, accounts)


def _add_account(company: Company | None, fields: dict[str, str], password_hash: str) -> Account:
    """An account that demo-accounts.json lists takes its name and role from there."""
    fields = LOGINS_BY_EMAIL.get(fields["email"], {}) | fields
    return save(
        Account(
            company=company,
            name=fields["name"],
            email=fields["email"],
            role=Role(fields["role"]),
            status=AccountStatus(fields.get("status", "approved")),
            password_hash=password_hash,
        )
    )


def _add_route(company: Company, name: str, stops: list[list[Any]]) -> Route:
    route = save(Route(company_id=company.id, name=name))
    for seq, values in enumerate(stops):
        save(Stop(route_id=route.id, seq=seq, **dict(zip(STOP_FIELDS, values, strict=False))))
    return route
