from uuid import UUID

from sqlalchemy import select

from waybill.models import Company, Role, db
from waybill.services.access import Actor, require_role, require_staff
from waybill.services.errors import RuleError
from waybill.services.pagination import Page, paginate
from waybill.services.search import build_search_filter


def list_companies(
    actor: Actor, *, search: str | None, cursor: str | None, limit: int
) -> Page[Company]:
    require_staff(actor)
    statement = select(Company).where(build_search_filter(search, Company.search_text))
    if not actor.is_agent:
        statement = statement.where(Company.id == actor.company_id)
    return paginate(statement, [Company.search_text, Company.id], cursor, limit)


def create_company(actor: Actor, *, id: UUID | None, name: str, code: str) -> Company:
    require_role(actor, Role.AGENT)
    if id and (replayed_company := db.session.get(Company, id)):
        return replayed_company
    if db.session.scalar(select(Company.id).where(Company.code == code, Company.id != id)):
        raise RuleError("company_code_taken", f"code {code} belongs to another company", "code")
    company = Company(id=id, name=name, code=code)
    db.session.add(company)
    db.session.flush()
    return company
