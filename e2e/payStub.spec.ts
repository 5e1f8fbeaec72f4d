import { expect, test } from './support/fixtures';
import { createDayRow, createProfileRow, createRates, createWeekRows } from './support/rows';

const LAST_MONDAY = '2026-11-09';
const LAST_SATURDAY = '2026-11-14';

test('OT2 hours paid as OT1 are short, also after a schedule change', async ({ startApp }) => {
  const rateSnapshot = { ...createRates('58.4'), ot2Mult: '2.5' };
  const { dashboard, payStub, history, settings, breakdown } = await startApp([
    createProfileRow(rateSnapshot),
    createDayRow('2026-11-02'),
    ...createWeekRows(LAST_MONDAY, { ot1Hours: 4, ot2Hours: 4, rateSnapshot }),
    createDayRow(LAST_SATURDAY, { regHours: 0, ot1Hours: 4, rateSnapshot }),
  ]);
  await dashboard.expectText('Got your stub for Nov 9 – 15?');
  await dashboard.tapButton('Check my stub');

  await payStub.compareStub({
    'Gross earnings': '7,183.20',
    'Regular hours': '40',
    'OT1 hours': '27',
    'OT2 hours': '17',
  });

  await payStub.expectText('Your stub is $175.20 short 3 OT2 hours paid as OT1.');
  await payStub.expectLines([
    'Gross earnings $175.20 short Logged $7,358.40 On the stub $7,183.20',
    'Regular hours Matches Logged 40 h On the stub 40 h',
    'OT1 hours 3 h over Logged 24 h On the stub 27 h',
    'OT2 hours 3 h short Logged 20 h On the stub 17 h',
  ]);
  await payStub.goBack();
  await dashboard.expectNoText('Got your stub');

  await settings.openScreen('Pay period');
  await settings.selectRadio(/^Semimonthly/);
  await settings.saveForm();
  await history.openTab('History');
  await expect(history.periodRows).toHaveText([/^Nov 1 – 15.*\$175\.20 short/]);
  await history.openPeriod('Nov 1 – 15');
  await breakdown.expectText('Your stub is $175.20 short Nov 9 – 15', 'Check my stub');
});

test('a rounded overtime rate matches; a stub is edited and removed', async ({ startApp }) => {
  const rateSnapshot = createRates('12.89');
  const { dashboard, history, breakdown, payStub } = await startApp([
    createProfileRow(rateSnapshot),
    ...createWeekRows(LAST_MONDAY, { rateSnapshot }),
    createDayRow(LAST_SATURDAY, { regHours: 0, ot1Hours: 16, rateSnapshot }),
  ]);
  await history.openTab('History');
  await history.openPeriod('Nov 9 – 15');
  await breakdown.tapRow('Check my stub');
  await payStub.tapButton('Compare with my log');
  await payStub.expectFieldError('Gross earnings', 'Fill this in');

  await payStub.compareStub({ 'Gross earnings': '825.04' });
  await payStub.expectLines(['Gross earnings Matches Logged $824.96 On the stub $825.04']);

  await test.step('leaving the edit form returns to the result', async () => {
    await payStub.closeWithButton('Edit stub');
    await payStub.goBack();
    await payStub.expectHeading('Your stub matches');
    await payStub.tapButton('Edit stub');
    await payStub.fillFields({ 'Gross earnings': '1' });
    await payStub.tapButton('Back');
    await payStub.answerDiscardPrompt('Discard');
    await payStub.expectHeading('Your stub matches');
  });

  await payStub.tapButton('Edit stub');
  await payStub.expectFields({ 'Gross earnings': '825.04' });
  await payStub.compareStub({ 'Gross earnings': '850' });
  await payStub.goBack();
  await breakdown.tapRow('Your stub is $25.04 over');
  await payStub.tapButton('Remove stub');
  await payStub.getDialog('Remove this stub?').closeWithButton('Remove');
  await expect(breakdown.getRow('Check my stub')).toBeVisible();
  await breakdown.expectNoText('Your stub');

  await breakdown.goBack();
  await dashboard.openTab('Dashboard');
  await dashboard.expectText('Got your stub');
  await dashboard.getButton('Dismiss').first().tap();
  await dashboard.expectNoText('Got your stub');
});

test('a missing per diem is short, and higher withholding is not', async ({ startApp }) => {
  const { dashboard, payStub, screen } = await startApp([
    createProfileRow({ fedTaxPct: '10', stateTaxPct: '5' }),
    ...createWeekRows(LAST_MONDAY, {
      extras: [{ type: 'perDiem', amount: '100', taxable: false }],
    }),
  ]);
  await dashboard.tapButton('Check my stub');
  await payStub.compareStub({ 'Gross earnings': '2000', 'Non-taxable pay': '400' });
  await payStub.expectText('Your stub is $100.00 short Non-taxable pay is $100.00 short.');

  await payStub.tapButton('Edit stub');
  await payStub.compareStub({ 'Non-taxable pay': '500', Federal: '240' });
  await payStub.expectText('Your stub matches', 'Federal $40.00 more');

  await payStub.tapButton("Use this stub's percentages");
  await screen.getDialog('From a pay stub').closeWithButton('Use these percentages');
  await screen.expectFields({ Federal: '12', State: '5' });
  await screen.tapButton('Save');
  await screen.getDialog('When does this start?').closeWithButton('All my history');
  await payStub.expectText('Federal Matches');
});
