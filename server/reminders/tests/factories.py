from datetime import UTC, date, datetime
from uuid import uuid4

import factory

from accounts.tests.factories import UserFactory
from reminders.selectors import DueMaterial, DueTask, Reminder
from study.tests.factories import ReviewTaskFactory

# 19:00 on January 9 in Tokyo: the reminder time of `UserFactory`, and the day on which a task
# of `ReviewTaskFactory` is due.
REMINDER_AT = datetime(2027, 1, 9, 10, 0, tzinfo=UTC)


def create_subscribed_user(**overrides):
    """Create a user who receives reminders on both channels."""
    defaults = {
        "push_token": factory.Sequence(lambda index: f"ios:token-{index}"),
        "email": factory.Sequence(lambda index: f"learner-{index}@example.com"),
        "preferences__email_enabled": True,
    }
    return UserFactory(**(defaults | overrides))


def create_user_with_due_task(**overrides):
    user = create_subscribed_user(**overrides)
    ReviewTaskFactory(user=user)
    return user


def build_reminder(material_names, language="en"):
    """Build a reminder with one task for each item of `material_names`."""
    return Reminder(
        delivery_id=1,
        user_id=uuid4(),
        local_date=date(2027, 1, 9),
        language=language,
        recipient="learner@example.com",
        tasks=[
            DueTask(task_id, DueMaterial(material_names.index(name), name, "textbook"))
            for task_id, name in enumerate(material_names)
        ],
    )
