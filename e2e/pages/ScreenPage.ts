import type { Page } from '@playwright/test';
import { Region } from './Region';

export type TabName = 'Dashboard' | 'Log' | 'History' | 'Settings';

/** The focused screen. Covered screens and inactive tabs are outside the accessibility tree. */
export class ScreenPage extends Region {
  constructor(page: Page) {
    super(page.getByRole('main'));
  }

  async openTab(name: TabName) {
    await this.page.getByRole('tab', { name, exact: true }).tap();
    await this.expectHeading(name === 'Dashboard' ? 'Kilowage' : name);
  }

  /** Taps a button that unmounts the focused screen. */
  override async closeWithButton(name: string) {
    const button = this.getButton(name);
    const buttonElement = await button.elementHandle();
    await button.tap();
    await buttonElement?.waitForElementState('hidden');
  }

  async goBack() {
    await this.closeWithButton('Back');
  }

  async saveForm() {
    await this.closeWithButton('Save');
  }

  async answerDiscardPrompt(answer: 'Discard' | 'Keep editing') {
    await this.getDialog('Discard changes?').closeWithButton(answer);
  }

  /** Selects `date` (`YYYY-MM-DD`) in the open date picker. */
  async pickDate(date: string, pickerTitle = 'Choose a date') {
    const picker = this.getDialog(pickerTitle);
    const targetDate = new Date(`${date}T12:00`);
    const shownDate = new Date(`1 ${await picker.root.getByText(/^\w+ \d{4}$/).innerText()}`);
    const getMonthIndex = (value: Date) => value.getFullYear() * 12 + value.getMonth();
    const monthOffset = getMonthIndex(targetDate) - getMonthIndex(shownDate);
    for (let index = 0; index < Math.abs(monthOffset); index += 1) {
      await picker.tapButton(monthOffset > 0 ? 'Next month' : 'Previous month');
    }
    await picker.closeWithButton(
      targetDate.toLocaleDateString('en-US', {
        weekday: 'short',
        month: 'short',
        day: 'numeric',
        year: 'numeric',
      }),
    );
  }
}
