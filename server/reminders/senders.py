"""Sends the pending deliveries. Any number of senders can run concurrently."""

import logging
import time
from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from functools import partial

from accounts.mailer import Mailer, TemporaryMailError, get_mailer
from reminders.deliveries import Outcome, claim_deliveries, delete_empty_deliveries, record_outcomes
from reminders.messages import build_reminder_email, format_material_names, format_title
from reminders.models import Channel
from reminders.push import PushService, TemporaryPushError, UnregisteredTokenError, get_push_service
from reminders.selectors import Reminder, load_reminders

logger = logging.getLogger(__name__)

# Also the number of concurrent connections, and the most reminders that a crashed sender loses.
# A batch shares its queries, which cost more CPU than a send does.
BATCH_SIZE_BY_CHANNEL = {Channel.PUSH: 20, Channel.EMAIL: 8}
# A sender frees its worker before the next run, whose senders continue with a current `now`.
SENDER_TIME_LIMIT_SECONDS = 55


def send_push_reminders(*, now: datetime) -> None:
    _send_reminders(partial(_send_push, get_push_service()), channel=Channel.PUSH, now=now)


def send_email_reminders(*, now: datetime) -> None:
    _send_reminders(partial(_send_email, get_mailer()), channel=Channel.EMAIL, now=now)


def _send_reminders(
    send_reminder: Callable[[Reminder], Outcome], *, channel: Channel, now: datetime
) -> None:
    batch_size = BATCH_SIZE_BY_CHANNEL[channel]
    with ThreadPoolExecutor(max_workers=batch_size) as executor:
        for reminders in _claim_batches(channel=channel, batch_size=batch_size, now=now):
            outcomes = list(executor.map(send_reminder, reminders))
            record_outcomes(channel=channel, reminders=reminders, outcomes=outcomes, now=now)


def _claim_batches(*, channel: Channel, batch_size: int, now: datetime) -> Iterator[list[Reminder]]:
    deadline = time.monotonic() + SENDER_TIME_LIMIT_SECONDS
    while time.monotonic() < deadline:
        deliveries = claim_deliveries(channel=channel, limit=batch_size, now=now)
        if not deliveries:
            return
        reminders = load_reminders(deliveries)
        delete_empty_deliveries(deliveries=deliveries, reminders=reminders)
        yield reminders


def _send_push(push_service: PushService, reminder: Reminder) -> Outcome:
    try:
        push_service.send(
            token=reminder.recipient,
            title=format_title(reminder),
            body=format_material_names(reminder),
        )
    except UnregisteredTokenError:
        return Outcome.TOKEN_UNREGISTERED
    except TemporaryPushError as error:
        logger.warning("Push deferred: delivery_id=%s error=%s", reminder.delivery_id, error)
        return Outcome.RETRYABLE
    except Exception:
        # One user's failure must not stop the batch.
        logger.exception("Push failed: delivery_id=%s", reminder.delivery_id)
        return Outcome.FAILED
    return Outcome.SENT


def _send_email(mailer: Mailer, reminder: Reminder) -> Outcome:
    try:
        mailer.send(build_reminder_email(reminder))
    except TemporaryMailError as error:
        logger.warning("Email deferred: delivery_id=%s error=%s", reminder.delivery_id, error)
        return Outcome.RETRYABLE
    except Exception:
        logger.exception("Email failed: delivery_id=%s", reminder.delivery_id)
        return Outcome.FAILED
    return Outcome.SENT
