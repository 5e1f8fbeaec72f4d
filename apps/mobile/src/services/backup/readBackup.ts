import { entityRowSchema, type EntityRow } from '@kilowage/core';
import { z } from 'zod';
import { formatRowId } from '../database/rowCodec';
import type { PickedFile } from '../platform/types';
import { BackupError } from './backupError';
import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_MEGABYTES, type Backup } from './backupFormat';

const BYTES_PER_MEGABYTE = 1_000_000;

// Checked in this order, because a newer version may change everything but `format` and `version`.
const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const versionSchema = z.object({ version: z.int().positive() });
const contentSchema = z.object({
  createdAt: z.iso.datetime({ offset: true }),
  rows: z.array(z.unknown()),
});
const keySchema = z.object({ key: z.string().max(40) });

/** Drops a byte-order mark. Without `fatal`, another encoding would silently lose its accents. */
function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BackupError({ kind: 'notUtf8' });
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError({
      kind: text.includes(`"${BACKUP_FORMAT}"`) ? 'damagedFile' : 'notBackup',
    });
  }
}

function parseDocument<Fields>(
  schema: z.ZodType<Fields>,
  document: unknown,
  failureKind: 'notBackup' | 'damagedFile',
): Fields {
  const result = schema.safeParse(document);
  if (!result.success) throw new BackupError({ kind: failureKind });
  return result.data;
}

function parseRow(value: unknown, rowNumber: number): EntityRow {
  const result = entityRowSchema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new BackupError({
    kind: 'damagedRow',
    rowNumber,
    key: keySchema.safeParse(value).data?.key,
    fieldPath: issue?.path.join('.') ?? '',
    issueMessage: issue?.message ?? '',
  });
}

function parseRows(values: readonly unknown[]): EntityRow[] {
  const rowIds = new Set<string>();
  return values.map((value, index) => {
    const rowNumber = index + 1;
    const row = parseRow(value, rowNumber);
    const rowId = formatRowId(row);
    if (rowIds.has(rowId)) throw new BackupError({ kind: 'duplicateRow', rowNumber, rowKey: row });
    rowIds.add(rowId);
    return row;
  });
}

/** Validates all of `file`. Rejects with a `BackupError` for the first problem in it. */
export async function readBackup(file: PickedFile): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new BackupError({ kind: 'tooLarge' });
  }
  const document = parseJson(decodeText(await file.readBytes()));
  parseDocument(formatSchema, document, 'notBackup');
  const { version } = parseDocument(versionSchema, document, 'damagedFile');
  if (version > BACKUP_VERSION) throw new BackupError({ kind: 'newerVersion' });
  const { createdAt, rows } = parseDocument(contentSchema, document, 'damagedFile');
  return { createdAt, rows: parseRows(rows) };
}
