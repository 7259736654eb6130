"""Validates and re-encodes photos. Pure CPU work: no database and no Flask context."""

from io import BytesIO
from tempfile import TemporaryFile

from PIL import Image, ImageOps

from waybill.services.errors import RuleError

MAX_PHOTO_PIXELS = 40_000_000
MAX_STORED_SIDE_PIXELS = 2048
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85


def encode_photo(content: bytes) -> bytes:
    """Return `content` as an upright JPEG of bounded size that carries no metadata."""
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PHOTO_PIXELS:
                raise Image.DecompressionBombError
            pixels = _decode_pixels(image)
    except Image.DecompressionBombError as error:
        raise RuleError(
            "photo_too_many_pixels",
            f"file exceeds {MAX_PHOTO_PIXELS} pixels",
            field="file",
            details={"max_pixels": MAX_PHOTO_PIXELS},
        ) from error
    except Exception as error:
        # Pillow has no common error type: a damaged file can even raise IndexError.
        raise RuleError(
            "photo_invalid", "file is not a complete JPEG, PNG or WebP image", field="file"
        ) from error
    return _encode_jpeg(pixels)


def _decode_pixels(image: Image.Image) -> Image.Image:
    # `draft` lets the JPEG decoder skip the detail that the resize would discard.
    image.draft("RGB", (MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS))
    ImageOps.exif_transpose(image, in_place=True)
    if image.mode.startswith("I"):
        # `convert` clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    pixels = image.convert("RGBA" if image.has_transparency_data else "RGB")
    pixels.thumbnail((MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS))
    if pixels.mode == "RGB":
        return pixels
    background = Image.new("RGB", pixels.size, "white")
    background.paste(pixels, mask=pixels)
    return background


def _encode_jpeg(pixels: Image.Image) -> bytes:
    # `save` would copy metadata, such as the comment, from `info`.
    pixels.info.clear()
    # Pillow releases the GIL while it encodes to a file descriptor, but not to a `BytesIO`.
    with TemporaryFile() as output:
        pixels.save(output, "JPEG", quality=JPEG_QUALITY)
        output.seek(0)
        return output.read()
