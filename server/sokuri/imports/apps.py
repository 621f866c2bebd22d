from django.apps import AppConfig
from django.core.checks import register
from django.db.models.signals import pre_delete

from sokuri.imports.checks import check_speech_model, check_tesseract


class ImportsConfig(AppConfig):
    name = "sokuri.imports"

    def ready(self) -> None:
        register(check_speech_model)
        register(check_tesseract)

        # Importing models requires the app registry.
        from sokuri.imports.jobs import announce_recipe_deletion

        pre_delete.connect(announce_recipe_deletion, sender="recipes.Recipe")
