import { TODAY } from './support/clock';
import { expect, test } from './support/fixtures';
import { createDayRow, createProfileRow } from './support/rows';

test('extras have defaults, are edited and removed, and remember amounts', async ({ startApp }) => {
  const { page, dashboard, editor } = await startApp([createProfileRow({ fedTaxPct: '20' })]);
  const { extraSheet } = editor;
  const taxableSwitch = extraSheet.getSwitch('Taxable');
  await dashboard.openToday();

  await editor.tapButton('Add extra');
  for (const [type, checked] of [
    ['Meal ticket', true],
    ['Mileage', false],
    ['Misc', true],
    ['Per diem', false],
  ] as const) {
    await extraSheet.selectRadio(type);
    await expect(taxableSwitch).toBeChecked({ checked });
  }
  await extraSheet.fillFields({ Amount: '110' });
  await taxableSwitch.tap();
  await extraSheet.tapButton('Close');
  await editor.answerDiscardPrompt('Keep editing');
  await extraSheet.closeWithButton('Add per diem');
  await editor.addExtra('Meal ticket', { Amount: '25' });
  await editor.expectTakeHome('$108.00');

  await editor.tapRow('Meal ticket');
  await extraSheet.fillFields({ Amount: '30', 'Label (optional)': 'Missed supper' });
  await extraSheet.closeWithButton('Done');
  await editor.expectText('Meal ticket · Missed supper $30.00');
  await editor.tapRow('Per diem');
  await extraSheet.closeWithButton('Remove extra');
  await editor.saveForm();
  await dashboard.expectTakeHome('$24.00');

  await page.reload();
  await dashboard.openDay('Mon, Nov 16');
  await editor.tapButton('Add extra');
  await extraSheet.expectFields({ Amount: '110.00' });
  await expect(taxableSwitch).not.toBeChecked();
  await extraSheet.selectRadio('Meal ticket');
  await extraSheet.expectFields({ Amount: '30.00' });
  await extraSheet.selectRadio('Misc');
  await extraSheet.expectFields({ Amount: '' });
});

test('the first mileage extra asks for the rate and stores it', async ({ startApp }) => {
  const { dashboard, editor, settings } = await startApp([
    createProfileRow(),
    createDayRow('2026-11-16'),
    createDayRow(TODAY),
  ]);
  const { extraSheet } = editor;

  await dashboard.openToday();
  await editor.openExtraSheet('Mileage');
  await extraSheet.fillFields({ Miles: '100' });
  await extraSheet.tapButton('Add mileage');
  await extraSheet.expectFieldError('Mileage rate', 'Fill this in');
  await extraSheet.fillFields({ 'Mileage rate': '0' });
  await extraSheet.expectFieldError('Mileage rate', 'Enter more than 0');
  await extraSheet.fillFields({ 'Mileage rate': '0,725' });
  await extraSheet.closeWithButton('Add mileage');
  await editor.expectText('100 mi × $0.725 = $72.50');
  await editor.saveForm();

  await dashboard.openDay('Mon, Nov 16');
  await editor.addExtra('Mileage', { Miles: '20' });
  await editor.saveForm();
  await dashboard.expectGross('$887.00');

  await settings.openScreen('Mileage rate');
  await settings.expectFields({ 'Mileage rate': '0.725' });
  await settings.fillFields({ 'Mileage rate': '1' });
  await settings.saveForm();
  await settings.openTab('Dashboard');
  await dashboard.openToday();
  await editor.expectText('Estimated gross is $472.50. At current rates it would be $500.00.');
});
