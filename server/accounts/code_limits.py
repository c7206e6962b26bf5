"""How often a code may be sent.

Requests are counted in locked rows, because cache throttles are not atomic. Callers pass a `user`
that they have locked.
"""

from datetime import datetime, timedelta

from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled

from accounts.models import AddressQuota, User

RESEND_COOLDOWN = timedelta(seconds=30)
MAX_CODE_COUNT_BY_WINDOW = {timedelta(hours=1): 5, timedelta(days=1): 10}
QUOTA_LIFETIME = max(MAX_CODE_COUNT_BY_WINDOW)


def reserve_code_request(*, user: User, email: str, now: datetime) -> None:
    """Count a request against the account and the address, or raise `Throttled`."""
    quota = _lock_address_quota(email=email, now=now)

    limit_end_times = [
        quota.request_times[-max_count] + window
        for window, max_count in MAX_CODE_COUNT_BY_WINDOW.items()
        if len(quota.request_times) >= max_count
    ]
    if user.code_requested_at is not None:
        limit_end_times.append(user.code_requested_at + RESEND_COOLDOWN)
    allowed_at = max(limit_end_times, default=now)
    if allowed_at > now:
        raise Throttled(wait=(allowed_at - now).total_seconds())

    user.code_requested_at = now
    user.save(update_fields=["code_requested_at"])
    recent_times = [time for time in quota.request_times if time + QUOTA_LIFETIME > now]
    quota.request_times = sorted([*recent_times, now])
    quota.expires_at = now + QUOTA_LIFETIME
    quota.save()


def release_code_request(*, user: User, email: str, now: datetime) -> None:
    """Undo the call of `reserve_code_request` with the same arguments."""
    user.code_requested_at = None
    user.save(update_fields=["code_requested_at"])
    quota = _lock_address_quota(email=email, now=now)
    quota.request_times.remove(now)
    quota.save()


def _lock_address_quota(*, email: str, now: datetime) -> AddressQuota:
    quota, _created = AddressQuota.objects.select_for_update().get_or_create(
        address_digest=salted_hmac("accounts.address", email, algorithm="sha256").hexdigest(),
        defaults={"expires_at": now + QUOTA_LIFETIME},
    )
    return quota
