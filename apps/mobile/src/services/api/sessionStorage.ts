import { tokenPairSchema } from '@kilowage/core';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { TokenStorage } from '../platform/types';

const storedSessionSchema = z.object({ userId: z.string(), tokens: tokenPairSchema });
export type StoredSession = z.infer<typeof storedSessionSchema>;

export interface SessionStorage {
  readSession(): Promise<StoredSession | null>;
  writeSession(session: StoredSession): Promise<void>;
  /** Does nothing after `clearSession`, so that a late refresh cannot undo a sign-out. */
  updateSession(session: StoredSession): Promise<void>;
  clearSession(): Promise<void>;
}

export function createSessionStorage(storage: TokenStorage): SessionStorage {
  const mutex = new Mutex();
  let isCleared = false;

  async function writeTokens(session: StoredSession): Promise<void> {
    await storage.writeTokens(JSON.stringify(session));
    isCleared = false;
  }

  return {
    async readSession() {
      const json = await mutex.runExclusive(() => storage.readTokens());
      return json === null ? null : storedSessionSchema.parse(JSON.parse(json));
    },
    writeSession: (session) => mutex.runExclusive(() => writeTokens(session)),
    updateSession: (session) =>
      mutex.runExclusive(async () => {
        if (!isCleared) await writeTokens(session);
      }),
    clearSession: () =>
      mutex.runExclusive(async () => {
        await storage.clearTokens();
        isCleared = true;
      }),
  };
}
