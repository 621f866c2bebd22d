import unicodedata

import pytest

from dev.replay import ReplayTransport
from dev.samples.catalog import SAMPLES
from dev.samples.platforms import Post, build_youtube_routes
from sokuri.extraction.ingredient import ExtractedIngredient
from sokuri.extraction.recipe import ExtractedRecipe
from sokuri.imports.drafts import build_recipe, flag_doubtful_amounts
from sokuri.imports.links import find_link
from sokuri.imports.models import ImportJob
from sokuri.recipes.serializers import RecipeSerializer
from tests.imports.posts import INGREDIENTS, RECIPE, SPOKEN_STEPS, STEPS, YOUTUBE_URL, create_jpeg


@pytest.fixture
def published_statuses(monkeypatch):
    """The job's status at each published change, without repeats."""
    statuses = {}
    for module_name in ("jobs", "attempts"):
        monkeypatch.setattr(
            f"sokuri.imports.{module_name}.publish_change",
            lambda user_id, topic: statuses.setdefault(ImportJob.objects.get(user=user_id).status),
        )
    return statuses.keys()


def test_each_state_of_a_video_import_is_published(import_source, network, published_statuses):
    network.routes.update(build_youtube_routes(Post(description=INGREDIENTS, subtitle_lines=SPOKEN_STEPS)))

    import_source(url=YOUTUBE_URL)

    assert list(published_statuses) == ["queued", "fetching", "transcribing", "extracting", "done"]


def test_a_failure_is_published(import_source, published_statuses):
    import_source(text="오늘 날씨가 좋네요")

    assert list(published_statuses) == ["queued", "fetching", "extracting", "failed"]


def test_an_imported_recipe_has_nutrition(import_recipe):
    recipe = import_recipe(text=RECIPE)

    assert [ingredient["food_id"] is not None for ingredient in recipe.ingredients] == [True, True]
    assert 150 < recipe.kcal_total < 450


def test_a_korean_caption_stays_korean_for_an_english_client(owner_client, import_recipe):
    owner_client.defaults["HTTP_ACCEPT_LANGUAGE"] = "en"

    assert import_recipe(text=RECIPE).ingredients[0]["name"] == "두부"


def test_decomposed_text_with_crlf_gives_the_same_recipe(import_recipe):
    pasted_text = unicodedata.normalize("NFD", RECIPE).replace("\n", "\u200b\r\n")

    assert import_recipe(text=pasted_text).ingredients == import_recipe(text=RECIPE).ingredients


def test_unstated_servings_are_marked_as_estimated(import_recipe):
    assert import_recipe(text=RECIPE.replace(" (3인분)", "")).is_servings_estimated


def test_an_untitled_recipe_is_named_after_its_first_ingredient(import_recipe):
    assert import_recipe(text=f"{INGREDIENTS}\n\n{STEPS}").title == "두부"


def test_a_partial_result_fails_and_keeps_all_that_was_found(import_source):
    job = import_source(text=f"두부조림\n\n{INGREDIENTS}")

    draft = job["draft"]
    assert (job["error"], draft["title"], draft["servings"], draft["steps"]) == ("no_recipe", "두부조림", 3, [])
    assert [(row["name"], row["amount"]) for row in draft["ingredients"]] == [("두부", 1), ("간장", 2)]


def test_pasted_text_takes_over_the_blocked_jobs_source(import_source, import_recipe, network):
    post = Post(title="두부조림", create_thumbnail=create_jpeg)
    network.routes.update(build_youtube_routes(post, refusal_reason="you’re not a bot"))
    blocked_job = import_source(url=YOUTUBE_URL)

    recipe = import_recipe(text=f"{INGREDIENTS}\n\n{STEPS}", failedJobId=blocked_job["id"])

    assert (recipe.platform, recipe.title, recipe.source_url) == ("text", "두부조림", YOUTUBE_URL)
    assert recipe.thumbnail.key == blocked_job["thumbnailKey"]


def test_characters_that_postgresql_refuses_are_dropped(import_recipe, network):
    network.routes.update(build_youtube_routes(Post(title="두부\x00조림\ud83d", description=RECIPE + "\ud83d\x00")))

    assert import_recipe(url=YOUTUBE_URL).title == "두부조림"


def test_an_oversized_result_is_fitted_so_that_the_app_can_push_it_back(user):
    text = "가" * 3000
    ingredient = ExtractedIngredient(text, 1e9, 1e10, unit=text, group=text, note=text, original_text=text)
    job = ImportJob(user=user, platform="shortVideoA", source_url=YOUTUBE_URL)

    recipe = build_recipe(job, ExtractedRecipe(text, 50, [ingredient] * 150, [text] * 80))

    serializer = RecipeSerializer(data=RecipeSerializer(recipe).data, context={"user": user})
    assert serializer.is_valid(), serializer.errors


def test_only_amounts_from_doubtful_phrases_are_flagged():
    ingredients = [ExtractedIngredient("간장", 1, original_text=text) for text in ("간장 1큰술", "간장 1T", "간장 1컵")]

    flagged = flag_doubtful_amounts(ExtractedRecipe("", None, ingredients, []), ["설탕 2큰술, 간장 1큰술", "1T"])

    assert [ingredient.needs_review for ingredient in flagged.ingredients] == [True, True, False]


@pytest.mark.parametrize(
    ("sample", "expected_error"),
    list(zip(SAMPLES, [None, None, None, None, "no_recipe", "source_blocked"], strict=True)),
    ids=[sample.label for sample in SAMPLES],
)
def test_each_development_sample_ends_as_labelled(import_source, network, sample, expected_error):
    network.routes.update(ReplayTransport(find_link(sample.url).url).routes)

    job = import_source(url=sample.url)

    assert job["error"] == expected_error
    assert job["title"]
    assert job["thumbnailKey"]
