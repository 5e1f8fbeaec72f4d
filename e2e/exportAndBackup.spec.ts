import { generateBenchmarkChanges, generateDemoChanges } from '@kilowage/dev/demoData';
import Papa from 'papaparse';
import { createApp, type App } from './pages/createApp';
import { RecordsPage } from './pages/RecordsPage';
import { generateCredentials } from './support/accounts';
import { TODAY } from './support/clock';
import { expect, test } from './support/fixtures';
import { createDayRow, createProfileRow } from './support/rows';

const NOTE = '<b>Peña</b> said "pole 7, then 9"\nnight shift 🚧';

function serializeBackup(rows: unknown[], version = 1) {
  return JSON.stringify({
    format: 'kilowage-backup',
    version,
    createdAt: '2026-11-01T18:00:00.000Z',
    rows,
  });
}

async function readYearTotals({ history }: App) {
  await history.openTab('History');
  const totals: string[] = [];
  for (const [year, label] of [
    ['2025', '2025'],
    ['2026', 'year to date'],
  ]) {
    await history.tapButton(/^Year \d{4}$/);
    await history.getDialog('Choose a year').selectRadio(year);
    await history.yearCard.expectText(`Estimated gross, ${label}`, /\$\d+,\d{3}\.\d\d/);
    totals.push(await history.yearCard.root.innerText());
  }
  return totals;
}

test('a note comes out as typed in the CSV and the PDF, offline', async ({
  page,
  startApp,
  allowFailedRequests,
}) => {
  const { history } = await startApp([
    createProfileRow(),
    createDayRow('2026-11-18', { note: '=1+1' }),
    createDayRow(TODAY, { ot1Hours: 1.5, ot2Hours: 2, note: NOTE }),
  ]);
  allowFailedRequests('network');
  await page.context().setOffline(true);
  const records = new RecordsPage(page);
  await history.openTab('History');
  await history.openPeriod('Nov 16 – 22');
  await records.tapButton('Export');

  const { fileName, text } = await records.exportCsv();
  expect(fileName).toBe('kilowage-2026-11-16_2026-11-22.csv');
  expect(text).toMatch(/^\uFEFFDate,/);
  expect(Papa.parse(text, { header: true, dynamicTyping: true }).data).toMatchObject([
    { Date: '2026-11-18', 'Estimated gross': 400, Note: "'=1+1" },
    { Date: TODAY, 'OT1 hours': 1.5, 'Estimated gross': 712.5, Note: NOTE },
  ]);

  const pdfPages = await records.exportPdf();
  expect(pdfPages).toHaveLength(1);
  for (const expectedText of [NOTE, "Worker's own estimate", '1.5 h × $75.00', '$1,112.50']) {
    expect(pdfPages[0]).toContain(expectedText);
  }
});

test('a year has every day, with column headers on each page of days', async ({
  page,
  startApp,
}) => {
  const rows = generateDemoChanges(TODAY);
  const dates = rows
    .filter(({ entity, key }) => entity === 'dayLog' && key < '2026')
    .map(({ key }) => key);
  await startApp(rows);
  const records = new RecordsPage(page);
  await records.openRecords();
  await records.tapRow('A whole year');
  await records.exportSheet.selectRadio('2025');
  await records.exportSheet.expectHeading('Export 2025');

  const { text } = await records.exportCsv();
  expect(Papa.parse(text, { header: true }).data).toMatchObject(
    dates.map((date) => ({ Date: date })),
  );

  const [summaryPage, ...dayPages] = await records.exportPdf();
  expect(summaryPage).toContain('Month by month');
  expect(dayPages.join('\n').match(/^\w{3}, \w{3} \d+/gm)).toHaveLength(dates.length);
  for (const pageText of dayPages) {
    expect(pageText).toMatch(/2025 .*own estimate\nDate Regular OT1 OT2/);
  }
});

test('a period without days has nothing to export', async ({ page, startApp }) => {
  await startApp([createProfileRow(), createDayRow(TODAY)]);
  const records = new RecordsPage(page);
  await records.openRecords();
  await records.tapRow('Last period');
  await records.exportSheet.expectText('Nothing to export', 'Log a day in Nov 9 – 15, 2026 first.');
});

