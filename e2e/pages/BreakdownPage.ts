import { expect } from '@playwright/test';
import { ScreenPage } from './ScreenPage';

/** Period Detail, or a year's breakdown. */
export class BreakdownPage extends ScreenPage {
  async expectTakeHome(amount: string) {
    await expect(this.root.getByTestId('detail-take-home')).toHaveText(amount);
  }

  async expectLines(expectedLines: string[]) {
    await expect(this.root.getByTestId('breakdown-line')).toHaveText(expectedLines, {
      useInnerText: true,
    });
  }
}
