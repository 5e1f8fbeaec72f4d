import { authResponseSchema } from '@kilowage/core';
import { queryDatabase } from '@kilowage/dev/database';
import { expect, it } from 'vitest';
import {
  createUser,
  expectError,
  generateEmail,
  PASSWORD,
  runConcurrently,
  startSession,
  WRONG_PASSWORD,
} from './support/api';
import { dumpTables } from './support/database';
import { startSuiteServer } from './support/servers';

const { baseUrl, databaseUrl, anonymousClient } = await startSuiteServer();

function postSignup(password: string, email = generateEmail()) {
  return anonymousClient.postJson('/auth/signup', { email, password });
}

it('trims addresses and compares them without case', async () => {
  const { body } = await postSignup(PASSWORD, '  Crew.Lead@Example.com ');
  expect(authResponseSchema.parse(body).user.email).toBe('crew.lead@example.com');
  expect((await startSession(baseUrl, 'CREW.LEAD@example.com ')).user).toEqual(body.user);
  expectError(await postSignup(PASSWORD, 'crew.lead@EXAMPLE.com'), 409, 'email_taken');
});

it('creates one account from concurrent sign-ups with one address', async () => {
  const email = generateEmail();
  const responses = await runConcurrently(4, () => postSignup(PASSWORD, email));
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
});

it('hashes passwords with Argon2id and stores no secret in plain text', async () => {
  const session = await createUser(baseUrl);
  const { recoveryCode } = (await session.postJson('/auth/recovery-code', { password: PASSWORD }))
    .body;
  const [user] = await queryDatabase(databaseUrl, 'select * from users where id = $1', [
    session.user.id,
  ]);
  expect(user.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  const dump = JSON.stringify(await dumpTables(databaseUrl)).toLowerCase();
  for (const secret of [
    PASSWORD,
    session.refreshToken,
    recoveryCode,
    recoveryCode.replaceAll('-', ''),
  ]) {
    expect(dump).not.toContain(secret.toLowerCase());
  }
});

it.each([
  ['8 lower-case letters', 'wqzkplmv'],
  ['128 characters', 'x'.repeat(128)],
  ['spaces, a NUL and a lone surrogate', ' pole \u0000 top \ud83d '],
])('accepts a password of %s', async (_description, password) => {
  const { user } = (await postSignup(password)).body;
  expect((await startSession(baseUrl, user.email, password)).user).toEqual(user);
});

it('accepts either Unicode encoding of an accented password', async () => {
  const { user } = (await postSignup('monta\u00f1a alta')).body;
  expect((await startSession(baseUrl, user.email, 'montan\u0303a alta')).user).toEqual(user);
});

it.each([7, 129])('refuses a password of %i characters', async (length) => {
  expectError(await postSignup('q'.padEnd(length, 'z')), 400, 'invalid_request');
});

it.each(['password', 'Password123', 'qwertyuiop', '00000000', '987654321', '12341234', 'abcdefgh'])(
  'refuses the common password %s',
  async (password) => expectError(await postSignup(password), 400, 'common_password'),
);

it('answers a wrong password and an unknown address identically', async () => {
  const { user } = await createUser(baseUrl);
  const wrongPassword = await anonymousClient.postLogin(user.email, WRONG_PASSWORD);
  const unknownAddress = await anonymousClient.postLogin(generateEmail(), PASSWORD);
  expectError(wrongPassword, 401, 'invalid_credentials');
  expect(unknownAddress).toMatchObject({ status: 401, body: wrongPassword.body });
});
