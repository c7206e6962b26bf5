"""Reads who receives a reminder and what it lists."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q

from accounts.models import User
from reminders.models import Channel, ReminderDelivery
from study.models import ReviewStatus, ReviewTask

# A task that is still pending on the seventh day after its due date counts as skipped.
MAX_OVERDUE_PERIOD = timedelta(days=6)


class DueMaterial(NamedTuple):
    id: int
    name: str
    type: str


class DueTask(NamedTuple):
    id: int
    material: DueMaterial


@dataclass(frozen=True, kw_only=True)
class Reminder:
    """The content of a delivery as plain data, which a thread can read without the database."""

    delivery_id: int
    user_id: UUID
    local_date: date
    language: str
    # A push token or an email address.
    recipient: str
    tasks: list[DueTask]

    def count_tasks_by_material(self) -> list[tuple[DueMaterial, int]]:
        """Return each material with its task count, ordered by count (descending) and name."""
        task_counts = Counter(task.material for task in self.tasks)
        return sorted(task_counts.items(), key=lambda item: (-item[1], item[0].name))


def get_recipient(*, user: User, channel: str) -> str | None:
    """Return the user's address on `channel`, or None if it is missing or the channel is off."""
    if channel == Channel.PUSH:
        return user.push_token if user.preferences.push_enabled else None
    return user.email if user.preferences.email_enabled else None


def load_reminders(deliveries: Sequence[ReminderDelivery]) -> list[Reminder]:
    """Return a reminder for each delivery that still has a recipient and a due task."""
    tasks_by_user_id = _load_due_tasks(deliveries)
    reminders = []
    for delivery in deliveries:
        recipient = get_recipient(user=delivery.user, channel=delivery.channel)
        tasks = tasks_by_user_id.get(delivery.user_id)
        if recipient and tasks:
            reminders.append(
                Reminder(
                    delivery_id=delivery.id,
                    user_id=delivery.user_id,
                    local_date=delivery.local_date,
                    language=delivery.user.preferences.language,
                    recipient=recipient,
                    tasks=tasks,
                )
            )
    return reminders


def _load_due_tasks(deliveries: Sequence[ReminderDelivery]) -> dict[UUID, list[DueTask]]:
    user_ids_by_date = defaultdict(list)
    for delivery in deliveries:
        user_ids_by_date[delivery.local_date].append(delivery.user_id)

    is_due = Q(pk__in=[])
    for local_date, user_ids in user_ids_by_date.items():
        due_date_range = (local_date - MAX_OVERDUE_PERIOD, local_date)
        is_due |= Q(user_id__in=user_ids, due_date__range=due_date_range)

    rows = ReviewTask.objects.filter(
        is_due, status=ReviewStatus.PENDING, deleted_at=None, session__deleted_at=None
    ).values_list(
        "user_id", "id", "session__material", "session__material__name", "session__material__type"
    )
    tasks_by_user_id = defaultdict(list)
    for user_id, task_id, material_id, material_name, material_type in rows:
        material = DueMaterial(material_id, material_name, material_type)
        tasks_by_user_id[user_id].append(DueTask(task_id, material))
    return tasks_by_user_id
