"""Boundaries in Korean speech that has no polite sentence endings to split at."""

import re

from sokuri.extraction.morphology import split_morphemes
from sokuri.extraction.normalization import has_hangul
from sokuri.extraction.vocabulary import get_words

# 썰어, 썰어라, 썬다, 넣는다, 썰기
COMMAND_ENDINGS = frozenset(["어", "어라", "ᆫ다", "는다", "기"])
# Kiwi reads these as nouns.
NOMINAL_COMMAND = re.compile(r"(?:썰기|다지기| 준비| 투하)$")
# In polite speech a cue also ends in 넣어 by chance, with 주세요 in the next cue.
MIN_COMMAND_CUE_SHARE = 0.25
# 썰어 주고, 볶다가, 끓이시는데, 섞어 줘, 볶은 다음에; the group is the word.
CLAUSE_END = re.compile(r"(?<!\S)(\S{0,10}(?:고|다가|는데|건데|줘)|다음에?) (?!나서|있|싶)")
# These end like a clause, but start one.
CONJUNCTIONS = frozenset(["그리고", "여기다가", "여기에다가", "거기다가", "게다가"])


def ends_with_command(text: str) -> bool:
    """Return whether `text` ends with a cooking verb that is not polite: 볶아, 볶아 줘, 볶는다, 볶기."""
    if NOMINAL_COMMAND.search(text):
        return True
    morphemes = [item for item in split_morphemes(text) if item.tag[0] != "S"]
    if len(morphemes) < 2 or morphemes[-1].form not in COMMAND_ENDINGS:
        return False
    verb = morphemes[-2]
    return verb.tag in ("VV", "VX") and verb.form in {"주", "내", *get_words("instructions.verbs_korean")}


def join_casual_cues(cues: list[str]) -> list[str]:
    """Join `cues` into one passage, or into one per command if the speaker is casual."""
    is_command = [has_hangul(cue) and ends_with_command(cue) for cue in cues]
    if sum(is_command) < MIN_COMMAND_CUE_SHARE * len(cues):
        return [" ".join(cues)]
    text = "".join(cue + ("\n" if is_last else " ") for cue, is_last in zip(cues, is_command, strict=True))
    return text.strip().split("\n")


def split_clauses(sentence: str, max_length: int) -> list[str]:
    """Split `sentence` after clauses, into parts of up to `max_length` characters where its clauses allow."""
    ends = [match.end() for match in CLAUSE_END.finditer(sentence) if match[1] not in CONJUNCTIONS]
    parts = []
    start = previous_end = 0
    for end in [*ends, len(sentence)]:
        if end - start > max_length and previous_end > start:
            parts.append(sentence[start:previous_end].strip())
            start = previous_end
        previous_end = end
    return [*parts, sentence[start:].strip()]
