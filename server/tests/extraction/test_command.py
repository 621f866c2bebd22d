import io
import json

import pytest
from django.core.management import CommandError, call_command


@pytest.fixture
def run_command(monkeypatch):
    def run(*lines):
        monkeypatch.setattr("sys.stdin", io.StringIO("\n".join(lines)))
        stdout = io.StringIO()
        call_command("extract_recipes", stdout=stdout)
        return [json.loads(line) for line in stdout.getvalue().splitlines()]

    return run


def create_line(kind, text, record_id="a"):
    return json.dumps({"id": record_id, "kind": kind, "title": "", "text": text})


def test_prints_recipe_with_foods_and_calories(run_command):
    [output] = run_command(create_line("caption", "마늘구이 2인분\n재료: 마늘 100~200g\n1. 마늘을 깐다\n2. 굽는다"))

    assert output.pop("kcalTotal") > 100
    assert output == {
        "id": "a",
        "title": "마늘구이",
        "servings": 2,
        "steps": ["마늘을 깐다", "굽는다"],
        "ingredients": [{"name": "마늘", "amount": 100, "amountMax": 200, "unit": "g", "foodId": "garlic"}],
    }


@pytest.mark.parametrize("kind", ["caption", "transcript", "blog_text", "blog_html", "ingredient_list"])
def test_prints_empty_values_for_empty_text(run_command, kind):
    assert run_command(create_line(kind, "")) == [
        {"id": "a", "title": "", "servings": None, "kcalTotal": 0, "steps": [], "ingredients": []}
    ]


def test_prints_one_line_per_record_and_skips_empty_lines(run_command):
    outputs = run_command(create_line("caption", "", "a"), "", create_line("caption", "", "b"))

    assert [output["id"] for output in outputs] == ["a", "b"]


@pytest.mark.parametrize("line", ["{", "[]", create_line("video", ""), create_line("caption", None)])
def test_names_invalid_line(run_command, line):
    with pytest.raises(CommandError, match="Line 2"):
        run_command(create_line("caption", ""), line)
