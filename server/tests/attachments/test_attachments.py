import asyncio
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image
from sqlalchemy import update

from pasapas.attachments.models import Attachment
from tests.support.api_calls import create_attachment, get_json, post_attachment, read_body, read_error, save_entry
from tests.support.images import build_image
from tests.support.user_data import list_stored_files

ROTATED_90_DEGREES = 6


async def upload_and_download(client, content):
    attachment = read_body(await post_attachment(client, content))
    return (await client.get(f"/attachments/{attachment['id']}")).content


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def build_pixel_bomb():
    """Return a small JPEG whose header claims 65,000 pixels a side."""
    return build_image((77, 77)).replace((77).to_bytes(2) * 2, (65_000).to_bytes(2) * 2)


async def test_photo_is_served_as_an_uncached_jpeg(client):
    attachment = await create_attachment(client)

    response = await client.get(f"/attachments/{attachment['id']}")

    assert (response.headers["Content-Type"], response.headers["Cache-Control"]) == ("image/jpeg", "no-store")


@pytest.mark.parametrize(("image_format", "mode"), [("JPEG", "CMYK"), ("PNG", "P"), ("WEBP", "RGB")])
async def test_large_photo_becomes_a_jpeg_of_1600_pixels(client, image_format, mode):
    image = Image.open(BytesIO(await upload_and_download(client, build_image((3200, 200), image_format, mode))))

    assert (image.format, image.size) == ("JPEG", (1600, 100))


async def test_photo_is_turned_upright(client):
    content = build_image((40, 20), exif=build_exif(ExifTags.Base.Orientation, ROTATED_90_DEGREES))

    assert Image.open(BytesIO(await upload_and_download(client, content))).size == (20, 40)


async def test_photo_with_a_malformed_tag_is_turned_upright(client):
    exif = build_exif(ExifTags.Base.Orientation, ROTATED_90_DEGREES)
    exif[ExifTags.Base.Artist] = "Text"
    # The resolution must be a number.
    malformed_exif = exif.tobytes().replace(ExifTags.Base.Artist.to_bytes(2), ExifTags.Base.XResolution.to_bytes(2))

    content = await upload_and_download(client, build_image((40, 20), exif=malformed_exif))

    assert Image.open(BytesIO(content)).size == (20, 40)


async def test_metadata_is_removed(client):
    content = build_image(exif=build_exif(ExifTags.Base.Artist, "Okafor"), comment="Okafor", xmp=b"Okafor")

    assert b"Okafor" not in await upload_and_download(client, content)


async def test_transparent_background_becomes_white(client):
    content = await upload_and_download(client, build_image(image_format="PNG", mode="RGBA"))

    assert Image.open(BytesIO(content)).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"", (422, "invalid_image"), id="empty"),
        pytest.param(b"%PDF-1.7", (422, "invalid_image"), id="not_an_image"),
        pytest.param(build_image((400, 400))[:900], (422, "invalid_image"), id="truncated"),
        pytest.param(build_image(image_format="TIFF"), (422, "invalid_image"), id="unsupported_format"),
        pytest.param(build_image((20_000, 1)), (422, "invalid_image"), id="too_narrow"),
        pytest.param(bytes(10 * 1024 * 1024 + 1), (413, "payload_too_large"), id="too_many_bytes"),
        pytest.param(build_image((6000, 6000), "PNG", "1"), (413, "payload_too_large"), id="too_many_pixels"),
        pytest.param(build_pixel_bomb(), (413, "payload_too_large"), id="pixel_bomb"),
    ],
)
async def test_unusable_file_is_refused(client, content, expected_error):
    assert read_error(await post_attachment(client, content)) == expected_error


async def test_repeated_upload_stores_one_file(client, settings):
    attachment_id = uuid4()

    responses = await asyncio.gather(*(post_attachment(client, build_image(), attachment_id) for _ in range(2)))

    assert read_body(responses[0]) == read_body(responses[1])
    assert len(list_stored_files(settings)) == 1


async def test_upload_past_500_megabytes_is_refused(client, database_engine):
    await create_attachment(client)
    with database_engine.begin() as connection:
        connection.execute(update(Attachment).values(byte_count=500 * 1024 * 1024))

    assert read_error(await post_attachment(client, build_image())) == (409, "storage_limit_reached")


async def test_delete_removes_the_file_and_keeps_the_entry(client, settings):
    attachment = await create_attachment(client)
    await save_entry(client, "identity.passport_number", "A50123456", attachmentId=attachment["id"])

    await client.delete(f"/attachments/{attachment['id']}")

    entry = await get_json(client, "/dossier/identity.passport_number")
    assert (entry["value"], entry["attachmentId"]) == ("A50123456", None)
    assert list_stored_files(settings) == []
