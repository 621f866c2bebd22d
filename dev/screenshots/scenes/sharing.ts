function openPostMenu(app) {
  return app.phone
    .getByRole('article', '제육볶음')
    .getByRole('button', { name: app.t('feed.postOptions') })
    .click();
}

export const sharingScenes = [
  {
    name: 'diary',
    async run(app) {
      await app.pressTab('common.tabs.Diary');
      await app.pressButton('diary.add');
      await app.capture('new');
      await app.pressButton('common.save');
      await app.capture('errors');
      await app.pressButton('common.today');
      await app.capture('date');
      await app.closeSheet();
      await app.pressButton('common.close');
      await app.pressText('돼지고기 김치찌개');
      await app.capture('entry');
      await app.pressButton('common.delete');
      await app.capture('delete');
      await app.pressButton('common.cancel');
      await app.phone.pressButton('돼지고기 김치찌개');
      await app.capture('recipe-menu');
      await app.closeSheet();
      await app.pressButton('common.close');
      await app.pressTab('diary.views.cookbook');
      await app.pressText('돼지고기 김치찌개');
      await app.capture('history');
      await app.pressButton('recipes.cookedThis');
      await app.pressButton('diary.usedUp.question');
      await app.phone.getByRole('checkbox', '대파').click();
      await app.capture('used-up');
      await app.pressButton('common.done');
      await app.phone.getByRole('switch', app.t('diary.form.share')).click();
      await app.scrollToText(app.t('fridge.usedUp'));
      await app.capture('cooked');
    },
  },
  {
    name: 'feed',
    async run(app) {
      await app.pressTab('common.tabs.Feed');
      await app.pressButton('feed.recipe.preview', { title: '제육볶음' });
      await app.waitForText(app.t('feed.recipe.save'));
      await app.capture('recipe');
      await app.pressButton('common.back');
      await openPostMenu(app);
      await app.capture('menu');
      await app.pressButton('feed.report.action');
      await app.capture('report');
      await app.closeSheet();
      await openPostMenu(app);
      await app.pressButton('feed.block.action', { name: '느린부엌' });
      await app.capture('block');
      await app.pressButton('common.cancel');
      await app.fillField('feed.search', '국수');
      await app.waitForText('하루한끼');
      await app.capture('without-photo');
      await app.fillField('feed.search', '마카롱');
      await app.waitForText(app.t('feed.noMatchTitle'));
      await app.capture('no-match');
      await app.pressButton('feed.showAll');
      await app.phone.setAirplaneMode(true);
      await app.capture('offline');
    },
  },
  {
    name: 'shared-recipe',
    async run(app) {
      const { page } = app.phone;
      const url = '**/api/entries/*/recipe';
      const pendingRoutes = [];
      await page.route(url, route => void pendingRoutes.push(route));
      await app.pressTab('common.tabs.Feed');
      await app.pressButton('feed.recipe.preview', { title: '제육볶음' });
      await app.capture('loading');
      await page.route(url, route => route.abort());
      await Promise.all(pendingRoutes.map(route => route.abort()));
      await app.waitForText(app.t('common.retry'));
      await app.capture('failed');
      await page.route(url, route =>
        route.fulfill({ status: 404, json: { code: 'not_found' } }),
      );
      await app.pressButton('common.retry');
      await app.waitForText(app.t('feed.recipe.unavailableTitle'));
      await app.capture('unavailable');
    },
  },
];
