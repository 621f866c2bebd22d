import { createEmailAddress } from '../../../e2e/support/Account';

const SHEET_KEY_BY_NAME = {
  name: 'common.edit',
  retailer: 'profile.retailer',
  language: 'profile.language',
  'sign-out': 'profile.signOut',
  delete: 'profile.deleteData',
};

const SCREEN_KEY_BY_NAME = {
  permissions: 'profile.permissions.title',
  privacy: 'profile.privacy.title',
  credits: 'profile.credits.title',
  notifications: 'profile.notifications',
};

export const accountScenes = [
  {
    name: 'sign-in',
    condition: 'signedOut',
    async run(app) {
      await app.waitForText(app.t('auth.tagline'));
      await app.capture('address');
      await app.fillField('auth.email', createEmailAddress());
      await app.pressButton('auth.sendCode');
      await app.fillField('auth.code', '000000');
      await app.waitForText(app.t('errors.code_incorrect'));
      await app.capture('code');
    },
  },
  {
    name: 'profile',
    async run(app) {
      await app.pressButton('common.profile');
      for (const [name, key] of Object.entries(SCREEN_KEY_BY_NAME)) {
        await app.pressText(app.t(key));
        await app.capture(name);
        await app.pressButton('common.back');
      }
      for (const [name, key] of Object.entries(SHEET_KEY_BY_NAME)) {
        await app.pressText(app.t(key));
        await app.capture(name);
        await app.closeSheet();
      }
      await app.pressText(app.t('profile.notifications'));
      await app.pressText(app.t('common.meals.dinner'));
      await app.capture('meal-time');
      await app.closeSheet();
      await app.pressButton('common.back');
      await app.pressText(app.t('profile.activity.title'));
      await app.pressTab('profile.activity.feedback');
      await app.pressButton('profile.feedback.send');
      await app.capture('feedback');
    },
  },
  {
    name: 'crash',
    async run(app) {
      await app.phone.page.route('**/api/feed*', route =>
        route.fulfill({ json: { results: [{ id: 'malformed' }] } }),
      );
      await app.pressTab('common.tabs.Feed');
      await app.waitForText(app.t('common.crashTitle'));
      await app.capture('fallback');
    },
  },
];
