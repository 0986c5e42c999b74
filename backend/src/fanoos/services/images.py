"""Pillow reports damaged data through many exception types, so every type is caught here."""

from io import BytesIO

import gevent
from PIL import Image, ImageOps

from fanoos.errors import ApiError, ErrorCode
from fanoos.schemas.limits import MAX_PHOTO_PIXELS

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "AVIF")
MAX_SIZE = (1600, 1600)
JPEG_QUALITY = 82


def convert_photo(content: bytes) -> bytes:
    """Return `content` as an upright JPEG within MAX_SIZE that has no metadata."""
    image = open_image(content)
    # Decoding on the event loop would stall every other request of this worker.
    jpeg = gevent.get_hub().threadpool.apply(encode_jpeg, (image,))
    if jpeg is None:
        raise ApiError(ErrorCode.INVALID_PHOTO, f"{image.format} data is damaged")
    return jpeg


def open_image(content: bytes) -> Image.Image:
    """Read the header only, so that the pixel limit is checked before any decoding."""
    size_error = ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"photo exceeds {MAX_PHOTO_PIXELS} pixels")
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    except Image.DecompressionBombError as error:
        raise size_error from error
    except Exception as error:
        message = f"photo is not one of {', '.join(ACCEPTED_FORMATS)}"
        raise ApiError(ErrorCode.INVALID_PHOTO, message) from error
    if image.width * image.height > MAX_PHOTO_PIXELS:
        raise size_error
    return image


def encode_jpeg(image: Image.Image) -> bytes | None:
    """Return None for damaged data, because gevent logs an exception that leaves its pool."""
    try:
        image.thumbnail(MAX_SIZE)
        upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    except Exception:
        return None
    # A new image inherits no EXIF block, comment or colour profile.
    canvas = Image.new("RGB", upright_image.size, "white")
    canvas.paste(upright_image, mask=upright_image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
