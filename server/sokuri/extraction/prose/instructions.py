"""Distinguishing cooking instructions from other prose."""

import re
from collections.abc import Sequence

from sokuri.extraction.ingredients.brackets import remove_parentheses
from sokuri.extraction.morphology import Morpheme, split_morphemes
from sokuri.extraction.normalization import has_hangul
from sokuri.extraction.vocabulary import build_word_pattern, get_words

NOISE = re.compile(build_word_pattern("headings.noise"), re.IGNORECASE)
NARRATION = re.compile(build_word_pattern("instructions.narration_korean"))
SUGGESTION = re.compile(build_word_pattern("instructions.suggestions_korean"))
# A verb at the start of a clause: "Whisk the eggs", "In a bowl, mash", "we're going to dunk"
ENGLISH_IMPERATIVE = re.compile(
    rf"(?:^|[,:;.!(→] ?|\b{build_word_pattern('instructions.lead_ins_english')} )"
    rf"{build_word_pattern('instructions.verbs_english')}(?![\w'-])(?! (?:is|are|was|of|sugar|rice|cream)\b)"
    # Not verbs in general: "Make sure to subscribe", "Cream cheese"
    r"|\b(?:start|begin) by \w+ing\b|^make [a-z ]{1,30}: \d|^cream (?:the |together |\d[\d /]* \S+ [a-z]+ and )",
    re.IGNORECASE,
)
# I'm adding the garlic. The group is the verb without -ing.
ENGLISH_PROGRESSIVE = re.compile(r"\b(?:i'm|i am|we're|we are) (?:just |now |also )?([a-z]{2,12})ing\b", re.IGNORECASE)
# That goes in the oven, in goes the butter, Oven to 400°F, Into a baking dish
ENGLISH_GOES_IN = re.compile(
    r"\b(?:goes|go) (?:right |straight )?(?:in|into|on top)\b|\bin (?:goes|go)\b"
    r"|^oven (?:to|at|on) \d|^(?:into|onto) (?:a|the) ",
    re.IGNORECASE,
)
# 볶은 후 is an instruction; 볶은 양파 only describes the onion.
SEQUENCE_NOUNS = frozenset(["후", "뒤", "다음", "채", "거", "것", "건"])
EATING_VERBS = frozenset(["먹", "드시", "들"])
# 비벼 드세요 and 비벼 먹는다 are instructions to serve.
SERVING_ENDINGS = frozenset(["세요", "ᆫ다", "는다", "습니다"])
# 만들어 주세요 is an instruction, and 만들어 봤어요 is an introduction.
AFTER_MAKE = frozenset(["주", "두", "놓", "ᆫ다", "ᆸ니다"])
# These name a thing unless 하다 follows.
OBJECT_NOUNS = frozenset(["간", "양념", "반죽", "토핑"])
# A line of a baking schedule: 1차 발효 60분
SCHEDULE_ENTRY = re.compile(
    rf"(?<![가-힣]){build_word_pattern('instructions.processes_korean')} ?[\d~]{{1,7}}(?:분|시간)$"
)
LOOKAHEAD_COUNT = 4
FINAL_WORD_COUNT = 4


def is_instruction(sentence: str) -> bool:
    return describes_action(sentence) and not NARRATION.search(sentence)


def describes_action(sentence: str) -> bool:
    """Like `is_instruction`, but also true for a narrated step: 5분 끓여줬네요."""
    main_text = remove_parentheses(sentence) or sentence
    return has_cooking_action(sentence) and not (
        main_text.rstrip(" !").endswith("?") or SUGGESTION.search(main_text) or NOISE.search(sentence)
    )


def has_cooking_action(text: str) -> bool:
    if not has_hangul(text):
        return has_english_action(text)
    if SCHEDULE_ENTRY.search(text):
        return True
    morphemes = split_morphemes(text)
    return any(
        is_action(item, morphemes[index + 1 : index + 1 + LOOKAHEAD_COUNT]) for index, item in enumerate(morphemes)
    )


def ends_with_action(sentence: str) -> bool:
    """A Korean direction ends with its verb. In 닭과 감자를 넣고 끓인 이 요리는 유명해요, the verbs only describe."""
    return has_cooking_action(" ".join(remove_parentheses(sentence).split()[-FINAL_WORD_COUNT:]))


def has_english_action(text: str) -> bool:
    # adding, slicing, chopping
    verbs = {verb for stem in ENGLISH_PROGRESSIVE.findall(text.lower()) for verb in (stem, f"{stem}e", stem[:-1])}
    is_narrated = not verbs.isdisjoint(get_words("instructions.verbs_english"))
    return is_narrated or bool(ENGLISH_IMPERATIVE.search(text) or ENGLISH_GOES_IN.search(text))


def is_action(morpheme: Morpheme, following: Sequence[Morpheme]) -> bool:
    if morpheme.tag == "NNG":
        return is_action_noun(morpheme.form, following)
    if morpheme.tag != "VV":
        return False
    if morpheme.form == "만들":
        return any(item.form in AFTER_MAKE for item in following[:2])
    return morpheme.form in get_words("instructions.verbs_korean") and is_predicate(following)


def is_action_noun(noun: str, following: Sequence[Morpheme]) -> bool:
    """핏물을 제거해요, 양파 투하. Kiwi also reads 채썰기 as a noun."""
    if noun not in get_words("instructions.nouns_korean") and not noun.endswith("썰기"):
        return False
    words = [item for item in following if item.tag not in ("JKO", "JX")]
    if not words or not words[0].form[0].isalnum():
        return noun not in OBJECT_NOUNS
    return words[0].form in ("하", "시키") and is_predicate(words[1:])


def is_predicate(following: Sequence[Morpheme]) -> bool:
    """Return whether the verb before `following` states an action, unlike 볶은 양파, 썰어 둔 파 or 비벼 먹으면."""
    tags = [item.tag for item in following]
    forms = [item.form for item in following]
    if tags[:1] == ["ETM"] or tags[1:3] in (["VX", "ETM"], ["VV", "ETM"]):
        noun_index = tags.index("ETM") + 1
        return not SEQUENCE_NOUNS.isdisjoint(forms[noun_index : noun_index + 1])
    return EATING_VERBS.isdisjoint(forms[1:2]) or not SERVING_ENDINGS.isdisjoint(forms)
