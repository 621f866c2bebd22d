export const kitchenScenes = [
  {
    name: 'fridge',
    async run(app) {
      await app.pressTab('common.tabs.Fridge');
      await app.pressButton('cart.title');
      await app.capture('empty-cart');
      await app.pressButton('common.back');
      await app.pressButton('fridge.addItem');
      await app.capture('add');
      await app.closeSheet();
      await app.pressText('김치');
      await app.capture('edit');
      await app.pressButton('fridge.useInRecipe');
      await app.capture('recipes');
      await app.pressButton('common.back');
      await app.pressButton('fridge.search');
      await app.fillField('fridge.search', '아보카도');
      await app.capture('no-match');
      await app.pressButton('fridge.addItem');
      await app.pressButton('fridge.form.pickDate');
      await app.capture('date');
    },
  },
  {
    name: 'plan',
    async run(app) {
      await app.pressTab('common.tabs.Plan');
      await app.pressText('두부 샐러드');
      await app.capture('meal');
      await app.pressButton('plan.replace');
      await app.capture('recipes');
      await app.closeSheet();
      await app.pressButton('plan.shopWeek');
      await app.capture('cart');
      await app.pressButton('common.back');
      await app.pressButton('plan.nextWeek');
      await app.capture('next-week');
    },
  },
];
