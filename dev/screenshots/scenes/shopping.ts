export const shoppingScenes = [
  {
    name: 'brand',
    async run(app) {
      await app.pressButton('recipes.search');
      await app.phone.pressButton(/돼지고기 김치찌개/);
      await app.phone.pressButton(new RegExp(`^${app.t('recipes.shop')}`));
      await app.pressButton('cart.brand.chooseFor', { name: '참기름' });
      await app.waitForText(app.t('cart.brand.groups.all'));
      await app.capture('unset');
      await app.fillField('cart.brand.search', '오뚜기');
      await app.waitForText(app.t('cart.brand.groups.other'));
      await app.capture('typed');
      await app.fillField('cart.brand.search', '동네방앗간');
      await app.waitForText(
        app.t('cart.brand.noProductsTitle', { brand: '동네방앗간' }),
      );
      await app.capture('no-products');
      await app.phone.page.route('**/api/products/**', () => {});
      await app.fillField('cart.brand.search', '백설');
      await app.capture('loading');
      await app.phone.setAirplaneMode(true);
      await app.fillField('cart.brand.search', '해표');
      await app.waitForText(app.t('cart.brand.unavailable'));
      await app.capture('offline');
    },
  },
  {
    name: 'list',
    async run(app) {
      await app.pressTab('common.tabs.Plan');
      await app.pressButton('plan.shopWeek');
      await app.phone.page.mouse.move(160, 400);
      await app.phone.page.mouse.wheel(0, 5000);
      await app.waitForText('오이');
      await app.capture('in-fridge');
      await app.pressButton('common.back');
      await app.pressTab('common.tabs.Fridge');
      await app.pressButton('cart.title');
      await app.pressButton('cart.addItem');
      await app.fillField('cart.itemName', '우유 1L');
      await app.pressButton('cart.addToList');
      await app.pressButton('cart.addItem');
      await app.fillField('cart.itemName', '키친타월');
      await app.pressButton('cart.addToList');
      await app.pressButton('cart.shop', {
        count: 2,
        retailer: app.t('common.retailers.coupang'),
      });
      await app.phone.page.bringToFront();
      await app.waitForText('2 / 2');
      await app.closeSheet();
      await app.capture('paused');
    },
  },
];
