/** Visits every screen that lists data. */
async function captureLists(app, condition) {
  async function captureList(name) {
    if (condition === 'failed') {
      await app.waitForText(app.t('common.loadFailedTitle'));
    }
    await app.capture(name);
  }

  await captureList('home');
  for (const tab of ['Fridge', 'Plan', 'Feed', 'Diary']) {
    await app.pressTab(`common.tabs.${tab}`);
    await captureList(tab.toLowerCase());
  }
  for (const view of ['photos', 'cookbook']) {
    await app.pressTab(`diary.views.${view}`);
    await captureList(view);
  }
  await app.pressTab('common.tabs.Home');
  await app.pressButton('recipes.search');
  await captureList('my-recipes');
  await app.pressButton('common.back');

  await app.pressButton('common.profile');
  await app.capture('profile');
  for (const [name, key] of [
    ['brands', 'profile.brands'],
    ['blocked-cooks', 'profile.blockedCooks'],
  ]) {
    await app.pressText(app.t(key));
    await captureList(name);
    await app.pressButton('common.back');
  }
  await app.pressText(app.t('profile.activity.title'));
  for (const tab of ['imports', 'posts', 'likes', 'feedback']) {
    await app.pressTab(`profile.activity.${tab}`);
    await captureList(`activity-${tab}`);
  }
}

export const overviewScenes = [
  'content',
  'empty',
  'loading',
  'failed',
  'offline',
].map(condition => ({
  name: condition,
  condition,
  run: app => captureLists(app, condition),
}));
