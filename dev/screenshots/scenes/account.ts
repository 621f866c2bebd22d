import { randomUUID } from 'node:crypto';

import { createEmailAddress } from '../../../e2e/support/Account';
import { SAMPLE_LINKS } from '../../../e2e/support/samples';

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

const PROVIDERS = [
  { id: 'kakao', name: 'Kakao' },
  { id: 'google', name: 'Google' },
];

const BLOCKED_COOKS = [
  '느린부엌',
  'Mina',
  '주말마다 빵 굽는 망원동 곰돌이네 부엌',
].map(displayName => ({ id: randomUUID(), displayName }));

const PERMISSION_STATUS_BY_NAME = {
  camera: 'granted',
  photos: 'limited',
  notifications: 'denied',
};

export const accountScenes = [
  {
    name: 'sign-in',
    condition: 'signedOut',
    async run(app) {
      await app.waitForText(app.t('auth.tagline'));
      await app.capture('address');
      await app.pressButton('auth.sendCode');
      await app.capture('invalid-address');
      await app.fillField('auth.email', createEmailAddress());
      await app.pressButton('auth.sendCode');
      await app.waitForText(app.t('auth.codeTitle'));
      await app.capture('code');
      await app.fillField('auth.code', '000000');
      await app.waitForText(app.t('errors.code_incorrect'));
      await app.capture('incorrect-code');
      await app.transformResponses('**/api/auth/providers', () => PROVIDERS);
      await app.phone.restart();
      await app.waitForText(
        app.t('auth.continueWith', { provider: PROVIDERS[0].name }),
      );
      await app.capture('social');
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
    name: 'settings',
    async run(app) {
      await app.transformResponses('**/api/me/blocks*', page => ({
        ...page,
        results: BLOCKED_COOKS,
      }));
      await app.pressButton('common.profile');
      await app.pressText(app.t('profile.blockedCooks'));
      await app.waitForText(BLOCKED_COOKS[0].displayName);
      await app.capture('blocked-cooks');
      await app.pressButton('common.back');

      for (const [name, status] of Object.entries(PERMISSION_STATUS_BY_NAME)) {
        await app.phone.writePreviewState(`permission.${name}`, status);
      }
      await app.pressText(app.t('profile.permissions.title'));
      await app.capture('answered-permissions');
      await app.pressButton('common.back');

      await app.pressText(app.t('profile.feedback.send'));
      await app.pressButton('profile.feedback.submit');
      await app.capture('missing-feedback');
    },
  },
  {
    name: 'unsynced',
    condition: 'offline',
    async run(app) {
      await app.fillField('imports.link', SAMPLE_LINKS.youtube);
      await app.pressButton('imports.submit');
      await app.pressButton('common.profile');
      await app.pressText(app.t('profile.signOut'));
      await app.capture('sign-out');
      await app.pressButton('common.cancel');
      await app.pressText(app.t('profile.deleteData'));
      await app.pressButton('profile.deleteConfirm');
      await app.waitForText(app.t('errors.unreachable'));
      await app.capture('failed-deletion');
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
