"""Subtitles and speech, whose line breaks are timing rather than structure."""

import re
from itertools import groupby

from sokuri.extraction.ingredient import count_spoon_amounts
from sokuri.extraction.normalization import collapse_spaces, has_hangul, remove_decoration
from sokuri.extraction.prose.instructions import ENGLISH_IMPERATIVE, ends_with_action, is_instruction
from sokuri.extraction.prose.korean_speech import ends_with_command, join_casual_cues, split_clauses
from sokuri.extraction.prose.mentions import find_mentions
from sokuri.extraction.prose.remarks import COOKING_CONDITION
from sokuri.extraction.prose.sentences import split_sentences
from sokuri.extraction.vocabulary import build_alternation, build_word_pattern, get_table

# [음악], >>
SOUND_LABEL = re.compile(r"\[[^\[\]]{1,40}\]|>>")
CORRECTIONS = get_table("speech.corrections")
# 2부를, 마술
MISHEARD_WORD = re.compile(rf"(?<![\w]){build_alternation(CORRECTIONS)}(?=(?:[을를은는도]|이?랑)?(?!\w))")
# ...in a pan | add the garlic... The group is a word after which the verb continues the clause.
ENGLISH_BOUNDARY = re.compile(
    rf"(?P<continuation>\b{build_word_pattern('speech.continuations_english')})?,? (?:and (?=then|now|once))?"
    rf"(?={build_word_pattern('speech.boundaries_english')}\b)"
)
LEADING_FILLER = re.compile(rf"(?:{build_word_pattern('speech.fillers')},? )+", re.IGNORECASE)
INNER_FILLER = re.compile(r"(?<= )(?:아|어|음|으|뭐|막|이제|um|uh),? ")
# An explanation or a remark rather than a direction: ...길어져요, ...다르잖아요
KOREAN_REMARK = re.compile(r"(?:잖아요?|거든요?|[^어]져요|어져요|[있없]어서?요|[네나까]요|죠|려고요)\W*$")
# ...눌러 주고
KOREAN_DIRECTION = re.compile(r"(?:주시?고요?|주세요|줍니다|줄게요|줘요?|주겠습니다)\W*$")
MAX_KOREAN_SENTENCE_LENGTH = 70
MAX_ENGLISH_SENTENCE_LENGTH = 180
# Anything longer, even after splitting, is conversation.
MAX_STEP_LENGTH_FACTOR = 1.4
MIN_STEP_WORD_COUNT = 2
MIN_DICTATED_AMOUNT_COUNT = 2
# With this many foods, an instruction is a step even if a remark ends it.
MIN_DIRECTION_FOOD_COUNT = 3


def split_spoken_sentences(lines: list[str]) -> list[str]:
    cues = [cue for cue, _ in groupby(remove_decoration(SOUND_LABEL.sub(" ", line)) for line in lines) if cue]
    passages = join_casual_cues(punctuate_cues(cues) if is_edited(cues) else cues)
    sentences = (sentence for passage in passages for sentence in split_sentences(correct_words(passage)))
    return [part for sentence in sentences for part in split_run_on(sentence) if part]


def correct_words(text: str) -> str:
    return MISHEARD_WORD.sub(lambda match: CORRECTIONS.get(match[0], match[0]), collapse_spaces(text))


def is_edited(cues: list[str]) -> bool:
    """Edited English subtitles capitalize each sentence, but often omit its period."""
    return 3 * sum(cue.lstrip("(")[:1].isupper() for cue in cues) > len(cues)


def punctuate_cues(cues: list[str]) -> list[str]:
    punctuated = []
    for cue, next_cue in zip(cues, [*cues[1:], ""], strict=True):
        is_last = next_cue[:1].isupper() or next_cue.startswith("(")
        text = cue.removeprefix("(")
        text = text.removesuffix(")") if text.count(")") > text.count("(") else text
        punctuated.append(f"{text}." if is_last and text[-1:] not in ".,!?" else text)
    return punctuated


def split_run_on(sentence: str) -> list[str]:
    if len(sentence) <= get_max_length(sentence):
        return [sentence]
    if has_hangul(sentence):
        return split_clauses(sentence, MAX_KOREAN_SENTENCE_LENGTH)
    return ENGLISH_BOUNDARY.sub(lambda match: match[0] if match["continuation"] else "\n", sentence).split("\n")


def get_max_length(sentence: str) -> int:
    return MAX_KOREAN_SENTENCE_LENGTH if has_hangul(sentence) else MAX_ENGLISH_SENTENCE_LENGTH


def select_spoken_steps(sentences: list[str]) -> list[str]:
    """Return the directions, without fillers and repetitions."""
    steps = (remove_fillers(sentence) for sentence in sentences if is_direction(sentence))
    return list(dict.fromkeys(step for step in steps if len(step.split()) >= MIN_STEP_WORD_COUNT))


def is_direction(sentence: str) -> bool:
    if len(sentence) > MAX_STEP_LENGTH_FACTOR * get_max_length(sentence) or KOREAN_REMARK.search(sentence):
        return False
    mentions = find_mentions(sentence)
    # A sauce is often dictated without a verb: 간장 두 스푼 설탕 한 스푼
    if count_spoon_amounts(mentions) >= MIN_DICTATED_AMOUNT_COUNT:
        return True
    if not is_instruction(sentence):
        return False
    if COOKING_CONDITION.search(sentence):
        return True
    if not has_hangul(sentence):
        return bool(mentions or ENGLISH_IMPERATIVE.match(sentence))
    if KOREAN_DIRECTION.search(sentence) or ends_with_command(sentence) or len(mentions) >= MIN_DIRECTION_FOOD_COUNT:
        return True
    return bool(mentions) and ends_with_action(sentence)


def remove_fillers(sentence: str) -> str:
    leading = LEADING_FILLER.match(sentence)
    text = INNER_FILLER.sub("", sentence[leading.end() if leading else 0 :]).strip(" ,")
    return text[:1].upper() + text[1:]
