from drf_spectacular.utils import inline_serializer
from rest_framework import serializers

from api.errors import ErrorCode

API_ERROR = inline_serializer(
    "ApiError",
    {
        "code": serializers.ChoiceField(ErrorCode.choices),
        "detail": serializers.CharField(help_text="A description for developers, in English."),
        "fields": serializers.DictField(
            child=serializers.ListField(child=serializers.CharField()),
            required=False,
            help_text="The messages for each invalid field.",
        ),
    },
)


def describe_errors(*status_codes: int) -> dict[int | str, object]:
    """Return the `responses` entries of `extend_schema` for an operation's errors.

    `default` covers what any operation can answer: the rate and size limits, and server errors.
    """
    return dict.fromkeys([*status_codes, "default"], API_ERROR)
