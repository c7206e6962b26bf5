"""One-time codes, which prove that the caller can read an email address."""

import logging
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from uuid import UUID

from django.db import IntegrityError, connection, transaction
from django.db.models import F
from django.utils.crypto import salted_hmac

from accounts.code_limits import release_code_request, reserve_code_request
from accounts.emails import build_code_email
from accounts.mailer import MailError, get_mailer
from accounts.models import AddressQuota, EmailCode, User
from accounts.services import lock_user
from api.errors import AccountNotFoundError, EmailInUseError, InvalidCodeError, MailUnavailableError

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPT_COUNT = 5


def send_code(*, user_id: UUID, email: str, now: datetime) -> None:
    """Email a new code, which replaces the account's previous one."""
    with transaction.atomic():
        user = lock_user(user_id)
        language = user.preferences.language
        reserve_code_request(user=user, email=email, now=now)

    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    message = build_code_email(
        to=email, code=code, language=language, lifetime_minutes=CODE_LIFETIME_MINUTES
    )
    _release_database_connection()
    try:
        get_mailer().send(message)
    except MailError as error:
        logger.error("Sending a code failed: user_id=%s error=%s", user_id, error)
        with transaction.atomic():
            release_code_request(user=lock_user(user_id), email=email, now=now)
        raise MailUnavailableError from error

    # Stored only after sending: a failed request uses no quota, so its code must not be guessable.
    with transaction.atomic():
        EmailCode(
            user=lock_user(user_id),
            digest=_compute_code_digest(user_id=user_id, email=email, code=code),
            expires_at=now + timedelta(minutes=CODE_LIFETIME_MINUTES),
        ).save()


def link_email(*, user: User, email: str, code: str, now: datetime) -> None:
    # A retry after a lost response succeeds, although the first call used the code.
    if user.email == email:
        return
    with _redeem_code(user_id=user.pk, email=email, code=code, now=now):
        try:
            User.objects.filter(pk=user.pk).update(email=email)
        except IntegrityError:
            raise EmailInUseError from None


def restore_account(*, user: User, email: str, code: str, now: datetime) -> User:
    """Return the account that `email` is linked to, for a code that `user` requested."""
    with _redeem_code(user_id=user.pk, email=email, code=code, now=now):
        try:
            return User.objects.select_related("auth_token").get(email=email)
        except User.DoesNotExist:
            raise AccountNotFoundError from None


def delete_expired_codes_and_quotas(*, now: datetime) -> None:
    EmailCode.objects.filter(expires_at__lte=now).delete()
    AddressQuota.objects.filter(expires_at__lte=now).delete()


@contextmanager
def _redeem_code(*, user_id: UUID, email: str, code: str, now: datetime) -> Iterator[None]:
    """Run the block if `code` is correct, or raise `InvalidCodeError`.

    The code is used up only if the block succeeds.
    """
    digest = _compute_code_digest(user_id=user_id, email=email, code=code)
    with transaction.atomic():
        active_codes = EmailCode.objects.filter(
            user=lock_user(user_id),
            expires_at__gt=now,
            failed_attempt_count__lt=MAX_FAILED_ATTEMPT_COUNT,
        )
        deleted_count, _ = active_codes.filter(digest=digest).delete()
        if deleted_count:
            yield
            return
        active_codes.update(failed_attempt_count=F("failed_attempt_count") + 1)
    # Raised after the commit, because a rollback would undo the count.
    raise InvalidCodeError


def _compute_code_digest(*, user_id: UUID, email: str, code: str) -> str:
    return salted_hmac("accounts.code", f"{user_id}:{code}:{email}", algorithm="sha256").hexdigest()


def _release_database_connection() -> None:
    """Return the connection to the pool, so that a slow SMTP server cannot starve sync."""
    if not connection.in_atomic_block:
        connection.close()
