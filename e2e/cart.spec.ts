import { expect, test } from './support/fixtures';

async function openCart(phone) {
  await phone.pressButton(/김치찌개/);
  await phone.pressButton(/^Shop/);
}

/** Returns the URL that the button opens. The browser context answers it without a network request. */
async function pressLinkButton(phone, name) {
  const [retailerPage] = await Promise.all([
    phone.page.context().waitForEvent('page'),
    phone.pressButton(name),
  ]);
  await retailerPage.waitForURL(/^https:/);
  const url = decodeURI(retailerPage.url());
  await retailerPage.close();
  return url;
}

test('양파 in the fridge leaves onion unchecked and marked', async ({
  account,
  openPhone,
}) => {
  await account.saveRecipe({
    ingredients: [
      { name: 'onion', amount: 1, unit: '' },
      { name: 'tofu', amount: 300, unit: 'g' },
    ],
  });
  const phone = await openPhone(account);
  await phone.pressTab('Fridge');
  await phone.pressButton('Add an item');
  await phone.fillField('Name', '양파');
  await phone.pressButton('Add');

  await phone.pressTab('Home');
  await openCart(phone);

  const onionRow = phone.getByRole('checkbox', /onion/);
  await expect(onionRow).toContainText('Have it');
  await expect(onionRow).not.toBeChecked();
  await expect(phone.getByRole('checkbox', /tofu/)).toBeChecked();
});

test('a typed brand leads to a product of its product line at the retailer, across a restart', async ({
  account,
  openPhone,
}) => {
  await account.saveRecipe({
    ingredients: [
      { name: '고추장', amount: 3, unit: '큰술' },
      { name: 'chopped scallions', amount: 1, unit: 'stalk' },
    ],
  });
  const phone = await openPhone(account);
  await openCart(phone);

  await phone.pressButton('Choose a brand for 고추장');
  await phone.fillField('Brand or company', 'chungjungone');
  await expect(phone.getByText('From 청정원')).toBeVisible();
  await phone.pressButton('Use this product');
  const firstUrl = await pressLinkButton(phone, 'Shop 2 items at Coupang');
  await expect.poll(() => account.getRecords('cart-handoffs')).toHaveLength(1);
  await phone.restart();
  await phone.pressButton('Continue');
  const secondUrl = await pressLinkButton(phone, 'Open in Coupang');
  await phone.pressButton('Add to fridge');

  expect(firstUrl).toMatch(
    /coupang\.com\/np\/search\?q=청정원 순창 .*고추장 \d+g$/,
  );
  expect(secondUrl).toBe('https://www.coupang.com/np/search?q=대파');
  await expect(phone.getByText('You have everything you need.')).toBeVisible();
  await expect
    .poll(() => account.getRecords('cart-handoffs'))
    .toMatchObject([{ items: [expect.stringContaining('순창'), '대파'] }]);
  expect(await account.getRecords('brand-prefs')).toMatchObject([
    { ingredientKey: 'gochujang', brand: '청정원' },
  ]);
});

test('the brand sheet opens at the saved choice on a small phone', async ({
  account,
  openPhone,
}) => {
  await account.saveRecipe({
    ingredients: [{ name: '두부', amount: 1, unit: '모' }],
  });
  const phone = await openPhone(account, {
    viewport: { width: 320, height: 640 },
  });
  await openCart(phone);
  await phone.pressButton('Choose a brand for 두부');
  await phone.fillField('Brand or company', '풀무원');
  const option = phone.getByRole('radio', /^Any 풀무원 product/);
  await option.click();
  await phone.pressButton('Use this brand');

  await phone.pressButton(/^Change the brand for 두부/);

  await expect(option).toBeInViewport({ ratio: 0.9 });
});
