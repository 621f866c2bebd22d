"""Sentences that name a cooking action, but only comment on it: 오래 볶으면 질겨져요, it's easy to cook."""

import re

from sokuri.extraction.ingredient import count_amounts
from sokuri.extraction.ingredients.brackets import remove_parentheses
from sokuri.extraction.morphology import split_morphemes
from sokuri.extraction.normalization import has_hangul
from sokuri.extraction.prose.instructions import ENGLISH_IMPERATIVE
from sokuri.extraction.prose.mentions import find_mentions
from sokuri.extraction.vocabulary import get_words

# 3분, 약불, 180도, 5 minutes
COOKING_CONDITION = re.compile(
    r"[\d십] ?(?:분|초|시간|도)(?!의)|[약중강센] ?불|뚜껑|오븐|\b(?:minutes?|hours?|heat|oven|until|till)\b"
)
# An explanation, hearsay or a plan: 질겨지잖아요, 좋다고 해요, 만들어 볼게요
KOREAN_REMARK_ENDING = re.compile(r"(?:잖아요?|거든요?|[다라]고 (?:한다|해요|합니다|하네요)|까요?|등등)\W*$")
# 끓이면 완성이에요, 살짝만 데치는 게 좋아요, 볶아 줄 거예요
KOREAN_INDIRECT_DIRECTION = re.compile(
    r"완성|끝|마무리|마지막|포인트|(?:는 (?:게|것이)|면) (?:좋|중요)|[줄할을] ?[거겁건]"
)
# A verb, an adjective or the copula
PREDICATE_TAGS = ("VV", "VA", "VCP", "VCN", "XSA", "XSV")
# The subject or the verb of a statement
ENGLISH_STATEMENT = re.compile(
    r"\b(?:is|are|was|were|\w+'(?:s|m|re|t)|has|takes|can|will|how|why|learn|try|watch|love|want|her|his|our|my)\b",
    re.IGNORECASE,
)
ENGLISH_CONDITION = re.compile(r"\W*(?:if|when|once|while|after|as soon as|until|now|then|next|first)\b", re.IGNORECASE)
# In the middle of a statement, these continue it rather than start a direction.
ENGLISH_CONNECTIVE = re.compile(r"(?:to|and|so|by|just|also) |\(", re.IGNORECASE)


def is_remark(sentence: str) -> bool:
    if not has_hangul(sentence):
        return is_english_statement(sentence) and not has_details(sentence)
    return is_korean_statement(remove_parentheses(sentence)) and not has_details(sentence)


def has_details(sentence: str) -> bool:
    has_condition = any(any(map(str.isdigit, text)) for text in COOKING_CONDITION.findall(sentence))
    return has_condition or count_amounts(find_mentions(sentence)) > 0


def is_korean_statement(sentence: str) -> bool:
    """Return whether the main predicate, which ends the sentence, describes a state or a feeling."""
    if KOREAN_REMARK_ENDING.search(sentence):
        return True
    if KOREAN_INDIRECT_DIRECTION.search(sentence):
        return False
    morphemes = split_morphemes(sentence)
    index = max((index for index, item in enumerate(morphemes) if item.tag in PREDICATE_TAGS), default=None)
    # After 곱게 or 적당한, the verb is omitted or is a noun: 얇게 슬라이스
    if index is None or any(item.tag[0] == "N" or item.form == "게" for item in morphemes[index + 1 :]):
        return False
    predicate, following = morphemes[index], {item.form for item in morphemes[index + 1 :]}
    if predicate.tag not in ("VV", "XSV"):
        return "주" not in following
    return predicate.form in get_words("instructions.states_korean") or not following.isdisjoint(("지", "싶"))


def is_english_statement(sentence: str) -> bool:
    action = ENGLISH_IMPERATIVE.search(sentence)
    if action is None or ENGLISH_CONDITION.match(sentence) or not ENGLISH_STATEMENT.search(sentence, 0, action.start()):
        return False
    return ENGLISH_CONNECTIVE.match(action[0]) is not None
