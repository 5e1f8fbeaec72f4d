import { randomUUID } from 'node:crypto';
import type { AuthResponse, Change, Credentials, EntityRow } from '@kilowage/core';
import { createAccount } from '@kilowage/dev/demoData';

export type TestAccount = Credentials & AuthResponse;
export type SeedRow = EntityRow | Change;

/** A row that is already a change keeps its version. */
export function createChange(row: SeedRow): Change {
  return { updatedAt: new Date().toISOString(), changeId: randomUUID(), deleted: false, ...row };
}

export function generateCredentials(): Credentials {
  return { email: `worker-${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
}

export async function createTestAccount(
  apiUrl: string,
  rows: SeedRow[] = [],
): Promise<TestAccount> {
  const credentials = generateCredentials();
  return { ...credentials, ...(await createAccount(apiUrl, credentials, rows.map(createChange))) };
}

/** Calls the API in the sign-in session that created `account`, as another phone would. */
export async function postAsAccount(url: string, account: TestAccount, body: object) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { Authorization: `Bearer ${account.accessToken}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}`);
}
