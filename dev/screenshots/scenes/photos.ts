import { downloadDemoPhoto } from '../demoPhoto';

async function choosePhoto(app, buttonKey) {
  const { page } = app.phone;
  const file = await downloadDemoPhoto(page.request);
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton(buttonKey);
  await (await fileChooser).setFiles(file);
}

async function openNewEntry(app) {
  await app.pressTab('common.tabs.Diary');
  await app.pressButton('diary.add');
}

const OBSTACLES = [
  ['library-denied', 'photos', 'denied', 'diary.form.library'],
  ['library-limited', 'photos', 'limited', 'diary.form.library'],
  ['library-unavailable', 'photos', 'unavailable', 'diary.form.library'],
  ['camera-denied', 'camera', 'denied', 'diary.form.camera'],
  ['camera-unavailable', 'camera', 'unavailable', 'diary.form.camera'],
];

export const photoScenes = [
  {
    name: 'upload',
    condition: 'empty',
    async run(app) {
      const { page } = app.phone;
      await openNewEntry(app);
      await app.fillField('diary.form.dishName', '김치찌개');
      await app.phone
        .getByRole('radio', app.t('common.ratingLabel', { count: 4 }))
        .click();
      await choosePhoto(app, 'diary.form.library');
      await app.waitForText(app.t('diary.transfer.uploaded'));
      await app.capture('done');

      await page.route('**/api/media', route =>
        route.fulfill({ status: 400, json: { code: 'image_too_large' } }),
      );
      await choosePhoto(app, 'diary.form.replace');
      await app.waitForText(app.t('errors.image_too_large'));
      await app.capture('refused');

      await page.route('**/api/media', route => route.abort());
      await choosePhoto(app, 'diary.form.replace');
      await app.waitForText(app.t('diary.transfer.failedMessage'));
      await app.capture('failed');

      await page.route('**/api/media', () => {});
      await choosePhoto(app, 'diary.form.replace');
      await app.waitForText(app.t('diary.transfer.uploading'));
      await app.capture('in-progress');

      await app.phone.setAirplaneMode(true);
      await choosePhoto(app, 'diary.form.replace');
      await app.waitForText(app.t('diary.transfer.waitingMessage'));
      await app.capture('waiting');
      await app.pressButton('common.save');
      await app.capture('listed');
      await app.pressTab('diary.views.photos');
      await app.capture('grid');
    },
  },
  {
    name: 'photo-source',
    async run(app) {
      await openNewEntry(app);
      await app.pressButton('diary.form.camera');
      await app.capture('camera');
      await app.closeSheet();
      for (const [name, permission, status, buttonKey] of OBSTACLES) {
        await app.phone.writePreviewState(`permission.${permission}`, status);
        await app.pressButton(buttonKey);
        await app.capture(name);
        await app.closeSheet();
      }
    },
  },
];
