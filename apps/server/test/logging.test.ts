import { queryDatabase } from '@kilowage/dev/database';
import { expect, it } from 'vitest';
import { createUser, expectError, NEW_PASSWORD, PASSWORD, WRONG_PASSWORD } from './support/api';
import { createDayChange, createDayData } from './support/changes';
import { createScopedDatabase, startScopedProcess } from './support/servers';

/** Makes each write fail with an error whose message and detail quote the whole row. */
const FAILING_TRIGGERS = `
  create function quote_row() returns trigger language plpgsql as
    $$ begin raise exception E'refused\\n    at %', new using detail = new::text; end $$;
  create trigger quote_row before insert on sync_rows for each row execute function quote_row();
  create trigger quote_row before insert or update on users for each row execute function quote_row()`;

it('logs JSON lines without secrets, addresses or pay data, also when queries fail', async () => {
  const databaseUrl = await createScopedDatabase();
  const server = await startScopedProcess(databaseUrl);
  const session = await createUser(server.baseUrl);
  const { email } = session.user;
  const note = 'Six spans of primary down';
  const { recoveryCode } = (await session.postJson('/auth/recovery-code', { password: PASSWORD }))
    .body;
  await session.postRefresh(session.refreshToken);
  await session.postLogin(email, WRONG_PASSWORD);
  await session.postText('/auth/login', `{"email":"${email}","password":${PASSWORD}}`);
  for (const path of [`/sync?since=${email}`, `/${email}`, `/%zz${email}`])
    await session.getJson(path);

  await queryDatabase(databaseUrl, FAILING_TRIGGERS);
  const failures = [
    await session.pushChanges([createDayChange({ data: createDayData({ note }) })]),
    await session.postJson('/auth/signup', { email, password: PASSWORD }),
    await session.postJson('/auth/password-reset', {
      email,
      recoveryCode,
      newPassword: NEW_PASSWORD,
    }),
  ];
  for (const response of failures) expectError(response, 500, 'internal_error');
  await server.stopServer();

  const output = server.getOutput();
  const secrets = [
    PASSWORD,
    NEW_PASSWORD,
    WRONG_PASSWORD,
    session.accessToken,
    session.refreshToken,
    recoveryCode,
  ];
  for (const sensitiveText of [...secrets, '$argon2id', '@example.com', '80.7625', note]) {
    expect(output + JSON.stringify(failures)).not.toContain(sensitiveText);
  }
  const entries = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(entries.map(({ req }) => req?.route)).toContain('/auth/login');
  const errors = entries.filter(({ msg }) => msg === 'request failed').map(({ err }) => err);
  expect(errors).toMatchObject(
    failures.map(() => ({ stack: expect.stringContaining('main.js'), cause: { code: 'P0001' } })),
  );
});
