import type { AuthResponse, CalendarDate, Change, Credentials } from '@kilowage/core';
import {
  ApiRequestError,
  createAccount,
  pushChanges,
  revokeSession,
  startSession,
} from './accountApi';
import { generateDemoChanges } from './generateChanges';

const DEMO_PASSWORD = 'bucket-truck-47';

export const DEMO_LOGIN: Credentials = { email: 'demo@example.com', password: DEMO_PASSWORD };
export const EMPTY_LOGIN: Credentials = { email: 'empty@example.com', password: DEMO_PASSWORD };

export interface SeededAccount extends Credentials {
  description: string;
  /** True when `password` no longer signs in; the account is then left as it is. */
  isLoginRefused: boolean;
}

function hasErrorCode(error: unknown, codes: string[]): boolean {
  return error instanceof ApiRequestError && codes.includes(error.code);
}

async function openAccount(baseUrl: string, login: Credentials): Promise<AuthResponse | undefined> {
  try {
    return await createAccount(baseUrl, login);
  } catch (error) {
    if (!hasErrorCode(error, ['email_taken'])) throw error;
  }
  try {
    return await startSession(baseUrl, login);
  } catch (error) {
    if (!hasErrorCode(error, ['invalid_credentials', 'too_many_requests'])) throw error;
    return undefined;
  }
}

async function seedAccount(
  baseUrl: string,
  login: Credentials,
  description: string,
  changes: Change[],
): Promise<SeededAccount> {
  const session = await openAccount(baseUrl, login);
  if (session) {
    await pushChanges(baseUrl, session.accessToken, changes);
    await revokeSession(baseUrl, session.refreshToken);
  }
  return { ...login, description, isLoginRefused: !session };
}

/** Creates the two accounts if they are missing, and adds the demo rows that are missing. */
export function seedDemoAccounts(baseUrl: string, today: CalendarDate): Promise<SeededAccount[]> {
  return Promise.all([
    seedAccount(baseUrl, DEMO_LOGIN, '18 months of line work', generateDemoChanges(today)),
    seedAccount(baseUrl, EMPTY_LOGIN, 'no data', []),
  ]);
}
