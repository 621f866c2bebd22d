from django.urls import path

from sokuri.foods.views import LexiconView

urlpatterns = [path("foods/lexicon", LexiconView.as_view())]
