from functools import cache

from kiwipiepy import Kiwi


@cache
def get_analyzer() -> Kiwi:
    return Kiwi(load_multi_dict=False)
