"""Runs migrations on the database of the current Flask application."""

from alembic import context

from waybill.models import Base, db
from waybill.models.base import UtcDateTime


def render_item(kind, item, _context):
    """Write the underlying type, so that a migration does not import the models."""
    if kind == "type" and isinstance(item, UtcDateTime):
        return "sa.DateTime(timezone=True)"
    return False


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
