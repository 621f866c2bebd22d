import { format } from 'date-fns';

import { Account } from '../../../e2e/support/Account';

const RECIPE_COUNT = 11;

/** Signs in a new account whose fridge holds all that its recipes need, and whose only entry is hidden. */
async function launchStockedAccount({ phone }) {
  const account = await Account.signIn(phone.page.request);
  const today = format(new Date(), 'yyyy-MM-dd');
  for (let index = 1; index <= RECIPE_COUNT; index++) {
    await account.saveRecipe({
      title: `두부 부침 ${index}`,
      ingredients: [{ name: '두부', amount: 1, unit: '모' }],
    });
  }
  await account.saveRecord('fridge-items', {
    name: '두부',
    category: 'other',
    quantity: 2,
    unit: '모',
    expiresOn: today,
  });
  await account.saveRecord('diary-entries', {
    dishName: '된장찌개',
    rating: 4,
    cookedOn: today,
  });
  await phone.page.route('**/api/sync/diary-entries*', async route => {
    const page = await (await route.fetch()).json();
    const records = page.records.map(entry => ({
      ...entry,
      isPublic: true,
      hidden: true,
    }));
    await route.fulfill({ json: { ...page, records } });
  });
  await phone.launch(account);
}

export const noticeScenes = [
  {
    name: 'notice',
    condition: 'signedOut',
    async run(app) {
      await launchStockedAccount(app);
      await app.pressTab('common.tabs.Fridge');
      await app.waitForText(app.t('fridge.manyExpiringRecipes', { count: 10 }));
      await app.capture('many-recipes');
      await app.pressTab('common.tabs.Diary');
      await app.waitForText(app.t('diary.visibility.hidden'));
      await app.capture('hidden-card');
      await app.pressText('된장찌개');
      await app.capture('hidden-entry');
      await app.pressButton('common.close');
      await app.pressTab('common.tabs.Home');
      await app.pressText(`두부 부침 ${RECIPE_COUNT}`);
      await app.phone.pressButton(new RegExp(`^${app.t('recipes.shop')}`));
      await app.waitForText(app.t('cart.nothingToBuy'));
      await app.capture('nothing-to-buy');
    },
  },
];
