import { randomUUID } from 'node:crypto';
import {
  addDays,
  authResponseSchema,
  pullResponseSchema,
  pushResponseSchema,
} from '@kilowage/core';
import { startTestServer } from '@kilowage/dev/testServer';
import { create as createAxios } from 'axios';
import { beforeAll, describe, expect, test } from 'vitest';
import { createChange, createDayChange, CREDENTIALS, TODAY } from '../support/fixtures';
import { createFakeApi } from './createFakeApi';

const NEW_PASSWORD = 'hot stick 7200';

describe.each([
  { name: 'fake API', startApi: async () => createFakeApi() },
  { name: 'real server', startApi: () => startTestServer() },
])('$name', ({ startApi }) => {
  let http;

  beforeAll(async () => {
    const { baseUrl, adapter, stopServer } = await startApi();
    http = createAxios({ baseURL: baseUrl, adapter, validateStatus: () => true });
    return stopServer;
  }, 60_000);

  async function sendRequest(route, { accessToken, body, query } = {}) {
    const [method, url] = route.split(' ');
    const headers = accessToken && { Authorization: `Bearer ${accessToken}` };
    const { status, data } = await http.request({
      method,
      url,
      headers,
      data: body,
      params: query,
    });
    return { status, data };
  }

  async function expectStatus(request, expectedStatus, expectedCode?) {
    const { status, data } = await request;
    expect({ status, code: data.code }).toEqual({ status: expectedStatus, code: expectedCode });
    return data;
  }

  async function signUp() {
    const credentials = { ...CREDENTIALS, email: `${randomUUID()}@example.com` };
    const body = await expectStatus(sendRequest('POST /auth/signup', { body: credentials }), 201);
    return { ...authResponseSchema.parse(body), credentials };
  }

  const logIn = (body) => sendRequest('POST /auth/login', { body });
  const refreshSession = ({ accessToken, refreshToken }) =>
    sendRequest('POST /auth/refresh', { accessToken, body: { refreshToken } });

  async function pullPage({ accessToken }, since?) {
    const request = sendRequest('GET /sync', { accessToken, query: { since } });
    return pullResponseSchema.parse(await expectStatus(request, 200));
  }

  async function pushChanges({ accessToken }, changes) {
    const request = sendRequest('POST /sync', { accessToken, body: { changes } });
    return pushResponseSchema.parse(await expectStatus(request, 200)).results;
  }

  test('refuses a taken address, a short password and a common password', async () => {
    const { credentials } = await signUp();
    const sendSignup = (body) => sendRequest('POST /auth/signup', { body });
    await expectStatus(sendSignup(credentials), 409, 'email_taken');
    await expectStatus(sendSignup({ ...CREDENTIALS, password: 'short' }), 400, 'invalid_request');
    await expectStatus(
      sendSignup({ ...CREDENTIALS, password: 'password' }),
      400,
      'common_password',
    );
  });

  test('normalizes the address, and refuses an unknown one like a wrong password', async () => {
    const { credentials, user } = await signUp();
    const email = ` ${credentials.email.toUpperCase()} `;
    expect(await expectStatus(logIn({ ...credentials, email }), 200)).toMatchObject({ user });
    await expectStatus(logIn({ ...credentials, password: 'wrong' }), 401, 'invalid_credentials');
    await expectStatus(logIn(CREDENTIALS), 401, 'invalid_credentials');
  });

  test('accepts a refresh token until its successor is used, then revokes on reuse', async () => {
    const session = await signUp();
    await expectStatus(refreshSession(session), 200);
    const successor = await expectStatus(refreshSession(session), 200);
    const latestTokens = await expectStatus(refreshSession(successor), 200);
    await expectStatus(refreshSession(session), 401, 'invalid_token');
    await expectStatus(sendRequest('GET /sync', latestTokens), 401, 'invalid_token');
  });

  test('revokes both tokens at logout', async () => {
    const session = await signUp();
    const body = { refreshToken: session.refreshToken };
    await expectStatus(sendRequest('POST /auth/logout', { body }), 204);
    await expectStatus(sendRequest('GET /sync', session), 401, 'invalid_token');
    await expectStatus(refreshSession(session), 401, 'invalid_token');
  });

  test('revokes only the other sessions at a password change', async () => {
    const { accessToken, credentials } = await signUp();
    const otherSession = await expectStatus(logIn(credentials), 200);
    const body = { currentPassword: credentials.password, newPassword: NEW_PASSWORD };
    const changePassword = () => sendRequest('POST /auth/password', { accessToken, body });
    await expectStatus(changePassword(), 204);
    await expectStatus(changePassword(), 401, 'invalid_credentials');
    await expectStatus(sendRequest('GET /sync', { accessToken }), 200);
    await expectStatus(sendRequest('GET /sync', otherSession), 401, 'invalid_token');
  });

  test('accepts a recovery code once and revokes every session', async () => {
    const { accessToken, credentials } = await signUp();
    const { email, password } = credentials;
    const request = sendRequest('POST /auth/recovery-code', { accessToken, body: { password } });
    const body = { email, ...(await expectStatus(request, 200)), newPassword: NEW_PASSWORD };
    const resetPassword = () => sendRequest('POST /auth/password-reset', { body });
    await expectStatus(resetPassword(), 204);
    await expectStatus(resetPassword(), 401, 'invalid_recovery_code');
    await expectStatus(sendRequest('GET /sync', { accessToken }), 401, 'invalid_token');
    await expectStatus(logIn({ email, password: NEW_PASSWORD }), 200);
  });

  test('deletes an account idempotently and reports it to its tokens', async () => {
    const session = await signUp();
    await expectStatus(sendRequest('DELETE /account', session), 204);
    await expectStatus(sendRequest('DELETE /account', session), 204);
    await expectStatus(sendRequest('GET /sync', session), 401, 'account_deleted');
    await expectStatus(refreshSession(session), 401, 'account_deleted');
    await expectStatus(logIn(session.credentials), 401, 'invalid_credentials');
  });

  test('answers each change of a batch alone and in order', async () => {
    const session = await signUp();
    const winningChange = createDayChange({ note: 'a\0b\ud800' }, '2026-11-02T00:00:00.000Z');
    const tombstone = createChange({ entity: 'dayLog', key: '2026-01-01', data: null });
    const invalidChange = createDayChange({ regHours: 25 });
    const batch = [winningChange, invalidChange, createDayChange(), winningChange, tombstone];
    expect(await pushChanges(session, batch)).toMatchObject([
      { status: 'applied' },
      { status: 'rejected', error: { code: 'invalid_change' } },
      { status: 'stale', winningChange },
      { status: 'applied' },
      { status: 'applied' },
    ]);
    expect((await pullPage(session)).changes).toEqual([winningChange, tombstone]);
    expect((await pullPage(await signUp())).changes).toEqual([]);
  });

  test('refuses to replace a version stored after the cursor of the push', async () => {
    const session = await signUp();
    const [first, second] = [1, 2].map((timeMs) =>
      createDayChange({}, new Date(timeMs).toISOString()),
    );
    const pushSecond = ({ cursor }) =>
      sendRequest('POST /sync', { ...session, body: { changes: [second], cursor } });
    const outdatedPage = await pullPage(session);
    await pushChanges(session, [first]);
    await expectStatus(pushSecond(outdatedPage), 409, 'pull_required');
    const currentPage = await pullPage(session);
    expect(currentPage.changes).toEqual([first]);
    await expectStatus(pushSecond(currentPage), 200);
    expect((await pullPage(session)).changes).toEqual([second]);
  });

  test('limits a batch, and pages in storage order regardless of updatedAt', async () => {
    const session = await signUp();
    const changes = Array.from({ length: 501 }, (_, index) =>
      createDayChange({ date: addDays(TODAY, index) }, new Date(1000 - index).toISOString()),
    );
    const oversizedPush = sendRequest('POST /sync', { ...session, body: { changes } });
    await expectStatus(oversizedPush, 413, 'batch_too_large');
    await pushChanges(session, changes.slice(0, 300));
    await pushChanges(session, changes.slice(300));

    const firstPage = await pullPage(session);
    const { cursor, ...lastPage } = await pullPage(session, firstPage.cursor);
    expect(firstPage).toMatchObject({ changes: changes.slice(0, 500), hasMore: true });
    expect(lastPage).toMatchObject({ changes: changes.slice(500), hasMore: false });
    expect(await pullPage(session, cursor)).toMatchObject({ changes: [], cursor });
  });

  test('refuses a missing token, a malformed cursor and an unknown route', async () => {
    const request = { ...(await signUp()), query: { since: 'yesterday' } };
    await expectStatus(sendRequest('GET /sync'), 401, 'invalid_token');
    await expectStatus(sendRequest('GET /sync', request), 400, 'invalid_request');
    await expectStatus(sendRequest('GET /days'), 404, 'not_found');
  });
});
