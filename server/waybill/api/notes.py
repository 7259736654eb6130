from typing import Any
from uuid import UUID

from flask import Response, jsonify

from waybill.api.blueprint import Blueprint, authenticate
from waybill.api.schemas.notes import CreatedNoteSchema, NoteCreateSchema, NoteSchema
from waybill.services.access import Actor
from waybill.services.messaging import notes

blueprint = Blueprint("notes", __name__)


@blueprint.post("/trips/<uuid:trip_id>/notes")
@authenticate
@blueprint.arguments(NoteCreateSchema)
@blueprint.response(201, CreatedNoteSchema)
def create_note(actor: Actor, body: dict[str, Any], trip_id: UUID) -> tuple[Response, int]:
    """Add a note to a trip and notify the company's operators."""
    note, trip_revision = notes.create_note(actor, trip_id, **body)
    return jsonify({**NoteSchema().dump(note), "trip_revision": trip_revision}), 201
