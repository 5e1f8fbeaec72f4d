import { createApp } from './pages/createApp';
import { generateCredentials } from './support/accounts';
import { TODAY } from './support/clock';
import { expect, test } from './support/fixtures';
import { createDayRow, createProfileRow } from './support/rows';

const OVERTIME_HOURS = { regHours: 8, ot1Hours: 1.5, ot2Hours: 2 };

test('checks 1 to 6: from a fresh install to an overtime goal', async ({ page, app }) => {
  const { auth, screen, dashboard, editor } = app;

  await test.step('1. Fresh install', async () => {
    await page.goto('/');
    await auth.signUp(generateCredentials());
    await screen.tapButton('Next');
    await screen.fillFields({
      'Regular rate': '50',
      'OT1 multiplier': '1.5',
      'OT2 multiplier': '2.0',
    });
    await screen.tapButton('Next');
    await screen.fillFields({ Federal: '20' });
    await screen.tapButton('Finish');
    await dashboard.expectHeading('No shifts this period');
    await dashboard.expectTakeHome('$0.00');
  });

  await test.step('2. Half-hour hours', async () => {
    await app.logToday({ Regular: '8', OT1: '1.5', OT2: '2' });
    await dashboard.expectGross('$712.50');
  });

  await test.step('3. Non-taxable per diem', async () => {
    await dashboard.openToday();
    await editor.addExtra('Per diem', { Amount: '100' });
    await editor.saveForm();
    await dashboard.expectTakeHome('$670.00');
  });

  await test.step('4. Taxable toggle', async () => {
    await dashboard.openToday();
    await editor.getSwitch('Per diem taxable').tap();
    await editor.saveForm();
    await dashboard.expectTakeHome('$650.00');
  });

  await test.step('5. Invalid hours', async () => {
    await dashboard.openToday();
    await editor.fillHours({ OT1: '1.25' });
    await editor.tapButton('Save');
    await editor.expectFieldError('OT1 hours', 'Use half-hour steps');
    await editor.tapButton('Close');
    await editor.answerDiscardPrompt('Discard');
    await dashboard.expectTakeHome('$650.00');
  });

  await test.step('6. OT-hours goal', async () => {
    await dashboard.tapRow('Set goal');
    await screen.fillFields({ 'Target for this period': '10' });
    await screen.saveForm();
    await dashboard.goalCard.expectText('35%', '6.5 h to go');
    await expect(dashboard.root.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '35');
  });
});

test('check 7: swipe delete', async ({ startApp }) => {
  const { log, dashboard } = await startApp([createProfileRow(), createDayRow(TODAY)]);
  await log.openTab('Log');

  await log.deleteDay('Thu, Nov 19');

  await log.totalsCard.expectText('Hours 0 Est. gross $0.00 Est. take-home $0.00');
  await expect(log.dayRows).toHaveCount(0);
  await log.openTab('Dashboard');
  await dashboard.expectTakeHome('$0.00');
});

test('check 8: rate snapshot', async ({ startApp }) => {
  const { settings, dashboard, editor } = await startApp([
    createProfileRow(),
    createDayRow(TODAY, OVERTIME_HOURS),
  ]);

  await settings.openScreen('Rates');
  await settings.fillFields({ 'Regular rate': '60' });
  await settings.saveForm();

  await settings.expectText('$60.00/h');
  await settings.openTab('Dashboard');
  await dashboard.expectGross('$712.50');
  await dashboard.openToday();
  await editor.expectText('Regular $400.00 $50.00/h');
});

test('check 9: offline sync', async ({ startApp, context, openPhone, allowFailedRequests }) => {
  allowFailedRequests('network');
  const app = await startApp([createProfileRow()]);

  await context.setOffline(true);
  await app.logToday({ Regular: '8' });
  await app.dashboard.expectGross('$400.00');
  await expect(app.offlineBanner).toBeVisible();
  await app.settings.openTab('Settings');
  await app.settings.expectText('Sync status: Offline', '1 change waiting');

  await context.setOffline(false);
  await app.settings.waitForSync();
  await expect(app.offlineBanner).toBeHidden();

  const secondApp = createApp(await openPhone());
  await secondApp.startSession(app.account);
  await secondApp.dashboard.expectLoggedDays(['Thu, Nov 19, 8 h']);
});

test('check 10: YTD history', async ({ startApp }) => {
  const { history } = await startApp([
    createProfileRow(),
    createDayRow('2026-10-06'),
    createDayRow(TODAY, OVERTIME_HOURS),
  ]);

  await history.openTab('History');

  await history.expectYearGross('$1,112.50');
  await history.chart.expectText('Average $556.25');
  await expect(history.periodRows).toContainText(['$712.50', '$400.00']);
});

test('check 11: account deletion', async ({ startApp, openPhone, allowFailedRequests }) => {
  allowFailedRequests(401);
  const { account, auth, settings } = await startApp([createProfileRow(), createDayRow(TODAY)]);

  await settings.openScreen('Delete account');
  await settings.fillFields({ 'Type DELETE to confirm': 'DELET' });
  await expect(settings.getButton('Delete my account')).toBeDisabled();
  await settings.fillFields({ 'Type DELETE to confirm': 'DELETE' });
  await settings.tapButton('Delete my account');

  await auth.expectText('Your account and its records were deleted.');
  await auth.submitCredentials(account);
  await auth.expectText('Wrong e-mail or password.');

  const newInstall = createApp(await openPhone());
  await newInstall.page.goto('/');
  await newInstall.auth.signUp(account);
  for (let step = 1; step <= 3; step += 1) await newInstall.screen.closeWithButton('Skip');
  await newInstall.dashboard.expectHeading('No shifts this period');
  await newInstall.history.openTab('History');
  await newInstall.history.expectHeading('No history yet.');
});
