"""Separating a Korean ingredient's name from the words around it."""

import re

from sokuri.extraction.ingredients.brackets import join_notes
from sokuri.extraction.lexicon import MAX_NAME_LENGTH, find_exact_food, is_food
from sokuri.extraction.vocabulary import build_word_pattern, get_words

EDGE_PUNCTUATION = " .,:;-–—~=*_'\"“”!?/…·>)]"
# 페퍼론치노 또는 건고추, 설탕이나 꿀, 꿀/올리고당
ALTERNATIVE = re.compile(
    r" (?:또는|혹은|아니면|이나|대신|대체) ?| ?(?<![A-Za-z])(?i:or)(?![A-Za-z]) ?| ?/ ?|(?<=[가-힣])이나 |또는"
)
# 배나 사과
SHORT_ALTERNATIVE = re.compile(r"(\S+)나 (.+)")
# 우유 milk, Milk 우유
TRAILING_TRANSLATION = re.compile(r"(?<=[가-힣]) ?[A-Za-z][A-Za-z '&-]+$")
LEADING_TRANSLATION = re.compile(r"^[A-Za-z][a-z][A-Za-z '&-]* (?=[가-힣])")
NOTE_WORD = build_word_pattern("names.measure_modifiers", "names.preparations_korean")
PREPARATION = build_word_pattern("names.modifiers_korean")
# 굴소스 듬뿍, 대파 잘게 다진, 양파다진 것, 생강 엄지만큼, 감자 大, 닭 10호
TRAILING_NOTE = re.compile(
    rf"(?: {NOTE_WORD}|(?<=[가-힣])(?:작은|큰|다진|채썬| {PREPARATION}) ?것| [가-힣]{{1,6}}만큼| ?[大中小×]| [xX]"
    r"| ?\d[\d.~x×*]{0,6} ?(?:호|차|cm|센티|센치|mm)(?: ?(?:짜리|크기|길이))?|(?<=[가-힣])(?:듬뿍|가득|수북이|넉넉히))$"
)
# 큰 양파, 취향껏 후추, 데칠 때 소금; but not 끓을 때 붓는 물
LEADING_NOTE = re.compile(rf"(?:{build_word_pattern('names.prefixes_korean')}|[가-힣 ]{{1,10}}때(?! \S+는 )) (?=\S)")
# 작은 것, 등
NOTE_ONLY = re.compile(rf"(?:{NOTE_WORD} ?){{1,3}}|등등?|끝")
MAX_TRAILING_NOTE_COUNT = 5


def is_name(text: str) -> bool:
    return bool(text) and not NOTE_ONLY.fullmatch(text)


def split_name(text: str) -> tuple[str, str]:
    """Return the name in `text`, which has no quantity, and the remaining words as a note."""
    name, remark = split_remark(text.strip(EDGE_PUNCTUATION))
    if find_exact_food(name):
        return name, remark
    name, alternative = split_alternative(name)
    name = LEADING_TRANSLATION.sub("", TRAILING_TRANSLATION.sub("", name))
    prefix = suffix = ""
    if leading := LEADING_NOTE.match(name):
        prefix, name = leading[0], name[leading.end() :]
    for _ in range(MAX_TRAILING_NOTE_COUNT):
        if not (trailing := TRAILING_NOTE.search(name)):
            break
        name, suffix = name[: trailing.start()].strip(EDGE_PUNCTUATION), trailing[0] + suffix
    return name.strip(EDGE_PUNCTUATION), join_notes(prefix, suffix.removesuffix(" 각"), alternative, remark)


def split_remark(text: str) -> tuple[str, str]:
    """A remark follows a colon, or a dash after a food: 대파 - 흰 부분."""
    name, _, remark = text.partition(" - " if is_food(text.partition(" - ")[0]) and ":" not in text else ":")
    return name.strip(), remark.strip()


def split_alternative(text: str) -> tuple[str, str]:
    if (match := ALTERNATIVE.search(text)) and match.start() > 0:
        return complete_alternative(text[: match.start()], text[match.end() :]), text[match.start() :]
    if (match := SHORT_ALTERNATIVE.fullmatch(text)) and is_food(match[1]) and is_food(match[2]):
        return match[1], f"또는 {match[2]}"
    return text, ""


def complete_alternative(first: str, last: str) -> str:
    """Return `first` with the ending that it shares with `last`: 멸치액젓 for 멸치/까나리액젓."""
    if last.startswith(first[0]):
        # 마늘 또는 마늘가루
        return first
    names = (first + last[index:] for index in range(1, min(len(last), MAX_NAME_LENGTH)))
    return next(filter(find_exact_food, names), first)


def split_food_names(name: str) -> list[str]:
    """Return the foods of a list that has only spaces as separators (소금 후추), otherwise `name` alone."""
    if find_exact_food(name):
        return [name]
    names: list[str] = []
    modifier = ""
    for word in name.split():
        if word in get_words("names.modifiers_korean"):
            modifier += f"{word} "
        else:
            names.append(modifier + word)
            modifier = ""
    foods = [find_exact_food(part.rpartition(" ")[2]) for part in names]
    if len(names) < 2 or modifier or not all(foods):
        return [name]
    categories = {food.category for food in foods if food}
    # Two foods also form one name: 소고기 다시다, 돼지고기 목살
    is_compound = len(names) == 2 and (len(categories) > 1 or categories == {"meat"} or foods[0] is foods[1])
    return [name] if is_compound else names
