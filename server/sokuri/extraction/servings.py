"""The number of servings."""

import re
from collections.abc import Iterable

NUMERALS = {"one": 1, "two": 2, "three": 3, "four": 4, "six": 6}
COUNT = r"(?:(?<![\d.])\d{1,2}(?:\.5)?(?!\d)|one|two|three|four|six)"
RANGE_END = r"(?: ?(?:[~\-–,]|to) ?\d{1,2})?"
# 2~3인분, 4인 기준, (2인), Serves 3, Yield: 4, 5 servings
SERVINGS = re.compile(
    rf"({COUNT}){RANGE_END} ?(?:인분|인 ?(?:기준|분량|용|가족|(?=\)))|(?:servings?|portions?|people)\b)"
    rf"|\b(?:serves|servings?|feeds|portions|yields?(?=:? ?\d+$))\b:? ?({COUNT}){RANGE_END}",
    re.IGNORECASE,
)
# 1인분에 300kcal, 1인분당, per 1 serving
PER_SERVING = re.compile(r" ?(?:당|에|씩|칼로리|열량|영양|=)")
FIRST_NUMBER = re.compile(r"\d{1,3}")


def find_servings(lines: Iterable[str]) -> int | None:
    """Return the first stated number of servings, or the lower bound of a range."""
    for line in lines:
        for match in SERVINGS.finditer(line):
            count = (match[1] or match[2]).lower()
            if not PER_SERVING.match(line, match.end()) and (servings := NUMERALS.get(count) or int(float(count))):
                return servings
    return None


def parse_yield(lines: list[str]) -> int | None:
    """Return the servings of a yield field, whose number needs no unit: "3", "3 bowls"."""
    number = FIRST_NUMBER.search(" ".join(lines))
    return find_servings(lines) or (int(number[0]) or None if number else None)
