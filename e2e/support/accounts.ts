import { randomUUID } from 'node:crypto';
import type { AuthResponse, Change, Credentials, EntityRow } from '@kilowage/core';
import { createAccount } from '@kilowage/dev/demoData';

export type TestAccount = Credentials & AuthResponse;
export type SeedRow = EntityRow | Change;

/** A row that is already a change keeps its version. */
function createChange(row: SeedRow): Change {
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
