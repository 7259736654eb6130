"""Validates and re-encodes photos. Pure CPU work: no database and no Flask context."""

from io import BytesIO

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
            return _encode_image(image)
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


def _encode_image(image: Image.Image) -> bytes:
    # `draft` lets the JPEG decoder skip the detail that the resize would discard.
    image.draft("RGB", (MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS))
    ImageOps.exif_transpose(image, in_place=True)
    if image.mode.startswith("I"):
        # `convert` clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    pixels = image.convert("RGBA" if image.has_transparency_data else "RGB")
    pixels.thumbnail((MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS))
    # A new image has none of the source's EXIF, XMP or comment segments.
    output_image = Image.new("RGB", pixels.size, "white")
    output_image.paste(pixels, mask=pixels if pixels.mode == "RGBA" else None)
    output = BytesIO()
    output_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
