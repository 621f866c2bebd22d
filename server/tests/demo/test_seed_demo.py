from django.core.management import call_command

from sokuri.imports.models import ImportJob, ImportStatus
from sokuri.recipes.models import Recipe


def test_a_second_run_replaces_the_records(db):
    call_command("seed_demo")
    recipe_count = Recipe.objects.count()

    call_command("seed_demo")

    assert Recipe.objects.count() == recipe_count


def test_every_recipe_has_calories(db):
    call_command("seed_demo")

    assert min(Recipe.objects.values_list("kcal_total", flat=True)) > 0


def test_the_imports_cover_every_status(db):
    call_command("seed_demo")

    assert set(ImportJob.objects.values_list("status", flat=True)) == set(ImportStatus)


def test_another_account_receives_no_recipe(user):
    call_command("seed_demo")

    assert not Recipe.objects.filter(user=user).exists()
