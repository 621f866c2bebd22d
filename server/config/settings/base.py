"""Settings common to every environment. docs/deployment.md lists the variables."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ
from botocore.config import Config

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
REDIS_URL = env.str("REDIS_URL")

INSTALLED_APPS = [
    "sokuri.accounts",
    "sokuri.core",
    "sokuri.diary",
    "sokuri.feed",
    "sokuri.foods",
    "sokuri.fridge",
    "sokuri.imports",
    "sokuri.media",
    "sokuri.moderation",
    "sokuri.plans",
    "sokuri.products",
    "sokuri.recipes",
    "sokuri.sync",
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "drf_spectacular",
    "rest_framework",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.locale.LocaleMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

ROOT_URLCONF = "config.urls"
AUTH_USER_MODEL = "accounts.User"
# Only staff have a password and a cookie session.
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator", "OPTIONS": {"min_length": 12}},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]
SESSION_COOKIE_AGE = 12 * 60 * 60

DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("ko", "한국어")]
STATIC_URL = "static/"
STATIC_ROOT = BASE_DIR / ".data" / "static"

DATABASES = {
    "default": {
        **env.db_url("DATABASE_URL"),
        "CONN_HEALTH_CHECKS": True,
    }
}
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", 10),
    "timeout": 10,
    # After this the next request reconnects. The default backoff continues for minutes after PostgreSQL is back.
    "reconnect_timeout": 2,
}

CACHES = {
    "default": {
        "BACKEND": "django_redis.cache.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": {"SOCKET_CONNECT_TIMEOUT": 2, "SOCKET_TIMEOUT": 2},
    }
}

# RedisChannelLayer drops idle sockets with a Redis TimeoutError; the pub/sub layer does not.
CHANNEL_LAYERS = {
    "default": {"BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer", "CONFIG": {"hosts": [REDIS_URL]}}
}

MEDIA_ROOT = env.str("MEDIA_ROOT", str(BASE_DIR / ".data" / "media"))
STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
if bucket_name := env.str("MEDIA_BUCKET", ""):
    # boto3 reads AWS_ACCESS_KEY_ID, AWS_SECRET_ACCESS_KEY and AWS_ENDPOINT_URL itself.
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": bucket_name,
            # With the default timeouts, an unresponsive store occupies an API thread for five minutes.
            "client_config": Config(connect_timeout=3, read_timeout=8, retries={"total_max_attempts": 2}),
        },
    }

# No result backend: ImportJob holds the result, and a Redis backend blocks for 20 s when Redis is down.
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS: dict[str, Any] = {"socket_connect_timeout": 2, "socket_timeout": 5}
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_TASK_DEFAULT_QUEUE = "default"
CELERY_BEAT_SCHEDULE = {
    "recover-imports": {"task": "sokuri.imports.tasks.recover_imports", "schedule": timedelta(seconds=10)},
    "delete-unused-media": {"task": "sokuri.media.tasks.delete_unused_media", "schedule": timedelta(hours=1)},
    "purge-deleted-users": {"task": "sokuri.accounts.tasks.purge_deleted_users", "schedule": timedelta(minutes=10)},
    "delete-expired-credentials": {
        "task": "sokuri.accounts.tasks.delete_expired_credentials",
        "schedule": timedelta(hours=1),
    },
}

EMAIL_TIMEOUT = 10
SIGN_IN_RATES = {"code_per_address": "5/h", "code_per_client": "30/h", "verify_per_client": "60/h"}
RATELIMIT_IP_META_KEY = "sokuri.core.rate_limits.get_client_address"
SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(days=60)}
OIDC_PROVIDERS = env.json("OIDC_PROVIDERS", [])

# Dotted path of the class that sends import requests, as EMAIL_BACKEND names the mail backend.
OUTBOUND_TRANSPORT = "sokuri.imports.sources.transport.NetworkTransport"
OUTBOUND_PROXY_URL = env.str("OUTBOUND_PROXY_URL", "")
SPEECH_MODEL_DIRECTORY = env.str("SPEECH_MODEL_DIRECTORY", "")

REST_FRAMEWORK: dict[str, Any] = {
    # The JSON encoder writes the same ISO 8601 text, without looking up the time zone for each value.
    "DATETIME_FORMAT": None,
    "DEFAULT_AUTHENTICATION_CLASSES": ["sokuri.accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["sokuri.core.parsers.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["sokuri.core.renderers.JsonRenderer"],
    "DEFAULT_SCHEMA_CLASS": "sokuri.core.schema.ErrorAwareSchema",
    "EXCEPTION_HANDLER": "sokuri.core.exception_handler.handle_exception",
    "NUM_PROXIES": 0,
    "TIME_INPUT_FORMATS": ["%H:%M:%S", "%H:%M"],
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Sokuri API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "ErrorCodeEnum": "sokuri.core.errors.ErrorCode",
        "FeedbackCategoryEnum": "sokuri.accounts.models.FeedbackCategory",
        "FridgeCategoryEnum": "sokuri.fridge.models.FridgeCategory",
        "ImportErrorEnum": "sokuri.imports.models.ImportErrorCode",
        "ImportStatusEnum": "sokuri.imports.models.ImportStatus",
        "PlatformEnum": "sokuri.recipes.models.Platform",
        "RetailerEnum": "sokuri.accounts.models.Retailer",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enums",
        "sokuri.core.schema.require_response_properties",
    ],
}

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"console": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "console"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
}
