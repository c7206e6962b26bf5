from django.urls import path

from config import urls as production_urls
from dev.outbox import show_outbox
from dev.reminder_job import DispatchView

urlpatterns = [
    *production_urls.urlpatterns,
    path("dev/outbox", show_outbox),
    path("dev/reminders/dispatch", DispatchView.as_view()),
]

handler400 = production_urls.handler400
handler404 = production_urls.handler404
handler500 = production_urls.handler500
