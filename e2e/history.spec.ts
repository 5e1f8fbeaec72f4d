import { addDays } from '@kilowage/core';
import { TODAY } from './support/clock';
import { expect, test } from './support/fixtures';
import { createDayRow, createGoalRow, createProfileRow, createWeekRows } from './support/rows';

test.describe('in January', () => {
  test.use({ startTime: '2027-01-06T12:00:00-06:00' });

  test('a period across New Year gives each year its own days', async ({ startApp }) => {
    const { history, breakdown } = await startApp([
      createProfileRow({ fedTaxPct: '10', duesMode: 'flatPerPeriod', duesValue: '30' }),
      createDayRow('2026-12-01', {
        ot1Hours: 2,
        extras: [{ type: 'perDiem', amount: '100', taxable: false }],
      }),
      ...createWeekRows('2026-12-28'),
    ]);
    await history.openTab('History');
    await history.expectYearGross('$400.00');
    await history.yearCard.expectText('Est. taxes and dues −$70.00 Est. take-home $330.00');
    await history.expectText('Dec 28 – Jan 3 $2,000.00 40 h · 5 days $400.00 in 2027');

    await test.step('the chart has one bar', async () => {
      await expect(history.chartBars).toHaveCount(1);
      await history.chartBars.tap();
      await history.chart.expectText('Average $400.00 Dec 28 – Jan 3: $400.00 estimated gross');
    });

    await history.openPeriod('Dec 28 – Jan 3');
    await breakdown.expectTakeHome('$1,770.00');
    await breakdown.goBack();

    await history.tapButton('Year 2027');
    await history.getDialog('Choose a year').selectRadio('2026');
    await history.expectYearGross('$2,250.00');
    await history.yearCard.expectText('42 h', 'Taxable $2,150.00 Non-taxable $100.00');
    await history.expectText(
      'Regular 40 h $2,000.00 OT1 2 h $150.00 OT2 0 h $0.00',
      'Average $1,125.00',
      '$1,600.00 in 2026',
    );
    await history.yearCard.root.tap();
    await breakdown.expectLines([
      'Regular 40 h × $50.00 $2,000.00',
      'OT1 2 h × $75.00 $150.00',
      'Taxable gross $2,150.00',
      'Federal 10% of $2,150.00 −$215.00',
      'Union dues 1 period × $30.00 −$30.00',
      'Per diem non-taxable, 1 entry +$100.00',
      'Estimated take-home $2,005.00',
    ]);
  });

  test('an empty new year links to the last one, and its 53 bars', async ({ startApp }) => {
    const { history } = await startApp([
      createProfileRow(),
      createDayRow('2024-05-01'),
      ...Array.from({ length: 53 }, (_, index) => createDayRow(addDays('2026-01-01', 7 * index))),
    ]);
    await history.openTab('History');
    await history.expectHeading('No history yet.');
    await history.tapButton('See 2026');

    await history.expectYearGross('$21,200.00');
    await expect(history.chartBars).toHaveCount(53);
    await expect(history.chartBars.last()).toBeInViewport({ ratio: 0.9 });
    await expect(history.chartBars.first()).not.toBeInViewport();
    await history.chartBars.first().tap();
    await history.chart.expectText('Dec 29 – Jan 4: $400.00', 'Regular OT1 OT2 Extras');

    await history.tapButton('Year 2026');
    await expect(history.getDialog('Choose a year').getRadio(/\d/)).toHaveText([
      /^2027/,
      /^2026/,
      /^2024/,
    ]);
  });
});

