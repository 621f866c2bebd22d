const COMPANY_BY_BRAND = {
  청정원: '대상',
  종가: '대상',
  해찬들: 'CJ',
  오뚜기: '오뚜기',
};

const CATALOG = [
  ['고추장', '청정원', '순창 찰고추장', 500],
  ['고추장', '청정원', '순창 찰고추장', 1000],
  ['고추장', '해찬들', '태양초 고추장', 500],
].map(([foodName, brand, name, grams], index) => ({
  id: `product-${index}`,
  foodName,
  brand,
  name,
  grams,
}));

function getRelation(product, brand) {
  if (product.brand === brand) {
    return 'brand';
  }
  return COMPANY_BY_BRAND[product.brand] === COMPANY_BY_BRAND[brand]
    ? 'company'
    : 'other';
}

/** A ProductSource over three gochujang products. It recognizes a brand only by its exact name. */
export function createFakeProductSource() {
  return {
    findAlternatives: jest.fn(async ({ name, brand, grams }) => {
      const products = CATALOG.filter(({ foodName }) => foodName === name).map(
        product => ({
          id: product.id,
          brand: product.brand,
          name: product.name,
          packageSize: `${product.grams} g`,
          relation: getRelation(product, brand),
          coversNeed: product.grams >= grams,
        }),
      );
      const related = products.filter(({ relation }) => relation !== 'other');
      const others = products.filter(({ relation }) => relation === 'other');
      return {
        brand: brand in COMPANY_BY_BRAND ? brand : null,
        suggestedBrands: [...new Set(products.map(product => product.brand))],
        products: related.length > 0 ? [...related, ...others] : [],
      };
    }),
  };
}
