import { TODAY } from './clock';
import { ConsoleMonitor } from './ConsoleMonitor';
import { expect, test } from './fixtures';
import { createDayRow, createProfileRow } from './rows';

test('each phone has its own storage and clock, with the same emulation', async ({
  page,
  openPhone,
}) => {
  const readState = () => [
    localStorage.getItem('marker'),
    new Date().toLocaleDateString(),
    innerWidth,
  ];
  const secondPhone = await openPhone({ startTime: '2030-01-01T05:00:00Z' });
  await page.goto('/');
  await page.evaluate(() => localStorage.setItem('marker', 'first'));
  await secondPhone.goto('/');

  expect(await page.evaluate(readState)).toEqual(['first', '11/19/2026', 390]);
  expect(await secondPhone.evaluate(readState)).toEqual([null, '12/31/2029', 390]);
});

test('createAccount stores its rows on the server', async ({ apiUrl, createAccount, request }) => {
  const rows = [
    createProfileRow({ fedTaxPct: '20' }),
    createDayRow(TODAY, { extras: [{ type: 'perDiem', amount: '100', taxable: false }] }),
  ];
  const { accessToken } = await createAccount(rows);

  const response = await request.get(`${apiUrl}/sync`, {
    headers: { Authorization: `Bearer ${accessToken}` },
  });

  expect((await response.json()).changes).toMatchObject(rows);
});

test('the console monitor reports everything except declared request failures', async ({
  browser,
  apiUrl,
}) => {
  const monitor = new ConsoleMonitor();
  const page = await browser.newPage();
  await page.goto('/');
  monitor.watchContext(page.context());
  monitor.allowFailedRequests([401]);

  await page.evaluate(async (baseUrl) => {
    await fetch(`${baseUrl}/sync`);
    await fetch(`${baseUrl}/missing`);
    console.warn('sample warning');
    reportError(new Error('sample exception'));
  }, apiUrl);

  await expect
    .poll(() => monitor.listUnexpectedMessages().sort())
    .toEqual(
      ['sample exception', 'status of 404', 'sample warning'].map((text) =>
        expect.stringContaining(text),
      ),
    );
  await page.close();
});
