import { expect } from '@playwright/test';

/** Uses the app by role and label. Methods that take a key translate it into the test's language. */
export class AppDriver {
  constructor(page, translate) {
    this.page = page;
    this.t = translate;
  }

  async open() {
    await this.page.goto(process.env.PREVIEW_URL);
  }

  /** Finds a control whose accessible name starts with text. */
  getControl(role, text) {
    const escapedText = text
      .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
      .replace(/\s/g, '\\s');
    return this.page.getByRole(role, { name: new RegExp(`^${escapedText}`) });
  }

  getButton(key, values) {
    return this.getControl('button', this.t(key, values));
  }

  getField(key) {
    return this.page.getByRole('textbox', { name: this.t(key), exact: true });
  }

  getHeading(key, values) {
    return this.page.getByRole('heading', {
      name: this.t(key, values),
      exact: true,
    });
  }

  /** Finds literal text on the visible screen. */
  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async tap(key, values) {
    await this.getButton(key, values).click();
  }

  async fill(key, text) {
    await this.getField(key).fill(text);
  }

  async choose(key, values) {
    await this.getControl('radio', this.t(key, values)).click();
  }

  async expectText(key, values) {
    await expect(this.getText(this.t(key, values)).first()).toBeVisible();
  }

  /** Sets a `fake.*` value of the device stand-ins. */
  async configureDevice(name, value) {
    await this.page.evaluate(
      ([key, text]) => localStorage.setItem(key, text),
      [`fake.${name}`, value],
    );
  }

  async setOffline(isOffline) {
    await this.page.context().setOffline(isOffline);
  }

  /** Submits the Sign in screen, which must be open. */
  async submitSignIn({ username, password }) {
    await this.fill('fields.username', username);
    await this.fill('fields.password', password);
    await this.tap('signIn.submit');
  }

  /** Opens the app and signs in, ending on Home. */
  async signIn(account) {
    await this.open();
    await this.tap('welcome.signIn');
    await this.submitSignIn(account);
    await this.expectHome();
  }

  async expectHome() {
    await expect(this.getButton('home.tiles.settings')).toBeVisible();
  }

  /** Opens a Home tile: cases, upload, report, letters, offices or settings. */
  async openTile(tile) {
    await this.page
      .getByRole('button', { name: this.t(`home.tiles.${tile}`), exact: true })
      .click();
  }

  async goBack() {
    await this.page
      .getByRole('button', { name: this.t('common.back'), exact: true })
      .click();
  }
}

/** Returns a YYYY-MM-DD date as people type it. */
export const toTypedDate = date =>
  date.replace(/^(\d{4})-(\d{2})-(\d{2})$/, '$2/$3/$1');
