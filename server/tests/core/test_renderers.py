from datetime import UTC, date, datetime
from uuid import UUID

import pytest
from django.utils.translation import gettext_lazy
from djangorestframework_camel_case.render import CamelCaseJSONRenderer

from sokuri.core.errors import ErrorCode
from sokuri.core.renderers import JsonRenderer


def test_output_equals_that_of_the_library_renderer():
    data = {"has_more": True, "records": [{"protein_g": 1.5, "food_id": "green_onion", "steps": ["a_b"]}, None]}

    assert JsonRenderer().render(data) == CamelCaseJSONRenderer().render(data)


@pytest.mark.parametrize(
    "value",
    [
        None,
        '김치 "찌개" 🍲\n',
        UUID(int=1),
        date(2027, 1, 12),
        datetime(2027, 1, 12, 9, 30, tzinfo=UTC),
        datetime(2027, 1, 12, 9, 30, 0, 120, tzinfo=UTC),
        ErrorCode.NOT_FOUND,
        gettext_lazy("Not found."),
    ],
)
def test_a_value_is_encoded_as_the_library_renderer_encodes_it(value):
    assert JsonRenderer().render(value) == CamelCaseJSONRenderer().render(value)
