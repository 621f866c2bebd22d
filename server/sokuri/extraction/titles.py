"""The dish's name, without hashtags, emoji or clickbait."""

import re
import textwrap
from collections import Counter
from collections.abc import Iterator

from sokuri.extraction.lexicon import create_name_key, find_exact_food, is_food
from sokuri.extraction.morphology import split_morphemes
from sokuri.extraction.normalization import SYMBOLS, collapse_spaces, has_hangul, remove_decoration
from sokuri.extraction.vocabulary import build_word_pattern, get_words

MAX_TITLE_LENGTH = 60
MAX_SEARCHED_LINE_LENGTH = 300
MAX_ENGLISH_WORD_COUNT = 8
MAX_MODIFIER_COUNT = 3
# A dish that a heading or 레시피 marks counts as this many mentions.
MARKED_DISH_WEIGHT = 3
SEPARATOR = re.compile(rf"[{SYMBOLS}|\[\]()<>《》【】!?:,/~\"“”…]+|(?<![A-Za-z])'|'(?![a-z])|\.+(?!\d)| [-–—lI] ")
HASHTAG = re.compile(r"#[^\s#]+")
COMPONENT_ENDINGS = ("소스", "드레싱", "양념장", "쌈장", "다대기", "잼", "크럼블", "sauce", "dip")
HANGUL_WORD = re.compile(r"[가-힣]{1,15}")
# Common and proper nouns, and noun prefixes
NOUN_TAGS = ("NNG", "NNP", "XPN")
KOREAN_FILLER = re.compile(build_word_pattern("titles.fillers_korean"))
FILLER_PLACEHOLDER = "|"
# 김치찌개를, 두부조림입니다
KOREAN_DISH = re.compile(
    rf"([가-힣]{{0,14}}?{build_word_pattern('titles.dishes_korean')})(?:[은는이가을를도과와]|입니다|이에요|예요|인데요?|이?죠)?"
)
ENGLISH_FILLER = re.compile(
    rf"\b{build_word_pattern('titles.fillers_english')}(?![\w'])|\b(?:only )?\d+ ?(?:g|k?cals?|calories)\b.*",
    re.IGNORECASE,
)
# today we're making a garlic chicken stir fry
ENGLISH_ANNOUNCEMENT = re.compile(
    r"\b(?:(?:we're|we are|i'm) making|(?:let's|to) make) (?:an? |some |my )?([^.!?,]{3,70})", re.IGNORECASE
)
# Char Kway Teow Recipe (4 servings). The group is the name.
ENGLISH_NAMED_RECIPE = re.compile(
    r"(?!Full |The |This )((?:[A-Z][\w'-]{0,20} (?:(?:&|and|with) )?){1,7})Recipe(?= ?\(|$)"
)
ENGLISH_CLAUSE = re.compile(
    r"^(?:and|one|two|\d+) |\b(?:i|you|we|it|is|are|this|these|that|your|if|why|what|who|each)\b", re.IGNORECASE
)
RECIPE_SUFFIX = re.compile(r" recipe(?= \(|$)", re.IGNORECASE)
# Instagram's title for every post
PLACEHOLDER = re.compile(r"(?:video|post|reel) by \S+", re.IGNORECASE)


def find_title(source_title: str, introduction: list[str]) -> str:
    """Return the dish that `source_title` or else the lines of `introduction` name, or the cleaned `source_title`."""
    if PLACEHOLDER.fullmatch(source_title):
        source_title = ""
    for texts in ([source_title], [line[:MAX_SEARCHED_LINE_LENGTH] for line in introduction]):
        if dish := find_korean_dish(texts) or find_english_dish(texts) or find_compound_dish(texts[:1]):
            return dish[:MAX_TITLE_LENGTH]
    text = collapse_spaces(KOREAN_FILLER.sub(" ", HASHTAG.sub(" ", source_title)))
    return textwrap.shorten(max(split_segments(text), key=len, default=""), MAX_TITLE_LENGTH, placeholder="")


def clean_title(recipe_name: str) -> str:
    """Clean the name of a marked-up recipe. In English it is the dish already; Korean sites pad it with keywords."""
    if has_hangul(recipe_name.lstrip("[( ")[:1]):
        return find_title(recipe_name, [])
    return RECIPE_SUFFIX.sub("", remove_decoration(recipe_name))


def is_dish_name(text: str) -> bool:
    last_word = text.rpartition(" ")[2]
    return bool(read_korean_dish(last_word)) or last_word.lower() in get_words("titles.dishes_english")


def split_segments(text: str) -> list[str]:
    return [segment for part in SEPARATOR.split(text) if (segment := remove_decoration(part).strip(" *-=_"))]


def find_korean_dish(texts: list[str]) -> str:
    """Prefer the dish that is named most often, which in keyword-padded text is the subject."""
    weights: Counter[str] = Counter()
    dishes = []
    for text in texts:
        for segment in split_segments(text.replace("#", " / ")):
            for dish, is_marked in find_korean_dishes(segment):
                dishes.append(dish)
                weights[create_name_key(dish)] += MARKED_DISH_WEIGHT if is_marked and "#" not in text else 1

    def rank_dish(dish: str) -> tuple[bool, int]:
        # 덮밥 also counts for 우삼겹덮밥, which is the better name.
        key = create_name_key(dish)
        return not is_component(dish), sum(weight for other, weight in weights.items() if key.endswith(other))

    return max(dict.fromkeys(dishes), key=rank_dish, default="")


