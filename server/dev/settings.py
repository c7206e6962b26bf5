"""Settings for development and tests: one process that needs only PostgreSQL."""

from config.settings.base import *  # noqa: F403
from config.settings.base import INSTALLED_APPS, MIDDLEWARE, env

SECRET_KEY = "development-only"
ALLOWED_HOSTS = ["*"]
ROOT_URLCONF = "dev.urls"

API_HOST = env.str("API_HOST", default="127.0.0.1")
API_PORT = env.int("API_PORT", default=8000)
PUBLIC_URL = env.str("PUBLIC_URL", default=f"http://{API_HOST}:{API_PORT}")

# The app's browser preview is served from another port.
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_EXPOSE_HEADERS = ["Retry-After"]

CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}

MAILER = "dev.fake_mailer.FakeMailer"
PUSH_SERVICE = "dev.fake_push_service.FakePushService"

CELERY_BROKER_URL = "memory://localhost"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
# Eager tasks run one after another, so more senders would add nothing.
PUSH_SENDER_COUNT = 1
EMAIL_SENDER_COUNT = 1
