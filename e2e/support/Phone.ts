import { createEmailAddress, readSignInCode } from './Account';

/** One simulated phone: a browser context with its own storage. Locators match only what is visible. */
export class Phone {
  private isAirplaneMode = false;

  constructor(public page) {}

  /** Opens the app, signed in as `account` if one is given. `previewState` presets dev/device/previewState.ts. */
  async launch(account, previewState = {}) {
    const context = this.page.context();
    await context.route(
      url => url.hostname !== '127.0.0.1' && url.protocol.startsWith('http'),
      route => route.fulfill({ body: 'External page' }),
    );
    await context.route('**/api/**', route =>
      this.isAirplaneMode ? route.abort() : route.fallback(),
    );
    // A blank page gives access to the origin's localStorage before the app starts.
    await context.route('**/blank', route =>
      route.fulfill({ contentType: 'text/html', body: '' }),
    );
    await this.page.goto('/blank');
    for (const [name, value] of Object.entries(previewState)) {
      await this.writePreviewState(name, value);
    }
    if (account) {
      const session = JSON.stringify({
        ...account.session,
        issuedAt: Date.now(),
      });
      await this.page.evaluate(
        json => localStorage.setItem('secure.session', json),
        session,
      );
    }
    await this.page.goto('/');
  }

  async signIn(email = createEmailAddress()) {
    await this.fillField('E-mail address', email);
    await this.pressButton('Send me a code');
    await this.getByText('Check your e-mail').waitFor();
    await this.fillField('Sign-in code', await readSignInCode(email));
  }

  async restart() {
    await this.page.reload();
  }

  /** Lasts across a restart. */
  async setAirplaneMode(isAirplaneMode) {
    this.isAirplaneMode = isAirplaneMode;
    await this.writePreviewState('isAirplaneMode', isAirplaneMode);
    await this.page.evaluate(
      name => window.dispatchEvent(new Event(name)),
      isAirplaneMode ? 'offline' : 'online',
    );
  }

  readPreviewState(name) {
    return this.page.evaluate(
      key => JSON.parse(localStorage.getItem(key)),
      `preview.${name}`,
    );
  }

  writePreviewState(name, value) {
    return this.page.evaluate(
      ([key, json]) => localStorage.setItem(key, json),
      [`preview.${name}`, JSON.stringify(value)],
    );
  }

  /** A string `name` must match exactly. */
  getByRole(role, name) {
    return this.page
      .getByRole(role, { name, exact: true })
      .filter({ visible: true });
  }

  /** Skips the screens that another covers, which navigation marks as aria-hidden. */
  getByText(text) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  /** An open sheet or dialog is last in the document, so its button is preferred. */
  pressButton(name) {
    return this.getByRole('button', name).last().click();
  }

  pressTab(name) {
    return this.getByRole('tab', name).click();
  }

  fillField(label, text) {
    return this.getByRole('textbox', label).fill(text);
  }
}
