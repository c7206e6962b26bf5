"""Signed download links, which let a browser fetch an export without the account's token."""

from dataclasses import asdict, dataclass
from datetime import datetime, timedelta

from django.core.signing import Signer
from django.urls import reverse

from accounts.models import User

SIGNATURE_SALT = "exports.download"
LINK_LIFETIME = timedelta(minutes=10)


@dataclass(frozen=True, kw_only=True)
class DownloadLink:
    user_id: str
    dataset_name: str
    language: str
    expiry_timestamp: float

    def is_expired(self, *, now: datetime) -> bool:
        return now.timestamp() >= self.expiry_timestamp


def build_download_path(*, user: User, dataset_name: str, now: datetime) -> str:
    link = DownloadLink(
        user_id=user.id.hex,
        dataset_name=dataset_name,
        language=user.preferences.language,
        expiry_timestamp=(now + LINK_LIFETIME).timestamp(),
    )
    token = Signer(salt=SIGNATURE_SALT).sign_object(asdict(link))
    # The token is in the query string, because Django logs the path of a failed request.
    return reverse("download-export", query={"token": token})


def parse_download_token(token: str) -> DownloadLink:
    """Return the link in `token`, even if it has expired, or raise `BadSignature`."""
    return DownloadLink(**Signer(salt=SIGNATURE_SALT).unsign_object(token))
