from django.apps import AppConfig
from django.core.checks import register

from sokuri.imports.checks import check_speech_model, check_tesseract


class ImportsConfig(AppConfig):
    name = "sokuri.imports"

    def ready(self) -> None:
        register(check_speech_model)
        register(check_tesseract)
