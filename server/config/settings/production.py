"""Production settings. A missing secret raises ImproperlyConfigured at startup."""

from config.settings.base import *  # noqa: F403
from config.settings.base import LOGGING, MIDDLEWARE, REST_FRAMEWORK, env

vars().update(env.email_url("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

MIDDLEWARE.insert(1, "whitenoise.middleware.WhiteNoiseMiddleware")

REST_FRAMEWORK["NUM_PROXIES"] = env.int("TRUSTED_PROXY_COUNT", 1)

# Only these loggers print. The HTTP clients and parsers of an import would log the URLs and text that they read.
LOGGING["root"]["level"] = "CRITICAL"
LOGGING["loggers"] = {
    name: {"handlers": ["console"], "level": "WARNING", "propagate": False}
    for name in ("asyncio", "celery", "channels_redis", "django", "gunicorn.error", "psycopg", "sokuri", "uvicorn")
}
LOGGING["loggers"]["uvicorn.error"] = {"level": "WARNING"}
LOGGING["loggers"]["uvicorn.access"] = {"level": "WARNING"}
LOGGING["formatters"]["console"]["class"] = "sokuri.core.logs.RedactingFormatter"

CSRF_COOKIE_SECURE = True
SESSION_COOKIE_SECURE = True
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_SSL_REDIRECT = True
