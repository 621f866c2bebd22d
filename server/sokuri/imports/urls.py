from django.urls import path

from sokuri.imports.views import ImportListView, ImportView, RetryImportView

urlpatterns = [
    path("imports", ImportListView.as_view()),
    path("imports/<uuid:id>", ImportView.as_view()),
    path("imports/<uuid:id>/retry", RetryImportView.as_view()),
]
