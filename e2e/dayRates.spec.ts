import { randomUUID } from 'node:crypto';
import { TODAY } from './support/clock';
import { expect, test } from './support/fixtures';
import { createDayRow, createProfileRow, createRates } from './support/rows';

test('overtime follows a raise, which a saved day takes on request', async ({ startApp }) => {
  const rates = { ...createRates('50'), ot2Rate: '55' };
  const { settings, dashboard, editor } = await startApp([
    createProfileRow(rates),
    createDayRow(TODAY, { ot1Hours: 2, ot2Hours: 1, rateSnapshot: rates }),
  ]);

  await settings.openScreen('Rates');
  await settings.getField('Regular rate').clear();
  // The typed text passes through 55, the overridden OT2 base rate.
  await settings.getField('Regular rate').pressSequentially('55.5');
  await settings.expectFields({ 'OT1 base rate': '55.5', 'OT2 base rate': '55.00' });
  await settings.saveForm();

  await dashboard.openTab('Dashboard');
  await dashboard.openToday();
  await editor.fillHours({ Regular: '9' });
  await editor.saveForm();
  await dashboard.expectGross('$710.00');

  await dashboard.openToday();
  await editor.expectText('Estimated gross is $710.00. At current rates it would be $776.00.');
  await editor.tapButton('Apply current rates');
  await editor.expectNoText('Apply current rates');
  await editor.saveForm();
  await dashboard.expectGross('$776.00');
});

test('one day has its own rates until they are reset', async ({ startApp }) => {
  const { dashboard, editor, log } = await startApp([createProfileRow({ ot2Rate: '55' })]);
  const { ratesSheet } = editor;
  await dashboard.openToday();
  await editor.fillHours({ Regular: '8', OT1: '2', OT2: '1' });
  await editor.expectNoText('Main rates');

  await editor.tapButton('Rates for this day');
  await ratesSheet.fillFields({ 'Regular rate': '60', 'OT2 multiplier': '3' });
  await ratesSheet.expectFields({ 'OT1 base rate': '60', 'OT2 base rate': '55.00' });
  await ratesSheet.closeWithButton('Use for this day');
  await editor.saveForm();
  await dashboard.expectGross('$825.00');

  await log.openTab('Log');
  await log.tapRow('Thu, Nov 19 · Own rates');
  await editor.expectText('This day has its own rates');
  await editor.expectNoText('Apply current rates');
  await editor.tapButton('Reset rates');
  await editor.saveForm();
  await expect(log.dayRows).toHaveAccessibleName('Thu, Nov 19 · 8 Reg · 2 OT1 · 1 OT2 · $660.00');
});

test('current rates and a copy use the rate set of the day', async ({ startApp }) => {
  const rateSetId = randomUUID();
  const { dashboard, editor } = await startApp([
    createProfileRow({
      rateSets: [
        {
          id: rateSetId,
          name: 'Storm',
          mode: 'addPerHour',
          value: '5',
          ot1Mult: '2',
          ot2Mult: '3',
        },
      ],
    }),
    createDayRow('2026-11-18', {
      ot1Hours: 1,
      rateSnapshot: { ...createRates('52'), rateSetId, rateSetName: 'Storm' },
    }),
  ]);

  await dashboard.openToday();
  await editor.tapButton('Same as Wed');
  await expect(editor.getRadio('Storm')).toBeChecked();
  await editor.expectGross('$550.00');
  await editor.selectRadio('Main rates');
  await editor.expectGross('$475.00');

  await editor.tapButton('Previous day');
  await editor.answerDiscardPrompt('Discard');
  await editor.expectGross('$494.00');
  await editor.tapButton('Apply current rates');
  await editor.saveForm();
  await dashboard.expectGross('$550.00');
});
