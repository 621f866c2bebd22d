export const sharingScenes = [
  {
    name: 'diary',
    async run(app) {
      await app.pressTab('common.tabs.Diary');
      await app.pressButton('diary.add');
      await app.capture('new');
      await app.pressButton('common.save');
      await app.capture('errors');
      await app.pressButton('common.close');
      await app.pressText('돼지고기 김치찌개');
      await app.capture('entry');
      await app.pressButton('common.close');
      await app.pressTab('diary.views.cookbook');
      await app.pressText('돼지고기 김치찌개');
      await app.capture('history');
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
      await app.phone
        .getByRole('button', app.t('feed.postOptions'))
        .first()
        .click();
      await app.capture('menu');
      await app.pressButton('feed.report.action');
      await app.capture('report');
      await app.closeSheet();
      await app.fillField('feed.search', '마카롱');
      await app.waitForText(app.t('feed.noMatchTitle'));
      await app.capture('no-match');
      await app.pressButton('feed.showAll');
      await app.phone.setAirplaneMode(true);
      await app.capture('offline');
    },
  },
];
