"""Files for upload tests, and the requests that store them."""

from io import BytesIO
from uuid import uuid4

from PIL import Image

PDF_CONTENT = b"%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n"


def encode_image(size=(40, 30), image_format="JPEG", mode="RGB", color="red", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def post_media(client, content, media_id=None):
    return client.post(
        "/media",
        data={"id": str(media_id or uuid4())},
        files={"file": ("photo.jpg", content, "image/jpeg")},
    )


def upload_photo(client):
    return post_media(client, encode_image()).json()["url"]


def upload_pdf(client):
    return post_media(client, PDF_CONTENT).json()["url"]
