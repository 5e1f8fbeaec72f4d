import { test } from './support/fixtures';
import { createProfileRow, createRates } from './support/rows';

test('flat dues are left out of the preview, and capped in the breakdown', async ({ startApp }) => {
  const { dashboard, editor, breakdown } = await startApp([
    createProfileRow({
      ...createRates('40.62'),
      ot2Mult: '2.5',
      duesMode: 'flatPerPeriod',
      duesValue: '100',
    }),
  ]);
  await dashboard.expectTakeHome('$0.00');

  await dashboard.openToday();
  await editor.fillHours({ OT1: '0.5', OT2: '0.5' });
  await editor.addExtra('Per diem', { Amount: '60' });
  await editor.preview.expectText('$141.24 Gross $141.24 Before per-period deductions');
  await editor.saveForm();

  await dashboard.expectTakeHome('$60.00');
  await dashboard.expectText('Taxes and dues −$81.24');
  await dashboard.tapButton('Breakdown');
  // 30.465 and 50.775 both round up, and their sum is exactly 81.24.
  await breakdown.expectLines([
    'OT1 0.5 h × $60.93 $30.47',
    'OT2 0.5 h × $101.55 $50.78',
    'Rounding fractions of a cent −$0.01',
    'Taxable gross $81.24',
    'Union dues 1 period × $100.00 −$100.00',
    'Not deducted deductions are capped at taxable gross +$18.76',
    'Per diem non-taxable, 1 entry +$60.00',
    'Estimated take-home $60.00',
  ]);
});
