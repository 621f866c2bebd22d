from django.urls import path

from sokuri.moderation.staff.site import staff_site
from sokuri.moderation.views import ReportView

urlpatterns = [
    path("entries/<uuid:entry_id>/report", ReportView.as_view()),
    path("staff/", staff_site.urls),
]
