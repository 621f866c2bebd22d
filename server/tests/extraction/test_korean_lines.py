import pytest

from tests.extraction.helpers import format_ingredients, parse_ingredients


@pytest.mark.parametrize(
    ("line", "name", "amount", "unit"),
    [
        ("다진 마늘 1/2큰술", "다진 마늘", 0.5, "큰술"),
        ("돼지고기200g", "돼지고기", 200, "g"),
        ("설탕 1½큰술", "설탕", 1.5, "큰술"),
        ("식초 1/4컵", "식초", 0.25, "컵"),
        ("맛술 2과1/2큰술", "맛술", 2.5, "큰술"),
        ("애호박 3분의 1개", "애호박", 0.333, "개"),
        ("육수 1,200ml", "육수", 1200, "ml"),
        ("소금 0,5t", "소금", 0.5, "t"),
        ("국간장 2T", "국간장", 2, "T"),
        ("된장 2숟", "된장", 2, "숟"),
        ("고추장 1 큰 술", "고추장", 1, "큰 술"),
        ("들기름 2바퀴", "들기름", 2, "바퀴"),
        ("물 2종이컵", "물", 2, "종이컵"),
        ("묵은지 1양푼", "묵은지", 1, "양푼"),
        ("진간장2", "진간장", 2, ""),
        ("목살 한 근(600g)", "목살", 1, "근"),
        ("옥수수 반 캔", "옥수수", 0.5, "캔"),
        ("설탕 세 꼬집", "설탕", 3, "꼬집"),
        ("양파반개", "양파", 0.5, "개"),
        ("쌀 2컵 반", "쌀", 2.5, "컵"),
        ("레몬 하나", "레몬", 1, ""),
        ("당근 3/1개", "당근", 0.333, "개"),
        ("우유 종이컵으로 1/2", "우유", 0.5, "종이컵"),
        ("들기름 숟가락으로 2개", "들기름", 2, "숟가락"),
        ("마지막에 참기름 1T", "참기름", 1, "T"),
        ("당근다진 것 2T", "당근", 2, "T"),
        ("감자 삶은 것 2개", "감자", 2, "개"),
        ("다시마 손바닥만큼", "다시마", None, ""),
        ("쪽파 마무리용", "쪽파", None, ""),
        ("재료 | 달걀 2개", "달걀", 2, "개"),
        ("후추 약간", "후추", None, "약간"),
        ("소금적당량", "소금", None, "적당량"),
        ("바질 몇 장", "바질", None, "몇 장"),
        ("실파(약간)", "실파", None, "약간"),
        ("깻잎(생략 가능)", "깻잎", None, ""),
        ("순두부 1봉(350g)", "순두부", 1, "봉"),
        ("당근(1/2개)", "당근", 0.5, "개"),
        ("오징어(몸통, 2마리)", "오징어", 2, "마리"),
        ("육수(멸치 10마리, 다시마 2장)", "육수", None, ""),
        ("메추리알: 20개", "메추리알", 20, "개"),
        ("2큰술 간장", "간장", 2, "큰술"),
        ("✔️ - 부추 한 줌", "부추", 1, "줌"),
        ("3. 콩나물 300g", "콩나물", 300, "g"),
        ("고춧가루 수북이 2스푼", "고춧가루", 2, "스푼"),
        ("감자 중간 크기 2개", "감자", 2, "개"),
        ("버터 butter 30g", "버터", 30, "g"),
        ("꿀 또는 올리고당 1큰술", "꿀", 1, "큰술"),
        ("미원 약간 없으면 설탕 1스푼", "미원", None, "약간"),
        ("꿀/올리고당 1큰술", "꿀", 1, "큰술"),
        ("오이고추 5개 or 풋고추 3개", "오이고추", 5, "개"),
    ],
)
def test_parses_entry(line, name, amount, unit):
    [ingredient] = parse_ingredients(line)

    assert (ingredient.name, ingredient.amount, ingredient.unit) == (name, amount, unit)


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("닭 9호", "닭"),
        ("닭 9호 1마리", "닭 1 마리"),
        ("다시마 5x5cm 2장", "다시마 2 장"),
        ("양조간장 501 2큰술", "양조간장 2 큰술"),
        ("2배 식초 1큰술", "2배 식초 1 큰술"),
        ("두반장 1큰술", "두반장 1 큰술"),
        ("네모 어묵 3장", "네모 어묵 3 장"),
    ],
)
def test_ignores_numbers_that_are_not_amounts(line, expected):
    assert format_ingredients(parse_ingredients(line)) == expected


