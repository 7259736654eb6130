"""Chat photos. A photo has the same readers as its conversation."""

from datetime import timedelta
from threading import Lock
from typing import IO, BinaryIO
from uuid import UUID

from sqlalchemy import and_, or_, select

from waybill.clock import get_current_time
from waybill.gateways import get_gateways
from waybill.gateways.threads import run_in_thread
from waybill.models import Upload, db
from waybill.services.access import Actor
from waybill.services.errors import NotFoundError, RuleError
from waybill.services.messaging.conversations import get_conversation
from waybill.services.messaging.images import encode_photo
from waybill.services.replays import find_row_by_client_id
from waybill.services.transaction import release_connection

MAX_PHOTO_BYTES = 10 * 1024 * 1024
UNATTACHED_UPLOAD_LIFETIME = timedelta(days=7)
UPLOAD_URL_PREFIX = "/uploads/"

# One decoded photo can take 160 MB, and a second thread must stay free for sign-ins.
_encoding_lock = Lock()


def create_upload(
    actor: Actor, upload_id: UUID | None, conversation_id: str, file: IO[bytes]
) -> Upload:
    get_conversation(actor, conversation_id)
    replayed_upload = find_row_by_client_id(
        Upload, upload_id, account_id=actor.account_id, conversation_id=conversation_id
    )
    if replayed_upload:
        return replayed_upload

    release_connection()
    with _encoding_lock:
        content = run_in_thread(encode_photo, _read_photo(file))

    upload = Upload(id=upload_id, conversation_id=conversation_id, account_id=actor.account_id)
    db.session.add(get_conversation(actor, conversation_id))
    db.session.flush()
    db.session.add(upload)
    # The row comes first, so that a request that loses the race for the id overwrites no file.
    db.session.flush()
    run_in_thread(get_gateways().files.save, _get_file_name(upload), content)
    return upload


def open_upload(actor: Actor, upload_id: UUID) -> BinaryIO:
    upload = db.session.get(Upload, upload_id)
    try:
        if upload is None or upload.conversation_id is None:
            raise FileNotFoundError
        get_conversation(actor, upload.conversation_id)
        return get_gateways().files.open(_get_file_name(upload))
    except (FileNotFoundError, NotFoundError):
        raise NotFoundError(f"Upload {upload_id} not found") from None


def get_upload_url(upload_id: UUID) -> str:
    return f"{UPLOAD_URL_PREFIX}{upload_id}"


def attach_upload(conversation_id: str, photo_url: str) -> Upload:
    """Return the conversation's upload at `photo_url` and exempt it from the clean-up."""
    try:
        upload_id = UUID(photo_url.removeprefix(UPLOAD_URL_PREFIX))
    except ValueError:
        upload = None
    else:
        upload = db.session.get(Upload, upload_id, with_for_update=True)
    if upload is None or upload.conversation_id != conversation_id:
        raise RuleError(
            "photo_not_found", "photo_url is not an upload of this conversation", "photo_url"
        )
    upload.attached_at = get_current_time()
    return upload


def delete_unused_uploads() -> None:
    """Delete the uploads that no message used in time or whose conversation is gone."""
    is_expired = and_(
        Upload.attached_at.is_(None),
        Upload.created_at < get_current_time() - UNATTACHED_UPLOAD_LIFETIME,
    )
    statement = select(Upload).where(or_(is_expired, Upload.conversation_id.is_(None)))
    for upload in db.session.scalars(statement.with_for_update(skip_locked=True)).all():
        get_gateways().files.delete(_get_file_name(upload))
        db.session.delete(upload)


def _read_photo(file: IO[bytes]) -> bytes:
    content = file.read(MAX_PHOTO_BYTES + 1)
    if len(content) > MAX_PHOTO_BYTES:
        raise RuleError(
            "photo_too_large",
            f"file exceeds {MAX_PHOTO_BYTES} bytes",
            "file",
            {"max_bytes": MAX_PHOTO_BYTES},
        )
    return content


def _get_file_name(upload: Upload) -> str:
    return f"{upload.id}.jpg"
