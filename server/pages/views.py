"""The URLs that the shared layout of emails and pages refers to."""

from pathlib import Path

from django.http import Http404, HttpRequest, HttpResponse
from django.views.decorators.cache import cache_control
from django.views.decorators.http import require_safe

from pages.rendering import render_page

# The material type icons are Lucide's (ISC license), as in the app.
IMAGE_PATHS = {path.stem: path for path in Path(__file__).with_name("images").glob("*.png")}
IMAGE_MAX_AGE_SECONDS = 7 * 24 * 60 * 60
APP_URL = "fukuro://"


@require_safe
@cache_control(public=True, max_age=IMAGE_MAX_AGE_SECONDS)
def serve_image(request: HttpRequest, name: str) -> HttpResponse:
    if name not in IMAGE_PATHS:
        raise Http404
    return HttpResponse(IMAGE_PATHS[name].read_bytes(), content_type="image/png")


@require_safe
def open_app(request: HttpRequest) -> HttpResponse:
    """Forward to the app. Emails link here because mail clients remove custom-scheme links."""
    return render_page(request, "pages/open_app.html", context={"app_url": APP_URL})
