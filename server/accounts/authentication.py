import hashlib
from typing import cast

from rest_framework.authentication import TokenAuthentication
from rest_framework.authtoken.models import Token
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from accounts.models import DeletedToken, User
from api.errors import AccountDeletedError


class BearerTokenAuthentication(TokenAuthentication):
    """Tells a deleted account's token from an unknown one: only the first erases a device."""

    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, Token]:
        try:
            return super().authenticate_credentials(key)
        except AuthenticationFailed:
            if DeletedToken.objects.filter(digest=compute_token_digest(key)).exists():
                raise AccountDeletedError from None
            raise


def compute_token_digest(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def get_request_user(request: Request) -> User:
    """Return the account of a request that passed the default `IsAuthenticated` permission."""
    return cast(User, request.user)
