import { test as baseTest, expect } from '@playwright/test';

import { Account } from './Account';
import { Phone } from './Phone';

export { expect };

export const test = baseTest.extend({
  createAccount: ({ request }, provide) =>
    provide(email => Account.signIn(request, email)),

  account: async ({ createAccount }, provide) => provide(await createAccount()),

  /** `openPhone(account?, {previewState, ...browserContextOptions})`. An uncaught exception in the app fails the test. */
  async openPhone({ browser }, provide) {
    const contexts = [];
    const uncaughtErrors = [];
    await provide(async (account, { previewState, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        reducedMotion: 'reduce',
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error.stack));
      const phone = new Phone(page);
      await phone.launch(account, previewState);
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
