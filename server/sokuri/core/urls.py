from django.urls import path

from sokuri.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
