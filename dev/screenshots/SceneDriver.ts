import { createI18n } from '../../src/i18n';
import { VARIANTS } from './variants';

const OUTPUT_DIRECTORY = 'build/screenshots';
/** Lets images decode and virtualized lists measure their rows. */
const RENDER_DELAY_MS = 400;

/** Operates a Phone by translation keys, so that one scene serves every language. */
export class SceneDriver {
  t;

  constructor(
    public phone,
    private language,
    private sceneName,
  ) {
    this.t = createI18n(language).t;
  }

  pressButton(key, values?) {
    return this.phone.pressButton(this.t(key, values));
  }

  pressTab(key, values?) {
    return this.phone.pressTab(this.t(key, values));
  }

  /** Presses the topmost control that shows `text`. */
  pressText(text) {
    return this.phone.getByText(text).last().click();
  }

  fillField(key, text) {
    return this.phone.fillField(this.t(key), text);
  }

  waitForText(text) {
    return this.phone.getByText(text).last().waitFor();
  }

  scrollToText(text) {
    return this.phone
      .getByText(text)
      .last()
      .evaluate(element => element.scrollIntoView({ block: 'center' }));
  }

  /** Answers the API requests that match `pattern` with the server's JSON, changed by `transform`. */
  transformResponses(pattern, transform) {
    return this.phone.page.route(pattern, async route => {
      const json = await (await route.fetch()).json();
      await route.fulfill({ json: transform(json) });
    });
  }

  closeSheet() {
    return this.phone.page.keyboard.press('Escape');
  }

  /** Saves the current screen in every variant, as `<scene>-<name>.<language>.<variant>.png`. */
  async capture(name) {
    const { page } = this.phone;
    for (const variant of VARIANTS) {
      await page.emulateMedia({ colorScheme: variant.colorScheme });
      await page.setViewportSize(variant.viewport);
      const styleTag = await page.addStyleTag({ content: variant.style });
      await page.waitForTimeout(RENDER_DELAY_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${this.sceneName}-${name}.${this.language}.${variant.name}.png`,
      });
      await styleTag.evaluate(element => element.remove());
    }
  }
}
