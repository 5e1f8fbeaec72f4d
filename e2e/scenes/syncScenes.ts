import { expect } from '@playwright/test';
import { createChange, postAsAccount } from '../support/accounts';
import { TODAY } from '../support/clock';
import { createDayRow, createProfileRow } from '../support/rows';
import { inspectScreen, type SceneGroup } from './sceneGroup';

/** The account is biweekly and has one period, so its chart has one bar. */
export const visitSyncScenes: SceneGroup = async (context) => {
  const { app } = context;
  const { page, auth, screen } = app;
  context.allowFailedRequests('network', 503);
  const account = await context.createAccount([
    createProfileRow({ periodType: 'biweekly' }),
    createDayRow(TODAY),
  ]);
  await page.route('**/sync', (route) => route.fulfill({ status: 503 }));
  await page.goto('/');
  await auth.submitCredentials(account);
  await inspectScreen(context, 'First sync, failed', "Couldn't get your records");
  await page.unroute('**/sync');
  await page.clock.fastForward('10:00');
  await screen.expectText('Estimated take-home');

  await page.context().setOffline(true);
  await app.logToday({ Regular: '10' });
  await expect(app.offlineBanner).toBeVisible();
  await context.inspectScene('Dashboard, offline');

  await postAsAccount(`${context.apiUrl}/sync`, account, {
    changes: [createChange(createDayRow(TODAY, { regHours: 4 }))],
  });
  await page.context().setOffline(false);
  await inspectScreen(context, 'Dashboard, with a conflict', 'was changed on two phones');
  await screen.openTab('History');
  await inspectScreen(context, 'History, with one period', 'Gross per period');

  const error = { code: 'invalid_change', message: 'The day is not valid.' };
  await page.route('**/sync', (route) =>
    route.fulfill({
      json: { results: [{ status: 'rejected', error }], serverTime: new Date().toISOString() },
    }),
  );
  await screen.openTab('Dashboard');
  await app.logToday({ Regular: '12' });
  await inspectScreen(context, 'Dashboard, with a rejected change', "1 change couldn't sync");
  await screen.tapRow("1 change couldn't sync");
  await inspectScreen(context, 'Sync', 'Everything is saved on this phone first');
};
