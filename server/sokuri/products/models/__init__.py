from sokuri.products.models.catalog import Product
from sokuri.products.models.shopping import BrandPref, CartHandoff

__all__ = ["BrandPref", "CartHandoff", "Product"]
