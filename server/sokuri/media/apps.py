from django.apps import AppConfig
from django.db.models.signals import post_delete


class MediaConfig(AppConfig):
    name = "sokuri.media"

    def ready(self) -> None:
        from sokuri.media.images import delete_image_files

        post_delete.connect(delete_image_files, sender=self.get_model("MediaFile"))
