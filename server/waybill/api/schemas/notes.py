from marshmallow import Schema, fields

from waybill.api.schemas.common import ResponseSchema
from waybill.api.schemas.fields import Choice, Text, UtcDateTime, Uuid
from waybill.models import NoteCategory

MAX_NOTE_LENGTH = 500


class NoteSchema(ResponseSchema):
    id = Uuid()
    trip_id = Uuid()
    author_id = Uuid()
    author_name = fields.String(attribute="author.name")
    category = Choice(NoteCategory)
    text = fields.String()
    at = UtcDateTime()


class CreatedNoteSchema(NoteSchema):
    trip_revision = fields.Integer()


class NoteCreateSchema(Schema):
    note_id = Uuid(data_key="id", load_default=None)
    category = Choice(NoteCategory, required=True)
    text = Text(MAX_NOTE_LENGTH, required=True)
    at = UtcDateTime(load_default=None)
