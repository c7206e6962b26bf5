"""Runs the reminder job without Celery beat: every minute, and on request for one account."""

import logging
import time
from http import HTTPStatus
from threading import Lock, Thread

from django.db import connection
from rest_framework import serializers
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import User
from api.serializers import CamelCaseSerializer
from reminders.claims import claim_user_batch
from reminders.senders import send_email_reminders, send_push_reminders
from reminders.tasks import dispatch_reminders

logger = logging.getLogger(__name__)

RUN_INTERVAL_SECONDS = 60

# Serializes runs, so a request never returns while another run is still sending its reminder.
run_lock = Lock()


class DispatchRequestSerializer(CamelCaseSerializer):
    user_id = serializers.UUIDField()
    now = serializers.DateTimeField()


class DispatchView(APIView):
    authentication_classes = []
    permission_classes = []
    throttle_classes = []
    schema = None

    def post(self, request: Request) -> Response:
        """Run the job for the account `userId` as if the time were `now`."""
        body = DispatchRequestSerializer.parse(request.data)
        users = User.objects.filter(id=body["user_id"])
        if not users.exists():
            raise NotFound(f"No such account: userId={body['user_id']}")
        with run_lock:
            claim_user_batch(users=users, now=body["now"])
            send_push_reminders(now=body["now"])
            send_email_reminders(now=body["now"])
        return Response(status=HTTPStatus.NO_CONTENT)


def start_reminder_loop() -> None:
    Thread(target=_run_reminder_loop, daemon=True).start()


def _run_reminder_loop() -> None:
    while True:
        # Wakes at the start of each minute, as beat does.
        time.sleep(RUN_INTERVAL_SECONDS - time.time() % RUN_INTERVAL_SECONDS)
        try:
            with run_lock:
                dispatch_reminders()
        except Exception:
            logger.exception("Reminder run failed")
        finally:
            connection.close()
