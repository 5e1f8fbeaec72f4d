import type { RowKey } from '../database/rowCodec';

/** `rowNumber` is the 1-based position in the backup's `rows`. */
export type BackupFailure =
  | { kind: 'tooLarge' | 'notUtf8' | 'notBackup' | 'newerVersion' | 'damagedFile' }
  | { kind: 'damagedRow'; rowNumber: number; key?: string; fieldPath: string; issueMessage: string }
  | { kind: 'duplicateRow'; rowNumber: number; rowKey: RowKey };

export class BackupError extends Error {
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure) {
    super(`Backup file rejected: ${failure.kind}`);
    this.failure = failure;
  }
}
