import { expect, test } from './support/fixtures';
import {
  BLOCKED_LINK,
  LINK_WITHOUT_STEPS,
  SAMPLE_LINKS,
} from './support/samples';
import { createTextPhoto } from './support/textPhoto';

const RECIPE_TEXT = [
  '달걀 볶음밥',
  '재료',
  '달걀 2개',
  '밥 1공기',
  '간장 1큰술',
  '만드는 법',
  '1. 팬에 달걀을 볶아요.',
  '2. 밥과 간장을 넣고 볶아요.',
].join('\n');

async function importLink(phone, link) {
  await phone.fillField('Recipe link', link);
  await phone.pressButton('Import');
}

async function expectRecipeDetail(phone) {
  await expect(phone.getByRole('tab', 'Ingredients')).toBeVisible({
    timeout: 60_000,
  });
  await expect(
    phone.getByText(/(^|· )[1-9][\d,]* kcal a serving$/),
  ).toBeVisible();
  await expect(phone.getByRole('listitem')).not.toHaveCount(0);
  await phone.pressTab('Steps');
  await expect(phone.getByRole('listitem')).not.toHaveCount(0);
}

for (const [platform, link] of Object.entries(SAMPLE_LINKS)) {
  test(`a ${platform} link becomes a recipe with ingredients, steps and calories`, async ({
    account,
    openPhone,
  }) => {
    const phone = await openPhone(account);

    await importLink(phone, link);

    await expectRecipeDetail(phone);
  });
}

test('an unsupported domain is refused without a job', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone(account);

  await importLink(phone, 'https://unsupported.example/recipe');

  await expect(
    phone.getByText('This source isn’t supported yet'),
  ).toBeVisible();
  expect((await account.callApi('GET', '/imports')).results).toEqual([]);
});

test('after three failures, retry is disabled and the editor is prefilled', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone(account);
  const getJob = async () =>
    (await account.callApi('GET', '/imports')).results[0];
  await importLink(phone, LINK_WITHOUT_STEPS);

  for (const attemptCount of [2, 3]) {
    await phone.pressButton('Try again');
    await expect.poll(getJob).toMatchObject({ status: 'failed', attemptCount });
  }
  await expect(phone.getByRole('button', 'Try again')).toBeDisabled();
  await phone.pressButton('Enter manually');

  await expect(phone.getByRole('textbox', 'Dish name')).toHaveValue(
    (await getJob()).draft.title,
  );
  await expect(phone.getByRole('textbox', 'Ingredient 1')).not.toHaveValue('');
});

test('the same video with a tracking parameter reopens its recipe', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone(account);
  await importLink(phone, SAMPLE_LINKS.youtube);
  await expectRecipeDetail(phone);
  await phone.pressButton('Back');

  await importLink(phone, `${SAMPLE_LINKS.youtube}?si=abc`);

  await expectRecipeDetail(phone);
  expect(await account.getRecords('recipes')).toHaveLength(1);
});

test('pasted text rescues a blocked link, and keeps it as the source', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone(account);
  await importLink(phone, BLOCKED_LINK);

  await phone.pressButton('Paste the text');
  await phone.fillField('Recipe text', RECIPE_TEXT);
  await phone.pressButton('Make it a recipe');

  await expectRecipeDetail(phone);
  expect(await account.getRecords('recipes')).toMatchObject([
    { sourceUrl: expect.stringContaining('sokuri-deny') },
  ]);
});

test('an import made offline waits across a restart', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone(account);
  await phone.setAirplaneMode(true);
  await importLink(phone, SAMPLE_LINKS.youtube);
  await expect(phone.getByText(/as soon as you’re connected/)).toBeVisible();
  await phone.restart();
  await expect(phone.getByText('Waiting for a connection')).toBeVisible();

  await phone.setAirplaneMode(false);

  await expect(phone.getByText('Done')).toBeVisible({ timeout: 60_000 });
});

test('an import whose response is lost in a restart creates one job', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone(account);
  // The server handles the request, and the app never receives the response.
  await phone.page.route('**/api/imports', async route => {
    if (route.request().method() !== 'POST') {
      return route.fallback();
    }
    await route.fetch();
  });
  await phone.pressButton('Write one');
  await phone.pressButton('Paste');
  await phone.fillField('Recipe text', RECIPE_TEXT);
  await phone.pressButton('Make it a recipe');
  await expect.poll(() => account.getRecords('recipes')).toHaveLength(1);
  await phone.page.unroute('**/api/imports');
  const repeatedResponse = phone.page.waitForResponse(
    response =>
      response.url().endsWith('/api/imports') &&
      response.request().method() === 'POST',
  );

  await phone.restart();

  await repeatedResponse;
  expect((await account.callApi('GET', '/imports')).results).toHaveLength(1);
});

test('a link shared on a cold start while signed out is imported after sign-in', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const shareUrl = `sokuri://import?text=${encodeURIComponent(`이거 해 먹자 ${SAMPLE_LINKS.naverBlog}`)}`;
  await phone.page.goto(`/?link=${encodeURIComponent(shareUrl)}`);

  await phone.signIn();

  await expectRecipeDetail(phone);
});

test('a photo of a recipe becomes a recipe', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  const photo = await createTextPhoto(phone, RECIPE_TEXT);

  await phone.pressButton('From photo');
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton('Choose from library');
  await (await chooser).setFiles(photo);

  await expectRecipeDetail(phone);
});

test('a denied camera is explained, and manual entry still works', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone(account, {
    previewState: { 'permission.camera': 'denied' },
  });

  await phone.pressButton('From photo');
  await phone.pressButton('Take a photo');
  await expect(phone.getByText('Camera access is off')).toBeVisible();
  await phone.pressButton('Enter manually');
  await phone.fillField('Dish name', 'Boiled eggs');
  await phone.fillField('Ingredient 1', 'eggs');
  await phone.fillField('Qty 1', '2');
  await phone.fillField('Step 1', 'Boil for 7 minutes.');
  await phone.pressButton('Save');

  await expectRecipeDetail(phone);
});
