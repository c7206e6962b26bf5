import logging
from typing import TYPE_CHECKING

from django.core.cache import caches
from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle, UserRateThrottle

if TYPE_CHECKING:
    # `rest_framework.views` imports this module through DEFAULT_THROTTLE_CLASSES.
    from rest_framework.views import APIView

logger = logging.getLogger(__name__)


class FailOpenThrottle(SimpleRateThrottle):
    """Allows every request while Redis is down, because sync must work without it."""

    # Under ASGI, the default `cache` proxy gives each request a new backend and Redis connection.
    cache = caches["default"]

    def allow_request(self, request: Request, view: "APIView") -> bool:
        try:
            return super().allow_request(request, view)
        except RedisError as error:
            logger.warning("Rate limit not applied: scope=%s error=%r", self.scope, error)
            return True


class AccountThrottle(FailOpenThrottle, UserRateThrottle):
    scope = "account"


class IpAddressThrottle(FailOpenThrottle):
    def get_cache_key(self, request: Request, view: "APIView") -> str:
        return self.cache_format % {"scope": self.scope, "ident": self.get_ident(request)}


class RegistrationThrottle(IpAddressThrottle):
    scope = "registration"


class EmailCodeThrottle(IpAddressThrottle):
    scope = "email_code"
