const LOCK_NAME = 'kilowage.database';

/** Resolves to whether the lock was granted. A granted lock is held until the tab closes. */
function requestLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, options, (lock) => {
        resolve(lock !== null);
        return lock && new Promise<never>(() => {});
      })
      .catch(reject);
  });
}

/** Only one tab can open the database. Any other tab shows a notice while it waits for the lock. */
export async function acquireTabLock(): Promise<void> {
  if (await requestLock({ ifAvailable: true })) return;
  const notice = document.getElementById('tab-notice');
  notice?.removeAttribute('hidden');
  await requestLock({});
  notice?.remove();
}
