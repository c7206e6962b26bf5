import time_machine

from reminders.tasks import dispatch_reminders


def dispatch_at(now):
    """Run the reminder job. The development settings run its sender tasks eagerly."""
    with time_machine.travel(now, tick=False):
        dispatch_reminders()
