from django.urls import path

from sokuri.products.views import AlternativesView

urlpatterns = [path("products/alternatives", AlternativesView.as_view())]
