"""Development settings: localhost services, printed mail and replayed sample links."""

from dev.environment import load_development_environment

load_development_environment()

from config.settings.base import *  # noqa: E402, F403
from config.settings.base import BASE_DIR, INSTALLED_APPS, MIDDLEWARE, SIGN_IN_RATES  # noqa: E402

INSTALLED_APPS.append("dev")

MIDDLEWARE.insert(1, "whitenoise.middleware.WhiteNoiseMiddleware")
WHITENOISE_USE_FINDERS = True
STATIC_ROOT = None  # type: ignore[assignment]

EMAIL_BACKEND = "dev.mail.PrintingEmailBackend"
EMAIL_FILE_PATH = BASE_DIR / ".data" / "mail"
DEFAULT_FROM_EMAIL = "Sokuri <sokuri@localhost>"

# Every end-to-end flow signs in from the same client address.
SIGN_IN_RATES.update(code_per_address="100/h", code_per_client="10000/h", verify_per_client="10000/h")

OUTBOUND_TRANSPORT = "dev.replay.ReplayTransport"
