from http import HTTPStatus

from django.core.signing import BadSignature
from django.http import HttpRequest, HttpResponse
from django.utils import timezone
from django.utils.translation import gettext_lazy
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods

from accounts.models import Preferences
from pages.rendering import render_page
from reminders.unsubscribe import parse_unsubscribe_token
from sync.services import disable_email_reminders

INVALID_LINK_NOTICE = {
    "title": gettext_lazy("This link doesn’t work"),
    "description": gettext_lazy(
        "Open the link in your latest reminder, or turn off email in Fukuro’s Settings."
    ),
}
UNSUBSCRIBED_NOTICE = {
    "title": gettext_lazy("Email reminders are off"),
    "description": gettext_lazy("You can turn them back on in Fukuro’s Settings at any time."),
}


# The signature authorizes the request, and a mail client's one-click POST has no CSRF token.
@csrf_exempt
@require_http_methods(["GET", "HEAD", "POST"])
def handle_unsubscribe(request: HttpRequest) -> HttpResponse:
    """Only POST unsubscribes, because mail scanners GET every link in a message."""
    try:
        user_id = parse_unsubscribe_token(request.GET.get("token", ""))
    except BadSignature:
        return render_page(
            request, "pages/notice.html", context=INVALID_LINK_NOTICE, status=HTTPStatus.NOT_FOUND
        )

    if request.method == "POST":
        disable_email_reminders(user_id=user_id, now=timezone.now())

    # A deleted account has no preferences, and receives no email either.
    preferences = Preferences.objects.filter(user_id=user_id).first()
    language = preferences.language if preferences else None
    if preferences and preferences.email_enabled:
        return render_page(request, "reminders/unsubscribe.html", language=language)
    return render_page(request, "pages/notice.html", context=UNSUBSCRIBED_NOTICE, language=language)
