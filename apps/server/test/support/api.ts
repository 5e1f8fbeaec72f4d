import { randomUUID } from 'node:crypto';
import type { AuthResponse } from '@kilowage/core';
import { expect } from 'vitest';

export const PASSWORD = 'hot-stick-and-hooks';
export const NEW_PASSWORD = 'rubber-gloves-class-2';
export const WRONG_PASSWORD = 'not-the-password';

export async function sendRequest(url: string, init?: RequestInit) {
  const response = await fetch(url, init);
  const text = await response.text();
  return {
    status: response.status,
    headers: response.headers,
    body: text ? JSON.parse(text) : undefined,
  };
}

type ApiResponse = Awaited<ReturnType<typeof sendRequest>>;

export function createClient(baseUrl: string, accessToken?: string, extraHeaders = {}) {
  const headers = {
    ...extraHeaders,
    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
  };
  const postText = (path: string, body: string) =>
    sendRequest(baseUrl + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body,
    });
  const postJson = (path: string, body: unknown) => postText(path, JSON.stringify(body));
  const getJson = (path: string) => sendRequest(baseUrl + path, { headers });
  const pullPage = (since?: string) => getJson(since ? `/sync?since=${since}` : '/sync');

  async function pullAllPages(since?: string) {
    const changes = [];
    let page = { cursor: since, hasMore: true };
    while (page.hasMore) {
      const { status, body } = await pullPage(page.cursor);
      expect(status).toBe(200);
      changes.push(...body.changes);
      page = body;
    }
    return { changes, cursor: page.cursor };
  }

  return {
    getJson,
    postText,
    postJson,
    pullPage,
    pullAllPages,
    pushChanges: (changes: unknown[]) => postJson('/sync', { changes }),
    postLogin: (email: string, password: string) => postJson('/auth/login', { email, password }),
    postRefresh: (refreshToken: string) => postJson('/auth/refresh', { refreshToken }),
    deleteAccount: () => sendRequest(`${baseUrl}/account`, { method: 'DELETE', headers }),
  };
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

function toSession(baseUrl: string, { status, body }: ApiResponse, expectedStatus: number) {
  expect(status).toBe(expectedStatus);
  return { ...(body as AuthResponse), ...createClient(baseUrl, body.accessToken) };
}

export async function createUser(baseUrl: string, email = generateEmail()) {
  const response = await createClient(baseUrl).postJson('/auth/signup', {
    email,
    password: PASSWORD,
  });
  return toSession(baseUrl, response, 201);
}

export async function startSession(baseUrl: string, email: string, password = PASSWORD) {
  return toSession(baseUrl, await createClient(baseUrl).postLogin(email, password), 200);
}

export function expectError({ status, body }: ApiResponse, expectedStatus: number, code: string) {
  expect({ status, body }).toEqual({
    status: expectedStatus,
    body: { code, message: expect.any(String) },
  });
}

export function listResultStatuses({ body }: ApiResponse) {
  return body.results.map(({ status }) => status);
}

export function runConcurrently<Result>(
  count: number,
  operation: (index: number) => Promise<Result>,
) {
  return Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
}
