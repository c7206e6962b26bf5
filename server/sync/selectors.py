"""Reads stored rows as changes. It uses `values()`, because model instances slow a restore."""

from collections.abc import Mapping

from django.db.models import Q

from accounts.models import User
from api.serializers import JsonObject
from sync.entities import ENTITIES, Entity
from sync.serializers.changes import Operation


def select_changes(
    *, user: User, versions: range, extra_ids: Mapping[str, set[str]]
) -> list[JsonObject]:
    """Return each record whose version is in `versions`, or that `extra_ids` lists by entity."""
    changes = []
    for entity in ENTITIES:
        condition = Q()
        if versions:
            condition |= Q(version__gte=versions.start, version__lt=versions.stop)
        if client_ids := extra_ids.get(entity.name):
            condition |= Q(client_id__in=client_ids)
        if condition:
            changes += _select_entity_changes(entity, Q(user=user) & condition)
    return changes


def _select_entity_changes(entity: Entity, condition: Q) -> list[JsonObject]:
    lookups = [_get_lookup(entity, field.source) for field in entity.data_fields.values()]
    rows = entity.model.objects.filter(condition).values_list(
        "client_id", "updated_at", "deleted_at", *lookups
    )
    updated_at_field = entity.serializer.fields["updatedAt"]
    return [
        {
            "entity": entity.name,
            "id": client_id,
            "op": Operation.UPSERT if deleted_at is None else Operation.DELETE,
            "data": {
                name: None if value is None else field.to_representation(value)
                for (name, field), value in zip(entity.data_fields.items(), values, strict=True)
            },
            "updatedAt": updated_at_field.to_representation(updated_at),
        }
        for client_id, updated_at, deleted_at, *values in rows.order_by("version")
    ]


def _get_lookup(entity: Entity, column: str) -> str:
    if entity.parent is not None and column == entity.parent.column:
        return f"{entity.parent.field_name}__client_id"
    return column
