"""The coin rules that two offline devices can break together, though each follows them alone."""

from collections import Counter

from django.db.models import Sum

from accounts.models import User
from study.models import CoinEntry, CoinReason
from sync.rejections import RejectionCode

MAX_REWARDED_SESSIONS_PER_DAY = 5


def check_coin_entries(*, user: User, entries: list[CoinEntry]) -> dict[str, RejectionCode]:
    """Return the rejection code of each new entry that breaks a rule, by `client_id`."""
    capped_ids = _find_capped_ids(user, entries)
    uncapped_entries = [entry for entry in entries if entry.client_id not in capped_ids]
    unaffordable_ids = _find_unaffordable_ids(user, uncapped_entries)
    return {
        **dict.fromkeys(capped_ids, RejectionCode.DAILY_CAP),
        **dict.fromkeys(unaffordable_ids, RejectionCode.INSUFFICIENT_BALANCE),
    }


def _find_capped_ids(user: User, entries: list[CoinEntry]) -> list[str]:
    session_entries = [entry for entry in entries if entry.reason == CoinReason.SESSION]
    if not session_entries:
        return []
    stored_entries = CoinEntry.objects.filter(
        user=user,
        reason=CoinReason.SESSION,
        earned_on__in={entry.earned_on for entry in session_entries},
    )
    count_by_date = Counter(stored_entries.values_list("earned_on", flat=True))
    capped_ids = []
    for entry in session_entries:
        count_by_date[entry.earned_on] += 1
        if count_by_date[entry.earned_on] > MAX_REWARDED_SESSIONS_PER_DAY:
            capped_ids.append(entry.client_id)
    return capped_ids


def _find_unaffordable_ids(user: User, entries: list[CoinEntry]) -> list[str]:
    purchases = [entry for entry in entries if entry.reason == CoinReason.PURCHASE]
    # The sum reads the account's whole history, so it is computed only for a purchase.
    if not purchases:
        return []
    balance = CoinEntry.objects.filter(user=user).aggregate(sum=Sum("amount", default=0))["sum"]
    balance += sum(entry.amount for entry in entries if entry.reason != CoinReason.PURCHASE)
    unaffordable_ids = []
    for purchase in purchases:
        if balance + purchase.amount >= 0:
            balance += purchase.amount
        else:
            unaffordable_ids.append(purchase.client_id)
    return unaffordable_ids
