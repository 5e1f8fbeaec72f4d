import { describe, expect, it } from 'vitest';
import {
  createUser,
  expectError,
  generateEmail,
  NEW_PASSWORD,
  PASSWORD,
  runConcurrently,
  startSession,
  WRONG_PASSWORD,
} from './support/api';
import { startSuiteServer } from './support/servers';

const { baseUrl, anonymousClient } = await startSuiteServer();

function changePassword(session, currentPassword: string, newPassword = NEW_PASSWORD) {
  return session.postJson('/auth/password', { currentPassword, newPassword });
}

async function createRecoveryCode(session) {
  return (await session.postJson('/auth/recovery-code', { password: PASSWORD })).body.recoveryCode;
}

async function createRecoverableUser() {
  const session = await createUser(baseUrl);
  return { session, email: session.user.email, recoveryCode: await createRecoveryCode(session) };
}

function resetPassword(email: string, recoveryCode: string, newPassword = NEW_PASSWORD) {
  return anonymousClient.postJson('/auth/password-reset', { email, recoveryCode, newPassword });
}

describe('a password change', () => {
  it('replaces the password and ends only the other sessions of that user', async () => {
    const [session, otherUser] = await runConcurrently(2, () => createUser(baseUrl));
    const { email } = session.user;
    const otherSession = await startSession(baseUrl, email);

    expect((await changePassword(session, PASSWORD)).status).toBe(204);
    expectError(await otherSession.pullPage(), 401, 'invalid_token');
    expectError(await otherSession.postRefresh(otherSession.refreshToken), 401, 'invalid_token');
    expect((await session.pullPage()).status).toBe(200);
    expect((await otherUser.pullPage()).status).toBe(200);
    expectError(await anonymousClient.postLogin(email, PASSWORD), 401, 'invalid_credentials');
    expect((await anonymousClient.postLogin(email, NEW_PASSWORD)).status).toBe(200);
  });

  it('refuses a wrong current password and a common new one', async () => {
    const session = await createUser(baseUrl);
    expectError(await changePassword(session, WRONG_PASSWORD), 401, 'invalid_credentials');
    expectError(await changePassword(session, PASSWORD, 'password1'), 400, 'common_password');
    expect((await anonymousClient.postLogin(session.user.email, PASSWORD)).status).toBe(200);
  });
});

describe('a recovery code', () => {
  it('needs the password and has 128 bits in readable groups', async () => {
    const { session, recoveryCode } = await createRecoverableUser();
    expect(recoveryCode).toMatch(/^[0-9A-F]{4}(-[0-9A-F]{4}){7}$/);
    const response = await session.postJson('/auth/recovery-code', { password: WRONG_PASSWORD });
    expectError(response, 401, 'invalid_credentials');
  });

  it('resets the password once and ends every session', async () => {
    const { session, email, recoveryCode } = await createRecoverableUser();
    const responses = await runConcurrently(3, () => resetPassword(email, recoveryCode));
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 401, 401]);
    expectError(await session.pullPage(), 401, 'invalid_token');
    expectError(await anonymousClient.postLogin(email, PASSWORD), 401, 'invalid_credentials');
    expect((await anonymousClient.postLogin(email, NEW_PASSWORD)).status).toBe(200);
  });

  it.each(['', ' ', '\u2013'])(
    'is accepted in lower case with the separator "%s"',
    async (separator) => {
      const { email, recoveryCode } = await createRecoverableUser();
      const typedCode = recoveryCode.toLowerCase().replaceAll('-', separator);
      expect((await resetPassword(email, typedCode)).status).toBe(204);
    },
  );

  it('is refused for another account, for an unknown address, and once replaced', async () => {
    const { session, email, recoveryCode } = await createRecoverableUser();
    const otherEmail = (await createUser(baseUrl)).user.email;
    expectError(await resetPassword(otherEmail, recoveryCode), 401, 'invalid_recovery_code');
    expectError(await resetPassword(generateEmail(), recoveryCode), 401, 'invalid_recovery_code');
    await createRecoveryCode(session);
    expectError(await resetPassword(email, recoveryCode), 401, 'invalid_recovery_code');
  });

  it('is not consumed by a reset to a common password', async () => {
    const { email, recoveryCode } = await createRecoverableUser();
    expectError(await resetPassword(email, recoveryCode, 'password1'), 400, 'common_password');
    expect((await resetPassword(email, recoveryCode)).status).toBe(204);
  });

  it('unlocks an account that wrong passwords have locked', async () => {
    const { email, recoveryCode } = await createRecoverableUser();
    await runConcurrently(10, () => anonymousClient.postLogin(email, WRONG_PASSWORD));
    expect((await resetPassword(email, recoveryCode)).status).toBe(204);
    expect((await anonymousClient.postLogin(email, NEW_PASSWORD)).status).toBe(200);
  });

  it('is throttled after 10 wrong codes', async () => {
    const { email, recoveryCode } = await createRecoverableUser();
    await runConcurrently(10, (index) => resetPassword(email, `wrong-${index}`));
    expectError(await resetPassword(email, recoveryCode), 429, 'too_many_requests');
  });
});