test('a backup of the demo account gives a new account identical totals', async ({
  startApp,
  openPhone,
}) => {
  test.slow();
  const rows = generateDemoChanges(TODAY);
  const demoApp = await startApp(rows);
  const expectedTotals = await readYearTotals(demoApp);
  const demoRecords = new RecordsPage(demoApp.page);
  await demoRecords.openRecords();
  const { fileName, text } = await demoRecords.saveBackup();
  expect(fileName).toBe(`kilowage-backup-${TODAY}.json`);

  const credentials = generateCredentials();
  const app = createApp(await openPhone());
  const records = new RecordsPage(app.page);
  await app.page.goto('/');
  await app.auth.signUp(credentials);
  await app.screen.tapButton('Next');
  await app.screen.fillFields({ 'Regular rate': '31' });
  await app.screen.tapButton('Next');
  await app.screen.tapButton('Finish');
  await records.openRecords();

  await test.step('the file restores as a Windows editor saves it', async () => {
    await records.pickBackup(`\uFEFF${text.replaceAll('\n', '\r\n')}`);
    await records.expectPreview({ new: rows.length - 1, identical: 0, different: 1 });
    await records.restoreSheet.closeWithButton(`Restore ${rows.length} records`);
  });

  await test.step('restoring the original again changes nothing', async () => {
    await records.pickBackup(text);
    await records.expectPreview({ new: 0, identical: rows.length, different: 0 });
    await records.restoreSheet.closeWithButton('Leave as it is');
    await records.goBack();
  });

  await test.step('the totals are identical, also on a second phone', async () => {
    expect(await readYearTotals(app)).toEqual(expectedTotals);
    await app.settings.waitForSync();
    const secondApp = createApp(await openPhone());
    await secondApp.startSession(credentials);
    await secondApp.settings.waitForSync();
    expect(await readYearTotals(secondApp)).toEqual(expectedTotals);
  });
});

test('a different day is named, and replaced only by choice', async ({ page, startApp }) => {
  const { dashboard } = await startApp([createProfileRow(), createDayRow(TODAY)]);
  const records = new RecordsPage(page);
  const { restoreSheet } = records;
  await records.openRecords();
  await records.pickBackup(
    serializeBackup([
      createProfileRow(),
      createDayRow('2026-11-18'),
      createDayRow(TODAY, { regHours: 4 }),
    ]),
  );
  await records.expectPreview({ new: 1, identical: 1, different: 1 });
  await restoreSheet.expectText('Thu, Nov 19, 2026', 'This phone · kept 8 Reg · $400.00');
  await expect(restoreSheet.getButton('Restore 1 record')).toBeVisible();

  await restoreSheet.selectRadio('The backup');
  await restoreSheet.expectText('The backup · kept 4 Reg · $200.00');
  await restoreSheet.closeWithButton('Restore 2 records');
  await records.goBack();
  await dashboard.openTab('Dashboard');
  await dashboard.expectGross('$600.00');
});

test('the differences of 3,650 days are listed 20 at a time', async ({ page, startApp }) => {
  const rows = generateBenchmarkChanges({ dayCount: 3_650, today: TODAY, seed: 5 });
  await startApp(generateDemoChanges(TODAY));
  const records = new RecordsPage(page);
  await records.openRecords();
  await records.pickBackup(serializeBackup(rows));
  const differences = records.restoreSheet.root.getByTestId('restore-difference');
  await expect(differences).toHaveCount(20);
  await records.restoreSheet.tapRow('Show more');
  await expect(differences).toHaveCount(40);
});

test('a file that cannot be restored names the cause and changes nothing', async ({
  page,
  startApp,
}) => {
  const { dashboard } = await startApp([createProfileRow()]);
  const records = new RecordsPage(page);
  const dayRow = createDayRow(TODAY);
  await records.openRecords();
  for (const [text, expectedCause] of [
    [serializeBackup([dayRow]).slice(0, -20), 'damaged: part of it is missing'],
    [
      serializeBackup([dayRow, createDayRow('2026-11-18', { ot1Hours: 1.25 })]),
      'damaged at record 2 (2026-11-18',
    ],
    [serializeBackup([dayRow, dayRow]), 'record 2 repeats Thu, Nov 19, 2026'],
    [serializeBackup([dayRow], 2), 'from a newer version'],
    ['Date,Hours\n2026-11-19,8', 'not a Kilowage backup'],
    [serializeBackup([dayRow]).padEnd(50_000_001), 'above 50 MB'],
  ]) {
    await records.pickBackup(text);
    await records.errorDialog.expectText(expectedCause, 'Nothing was changed.');
    await records.errorDialog.closeWithButton('Close');
  }
  await records.goBack();
  await dashboard.openTab('Dashboard');
  await dashboard.expectHeading('No shifts this period');
});
