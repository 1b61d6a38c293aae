"""Checks an upload by its bytes. The file name and the declared type are never read."""

from io import BytesIO

from PIL import ExifTags, Image

from beatbook.errors import ApiError, RuleViolationError

JPEG_CONTENT_TYPE = "image/jpeg"
PDF_CONTENT_TYPE = "application/pdf"

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_PDF_BYTES = 20 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
MAX_PHOTO_SIZE_PX = 1600
JPEG_QUALITY_PERCENT = 80
PHOTO_FORMATS = ("JPEG", "PNG", "WEBP")
# PDF readers look for the end-of-file marker within this distance from the end.
PDF_TRAILER_BYTES = 1024
# ImageOps.exif_transpose is not used: it also rewrites the other tags, and fails on malformed ones.
ORIENTATION_TRANSPOSES = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def check_size(content: bytes, max_bytes: int) -> None:
    if len(content) > max_bytes:
        raise ApiError(413, "payload_too_large", f"file exceeds max_bytes={max_bytes}")


def has_pdf_signature(content: bytes) -> bool:
    return content.startswith(b"%PDF-")


def check_pdf(content: bytes) -> None:
    check_size(content, MAX_PDF_BYTES)
    if b"%%EOF" not in content[-PDF_TRAILER_BYTES:]:
        raise RuleViolationError("invalid_file", "file is a truncated PDF without a %%EOF marker")


def _create_pixel_count_error() -> ApiError:
    return RuleViolationError("image_too_large", f"image exceeds max_pixel_count={MAX_PIXEL_COUNT}")


def _decode_photo(content: bytes) -> Image.Image:
    # Image.open reads only the header, so the pixel count is refused before any decoding.
    with Image.open(BytesIO(content), formats=PHOTO_FORMATS) as image:
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise _create_pixel_count_error()
        image.thumbnail((MAX_PHOTO_SIZE_PX, MAX_PHOTO_SIZE_PX))
        transpose = ORIENTATION_TRANSPOSES.get(image.getexif().get(ExifTags.Base.Orientation, 1))
        photo = image.convert("RGBA")
    return photo if transpose is None else photo.transpose(transpose)


def normalize_photo(content: bytes) -> bytes:
    """Returns `content` as an upright JPEG of at most MAX_PHOTO_SIZE_PX, without metadata."""
    check_size(content, MAX_PHOTO_BYTES)
    try:
        photo = _decode_photo(content)
    except Image.DecompressionBombError:
        raise _create_pixel_count_error() from None
    except (IndexError, OSError, SyntaxError, ValueError):
        raise RuleViolationError(
            "invalid_file", f"file is not a readable image in formats={','.join(PHOTO_FORMATS)}"
        ) from None

    # A new canvas inherits no EXIF, XMP or comment, and turns transparent pixels white.
    canvas = Image.new("RGB", photo.size, "white")
    canvas.paste(photo, mask=photo)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY_PERCENT, optimize=True)
    return output.getvalue()
