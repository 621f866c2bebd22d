"""Corrects Tesseract's systematic misreadings of cooking vocabulary."""

import re
from itertools import count

# The Korean model has about 1,100 syllables, and substitutes a similar one for 끓, 썰, 숟, 껑 and the others below.
REPLACEMENT_BY_PATTERN = {
    r"[끊끔](?=[여이인는으어고을였입])": "끓",  # 끊여요
    r"(?<=\S )(?<![을를] )(?<!대신 )써(?=요|\s?[주줍준둔놓넣])": "썰어",  # 잘게 써요
    r"(?<=채)( ?)(써(?!는)|[쓸썸찔]어)": r"\1썰어",  # 채쓸어
    r"썸(?=[어고])": "썰",  # 썸어요
    r"(?<=[게로] )쏘(?!\S)": "썰고",  # 한입 크기로 쏘
    r"[술순](?=가락|갈)": "숟",  # 2순가락
    r"(?<=\d)( ?)순(?![가-힣])": r"\1숟",  # 된장 1순
    r"뚜[펑낌껄명정경깅](?=[을은이]?(?!\S))": "뚜껑",  # 뚜펑을
    r"뚜[끌껄](?= [덮닫열])": "뚜껑을",  # 뚜끌 덮고
    r"(?<!\S)[압얄입알읽잃않]게(?= [채썰써저슬펴부])": "얇게",  # 압게 썰어
    r"(?<!\S)[곰움굴]은(?= ?(소금|고))": "굵은",  # 굴은 소금
    r"(?<!\S)군(?= ?소금)": "굵은",  # 군소금
    r"(?<!\S)(고[즈츠촛]|곳|고)(?=가루)": "고춧",  # 고촛가루
    r"(?<!\S)후촛?(?=가루)": "후춧",  # 후가루
    r"(새우|액|명란)[저섯첫전짓젖정](?![가-힣])": r"\1젓",  # 새우섯
    r"(까나리|멸치)[액엇](?![가-힣])": r"\1액젓",  # 멸치액
    r"달갈": "달걀",
    r"(?<=\d)\+(?!\S)(?! ?\d)": "t",  # 설탕 1+
    r"[껏팬]잎": "깻잎",
    r"[참잡]쌀": "찹쌀",
    r"(레몬|라임|배|생강|양파|사과)즘": r"\1즙",  # 레몬즘
    r"(?<!\S)행[귀궈]": "헹궈",  # 행귀 주세요
    r"(?<!\S)행(?=[군구])": "헹",  # 행군 뒤
    r"(?<!\S)봇(?=[고는])": "붓",  # 물을 봇고
    r"(?<=에 )없(?=[어고는])": "얹",  # 위에 없어
    r"(?<!\S)[녁닉]?[녁닉](?=[히하])": "넉넉",  # 녁닉히
    r"(?<=깨끗이 )[써씨](?![가-힣])": "씻어",  # 깨끗이 써
    r"(?<=깨끗이 )[씬쓴](?![가-힣])": "씻은",  # 깨끗이 씬 뒤
    # Letters and digits that look alike.
    r"(?<=[고후부배상])주(?=장|\s?\d|\s약간|$)": "추",  # 후주 약간
    r"(?<=\d)O(?=[gm\d])": "0",  # 5Oml
    r"(?<=\d)( ?)m[!|1Iil]{0,2}(?!\w)": r"\1ml",  # 500m!
    r"(?<=[\d ])[I1|](?=bs?\b)": "l",  # 1 Ib
    r"(?<=\d/\d)\.(?= [a-z])": "",  # 3/4. cup
    r"^[Il|](?=[Tt]$)": "1",  # lt
    r"\bthsp\b": "tbsp",
    r"(?<=\d )l[eo](?=\.)": "lb",  # 1/4 le.
    r"(?<=\d )[eo]s(?=\.)": "oz",  # 7 es.
    r"^I(?=\. | \d| (cup|tb?sp|t\w+spoon|clove|small|medium|large))": "1",  # I cup
    r"^(1\]|[li|\]])(?=\.? ([A-Za-z]{3}|\d/))": "1",  # l onion
    # Leaders, bullets and specks.
    r" ?[.…‥ㆍ]{2,}[. ]*(?=\w)| [.…‥ㆍ]{2,}$": " ",  # 된장 ..... 2큰술
    r"^ㆍ ?": "• ",
    r"^[|‘'.,_-]+ ?(?=\w)": "",  # | 제육볶음
}


def correct_text(text: str) -> str:
    for pattern, replacement in REPLACEMENT_BY_PATTERN.items():
        text = re.sub(pattern, replacement, text)
    return text.strip()


def restore_step_numbers(text: str) -> str:
    """Both models read a circled number, such as ①, as some other circled sign."""
    numbers = count(1)
    return re.sub(r"(?m)^[@©®]{1,2} ?(?=[가-힣]|[A-Z][a-z]+ )", lambda _: f"{next(numbers)}. ", text)