def is_component(dish: str) -> bool:
    """An ingredient (김치, 간장 소스) is the dish only if nothing else is."""
    food = find_exact_food(dish)
    return dish.lower().endswith(COMPONENT_ENDINGS) or (
        food is not None and (len(dish) <= 2 or food.category == "produce")
    )


def find_korean_dishes(segment: str) -> Iterator[tuple[str, bool]]:
    """Yield each dish, and whether it ends `segment` or precedes a word such as 레시피."""
    words = KOREAN_FILLER.sub(f" {FILLER_PLACEHOLDER} ", segment).split()
    for index, (word, following) in enumerate(zip(words, [*words[1:], FILLER_PLACEHOLDER], strict=False)):
        dish = read_korean_dish(word)
        # In 김치 볶음밥 the dish ends with the second word, but 오이비빔밥 참치비빔밥 is two keywords.
        if not dish or (dish == word and can_modify(word, read_korean_dish(following))):
            continue
        start = index
        while start > max(index - MAX_MODIFIER_COUNT, 0) and can_modify(words[start - 1], dish):
            start -= 1
        modifiers = [modifier for modifier in words[start:index] if modifier not in dish]
        is_generic = len(dish) == 1 or dish in get_words("headings.groups")
        if not is_generic or (modifiers and dish != "밥"):
            yield " ".join([*modifiers, dish]), following == FILLER_PLACEHOLDER


def can_modify(word: str, dish: str) -> bool:
    """A bare kind of dish needs the nouns before it, known or not: 애플 파이 스무디."""
    if not dish:
        return False
    return is_modifier(word) or (len(dish) > 1 and dish in get_words("titles.dishes_korean") and is_specific_noun(word))


def is_specific_noun(word: str) -> bool:
    """Return whether `word` is a noun without a particle, and not a category such as 반찬 or 감자요리."""
    is_noun = HANGUL_WORD.fullmatch(word) and all(item.tag in NOUN_TAGS for item in split_morphemes(word))
    return bool(is_noun) and not word.endswith(tuple(get_words("titles.categories_korean")))


def find_compound_dish(texts: list[str]) -> str:
    """Return the first noun that extends a food's name, as a dish of an unlisted kind does: 연어장, 카레라이스."""
    words: list[str] = HANGUL_WORD.findall(KOREAN_FILLER.sub(" ", " ".join(texts)))
    for word in words:
        affixes = (affix for length in range(2, len(word)) for affix in (word[:length], word[-length:]))
        if not find_exact_food(word) and any(map(find_exact_food, affixes)) and is_specific_noun(word):
            return word
    return ""


def read_korean_dish(word: str) -> str:
    match = KOREAN_DISH.fullmatch(word)
    if not match or match[1].endswith(tuple(get_words("titles.non_dishes_korean"))):
        return ""
    # 라면 is also the conditional ending: 자취생이라면
    prefix = match[1].removesuffix("라면")
    return "" if prefix not in (match[1], "") and not is_modifier(prefix) else match[1]


def is_modifier(word: str) -> bool:
    """A food, a word such as 매콤, or a compound of two of them."""
    return is_simple_modifier(word) or any(
        is_simple_modifier(word[:index]) and is_simple_modifier(word[index:]) and len(word) > 2
        for index in range(1, min(len(word), 8))
    )


def is_simple_modifier(word: str) -> bool:
    return word in get_words("titles.modifiers_korean") or find_exact_food(word) is not None


def find_english_dish(texts: list[str]) -> str:
    announced = [dish for text in texts for dish in ENGLISH_ANNOUNCEMENT.findall(text)]
    for text in (*announced, *texts):
        for segment in split_segments(HASHTAG.sub(" ", text)):
            dish = (
                collapse_spaces(ENGLISH_FILLER.sub(" ", segment)).strip(" -&").removeprefix("The ").removeprefix("the ")
            )
            if is_english_dish(dish):
                return dish.capitalize() if dish.isupper() or dish.islower() else dish
            if dish := find_embedded_dish(segment.split()):
                return dish.capitalize()
    named = (match[1] for text in texts if (match := ENGLISH_NAMED_RECIPE.match(text)))
    return collapse_spaces(ENGLISH_FILLER.sub(" ", next(named, "")))


def find_embedded_dish(words: list[str]) -> str:
    """Return the foods that end in a dish word within a long phrase: ...low calorie chicken burrito meal prep..."""
    for end, word in enumerate(words):
        start = end
        while start > 0 and is_dish_name(word) and find_exact_food(words[start - 1]):
            start -= 1
        if start < end and not has_hangul(word):
            return " ".join(words[start : end + 1])
    return ""


def is_english_dish(text: str) -> bool:
    words = text.lower().split()
    if has_hangul(text) or not 0 < len(words) <= MAX_ENGLISH_WORD_COUNT or ENGLISH_CLAUSE.search(text):
        return False
    if any(word in get_words("titles.dishes_english") for word in words):
        return not {"a", "on", "into"} & set(words)
    return any(map(is_food, words)) and words[0] not in get_words("instructions.verbs_english")
