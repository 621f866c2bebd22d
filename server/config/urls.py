from django.urls import include, path

urlpatterns = [
    path("", include("sokuri.accounts.urls")),
    path("", include("sokuri.core.urls")),
    path("", include("sokuri.diary.urls")),
    path("", include("sokuri.feed.urls")),
    path("", include("sokuri.foods.urls")),
    path("", include("sokuri.imports.urls")),
    path("", include("sokuri.media.urls")),
    path("", include("sokuri.moderation.urls")),
    path("", include("sokuri.products.urls")),
    path("", include("sokuri.sync.urls")),
]

handler404 = "sokuri.core.views.handle_not_found"
handler500 = "sokuri.core.views.handle_server_error"
