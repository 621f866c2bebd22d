from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms, ImageOps

from sokuri.core.errors import ApiError
from sokuri.media.models import ImageSize
from sokuri.media.processing import SRGB_PROFILE, render_sizes
from tests.media.images import encode_image

SRGB_PROFILE_BYTES = ImageCms.ImageCmsProfile(SRGB_PROFILE).tobytes()
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]


def render_display(content):
    return Image.open(BytesIO(render_sizes(BytesIO(content))[ImageSize.DISPLAY]))


def approximate_color(*channels):
    return pytest.approx(channels, abs=12)


def create_marked_image():
    """Return a black 60x40 image whose top left quarter is white."""
    image = Image.new("RGB", (60, 40))
    image.paste("white", (0, 0, 30, 20))
    return image


def find_white_quarters(image):
    return [value > 127 for value in image.convert("L").resize((2, 2), Image.Resampling.BOX).tobytes()]


@pytest.mark.parametrize("image_format", ACCEPTED_FORMATS)
@pytest.mark.parametrize("orientation", range(1, 9))
def test_applies_each_orientation_once(image_format, orientation):
    source = create_marked_image()
    source.getexif()[ExifTags.Base.Orientation] = orientation
    expected = ImageOps.exif_transpose(source)

    image = render_display(encode_image(source, image_format, exif=source.getexif().tobytes()))

    assert (image.size, find_white_quarters(image)) == (expected.size, find_white_quarters(expected))


@pytest.mark.parametrize(("size", "expected_size"), [((4032, 3024), (2016, 1512)), ((3024, 4032), (1512, 2016))])
def test_halves_a_12_megapixel_jpeg(size, expected_size):
    assert render_display(encode_image(Image.new("RGB", size))).size == expected_size


def test_strips_all_metadata_from_every_size():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "secret"
    content = encode_image(exif=exif, comment="secret", xmp=b"<x>secret</x>", icc_profile=SRGB_PROFILE_BYTES)

    for jpeg in render_sizes(BytesIO(content)).values():
        assert [marker for marker, _ in Image.open(BytesIO(jpeg)).applist] == ["APP0"]
        assert b"secret" not in jpeg


def test_accepts_a_multi_picture_jpeg():
    content = encode_image(image_format="MPO", save_all=True, append_images=[Image.new("RGB", (6, 4))])

    assert render_display(content).size == (60, 40)


def test_converts_an_embedded_profile_to_srgb():
    # Exchanging the tags of two primaries gives a profile in which the first channel is blue.
    profile = SRGB_PROFILE_BYTES.replace(b"rXYZ", b"?XYZ").replace(b"bXYZ", b"rXYZ").replace(b"?XYZ", b"bXYZ")

    image = render_display(encode_image(Image.new("RGB", (8, 8), (255, 0, 0)), icc_profile=profile))

    assert image.getpixel((4, 4)) == approximate_color(0, 0, 255)


def test_ignores_an_unusable_profile():
    assert render_display(encode_image(icc_profile=b"invalid")).getpixel((4, 4)) == approximate_color(255, 0, 0)


@pytest.mark.parametrize(
    ("mode", "value", "image_format", "expected_color"),
    [
        ("CMYK", (0, 255, 255, 0), "JPEG", (255, 0, 0)),
        ("L", 128, "JPEG", (128, 128, 128)),
        ("I;16", 32768, "PNG", (128, 128, 128)),
        ("P", (0, 0, 255), "PNG", (0, 0, 255)),
        ("RGBA", (0, 0, 0, 0), "PNG", (255, 255, 255)),
        ("LA", (0, 0), "PNG", (255, 255, 255)),
        ("RGBA", (0, 0, 0, 0), "WEBP", (255, 255, 255)),
    ],
)
def test_keeps_the_visible_color_of_each_pixel_format(mode, value, image_format, expected_color):
    image = render_display(encode_image(Image.new(mode, (2100, 8), value), image_format))

    assert image.getpixel((4, 4)) == approximate_color(*expected_color)


@pytest.mark.filterwarnings("ignore::UserWarning")
@pytest.mark.parametrize("image_format", ACCEPTED_FORMATS)
@given(data=st.data())
def test_damaged_file_is_rendered_or_refused_as_an_image_error(image_format, data):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Phone", ExifTags.Base.XResolution: 72})
    content = bytearray(encode_image(create_marked_image(), image_format, exif=exif.tobytes()))
    changes = st.tuples(st.integers(0, len(content) - 1), st.integers(0, 255))
    for index, value in data.draw(st.lists(changes, min_size=1, max_size=5)):
        content[index] = value

    try:
        outcome = render_display(bytes(content)).format
    except ApiError as error:
        outcome = error.code

    assert outcome in ("JPEG", "image_corrupt", "image_unsupported", "image_too_large")
