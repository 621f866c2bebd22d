export const syncingScenes = [
  {
    name: 'upload',
    condition: 'empty',
    async run(app) {
      const { page } = app.phone;
      await page.route('**/api/media', () => {});
      await app.pressTab('common.tabs.Diary');
      await app.pressButton('diary.add');
      const fileChooser = page.waitForEvent('filechooser');
      await app.pressButton('diary.form.library');
      await (await fileChooser).setFiles('docs/screenshots/kitchen.jpg');
      await app.fillField('diary.form.dishName', '된장찌개');
      await app.phone
        .getByRole('radio', app.t('common.ratingLabel', { count: 4 }))
        .click();
      await app.capture('in-progress');
      await app.pressButton('common.save');
      await app.capture('listed');
    },
  },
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
