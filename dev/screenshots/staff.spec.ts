/** Captures each page of the staff view, which is in English only. */
import { test } from '../../e2e/support/fixtures';
import { saveEntry } from '../../e2e/support/posts';
import { downloadDemoPhoto } from './demoPhoto';

const VARIANTS = [
  { colorScheme: 'light', width: 1280 },
  { colorScheme: 'dark', width: 1280 },
  { colorScheme: 'light', width: 390 },
  { colorScheme: 'dark', width: 320 },
] as const;

async function capturePage(page, name) {
  for (const { colorScheme, width } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 720 });
    await page.screenshot({
      path: `build/screenshots/staff-${name}.en.${colorScheme}-${width}.png`,
      fullPage: true,
      animations: 'disabled',
    });
  }
}

/** Three reports hide a post, which keeps it out of the scenes of the feed. */
async function createHiddenPost(author, reporters, fields) {
  const { id } = await saveEntry(author, fields);
  for (const [index, reporter] of reporters.entries()) {
    await reporter.callApi('POST', `/entries/${id}/report`, {
      data: { reason: index === 0 ? 'rights' : 'spam' },
    });
  }
}

async function signIn(page, password) {
  await page.getByLabel('Email').fill('moderator@example.com');
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Log in' }).click();
}

test('staff in en', async ({ account, createAccount, page, request }) => {
  const reporters = await Promise.all([1, 2, 3].map(() => createAccount()));
  const { key: photoKey } = await account.callApi('POST', '/media', {
    multipart: { file: await downloadDemoPhoto(request) },
  });
  await createHiddenPost(account, reporters, {
    dishName: '돼지고기 김치찌개',
    note: '이 냄비 하나면 끝! 오늘만 반값이에요. 프로필 링크에서 구매하세요.',
    photoKey,
  });
  await createHiddenPost(account, reporters, { dishName: 'Tomato pasta' });
  await (await createAccount()).callApi('POST', '/me/deletion');
  const openLink = name => page.getByRole('link', { name }).click();

  await page.goto(`${test.info().config.metadata.apiUrl}/staff/`);
  await capturePage(page, 'sign-in');
  await signIn(page, 'incorrect');
  await capturePage(page, 'sign-in-refused');
  await signIn(page, 'sokuri-development');
  await capturePage(page, 'reports');
  await page.getByRole('button', { name: /hid/i }).last().click();
  await capturePage(page, 'decided');
  await openLink('Feedback');
  await capturePage(page, 'feedback');
  await openLink('Other');
  await capturePage(page, 'empty');
  await openLink('Deletions');
  await capturePage(page, 'deletions');
  await openLink('Action log');
  await capturePage(page, 'log');
  await openLink('Password');
  for (const field of await page.locator('[type=password]').all()) {
    await field.fill('short');
  }
  await page.getByRole('button', { name: 'Change my password' }).click();
  await capturePage(page, 'password');
  await page.getByRole('button', { name: 'Log out' }).click();
  await capturePage(page, 'signed-out');
});
