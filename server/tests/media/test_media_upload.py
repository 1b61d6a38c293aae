from io import BytesIO
from random import Random
from uuid import uuid4

import pytest
from PIL import ExifTags, Image, ImageOps

from beatbook.errors import ApiError
from beatbook.media.content import MAX_PDF_BYTES, MAX_PHOTO_BYTES, normalize_photo
from beatbook.media.storage import get_media_path
from tests.uploads import PDF_CONTENT, encode_image, post_media


def store_and_download(client, content):
    return client.get(post_media(client, content).json()["url"]).content


def get_refusal(response):
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_upload_stores_image_as_jpeg(executive_client, image_format):
    url = post_media(executive_client, encode_image(image_format=image_format)).json()["url"]

    response = executive_client.get(url)

    assert response.headers["content-type"] == "image/jpeg"
    assert Image.open(BytesIO(response.content)).format == "JPEG"


def test_upload_replay_returns_stored_file(executive_client):
    media_id = uuid4()
    first = post_media(executive_client, encode_image(), media_id)

    replay = post_media(executive_client, encode_image(), media_id)

    assert (replay.status_code, replay.json()) == (200, first.json())


def test_upload_with_used_id_keeps_first_file(executive_client):
    media_id = uuid4()
    post_media(executive_client, encode_image(size=(40, 30)), media_id)

    response = post_media(executive_client, encode_image(size=(10, 10)), media_id)

    assert get_refusal(response) == (409, "id_conflict")
    with Image.open(get_media_path(media_id)) as stored:
        assert stored.size == (40, 30)


def test_upload_applies_exif_rotation(executive_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    stored = store_and_download(executive_client, encode_image(size=(40, 30), exif=exif))

    assert Image.open(BytesIO(stored)).size == (30, 40)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_normalize_photo_orients_as_pillow_does(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    source = Image.new("L", (32, 16))
    source.paste(255, (0, 0, 8, 8))
    content = BytesIO()
    source.save(content, "PNG", exif=exif)

    photo = Image.open(BytesIO(normalize_photo(content.getvalue())))

    expected = ImageOps.exif_transpose(Image.open(content))
    assert photo.convert("1", dither=Image.Dither.NONE).getbbox() == expected.getbbox()


@pytest.mark.filterwarnings("ignore::UserWarning")
def test_normalize_photo_accepts_or_refuses_corrupt_header():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (12.0, 58.0, 12.0)}
    original = encode_image(exif=exif)
    random = Random(1)
    outcomes = set()

    for index in range(200):
        content = original[:index] + bytes([random.randrange(13)]) + original[index + 1 :]
        try:
            outcomes.add(Image.open(BytesIO(normalize_photo(content))).format)
        except ApiError as error:
            outcomes.add(error.code)

    assert outcomes == {"JPEG", "invalid_file"}


def test_upload_strips_metadata(executive_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (12.0, 58.0, 12.0)}
    content = encode_image(exif=exif, comment="private", xmp=b"private") + b"private"

    stored = store_and_download(executive_client, content)

    assert b"private" not in stored
    assert not Image.open(BytesIO(stored)).getexif()


def test_upload_scales_photo_down_to_1600_px(executive_client):
    stored = store_and_download(executive_client, encode_image(size=(3200, 2400)))

    assert Image.open(BytesIO(stored)).size == (1600, 1200)


def test_upload_turns_transparent_pixels_white(executive_client):
    content = encode_image(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0))

    stored = store_and_download(executive_client, content)

    assert Image.open(BytesIO(stored)).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg/>",
        encode_image(size=(400, 300))[:900],
        encode_image(image_format="GIF"),
        PDF_CONTENT,
    ],
    ids=["empty", "text", "truncated", "gif", "pdf"],
)
def test_upload_refuses_content_that_is_not_a_photo(executive_client, content):
    media_id = uuid4()

    response = post_media(executive_client, content, media_id)

    assert get_refusal(response) == (422, "invalid_file")
    assert not get_media_path(media_id).exists()


@pytest.mark.parametrize("side_px", [5001, 14_000])
def test_upload_refuses_pixel_count_from_header(executive_client, side_px):
    # The pixel data is cut off, so decoding first would answer invalid_file instead.
    header = encode_image(size=(side_px, side_px), image_format="PNG", mode="1", color=0)[:100]

    assert get_refusal(post_media(executive_client, header)) == (422, "image_too_large")


def test_upload_refuses_oversized_photo(executive_client):
    content = encode_image().ljust(MAX_PHOTO_BYTES + 1)

    assert get_refusal(post_media(executive_client, content)) == (413, "payload_too_large")


def test_upload_stores_administrator_pdf_unchanged(admin_client):
    assert store_and_download(admin_client, PDF_CONTENT) == PDF_CONTENT


def test_upload_refuses_truncated_pdf(admin_client):
    assert get_refusal(post_media(admin_client, PDF_CONTENT[:30])) == (422, "invalid_file")


def test_upload_refuses_oversized_pdf(admin_client):
    content = PDF_CONTENT.ljust(MAX_PDF_BYTES + 1)

    assert get_refusal(post_media(admin_client, content)) == (413, "payload_too_large")
