from djangorestframework_camel_case.render import CamelCaseJSONRenderer

from sokuri.core.renderers import JsonRenderer


def test_output_equals_that_of_the_library_renderer():
    data = {"has_more": True, "records": [{"protein_g": 1.5, "food_id": "green_onion", "steps": ["a_b"]}, None]}

    assert JsonRenderer().render(data) == CamelCaseJSONRenderer().render(data)
