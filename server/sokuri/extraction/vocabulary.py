"""The word lists in data/*.toml."""

import re
import tomllib
from collections.abc import Iterable
from functools import cache
from importlib.resources import files


@cache
def get_words(key: str) -> frozenset[str]:
    """Return the list that `key` names as "<file>.<list>"."""
    file_name, list_name = key.split(".")
    source = (files("sokuri.extraction") / "data" / f"{file_name}.toml").read_text("utf-8")
    return frozenset(tomllib.loads(source)[list_name])


def build_alternation(words: Iterable[str]) -> str:
    """Return a pattern that matches the longest of `words`. Spaces are optional in Korean words."""
    longest_first = sorted(set(words), key=lambda word: (-len(word), word))
    patterns = (re.escape(word).replace(r"\ ", " " if word.isascii() else " ?") for word in longest_first)
    return f"(?:{'|'.join(patterns)})"


def build_word_pattern(*keys: str) -> str:
    return build_alternation(word for key in keys for word in get_words(key))
