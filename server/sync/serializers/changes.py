"""The `{entity, id, op, data, updatedAt}` envelope of each entity."""

from datetime import date, datetime, timedelta, timezone
from typing import Any

from django.db import models
from rest_framework import serializers

from accounts.models import MAX_CLIENT_ID_LENGTH, SINGLETON_CLIENT_ID
from api.fields import PatternField, TimestampField
from api.serializers import CamelCaseSerializer, JsonObject
from sync.serializers import records

# The first offset to reach each new date.
EASTERNMOST_TIME_ZONE = timezone(timedelta(hours=14))


class Operation(models.TextChoices):
    UPSERT = "upsert"
    DELETE = "delete"


def validate_not_future(local_date: date, *, updated_at: datetime) -> None:
    """Compare with the device's own clock, so that a wrong clock cannot lose a record."""
    latest_date = updated_at.astimezone(EASTERNMOST_TIME_ZONE).date()
    if local_date > latest_date:
        raise serializers.ValidationError(f"The date must not be after {latest_date}.")


def validate_derived_id(client_id: str, *, expected_id: str) -> None:
    if client_id != expected_id:
        raise serializers.ValidationError(f"The id must be {expected_id}.")


class ChangeSerializer(CamelCaseSerializer):
    op = serializers.ChoiceField(Operation.choices)
    updated_at = TimestampField()

    entity_name: str
    data_serializer_class: type[CamelCaseSerializer]
    is_deletable = True

    def get_fields(self) -> dict[str, Any]:
        return {
            # The single choice makes `entity` the discriminator of the OpenAPI union.
            "entity": serializers.ChoiceField([self.entity_name]),
            **super().get_fields(),
            "data": self.data_serializer_class(),
        }

    def validate_op(self, op: str) -> str:
        if op == Operation.DELETE and not self.is_deletable:
            raise serializers.ValidationError(f"entity={self.entity_name} cannot be deleted.")
        return op


class PreferencesChangeSerializer(ChangeSerializer):
    id = PatternField(SINGLETON_CLIENT_ID, max_length=len(SINGLETON_CLIENT_ID))

    entity_name = "preferences"
    data_serializer_class = records.PreferencesDataSerializer
    is_deletable = False


class ProfileChangeSerializer(ChangeSerializer):
    id = PatternField(SINGLETON_CLIENT_ID, max_length=len(SINGLETON_CLIENT_ID))

    entity_name = "profile"
    data_serializer_class = records.ProfileDataSerializer
    is_deletable = False


class MaterialChangeSerializer(ChangeSerializer):
    id = records.UuidField()

    entity_name = "material"
    data_serializer_class = records.MaterialDataSerializer


class StudySessionChangeSerializer(ChangeSerializer):
    id = records.UuidField()

    entity_name = "studySession"
    data_serializer_class = records.StudySessionDataSerializer

    def validate(self, attrs: JsonObject) -> JsonObject:
        validate_not_future(attrs["data"]["study_date"], updated_at=attrs["updated_at"])
        return attrs


class ReviewTaskChangeSerializer(ChangeSerializer):
    id = PatternField(
        records.ID_PATTERN, max_length=MAX_CLIENT_ID_LENGTH, help_text="`<sessionId>:<stage>`"
    )

    entity_name = "reviewTask"
    data_serializer_class = records.ReviewTaskDataSerializer

    def validate(self, attrs: JsonObject) -> JsonObject:
        data = attrs["data"]
        validate_derived_id(attrs["id"], expected_id=f"{data['session_id']}:{data['stage']}")
        return attrs


class ScoreRecordChangeSerializer(ChangeSerializer):
    id = records.UuidField()

    entity_name = "scoreRecord"
    data_serializer_class = records.ScoreRecordDataSerializer

    def validate(self, attrs: JsonObject) -> JsonObject:
        validate_not_future(attrs["data"]["taken_on"], updated_at=attrs["updated_at"])
        return attrs


class CoinEntryChangeSerializer(ChangeSerializer):
    id = PatternField(
        records.ID_PATTERN, max_length=MAX_CLIENT_ID_LENGTH, help_text="`<reason>:<refId>`"
    )

    entity_name = "coinEntry"
    data_serializer_class = records.CoinEntryDataSerializer
    is_deletable = False

    def validate(self, attrs: JsonObject) -> JsonObject:
        data = attrs["data"]
        validate_derived_id(attrs["id"], expected_id=f"{data['reason']}:{data['ref_id']}")
        return attrs


class OwnedItemChangeSerializer(ChangeSerializer):
    id = records.ItemIdField()

    entity_name = "ownedItem"
    data_serializer_class = records.OwnedItemDataSerializer
    is_deletable = False
