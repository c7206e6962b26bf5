from collections.abc import Iterable, Mapping

from accounts.models import SyncedRecord
from study.models import CoinEntry, OwnedItem, ReviewTask


def select_winners(
    candidates: Iterable[SyncedRecord], stored_by_id: Mapping[str, SyncedRecord]
) -> list[SyncedRecord]:
    """Return the candidates to store: at most one for each `client_id`."""
    winner_by_id: dict[str, SyncedRecord] = {}
    for candidate in candidates:
        current = winner_by_id.get(candidate.client_id) or stored_by_id.get(candidate.client_id)
        if current is None or _is_superseded(current, candidate):
            winner_by_id[candidate.client_id] = candidate
    return list(winner_by_id.values())


def _is_superseded(current: SyncedRecord, candidate: SyncedRecord) -> bool:
    if isinstance(current, CoinEntry | OwnedItem):
        return False
    # A finished review has paid its coins, so it outranks even a later edit or delete.
    if _is_finished_review(current) != _is_finished_review(candidate):
        return _is_finished_review(candidate)
    return candidate.updated_at > current.updated_at


def _is_finished_review(record: SyncedRecord) -> bool:
    return isinstance(record, ReviewTask) and record.is_done
