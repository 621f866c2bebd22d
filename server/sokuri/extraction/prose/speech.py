"""Subtitles and speech, whose line breaks are timing rather than structure."""

import re

from sokuri.extraction.normalization import collapse_spaces, has_hangul, remove_decoration
from sokuri.extraction.prose.instructions import is_instruction, is_sentence_end, split_sentences
from sokuri.extraction.prose.mentions import find_mentions
from sokuri.extraction.vocabulary import build_word_pattern

# [음악], >>
SOUND_LABEL = re.compile(r"\[[^\[\]]{1,40}\]|>>")
# Unpunctuated English speech has only these words as boundaries.
ENGLISH_BOUNDARY = re.compile(
    r",? (?:and )?(?=(?:then|now|next|lastly|finally|once|after that|meanwhile|for the sauce)\b)"
)
# ...볶다가 | 고기가 익으면...
KOREAN_BOUNDARY = re.compile(
    r"(?:(?<=주고)|(?<=다음)|(?<=다음에)|(?<=주시고)|(?<=놓고)) | (?=그리고 |이제 |마지막으로 )"
)
LEADING_FILLER = re.compile(rf"(?:{build_word_pattern('instructions.fillers')},? )+", re.IGNORECASE)
INNER_FILLER = re.compile(r"(?<= )(?:아|어|음|으|뭐|막|이제|um|uh),? ")
# 3분, 약불, 180도, 5 minutes
COOKING_CONDITION = re.compile(
    r"\d ?(?:분|초|시간|도|min|hour|sec|degree)|[약중강센] ?불|뚜껑|오븐|\b(?:heat|oven|until|till)\b"
)
MAX_SENTENCE_LENGTH = {"ko": 70, "en": 160}
MIN_STEP_WORD_COUNT = 2


def split_spoken_sentences(lines: list[str]) -> list[str]:
    text = collapse_spaces(" ".join(map(punctuate_cue, lines, [*lines[1:], ""])))
    is_korean = has_hangul(text)
    boundary = KOREAN_BOUNDARY if is_korean else ENGLISH_BOUNDARY
    max_length = MAX_SENTENCE_LENGTH["ko" if is_korean else "en"]
    return [
        part
        for sentence in split_sentences(text)
        for part in (boundary.split(sentence) if len(sentence) > max_length else [sentence])
        if part
    ]


def punctuate_cue(line: str, next_line: str) -> str:
    """End a cue with a period if the next one starts a sentence, as in edited subtitles."""
    text = remove_decoration(SOUND_LABEL.sub(" ", line))
    if line == next_line or not text:
        return ""
    if text.startswith("(") and text.count("(") >= text.count(")"):
        text = text[1:]
    if text.count(")") > text.count("("):
        return f"{text.removesuffix(')')}."
    starts_sentence = re.match(r"\(|[A-Z][a-z]", next_line) is not None and not has_hangul(text)
    return f"{text}." if starts_sentence and not is_sentence_end(text) and not text.endswith(",") else text


def select_spoken_steps(sentences: list[str]) -> list[str]:
    """Return the instructions that name a food, a time or a heat level, without fillers and repetitions."""
    steps = (
        remove_fillers(sentence)
        for sentence in sentences
        if is_instruction(sentence) and (find_mentions(sentence) or COOKING_CONDITION.search(sentence))
    )
    return list(dict.fromkeys(step for step in steps if len(step.split()) >= MIN_STEP_WORD_COUNT))


def remove_fillers(sentence: str) -> str:
    leading = LEADING_FILLER.match(sentence)
    text = INNER_FILLER.sub("", sentence[leading.end() if leading else 0 :]).strip(" ,")
    return text[:1].upper() + text[1:]
