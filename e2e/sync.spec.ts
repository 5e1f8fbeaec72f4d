import { addDays } from '@kilowage/core';
import type { Route } from '@playwright/test';
import { createChange, generateCredentials, postAsAccount } from './support/accounts';
import { TODAY } from './support/clock';
import { expect, test } from './support/fixtures';
import { recordPushedChanges } from './support/pushedChanges';
import { createDayRow, createProfileRow } from './support/rows';

test('the app starts and saves without the API', async ({ startApp, allowFailedRequests }) => {
  allowFailedRequests('network');
  const app = await startApp([createProfileRow(), createDayRow('2026-11-16')]);
  const { page, dashboard, settings } = app;
  await page.route('**/api/**', (route) => route.abort());

  await page.reload();
  await expect(app.offlineBanner).toBeVisible();
  await app.logToday({ Regular: '10' });
  await page.reload();
  await dashboard.expectGross('$900.00');
  await settings.openTab('Settings');
  await settings.expectText('Sync status: Offline', '1 change waiting');

  await page.unroute('**/api/**');
  await settings.tapButton('Sync now');
  await settings.waitForSync();
  await expect(app.offlineBanner).toBeHidden();
});

test('a first sync retries by itself, and shows its progress', async ({
  app: { page, auth, screen, dashboard },
  createAccount,
  allowFailedRequests,
}) => {
  allowFailedRequests(503);
  const account = await createAccount([
    createProfileRow(),
    ...Array.from({ length: 520 }, (_, index) => createDayRow(addDays(TODAY, index - 519))),
  ]);
  await page.route('**/sync', (route) => route.fulfill({ status: 503 }));
  const secondPageRoute = new Promise<Route>((resolve) => {
    void page.route(/sync\?since=/, resolve, { times: 1 });
  });
  await page.goto('/');

  await auth.submitCredentials(account);
  await screen.expectText("Couldn't get your records", "The server isn't working", 'Try again');
  await page.unroute('**/sync');
  await page.clock.fastForward('01:00');
  await screen.expectText('Records downloaded: 500');
  await (await secondPageRoute).continue();

  await dashboard.expectGross('$1,600.00');
});

test('the losing version of a conflict is restored in one tap', async ({
  startApp,
  context,
  apiUrl,
  allowFailedRequests,
}) => {
  allowFailedRequests('network');
  const app = await startApp([createProfileRow(), createDayRow(TODAY)]);
  const { dashboard } = app;
  await context.setOffline(true);
  await app.logToday({ Regular: '10' });
  await postAsAccount(`${apiUrl}/sync`, app.account, {
    changes: [createChange(createDayRow(TODAY, { regHours: 4 }))],
  });

  await context.setOffline(false);
  await dashboard.expectText(
    'Thu, Nov 19, 2026 was changed on two phones',
    'Kept 4 Reg · $200.00 Replaced, from this phone 10 Reg · $500.00',
  );
  await dashboard.expectGross('$200.00');

  const pushedChanges = recordPushedChanges(app.page);
  await dashboard.tapButton('Restore replaced');
  await dashboard.expectGross('$500.00');
  await dashboard.expectNoText('was changed on two phones');
  await app.settings.waitForSync();
  expect(pushedChanges).toMatchObject([{ key: TODAY, data: { regHours: 10 } }]);
});

test('a session refreshes silently, and its revocation loses no day', async ({
  startApp,
  apiUrl,
  allowFailedRequests,
}) => {
  allowFailedRequests(401);
  const app = await startApp([createProfileRow()]);
  const { page, account, auth, dashboard, settings } = app;

  await page.route(
    /\/sync/,
    (route) =>
      route.continue({
        headers: { ...route.request().headers(), authorization: 'Bearer expired' },
      }),
    { times: 1 },
  );
  const refreshResponse = page.waitForResponse('**/auth/refresh');
  await app.logToday({ Regular: '8' });
  expect((await refreshResponse).status()).toBe(200);
  await settings.waitForSync();

  const newPassword = generateCredentials().password;
  await postAsAccount(`${apiUrl}/auth/password`, account, {
    currentPassword: account.password,
    newPassword,
  });
  await dashboard.openTab('Dashboard');
  await app.logToday({ Regular: '12' });

  await auth.expectText('Please sign in again. Your days are safe on this phone.');
  await auth.expectFields({ 'E-mail': account.email });
  await auth.signIn({ email: account.email, password: newPassword });
  await dashboard.expectGross('$600.00');
  await settings.waitForSync();
});
