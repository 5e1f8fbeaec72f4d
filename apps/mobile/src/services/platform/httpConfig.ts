import type { HttpConfig } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

export function readHttpConfig(): HttpConfig {
  const baseUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!baseUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled.');
  return { baseUrl, timeoutMs: REQUEST_TIMEOUT_MS };
}
