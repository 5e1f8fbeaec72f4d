import { tokenPairSchema } from '@kilowage/core';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { TokenStorage } from '../platform/types';

const storedSessionSchema = z.object({ userId: z.string(), tokens: tokenPairSchema });
export type StoredSession = z.infer<typeof storedSessionSchema>;

export interface SessionStorage {
  readSession(): Promise<StoredSession | null>;
  writeSession(session: StoredSession): Promise<void>;
  clearSession(): Promise<void>;
}

export function createSessionStorage(storage: TokenStorage): SessionStorage {
  // A refresh in progress must not write its tokens after a sign-out has cleared them.
  const mutex = new Mutex();
  return {
    async readSession() {
      const json = await mutex.runExclusive(() => storage.readTokens());
      return json === null ? null : storedSessionSchema.parse(JSON.parse(json));
    },
    writeSession: (session) =>
      mutex.runExclusive(() => storage.writeTokens(JSON.stringify(session))),
    clearSession: () => mutex.runExclusive(() => storage.clearTokens()),
  };
}
