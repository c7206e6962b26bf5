"""Signed unsubscribe links. They never expire, because an old email must keep working."""

from uuid import UUID

from django.conf import settings
from django.core.signing import Signer
from django.urls import reverse

SIGNATURE_SALT = "reminders.unsubscribe"


def build_unsubscribe_url(user_id: UUID) -> str:
    token = Signer(salt=SIGNATURE_SALT).sign(user_id.hex)
    return f"{settings.PUBLIC_URL}{reverse('unsubscribe', query={'token': token})}"


def parse_unsubscribe_token(token: str) -> UUID:
    """Return the user id in `token`, or raise `BadSignature`."""
    return UUID(Signer(salt=SIGNATURE_SALT).unsign(token))
