"""The Celery application: `celery --app config worker` and `celery --app config beat`."""

import os

from celery import Celery
from celery.schedules import crontab

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

app = Celery(
    "fukuro",
    beat_schedule={
        "dispatch-reminders": {
            "task": "reminders.tasks.dispatch_reminders",
            "schedule": crontab(minute="*"),
            # Keeps runs from accumulating while the workers are down. One run catches up.
            "options": {"expires": 60},
        },
        "purge-expired-codes": {
            "task": "accounts.tasks.purge_expired_codes",
            "schedule": crontab(minute=15),
        },
        "purge-deliveries": {
            "task": "reminders.tasks.purge_deliveries",
            "schedule": crontab(hour=18, minute=30),
        },
    },
    task_default_queue="default",
    # On a shared queue, a hung SMTP server would occupy the processes that send pushes.
    task_routes={"reminders.tasks.run_email_sender": {"queue": "email"}},
    # A busy worker reserves no task that an idle one could run. With prefetching, a worker also
    # exits when Redis restarts.
    worker_disable_prefetch=True,
)
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()
