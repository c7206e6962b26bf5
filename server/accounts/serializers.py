import unicodedata
import zoneinfo
from typing import Any

from rest_framework import serializers

from accounts.codes import CODE_LENGTH
from accounts.models import MAX_PUSH_TOKEN_LENGTH, Language
from api.fields import PatternField, TextField
from api.serializers import CamelCaseSerializer

MAX_EMAIL_LENGTH = 254
TIME_ZONE_NAMES = zoneinfo.available_timezones()


def validate_time_zone(name: str) -> None:
    if name not in TIME_ZONE_NAMES:
        raise serializers.ValidationError("The value must be an IANA time zone name.")


def normalize_typed_text(text: str) -> str:
    """Convert full-width characters to ASCII, and drop the invisible ones of pasted text."""
    characters = (character for character in text if unicodedata.category(character) != "Cf")
    return unicodedata.normalize("NFKC", "".join(characters)).strip()


class TimeZoneField(TextField):
    default_validators = [validate_time_zone]


class EmailAddressField(serializers.EmailField):
    def to_internal_value(self, data: Any) -> str:
        return normalize_typed_text(super().to_internal_value(data)).lower()


class CodeField(serializers.RegexField):
    default_error_messages = {"invalid": f"The code must be {CODE_LENGTH} digits."}

    def to_internal_value(self, data: Any) -> str:
        return normalize_typed_text(super().to_internal_value(data))


class CreateAccountRequestSerializer(CamelCaseSerializer):
    time_zone = TimeZoneField()
    language = serializers.ChoiceField(Language.choices)


class UpdateAccountRequestSerializer(CamelCaseSerializer):
    push_token = PatternField("[!-~]+", max_length=MAX_PUSH_TOKEN_LENGTH, allow_null=True)


class SendCodeRequestSerializer(CamelCaseSerializer):
    email = EmailAddressField(max_length=MAX_EMAIL_LENGTH)


class RedeemCodeRequestSerializer(SendCodeRequestSerializer):
    code = CodeField(f"^[0-9]{{{CODE_LENGTH}}}$")


class CredentialsSerializer(CamelCaseSerializer):
    user_id = serializers.UUIDField()
    token = serializers.CharField(source="key")
