import pytest
from rest_framework.exceptions import ValidationError

from sokuri.core.validation import TextField


@pytest.mark.parametrize("text", ["\u200b", "\ufeff \u200d", "\u3164"])
def test_invisible_text_is_refused_as_blank(text):
    with pytest.raises(ValidationError, match="blank"):
        TextField().run_validation(text)


def test_invisible_optional_text_becomes_empty():
    assert TextField(allow_blank=True).run_validation("\u200b") == ""


def test_joiner_within_an_emoji_is_kept():
    assert TextField().run_validation("👩\u200d🍳") == "👩\u200d🍳"
