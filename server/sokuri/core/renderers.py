from functools import lru_cache
from typing import Any

import orjson
from djangorestframework_camel_case.util import camelize
from rest_framework.renderers import JSONRenderer
from rest_framework.utils.encoders import JSONEncoder


class JsonRenderer(JSONRenderer):
    """Renders like CamelCaseJSONRenderer, but with orjson, and converts each distinct key only once."""

    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        if data is None:
            return b""
        return orjson.dumps(camelize_keys(data), default=JSONEncoder().default, option=orjson.OPT_UTC_Z)


def camelize_keys(data: Any) -> Any:
    if isinstance(data, dict):
        return {camelize_key(key): camelize_keys(value) for key, value in data.items()}
    if isinstance(data, list):
        return [camelize_keys(item) for item in data]
    return data


@lru_cache(maxsize=1024)
def camelize_key(key: str) -> str:
    (camel_case_key,) = camelize({key: None})
    return str(camel_case_key)
