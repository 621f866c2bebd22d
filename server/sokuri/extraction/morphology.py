"""Korean morphemes, from Kiwi."""

from functools import cache, lru_cache
from typing import NamedTuple

from kiwipiepy import Kiwi

# Kiwi's time grows faster than the length of a text without sentence boundaries.
MAX_ANALYZED_LENGTH = 400
# 두르고, 끓으면, 썰어서
CLAUSE_ENDINGS = frozenset(
    ["고", "구", "어서", "면", "으면", "며", "으며", "다가", "는데", "ᆫ데", "니까", "으니까", "지만"]
)
TOPIC_PARTICLES = frozenset(["은", "는", "도"])


class Morpheme(NamedTuple):
    form: str
    # The Sejong part-of-speech tag: VV is a verb, EC a connective ending, ETM an adnominal ending.
    tag: str
    start: int
    end: int


@cache
def get_analyzer() -> Kiwi:
    return Kiwi(load_multi_dict=False, num_workers=1)


@lru_cache(maxsize=2048)
def split_morphemes(text: str) -> tuple[Morpheme, ...]:
    return tuple(
        Morpheme(token.form, token.tag.split("-")[0], offset + token.start, offset + token.end)
        for offset in range(0, len(text), MAX_ANALYZED_LENGTH)
        for token in get_analyzer().tokenize(text[offset : offset + MAX_ANALYZED_LENGTH])
    )


def get_last_morpheme(text: str) -> Morpheme | None:
    """Return the last morpheme that is not punctuation."""
    return next((item for item in reversed(split_morphemes(text)) if item.tag[0] not in "SW" or item.tag == "SL"), None)


def is_clause(text: str) -> bool:
    """Return whether `text` has the grammar of a clause (팬에 기름을 두르고) rather than a noun phrase (채 썬 양파).

    Kiwi splits unknown names arbitrarily (분모자, 중화면), so only unambiguous endings of whole words count.
    """
    morphemes = split_morphemes(text)
    has_modifier = any(item.tag == "ETM" for item in morphemes)
    for item in morphemes:
        following = text[item.end : item.end + 1]
        if following.isalnum():
            continue
        is_inner = following == " "
        if item.tag in ("EF", "EC") and text[: item.end].endswith(("요", "니다", "죠")):
            return True
        if item.tag == "EF" and " " in text and item.form.endswith("다"):
            return True
        if item.tag == "EC" and item.form in CLAUSE_ENDINGS and (is_inner or not item.form.endswith("면")):
            return True
        # In 물에 불린 당면 and 기름을 뺀 참치, the particle is part of a modifier.
        is_particle = item.tag in ("JKO", "JKS", "JKB") or (item.tag == "JX" and item.form in TOPIC_PARTICLES)
        if (
            is_particle
            and not has_modifier
            and (is_inner or item.form in ("을", "를", "에"))
            and item.form not in ("랑", "이랑", "와", "과")
        ):
            return True
    return False
