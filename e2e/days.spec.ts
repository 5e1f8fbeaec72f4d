import { createApp } from './pages/createApp';
import { holdTouch, tapTwice } from './pages/gestures';
import { TODAY } from './support/clock';
import { expect, test } from './support/fixtures';
import { recordPushedChanges } from './support/pushedChanges';
import { createDayRow, createProfileRow } from './support/rows';

test('changing the date never moves a saved day', async ({ startApp }) => {
  const { dashboard, editor } = await startApp([createProfileRow(), createDayRow('2026-11-17')]);
  await dashboard.openToday();

  await test.step('a date without a log keeps the input of a new day', async () => {
    await editor.fillHours({ Regular: '5' });
    await editor.tapButton('Previous day');
    await editor.expectText('Wed, Nov 18');
    await editor.expectFields({ 'Regular hours': '5' });
  });

  await test.step('a logged date asks, and then opens its log', async () => {
    await editor.tapButton('Previous day');
    await editor.answerDiscardPrompt('Keep editing');
    await editor.expectFields({ 'Regular hours': '5' });
    await editor.tapButton('Wed, Nov 18');
    await editor.pickDate('2026-11-17');
    await editor.answerDiscardPrompt('Discard');
    await editor.expectHeading('Edit day');
    await editor.expectFields({ 'Regular hours': '8' });
  });

  await test.step('a date without a log opens empty after a saved day', async () => {
    await editor.tapButton('Previous day');
    await editor.expectHeading('Log day');
    await editor.expectFields({ 'Regular hours': '0' });
  });

  await test.step('a copied day is unsaved input', async () => {
    await editor.tapButton('Mon, Nov 16');
    await editor.pickDate('2026-11-20');
    await editor.tapButton('Same as Tue');
    await editor.tapButton('Close');
    await editor.answerDiscardPrompt('Keep editing');
    await editor.saveForm();
  });

  await dashboard.expectLoggedDays(['Tue, Nov 17, 8 h', 'Fri, Nov 20, 8 h']);
});

test('a day moves to an empty date only, and its deletion can be undone', async ({ startApp }) => {
  const { page, dashboard, editor } = await startApp([
    createProfileRow(),
    createDayRow('2026-11-17'),
    createDayRow(TODAY, {
      regHours: 10,
      extras: [{ type: 'perDiem', amount: '100', taxable: false }],
    }),
  ]);
  await dashboard.openToday();
  await editor.tapButton('Move to another date');
  await editor.pickDate('2026-11-17', 'Move to another date');
  await editor.expectText('Tue, Nov 17 is already logged');
  await editor.tapButton('Move to another date');
  await editor.pickDate('2026-11-16', 'Move to another date');
  await dashboard.expectLoggedDays(['Mon, Nov 16, 10 h', 'Tue, Nov 17, 8 h']);

  await dashboard.openDay('Mon, Nov 16');
  const deleteDialog = editor.getDialog('Delete Mon, Nov 16?');
  await editor.tapButton('Delete');
  await deleteDialog.expectText('10 hours and 1 extra, $600.00 gross');
  await deleteDialog.closeWithButton('Cancel');
  await editor.fillHours({ OT1: '1' });
  await editor.tapButton('Delete');
  await deleteDialog.closeWithButton('Delete');
  await dashboard.expectGross('$400.00');
  await page.getByRole('button', { name: 'Undo' }).tap();
  await dashboard.expectGross('$1,000.00');
});

test('Save writes nothing when unchanged, and once on a double tap', async ({ startApp }) => {
  const { page, dashboard, editor, breakdown, settings } = await startApp([
    createProfileRow(),
    createDayRow(TODAY),
  ]);
  const pushedChanges = recordPushedChanges(page);

  await dashboard.openToday();
  await editor.saveForm();
  await dashboard.openToday();
  await editor.fillHours({ Regular: '8.0' });
  await editor.saveForm();
  for (const title of ['Rates', 'Taxes and dues', 'Pay period', 'Mileage rate']) {
    await settings.openScreen(title);
    await settings.saveForm();
  }
  await settings.waitForSync();
  expect(pushedChanges).toEqual([]);

  await dashboard.openTab('Dashboard');
  await dashboard.tapButton('Breakdown');
  await breakdown.tapRow('Thu, Nov 19 ·');
  await editor.fillHours({ Regular: '9' });
  await tapTwice(editor.getButton('Save'));
  await breakdown.expectTakeHome('$450.00');
  await breakdown.goBack();
  await settings.waitForSync();
  expect(pushedChanges).toMatchObject([{ key: TODAY, data: { regHours: 9 } }]);
});

test('steppers move by half an hour and repeat while held', async ({ startApp }) => {
  const { page, dashboard, editor } = await startApp([createProfileRow()]);
  await dashboard.openToday();

  await editor.tapButton('Decrease OT1 hours');
  await editor.tapButton('Increase OT1 hours');
  await editor.expectFields({ 'OT1 hours': '0.5' });
  await editor.expectGross('$37.50');

  const getRegularHours = async () => Number(await editor.getField('Regular hours').inputValue());
  await holdTouch(editor.getButton('Increase Regular hours'), () =>
    expect.poll(getRegularHours).toBeGreaterThanOrEqual(2),
  );
  await editor.fillHours({ Regular: '1' });
  await page.clock.runFor(500);
  expect(await getRegularHours()).toBe(1);
});

for (const [timezoneId, startTime] of [
  ['America/Chicago', '2026-03-09T20:00:00-05:00'],
  ['Pacific/Auckland', '2026-03-09T20:00:00+13:00'],
]) {
  test(`8 pm on March 9 in ${timezoneId} is March 9`, async ({ openPhone, createAccount }) => {
    const app = createApp(await openPhone({ timezoneId, startTime }));
    const pushedChanges = recordPushedChanges(app.page);
    await app.startSession(await createAccount([createProfileRow(), createDayRow('2026-03-15')]));

    await app.logToday({ Regular: '10' });

    await app.dashboard.expectLoggedDays(['Mon, Mar 9, 10 h', 'Sun, Mar 15, 8 h']);
    await expect.poll(() => pushedChanges).toMatchObject([{ key: '2026-03-09' }]);
  });
}
