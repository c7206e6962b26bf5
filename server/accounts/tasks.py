from celery import shared_task
from django.utils import timezone

from accounts.codes import delete_expired_codes_and_quotas


@shared_task
def purge_expired_codes() -> None:
    delete_expired_codes_and_quotas(now=timezone.now())
