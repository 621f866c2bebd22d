import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';

/** An APP1 segment whose only EXIF tag is orientation 6, as a phone held upright writes it. */
const ORIENTATION_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);
const GRID_ENTRY_COUNT = 1000;
const SYNC_BATCH_SIZE = 100;

/** Returns a JPEG of 4000 by 3000 stored pixels that is displayed in portrait. */
async function createPortraitPhoto(phone) {
  const base64 = await phone.page.evaluate(() => {
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width: 4000, height: 3000 });
    return canvas.toDataURL('image/jpeg').split(',')[1];
  });
  const jpeg = Buffer.from(base64, 'base64');
  const parts = [jpeg.subarray(0, 2), ORIENTATION_SEGMENT, jpeg.subarray(2)];
  return {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.concat(parts),
  };
}

async function saveEntryWithPhoto(phone) {
  await phone.pressTab('Diary');
  await phone.pressButton('Log a dish');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton('Library');
  await (await fileChooser).setFiles(await createPortraitPhoto(phone));
  await phone.fillField('Dish name', 'Bibimbap');
  await phone.getByRole('radio', '5 stars').click();
  await phone.pressButton('Save');
  await expect(phone.getByText('Saved to your diary')).toBeVisible();
}

async function expectCardPhotoSize(phone, expectedSize) {
  const photo = phone
    .getByRole('button', /Bibimbap/)
    .getByTestId('cover-photo')
    .locator('img');
  await expect
    .poll(() =>
      photo.evaluate(image => [image.naturalWidth, image.naturalHeight]),
    )
    .toEqual(expectedSize);
}

test('a picked photo appears upright on a second device', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone(account);
  const secondPhone = await openPhone(account);
  await secondPhone.pressTab('Diary');

  await saveEntryWithPhoto(phone);

  await expectCardPhotoSize(secondPhone, [480, 640]);
});

test('a photo picked offline is attached after a restart, and keeps a newer edit', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone(account);
  await phone.setAirplaneMode(true);
  await saveEntryWithPhoto(phone);

  await phone.restart();
  await phone.pressTab('Diary');
  await expect(phone.getByText('Waiting')).toBeVisible();
  await expectCardPhotoSize(phone, [1536, 2048]);

  const heldUpload = new Promise(resolve =>
    phone.page.route('**/api/media', resolve, { times: 1 }),
  );
  await phone.setAirplaneMode(false);
  await expect.poll(() => account.getRecords('diary-entries')).toHaveLength(1);
  const [entry] = await account.getRecords('diary-entries');
  await account.saveRecord('diary-entries', {
    ...entry,
    note: 'Less sugar',
    updatedAt: new Date().toISOString(),
  });
  await (await heldUpload).continue();

  await expect
    .poll(() => account.getRecords('diary-entries'))
    .toMatchObject([{ note: 'Less sugar', photoKey: expect.any(String) }]);
  await expectCardPhotoSize(phone, [480, 640]);
});

test('a photo that was seen once is shown offline after a restart', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone(account);
  await saveEntryWithPhoto(phone);
  await expectCardPhotoSize(phone, [480, 640]);

  await phone.setAirplaneMode(true);
  await phone.restart();
  await phone.pressTab('Diary');

  await expectCardPhotoSize(phone, [480, 640]);
});

test('a grid of 1,000 entries requests only the thumbnails near the viewport', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone(account);
  const requestedIndexes = await serveGridOfPhotos(phone, account);

  await phone.pressTab('Diary');
  await phone.pressTab('Photos');
  await expect(
    phone.getByRole('button', /^Dish 0,/).getByTestId('cover-photo'),
  ).toBeVisible();
  expect(Math.max(...requestedIndexes)).toBeLessThan(40);

  await phone.getByRole('button', /^Dish 4,/).hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 100_000);
    expect(requestedIndexes).toContain(GRID_ENTRY_COUNT - 1);
  }).toPass({ timeout: 60_000 });
  expect(requestedIndexes.length).toBeLessThan(200);
});

/**
 * Stores the entries on the server. The upload rate limit rules out 1,000 real photos, so the phone's pull is given a
 * distinct key for each entry. Returns the indexes of the requested thumbnails, as they are requested.
 */
async function serveGridOfPhotos(phone, account) {
  const requestedIndexes = [];
  await phone.page.route('**/api/media/*?size=thumbnail', route => {
    requestedIndexes.push(
      Number(
        route
          .request()
          .url()
          .match(/(\d+)\?/)[1],
      ),
    );
    return route.fulfill({ path: 'assets/illustrations/stew.webp' });
  });
  await phone.page.route('**/api/sync/diary-entries*', async route => {
    const json = await (await route.fetch()).json();
    json.records.forEach(entry => (entry.photoKey = entry.note));
    await route.fulfill({ json });
  });
  const entries = Array.from({ length: GRID_ENTRY_COUNT }, (_, index) => ({
    id: randomUUID(),
    dishName: `Dish ${index}`,
    note: String(index),
    rating: 4,
    cookedOn: new Date(Date.UTC(2020, 0, -index)).toISOString().slice(0, 10),
    updatedAt: new Date().toISOString(),
  }));
  while (entries.length > 0) {
    const data = { records: entries.splice(0, SYNC_BATCH_SIZE), deletions: [] };
    await account.callApi('PUT', '/sync/diary-entries', { data });
  }
  return requestedIndexes;
}
