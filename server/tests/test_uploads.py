import random
from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image
from sqlalchemy import update

from tests.support.client import get_error
from tests.support.factories import count_rows, create_account
from tests.support.photos import encode_image, upload_photo
from waybill.clock import get_current_time
from waybill.models import Role, Upload, db
from waybill.services.errors import RuleError
from waybill.services.messaging.images import ACCEPTED_FORMATS, encode_photo
from waybill.services.messaging.uploads import MAX_PHOTO_BYTES
from waybill.tasks import run_job


@pytest.fixture
def conversation_id(trip):
    return f"trip_{trip.id}"


def post_photo_message(client, conversation_id, url):
    return client.post(f"/conversations/{conversation_id}/messages", json={"photo_url": url})


def test_photo_is_turned_upright_and_loses_its_metadata(captain_client, conversation_id):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    content = encode_image((40, 20), exif=exif, comment="Depot", xmp=b"<x>Depot</x>")

    response = captain_client.get(
        upload_photo(captain_client, conversation_id, content).json["url"]
    )

    stored_image = Image.open(BytesIO(response.data))
    assert (response.mimetype, stored_image.size) == ("image/jpeg", (20, 40))
    assert not stored_image.getexif()
    assert b"Depot" not in response.data


@pytest.mark.parametrize(
    ("image_format", "mode", "color", "expected_pixel"),
    [
        ("PNG", "RGBA", (0, 0, 0, 0), (255, 255, 255)),
        ("PNG", "I;16", 0x8000, (128, 128, 128)),
        ("PNG", "P", "black", (0, 0, 0)),
        ("JPEG", "CMYK", (0, 0, 0, 0), (255, 255, 255)),
        ("WEBP", "RGB", "black", (0, 0, 0)),
    ],
)
def test_colours_survive_the_conversion(image_format, mode, color, expected_pixel):
    photo = encode_photo(encode_image(image_format=image_format, mode=mode, color=color))

    assert Image.open(BytesIO(photo)).getpixel((0, 0)) == pytest.approx(expected_pixel, abs=2)


def test_large_photo_is_scaled_down():
    assert Image.open(BytesIO(encode_photo(encode_image((4096, 64))))).size == (2048, 32)


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@pytest.mark.parametrize("image_format", ACCEPTED_FORMATS)
def test_corrupted_file_is_converted_or_refused(image_format):
    generator = random.Random(1)
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    outcomes = set()
    for _ in range(200):
        content = bytearray(encode_image(image_format=image_format, exif=exif))
        content[generator.randrange(len(content))] = generator.randrange(256)
        try:
            outcomes.add(Image.open(BytesIO(encode_photo(bytes(content)))).format)
        except RuleError as error:
            outcomes.add(error.code)

    assert outcomes - {"photo_too_many_pixels"} == {"JPEG", "photo_invalid"}


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"", (422, "photo_invalid"), id="empty"),
        pytest.param(b"<svg></svg>", (422, "photo_invalid"), id="svg"),
        pytest.param(encode_image(image_format="GIF"), (422, "photo_invalid"), id="gif"),
        pytest.param(encode_image((400, 400))[:-300], (422, "photo_invalid"), id="truncated"),
        pytest.param(
            encode_image((8000, 5001), "PNG", "1", 0), (422, "photo_too_many_pixels"), id="pixels"
        ),
        pytest.param(bytes(MAX_PHOTO_BYTES + 1), (422, "photo_too_large"), id="file size"),
        pytest.param(bytes(MAX_PHOTO_BYTES * 2), (413, "payload_too_large"), id="body size"),
    ],
)
def test_bad_file_is_refused(captain_client, conversation_id, content, expected_error):
    assert get_error(upload_photo(captain_client, conversation_id, content)) == expected_error
    assert count_rows(Upload) == 0


def test_replayed_upload_keeps_the_first_file(captain_client, operator_client, conversation_id):
    upload_id = str(uuid4())
    upload = upload_photo(captain_client, conversation_id, id=upload_id).json

    assert upload_photo(captain_client, conversation_id, b"other", id=upload_id).json == upload
    assert upload_photo(operator_client, conversation_id, id=upload_id).status_code == 404


def test_photo_has_the_readers_of_its_conversation(
    captain_client, operator_client, create_client, company, other_company, conversation_id
):
    url = upload_photo(captain_client, conversation_id).json["url"]
    assert post_photo_message(captain_client, conversation_id, url).json["photo_url"] == url

    assert operator_client.get(url).status_code == 200
    for account in (create_account(company), create_account(other_company, Role.OPERATOR)):
        response = create_client(account).get(url)
        assert response.status_code == 404
        assert conversation_id.removeprefix("trip_") not in response.text


def test_message_takes_only_a_photo_of_its_conversation(captain_client, captain, conversation_id):
    support_url = upload_photo(captain_client, f"support_{captain.id}").json["url"]

    for url in (support_url, "https://example.com/photo.jpg"):
        response = post_photo_message(captain_client, conversation_id, url)
        assert get_error(response) == (422, "photo_not_found")


def test_clean_up_deletes_only_old_unattached_uploads(
    app, captain_client, conversation_id, gateways
):
    attached, unattached = (upload_photo(captain_client, conversation_id).json for _ in range(2))
    post_photo_message(captain_client, conversation_id, attached["url"])
    db.session.execute(update(Upload).values(created_at=get_current_time() - timedelta(days=8)))
    db.session.commit()
    recent = upload_photo(captain_client, conversation_id).json

    run_job(app, "delete_unused_uploads")

    statuses = [
        captain_client.get(item["url"]).status_code for item in (attached, unattached, recent)
    ]
    assert statuses == [200, 404, 200]
    with pytest.raises(FileNotFoundError):
        gateways.files.open(f"{unattached['id']}.jpg")


def test_clean_up_deletes_the_photos_of_a_deleted_trip(app, operator_client, trip, conversation_id):
    url = upload_photo(operator_client, conversation_id).json["url"]
    post_photo_message(operator_client, conversation_id, url)
    assert operator_client.delete(f"/trips/{trip.id}").status_code == 204

    run_job(app, "delete_unused_uploads")

    assert count_rows(Upload) == 0
