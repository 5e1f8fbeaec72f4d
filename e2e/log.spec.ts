import { TODAY } from './support/clock';
import { expect, test } from './support/fixtures';
import { createDayRow, createProfileRow } from './support/rows';

const ROWS = [
  createProfileRow(),
  createDayRow('2026-10-20', { regHours: 4 }),
  createDayRow('2026-11-10', { regHours: 6 }),
  createDayRow('2026-11-16'),
  createDayRow('2026-11-17', { ot1Hours: 2 }),
  createDayRow(TODAY, { ot2Hours: 4 }),
];

test('the list shows the selected period, newest first', async ({ startApp }) => {
  const { log, editor } = await startApp(ROWS);
  await log.openTab('Log');
  await expect(log.dayRows).toHaveText(
    [
      'Thu 19 8 Reg 4 OT2 $800.00 12 h',
      'Tue 17 8 Reg 2 OT1 $550.00 10 h',
      'Mon 16 8 Reg $400.00 8 h',
    ],
    { useInnerText: true },
  );

  await test.step('no other row is open after a swipe delete', async () => {
    await log.deleteDay('Thu, Nov 19');
    await expect(log.dayRows).toHaveCount(2);
    await expect(log.getButton('Delete')).toHaveCount(0);
    await log.tapRow('Tue, Nov 17');
    await editor.expectGross('$550.00');
    await editor.closeEditor();
  });

  const periodSheet = log.getDialog('Choose a period');
  await log.tapButton('Next period');
  await log.expectHeading('No shifts this period');
  await log.tapRow('Nov 23 – 29');
  await periodSheet.selectRadio(/^Nov 9 – 15/);
  await expect(log.dayRows).toHaveText([/\$300\.00/]);
  await log.tapRow('Nov 9 – 15');
  await periodSheet.tapButton('Go to a date…');
  await log.pickDate('2026-10-28');
  await log.tapButton('Previous period');
  await expect(log.dayRows).toHaveText([/\$200\.00/]);
});

test('the calendar logs and edits any date', async ({ startApp }) => {
  const { log, editor } = await startApp(ROWS);
  await log.openTab('Log');
  await log.selectRadio('Calendar');
  await log.expectText('November 2026', '4 days · 36 h');

  await log.tapButton('Previous month');
  await log.calendar.tapButton('Tue, Oct 20, 4 h');
  await editor.fillHours({ OT1: '1' });
  await editor.saveForm();
  await log.calendar.tapButton('Wed, Oct 21, not logged');
  await editor.tapButton('8 h');
  await editor.saveForm();

  await expect(log.calendar.getButton(/ h$/)).toHaveText(['20 5 h', '21 8 h'], {
    useInnerText: true,
  });
  await log.expectText('Oct 19 – 25 Hours 13 Est. gross $675.00');
  const highlightedDays = await log.calendar
    .getButton(/Oct/)
    .evaluateAll((cells) =>
      cells
        .filter(
          (cell) => getComputedStyle(cell.parentElement!).backgroundColor !== 'rgba(0, 0, 0, 0)',
        )
        .map((cell) => parseInt((cell as HTMLElement).innerText, 10)),
    );
  expect(highlightedDays).toEqual([19, 20, 21, 22, 23, 24, 25]);
});
