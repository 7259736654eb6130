from typing import Any
from uuid import UUID

from flask import Response, send_file

from waybill.api.blueprint import Blueprint, authenticate, limit_body
from waybill.api.schemas.uploads import UploadFileSchema, UploadFormSchema, UploadSchema
from waybill.services.access import Actor
from waybill.services.messaging import uploads

PHOTO_CACHE_SECONDS = 24 * 3600

blueprint = Blueprint("uploads", __name__)


@blueprint.post("/uploads")
@authenticate
@limit_body(uploads.MAX_PHOTO_BYTES)
@blueprint.arguments(UploadFormSchema, location="form")
@blueprint.arguments(UploadFileSchema, location="files")
@blueprint.response(201, UploadSchema)
def create_upload(actor: Actor, form: dict[str, Any], files: dict[str, Any]) -> dict[str, Any]:
    """Store a JPEG, PNG or WebP photo for a message of `conversation_id`."""
    upload = uploads.create_upload(actor, file=files["file"].stream, **form)
    return {"id": upload.id, "url": uploads.get_upload_url(upload.id)}


@blueprint.get("/uploads/<uuid:upload_id>")
@authenticate
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/jpeg")
def get_upload(actor: Actor, upload_id: UUID) -> Response:
    """Download a photo of a conversation that the account may read."""
    response = send_file(uploads.open_upload(actor, upload_id), "image/jpeg", conditional=False)
    response.headers["Cache-Control"] = f"private, max-age={PHOTO_CACHE_SECONDS}"
    response.vary.add("Authorization")
    return response
