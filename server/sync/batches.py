"""Applies a request's changes with a fixed number of queries for each entity."""

import re
from collections import Counter, defaultdict
from dataclasses import dataclass, field

from rest_framework.exceptions import ValidationError

from accounts.models import SyncedRecord, User
from api.serializers import JsonObject
from study.models import CoinEntry
from sync.coins import check_coin_entries
from sync.conflicts import select_winners
from sync.entities import ENTITIES, Entity
from sync.rejections import Rejection, RejectionCode
from sync.serializers.changes import Operation
from sync.serializers.records import ID_PATTERN


@dataclass(frozen=True)
class ApplyResult:
    rejections: list[Rejection] = field(default_factory=list)
    # By entity name, the ids of the stored rows whose change lost a conflict or was rejected.
    unapplied_ids: dict[str, set[str]] = field(default_factory=dict)


def apply_changes(*, user: User, changes: list[JsonObject]) -> ApplyResult:
    """Store the acceptable `changes`, which are unvalidated JSON, in any order.

    The caller locks `user`, and saves the `sync_version` that this function advances.
    """
    changes_by_entity_name = defaultdict(list)
    for change in changes:
        changes_by_entity_name[_get_string(change, "entity")].append(change)

    result = ApplyResult()
    for entity in ENTITIES:
        if entity_changes := changes_by_entity_name.pop(entity.name, None):
            batch = EntityBatch(user=user, entity=entity, changes=entity_changes)
            result.unapplied_ids[entity.name] = batch.apply()
            result.rejections.extend(batch.rejections)
    result.rejections.extend(
        Rejection(unknown_name, _get_string(change, "id"), RejectionCode.INVALID)
        for unknown_name, unknown_changes in changes_by_entity_name.items()
        for change in unknown_changes
    )
    return result


class EntityBatch:
    """The changes of one entity in one request. Each step drops the changes that fail it."""

    def __init__(self, *, user: User, entity: Entity, changes: list[JsonObject]) -> None:
        self.user = user
        self.entity = entity
        self.changes = changes
        self.rejections: list[Rejection] = []

    def apply(self) -> set[str]:
        """Store the acceptable changes. Return the ids of the others that have a stored row."""
        submitted_ids = [_get_string(change, "id") for change in self.changes]
        stored_by_id = self._load_records(submitted_ids)

        valid_changes = self._resolve_parents(self._validate_changes())
        candidates = [self._build_record(change) for change in valid_changes]
        records = self._check_coin_rules(select_winners(candidates, stored_by_id))
        self._save_records(records)

        saved_ids = [record.client_id for record in records]
        known_ids = {*stored_by_id, *saved_ids}
        self._ignore_rejected_deletes(known_ids)
        # Counted, because a request can hold several changes of one id.
        return known_ids & set(Counter(submitted_ids) - Counter(saved_ids))

    def _load_records(self, client_ids: list[str]) -> dict[str, SyncedRecord]:
        # PostgreSQL refuses a query that holds a NUL character or a lone surrogate.
        storable_ids = [
            client_id for client_id in client_ids if re.fullmatch(ID_PATTERN, client_id)
        ]
        records = self.entity.model.objects.filter(user=self.user, client_id__in=storable_ids)
        return {record.client_id: record for record in records}

    def _validate_changes(self) -> list[JsonObject]:
        valid_changes = []
        for change in self.changes:
            try:
                valid_changes.append(self.entity.serializer.run_validation(change))
            except ValidationError:
                self._reject_change(_get_string(change, "id"), RejectionCode.INVALID)
        return valid_changes

    def _resolve_parents(self, changes: list[JsonObject]) -> list[JsonObject]:
        """Replace each parent's `client_id` with its primary key. A deleted parent counts."""
        parent = self.entity.parent
        if parent is None:
            return changes
        parents = parent.model.objects.filter(
            user=self.user, client_id__in={change["data"][parent.column] for change in changes}
        )
        primary_key_by_id = dict(parents.values_list("client_id", "pk"))
        resolved_changes = []
        for change in changes:
            if primary_key := primary_key_by_id.get(change["data"][parent.column]):
                change["data"][parent.column] = primary_key
                resolved_changes.append(change)
            else:
                self._reject_change(change["id"], RejectionCode.PARENT_NOT_FOUND)
        return resolved_changes

    def _build_record(self, change: JsonObject) -> SyncedRecord:
        return self.entity.model(
            user_id=self.user.pk,
            client_id=change["id"],
            updated_at=change["updated_at"],
            deleted_at=change["updated_at"] if change["op"] == Operation.DELETE else None,
            **change["data"],
        )

    def _check_coin_rules(self, records: list[SyncedRecord]) -> list[SyncedRecord]:
        entries = [record for record in records if isinstance(record, CoinEntry)]
        code_by_id = check_coin_entries(user=self.user, entries=entries)
        for client_id, code in code_by_id.items():
            self._reject_change(client_id, code)
        return [record for record in records if record.client_id not in code_by_id]

    def _save_records(self, records: list[SyncedRecord]) -> None:
        for record in records:
            record.version = self.user.take_sync_version()
        data_columns = [field.source for field in self.entity.data_fields.values()]
        self.entity.model.objects.bulk_create(
            records,
            update_conflicts=True,
            unique_fields=["user", "client_id"],
            update_fields=["version", "updated_at", "deleted_at", *data_columns],
        )

    def _reject_change(self, client_id: str, code: RejectionCode) -> None:
        self.rejections.append(Rejection(self.entity.name, client_id, code))

    def _ignore_rejected_deletes(self, known_ids: set[str]) -> None:
        """Report no error for deleting a record that never reached the server."""
        reported_ids = known_ids | {
            _get_string(change, "id")
            for change in self.changes
            if change.get("op") != Operation.DELETE
        }
        self.rejections = [item for item in self.rejections if item.id in reported_ids]


def _get_string(change: JsonObject, key: str) -> str:
    value = change.get(key)
    return value if isinstance(value, str) else ""
