import { expect, test } from './support/fixtures';
import { createUniqueWord, searchFeed } from './support/posts';
import { SAMPLE_LINKS } from './support/samples';

const ALL_DENIED = {
  'permission.camera': 'denied',
  'permission.photos': 'denied',
  'permission.notifications': 'denied',
};

test('the whole app works with every permission declined', async ({
  openPhone,
}) => {
  const phone = await openPhone(undefined, { previewState: ALL_DENIED });
  const note = createUniqueWord();

  await test.step('sign in and import a link', async () => {
    await phone.signIn();
    await phone.fillField('Recipe link', SAMPLE_LINKS.youtube);
    await phone.pressButton('Import');
    await expect(phone.getByRole('tab', 'Ingredients')).toBeVisible({
      timeout: 60_000,
    });
  });

  await test.step('cook it, and share it without a photo', async () => {
    await phone.pressButton('Cook');
    await phone.pressButton('Next');
    await phone.pressButton('Close');
    await phone.pressButton('I cooked this');
    await phone.pressButton('Library');
    await expect(phone.getByText('Photo access is off')).toBeVisible();
    await phone.pressButton('Continue without a photo');
    await phone.pressButton('Camera');
    await expect(phone.getByText('Camera access is off')).toBeVisible();
    await phone.pressButton('Continue without a photo');
    await phone.getByRole('radio', '5 stars').click();
    await phone.fillField('Note', note);
    await phone.getByRole('switch', /Share to the feed/).click();
    await phone.pressButton('Save');
    await expect(phone.getByText(/Cooked once/)).toBeVisible();
    await phone.pressButton('Back');
  });

  await test.step('stock the fridge', async () => {
    await phone.pressTab('Fridge');
    await phone.pressButton('Add an item');
    await phone.fillField('Name', '두부');
    await phone.pressButton('Add');
  });

  await test.step('plan it with a reminder, and shop for the week', async () => {
    await phone.pressTab('Plan');
    await phone.pressButton('Next week');
    await phone.pressButton(/^Wednesday.*Dinner/);
    await phone.pressButton(/김치찌개/);
    await phone.pressButton(/^Wednesday.*Dinner/);
    await phone.getByRole('switch', 'Remind me').click();
    await expect(phone.getByText(/this reminder won’t arrive/)).toBeVisible();
    await phone.page.keyboard.press('Escape');
    await phone.pressButton('Shop this week');
    await expect(phone.getByRole('checkbox', /두부/)).toContainText('Have it');
    await phone.pressButton('Back');
  });

  await test.step('find the post in the feed', async () => {
    await searchFeed(phone, note);
    await expect(phone.getByRole('article')).toHaveCount(1);
  });

  await test.step('see the permissions in Profile', async () => {
    await phone.pressTab('Home');
    await phone.pressButton('Profile');
    await phone.pressButton('Permissions');
    await expect(phone.getByText('Not allowed')).toHaveCount(3);
  });

  expect((await phone.readPreviewState('notifications')) ?? []).toEqual([]);
});
