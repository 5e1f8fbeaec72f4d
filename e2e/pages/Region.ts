import { expect, type Locator, type Page } from '@playwright/test';

export type FieldValues = Record<string, string>;

/** A screen, sheet, dialog or card. Its controls are found by role and accessible name. */
export class Region {
  readonly root: Locator;
  readonly page: Page;

  constructor(root: Locator) {
    this.root = root;
    this.page = root.page();
  }

  getButton(name: string | RegExp) {
    return this.root.getByRole('button', { name, exact: true });
  }

  /** A button whose accessible name starts with `title`. */
  getRow(title: string) {
    return this.getButton(new RegExp(`^${title.replace(/[$()*+./?[\\\]^{|}]/g, '\\$&')}`));
  }

  getField(label: string) {
    return this.root.getByRole('textbox', { name: label, exact: true });
  }

  getRadio(name: string | RegExp) {
    return this.root.getByRole('radio', { name, exact: true });
  }

  getSwitch(name: string) {
    return this.root.getByRole('switch', { name, exact: true });
  }

  getCard(testId: string) {
    return new Region(this.root.getByTestId(testId));
  }

  /** Sheets and dialogs render outside the screen that opens them. */
  getDialog(title: string | RegExp) {
    return new Region(this.page.getByRole('dialog', { name: title, exact: true }));
  }

  async tapButton(name: string | RegExp) {
    await this.getButton(name).tap();
  }

  async tapRow(title: string) {
    await this.getRow(title).tap();
  }

  async selectRadio(name: string | RegExp) {
    await this.getRadio(name).tap();
  }

  /** Taps a button that closes this sheet or dialog. */
  async closeWithButton(name: string) {
    await this.tapButton(name);
    await expect(this.root).toBeHidden();
  }

  async fillFields(values: FieldValues) {
    for (const [label, value] of Object.entries(values)) await this.getField(label).fill(value);
  }

  async expectFields(values: FieldValues) {
    for (const [label, value] of Object.entries(values)) {
      await expect(this.getField(label)).toHaveValue(value);
    }
  }

  /** Asserts that `message` is in view, between the field and the next one. */
  async expectFieldError(label: string, message: string) {
    const nextElement = this.getField(label).locator(
      'xpath=following::*[self::input or self::textarea or @role="alert"][1]',
    );
    await expect(nextElement).toContainText(message);
    await expect(nextElement).toBeInViewport({ ratio: 0.9 });
  }

  async expectHeading(name: string) {
    await expect(this.root.getByRole('heading', { name, exact: true })).toBeVisible();
  }

  /** Adjacent elements are separated by one space: `Taxable $712.50`. */
  async expectText(...texts: (string | RegExp)[]) {
    for (const text of texts) await expect(this.root).toContainText(text, { useInnerText: true });
  }

  async expectNoText(text: string) {
    await expect(this.root).not.toContainText(text, { useInnerText: true });
  }
}
