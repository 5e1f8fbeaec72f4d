import { toCalendarDate, type EntityRow } from '@kilowage/core';
import type { TextFile } from '../platform/types';

export const BACKUP_FORMAT = 'kilowage-backup';
/** A new entity needs a new version. A new optional field does not. */
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 50;

export interface Backup {
  createdAt: string;
  rows: EntityRow[];
}

export function createBackupFile(rows: EntityRow[], timeMs: number): TextFile {
  const backup: Backup = { createdAt: new Date(timeMs).toISOString(), rows };
  return {
    fileName: `${BACKUP_FORMAT}-${toCalendarDate(timeMs)}.json`,
    mimeType: 'application/json',
    content: JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup }, null, 2),
  };
}
