import { SAMPLE_LINKS } from '../../../e2e/support/samples';
import { createTextPhoto } from '../../../e2e/support/textPhoto';

const RECIPE_TEXT = [
  '감자조림',
  '재료',
  '감자 3개',
  '간장 3큰술',
  '물엿 2큰술',
  '만드는 법',
  '1. 감자를 깍둑 썰어요.',
  '2. 간장과 물엿을 넣고 15분 졸여요.',
].join('\n');

const JOB_TITLE_BY_STATE = {
  queued: '소고기 미역국',
  fetching: '연어 덮밥',
  transcribing: '고기 만두',
  extracting: '들기름 막국수',
  timeout: '된장찌개',
  'no-recipe': '바삭한 감자전',
  blocked: '국물 떡볶이',
};

export const importScenes = [
  {
    name: 'import',
    async run(app) {
      await app.pressButton('imports.history');
      for (const [state, title] of Object.entries(JOB_TITLE_BY_STATE)) {
        await app.pressText(title);
        await app.capture(state);
        await app.pressButton('common.close');
      }
      await app.pressText(JOB_TITLE_BY_STATE.blocked);
      await app.pressButton('imports.pasteText');
      await app.capture('paste-text');
      await app.pressButton('common.close');

      // Without a recipe id, the screen stays open instead of leading on to the recipe.
      await app.transformResponses('**/api/imports/*', job => ({
        ...job,
        status: 'done',
      }));
      await app.pressText(JOB_TITLE_BY_STATE.extracting);
      await app.capture('done');
    },
  },
  {
    name: 'progress',
    async run(app) {
      await app.transformResponses('**/api/imports/*', job => ({
        ...job,
        platform: 'photo',
        title: '',
        sourceUrl: null,
        draft: null,
      }));
      await app.pressText(JOB_TITLE_BY_STATE['no-recipe']);
      await app.waitForText(app.t('imports.photoTip'));
      await app.capture('unreadable-photo');
      await app.pressButton('imports.pasteText');
      await app.pressButton('imports.makeRecipe');
      await app.capture('missing-text');
      await app.pressButton('common.close');
      await app.phone.setAirplaneMode(true);
      await app.pressText(JOB_TITLE_BY_STATE.extracting);
      await app.capture('offline');
    },
  },
  {
    name: 'link',
    condition: 'empty',
    async run(app) {
      await app.fillField('imports.link', 'https://example.com/recipe');
      await app.pressButton('imports.submit');
      await app.waitForText(app.t('errors.source_unsupported'));
      await app.capture('unsupported');
      await app.phone.setAirplaneMode(true);
      await app.fillField('imports.link', SAMPLE_LINKS.youtube);
      await app.pressButton('imports.submit');
      await app.capture('offline-queue');
      await app.fillField('imports.link', 'https://example.com/recipe');
      await app.pressButton('imports.submit');
      await app.phone.setAirplaneMode(false);
      await app.waitForText(app.t('errors.source_unsupported'));
      await app.waitForText(app.t('imports.status.done'));
      await app.capture('refused');
    },
  },
  {
    name: 'paper',
    condition: 'empty',
    async run(app) {
      await app.phone.page
        .context()
        .grantPermissions(['clipboard-read', 'clipboard-write']);
      await app.phone.page.evaluate(
        text => navigator.clipboard.writeText(text),
        RECIPE_TEXT,
      );
      await app.pressButton('imports.paste');
      await app.capture('pasted-text');
      await app.pressButton('common.close');

      const photo = await createTextPhoto(app.phone, RECIPE_TEXT);
      await app.pressButton('imports.fromPhoto');
      const fileChooser = app.phone.page.waitForEvent('filechooser');
      await app.pressButton('photos.chooseFromLibrary');
      await (await fileChooser).setFiles(photo);
      await app.waitForText(app.t('recipes.openPhoto'));
      await app.capture('recipe');
      await app.pressButton('recipes.openPhoto');
      await app.capture('source');
      await app.closeSheet();
      await app.pressButton('common.back');
      await app.capture('home');
    },
  },
  {
    name: 'photo',
    async run(app) {
      await app.pressButton('imports.fromPhoto');
      await app.capture('sources');
      await app.phone.writePreviewState('permission.photos', 'denied');
      await app.pressButton('photos.chooseFromLibrary');
      await app.capture('denied');
      await app.pressButton('photos.takePhoto');
      await app.capture('camera');
      await app.phone.page.route('**/api/media', () => {});
      const fileChooser = app.phone.page.waitForEvent('filechooser');
      await app.pressButton('photos.shutter');
      await (await fileChooser).setFiles('docs/screenshots/kitchen.jpg');
      await app.waitForText(app.t('imports.uploading'));
      await app.capture('uploading');
    },
  },
];
