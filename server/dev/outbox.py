"""`/dev/outbox` lists what the fakes have sent."""

from dataclasses import asdict
from typing import cast

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.views.decorators.http import require_GET

from accounts.mailer import get_mailer
from dev.fake_mailer import FakeMailer
from dev.fake_push_service import FakePushService
from reminders.push import get_push_service


@require_GET
def show_outbox(request: HttpRequest) -> HttpResponse:
    mailer = cast(FakeMailer, get_mailer())
    push_service = cast(FakePushService, get_push_service())
    outbox = {
        "emails": [
            {"to": email.to, "subject": email.subject, "body": email.text_body}
            for email in mailer.emails
        ],
        "pushes": [asdict(push) for push in push_service.pushes],
    }
    if request.GET.get("format") == "json":
        return JsonResponse(outbox)
    return render(request, "dev/outbox.html", outbox)
