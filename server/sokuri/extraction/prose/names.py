"""The words of a food's name within a sentence."""

import re
from collections.abc import Container

MAX_MODIFIER_COUNT = 2


def find_name_start(words: list[re.Match[str]], index: int, modifiers: Container[str], min_start: int) -> int:
    """Return where the name at `words[index]` starts, with the `modifiers` directly before it and after `min_start`."""
    start = words[index].start()
    for word in reversed(words[max(index - MAX_MODIFIER_COUNT, 0) : index]):
        if word.start() < min_start or word.end() + 1 != start or word[0].lower() not in modifiers:
            break
        start = word.start()
    return start
