from django.apps import AppConfig
from django.db.models.signals import post_save


class FeedConfig(AppConfig):
    name = "sokuri.feed"

    def ready(self) -> None:
        from sokuri.feed.publishing import update_post

        post_save.connect(update_post, sender="diary.DiaryEntry")
