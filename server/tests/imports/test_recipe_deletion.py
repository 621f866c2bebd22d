from unittest.mock import patch

from sokuri.imports.models import ImportJob
from tests.factories import RecipeFactory


def test_deleting_an_imported_recipe_announces_the_import_list(user):
    recipe = RecipeFactory(user=user)
    ImportJob.objects.create(user=user, platform="text", status="done", recipe=recipe)

    with patch("sokuri.imports.jobs.publish_change") as publish_change:
        recipe.delete()

    publish_change.assert_called_once_with(user.id, "imports")
