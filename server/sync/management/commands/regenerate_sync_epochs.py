from django.contrib.postgres.functions import RandomUUID
from django.core.management.base import BaseCommand

from accounts.models import User


class Command(BaseCommand):
    help = (
        "Invalidate every sync cursor, so that devices upload what a restored backup lacks. "
        "Run it after restoring the database and before starting the server."
    )

    def handle(self, *args: object, **options: object) -> None:
        account_count = User.objects.update(sync_epoch=RandomUUID())
        self.stdout.write(f"Regenerated the sync epochs: account_count={account_count}")
