"""Turns an untrusted image file into upright sRGB JPEGs without metadata."""

import struct
from contextlib import suppress
from io import BytesIO
from typing import IO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from sokuri.core.errors import ApiError, ErrorCode
from sokuri.media.models import ImageSize

register_heif_opener()

# "JPEG" includes the multi-picture files (MPO) that phones write.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_BYTE_COUNT = 30_000_000
MAX_PIXEL_COUNT = 70_000_000
LONG_SIDE_BY_SIZE = {ImageSize.DISPLAY: 2048, ImageSize.THUMBNAIL: 640}
# The JPEG decoder halves a 12-megapixel photo to about this size, several times faster than resampling it.
MIN_DRAFT_SIDE = 2000
JPEG_QUALITY = 85
SRGB_PROFILE = ImageCms.createProfile("sRGB")
# Pillow's decoders report malformed data with any of these.
DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError, LookupError, TypeError, struct.error)


def render_sizes(file: IO[bytes]) -> dict[ImageSize, bytes]:
    """Return the JPEG of each size, or raise ApiError with an image_* code."""
    validate_byte_count(file.seek(0, 2))
    file.seek(0)
    try:
        image = decode_image(file)
    except UnidentifiedImageError:
        raise ApiError(ErrorCode.IMAGE_UNSUPPORTED, "file is not a JPEG, PNG, WebP or HEIC image.") from None
    except Image.DecompressionBombError:
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, f"file exceeds {MAX_PIXEL_COUNT} pixels.") from None
    except DECODING_ERRORS:
        raise ApiError(ErrorCode.IMAGE_CORRUPT, "file is truncated or corrupt.") from None
    return {size: encode_jpeg(image, long_side) for size, long_side in LONG_SIDE_BY_SIZE.items()}


def validate_byte_count(byte_count: int) -> None:
    if byte_count > MAX_BYTE_COUNT:
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, f"file exceeds {MAX_BYTE_COUNT} bytes.")


def decode_image(file: IO[bytes]) -> Image.Image:
    """Return the upright sRGB pixels of `file` at the display size."""
    source = Image.open(file, formats=ACCEPTED_FORMATS)
    if source.width * source.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError
    long_side = LONG_SIDE_BY_SIZE[ImageSize.DISPLAY]
    source.draft(None, (MIN_DRAFT_SIDE, 1) if source.width > source.height else (1, MIN_DRAFT_SIDE))
    source.load()
    image = expand_pixel_format(source)
    image.thumbnail((long_side, long_side))
    # A malformed EXIF block is no reason to refuse intact pixels.
    with suppress(*DECODING_ERRORS):
        ImageOps.exif_transpose(image, in_place=True)
    return convert_to_srgb(remove_transparency(image), source.info.get("icc_profile"))


def expand_pixel_format(image: Image.Image) -> Image.Image:
    """Return `image` with 8 bits a channel and any transparency as a channel, which resampling requires."""
    if image.mode == "I;16":
        return image.point(lambda value: value / 256).convert("L")
    if image.mode in ("1", "P") or "transparency" in image.info:
        return image.convert("RGBA")
    return image


def remove_transparency(image: Image.Image) -> Image.Image:
    if not image.has_transparency_data:
        return image
    return Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA")).convert("RGB")


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if not icc_profile:
        return image.convert("RGB")
    try:
        return ImageCms.profileToProfile(image, BytesIO(icc_profile), SRGB_PROFILE, outputMode="RGB") or image
    except ImageCms.PyCMSError:
        # Viewers ignore an unusable profile too, so the user saw the pixels as sRGB.
        return image.convert("RGB")


def encode_jpeg(image: Image.Image, long_side: int) -> bytes:
    resized = image.copy()
    resized.thumbnail((long_side, long_side))
    # The encoder would copy a comment or XMP packet from `info`.
    resized.info = {}
    output = BytesIO()
    resized.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
