from datetime import UTC, datetime

import factory
from factory.django import DjangoModelFactory

from accounts.models import Preferences, Profile, User


class PreferencesFactory(DjangoModelFactory):
    class Meta:
        model = Preferences

    client_id = "me"
    version = 1
    updated_at = datetime(1970, 1, 1, tzinfo=UTC)
    time_zone = "Asia/Tokyo"
    language = "en"


class ProfileFactory(DjangoModelFactory):
    class Meta:
        model = Profile

    client_id = "me"
    version = 2
    updated_at = datetime(1970, 1, 1, tzinfo=UTC)


class TokenFactory(DjangoModelFactory):
    class Meta:
        model = "authtoken.Token"


class UserFactory(DjangoModelFactory):
    """A whole account. Override a related field as in `preferences__language="ja"`."""

    class Meta:
        model = User
        skip_postgeneration_save = True

    sync_version = 2
    # 19:00 in Tokyo.
    next_reminder_at = datetime(2027, 1, 9, 10, 0, tzinfo=UTC)
    preferences = factory.RelatedFactory(PreferencesFactory, "user")
    profile = factory.RelatedFactory(ProfileFactory, "user")
    auth_token = factory.RelatedFactory(TokenFactory, "user")
