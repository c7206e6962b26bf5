"""The default settings, read from the environment. docs/deployment.md lists the variables."""

import os
from urllib.parse import urlsplit

from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *  # noqa: F403
from config.settings.base import env

REQUIRED_VARIABLES = [
    "DATABASE_URL",
    "EMAIL_FROM",
    "EMAIL_HOST",
    "PUBLIC_URL",
    "PUSH_GATEWAY_URL",
    "REDIS_URL",
    "SECRET_KEY",
]
if missing_variables := [name for name in REQUIRED_VARIABLES if not os.environ.get(name)]:
    raise ImproperlyConfigured(f"Missing environment variables: {', '.join(missing_variables)}")

# Secrets bypass `env`, which reads a value that starts with `$` as the name of another variable.
SECRET_KEY = os.environ["SECRET_KEY"]
EMAIL_HOST_PASSWORD = os.environ.get("EMAIL_HOST_PASSWORD", "")

PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
if not PUBLIC_URL.startswith("https://"):
    raise ImproperlyConfigured(f"PUBLIC_URL must start with https://: PUBLIC_URL={PUBLIC_URL!r}")

# A container's health check calls http://localhost/health, bypassing the proxy.
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname, "localhost"]
SECURE_REDIRECT_EXEMPT = [r"^health$"]

# The reverse proxy terminates TLS and overwrites this header.
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

REDIS_URL = env.str("REDIS_URL")
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        # The throttles allow a request when Redis fails, so an outage must be detected quickly.
        "OPTIONS": {"socket_connect_timeout": 0.5, "socket_timeout": 0.5},
    }
}
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        # The layer blocks for 5 s on each read. A shorter `socket_timeout` drops idle sockets.
        "CONFIG": {
            "hosts": [{"address": REDIS_URL, "socket_connect_timeout": 0.5, "socket_timeout": 15}]
        },
    }
}
CELERY_BROKER_URL = REDIS_URL

MAILER = "accounts.mailer.SmtpMailer"
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM")
EMAIL_HOST = env.str("EMAIL_HOST")
EMAIL_HOST_USER = env.str("EMAIL_HOST_USER", default="")
EMAIL_USE_SSL = env.bool("EMAIL_USE_SSL", default=False)
EMAIL_USE_TLS = env.bool("EMAIL_USE_TLS", default=not EMAIL_USE_SSL)
EMAIL_PORT = env.int("EMAIL_PORT", default=465 if EMAIL_USE_SSL else 587)
EMAIL_TIMEOUT = 10

PUSH_SERVICE = "reminders.gorush.GorushPushService"
