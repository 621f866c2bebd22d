/** A key that arrives while the list renders the previous query must not crash the screen. */
import { expect, test } from './support/fixtures';

const NAMES = 'Kimchi Kale Tofu Tomato Pork Noodles Rice Beans'.split(' ');
const KEY_DELAYS_MS = [0, 5, 10, 15, 20, 25, 30, 40, 60, 110];
const CPU_SLOWDOWN_RATE = 2;

/** Shortens and restores the list at each typing speed, and ends with the query "noodles". */
async function typeQueries(phone, fieldLabel) {
  const { page } = phone;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', {
    rate: CPU_SLOWDOWN_RATE,
  });
  await phone.getByRole('textbox', fieldLabel).click();
  for (const delay of KEY_DELAYS_MS) {
    for (const key of ['t', 'q', 'Backspace', 'Backspace', 'z', 'Backspace']) {
      await page.keyboard.press(key, { delay });
    }
  }
  await page.keyboard.type('noodles');
}

async function saveRecipes(account) {
  for (const title of NAMES) {
    await account.saveRecipe({ title });
  }
}

test('My Recipes shows the match for quickly typed text', async ({
  account,
  openPhone,
}) => {
  await saveRecipes(account);
  const phone = await openPhone(account);
  await phone.pressButton('See all');

  await typeQueries(phone, 'Search by dish or ingredient');

  await expect(phone.getByText(/^(Noodles|Rice)$/)).toHaveText(['Noodles']);
});

test('the plan’s recipe picker shows the match for quickly typed text', async ({
  account,
  openPhone,
}) => {
  await saveRecipes(account);
  const phone = await openPhone(account);
  await phone.pressTab('Plan');
  await phone.pressButton(/^Monday.*Dinner/);

  await typeQueries(phone, 'Search by dish or ingredient');

  await expect(phone.getByText(/^(Noodles|Rice)$/)).toHaveText(['Noodles']);
});

test('the fridge shows the match for quickly typed text', async ({
  account,
  openPhone,
}) => {
  for (const name of NAMES) {
    await account.saveRecord('fridge-items', {
      name,
      category: 'other',
      quantity: 1,
      unit: '개',
    });
  }
  const phone = await openPhone(account);
  await phone.pressTab('Fridge');
  await phone.pressButton('Search your fridge');

  await typeQueries(phone, 'Search your fridge');

  await expect(phone.getByText(/^(Noodles|Rice)$/)).toHaveText(['Noodles']);
});
