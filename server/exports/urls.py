from django.urls import path

from exports.views import ExportView, download_export

urlpatterns = [
    path("exports", ExportView.as_view()),
    path("exports/download", download_export, name="download-export"),
]
