from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from dev.samples.cards import (
    Card,
    draw_dark_screenshot,
    draw_list,
    draw_table,
    draw_two_columns,
    photograph_page,
)
from dev.samples.drawing import encode_jpeg
from sokuri.imports.checks import check_tesseract
from sokuri.imports.recognition.corrections import correct_text, restore_step_numbers
from sokuri.imports.recognition.passes import list_doubtful_phrases, restore_latin_units
from sokuri.imports.recognition.photos import read_photo_text
from sokuri.imports.recognition.spelling import correct_english_words
from sokuri.imports.recognition.tesseract import Reading
from sokuri.media.images import store_image
from sokuri.media.processing import decode_image

CARD = Card(
    "두부조림",
    [("두부", "1모"), ("돼지고기", "200g"), ("양파", "1/2개"), ("간장", "2큰술"), ("우유", "500ml")],
    ["팬에 기름을 두르고 고기를 볶아요.", "양념을 넣고 10분 끓여요."],
)
EXPECTED_LINES = [CARD.title, "재료", *CARD.ingredient_lines, "만드는 법", *CARD.step_lines]


def read_lines(photo):
    return [line for line in read_photo_text(photo).text.splitlines() if line]


@pytest.mark.parametrize("draw_page", [draw_list, draw_two_columns, draw_table])
def test_each_layout_is_read_in_order(draw_page):
    assert read_lines(draw_page(CARD)) == EXPECTED_LINES


def test_light_text_below_a_picture_is_read():
    assert read_lines(draw_dark_screenshot(CARD))[-len(EXPECTED_LINES) :] == EXPECTED_LINES


@pytest.mark.parametrize("angle", [-8, 93, 184])
def test_a_tilted_and_shaded_photo_is_read_at_any_angle(angle):
    photo = decode_image(BytesIO(photograph_page(draw_list(CARD), angle)))

    assert set(CARD.ingredient_lines) <= set(read_lines(photo))


def test_fraction_glyphs_are_read_as_figures():
    card = Card("반죽", [("우유", "¾컵"), ("설탕", "1½큰술"), ("카카오", "70%")], [])

    assert read_lines(draw_list(card))[2:5] == ["우유 3/4컵", "설탕 1 1/2큰술", "카카오 70%"]


@pytest.mark.parametrize("size", [(1, 1), (40, 60), (2048, 1)])
def test_a_blank_image_of_any_size_has_no_text(size):
    assert read_lines(Image.new("RGB", size, "white")) == []


def test_a_photo_with_an_exif_orientation_becomes_a_recipe(import_recipe, user):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    file = BytesIO()
    draw_list(CARD).rotate(90, expand=True).save(file, "JPEG", exif=exif)
    photo = store_image(user.id, file)

    recipe = import_recipe(photoKey=photo.key)

    assert (recipe.title, recipe.platform, recipe.thumbnail, len(recipe.steps)) == ("두부조림", "photo", photo, 2)
    assert [row["amount"] for row in recipe.ingredients] == [1, 200, 0.5, 2, 500]


def test_a_number_without_a_unit_is_marked_for_review_and_not_counted(import_recipe, user):
    card = Card(CARD.title, [("두부", "1모"), ("돼지고기", "2009")], CARD.steps)
    photo = store_image(user.id, BytesIO(encode_jpeg(draw_list(card))))

    pork = import_recipe(photoKey=photo.key).ingredients[1]

    assert (pork["needs_review"], pork["original_text"], pork["kcal"]) == (True, "돼지고기 2009", None)


def test_a_photo_goes_to_the_media_queue(owner_client, user, run_tasks, enqueued_tasks):
    photo = store_image(user.id, BytesIO(encode_jpeg(Image.new("RGB", (40, 60)))))

    with run_tasks():
        owner_client.post("/imports", {"id": uuid4(), "photoKey": photo.key})

    assert enqueued_tasks == [("run_import", "media")]


@pytest.mark.parametrize(
    ("korean_text", "english_text", "expected"),
    [
        ("돼지고기 2009", "SHA7| 200g", "돼지고기 200g"),
        ("간장 17, 설탕 17", "ZH 1T, MEt 1t", "간장 1T, 설탕 1t"),
        ("물 5001", "= 500ml", "물 500ml"),
        ("두부 1모(3009)", "FH 12(300g)", "두부 1모(300g)"),
        ("양파 1개", "Sm 1t", "양파 1개"),
        ("소금 1/2큰술", "Aa 2t", "소금 1/2큰술"),
    ],
)
def test_the_english_pass_restores_only_latin_units(korean_text, english_text, expected):
    assert restore_latin_units(korean_text, english_text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("물이 끊으면 압게 채 써요", "물이 끓으면 얇게 채 썰어요"),
        ("고촛가루 2순가락", "고춧가루 2숟가락"),
        ("뚜펑을 덮어요", "뚜껑을 덮어요"),
        ("물 500m!", "물 500ml"),
        ("된장 ..... 2큰술", "된장 2큰술"),
        ("l onion and 1 Ib beef", "1 onion and 1 lb beef"),
    ],
)
def test_systematic_misreadings_are_corrected(text, expected):
    assert correct_text(text) == expected


@pytest.mark.parametrize(
    "text", ["올리브유를 써요", "순두부 1봉", "굴은 씻어 둬요", "1순위", "면을 끊지 마세요", "I like it"]
)
def test_correct_words_are_not_changed(text):
    assert correct_text(text) == text


def test_circled_step_numbers_are_restored_in_order():
    assert (
        restore_step_numbers("@cook\n@ 두부를 썰어요\n© 간장을 넣어요") == "@cook\n1. 두부를 썰어요\n2. 간장을 넣어요"
    )


def test_worn_english_food_words_are_corrected():
    assert correct_english_words("1 eup mushreem and one enien") == "1 cup mushroom and one onion"


def test_worn_common_english_words_are_corrected():
    assert correct_english_words("Plaee tegether") == "Place together"


def test_rare_english_words_are_not_changed():
    assert correct_english_words("Sear, then deglaze") == "Sear, then deglaze"


@pytest.mark.parametrize(("confidences", "expected_count"), [([95, 95, 40], 1), ([95, 40, 40], 3)])
def test_every_number_is_doubtful_where_most_are(confidences, expected_count):
    readings = [Reading(f"{index} eggs", 90, confidence) for index, confidence in enumerate(confidences)]

    assert len(list_doubtful_phrases(readings)) == expected_count


def test_the_system_check_reports_missing_tesseract(monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    assert [message.id for message in check_tesseract()] == ["imports.W001"]
