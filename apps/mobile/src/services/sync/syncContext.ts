import type { AccountApi } from '../api/accountApi';
import type { UserDatabase } from '../database/userDatabase';
import type { Clock } from '../platform/types';

export interface BatchProgress {
  /** Changes downloaded or uploaded in this batch. */
  transferredCount: number;
  /** Local rows whose content this batch replaced. */
  changedRowCount: number;
}

export interface SyncContext {
  api: Pick<AccountApi, 'pullChanges' | 'pushChanges'>;
  database: UserDatabase;
  clock: Clock;
  /** Called after each batch commits. */
  onProgress(progress: BatchProgress): void;
}
