from datetime import UTC, datetime
from uuid import UUID

from django.db import IntegrityError, transaction
from rest_framework.authtoken.models import Token

from accounts.authentication import compute_token_digest
from accounts.models import (
    DEFAULT_REMINDER_TIME,
    SINGLETON_CLIENT_ID,
    DeletedToken,
    Preferences,
    Profile,
    User,
)
from accounts.reminder_times import compute_next_reminder_at
from api.errors import AccountDeletedError

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


@transaction.atomic
def create_account(*, time_zone: str, language: str, now: datetime) -> User:
    next_reminder_at = compute_next_reminder_at(
        time_zone=time_zone, reminder_time=DEFAULT_REMINDER_TIME, now=now
    )
    user = User.objects.create(next_reminder_at=next_reminder_at, sync_version=2, created_at=now)
    # With the Unix epoch as `updated_at`, any edit from a device supersedes the defaults.
    defaults = {"user": user, "client_id": SINGLETON_CLIENT_ID, "updated_at": UNIX_EPOCH}
    Preferences.objects.create(**defaults, version=1, time_zone=time_zone, language=language)
    Profile.objects.create(**defaults, version=2)
    Token.objects.create(user=user)
    return user


def lock_user(user_id: UUID) -> User:
    """Lock the account's row until the transaction ends, and return its current state."""
    try:
        return User.objects.select_for_update().get(pk=user_id)
    except User.DoesNotExist:
        # The deletion committed after this request was authenticated.
        raise AccountDeletedError from None


def set_push_token(*, user_id: UUID, push_token: str | None) -> None:
    """Store `push_token`, and clear it from any other account.

    The two updates commit separately: two accounts that swap tokens would otherwise deadlock.
    """
    if push_token is not None:
        User.objects.filter(push_token=push_token).exclude(pk=user_id).update(push_token=None)
    account = User.objects.filter(pk=user_id)
    try:
        account.update(push_token=push_token)
    except IntegrityError:
        # Another account took the token between the two updates, so it counts as the later one.
        account.update(push_token=None)


@transaction.atomic
def delete_account(*, user_id: UUID) -> None:
    user = lock_user(user_id)
    DeletedToken.objects.create(digest=compute_token_digest(user.auth_token.key))
    user.delete()
