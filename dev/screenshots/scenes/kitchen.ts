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
      await app.pressButton('fridge.form.add');
      await app.pressButton('fridge.form.otherUnits');
      await app.capture('errors');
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
      await app.pressText('두부 샐러드');
      await app.pressButton('plan.move');
      await app.capture('move');
      await app.closeSheet();
      await app.phone.pressButton(/닭볶음탕/);
      await app.capture('reminder');
      await app.closeSheet();
      await app.pressButton('plan.shopWeek');
      await app.capture('cart');
      await app.pressButton('common.back');
      await app.pressButton('plan.nextWeek');
      await app.capture('next-week');
    },
  },
  {
    name: 'first-week',
    condition: 'empty',
    async run(app) {
      await app.pressTab('common.tabs.Plan');
      await app.phone.pressButton(new RegExp(app.t('plan.emptySlot')));
      await app.capture('no-recipes');
      await app.closeSheet();
      await app.pressTab('common.tabs.Fridge');
      await app.pressButton('fridge.addItem');
      await app.fillField('fridge.form.name', '두부');
      await app.pressButton('fridge.form.addAnother');
      await app.waitForText(app.t('fridge.form.addedCount', { count: 1 }));
      await app.capture('next-item');
    },
  },
];
