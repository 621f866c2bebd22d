"""Korean morphemes, from Kiwi."""

from functools import cache, lru_cache
from typing import NamedTuple

from kiwipiepy import Kiwi

# Kiwi's time grows faster than the length of a text without sentence boundaries.
MAX_ANALYZED_LENGTH = 400
# Sentence endings, and the subject, object and topic particles
CLAUSE_TAGS = frozenset(["EF", "JKS", "JKO", "JX"])
# Connective endings that can occur in a name: 얇게 썬 고기, 썰어 둔 파
ADVERBIAL_ENDINGS = frozenset(["게", "어", "지"])


class Morpheme(NamedTuple):
    form: str
    # The Sejong part-of-speech tag: VV is a verb, EC a connective ending, ETM an adnominal ending.
    tag: str
    start: int
    end: int


@cache
def get_analyzer() -> Kiwi:
    return Kiwi(load_multi_dict=False, num_workers=0)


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
    """Return whether `text` has the grammar of a clause (팬에 기름을 두르고) rather than a noun phrase (채 썬 양파)."""
    return any(
        item.tag in CLAUSE_TAGS or (item.tag == "EC" and item.form not in ADVERBIAL_ENDINGS)
        for item in split_morphemes(text)
    )
