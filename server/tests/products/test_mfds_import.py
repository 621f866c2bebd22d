import csv
from io import StringIO

import openpyxl
import pytest
from django.core.management import CommandError, call_command

from sokuri.products.mfds.importer import SkipReason
from sokuri.products.models import Product
from tests.products.factories import ProductFactory

pytestmark = pytest.mark.django_db

ROW = {
    "식품코드": "P112-010001000-9001",
    "식품명": "해찬들 찰고추장",
    "대표식품명": "고추장",
    "영양성분함량기준량": "100g",
    "에너지(kcal)": "210",
    "식품중량": "1000g",
    "제조사명": "씨제이제일제당(주) 논산공장",
    "유통업체명": "해당없음",
}
HEADER, VALUES = list(ROW), list(ROW.values())
EXPECTED_PRODUCT = ("고추장", "해찬들", "찰고추장", "1 kg")


@pytest.fixture
def csv_path(tmp_path):
    return tmp_path / "products.csv"


def write_csv(path, rows, encoding="cp949", **format_options):
    with path.open("w", encoding=encoding, newline="") as csv_file:
        csv.writer(csv_file, **format_options).writerows(rows)


def run_import(path, *arguments):
    output = StringIO()
    call_command("import_mfds_products", str(path), *arguments, stdout=output)
    return output.getvalue()


def import_rows(path, *overrides):
    write_csv(path, [HEADER, *({**ROW, **row_overrides}.values() for row_overrides in overrides)])
    return run_import(path, "--list-skipped")


def list_products():
    return list(Product.objects.values_list("ingredient", "brand", "name", "package_size"))


def test_official_csv_is_imported(csv_path):
    output = import_rows(csv_path, {})

    assert (list_products(), output) == ([EXPECTED_PRODUCT], "Imported 1 products; skipped 0 rows.\n")


def test_workbook_is_imported(tmp_path):
    workbook = openpyxl.Workbook()
    for row in [["가공식품 DB"], HEADER, [*VALUES[:-1], None]]:
        workbook.active.append(row)
    workbook.save(tmp_path / "products.xlsx")

    run_import(tmp_path / "products.xlsx")

    assert list_products() == [EXPECTED_PRODUCT]


@pytest.mark.parametrize(
    "rows",
    [
        pytest.param([HEADER[::-1], VALUES[::-1]], id="reordered columns"),
        pytest.param([["가공식품 표준데이터"], [], HEADER, [""] * len(HEADER), VALUES, []], id="title and blank rows"),
        pytest.param([[" ".join(column) for column in HEADER], VALUES], id="spaces in the header"),
        pytest.param([HEADER, [f" {value} " for value in VALUES]], id="padded values"),
        pytest.param([HEADER, VALUES[:-1]], id="short row"),
    ],
)
def test_layout_does_not_change_the_result(csv_path, rows):
    write_csv(csv_path, rows)

    run_import(csv_path)

    assert list_products() == [EXPECTED_PRODUCT]


@pytest.mark.parametrize("delimiter", [";", "\t"])
def test_delimiter_follows_the_header(csv_path, delimiter):
    write_csv(csv_path, [HEADER, VALUES], delimiter=delimiter)

    run_import(csv_path)

    assert list_products() == [EXPECTED_PRODUCT]


def test_utf8_with_a_byte_order_mark_is_imported(csv_path):
    write_csv(csv_path, [HEADER, VALUES], encoding="utf-8-sig", quoting=csv.QUOTE_ALL)

    run_import(csv_path, "--encoding", "utf-8")

    assert list_products() == [EXPECTED_PRODUCT]


def test_wrong_encoding_names_the_option(csv_path):
    write_csv(csv_path, [HEADER, VALUES], encoding="utf-8")

    with pytest.raises(CommandError, match="pass --encoding"):
        run_import(csv_path)


def test_missing_column_is_named(csv_path):
    write_csv(csv_path, [HEADER[:-1], VALUES[:-1]])

    with pytest.raises(CommandError, match="lacks the columns 유통업체명"):
        run_import(csv_path)


def test_missing_file_is_reported(csv_path):
    with pytest.raises(CommandError, match="cannot be read"):
        run_import(csv_path)


def test_corrupt_workbook_is_reported(tmp_path):
    (tmp_path / "products.xlsx").write_text("not a workbook")

    with pytest.raises(CommandError, match="cannot be read"):
        run_import(tmp_path / "products.xlsx")


def test_file_that_fails_midway_imports_nothing(csv_path):
    write_csv(csv_path, [HEADER, VALUES])
    csv_path.write_bytes(csv_path.read_bytes() + b'"unclosed quote')

    with pytest.raises(CommandError, match="cannot be read"):
        run_import(csv_path)

    assert list_products() == []


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"식품코드": "합계"}, SkipReason.INVALID_CODE),
        ({"식품명": "고추장" * 70}, SkipReason.INVALID_NAME),
        ({"식품명": "고추장불고기"}, SkipReason.UNKNOWN_INGREDIENT),
        ({"제조사명": "해당없음"}, SkipReason.INVALID_BRAND),
        ({"식품중량": "14kg"}, SkipReason.NOT_RETAIL),
        ({"식품명": "업소용 고추장"}, SkipReason.NOT_RETAIL),
    ],
)
def test_skipped_row_is_reported_with_its_reason(csv_path, overrides, expected_reason):
    output = import_rows(csv_path, overrides)

    assert output.splitlines() == [
        f"Row 2 ({({**ROW, **overrides})['식품명']}): {expected_reason}",
        "Imported 0 products; skipped 1 rows.",
        f"  1: {expected_reason}",
    ]


@pytest.mark.parametrize("overrides", [{"식품명": "매운 고추장"}, {"식품코드": "P112-010001000-9002"}])
def test_repeated_code_or_product_is_imported_once(csv_path, overrides):
    import_rows(csv_path, {}, overrides)

    assert list_products() == [EXPECTED_PRODUCT]


def test_curated_product_is_not_imported_again(csv_path):
    curated_product = ProductFactory(source=f"mfds:{ROW['식품코드']}")

    import_rows(csv_path, {})

    assert list(Product.objects.all()) == [curated_product]


def test_distributor_is_the_brand_of_a_contract_manufacturer(csv_path):
    import_rows(csv_path, {"식품명": "찰고추장", "제조사명": "(주)가나식품", "유통업체명": "샘표식품(주)"})

    assert Product.objects.get().brand == "샘표"


def test_weight_that_repeats_the_nutrient_basis_is_unknown(csv_path):
    import_rows(csv_path, {"식품중량": "100g"})

    assert Product.objects.get().package_grams is None


def test_second_import_updates_the_product(csv_path):
    import_rows(csv_path, {"식품중량": "500g"})

    import_rows(csv_path, {})

    assert list_products() == [EXPECTED_PRODUCT]


def test_second_import_deletes_a_product_that_is_now_skipped(csv_path):
    import_rows(csv_path, {})

    import_rows(csv_path, {"식품중량": "14kg"})

    assert list_products() == []