@pytest.mark.parametrize(
    ("line", "bounds"),
    [("청양고추 2~3개", (2, 3)), ("물 1컵~1.5컵", (1, 1.5)), ("마늘 두세 쪽", (2, 3)), ("물 1컵 - 200ml", (1, None))],
)
def test_keeps_both_bounds_of_range(line, bounds):
    [ingredient] = parse_ingredients(line)

    assert (ingredient.amount, ingredient.amount_max) == bounds


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("간장1 + 설탕2", "간장 1, 설탕 2"),
        ("간장 2 설탕 1 배 1개", "간장 2, 설탕 1, 배 1 개"),
        ("대파 4대고사리 100g", "대파 4 대, 고사리 100 g"),
        ("간장1/설탕2", "간장 1, 설탕 2"),
        ("간장 3 : 설탕 1", "간장 3, 설탕 1"),
        ("감자 2개(중간, 껍질째), 양파 1개", "감자 2 개, 양파 1 개"),
        ("호두, 아몬드 각 10g", "호두 10 g, 아몬드 10 g"),
        ("밥 1공기, 소금·후추 약간씩", "밥 1 공기, 소금 약간, 후추 약간"),
        ("청·홍고추 1개씩", "청고추 1 개, 홍고추 1 개"),
        ("소금 후추", "소금, 후추"),
        ("돼지고기 목살", "돼지고기 목살"),
        ("버터 50g, 쿠키 커터, 종이호일", "버터 50 g"),
    ],
)
def test_splits_line_into_entries(line, expected):
    assert format_ingredients(parse_ingredients(line)) == expected


@pytest.mark.parametrize(
    "text",
    [
        "두부 1모\n[양념장]\n간장 2큰술",
        "두부 1모\n양념장: 간장 2큰술",
        "두부 1모 [양념장] 간장 2큰술",
        "두부 1모 양념장: 간장 2큰술",
        "두부 1모\n양념장) 간장 2큰술",
        "두부 1모\n양념장 간장 2큰술",
    ],
)
def test_assigns_group(text):
    assert [(item.name, item.group) for item in parse_ingredients(text)] == [("두부", ""), ("간장", "양념장")]


def test_reads_bare_name_above_measured_foods_as_group():
    assert [item.group for item in parse_ingredients("오이냉국\n오이 1개, 물 2컵")] == ["오이냉국", "오이냉국"]


def test_keeps_second_quantity_as_note():
    [ingredient] = parse_ingredients("두부 1모(300g)")

    assert (ingredient.note, ingredient.original_text) == ("300g", "두부 1모(300g)")


@pytest.mark.parametrize("line", ["두유 1컵과 바나나 2개", "두유 1컵이랑 바나나 2개", "두유 1컵(200ml)에 바나나 2개"])
def test_splits_entries_at_particle(line):
    assert format_ingredients(parse_ingredients(line)) == "두유 1 컵, 바나나 2 개"


@pytest.mark.parametrize(
    ("alternatives", "name"),
    [
        ("국/진간장", "국간장"),
        ("멸치 또는 까나리액젓", "멸치액젓"),
        ("양파/대파", "양파"),
        ("마늘 또는 마늘가루", "마늘"),
    ],
)
def test_names_first_alternative_in_full(alternatives, name):
    assert [item.name for item in parse_ingredients(f"{alternatives} 1큰술")] == [name]


@pytest.mark.parametrize(
    ("line", "name", "note"),
    [
        ("돼지고기 - 기름 적은 돼지고기 200g", "돼지고기", "기름 적은 돼지고기"),
        ("면 삶을 때 소금 1큰술", "소금", "면 삶을 때"),
        ("된장듬뿍1큰술", "된장", "듬뿍"),
        ("설탕 2차 30g", "설탕", "2차"),
    ],
)
def test_keeps_description_as_note(line, name, note):
    assert [(item.name, item.note) for item in parse_ingredients(line)] == [(name, note)]


@pytest.mark.parametrize(
    ("line", "bounds"), [("물 2컵반~3컵", (2.5, 3)), ("물 2~2컵 반", (2, 2.5)), ("물 두 세 컵", (2, 3))]
)
def test_reads_bounds_of_range(line, bounds):
    assert [(item.amount, item.amount_max) for item in parse_ingredients(line)] == [bounds]
