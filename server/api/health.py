from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from api.schema import describe_errors
from api.serializers import CamelCaseSerializer


class HealthSerializer(CamelCaseSerializer):
    status = serializers.CharField()


class HealthView(APIView):
    authentication_classes = []
    permission_classes = []
    throttle_classes = []

    @extend_schema(
        operation_id="getHealth", responses={200: HealthSerializer, **describe_errors(503)}
    )
    def get(self, request: Request) -> Response:
        """Check that the server reaches its database."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})
