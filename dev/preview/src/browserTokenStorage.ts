import type { TokenStorage } from '@kilowage/mobile/src/services/platform/types';

const STORAGE_KEY = 'kilowage.tokens';

export const browserTokenStorage: TokenStorage = {
  readTokens: async () => localStorage.getItem(STORAGE_KEY),
  writeTokens: async (serializedTokens) => localStorage.setItem(STORAGE_KEY, serializedTokens),
  clearTokens: async () => localStorage.removeItem(STORAGE_KEY),
};
