import factory

from sokuri.products.models import Product


class ProductFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Product

    id = factory.Sequence(lambda index: f"product-{index}")
    ingredient = "고추장"
    brand = "해찬들"
    name = "태양초 고추장"
    package_size = "500 g"
    package_grams = 500
    source = "kca"
    catalog_index = factory.Sequence(int)
