"""The word lists in data/*.toml. A key names a list as "<file>.<list>"."""

import re
import tomllib
from collections.abc import Iterable, Mapping
from functools import cache
from importlib.resources import files
from typing import Any


@cache
def read_data_file(file_name: str) -> dict[str, Any]:
    return tomllib.loads((files("sokuri.extraction") / "data" / f"{file_name}.toml").read_text("utf-8"))


@cache
def get_words(key: str) -> frozenset[str]:
    file_name, list_name = key.split(".")
    return frozenset(read_data_file(file_name)[list_name])


def get_table(key: str) -> Mapping[str, Any]:
    file_name, table_name = key.split(".")
    table: Mapping[str, Any] = read_data_file(file_name)[table_name]
    return table


def build_alternation(words: Iterable[str]) -> str:
    """Return a pattern that matches the longest of `words`. Spaces are optional in Korean words."""
    longest_first = sorted(set(words), key=lambda word: (-len(word), word))
    patterns = (re.escape(word).replace(r"\ ", " " if word.isascii() else " ?") for word in longest_first)
    return f"(?:{'|'.join(patterns)})"


def build_word_pattern(*keys: str) -> str:
    return build_alternation(word for key in keys for word in get_words(key))
