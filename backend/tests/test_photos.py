from io import BytesIO
from random import Random
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from tests.support.api import get_error, send_review
from tests.support.builders import build_image, build_review_request

PHOTO_ID = str(uuid4())


@pytest.fixture
def invite(writer_client):
    return send_review(writer_client, photo_ids=[PHOTO_ID])


@pytest.fixture
def upload_photo(writer_client, invite):
    def upload(content, photo_id=PHOTO_ID):
        return writer_client.put(f"/reviews/{invite['id']}/photos/{photo_id}", data=content)

    return upload


@pytest.fixture
def download_photo(reader_client, invite):
    return lambda: reader_client.get(f"/r/{invite['id']}/photos/{PHOTO_ID}")


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_photo_is_resized_to_a_jpeg(upload_photo, download_photo, image_format):
    upload_photo(build_image((3200, 800), image_format))

    image = Image.open(BytesIO(download_photo().data))

    assert (image.format, image.size) == ("JPEG", (1600, 400))


def test_metadata_is_stripped(upload_photo, download_photo):
    upload_photo(build_image(exif=build_exif(ExifTags.Base.Artist, "Private"), comment="Private"))

    response = download_photo()

    assert response.mimetype == "image/jpeg"
    assert b"Private" not in response.data


def test_orientation_is_applied_to_the_pixels(upload_photo, download_photo):
    upload_photo(build_image((40, 20), exif=build_exif(ExifTags.Base.Orientation, 6)))

    assert Image.open(BytesIO(download_photo().data)).size == (20, 40)


def test_sending_without_photos_deletes_them(writer_client, upload_photo, download_photo):
    upload_photo(build_image())

    send_review(writer_client)

    assert download_photo().status_code == 404


def test_sending_again_asks_only_for_new_photos(writer_client, upload_photo):
    new_photo_id = str(uuid4())
    upload_photo(build_image())

    request = build_review_request(photo_ids=[PHOTO_ID, new_photo_id])

    assert writer_client.post("/reviews", json=request).json["missingPhotoIds"] == [new_photo_id]


def test_photo_outside_the_snapshot_is_refused(upload_photo):
    assert get_error(upload_photo(build_image(), uuid4())) == (404, "not_found")


def test_photo_for_a_closed_invite_is_refused(writer_client, invite, upload_photo):
    writer_client.post(f"/reviews/{invite['id']}/close")

    assert get_error(upload_photo(build_image())) == (410, "review_ended")


@pytest.mark.parametrize(
    "content", [b"", b"<svg/>", build_image((400, 400))[:700]], ids=["empty", "svg", "truncated"]
)
def test_unreadable_photo_is_refused(upload_photo, content):
    assert get_error(upload_photo(content)) == (400, "invalid_photo")


@pytest.mark.filterwarnings("ignore::UserWarning")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF", "AVIF"])
def test_damaged_photo_never_causes_a_server_error(upload_photo, image_format):
    random = Random(1)
    content = build_image(image_format=image_format, exif=build_exif(ExifTags.Base.Orientation, 6))
    statuses = set()
    for _ in range(30):
        damaged_content = bytearray(content)
        damaged_content[random.randrange(len(content))] = random.randrange(256)
        statuses.add(upload_photo(bytes(damaged_content)).status_code)

    assert statuses <= {204, 400, 413}


def test_photo_over_50_megapixels_is_refused(upload_photo):
    response = upload_photo(build_image((10_000, 5_001), "PNG", mode="1"))

    assert get_error(response) == (413, "payload_too_large")
