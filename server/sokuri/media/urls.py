from django.urls import path

from sokuri.media.views import MediaFileView, MediaUploadView

urlpatterns = [
    path("media", MediaUploadView.as_view()),
    path("media/<slug:key>", MediaFileView.as_view()),
]