test('a schedule change regroups the days and copies the goal', async ({ startApp }) => {
  const { history, settings, dashboard, breakdown } = await startApp([
    createProfileRow(),
    createDayRow('2026-11-03', { regHours: 4 }),
    createDayRow('2026-11-13', { ot1Hours: 2 }),
    createDayRow(TODAY),
    createGoalRow('2026-11-09', { type: 'otHours', target: '5', periodEnd: '2026-11-15' }),
    createGoalRow('2026-11-16', { type: 'gross', target: '1000', periodEnd: '2026-11-22' }),
  ]);
  await history.openTab('History');
  await history.expectYearGross('$1,150.00');
  await expect(history.periodRows).toHaveCount(3);

  await settings.openScreen('Pay period');
  await settings.selectRadio(/^Semimonthly/);
  await settings.expectText('Current pay period Nov 16 – 30');
  await settings.saveForm();

  await dashboard.openTab('Dashboard');
  await expect(dashboard.dayStrip.getButton(/Nov/)).toHaveCount(15);
  await dashboard.goalCard.expectText('40%', '$600.00 to go');
  await history.openTab('History');
  await expect(history.periodRows).toHaveText([/^Nov 16 – 30\$400\.00/, /^Nov 1 – 15\$750\.00/]);
  await history.expectYearGross('$1,150.00');
  await history.openPeriod('Nov 1 – 15');
  await breakdown.expectText('Fri 13 8 Reg 2 OT1 $550.00', 'Tue 3 4 Reg $200.00');
  await breakdown.expectNoText('Overtime goal');
});

test('a goal is approached, exceeded and removed', async ({ startApp }) => {
  const app = await startApp([createProfileRow({ fedTaxPct: '20' }), createDayRow(TODAY)]);
  const { dashboard, screen } = app;
  await dashboard.tapRow('Set goal');
  await screen.tapButton('Save');
  await screen.expectFieldError('Target for this period', 'Fill this in');
  await screen.fillFields({ 'Target for this period': '10' });
  await screen.expectText('At OT1 that adds an estimated $600.00 to your take-home.');
  await screen.selectRadio('Gross $');
  await screen.fillFields({ 'Target for this period': '400.01' });
  await screen.expectText('99%', '$0.01 to go');
  await screen.fillFields({ 'Target for this period': '687.50' });
  await screen.expectText('$287.50 to go An estimated 4 more OT1 hours get you there.');
  await screen.saveForm();
  await dashboard.goalCard.expectText('58%');

  await app.logToday({ OT2: '4' });
  await dashboard.goalCard.expectText('100%', '+$112.50 over');
  await expect(dashboard.root.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '100');

  await dashboard.goalCard.root.tap();
  await screen.expectFields({ 'Target for this period': '687.50' });
  await screen.selectRadio('OT hours');
  await screen.fillFields({ 'Target for this period': '2' });
  await screen.expectText('+2 h over');
  await screen.closeWithButton('Remove goal');
  await dashboard.expectText('Set goal');
  await expect(dashboard.goalCard.root).toBeHidden();
});

test.describe('on the last night of a period', () => {
  test.use({ startTime: '2026-11-22T23:50:00-06:00' });

  test('the open app enters a new period at midnight and on foreground', async ({ startApp }) => {
    const { page, dashboard, editor, screen, history, breakdown } = await startApp([
      createProfileRow(),
      createDayRow(TODAY, { ot1Hours: 2 }),
      createGoalRow('2026-11-16', { type: 'otHours', target: '12', periodEnd: '2026-11-22' }),
    ]);
    await dashboard.expectText('Nov 16 – 22 Last day', '10 h to go');

    await page.clock.fastForward('10:00');

    await dashboard.expectText('Nov 23 – 29', 'No shifts this period');
    await dashboard.tapRow('Set goal');
    await screen.expectFields({ 'Target for this period': '12' });
    await screen.saveForm();
    await dashboard.goalCard.expectText('12 h to go');
    await history.openTab('History');
    await history.openPeriod('Nov 16 – 22');
    await breakdown.expectText('2 of 12 OT hours Missed by 10 h');
    await breakdown.goBack();
    await dashboard.openTab('Dashboard');

    await page.clock.setSystemTime('2026-12-01T06:00:00-06:00');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

    await dashboard.expectText('Nov 30 – Dec 6');
    await dashboard.openToday();
    await editor.expectText('Today, Tue Dec 1');
  });
});
