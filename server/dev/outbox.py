"""`/dev/outbox` lists what the fakes have sent, oldest first."""

from typing import cast

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.views.decorators.http import require_GET

from accounts.mailer import get_mailer
from dev.fake_mailer import FakeMailer


@require_GET
def show_outbox(request: HttpRequest) -> HttpResponse:
    mailer = cast(FakeMailer, get_mailer())
    outbox = {
        "emails": [
            {"to": email.to, "subject": email.subject, "body": email.text_body}
            for email in mailer.emails
        ],
        "pushes": [],
    }
    if request.GET.get("format") == "json":
        return JsonResponse(outbox)
    return render(request, "dev/outbox.html", outbox)
