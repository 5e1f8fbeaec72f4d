import { expect } from '@playwright/test';
import { ScreenPage } from './ScreenPage';

export class HistoryPage extends ScreenPage {
  readonly yearCard = this.getCard('year-card');
  readonly chart = this.getCard('gross-chart');
  readonly chartBars = this.chart.getButton(/estimated gross$/);
  readonly periodRows = this.root.getByTestId('period-row');

  /** `periodLabel` is formatted as `Nov 16 – 22`. */
  async openPeriod(periodLabel: string) {
    await this.periodRows.filter({ hasText: periodLabel }).tap();
  }

  /** Opens the latest period whose stub is short. The list mounts a row only near the viewport. */
  async openShortPeriod() {
    const shortRow = this.periodRows.filter({ hasText: 'short' }).first();
    await expect
      .poll(
        async () => {
          await this.root
            .locator('[tabindex="0"]:has([data-testid=year-card])')
            .evaluate((list) => (list.scrollTop += 200));
          return shortRow.isVisible();
        },
        { intervals: [100] },
      )
      .toBe(true);
    await shortRow.tap();
  }

  async expectYearGross(amount: string) {
    await expect(this.root.getByTestId('year-gross')).toHaveText(amount);
  }
}
