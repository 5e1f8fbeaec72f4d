import { queryDatabase } from '@kilowage/dev/database';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import {
  createClient,
  createUser,
  expectError,
  runConcurrently,
  startSession,
} from './support/api';
import { DAY_MS, MINUTE_MS, shiftClock, startSuiteServer } from './support/servers';

const { baseUrl, databaseUrl, anonymousClient } = await startSuiteServer();

async function rotateToken(refreshToken: string) {
  const { status, body } = await anonymousClient.postRefresh(refreshToken);
  expect(status).toBe(200);
  expect(body.refreshToken).not.toBe(refreshToken);
  return { ...body, ...createClient(baseUrl, body.accessToken) };
}

describe('an access token', () => {
  it('lasts 15 minutes', async () => {
    const session = await createUser(baseUrl);
    shiftClock(decodeJwt(session.accessToken).iat * 1000 + 15 * MINUTE_MS - 1000 - Date.now());
    expect((await session.pullPage()).status).toBe(200);
    shiftClock(1000);
    expectError(await session.pullPage(), 401, 'invalid_token');
    expect((await (await rotateToken(session.refreshToken)).pullPage()).status).toBe(200);
  });

  it('is refused when missing, unsigned or signed with another key', async () => {
    const { accessToken, refreshToken } = await createUser(baseUrl);
    const claims = decodeJwt(accessToken);
    const forgedToken = await new SignJWT(claims)
      .setProtectedHeader({ alg: 'HS256' })
      .sign(new Uint8Array(32));
    for (const token of [undefined, refreshToken, forgedToken, new UnsecuredJWT(claims).encode()]) {
      const client = createClient(baseUrl, token);
      expectError(await client.pullPage(), 401, 'invalid_token');
      expectError(await client.deleteAccount(), 401, 'invalid_token');
      for (const path of ['/sync', '/auth/password', '/auth/recovery-code']) {
        expectError(await client.postJson(path, {}), 401, 'invalid_token');
      }
    }
  });
});

describe('a refresh token', () => {
  it('is refused when missing or unknown', async () => {
    expectError(await anonymousClient.postJson('/auth/refresh', {}), 401, 'invalid_token');
    expectError(await anonymousClient.postRefresh('unknown'), 401, 'invalid_token');
  });

  it.each([0, 2])('stays valid until a successor is used (response %i arrives)', async (index) => {
    const { refreshToken } = await createUser(baseUrl);
    const successors = await runConcurrently(3, () => rotateToken(refreshToken));
    const latest = await rotateToken(successors[index].refreshToken);
    expect((await latest.pullPage()).status).toBe(200);
  });

  it.each(['predecessor', 'sibling'])(
    'revokes its session when it is the %s of a used token',
    async (relation) => {
      const predecessor = await createUser(baseUrl);
      const otherSession = await startSession(baseUrl, predecessor.user.email);
      const sibling = await rotateToken(predecessor.refreshToken);
      const successor = await rotateToken(predecessor.refreshToken);
      const latest = await rotateToken(successor.refreshToken);

      const reusedToken = { predecessor, sibling }[relation].refreshToken;
      expectError(await anonymousClient.postRefresh(reusedToken), 401, 'invalid_token');
      expectError(await anonymousClient.postRefresh(latest.refreshToken), 401, 'invalid_token');
      expectError(await latest.pullPage(), 401, 'invalid_token');
      expect((await otherSession.pullPage()).status).toBe(200);
    },
  );

  it('expires after 180 idle days, and the next sign-in deletes its session', async () => {
    const { user, refreshToken } = await createUser(baseUrl);
    shiftClock(179 * DAY_MS);
    const second = await rotateToken(refreshToken);
    shiftClock(179 * DAY_MS);
    const third = await rotateToken(second.refreshToken);
    shiftClock(180 * DAY_MS);
    expectError(await anonymousClient.postRefresh(third.refreshToken), 401, 'invalid_token');

    await startSession(baseUrl, user.email);
    expect(
      await queryDatabase(databaseUrl, 'select 1 from sessions where user_id = $1', [user.id]),
    ).toHaveLength(1);
  });
});

it('ends one session at sign-out, access token included', async () => {
  const session = await createUser(baseUrl);
  const otherSession = await startSession(baseUrl, session.user.email);
  const { refreshToken } = session;
  expect((await session.pullPage()).status).toBe(200);

  expect((await session.postJson('/auth/logout', { refreshToken })).status).toBe(204);
  expect((await session.postJson('/auth/logout', { refreshToken })).status).toBe(204);
  expectError(await session.pullPage(), 401, 'invalid_token');
  expectError(await session.pushChanges([]), 401, 'invalid_token');
  expectError(await session.deleteAccount(), 401, 'invalid_token');
  expectError(await session.postRefresh(refreshToken), 401, 'invalid_token');
  expect((await otherSession.pullPage()).status).toBe(200);
});
