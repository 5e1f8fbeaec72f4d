import type { FieldValues } from './Region';
import { ScreenPage } from './ScreenPage';

const EXTRA_SUBMIT_LABELS = {
  'Per diem': 'Add per diem',
  'Meal ticket': 'Add meal ticket',
  Mileage: 'Add mileage',
  Misc: 'Add misc pay',
};

export type HoursByKind = Partial<Record<'Regular' | 'OT1' | 'OT2', string>>;

export class DayEditorPage extends ScreenPage {
  readonly preview = this.getCard('pay-preview');
  readonly extraSheet = this.getDialog(/^(Add|Edit) extra$/);
  readonly ratesSheet = this.getDialog('Rates for this day');
  readonly repeatSheet = this.getDialog('Repeat on…');

  async fillHours(hoursByKind: HoursByKind) {
    for (const [kind, hours] of Object.entries(hoursByKind)) {
      await this.getField(`${kind} hours`).fill(hours);
    }
  }

  async openExtraSheet(type: keyof typeof EXTRA_SUBMIT_LABELS) {
    await this.tapButton('Add extra');
    await this.extraSheet.selectRadio(type);
  }

  async addExtra(type: keyof typeof EXTRA_SUBMIT_LABELS, values: FieldValues) {
    await this.openExtraSheet(type);
    await this.extraSheet.fillFields(values);
    await this.extraSheet.closeWithButton(EXTRA_SUBMIT_LABELS[type]);
  }

  async closeEditor() {
    await this.closeWithButton('Close');
  }

  async expectGross(amount: string) {
    await this.preview.expectText(`Gross ${amount}`);
  }

  async expectTakeHome(amount: string) {
    await this.preview.expectText(`Estimated take-home ${amount}`);
  }
}
