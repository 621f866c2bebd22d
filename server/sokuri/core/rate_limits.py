from django.http import HttpRequest
from django_ratelimit.core import is_ratelimited
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from sokuri.core.errors import ApiError, ErrorCode


def enforce_rate_limit(request: HttpRequest, *, group: str, rate: str, key: str | None = None) -> None:
    """Count one request in `group` for `key` (by default the client address), and refuse it above `rate`."""
    get_key = "ip" if key is None else lambda *_: key
    if is_ratelimited(request, group=group, key=get_key, rate=rate, increment=True):
        raise ApiError(ErrorCode.RATE_LIMITED, f"The rate of {rate} for {group} is exceeded.")


def get_client_address(request: Request) -> str:
    """Return the X-Forwarded-For entry of the outermost of NUM_PROXIES proxies. The client controls earlier entries."""
    return BaseThrottle().get_ident(request)
