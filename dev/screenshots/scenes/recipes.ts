import { randomUUID } from 'node:crypto';

const PULL_PATTERN = '**/api/sync/recipes*';

async function openRecipe(app, title) {
  await app.pressButton('recipes.search');
  await app.fillField('recipes.search', title);
  await app.phone.getByRole('button', new RegExp(title)).last().click();
}

export const recipeScenes = [
  {
    name: 'recipe',
    async run(app) {
      await openRecipe(app, '김치찌개');
      await app.capture('ingredients');
      await app.scrollToText('참기름');
      await app.capture('scrolled');
      await app.pressTab('recipes.tabs.steps', { total: 5 });
      await app.capture('steps');
      await app.pressTab('recipes.tabs.nutrition');
      await app.capture('nutrition');
      await app.pressTab('recipes.tabs.reviews');
      await app.waitForText('집밥연습');
      await app.capture('reviews');
      await app.pressButton('recipes.addToPlan');
      await app.capture('add-to-plan');
      await app.closeSheet();
      await app.pressButton('common.more');
      await app.capture('menu');
      await app.pressButton('common.delete');
      await app.capture('delete');
      await app.pressButton('common.cancel');
      await app.pressButton('common.more');
      await app.pressButton('common.edit');
      await app.capture('edit');
      await app.scrollToText(app.t('recipes.edit.addStep'));
      await app.capture('edit-steps');
    },
  },
  {
    name: 'estimate',
    async run(app) {
      await openRecipe(app, '비빔국수');
      await app.capture('servings');
      await app.pressTab('recipes.tabs.nutrition');
      await app.capture('nutrition');
    },
  },
  {
    name: 'search',
    async run(app) {
      await openRecipe(app, 'Tomato');
      await app.pressButton('recipes.moreServings');
      await app.capture('english-recipe');
      await app.pressButton('common.back');
      await app.fillField('recipes.search', '마카롱');
      await app.capture('no-match');
      await app.fillField('recipes.search', '주먹밥');
      await app.phone.pressButton(/주먹밥/);
      await app.pressTab('recipes.tabs.reviews');
      await app.waitForText(app.t('feed.reviews.emptyTitle'));
      await app.capture('no-reviews');
    },
  },
  {
    name: 'missing',
    async run(app) {
      const { page } = app.phone;
      const recipeId = randomUUID();
      await app.transformResponses('**/api/imports/*', job => ({
        ...job,
        status: 'done',
        recipeId,
      }));
      let failPulls;
      const pullFailure = new Promise(resolve => {
        failPulls = resolve;
      });
      await page.route(PULL_PATTERN, async route => {
        await pullFailure;
        await route.fulfill({ status: 500, json: { code: 'server_error' } });
      });
      await app.pressText('들기름 막국수');
      await app.phone.getByRole('button', app.t('common.back')).waitFor();
      await app.capture('loading');
      failPulls();
      await app.waitForText(app.t('common.loadFailedTitle'));
      await app.capture('failed');
      await page.unroute(PULL_PATTERN);
      await app.pressButton('common.retry');
      await app.waitForText(app.t('recipes.missingTitle'));
      await app.capture('deleted');
    },
  },
  {
    name: 'edit',
    async run(app) {
      await openRecipe(app, '닭볶음탕');
      await app.capture('long-title');
      await app.pressButton('common.review');
      await app.scrollToText(app.t('recipes.edit.confirmAmount'));
      await app.capture('review');
      await app.fillField('recipes.edit.title', '닭볶음탕');
      await app.pressButton('common.close');
      await app.capture('discard');
      await app.pressButton('common.discard');
      await app.pressButton('common.back');
      await app.pressButton('recipes.edit.newTitle');
      await app.capture('new');
      await app.pressButton('common.save');
      await app.capture('errors');
    },
  },
  {
    name: 'cook',
    async run(app) {
      await openRecipe(app, '김치찌개');
      await app.pressButton('recipes.startCooking');
      await app.capture('first-step');
      for (let stepIndex = 0; stepIndex < 3; stepIndex++) {
        await app.pressButton('cook.next');
      }
      await app.capture('step');
      await app.pressButton('cook.timer.start', {
        name: app.t('cook.timer.name', { position: 4, duration: '10분' }),
      });
      await app.capture('timer');
      await app.pressButton('cook.next');
      await app.capture('last-step');
      await app.pressButton('cook.allIngredients');
      await app.capture('ingredients');
      await app.closeSheet();
      await app.pressButton('cook.previous');
      await app.phone.page.clock.setFixedTime(Date.now() + 10 * 60_000);
      await app.waitForText(app.t('cook.timer.finished'));
      await app.capture('timer-finished');
    },
  },
  {
    name: 'cart',
    async run(app) {
      const retailer = app.t('common.retailers.coupang');
      await openRecipe(app, '김치찌개');
      await app.phone
        .getByRole('button', new RegExp(`^${app.t('recipes.shop')}`))
        .click();
      await app.capture('recipe');
      await app.pressText(app.t('cart.brand.change'));
      await app.waitForText(app.t('cart.brand.groups.other'));
      await app.capture('brands');
      await app.closeSheet();
      await app.pressButton('cart.addItem');
      await app.capture('add-item');
      await app.closeSheet();
      await app.phone.getByRole('button', new RegExp(retailer)).last().click();
      await app.phone.page.bringToFront();
      await app.pressButton('cart.handoff.skip');
      await app.capture('handoff');
      await app.pressButton('cart.handoff.stop');
      await app.capture('bought');
      await app.closeSheet();
      await app.phone.setAirplaneMode(true);
      await app.capture('offline');
    },
  },
];
