from typing import Any

from rest_framework import serializers

JsonObject = dict[str, Any]


def to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


# A class docstring would become the OpenAPI description of every subclass.
class CamelCaseSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, Any]:
        """Name each field in camelCase in JSON, and in snake_case in Python."""
        fields = {}
        for name, field in super().get_fields().items():
            json_name = to_camel_case(name)
            # Django REST framework refuses a `source` that equals the field name.
            if json_name != name:
                field.source = name
            fields[json_name] = field
        return fields

    @classmethod
    def parse(cls, data: object) -> JsonObject:
        """Return the validated values of `data`, or raise `ValidationError`."""
        serializer = cls(data=data)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)
