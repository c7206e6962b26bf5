from rest_framework import serializers

from api.serializers import CamelCaseSerializer
from exports.datasets import DATASETS


class ExportRequestSerializer(CamelCaseSerializer):
    dataset = serializers.ChoiceField(list(DATASETS))


class ExportLinkSerializer(CamelCaseSerializer):
    url = serializers.URLField()
