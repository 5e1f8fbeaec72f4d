import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from './types';

const STORAGE_KEY = 'kilowage.tokens';

// A refresh can finish after the screen locks, and a refresh token that a backup copied to a second
// device would be treated as reused and revoke the sign-in session.
const STORAGE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureTokenStorage: TokenStorage = {
  readTokens: () => SecureStore.getItemAsync(STORAGE_KEY, STORAGE_OPTIONS),
  writeTokens: (serializedTokens) =>
    SecureStore.setItemAsync(STORAGE_KEY, serializedTokens, STORAGE_OPTIONS),
  clearTokens: () => SecureStore.deleteItemAsync(STORAGE_KEY, STORAGE_OPTIONS),
};
