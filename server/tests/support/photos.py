from io import BytesIO

from PIL import Image


def encode_image(size=(40, 20), image_format="JPEG", mode="RGB", color="red", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def upload_photo(client, conversation_id, content=None, **fields):
    file = (BytesIO(encode_image() if content is None else content), "photo.jpg")
    return client.post(
        "/uploads", data={"conversation_id": conversation_id, "file": file, **fields}
    )
