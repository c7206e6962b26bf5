from asgiref.typing import ASGIReceiveCallable, ASGISendCallable, HTTPScope
from django.conf import settings
from django.core.handlers.asgi import ASGIHandler
from django.utils.http import parse_header_parameters
from rest_framework.exceptions import APIException, UnsupportedMediaType

from api.error_handlers import create_error_response
from api.errors import LengthRequiredError, PayloadTooLargeError


class BodyLimitMiddleware:
    """Refuses a chunked, oversized or mislabeled request body before it is read.

    Under ASGI, Django buffers a body of any size first, and Django REST framework treats a body
    without Content-Length as empty.
    """

    def __init__(self, handler: ASGIHandler) -> None:
        self.handler = handler

    async def __call__(
        self, scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        if error := _get_body_error(dict(scope["headers"])):
            await self.handler.send_response(create_error_response(error), send)
        else:
            await self.handler(scope, receive, send)


def _get_body_error(headers: dict[bytes, bytes]) -> APIException | None:
    if b"transfer-encoding" in headers:
        return LengthRequiredError()
    max_byte_count = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
    if int(headers.get(b"content-length", 0)) > max_byte_count:
        return PayloadTooLargeError(f"The request body exceeds {max_byte_count} bytes.")
    content_type = headers.get(b"content-type", b"").decode("latin-1")
    try:
        # Django parses this header outside its own error handling.
        parse_header_parameters(content_type)
    except (LookupError, ValueError):
        return UnsupportedMediaType(content_type)
    return None
