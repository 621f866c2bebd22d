export const syncingScenes = [
  {
    name: 'sync',
    async run(app) {
      await app.phone.page.route('**/api/sync/recipes', route => {
        const rejections = route
          .request()
          .postDataJSON()
          ?.records.map(({ id }) => ({ id, code: 'invalid_input' }));
        return rejections
          ? route.fulfill({ json: { records: [], deletions: [], rejections } })
          : route.fallback();
      });
      await app.pressButton('recipes.search');
      await app.fillField('recipes.search', '비빔국수');
      await app.phone.pressButton(/비빔국수/);
      await app.pressButton('recipes.servings', { count: 3 });
      await app.pressTab('recipes.tabs.nutrition');
      await app.capture('pending-nutrition');
      await app.pressButton('common.back');
      await app.capture('rejected');
      await app.pressButton('common.review');
      await app.capture('rejected-menu');
    },
  },
];
