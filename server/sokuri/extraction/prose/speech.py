"""Subtitles and speech, whose line breaks are timing rather than structure."""

import re
from itertools import groupby

from sokuri.extraction.normalization import collapse_spaces, has_hangul, remove_decoration
from sokuri.extraction.prose.instructions import ENGLISH_IMPERATIVE, has_cooking_action, is_instruction
from sokuri.extraction.prose.mentions import find_mentions
from sokuri.extraction.prose.sentences import split_sentences
from sokuri.extraction.vocabulary import build_alternation, build_word_pattern, get_table

# [음악], >>
SOUND_LABEL = re.compile(r"\[[^\[\]]{1,40}\]|>>")
CORRECTIONS = get_table("speech.corrections")
# 2부를, 마술
MISHEARD_WORD = re.compile(rf"(?<![\w]){build_alternation(CORRECTIONS)}(?=(?:[을를은는도]|이?랑)?(?!\w))")
# ...썰어 주고 | 팬에...
KOREAN_BOUNDARY = re.compile(r"(?:(?<=주고)|(?<=다음)|(?<=다음에)|(?<=주시고)) | (?=그리고 |이제 |마지막으로 )")
# ...in a pan | add the garlic... The group is a word after which the verb continues the clause.
ENGLISH_BOUNDARY = re.compile(
    rf"(?P<continuation>\b{build_word_pattern('speech.continuations_english')})?,? (?:and (?=then|now|once))?"
    rf"(?={build_word_pattern('speech.boundaries_english')}\b)"
)
LEADING_FILLER = re.compile(rf"(?:{build_word_pattern('speech.fillers')},? )+", re.IGNORECASE)
INNER_FILLER = re.compile(r"(?<= )(?:아|어|음|으|뭐|막|이제|um|uh),? ")
# 3분, 약불, 180도, 5 minutes
COOKING_CONDITION = re.compile(
    r"\d ?(?:분|초|시간|도)|[약중강센] ?불|뚜껑|오븐|\b(?:minutes?|hours?|heat|oven|until|till)\b"
)
# An explanation or a remark rather than a direction: ...길어져요, ...다르잖아요
KOREAN_REMARK = re.compile(r"(?:잖아요?|거든요?|[^어]져요|어져요|[있없]어서?요|[네나까]요|죠|려고요)\W*$")
# ...눌러 주고
KOREAN_DIRECTION = re.compile(r"(?:주고요?|주세요|줍니다|줄게요|줘요)\W*$")
MAX_KOREAN_SENTENCE_LENGTH = 70
MAX_ENGLISH_SENTENCE_LENGTH = 180
# Anything longer, even after splitting, is conversation.
MAX_STEP_LENGTH_FACTOR = 1.4
# A Korean direction ends with its verb, so the verb is among the last words.
FINAL_WORD_COUNT = 4
MIN_STEP_WORD_COUNT = 2


def split_spoken_sentences(lines: list[str]) -> list[str]:
    cues = [cue for cue, _ in groupby(remove_decoration(SOUND_LABEL.sub(" ", line)) for line in lines) if cue]
    text = " ".join(punctuate_cues(cues) if is_edited(cues) else cues)
    text = MISHEARD_WORD.sub(lambda match: CORRECTIONS.get(match[0], match[0]), text)
    return [part for sentence in split_sentences(collapse_spaces(text)) for part in split_run_on(sentence) if part]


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
        return KOREAN_BOUNDARY.split(sentence)
    return ENGLISH_BOUNDARY.sub(lambda match: match[0] if match["continuation"] else "\n", sentence).split("\n")


def get_max_length(sentence: str) -> int:
    return MAX_KOREAN_SENTENCE_LENGTH if has_hangul(sentence) else MAX_ENGLISH_SENTENCE_LENGTH


def select_spoken_steps(sentences: list[str]) -> list[str]:
    """Return the directions that name a food, a time or a heat level, without fillers and repetitions."""
    steps = (remove_fillers(sentence) for sentence in sentences if is_direction(sentence))
    return list(dict.fromkeys(step for step in steps if len(step.split()) >= MIN_STEP_WORD_COUNT))


def is_direction(sentence: str) -> bool:
    if len(sentence) > MAX_STEP_LENGTH_FACTOR * get_max_length(sentence) or not is_instruction(sentence):
        return False
    if COOKING_CONDITION.search(sentence):
        return not KOREAN_REMARK.search(sentence)
    if not has_hangul(sentence):
        return bool(find_mentions(sentence) or ENGLISH_IMPERATIVE.match(sentence))
    ending = " ".join(sentence.split()[-FINAL_WORD_COUNT:])
    if KOREAN_REMARK.search(sentence) or not (has_cooking_action(ending) or KOREAN_DIRECTION.search(ending)):
        return False
    return bool(find_mentions(sentence)) or sentence.endswith("주세요")


def remove_fillers(sentence: str) -> str:
    leading = LEADING_FILLER.match(sentence)
    text = INNER_FILLER.sub("", sentence[leading.end() if leading else 0 :]).strip(" ,")
    return text[:1].upper() + text[1:]
