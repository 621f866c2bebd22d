import factory

from sokuri.imports.models import ImportJob
from sokuri.recipes.models import Platform
from tests.factories import UserFactory
from tests.imports.posts import RECIPE


class ImportJobFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ImportJob

    class Params:
        failed = factory.Trait(status="failed", error="no_recipe")

    user = factory.SubFactory(UserFactory)
    platform = Platform.TEXT
    text = RECIPE
