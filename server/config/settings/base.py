"""Settings shared by `config.settings.production` and `dev.settings`."""

import zoneinfo
from pathlib import Path

import environ

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

# With an empty search path, zoneinfo reads the locked tzdata package. The operating system's
# zone rules can be older.
zoneinfo.reset_tzpath([])

INSTALLED_APPS = [
    "rest_framework",
    "rest_framework.authtoken",
    "drf_spectacular",
    "pages",
    "accounts",
    "study",
    "sync",
    "reminders",
    "exports",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
    }
]

AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

DATABASES = {"default": env.db("DATABASE_URL", default="postgres:///fukuro")}

# `config.asgi` enables the pool. Celery workers fork, and a pool does not survive a fork.
if env.bool("DATABASE_POOL_ENABLED", default=False):
    DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
    DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=10),
        # Requests queue here during a burst. The app waits 30 s for a response.
        "timeout": 10,
    }

TIME_ZONE = "UTC"
LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("ja", "Japanese")]
LOCALE_PATHS = [BASE_DIR / "locale"]

# 2.5 MB, the limit on any request body.
DATA_UPLOAD_MAX_MEMORY_SIZE = 2_621_440

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "UNAUTHENTICATED_USER": None,
    "DEFAULT_PARSER_CLASSES": ["rest_framework.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "api.error_handlers.handle_api_exception",
    "NON_FIELD_ERRORS_KEY": "body",
    "URL_FORMAT_OVERRIDE": None,
    "COERCE_DECIMAL_TO_STRING": False,
    # A rejection repeats the id that was sent, and UTF-8 cannot encode a lone surrogate.
    "UNICODE_JSON": False,
    "DEFAULT_THROTTLE_CLASSES": ["api.throttles.AccountThrottle"],
    # An empty value lifts a limit. The per-IP rates allow for a school behind one address.
    "DEFAULT_THROTTLE_RATES": {
        "account": env.str("THROTTLE_ACCOUNT_RATE", default="600/minute") or None,
        "registration": env.str("THROTTLE_REGISTRATION_RATE", default="1000/hour") or None,
        "email_code": env.str("THROTTLE_EMAIL_CODE_RATE", default="1000/hour") or None,
    },
    # With the framework's default of None, a client could choose its IP in X-Forwarded-For.
    "NUM_PROXIES": env.int("NUM_PROXIES", default=0),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Fukuro API",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "CoinReason": "study.models.CoinReason",
        "ErrorCode": "api.errors.ErrorCode",
        "MaterialType": "study.models.MaterialType",
        "Operation": "sync.serializers.changes.Operation",
        "RejectionCode": "sync.rejections.RejectionCode",
        "ReviewStatus": "study.models.ReviewStatus",
    },
}

PUSH_GATEWAY_URL = env.str("PUSH_GATEWAY_URL", default="")
IOS_BUNDLE_ID = env.str("IOS_BUNDLE_ID", default="app.fukuro.mobile")

# Sender tasks for each reminder run. Match them to the total concurrency of each queue's workers.
PUSH_SENDER_COUNT = env.int("PUSH_SENDER_COUNT", default=4)
EMAIL_SENDER_COUNT = env.int("EMAIL_SENDER_COUNT", default=2)

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
}
