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

  async expectYearGross(amount: string) {
    await expect(this.root.getByTestId('year-gross')).toHaveText(amount);
  }
}
