import { generateCredentials } from './support/accounts';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, app }) => {
  await page.goto('/');
  await app.auth.signUp(generateCredentials());
});

test('a real week at $80.7625 has the same exact figures after a reload', async ({ page, app }) => {
  const { screen, dashboard, editor, breakdown } = app;
  await screen.tapButton('Next');
  await screen.fillFields({ 'Regular rate': '80.7625' });
  await screen.tapButton('Next');
  await screen.expectFields({ Federal: '', State: '', FICA: '', Other: '' });
  await screen.tapButton('Use 7.65% for FICA');
  await screen.selectRadio('Percent');
  await screen.fillFields({ Federal: '12', State: '4.95', 'Dues amount': '3.5' });
  await screen.tapButton('Finish');

  await dashboard.openDay('Mon, Nov 16');
  await editor.fillHours({ Regular: '8', OT1: '2' });
  await editor.expectText('OT1 $242.29 $80.7625 × 1.5 = $121.14375/h');
  await editor.addExtra('Per diem', { Amount: '125' });
  await editor.addExtra('Mileage', { Miles: '86.5', 'Mileage rate': '0.725' });
  await editor.saveForm();
  await dashboard.openDay('Tue, Nov 17');
  await editor.tapButton('Same as Mon');
  await editor.saveForm();
  await dashboard.openDay('Wed, Nov 18');
  await editor.fillHours({ Regular: '8', OT1: '4.5', OT2: '3' });
  await editor.addExtra('Per diem', { Amount: '125' });
  await editor.saveForm();
  await test.step('a plain 8-hour day takes three taps', async () => {
    await dashboard.tapButton('Log day');
    await editor.tapButton('8 h');
    await editor.saveForm();
  });
  await dashboard.openDay('Fri, Nov 20');
  await editor.tapButton('Same as Thu');
  await editor.saveForm();

  // Taxable: 80.7625 × (40 + 8.5 × 1.5 + 3 × 2) = 4744.796875, of which 28.1% is deducted.
  // Non-taxable: 3 × 125 + 173 × 0.725 = 500.425.
  async function expectFigures() {
    await dashboard.expectTakeHome('$3,911.93');
    await dashboard.expectText(
      'Estimated gross $5,245.22 Taxable $4,744.80 Non-taxable $500.43 Taxes and dues −$1,333.29',
      'Regular 40 h $3,230.50 OT1 1.5× 8.5 h $1,029.72 OT2 2× 3 h $484.58',
    );
  }
  await expectFigures();
  await page.reload();
  await expectFigures();

  await dashboard.tapButton('Breakdown');
  await breakdown.expectLines([
    'Regular 40 h × $80.7625 $3,230.50',
    'OT1 8.5 h × $121.14375 $1,029.72',
    'OT2 3 h × $161.525 $484.58',
    'Taxable gross $4,744.80',
    'Federal 12% of $4,744.80 −$569.38',
    'State 4.95% of $4,744.80 −$234.87',
    'FICA 7.65% of $4,744.80 −$362.98',
    'Union dues 3.5% of $4,744.80 −$166.07',
    'Per diem non-taxable, 3 entries +$375.00',
    'Mileage non-taxable, 173 mi × $0.725 +$125.43',
    'Estimated take-home $3,911.93',
  ]);
});

test('after every step is skipped, the app asks for the rate and the taxes', async ({ app }) => {
  const { screen, dashboard, editor } = app;
  await screen.selectRadio(/^Semimonthly/);
  await screen.expectText('Current pay period Nov 16 – 30');
  await screen.expectNoText('First day of any pay period');
  await screen.closeWithButton('Skip');
  await screen.tapButton('Next');
  await screen.expectFieldError('Regular rate', 'Fill this in');
  await screen.closeWithButton('Skip');
  await screen.closeWithButton('Skip');

  await dashboard.expectText('Nov 16 – 22', 'Add your Regular rate', 'No taxes are included');
  await dashboard.openToday();
  await screen.fillFields({ 'Regular rate': '0' });
  await screen.tapButton('Continue');
  await screen.expectFieldError('Regular rate', 'Enter more than 0');
  await screen.fillFields({ 'Regular rate': '40' });
  await screen.tapButton('Continue');
  await editor.fillHours({ Regular: '8', OT1: '1' });
  await editor.saveForm();
  await dashboard.expectTakeHome('$380.00');
  await dashboard.expectNoText('Add your Regular rate');

  await dashboard.tapButton('Add taxes');
  await screen.fillFields({ Federal: '10' });
  await screen.saveForm();
  await dashboard.expectTakeHome('$342.00');
  await dashboard.expectNoText('No taxes are included');
});

test('a biweekly schedule survives going back, and has a two-row day strip', async ({ app }) => {
  const { screen, dashboard, editor, settings } = app;
  await screen.selectRadio(/^Biweekly/);
  await screen.tapButton(/First day of any pay period/);
  await screen.pickDate('2026-12-06', 'First day of any pay period');
  await screen.tapButton('Next');
  await screen.fillFields({ 'Regular rate': '50' });
  await screen.expectFields({ 'OT1 multiplier': '1.5', 'OT2 multiplier': '2' });
  await screen.goBack();
  await screen.expectText('Current pay period Nov 8 – 21');
  await screen.tapButton('Next');
  await screen.expectFields({ 'Regular rate': '50', 'OT1 base rate': '50', 'OT2 base rate': '50' });
  await screen.tapButton('Next');
  await screen.tapButton('Work it out from a pay stub');
  const calculator = screen.getDialog('From a pay stub');
  await calculator.fillFields({ 'Gross earnings': '1000', Federal: '110' });
  await calculator.closeWithButton('Use these percentages');
  await screen.tapButton('Finish');

  const cells = dashboard.dayStrip.getButton(/not logged$/);
  await expect(cells).toHaveCount(14);
  const tops = await cells.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().top),
  );
  expect(new Set(tops).size).toBe(2);
  await dashboard.openDay('Sat, Nov 21');
  await editor.tapButton('10 h');
  await editor.saveForm();
  await dashboard.expectLoggedDays(['Sat, Nov 21, 10 h']);
  await settings.openTab('Settings');
  await settings.expectText('11% tax', 'Biweekly, Sunday to Saturday');
});
