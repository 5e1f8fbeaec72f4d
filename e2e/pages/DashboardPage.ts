import { expect } from '@playwright/test';
import { ScreenPage } from './ScreenPage';

export class DashboardPage extends ScreenPage {
  readonly dayStrip = this.getCard('day-strip');
  readonly goalCard = this.getCard('goal-card');

  async openToday() {
    await this.tapButton('Log day');
  }

  /** `dayLabel` is formatted as `Mon, Nov 16`. */
  async openDay(dayLabel: string) {
    await this.dayStrip.tapRow(`${dayLabel},`);
  }

  /** `expectedLabels` lists every logged day of the strip, formatted as `Mon, Nov 16, 8 h`. */
  async expectLoggedDays(expectedLabels: string[]) {
    await expect(this.dayStrip.root).toBeVisible();
    const loggedCells = this.dayStrip.getButton(/ h$/);
    await expect
      .poll(() => loggedCells.evaluateAll((cells) => cells.map((cell) => cell.ariaLabel)))
      .toEqual(expectedLabels);
  }

  async expectGross(amount: string) {
    await expect(this.root.getByTestId('period-gross')).toHaveText(amount);
  }

  async expectTakeHome(amount: string) {
    await expect(this.root.getByTestId('period-take-home')).toHaveText(amount);
  }
}
