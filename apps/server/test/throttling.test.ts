import { describe, expect, it } from 'vitest';
import {
  createClient,
  createUser,
  expectError,
  generateEmail,
  NEW_PASSWORD,
  PASSWORD,
  runConcurrently,
  WRONG_PASSWORD,
} from './support/api';
import { MINUTE_MS, shiftClock, startScopedServer, startSuiteServer } from './support/servers';

const { baseUrl, databaseUrl, anonymousClient } = await startSuiteServer();

function expectThrottled(response, windowSeconds: number) {
  expectError(response, 429, 'too_many_requests');
  const retryAfterSeconds = Number(response.headers.get('Retry-After'));
  expect(retryAfterSeconds).toBeGreaterThanOrEqual(1);
  expect(retryAfterSeconds).toBeLessThanOrEqual(windowSeconds);
}

function postForwardedLogin(serverUrl: string, forwardedFor: string) {
  const client = createClient(serverUrl, undefined, { 'X-Forwarded-For': forwardedFor });
  return client.postLogin(generateEmail(), PASSWORD);
}

describe('per account', () => {
  it('allows 10 wrong passwords in 15 minutes, also when sent at once to two instances', async () => {
    const secondServer = await startScopedServer({ databaseUrl });
    const clients = [anonymousClient, createClient(secondServer.baseUrl)];
    const [{ user }, otherUser] = await runConcurrently(2, () => createUser(baseUrl));

    const responses = await runConcurrently(24, (index) =>
      clients[index % 2].postLogin(user.email, WRONG_PASSWORD),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([
      ...Array(10).fill(401),
      ...Array(14).fill(429),
    ]);
    expectThrottled(await anonymousClient.postLogin(user.email.toUpperCase(), PASSWORD), 900);
    expect((await anonymousClient.postLogin(otherUser.user.email, PASSWORD)).status).toBe(200);
    shiftClock(15 * MINUTE_MS);
    expect((await anonymousClient.postLogin(user.email, PASSWORD)).status).toBe(200);
  });

  it('counts wrong passwords from every route, and no correct one', async () => {
    const session = await createUser(baseUrl);
    const { email } = session.user;
    await runConcurrently(5, () =>
      session.postJson('/auth/recovery-code', { password: WRONG_PASSWORD }),
    );
    await runConcurrently(4, () =>
      session.postJson('/auth/password', {
        currentPassword: WRONG_PASSWORD,
        newPassword: NEW_PASSWORD,
      }),
    );
    expect((await anonymousClient.postLogin(email, PASSWORD)).status).toBe(200);
    expectError(await anonymousClient.postLogin(email, WRONG_PASSWORD), 401, 'invalid_credentials');
    expectThrottled(await anonymousClient.postLogin(email, PASSWORD), 900);
    expect((await session.pullPage()).status).toBe(200);
  });

  it('throttles an unknown address like a known one', async () => {
    const email = generateEmail();
    await runConcurrently(10, () => anonymousClient.postLogin(email, PASSWORD));
    expectThrottled(await anonymousClient.postLogin(email, PASSWORD), 900);
  });
});

describe('per IP address', () => {
  it('limits attempts across instances and ignores an untrusted X-Forwarded-For', async () => {
    const config = { maxAuthAttemptsPerIp: 2 };
    const firstServer = await startScopedServer({ config });
    const secondServer = await startScopedServer({ config, databaseUrl: firstServer.databaseUrl });
    expect((await postForwardedLogin(firstServer.baseUrl, '192.0.2.1')).status).toBe(401);
    expect((await postForwardedLogin(firstServer.baseUrl, '192.0.2.2')).status).toBe(401);
    expectThrottled(await postForwardedLogin(secondServer.baseUrl, '192.0.2.3'), 900);
  });

  it('takes the client address that a trusted proxy appends', async () => {
    const config = { maxAuthAttemptsPerIp: 1, trustedProxies: ['127.0.0.1'] };
    const server = await startScopedServer({ config, databaseUrl });
    expect((await postForwardedLogin(server.baseUrl, '192.0.2.1')).status).toBe(401);
    expect((await postForwardedLogin(server.baseUrl, '192.0.2.2')).status).toBe(401);
    expectThrottled(await postForwardedLogin(server.baseUrl, '192.0.2.9, 192.0.2.1'), 900);
  });

  it('limits the request rate, except for the health check', async () => {
    const server = await startScopedServer({ config: { maxRequestsPerIp: 2 }, databaseUrl });
    const session = await createUser(server.baseUrl);
    expect((await session.pullPage()).status).toBe(200);
    expectThrottled(await session.pullPage(), 60);
    expect((await session.getJson('/health')).status).toBe(200);
  });
});
