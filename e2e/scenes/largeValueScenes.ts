import { randomUUID } from 'node:crypto';
import { listDates, MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from '@kilowage/core';
import { createDayRow, createGoalRow, createProfileRow, createRates } from '../support/rows';
import { inspectAndClose, inspectScreen, type SceneGroup } from './sceneGroup';

const PERIOD = { start: '2026-11-16', end: '2026-11-30' };

function createText(length: number) {
  return 'Transmission storm restoration '.repeat(length).slice(0, length);
}

/** A semimonthly period above $1,000,000, with four-decimal rates and text of maximum length. */
function createLargeValueRows() {
  const name = createText(MAX_LABEL_LENGTH);
  const rates = { ...createRates('80.7625'), ot1Mult: '1.75', ot2Mult: '2.25' };
  const { ot1Mult, ot2Mult, regRate } = rates;
  const rateSetId = randomUUID();
  return [
    createProfileRow({
      ...rates,
      periodType: 'semimonthly',
      fedTaxPct: '12.125',
      rateSets: [{ id: rateSetId, name, mode: 'fixedRate', value: regRate, ot1Mult, ot2Mult }],
      namedDeductions: [{ id: randomUUID(), name, mode: 'flatPerPeriod', value: '1234.56' }],
    }),
    createGoalRow(PERIOD.start, { type: 'gross', target: '2345678.9' }),
    ...listDates(PERIOD).map((date) =>
      createDayRow(date, {
        regHours: 10.5,
        ot1Hours: 10.5,
        ot2Hours: 2.5,
        note: createText(MAX_NOTE_LENGTH),
        rateSnapshot: { ...rates, rateSetId, rateSetName: name },
        extras: [{ type: 'misc', amount: '98765.43', taxable: true, label: name }],
      }),
    ),
  ];
}

export const visitLargeValueScenes: SceneGroup = async (context) => {
  const { dashboard, editor, screen, settings } = context.app;
  await context.app.startSession(await context.createAccount(createLargeValueRows()));
  await inspectScreen(context, 'Dashboard', 'Gross goal');
  await dashboard.tapButton('Breakdown');
  await inspectScreen(context, 'Period Detail', 'Taxable gross');
  await screen.goBack();
  await dashboard.goalCard.root.tap();
  await inspectScreen(context, 'Goal', 'Remove goal');
  await screen.goBack();
  await dashboard.openToday();
  await inspectScreen(context, 'Day Editor', 'Same as Wed');
  await editor.tapButton('Repeat on…');
  await inspectAndClose(context, 'Repeat on…');
  await editor.closeEditor();
  await screen.openTab('Log');
  await inspectScreen(context, 'Log', '10.5 Reg');
  await screen.openTab('History');
  await inspectScreen(context, 'History', 'Gross per period');
  for (const title of ['Rates', 'Taxes and dues']) {
    await settings.openScreen(title);
    await context.inspectScene(title);
    await settings.goBack();
  }
};
