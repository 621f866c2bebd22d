"""Spelling differences between names of the same food."""

import re
import unicodedata
from collections.abc import Mapping

SYNONYM_PREFIXES = {
    "쇠고기": "소고기",
    "한우": "소고기",
    "소": "소고기",
    "돼지": "돼지고기",
    "돼지고기": "돼지",
    "돈": "돼지",
    "한돈": "돼지",
    "닭고기": "닭",
    "계란": "달걀",
    "익힌": "삶은",
    "찐": "삶은",
    "말린": "건",
    "마른": "건",
    "건조": "건",
}
SYNONYM_SUFFIXES = {"분말": "가루", "파우더": "가루", "가루": "파우더", "캔": "통조림", "엑기스": "청", "오일": "유"}
CAN = "통조림"
PLURAL_ENDINGS = {"ies": "y", "ves": "f", "es": "", "s": "", "": "s"}

# Jamo that writers confuse: ㅐ and ㅔ, ㅙ and ㅞ, and the tense consonants of loanwords (까망베르, 카망베르).
CONFUSED_JAMO = str.maketrans("ᅢᅨᅫᅬᄁᄄᄈᄊᄍ", "ᅦᅦᅰᅰᄏᄐᄑᄉᄌ")
# The linking ㅅ of a compound: 닭다릿살
LINKING_CONSONANT = re.compile("ᆺ(?=.)")
# A glide is silent after ㅈ and ㅊ: 쥬스, 케챱
SILENT_GLIDE = re.compile("(?<=[ᄌᄎ])[ᅣᅧᅭᅲ]")
PLAIN_VOWELS = str.maketrans("ᅣᅧᅭᅲ", "ᅡᅥᅩᅮ")


def list_variants(key: str) -> list[str]:
    """Return the other grammatical number of an English name, or the synonyms of a Korean one."""
    if key.isascii():
        return replace_suffixes(key, PLURAL_ENDINGS)
    variants = replace_prefixes(key, SYNONYM_PREFIXES) + replace_suffixes(key, SYNONYM_SUFFIXES)
    # 통조림꽁치 is 꽁치통조림.
    return [*variants, key.removeprefix(CAN) + CAN] if key.startswith(CAN) else variants


def replace_prefixes(key: str, replacements: Mapping[str, str]) -> list[str]:
    if not key.startswith(tuple(replacements)):
        return []
    return [new + key.removeprefix(old) for old, new in replacements.items() if key.startswith(old) and key != old]


def replace_suffixes(key: str, replacements: Mapping[str, str]) -> list[str]:
    if not key.endswith(tuple(replacements)):
        return []
    return [key.removesuffix(old) + new for old, new in replacements.items() if key.endswith(old) and key != old]


def create_phonetic_key(key: str) -> str:
    """Return a value that is equal for Korean spellings that sound alike: 오렌지주스 and 오랜지쥬스."""
    jamo = LINKING_CONSONANT.sub("", unicodedata.normalize("NFD", key).translate(CONFUSED_JAMO))
    return SILENT_GLIDE.sub(lambda match: match[0].translate(PLAIN_VOWELS), jamo)
