"""The request and response bodies of `POST /sync`."""

from collections.abc import Mapping
from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from api.errors import PayloadTooLargeError
from api.serializers import CamelCaseSerializer, JsonObject
from sync.entities import ENTITIES
from sync.rejections import RejectionCode

MAX_CHANGE_COUNT = 500


@extend_schema_field(
    PolymorphicProxySerializer(
        component_name="Change",
        serializers={entity.name: entity.serializer for entity in ENTITIES},
        resource_type_field_name="entity",
    )
)
class ChangeField(serializers.DictField):
    """Passes a change through as JSON, so that an invalid one cannot fail the whole request."""

    def run_child_validation(self, data: Mapping[str, Any]) -> JsonObject:
        return dict(data)

    def to_representation(self, value: JsonObject) -> JsonObject:
        return value


class ChangeBatchField(serializers.ListField):
    child = ChangeField()

    def to_internal_value(self, data: Any) -> list[JsonObject]:
        if isinstance(data, list) and len(data) > MAX_CHANGE_COUNT:
            raise PayloadTooLargeError(f"A request holds at most {MAX_CHANGE_COUNT} changes.")
        return super().to_internal_value(data)


class RejectionSerializer(CamelCaseSerializer):
    entity = serializers.CharField(help_text="As it was sent, so it can be an unknown name.")
    id = serializers.CharField()
    code = serializers.ChoiceField(RejectionCode.choices)


class SyncRequestSerializer(CamelCaseSerializer):
    since = serializers.CharField(allow_null=True, help_text="The last `cursor`, or null at first.")
    changes = ChangeBatchField(max_length=MAX_CHANGE_COUNT)


class SyncResponseSerializer(CamelCaseSerializer):
    cursor = serializers.CharField()
    has_more = serializers.BooleanField()
    email = serializers.CharField(allow_null=True, help_text="The verified address, if any.")
    changes = serializers.ListField(child=ChangeField())
    rejections = RejectionSerializer(many=True)
