from django.urls import path

from sokuri.feed import views

urlpatterns = [
    path("feed", views.FeedView.as_view()),
    path("entries/<uuid:entry_id>/like", views.LikeView.as_view()),
    path("entries/<uuid:entry_id>/recipe", views.SharedRecipeView.as_view()),
    path("entries/<uuid:entry_id>/recipe/copy", views.SharedRecipeCopyView.as_view()),
    path("recipes/<uuid:recipe_id>/reviews", views.ReviewListView.as_view()),
    path("me/likes", views.LikedPostListView.as_view()),
    path("me/likes/count", views.LikedPostCountView.as_view()),
    path("me/blocks", views.BlockListView.as_view()),
    path("me/blocks/<uuid:author_id>", views.BlockView.as_view()),
]
