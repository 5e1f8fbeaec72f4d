import { swipeLeft } from './gestures';
import { ScreenPage } from './ScreenPage';

export class LogPage extends ScreenPage {
  readonly dayRows = this.root.getByTestId('day-row');
  readonly totalsCard = this.getCard('period-totals');
  readonly calendar = this.getCard('log-calendar');

  /** Swipes the row, taps Delete and confirms. `dayLabel` is formatted as `Mon, Nov 16`. */
  async deleteDay(dayLabel: string) {
    await swipeLeft(this.getRow(`${dayLabel} ·`));
    await this.tapButton('Delete');
    await this.getDialog(`Delete ${dayLabel}?`).closeWithButton('Delete');
  }
}
