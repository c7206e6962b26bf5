from django.urls import path

from reminders.views import handle_unsubscribe

urlpatterns = [path("unsubscribe", handle_unsubscribe, name="unsubscribe")]
