from django.db import models
from rest_framework.exceptions import APIException, AuthenticationFailed


class ErrorCode(models.TextChoices):
    INVALID_REQUEST = "invalid_request"
    INVALID_CODE = "invalid_code"
    UNAUTHORIZED = "unauthorized"
    ACCOUNT_DELETED = "account_deleted"
    NOT_FOUND = "not_found"
    ACCOUNT_NOT_FOUND = "account_not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    NOT_ACCEPTABLE = "not_acceptable"
    CURSOR_INVALID = "cursor_invalid"
    EMAIL_IN_USE = "email_in_use"
    LENGTH_REQUIRED = "length_required"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type"
    RATE_LIMITED = "rate_limited"
    SERVER_ERROR = "server_error"
    DATABASE_UNAVAILABLE = "database_unavailable"
    MAIL_UNAVAILABLE = "mail_unavailable"


class InvalidCodeError(APIException):
    status_code = 400
    default_code = ErrorCode.INVALID_CODE
    default_detail = "The code is wrong or has expired."


class AccountDeletedError(AuthenticationFailed):
    default_code = ErrorCode.ACCOUNT_DELETED
    default_detail = "The account of this token was deleted."


class AccountNotFoundError(APIException):
    status_code = 404
    default_code = ErrorCode.ACCOUNT_NOT_FOUND
    default_detail = "No account is linked to this email address."


class CursorInvalidError(APIException):
    status_code = 409
    default_code = ErrorCode.CURSOR_INVALID
    default_detail = "`since` is not a cursor of this account. Upload every record with since=null."


class EmailInUseError(APIException):
    status_code = 409
    default_code = ErrorCode.EMAIL_IN_USE
    default_detail = "This email address is linked to another account."


class LengthRequiredError(APIException):
    status_code = 411
    default_code = ErrorCode.LENGTH_REQUIRED
    default_detail = "A request body needs a Content-Length header."


class PayloadTooLargeError(APIException):
    status_code = 413
    default_code = ErrorCode.PAYLOAD_TOO_LARGE


class DatabaseUnavailableError(APIException):
    status_code = 503
    default_code = ErrorCode.DATABASE_UNAVAILABLE
    default_detail = "The database is unavailable."


class MailUnavailableError(APIException):
    status_code = 503
    default_code = ErrorCode.MAIL_UNAVAILABLE
    default_detail = "The email could not be sent."
