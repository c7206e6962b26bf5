from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from api.schema import describe_errors
from sync.serializers.messages import SyncRequestSerializer, SyncResponseSerializer
from sync.services import sync_account


class SyncView(APIView):
    @extend_schema(
        operation_id="syncChanges",
        request=SyncRequestSerializer,
        responses={200: SyncResponseSerializer, **describe_errors(400, 401, 409, 413)},
    )
    def post(self, request: Request) -> Response:
        """Upload the device's changes, and download the next page of the account's."""
        body = SyncRequestSerializer.parse(request.data)
        result = sync_account(user_id=get_request_user(request).pk, **body, now=timezone.now())
        return Response(SyncResponseSerializer(result).data)
