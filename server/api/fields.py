"""Fields whose output equals their input. The framework's defaults trim and reformat values."""

from datetime import UTC, date, datetime
from typing import Any

from django.core.validators import MaxLengthValidator, RegexValidator
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

# Wide enough for a device with a wrong clock, and narrow enough that arithmetic cannot overflow.
MIN_YEAR = 1900
MAX_YEAR = 2999

TIME_OF_DAY_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"


def validate_year(value: date) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise serializers.ValidationError(f"The year must be from {MIN_YEAR} to {MAX_YEAR}.")


def truncate_to_milliseconds(instant: datetime) -> datetime:
    return instant.replace(microsecond=instant.microsecond // 1000 * 1000)


class TextField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(trim_whitespace=False, **kwargs)


class PatternField(TextField):
    """Text that `pattern` matches in full. The pattern must admit only printable ASCII."""

    def __init__(self, pattern: str, *, max_length: int, **kwargs: Any) -> None:
        super().__init__(max_length=max_length, **kwargs)
        # These replace the default checks for NUL and surrogates, which scan each character in
        # Python and which the pattern makes redundant.
        self.validators = [
            MaxLengthValidator(max_length),
            RegexValidator(rf"^{pattern}\Z", f"The value must match {pattern}."),
        ]


class LocalDateField(serializers.DateField):
    default_validators = [validate_year]


class TimestampField(serializers.DateTimeField):
    """An instant with millisecond precision, written as JavaScript's `toISOString` does."""

    default_validators = [validate_year]
    timezone = UTC

    def to_internal_value(self, value: Any) -> datetime:
        return truncate_to_milliseconds(super().to_internal_value(value))

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


@extend_schema_field({"type": "string", "pattern": TIME_OF_DAY_PATTERN})
class TimeOfDayField(serializers.TimeField):
    """`HH:mm` on a 24-hour clock."""

    format = "%H:%M"
    input_formats = ["%H:%M"]

    def to_internal_value(self, value: Any) -> Any:
        # strptime alone also accepts a single-digit hour or minute.
        RegexValidator(TIME_OF_DAY_PATTERN, "The time must be written as HH:mm.")(value)
        return super().to_internal_value(value)
