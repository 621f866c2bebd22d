"""Distinguishing cooking instructions from other prose."""

import re
from collections.abc import Sequence

from sokuri.extraction.morphology import Morpheme, get_last_morpheme, split_morphemes
from sokuri.extraction.normalization import has_hangul
from sokuri.extraction.vocabulary import build_word_pattern, get_words

NOISE = re.compile(build_word_pattern("headings.noise"), re.IGNORECASE)
SUGGESTION = re.compile(build_word_pattern("instructions.suggestions_korean"))
REVIEW_WORD = re.compile(build_word_pattern("instructions.reviews"), re.IGNORECASE)
CRAFT_WORD = re.compile(rf"(?<![A-Za-z]){build_word_pattern('instructions.crafts')}(?![A-Za-z])", re.IGNORECASE)
MIN_REVIEW_WORD_COUNT = 3
# A verb at the start of a clause: "Whisk the eggs", "In a bowl, mash", "we're going to dunk"
ENGLISH_IMPERATIVE = re.compile(
    rf"(?:^|[,:;.!(→] ?|\b{build_word_pattern('instructions.lead_ins_english')} )"
    rf"{build_word_pattern('instructions.verbs_english')}(?![\w'-])(?! (?:is|are|was|of|sugar|rice|cream)\b)"
    r"|\b(?:start|begin) by \w+ing\b",
    re.IGNORECASE,
)
# 볶은 후 is an instruction; 볶은 양파 only describes the onion.
SEQUENCE_NOUNS = frozenset(["후", "뒤", "다음", "채", "거", "것", "건"])
EATING_VERBS = frozenset(["먹", "드시", "들"])
# 데치기, 끝
NOMINAL_ENDING = re.compile(r"(?:기|끝|완성)\W*$")
SENTENCE_PUNCTUATION = re.compile(r"[.!?…][)\"”' ]*$")
# Kiwi tags a plain-style ending (썬다) as connective when no period follows it.
KOREAN_ENDING = re.compile(r"(?:[요죠]|(?<![보마])다)[\W_]*$")
PUNCTUATED_BOUNDARY = re.compile(
    r"(?<=[.!?])(?<!\b[a-z]\.)(?<!tsp\.)(?<!bsp\.)(?<!oz\.) (?![a-z(])|(?<=[가-힣][.!?])(?=[가-힣])"
)


def is_instruction(sentence: str) -> bool:
    return has_cooking_action(sentence) and not (
        sentence.rstrip(" !").endswith("?") or SUGGESTION.search(sentence) or NOISE.search(sentence)
    )


def has_cooking_action(text: str) -> bool:
    if not has_hangul(text):
        return ENGLISH_IMPERATIVE.search(text) is not None
    morphemes = split_morphemes(text)
    return any(is_action(item, morphemes[index + 1 : index + 5]) for index, item in enumerate(morphemes))


def is_action(morpheme: Morpheme, following: Sequence[Morpheme]) -> bool:
    if morpheme.tag == "NNG" and morpheme.form in get_words("instructions.nouns_korean"):
        following = [item for item in following if item.tag not in ("JKO", "JX")]
        if not following or (following[0].tag[0] == "S" and following[0].tag != "SN"):
            return morpheme.form not in ("간", "양념", "반죽", "토핑")
        return following[0].form in ("하", "시키") and is_predicate(following[1:])
    if morpheme.tag == "NNG":
        # Kiwi reads 채썰기 and 말기 as nouns.
        return morpheme.form.endswith("썰기") and not following[1:]
    if morpheme.tag != "VV":
        return False
    if morpheme.form == "만들":
        return any(item.form in ("주", "두", "놓", "ᆫ다", "ᆸ니다") for item in following[:2])
    return morpheme.form in get_words("instructions.verbs_korean") and is_predicate(following)


def is_predicate(following: Sequence[Morpheme]) -> bool:
    """Return whether the verb before `following` states an action, unlike 볶은 양파 or 비벼 먹으면."""
    if following and following[0].tag == "ETM":
        return len(following) > 1 and following[1].form in SEQUENCE_NOUNS
    if len(following) > 2 and following[1].tag in ("VX", "VV") and following[2].tag == "ETM":
        return len(following) > 3 and following[3].form in SEQUENCE_NOUNS
    is_eaten = len(following) > 1 and following[1].form in EATING_VERBS
    return not is_eaten or any(item.form in ("세요", "ᆫ다", "는다", "습니다") for item in following)


def is_sentence_end(text: str) -> bool:
    if SENTENCE_PUNCTUATION.search(text):
        return True
    if not has_hangul(text) or text.endswith(","):
        return False
    last = get_last_morpheme(text[-60:])
    if last is None or text.endswith(")"):
        return text.endswith(")") and has_cooking_action(text)
    is_polite_or_plain = last.tag in ("EC", "JX") and KOREAN_ENDING.search(text) is not None
    return last.tag in ("EF", "ETN") or is_polite_or_plain or NOMINAL_ENDING.search(text) is not None


def split_sentences(text: str) -> list[str]:
    """Split at punctuation and, in Korean, at sentence endings without punctuation."""
    return [sentence for part in PUNCTUATED_BOUNDARY.split(text) for sentence in split_at_endings(part)]


def split_at_endings(text: str) -> list[str]:
    if not has_hangul(text):
        return [text]
    sentences = []
    start = 0
    for morpheme in split_morphemes(text):
        word_end = text[max(morpheme.end - 2, 0) : morpheme.end]
        is_ending = morpheme.tag in ("EF", "EC", "JX") and (
            word_end.endswith(("요", "니다", "죠")) or morpheme.form in ("ᆫ다", "는다")
        )
        is_open = text.count("(", start, morpheme.end) > text.count(")", start, morpheme.end) if is_ending else False
        if (
            is_ending
            and not is_open
            and text[morpheme.end : morpheme.end + 1] == " "
            and not text.startswith(" (", morpheme.end)
        ):
            sentences.append(text[start : morpheme.end].strip())
            start = morpheme.end
    return [*sentences, text[start:].strip()]


def is_review(text: str) -> bool:
    return len({word.lower() for word in REVIEW_WORD.findall(text)}) >= MIN_REVIEW_WORD_COUNT
