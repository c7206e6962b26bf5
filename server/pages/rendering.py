from collections.abc import Mapping
from http import HTTPStatus

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import translation
from django.utils.cache import add_never_cache_headers


def render_page(
    request: HttpRequest,
    template_name: str,
    *,
    context: Mapping[str, object] | None = None,
    language: str | None = None,
    status: HTTPStatus = HTTPStatus.OK,
) -> HttpResponse:
    """Render a page in `language`, which defaults to the request's `Accept-Language`."""
    with translation.override(language or translation.get_language_from_request(request)):
        response = render(request, template_name, context, status=status)
    add_never_cache_headers(response)
    return response
