import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createSignedInClient } from '../../../test/support/testClient';
import { loadPeriodRecords, loadYearRecords } from '../records/recordQueries';
import { readBackup } from './readBackup';
import { planRestore, previewRestore } from './restorePlan';

// The fixture is frozen: workers hold files like it, so every release must open it unedited.
const bytes = readFileSync(new URL('./version1.fixture.json', import.meta.url));

test('a version 1 backup restores with its original totals', async () => {
  const { readRecords, commitEdits } = (await createSignedInClient()).getAccount();
  const { rows } = await readBackup({
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
  });
  await commitEdits(
    planRestore(await readRecords((records) => previewRestore(records, rows)), 'backup'),
  );

  const { estimate, days, goal, stubs } = await readRecords((records) =>
    loadPeriodRecords(records, { start: '2026-11-16', end: '2026-11-22' }),
  );
  // $712.50 less 20%, $15 dues and 11.5 h × $2, plus $129 non-taxable.
  expect(estimate.takeHome.toFixed(2)).toBe('661.00');
  expect(days[0].note).toBe('Cañon City\nstorm ⚡');
  expect(goal.target).toBe('10');
  expect(stubs[0].comparison.difference.toFixed(2)).toBe('-50.00');
  // 8 h × $55, less the earlier 10%.
  const { total } = await readRecords((records) => loadYearRecords(records, 2025));
  expect(total.takeHome.toFixed(2)).toBe('396.00');
});
