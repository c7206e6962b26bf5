"""The wording of a reminder, in its user's language."""

from django.utils import dateformat, translation
from django.utils.translation import gettext, ngettext, pgettext

from accounts.emails import render_email
from accounts.mailer import Email
from reminders.selectors import Reminder
from reminders.unsubscribe import build_unsubscribe_url

MAX_LISTED_MATERIALS = 3


def format_title(reminder: Reminder) -> str:
    count = len(reminder.tasks)
    with translation.override(reminder.language):
        title = ngettext("%(count)s review due today", "%(count)s reviews due today", count)
    return title % {"count": count}


def format_material_names(reminder: Reminder) -> str:
    names = [material.name for material, _task_count in reminder.count_tasks_by_material()]
    with translation.override(reminder.language):
        text = pgettext("list separator", ", ").join(names[:MAX_LISTED_MATERIALS])
        if len(names) > MAX_LISTED_MATERIALS:
            text = gettext("%(names)s and more") % {"names": text}
    return _join_lines(text)


def build_reminder_email(reminder: Reminder) -> Email:
    materials = [
        {"name": _join_lines(material.name), "type": material.type, "task_count": task_count}
        for material, task_count in reminder.count_tasks_by_material()
    ]
    unsubscribe_url = build_unsubscribe_url(reminder.user_id)
    with translation.override(reminder.language):
        return render_email(
            to=reminder.recipient,
            subject=format_title(reminder),
            template_name="reminders/reminder_email",
            context={
                "date": dateformat.format(reminder.local_date, pgettext("date format", "l, F j")),
                "materials": materials[:MAX_LISTED_MATERIALS],
                "unlisted_material_count": len(materials[MAX_LISTED_MATERIALS:]),
                "unsubscribe_url": unsubscribe_url,
            },
            # One-click unsubscribe, as RFC 8058 defines it.
            headers={
                "List-Unsubscribe": f"<{unsubscribe_url}>",
                "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
            },
        )


def _join_lines(text: str) -> str:
    return " ".join(text.splitlines())
