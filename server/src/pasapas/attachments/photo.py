import struct
from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from pasapas.errors import ApiError, ErrorCode

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
MAX_SIDE_PIXELS = 1600
JPEG_QUALITY = 85
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")


@dataclass(frozen=True)
class Photo:
    jpeg_content: bytes
    width: int
    height: int


def normalize_photo(content: bytes) -> Photo:
    """Re-encode an image as an upright JPEG of at most `MAX_SIDE_PIXELS`, without any metadata. This blocks."""
    if len(content) > MAX_PHOTO_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"file must be at most {MAX_PHOTO_BYTES} bytes, got {len(content)}")
    try:
        image = _decode_image(content)
    except Image.DecompressionBombError as error:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"image must have at most {MAX_PIXEL_COUNT} pixels") from error
    # Pillow raises the last two for truncated metadata.
    except (OSError, SyntaxError, ValueError, IndexError, struct.error) as error:
        raise ApiError(ErrorCode.INVALID_IMAGE, "file is not a complete JPEG, PNG or WebP image") from error

    # A new image has none of the original's metadata, and gives transparent areas the colour of paper.
    flattened_image = Image.new("RGB", image.size, "white")
    flattened_image.paste(image, mask=image)
    output = BytesIO()
    flattened_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return Photo(output.getvalue(), image.width, image.height)


def _decode_image(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as original:
        # Only the header has been read so far.
        if original.width * original.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        image = original.convert("RGBA")
        # `exif_transpose` rewrites the metadata and fails on any malformed tag, so it gets the orientation alone.
        image.info.clear()
        image.getexif()[ExifTags.Base.Orientation] = original.getexif().get(ExifTags.Base.Orientation)
    image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
    if 0 in image.size:
        raise ApiError(ErrorCode.INVALID_IMAGE, f"image of size {original.size} is too narrow to be scaled down")
    return ImageOps.exif_transpose(image)
