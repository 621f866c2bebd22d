import type { BrandPref, Schemas } from '../services/types';

/** A brand, with one of its products or with an empty `productName`. */
export type BrandChoice = Pick<
  BrandPref,
  'brand' | 'productName' | 'packageSize'
>;

export function chooseBrandOnly(brand: string): BrandChoice {
  return { brand, productName: '', packageSize: '' };
}

export function chooseProduct(product: Schemas['Product']): BrandChoice {
  const { brand, name, packageSize } = product;
  return { brand, productName: name, packageSize };
}

export function isSameChoice(
  first: BrandChoice | undefined,
  second: BrandChoice,
): boolean {
  return describeProduct('', first) === describeProduct('', second);
}

/** For example "고추장", "청정원 고추장" or "청정원 순창 찰고추장 500 g". */
export function describeProduct(
  shopName: string,
  choice: BrandChoice | undefined,
): string {
  return [choice?.brand, choice?.productName || shopName, choice?.packageSize]
    .filter(Boolean)
    .join(' ');
}

/** Shops list a size without a space: 500g. */
export function buildSearchQuery(
  shopName: string,
  choice: BrandChoice | undefined,
): string {
  return describeProduct(
    shopName,
    choice && { ...choice, packageSize: choice.packageSize?.replace(/ /g, '') },
  );
}
