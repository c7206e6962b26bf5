from django.apps import AppConfig
from django.conf import settings
from django.db.models.signals import post_delete


class SyncConfig(AppConfig):
    name = "sync"

    def ready(self) -> None:
        from sync.live import close_account_sockets

        post_delete.connect(close_account_sockets, sender=settings.AUTH_USER_MODEL)
