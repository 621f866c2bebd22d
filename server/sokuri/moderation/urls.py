from django.urls import path

from sokuri.moderation.views import ReportView

urlpatterns = [path("entries/<uuid:entry_id>/report", ReportView.as_view())]
