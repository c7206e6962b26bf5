"""The `data` object of each entity."""

from typing import Any

from rest_framework import serializers

from accounts.models import (
    MAX_DAILY_GOAL_MINUTES,
    MAX_ITEM_ID_LENGTH,
    MIN_DAILY_GOAL_MINUTES,
    Language,
)
from accounts.serializers import TimeZoneField
from api.fields import LocalDateField, PatternField, TextField, TimeOfDayField, TimestampField
from api.serializers import CamelCaseSerializer, JsonObject
from study.models import (
    MAX_NAME_LENGTH,
    MAX_SCORE_NOTE_LENGTH,
    MAX_SESSION_MINUTES,
    MAX_SESSION_NOTE_LENGTH,
    REVIEW_STAGE_COUNT,
    CoinReason,
    MaterialType,
    ReviewStatus,
)
from study.scores import SCORE_RANGES, ScoreScale, TestType

ID_PATTERN = "[0-9a-zA-Z:-]+"
EARNED_AMOUNT_BY_REASON = {CoinReason.SESSION: 10, CoinReason.REVIEW: 5}


class UuidField(PatternField):
    """A UUID that is kept as text, so that it comes back in the letter case it was sent in."""

    def __init__(self) -> None:
        super().__init__("[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}", max_length=36)


class ItemIdField(PatternField):
    """The kebab-case id of an avatar or title. The catalog itself exists only in the app."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__("[a-z0-9]+(-[a-z0-9]+)*", max_length=MAX_ITEM_ID_LENGTH, **kwargs)


class NameField(TextField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=1, max_length=MAX_NAME_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        if name.isspace():
            self.fail("blank")
        return name


# The fields that identify a test, shared by a score record and an exam target.
class TestSerializer(CamelCaseSerializer):
    test_type = serializers.ChoiceField(TestType.choices)
    score_scale = serializers.ChoiceField(
        ScoreScale.choices, allow_null=True, help_text="Set for TOEFL iBT, and null otherwise."
    )
    custom_name = NameField(allow_null=True, help_text="Set for `other`, and null otherwise.")

    score_field_name: str

    def validate(self, attrs: JsonObject) -> JsonObject:
        if (attrs["test_type"] == TestType.OTHER) != (attrs["custom_name"] is not None):
            raise serializers.ValidationError("customName must be set for testType=other only.")
        score_range = SCORE_RANGES.get((attrs["test_type"], attrs["score_scale"]))
        if score_range is None:
            raise serializers.ValidationError("scoreScale must be set for TOEFL iBT only.")
        if attrs[self.score_field_name] not in score_range:
            raise serializers.ValidationError(f"The score must be in {score_range}.")
        return attrs


class ExamTargetSerializer(TestSerializer):
    exam_date = LocalDateField()
    target_score = serializers.DecimalField(max_digits=7, decimal_places=2)

    score_field_name = "target_score"


class PreferencesDataSerializer(CamelCaseSerializer):
    time_zone = TimeZoneField()
    reminder_time = TimeOfDayField()
    push_enabled = serializers.BooleanField()
    email_enabled = serializers.BooleanField()
    language = serializers.ChoiceField(Language.choices)


class ProfileDataSerializer(CamelCaseSerializer):
    equipped_avatar_id = ItemIdField(allow_null=True)
    equipped_title_id = ItemIdField(allow_null=True)
    daily_goal_minutes = serializers.IntegerField(
        min_value=MIN_DAILY_GOAL_MINUTES, max_value=MAX_DAILY_GOAL_MINUTES
    )
    exam_target = ExamTargetSerializer(allow_null=True)


class MaterialDataSerializer(CamelCaseSerializer):
    name = NameField()
    type = serializers.ChoiceField(MaterialType.choices)
    archived = serializers.BooleanField()
    created_at = TimestampField()


class StudySessionDataSerializer(CamelCaseSerializer):
    material_id = UuidField()
    study_date = LocalDateField()
    minutes = serializers.IntegerField(min_value=1, max_value=MAX_SESSION_MINUTES)
    note = TextField(max_length=MAX_SESSION_NOTE_LENGTH, allow_blank=True)
    schedule_reviews = serializers.BooleanField()
    created_at = TimestampField()


class ReviewTaskDataSerializer(CamelCaseSerializer):
    session_id = UuidField()
    stage = serializers.IntegerField(min_value=1, max_value=REVIEW_STAGE_COUNT)
    due_date = LocalDateField()
    status = serializers.ChoiceField(ReviewStatus.choices)
    completed_at = TimestampField(allow_null=True)


class ScoreRecordDataSerializer(TestSerializer):
    score = serializers.DecimalField(max_digits=7, decimal_places=2)
    taken_on = LocalDateField()
    note = TextField(max_length=MAX_SCORE_NOTE_LENGTH, allow_blank=True)

    score_field_name = "score"


class CoinEntryDataSerializer(CamelCaseSerializer):
    amount = serializers.IntegerField()
    reason = serializers.ChoiceField(CoinReason.choices)
    ref_id = PatternField(ID_PATTERN, max_length=MAX_ITEM_ID_LENGTH)
    earned_on = LocalDateField()
    created_at = TimestampField()

    def validate(self, attrs: JsonObject) -> JsonObject:
        amount, reason = attrs["amount"], attrs["reason"]
        if reason == CoinReason.PURCHASE:
            is_valid_amount = amount < 0
        else:
            is_valid_amount = amount == EARNED_AMOUNT_BY_REASON[reason]
        if not is_valid_amount:
            raise serializers.ValidationError(f"Invalid amount={amount} for reason={reason}.")
        return attrs


class OwnedItemDataSerializer(CamelCaseSerializer):
    acquired_at = TimestampField()
