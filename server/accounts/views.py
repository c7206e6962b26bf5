from http import HTTPStatus

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.codes import link_email, restore_account, send_code
from accounts.serializers import (
    CreateAccountRequestSerializer,
    CredentialsSerializer,
    RedeemCodeRequestSerializer,
    SendCodeRequestSerializer,
    UpdateAccountRequestSerializer,
)
from accounts.services import create_account, delete_account, set_push_token
from api.schema import describe_errors
from api.throttles import AccountThrottle, EmailCodeThrottle, RegistrationThrottle


class CreateAccountView(APIView):
    authentication_classes = []
    permission_classes = []
    throttle_classes = [RegistrationThrottle]

    @extend_schema(
        operation_id="createAccount",
        request=CreateAccountRequestSerializer,
        responses={201: CredentialsSerializer, **describe_errors(400)},
    )
    def post(self, request: Request) -> Response:
        """Create an anonymous account."""
        body = CreateAccountRequestSerializer.parse(request.data)
        user = create_account(**body, now=timezone.now())
        return Response(CredentialsSerializer(user.auth_token).data, status=HTTPStatus.CREATED)


class AccountView(APIView):
    @extend_schema(
        operation_id="updateAccount",
        request=UpdateAccountRequestSerializer,
        responses={204: None, **describe_errors(400, 401)},
    )
    def put(self, request: Request) -> Response:
        """Set or withdraw the push token. Setting it clears it from any other account."""
        body = UpdateAccountRequestSerializer.parse(request.data)
        set_push_token(user_id=get_request_user(request).pk, **body)
        return Response(status=HTTPStatus.NO_CONTENT)

    @extend_schema(operation_id="deleteAccount", responses={204: None, **describe_errors(401)})
    def delete(self, request: Request) -> Response:
        """Delete the account and all of its records."""
        delete_account(user_id=get_request_user(request).pk)
        return Response(status=HTTPStatus.NO_CONTENT)


class EmailCodeView(APIView):
    throttle_classes = [AccountThrottle, EmailCodeThrottle]


class SendCodeView(EmailCodeView):
    @extend_schema(
        operation_id="requestEmailCode",
        request=SendCodeRequestSerializer,
        responses={204: None, **describe_errors(400, 401, 429, 503)},
    )
    def post(self, request: Request) -> Response:
        """Email a one-time code. Known and unknown addresses get the same response."""
        body = SendCodeRequestSerializer.parse(request.data)
        send_code(user_id=get_request_user(request).pk, **body, now=timezone.now())
        return Response(status=HTTPStatus.NO_CONTENT)


class VerifyEmailView(EmailCodeView):
    @extend_schema(
        operation_id="verifyEmail",
        request=RedeemCodeRequestSerializer,
        responses={204: None, **describe_errors(400, 401, 409)},
    )
    def post(self, request: Request) -> Response:
        """Link the address to the caller's account, in place of any previous address."""
        body = RedeemCodeRequestSerializer.parse(request.data)
        link_email(user=get_request_user(request), **body, now=timezone.now())
        return Response(status=HTTPStatus.NO_CONTENT)


class RestoreAccountView(EmailCodeView):
    @extend_schema(
        operation_id="restoreAccount",
        request=RedeemCodeRequestSerializer,
        responses={200: CredentialsSerializer, **describe_errors(400, 401, 404)},
    )
    def post(self, request: Request) -> Response:
        """Return the credentials of the account that the address is linked to."""
        body = RedeemCodeRequestSerializer.parse(request.data)
        account = restore_account(user=get_request_user(request), **body, now=timezone.now())
        return Response(CredentialsSerializer(account.auth_token).data)
