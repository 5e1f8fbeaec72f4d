import { expect, test, vi } from 'vitest';
import { createDay, createProfile, TODAY } from '../../../test/support/fixtures';
import { createDayEdit, createProfileEdit } from '../records/rowEdits';
import { createBackupFile } from './backupFormat';
import { readBackup } from './readBackup';

const CREATED_AT = '2026-11-19T12:00:00.000Z';
const profileRow = createProfileEdit(createProfile());
const dayRow = createDayEdit(createDay());
const serializeRows = (rows) => createBackupFile(rows, Date.parse(CREATED_AT)).content;
const validText = serializeRows([profileRow, dayRow]);
const overrideFields = (fields) => JSON.stringify({ ...JSON.parse(validText), ...fields });
const readText = (text, sizeBytes = text.length) =>
  readBackup({ sizeBytes, readBytes: async () => Buffer.from(text) });

test('reads the rows that were written', async () => {
  expect(await readText(validText)).toEqual({ createdAt: CREATED_AT, rows: [profileRow, dayRow] });
});

test('accepts 50 MB, and rejects a larger file without reading it', async () => {
  expect((await readText(validText, 50_000_000)).rows).toHaveLength(2);
  const file = { sizeBytes: 50_000_001, readBytes: vi.fn() };
  await expect(readBackup(file)).rejects.toMatchObject({ failure: { kind: 'tooLarge' } });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test.each([
  ['an empty file', 'notBackup', ''],
  ['a CSV file', 'notBackup', 'Date,Hours\r\n2026-11-19,8'],
  ['JSON null', 'notBackup', 'null'],
  ['another format', 'notBackup', overrideFields({ format: 'timesheet' })],
  ['version 2 with another shape', 'newerVersion', overrideFields({ version: 2, rows: {} })],
  ['a truncated file', 'damagedFile', validText.slice(0, -40)],
  ['a missing version', 'damagedFile', overrideFields({ version: undefined })],
  ['missing rows', 'damagedFile', overrideFields({ rows: undefined })],
])('rejects %s as %s', async (_, kind, text) => {
  await expect(readText(text)).rejects.toMatchObject({ failure: { kind } });
});

test.each([
  ['data.ot1Hours', createDayEdit(createDay({ ot1Hours: 1.25 }))],
  [
    'data.target',
    { entity: 'goal', key: TODAY, data: { id: dayRow.data.id, type: 'gross', target: 'x' } },
  ],
  ['data', { ...dayRow, data: null }],
  ['key', { ...dayRow, key: '2026-02-30' }],
  ['entity', { ...dayRow, entity: 'invoice' }],
  ['', null],
])('names the damaged row and its field "%s"', async (fieldPath, row) => {
  await expect(readText(serializeRows([profileRow, row]))).rejects.toMatchObject({
    failure: { kind: 'damagedRow', rowNumber: 2, key: row?.key, fieldPath },
  });
});

test('reads a file with a byte-order mark', async () => {
  expect((await readText(`\uFEFF${validText}`)).rows).toEqual([profileRow, dayRow]);
});

test.each(['latin1', 'utf16le'])('rejects accents that were re-saved as %s', async (encoding) => {
  const text = serializeRows([createDayEdit(createDay({ note: 'Peña substation' }))]);
  await expect(readText(Buffer.from(text, encoding))).rejects.toMatchObject({
    failure: { kind: 'notUtf8' },
  });
});

test('rejects two rows with one key', async () => {
  await expect(readText(serializeRows([dayRow, profileRow, dayRow]))).rejects.toMatchObject({
    failure: { kind: 'duplicateRow', rowNumber: 3, rowKey: { entity: 'dayLog', key: TODAY } },
  });
});

test('accepts a createdAt with a UTC offset', async () => {
  const createdAt = '2026-11-19T06:00:00-06:00';
  expect(await readText(overrideFields({ createdAt }))).toMatchObject({ createdAt });
});
