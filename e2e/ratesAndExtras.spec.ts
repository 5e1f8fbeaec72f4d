import { TODAY } from './support/clock';
import { expect, test } from './support/fixtures';
import { recordPushedChanges } from './support/pushedChanges';
import { createDayRow, createProfileRow, createRates, createWeekRows } from './support/rows';

test('a day keeps the pay of its rate set after the set is deleted', async ({ startApp }) => {
  const { settings, dashboard, editor, log } = await startApp([
    createProfileRow(createRates('41')),
  ]);
  const sheet = settings.getDialog(/^(Add|Edit) rate set$/);
  await settings.openScreen('Rates', 'Rate sets');
  await settings.tapButton('Add rate set');
  await sheet.fillFields({ Name: 'Nights', 'Percent on top of your main rates': '17.3' });
  await sheet.closeWithButton('Save');
  await settings.goBack();
  await settings.goBack();

  await settings.openTab('Dashboard');
  await dashboard.openToday();
  await editor.selectRadio('Nights');
  await editor.fillHours({ Regular: '8', OT1: '2' });
  await editor.saveForm();
  await dashboard.expectGross('$529.02');

  await settings.openScreen('Rates', 'Rate sets');
  await settings.tapRow('Nights');
  await sheet.tapButton('Delete rate set');
  await settings.getDialog('Delete this rate set?').closeWithButton('Delete');
  await settings.expectHeading('More than one rate?');
  await settings.goBack();
  await settings.goBack();

  await log.openTab('Log');
  await log.tapRow('Thu, Nov 19 · Nights');
  await editor.expectGross('$529.02');
  await editor.expectNoText('Apply current rates');
});

test('a back-dated raise is previewed, and applied only on request', async ({ startApp }) => {
  const { page, settings, history } = await startApp([
    createProfileRow(),
    createDayRow('2026-11-06'),
    ...createWeekRows('2026-11-09', { ot1Hours: 2 }),
    createDayRow(TODAY, { rateSnapshot: { ...createRates('60'), hasRateOverride: true } }),
  ]);
  const pushedChanges = recordPushedChanges(page);
  const sheet = settings.getDialog('Back-dated raise');
  async function previewRaise() {
    await settings.openScreen('Rates');
    await settings.fillFields({ 'Regular rate': '52' });
    await settings.tapRow('Back-dated raise');
    await sheet.tapButton(/First day of the raise/);
    await settings.pickDate('2026-11-09', 'First day of the raise');
    await sheet.expectText('Estimated back pay $110.00 5 days change 1 day has its own rates');
  }

  await previewRaise();
  await sheet.closeWithButton('Cancel');
  await settings.tapButton('Back');
  await settings.answerDiscardPrompt('Discard');
  await settings.waitForSync();
  expect(pushedChanges).toEqual([]);

  await previewRaise();
  await sheet.closeWithButton('Update 5 days');
  await settings.expectText('$52.00/h · OT1 1.5×');
  await history.openTab('History');
  await expect(history.periodRows).toContainText(['$480.00', '$2,860.00', '$400.00']);
});

test('several deductions come out of one check', async ({ startApp }) => {
  const { dashboard, screen, breakdown, settings } = await startApp([
    createProfileRow(),
    ...createWeekRows('2026-11-16'),
  ]);
  await dashboard.tapButton('Add taxes');
  await screen.selectRadio('Percent');
  await screen.fillFields({ Federal: '20', 'Dues amount': '4.5' });
  const sheet = screen.getDialog('Add another deduction');
  for (const [name, mode, amount] of [
    ['Vacation fund', 'Percent', '3'],
    ['PAC', 'Per hour', '0.05'],
  ]) {
    await screen.tapButton('Add another deduction');
    await sheet.selectRadio(mode);
    await sheet.fillFields({ Name: name, Amount: amount });
    await sheet.closeWithButton('Done');
  }
  await screen.saveForm();

  await dashboard.expectTakeHome('$1,448.00');
  await dashboard.tapButton('Breakdown');
  await breakdown.expectLines([
    'Regular 40 h × $50.00 $2,000.00',
    'Taxable gross $2,000.00',
    'Federal 20% of $2,000.00 −$400.00',
    'Union dues 4.5% of $2,000.00 −$90.00',
    'Vacation fund 3% of $2,000.00 −$60.00',
    'PAC 40 h × $0.05 −$2.00',
    'Estimated take-home $1,448.00',
  ]);

  await test.step('one deduction is edited and another removed', async () => {
    const editSheet = screen.getDialog('Edit deduction');
    await breakdown.goBack();
    await settings.openScreen('Taxes and dues');
    await screen.tapRow('PAC');
    await editSheet.fillFields({ Amount: '0.1' });
    await editSheet.closeWithButton('Done');
    await screen.tapRow('PAC');
    await editSheet.expectFields({ Amount: '0.10' });
    await editSheet.closeWithButton('Close');
    await screen.tapRow('Vacation fund');
    await editSheet.closeWithButton('Remove deduction');
    await screen.saveForm();
    await dashboard.openTab('Dashboard');
    await dashboard.expectTakeHome('$1,506.00');
  });
});

