from django.apps import AppConfig
from django.db.models.signals import pre_save


class ModerationConfig(AppConfig):
    name = "sokuri.moderation"

    def ready(self) -> None:
        from sokuri.moderation.cases import restore_hidden_flag

        pre_save.connect(restore_hidden_flag, sender="diary.DiaryEntry")
