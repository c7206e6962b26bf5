from datetime import datetime

from celery import shared_task
from django.conf import settings
from django.utils import timezone

from reminders.claims import claim_due_reminders
from reminders.deliveries import delete_old_deliveries, expire_deliveries
from reminders.senders import send_email_reminders, send_push_reminders

# Sender tasks carry no row ids and each run enqueues new ones, so an expired task loses nothing.
SENDER_EXPIRY_SECONDS = 60


@shared_task
def dispatch_reminders() -> None:
    now = timezone.now()
    expire_deliveries(now=now)
    claim_due_reminders(now=now)
    for _ in range(settings.PUSH_SENDER_COUNT):
        run_push_sender.delay(now)
    for _ in range(settings.EMAIL_SENDER_COUNT):
        run_email_sender.delay(now)


@shared_task(expires=SENDER_EXPIRY_SECONDS)
def run_push_sender(now: datetime) -> None:
    send_push_reminders(now=now)


@shared_task(expires=SENDER_EXPIRY_SECONDS)
def run_email_sender(now: datetime) -> None:
    send_email_reminders(now=now)


@shared_task
def purge_deliveries() -> None:
    delete_old_deliveries(now=timezone.now())