test('a tax change applies from this period on, or to all history', async ({ startApp }) => {
  const { settings, dashboard, history, breakdown } = await startApp([
    createProfileRow({ stateTaxPct: '5' }),
    createDayRow('2026-11-12'),
    createDayRow(TODAY),
  ]);

  for (const [stateTax, scope, expectedCurrent, expectedPrevious] of [
    ['10', 'From this pay period on', '$360.00', '$380.00'],
    ['8', 'All my history', '$368.00', '$368.00'],
  ]) {
    await settings.openScreen('Taxes and dues');
    await settings.fillFields({ State: stateTax });
    await settings.tapButton('Save');
    await settings.getDialog('When does this start?').closeWithButton(scope);
    await dashboard.openTab('Dashboard');
    await dashboard.expectTakeHome(expectedCurrent);
    await history.openTab('History');
    await history.openPeriod('Nov 9 – 15');
    await breakdown.expectTakeHome(expectedPrevious);
    await breakdown.goBack();
  }
});

test('the current taxes can be extended to all history later', async ({ startApp }) => {
  const { settings, history } = await startApp([createProfileRow(), createDayRow('2026-11-12')]);
  const scopeDialog = settings.getDialog('When does this start?');
  await settings.openScreen('Taxes and dues');
  await settings.fillFields({ State: '10' });
  await settings.tapButton('Save');
  await scopeDialog.closeWithButton('From this pay period on');

  await settings.openScreen('Taxes and dues');
  await settings.tapRow('In effect since Mon, Nov 16');
  await scopeDialog.closeWithButton('All my history');

  await history.openTab('History');
  await history.yearCard.expectText('Est. take-home $360.00');
});

test('a pay stub gives the withholding percentages', async ({ startApp }) => {
  const { settings } = await startApp([createProfileRow()]);
  const sheet = settings.getDialog('From a pay stub');
  await settings.openScreen('Taxes and dues');
  await settings.tapButton('Work it out from a pay stub');

  await sheet.fillFields({ 'Gross earnings': '200', Federal: '240', FICA: '153' });
  await sheet.tapButton('Use these percentages');
  await sheet.expectText('The withholdings add up to more than the gross');
  await sheet.fillFields({ 'Gross earnings': '2,000' });
  await sheet.closeWithButton('Use these percentages');

  await settings.expectFields({ Federal: '12', State: '', FICA: '7.65' });
  await settings.saveForm();
  await settings.expectText('19.65% tax');
});

test('three taps repeat yesterday at current rates, without its note', async ({ startApp }) => {
  const { dashboard, editor, log } = await startApp([
    createProfileRow({ ...createRates('52'), mileageRate: '0.7' }),
    createDayRow('2026-11-18', {
      ot1Hours: 2,
      note: 'Ice storm',
      rateSnapshot: { ...createRates('50'), mileageRate: '0.5' },
      extras: [
        { type: 'perDiem', amount: '100', taxable: false },
        { type: 'mileage', miles: '40', taxable: false },
      ],
    }),
  ]);

  await dashboard.tapButton('Log day');
  await editor.tapButton('Same as Wed');
  await editor.tapButton('Save');

  await log.openTab('Log');
  await expect(log.dayRows.first()).toHaveAccessibleName(
    'Thu, Nov 19 · 8 Reg · 2 OT1 · Per diem, 40 mi · $700.00',
  );
});

test('five taps log five weekdays, and a repeat overwrites nothing', async ({ startApp }) => {
  const { dashboard, editor } = await startApp([createProfileRow()]);
  const { repeatSheet } = editor;

  await dashboard.tapButton('Log day');
  await editor.tapButton('8 h');
  await editor.tapButton('Repeat on…');
  await repeatSheet.tapButton('Weekdays');
  await repeatSheet.tapButton('Save 5 days');
  await dashboard.expectGross('$2,000.00');

  await dashboard.openDay('Sat, Nov 21');
  await editor.fillHours({ OT1: '4' });
  await editor.tapButton('Repeat on…');
  await expect(
    repeatSheet.root.getByRole('checkbox', { name: 'already logged', disabled: true }),
  ).toHaveCount(5);
  await repeatSheet.tapButton('Every day');
  await repeatSheet.tapButton('Save 2 days');
  await dashboard.expectText('Regular 40 h $2,000.00 OT1 1.5× 8 h $600.00');
});
