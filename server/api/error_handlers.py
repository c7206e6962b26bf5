"""Turns every error into a JSON body of the form `{code, detail, fields?}`."""

import logging
from collections.abc import Iterator
from typing import Any

from django.db import OperationalError
from django.http import HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

from api.errors import DatabaseUnavailableError, ErrorCode
from api.serializers import JsonObject

logger = logging.getLogger(__name__)

# For the framework's own exceptions, whose `default_code` is not an `ErrorCode`.
ERROR_CODE_BY_STATUS = {
    400: ErrorCode.INVALID_REQUEST,
    401: ErrorCode.UNAUTHORIZED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    406: ErrorCode.NOT_ACCEPTABLE,
    415: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
    429: ErrorCode.RATE_LIMITED,
    500: ErrorCode.SERVER_ERROR,
}


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    api_error = _convert_to_api_exception(error)
    if api_error is None:
        return None
    response = exception_handler(api_error, context)
    if response is not None:
        response.data = _build_error_body(api_error)
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return create_error_response(exceptions.ParseError())


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return create_error_response(exceptions.NotFound())


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return create_error_response(exceptions.APIException())


def create_error_response(error: exceptions.APIException) -> JsonResponse:
    return JsonResponse(_build_error_body(error), status=error.status_code)


def _convert_to_api_exception(error: Exception) -> exceptions.APIException | None:
    match error:
        case exceptions.APIException():
            return error
        case RecursionError():
            # Raised by the JSON parser, or by a field that converts a nested value to text.
            return exceptions.ParseError("The JSON body is nested too deeply.")
        case OperationalError():
            logger.error("The database is unavailable: error=%r", error)
            return DatabaseUnavailableError()
        case _:
            return None


def _build_error_body(error: exceptions.APIException) -> JsonObject:
    code = error.default_code
    if not isinstance(code, ErrorCode):
        code = ERROR_CODE_BY_STATUS[error.status_code]
    if not isinstance(error.detail, dict):
        return {"code": code, "detail": " ".join(_flatten_messages(error.detail))}
    fields = {str(name): list(_flatten_messages(detail)) for name, detail in error.detail.items()}
    return {"code": code, "detail": f"Invalid fields: {', '.join(fields)}.", "fields": fields}


def _flatten_messages(detail: object) -> Iterator[str]:
    if isinstance(detail, dict):
        detail = list(detail.values())
    if isinstance(detail, list):
        for item in detail:
            yield from _flatten_messages(item)
    else:
        yield str(detail)
