"""Sentence boundaries, which Korean captions and speech often leave unpunctuated."""

import re

from sokuri.extraction.ingredients.brackets import MASK, mask_parentheses
from sokuri.extraction.morphology import Morpheme, get_last_morpheme, split_morphemes
from sokuri.extraction.normalization import has_hangul
from sokuri.extraction.prose.instructions import SCHEDULE_ENTRY

# Enough for the last few words.
ENDING_LENGTH = 60
FINAL_PUNCTUATION = re.compile(r"[.!?…][)\"”' ]*$")
# 데치기, 넣으면 끝
NOMINAL_ENDING = re.compile(r"(?:기|끝|완성)\W*$")
# 썰어요, 썬다. Without a period, Kiwi often tags these as connective.
VERB_ENDING = re.compile(r"(?:[요죠]|(?<![보마])다)[\W_]*$")
# After a period, unless it ends an abbreviation (tsp.) or a remark in parentheses follows.
PUNCTUATED_BOUNDARY = re.compile(
    r"(?<=[.!?])(?<!\b[a-z]\.)(?<!tsp\.)(?<!bsp\.)(?<!oz\.)(?<!lb\.) (?![a-z(])|(?<=[가-힣][.!?])(?=[가-힣])"
)


def is_sentence_end(text: str) -> bool:
    ending = text[-ENDING_LENGTH:]
    if FINAL_PUNCTUATION.search(ending) or SCHEDULE_ENTRY.search(ending):
        return True
    if not has_hangul(ending) or ending.endswith(","):
        return False
    if ending.endswith(")"):
        return is_sentence_end(ending.rpartition("(")[0].strip())
    last = get_last_morpheme(ending)
    tag = last.tag if last else ""
    return tag in ("EF", "ETN") or bool(
        NOMINAL_ENDING.search(ending) or (tag in ("EC", "JX") and VERB_ENDING.search(ending))
    )


def split_sentences(text: str) -> list[str]:
    return [sentence for part in PUNCTUATED_BOUNDARY.split(text) for sentence in split_at_endings(part)]


def split_at_endings(text: str) -> list[str]:
    if not has_hangul(text):
        return [text]
    masked = mask_parentheses(text)
    sentences = []
    start = 0
    for morpheme in split_morphemes(text):
        following = masked[morpheme.end : morpheme.end + 2]
        if following.startswith(" ") and MASK not in following and is_final_ending(morpheme, text):
            sentences.append(text[start : morpheme.end].strip())
            start = morpheme.end
    return [sentence for sentence in (*sentences, text[start:].strip()) if sentence]


def is_final_ending(morpheme: Morpheme, text: str) -> bool:
    is_polite = text.endswith(("요", "니다", "죠"), 0, morpheme.end)
    # 싱겁다 싶으면 and 익는다 하면 continue the sentence.
    is_plain = morpheme.form in ("ᆫ다", "는다") and not text.startswith((" 싶", " 하면", " 생각"), morpheme.end)
    return morpheme.tag in ("EF", "EC", "JX") and (is_polite or is_plain)
