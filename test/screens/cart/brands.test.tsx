import { screen } from '@testing-library/react-native';

import { deriveRecordId } from '../../../src/sync/recordIds';
import { USER_ID } from '../../factories';
import { createFakeProductSource } from '../../fakes/productSource';
import { advanceTime, pressButton, renderApp, user } from '../../renderApp';
import { getRow, openCart, pressOption } from './openCart';

const savedPref = {
  id: deriveRecordId(USER_ID, 'gochujang'),
  ingredientKey: 'gochujang',
  ingredientName: 'Gochujang',
  brand: '청정원',
  productName: '순창 찰고추장',
  packageSize: '500 g',
  updatedAt: '2020-01-01T00:00:00.000Z',
};

async function openBrandSheet(options) {
  const app = await openCart(options);
  await pressButton('Choose a brand for 고추장');
  return app;
}

async function typeBrand(text) {
  await user.paste(screen.getByLabelText('Brand or company'), text);
  await advanceTime();
  await advanceTime();
}

describe('the brand sheet', () => {
  test('saves the best product of a suggested brand', async () => {
    const { getSavedRecords } = await openBrandSheet();

    await pressOption('청정원');
    await pressButton('Use this product');

    expect(await getSavedRecords('brand-prefs')).toMatchObject([
      {
        ...savedPref,
        ingredientName: '고추장',
        updatedAt: expect.any(String),
      },
    ]);
  });

  test('asks for the needed weight', async () => {
    const productSource = createFakeProductSource();

    await openBrandSheet({ productSource });

    expect(productSource.findAlternatives).toHaveBeenCalledWith({
      name: '고추장',
      brand: '',
      grams: 45,
    });
  });

  test('lists the same company and other brands under their own headings', async () => {
    await openBrandSheet();

    await typeBrand('종가');

    expect(screen.getByText('From the same company')).toBeOnTheScreen();
    expect(screen.getByText('Other brands')).toBeOnTheScreen();
  });

  test('offers only the search link for a brand without the product', async () => {
    const { getOpenedUrls } = await openBrandSheet();

    await typeBrand('오뚜기');
    await pressButton('Search Coupang for “오뚜기 고추장”');

    expect(screen.queryByText('Other brands')).not.toBeOnTheScreen();
    expect(getOpenedUrls()).toEqual([
      'https://www.coupang.com/np/search?q=오뚜기 고추장',
    ]);
  });

  test('saves a typed brand offline', async () => {
    const { setOnline } = await openBrandSheet();
    await setOnline(false);

    await typeBrand('샘표');
    expect(screen.getByText(/Can’t load products/)).toBeOnTheScreen();
    await pressButton('Use this brand');

    expect(screen.getByText('샘표 고추장')).toBeOnTheScreen();
  });

  test('clears a preference', async () => {
    const { getSavedRecords } = await openCart({ brandPrefs: [savedPref] });

    await pressButton(/^Change the brand for 고추장/);
    await pressButton('No brand');

    expect(await getSavedRecords('brand-prefs')).toEqual([]);
  });
});

test('a product that was saved for a synonym drives the search', async () => {
  const { getOpenedUrls } = await openCart({ brandPrefs: [savedPref] });
  await user.press(getRow('돼지고기'));

  await pressButton('Shop 2 items at Coupang');

  expect(getOpenedUrls()).toEqual([
    'https://www.coupang.com/np/search?q=청정원 순창 찰고추장 500g',
  ]);
});

describe('Brand Preferences', () => {
  async function openPreferences(prefs) {
    await renderApp({ records: { 'brand-prefs': prefs } });
    await pressButton('Profile');
    await pressButton(/^Preferred brands/);
  }

  test('says how to add the first one', async () => {
    await openPreferences([]);

    expect(screen.getByText('No preferred brands yet')).toBeOnTheScreen();
  });

  test('changes the product', async () => {
    await openPreferences([savedPref]);

    await pressButton(/^Change the brand for Gochujang/);
    await pressOption('해찬들 태양초 고추장, 500 g');
    await pressButton('Use this product');

    expect(screen.getByText('해찬들 태양초 고추장 500 g')).toBeOnTheScreen();
  });

  test('undo restores a cleared preference', async () => {
    await openPreferences([savedPref]);
    await pressButton('Clear the brand for Gochujang');
    expect(screen.queryByText('Gochujang')).not.toBeOnTheScreen();

    await pressButton('Undo');

    expect(screen.getByText('Gochujang')).toBeOnTheScreen();
  });
});
