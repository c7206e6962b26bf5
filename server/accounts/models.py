import uuid
from datetime import time
from typing import ClassVar, Self

from django.contrib.postgres.fields import ArrayField
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.db.models import Q
from django.utils import timezone

SINGLETON_CLIENT_ID = "me"
DEFAULT_REMINDER_TIME = time(19, 0)
MAX_CLIENT_ID_LENGTH = 80
MAX_ITEM_ID_LENGTH = 64
MAX_PUSH_TOKEN_LENGTH = 1024
MIN_DAILY_GOAL_MINUTES = 5
MAX_DAILY_GOAL_MINUTES = 600


class User(models.Model):
    """An account. Its only credential is a bearer token, so it has no password."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # Null until an address is verified.
    email = models.EmailField(null=True, unique=True)
    code_requested_at = models.DateTimeField(null=True)
    push_token = models.CharField(max_length=MAX_PUSH_TOKEN_LENGTH, null=True, unique=True)
    next_reminder_at = models.DateTimeField(db_index=True)
    sync_epoch = models.UUIDField(default=uuid.uuid4)
    # The `version` of the account's most recent write.
    sync_version = models.PositiveBigIntegerField()
    created_at = models.DateTimeField(default=timezone.now)

    # Django REST framework's authentication and permission classes read these.
    is_active = True
    is_authenticated = True

    def take_sync_version(self) -> int:
        """Advance `sync_version` in memory, and return it. The row must be locked."""
        self.sync_version += 1
        return self.sync_version


class SyncedRecord(models.Model):
    """A record that the devices and the server each hold a copy of."""

    # Both composite indexes start with `user`, so it needs no index of its own.
    user = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    # The `id` in the API. It is unique within an account only.
    client_id = models.CharField(max_length=MAX_CLIENT_ID_LENGTH)
    version = models.PositiveBigIntegerField()
    # Set from the device's clock. It resolves conflicts and plays no part in cursors.
    updated_at = models.DateTimeField()
    deleted_at = models.DateTimeField(null=True)

    objects: ClassVar[models.Manager[Self]]

    class Meta:
        abstract = True
        constraints: ClassVar[list[models.BaseConstraint]] = [
            models.UniqueConstraint(fields=["user", "client_id"], name="%(class)s_client_id"),
        ]
        indexes = [models.Index(fields=["user", "version"], name="%(class)s_version")]


class Language(models.TextChoices):
    ENGLISH = "en"
    JAPANESE = "ja"


class Preferences(SyncedRecord):
    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="preferences")
    time_zone = models.CharField(max_length=64)
    reminder_time = models.TimeField(default=DEFAULT_REMINDER_TIME)
    push_enabled = models.BooleanField(default=True)
    email_enabled = models.BooleanField(default=False)
    language = models.CharField(max_length=2, choices=Language)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="preferences_language", condition=Q(language__in=Language.values)
            ),
            *SyncedRecord.Meta.constraints,
        ]


class Profile(SyncedRecord):
    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="profile")
    equipped_avatar_id = models.CharField(max_length=MAX_ITEM_ID_LENGTH, null=True)
    equipped_title_id = models.CharField(max_length=MAX_ITEM_ID_LENGTH, null=True)
    daily_goal_minutes = models.SmallIntegerField(default=30)
    exam_target = models.JSONField(null=True, encoder=DjangoJSONEncoder)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="profile_daily_goal_minutes",
                condition=Q(
                    daily_goal_minutes__range=(MIN_DAILY_GOAL_MINUTES, MAX_DAILY_GOAL_MINUTES)
                ),
            ),
            *SyncedRecord.Meta.constraints,
        ]


class EmailCode(models.Model):
    """The one-time code that an account requested last."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, primary_key=True)
    # An HMAC of the account id, the address and the code.
    digest = models.CharField(max_length=64)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()


class AddressQuota(models.Model):
    """When codes were sent to one address. It outlives the accounts that requested them."""

    address_digest = models.CharField(max_length=64, primary_key=True)
    request_times = ArrayField(models.DateTimeField(), default=list)
    expires_at = models.DateTimeField()


class DeletedToken(models.Model):
    """The SHA-256 digest of a deleted account's token, which tells its devices to erase."""

    digest = models.CharField(max_length=64, primary_key=True)
