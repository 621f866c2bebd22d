"""Substring search keys. pg_trgm cannot index the one- and two-syllable words that are common in Korean."""

from collections.abc import Iterable
from itertools import pairwise
from zlib import crc32


def compute_index_keys(search_text: str) -> list[int]:
    """Return the keys of every character and bigram of `search_text`."""
    return hash_ngrams([*search_text, *split_bigrams(search_text)])


def compute_query_keys(query: str) -> list[int]:
    """Return keys that every text containing the normalized `query` has."""
    return hash_ngrams(split_bigrams(query) or [query])


def split_bigrams(text: str) -> list[str]:
    return [first + second for first, second in pairwise(text)]


def hash_ngrams(ngrams: Iterable[str]) -> list[int]:
    """Hash to 31 bits, a third of the size of text. A collision only adds a candidate, which the text match rejects."""
    return sorted({crc32(ngram.encode()) >> 1 for ngram in ngrams})
