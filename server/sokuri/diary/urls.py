from django.urls import path

from sokuri.diary.views import DiaryPhotoView

urlpatterns = [path("diary-entries/<uuid:entry_id>/photo", DiaryPhotoView.as_view())]
