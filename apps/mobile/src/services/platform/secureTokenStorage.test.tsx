import nativeModule from 'expo-secure-store/build/ExpoSecureStore';
import { secureTokenStorage } from './secureTokenStorage';

// jest-expo mocks only the native module, so the library's key and value validation still runs.
beforeEach(() => {
  const keychain = new Map();
  nativeModule.getValueWithKeyAsync.mockImplementation(async (key) => keychain.get(key) ?? null);
  nativeModule.setValueWithKeyAsync.mockImplementation(async (value, key) =>
    keychain.set(key, value),
  );
  nativeModule.deleteValueWithKeyAsync.mockImplementation(async (key) => keychain.delete(key));
});

test('reads the most recently written tokens until they are cleared', async () => {
  expect(await secureTokenStorage.readTokens()).toBeNull();

  await secureTokenStorage.writeTokens('first');
  await secureTokenStorage.writeTokens('second');
  expect(await secureTokenStorage.readTokens()).toBe('second');

  await secureTokenStorage.clearTokens();
  expect(await secureTokenStorage.readTokens()).toBeNull();
});

test('excludes the tokens from migration to another device', async () => {
  await secureTokenStorage.writeTokens('tokens');

  // SecureStoreAccessible.afterFirstUnlockThisDeviceOnly has the raw value 1.
  expect(nativeModule.setValueWithKeyAsync).toHaveBeenLastCalledWith('tokens', expect.any(String), {
    keychainAccessible: 1,
  });
});

test.each([
  ['readTokens', 'getValueWithKeyAsync'],
  ['writeTokens', 'setValueWithKeyAsync'],
  ['clearTokens', 'deleteValueWithKeyAsync'],
])('%s rejects when %s fails', async (methodName, nativeMethodName) => {
  const error = new Error('User interaction is not allowed.');
  nativeModule[nativeMethodName].mockRejectedValueOnce(error);

  await expect(secureTokenStorage[methodName]('tokens')).rejects.toBe(error);
});
