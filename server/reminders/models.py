from django.db import models
from django.db.models import Q

from accounts.models import User


class Channel(models.TextChoices):
    PUSH = "push"
    EMAIL = "email"


class DeliveryStatus(models.TextChoices):
    PENDING = "pending"
    # Committed before the send. A row that a crash leaves in this status is never sent again.
    SENDING = "sending"
    SENT = "sent"
    FAILED = "failed"
    EXPIRED = "expired"


class ReminderDelivery(models.Model):
    """One user's reminder for one day on one channel. The pending rows are the send queue."""

    # The unique constraint's index starts with `user`.
    user = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    local_date = models.DateField()
    channel = models.CharField(max_length=16, choices=Channel)
    status = models.CharField(max_length=16, choices=DeliveryStatus, default=DeliveryStatus.PENDING)
    next_attempt_at = models.DateTimeField()
    # The first midnight after the reminder time, in the user's time zone.
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="reminderdelivery_once_per_day", fields=["user", "local_date", "channel"]
            ),
            models.CheckConstraint(
                name="reminderdelivery_channel", condition=Q(channel__in=Channel.values)
            ),
            models.CheckConstraint(
                name="reminderdelivery_status", condition=Q(status__in=DeliveryStatus.values)
            ),
        ]
        indexes = [
            models.Index(
                name="reminderdelivery_pending",
                fields=["channel", "next_attempt_at"],
                condition=Q(status=DeliveryStatus.PENDING),
            ),
        ]
