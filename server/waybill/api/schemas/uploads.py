from flask_smorest.fields import Upload
from marshmallow import Schema, fields

from waybill.api.schemas.common import ResponseSchema
from waybill.api.schemas.fields import Text, Uuid


class UploadFormSchema(Schema):
    upload_id = Uuid(data_key="id", load_default=None)
    conversation_id = Text(required=True)


class UploadFileSchema(Schema):
    file = Upload(required=True)


class UploadSchema(ResponseSchema):
    id = Uuid()
    url = fields.String()
