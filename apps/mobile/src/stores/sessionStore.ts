import type { AuthResponse, Credentials, PasswordResetRequest } from '@kilowage/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createAccountApi } from '../services/api/accountApi';
import type { SessionEndReason } from '../services/api/authenticatedClient';
import { createPublicApi } from '../services/api/publicApi';
import { createSessionStorage, type StoredSession } from '../services/api/sessionStorage';
import { finishPendingWipes, wipeAccount } from '../services/database/accountWipe';
import type { Database } from '../services/database/database';
import { createUserDatabase } from '../services/database/userDatabase';
import type { PlatformServices } from '../services/platform/types';
import { openAccount, type Account } from './account';

export interface SignOutNotice {
  reason: SessionEndReason | 'storageFailure' | 'passwordReset';
  email?: string;
}

export interface SessionState {
  account: Account | null;
  /** Why Sign in is showing, when the worker did not sign out. */
  signOutNotice: SignOutNotice | null;
  /** Resumes the stored sign-in session without using the network. */
  restoreSession(): Promise<void>;
  signUp(credentials: Credentials): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  resetPassword(request: PasswordResetRequest): Promise<void>;
  /** Pushes first. Local rows and changes that remain unsynced stay on the phone for their user. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Stops syncing and aborts open requests. The stored session is kept. */
  closeAccount(): void;
}

export function createSessionStore(
  services: PlatformServices,
  database: Database,
): StoreApi<SessionState> {
  const publicApi = createPublicApi(services.http);
  const sessionStorage = createSessionStorage(services.tokenStorage);
  let sessionController = new AbortController();
  /** Set once the current sign-in session has begun to end. */
  let endReason: SessionEndReason | 'signedOut' | undefined;

  return createStore<SessionState>((set, get) => {
    async function endSession(userId: string, reason: SessionEndReason): Promise<void> {
      const email = reason === 'expired' ? get().account?.email : undefined;
      const isOwnRevocation = reason === 'expired' && endReason === 'signedOut';
      endReason = reason;
      sessionController.abort();
      try {
        if (reason === 'accountDeleted') {
          await wipeAccount(database, userId);
          services.files.deleteTemporaryFile?.();
        }
        await sessionStorage.clearSession();
      } catch {
        // The server refuses the remaining tokens, so the next start ends this session again.
      }
      set({ account: null, signOutNotice: isOwnRevocation ? null : { reason, email } });
    }

    async function openSession({ userId, tokens: initialTokens }: StoredSession): Promise<void> {
      sessionController.abort();
      sessionController = new AbortController();
      endReason = undefined;
      const { signal } = sessionController;
      let tokens = initialTokens;
      const api = createAccountApi(services.http, {
        signal,
        getTokens: () => tokens,
        // A refresh token is used only once stored: its predecessor is valid until then.
        async saveTokens(refreshedTokens) {
          if (signal.aborted) return;
          tokens = await sessionStorage.updateSession({ userId, tokens: refreshedTokens }).then(
            () => refreshedTokens,
            () => ({ ...tokens, accessToken: refreshedTokens.accessToken }),
          );
        },
        onSessionEnd(reason) {
          if (!signal.aborted) void endSession(userId, reason);
        },
      });
      const userDatabase = createUserDatabase(database, userId);
      const account = await openAccount({ userId, services, api, signal, database: userDatabase });
      if (signal.aborted) return;
      // The iOS keychain survives a reinstall, but the database does not.
      // If clearing fails, the next start repeats it.
      if (!account) await sessionStorage.clearSession().catch(() => undefined);
      set({ account, signOutNotice: null });
    }

    async function startSession({
      user,
      accessToken,
      refreshToken,
      serverTime,
    }: AuthResponse): Promise<void> {
      const serverOffsetMs = Date.parse(serverTime) - services.clock.getTime();
      // The server may have been restored from a backup, so everything is exchanged again.
      await createUserDatabase(database, user.id).write(async ({ account, queue }) => {
        await account.resetAccount(user.email, serverOffsetMs);
        await queue.enqueueAllRows();
        await queue.clearRejections();
      });
      const session = { userId: user.id, tokens: { accessToken, refreshToken } };
      await sessionStorage.writeSession(session);
      await openSession(session);
    }

    return {
      account: null,
      signOutNotice: null,

      async restoreSession() {
        await finishPendingWipes(database);
        const session = await sessionStorage.readSession().catch(() => {
          set({ signOutNotice: { reason: 'storageFailure' } });
        });
        if (session) await openSession(session);
      },

      signUp: async (credentials) => startSession(await publicApi.signUp(credentials)),
      signIn: async (credentials) => startSession(await publicApi.logIn(credentials)),

      async resetPassword(request) {
        await publicApi.resetPassword(request);
        set({ signOutNotice: { reason: 'passwordReset', email: request.email } });
      },

      async signOut() {
        const { account } = get();
        if (!account) return;
        const { syncStore } = account;
        if (syncStore.getState().pendingCount > 0) await account.syncNow();
        if (get().account !== account) return;
        await sessionStorage.clearSession();
        endReason = 'signedOut';
        if (syncStore.getState().status !== 'offline') {
          // Revocation is best effort: a worker can sign out without a connection.
          await account.api.logOut().catch(() => undefined);
        }
        if (get().account !== account) return;
        sessionController.abort();
        set({ account: null, signOutNotice: null });
      },

      async deleteAccount() {
        const { account } = get();
        if (!account) return;
        try {
          await account.api.deleteAccount();
        } catch (error) {
          // A concurrent sync that receives account_deleted aborts this request.
          if (endReason === 'accountDeleted') return;
          throw error;
        }
        await endSession(account.userId, 'accountDeleted');
      },

      closeAccount: () => sessionController.abort(),
    };
  });
}
