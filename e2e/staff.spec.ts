import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { createUniqueWord, saveEntry, searchFeed } from './support/posts';

const getStaffUrl = () => `${test.info().config.metadata.apiUrl}/staff/`;

async function signIn(page, email = 'moderator@example.com') {
  await page.goto(getStaffUrl());
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill('sokuri-development');
  await page.getByRole('button', { name: 'Log in' }).click();
}

async function uploadPhoto(account) {
  const buffer = await readFile('assets/illustrations/stew.webp');
  const file = { name: 'stew.webp', mimeType: 'image/webp', buffer };
  return (await account.callApi('POST', '/media', { multipart: { file } })).key;
}

async function reportPost(phone, dishName) {
  await searchFeed(phone, dishName);
  await phone.pressButton('Post options');
  await phone.pressButton('Report this post');
  await phone.getByRole('radio', 'Spam or advertising').click();
  await phone.pressButton('Send report');
  await expect(phone.getByText('No matching posts')).toBeVisible();
}

test('a post that three accounts report leaves the feed until a moderator dismisses the reports', async ({
  account,
  createAccount,
  openPhone,
  page,
}) => {
  const dishName = createUniqueWord();
  await saveEntry(account, { dishName, photoKey: await uploadPhoto(account) });
  for (let reportCount = 0; reportCount < 3; reportCount++) {
    await reportPost(await openPhone(await createAccount()), dishName);
  }
  const readerPhone = await openPhone(await createAccount());
  await searchFeed(readerPhone, dishName);
  await expect(readerPhone.getByText('No matching posts')).toBeVisible();

  await signIn(page);
  const row = page.getByRole('row').filter({ hasText: dishName });
  await expect(row).toContainText('Spam or advertising × 3');
  await expect(row).toContainText('Hidden automatically');
  await expect(row.getByRole('img')).not.toHaveJSProperty('naturalWidth', 0);
  await row.getByRole('button', { name: 'Dismiss reports' }).click();
  await expect(page.getByText('Dismissed the reports.')).toBeVisible();

  await readerPhone.pressTab('Home');
  await readerPhone.pressTab('Feed');
  await expect(readerPhone.getByRole('article', dishName)).toBeVisible();
});

test('a moderator hides a reported post, and the action is logged', async ({
  account,
  createAccount,
  page,
}) => {
  const entry = await saveEntry(account, { dishName: createUniqueWord() });
  const reporter = await createAccount();
  await reporter.callApi('POST', `/entries/${entry.id}/report`, {
    data: { reason: 'abuse' },
  });
  await signIn(page);

  await page
    .getByRole('row')
    .filter({ hasText: entry.dishName })
    .getByRole('button', { name: 'Hide post' })
    .click();
  await page.getByRole('link', { name: 'Action log' }).click();

  await expect(
    page.getByRole('row', { name: /Hid the post.*moderator@/ }).first(),
  ).toBeVisible();
  expect(await account.getRecords('diary-entries')).toMatchObject([
    { hidden: true },
  ]);
});

test('a moderator reads feedback and deletion requests', async ({
  account,
  createAccount,
  page,
}) => {
  const text = createUniqueWord();
  await account.callApi('POST', '/feedback', {
    data: { category: 'idea', text },
  });
  const deletedAccount = await createAccount();
  await deletedAccount.callApi('POST', '/me/deletion');
  await signIn(page);

  await page.getByRole('link', { name: 'Feedback' }).click();
  await expect(page.getByRole('row').filter({ hasText: text })).toContainText(
    'Idea',
  );

  await page.getByRole('link', { name: 'Deletions' }).click();
  await expect(
    page
      .getByRole('row')
      .filter({ hasText: deletedAccount.session.profile.id }),
  ).toContainText(/Pending|Completed/);
});

test('a cook cannot sign in to the staff view', async ({ account, page }) => {
  await signIn(page, account.session.profile.email);

  await expect(page.getByText(/for a staff account/)).toBeVisible();
});
