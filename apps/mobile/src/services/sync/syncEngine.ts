import { ApiError, type ApiFailure } from '../api/apiError';
import type { PlatformServices, Unsubscribe } from '../platform/types';
import { calculateRetryDelayMs } from './backoff';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import type { SyncContext } from './syncContext';

export type SyncStatus = 'idle' | 'syncing' | 'offline' | 'error';

export interface SyncActivity {
  status: SyncStatus;
  /** Why the last run failed. It stays set during the next attempt, so that no banner flickers. */
  failure: ApiFailure | null;
  /** Changes transferred by the current run. */
  transferredCount: number;
}

export interface SyncEngineOptions extends Pick<SyncContext, 'api' | 'database'> {
  services: Pick<PlatformServices, 'clock' | 'connectivity' | 'lifecycle'>;
  /** Stops the engine. */
  signal: AbortSignal;
  onActivity(activity: Partial<SyncActivity>): void;
  /** Called after a pull and after a push, whether or not it completed. */
  onDatabaseChange(hasChangedRows: boolean): Promise<void>;
}

export interface SyncEngine {
  /** Resolves when a run that began after this call has ended. It never rejects. */
  requestSync(): Promise<void>;
  /** Like `requestSync`, but also when the platform reports no connection: that report can be stale. */
  forceSync(): Promise<void>;
}

const OFFLINE_ACTIVITY: Partial<SyncActivity> = {
  status: 'offline',
  failure: { kind: 'offline', isRetryable: true },
};

/** Syncs on connection, on foreground and on request, one run at a time. */
export function startSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { api, database, services, signal, onDatabaseChange } = options;
  let isConnected: boolean | undefined;
  let isRunRequested = false;
  let activeLoop: Promise<void> | null = null;
  let failureCount = 0;
  let lastFailure: ApiFailure | null = null;
  let cancelRetry: Unsubscribe | undefined;

  function reportActivity(activity: Partial<SyncActivity>): void {
    if (activity.failure !== undefined) lastFailure = activity.failure;
    options.onActivity(activity);
  }

  async function transferChanges(): Promise<void> {
    let transferredCount = 0;
    reportActivity({ status: 'syncing', transferredCount });
    for (const runPhase of [pullChanges, pushChanges]) {
      let changedRowCount = 0;
      const onProgress: SyncContext['onProgress'] = (progress) => {
        changedRowCount += progress.changedRowCount;
        transferredCount += progress.transferredCount;
        // A response disproves only an offline failure; any other can recur later in the run.
        const failure = lastFailure?.kind === 'offline' ? null : lastFailure;
        reportActivity({ transferredCount, failure });
      };
      try {
        await runPhase({ api, database, clock: services.clock, onProgress });
      } finally {
        if (!signal.aborted) await onDatabaseChange(changedRowCount > 0);
      }
    }
  }

  /** Another client wrote between the pull and the push. A second occurrence gets the backoff. */
  function repeatIfOutdated(error: unknown): Promise<void> {
    const isOutdated = error instanceof ApiError && error.failure.kind === 'outdated';
    return isOutdated ? transferChanges() : Promise.reject(error);
  }

  function handleFailure(error: unknown): void {
    if (signal.aborted) return;
    if (isConnected === false) return reportActivity(OFFLINE_ACTIVITY);
    const failure = error instanceof ApiError ? error.failure : null;
    reportActivity({ status: failure?.kind === 'offline' ? 'offline' : 'error', failure });
    if (failure?.isRetryable === false) return;
    failureCount += 1;
    const minDelayMs = failure?.kind === 'rateLimited' ? failure.retryAfterMs : 0;
    cancelRetry = services.clock.startTimer(
      () => void requestSync(),
      calculateRetryDelayMs(failureCount, minDelayMs),
    );
  }

  async function runOnce(): Promise<void> {
    cancelRetry?.();
    if (isConnected === false) return reportActivity(OFFLINE_ACTIVITY);
    await transferChanges()
      .catch(repeatIfOutdated)
      .then(() => {
        failureCount = 0;
        reportActivity(
          isConnected === false ? OFFLINE_ACTIVITY : { status: 'idle', failure: null },
        );
      }, handleFailure);
  }

  async function runLoop(): Promise<void> {
    do {
      isRunRequested = false;
      await runOnce();
    } while (isRunRequested && !signal.aborted);
    activeLoop = null;
  }

  function requestSync(): Promise<void> {
    if (signal.aborted) return Promise.resolve();
    isRunRequested = true;
    return (activeLoop ??= runLoop());
  }

  function forceSync(): Promise<void> {
    if (isConnected === false) isConnected = undefined;
    return requestSync();
  }

  if (signal.aborted) return { requestSync, forceSync };
  const subscriptions = [
    services.lifecycle.subscribeToForeground(() => void forceSync()),
    services.connectivity.subscribe((isNowConnected) => {
      if (isNowConnected === isConnected) return;
      isConnected = isNowConnected;
      if (isConnected) void requestSync();
      else reportActivity(OFFLINE_ACTIVITY);
    }),
  ];
  signal.addEventListener('abort', () => {
    cancelRetry?.();
    for (const unsubscribe of subscriptions) unsubscribe();
  });

  return { requestSync, forceSync };
}
