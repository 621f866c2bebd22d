import { readFile } from 'node:fs/promises';

import { createEmailAddress } from './support/Account';
import { expect, test } from './support/fixtures';

test('a fresh account shows the empty state of each tab', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  // Other flows publish to the same feed, so this one sees it as it is on a new server.
  await phone.page.route('**/api/feed*', route =>
    route.continue({
      url: `${route.request().url().split('?')[0]}?q=no-such-dish`,
    }),
  );

  await phone.signIn();

  const emptyTextByTab = {
    Home: 'No recipes yet',
    Fridge: 'Your fridge is empty — add what you have',
    Plan: /No meals yet/,
    Feed: 'No posts yet',
    Diary: /Log what you cook/,
  };
  for (const [tab, emptyText] of Object.entries(emptyTextByTab)) {
    await phone.pressTab(tab);
    await expect(phone.getByText(emptyText)).toBeVisible();
  }
});

test('deleting my data signs out, and signing in again shows an empty app', async ({
  createAccount,
  openPhone,
}) => {
  const email = createEmailAddress();
  const account = await createAccount(email);
  await account.saveRecipe();
  const phone = await openPhone(account);
  await expect(phone.getByText('돼지고기 김치찌개')).toBeVisible();

  await phone.pressButton('Profile');
  await phone.pressButton('Delete my data');
  await phone.pressButton('Delete all');
  await phone.signIn(email);

  await expect(phone.getByText('No recipes yet')).toBeVisible();
});

test('deleting my data signs out a second device', async ({
  account,
  openPhone,
}) => {
  const tablet = await openPhone(account);
  await expect(tablet.getByText('No recipes yet')).toBeVisible();

  await account.callApi('POST', '/me/deletion');

  await expect(tablet.getByRole('button', 'Send me a code')).toBeVisible({
    timeout: 40_000,
  });
});

test('export downloads an archive with the recipes', async ({
  account,
  openPhone,
}) => {
  const recipe = await account.saveRecipe();
  const phone = await openPhone(account);
  await phone.pressButton('Profile');
  const download = phone.page.waitForEvent('download');

  await phone.pressButton('Export my data');

  expect(
    (await readFile(await (await download).path())).includes(
      `recipes/${recipe.id}.json`,
    ),
  ).toBe(true);
});

test('sent feedback appears in the activity history', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone(account);
  await phone.pressButton('Profile');
  await phone.pressButton(/^Activity history/);
  await phone.pressTab('Feedback');

  await phone.pressButton('Send feedback');
  await phone.fillField('Your feedback', 'Please add a louder timer.');
  await phone.pressButton('Send');

  await expect(
    phone.getByText('Thank you. We got your feedback.'),
  ).toBeVisible();
  await expect(phone.getByText('Please add a louder timer.')).toBeVisible();
});
