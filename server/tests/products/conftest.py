import pytest

from sokuri.products.catalog import load_catalog


@pytest.fixture
def catalog(db):
    load_catalog()
