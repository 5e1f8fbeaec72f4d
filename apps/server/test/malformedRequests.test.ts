import { apiErrorSchema, pushResponseSchema } from '@kilowage/core';
import { generateDemoChanges } from '@kilowage/dev/demoData';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  createClient,
  createUser,
  expectError,
  NEW_PASSWORD,
  PASSWORD,
  sendRequest,
} from './support/api';
import { createDayChange } from './support/changes';
import { startSuiteServer } from './support/servers';

const { baseUrl } = await startSuiteServer();
const session = await createUser(baseUrl);
const { email } = session.user;

const VALID_BODIES = {
  '/auth/signup': { email, password: PASSWORD },
  '/auth/login': { email, password: PASSWORD },
  '/auth/refresh': { refreshToken: session.refreshToken },
  '/auth/logout': { refreshToken: session.refreshToken },
  '/auth/password': { currentPassword: PASSWORD, newPassword: NEW_PASSWORD },
  '/auth/recovery-code': { password: PASSWORD },
  '/auth/password-reset': { email, recoveryCode: 'ABCD', newPassword: NEW_PASSWORD },
  '/sync': { changes: [] },
};

const invalidFieldArbitrary = fc.oneof(
  fc.constantFrom(undefined, null, '', '\u0000'.repeat(600), '\ud800'.repeat(600)),
  fc.boolean(),
  fc.double(),
  fc.dictionary(fc.string(), fc.jsonValue()),
);

function sampleValues<Value>(arbitrary: fc.Arbitrary<Value>, sampleCount: number) {
  return fc.sample(arbitrary, { seed: 1, numRuns: sampleCount });
}

function expectClientError({ status, body }, input: unknown) {
  expect(String(status), JSON.stringify(input)).toMatch(/^4/);
  expect(apiErrorSchema.strict().safeParse(body).error).toBeUndefined();
}

/** Returns one copy of `value` for each of its nodes, with that node replaced. */
function listMutations(value: unknown, replacement: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [replacement];
  const childMutations = Object.entries(value).flatMap(([key, child]) =>
    listMutations(child, replacement).map((mutation) =>
      Object.assign(structuredClone(value), { [key]: mutation }),
    ),
  );
  return [replacement, ...childMutations];
}

it.each(Object.entries(VALID_BODIES))(
  'answers 4xx to malformed bodies on POST %s',
  async (path, validBody) => {
    const validText = JSON.stringify(validBody);
    const bodyArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.json(),
      fc.nat(validText.length - 1).map((length) => validText.slice(0, length)),
      fc
        .tuple(fc.constantFrom(...Object.keys(validBody)), invalidFieldArbitrary)
        .map(([field, value]) => JSON.stringify({ ...validBody, [field]: value })),
    );
    for (const body of sampleValues(bodyArbitrary, 60)) {
      expectClientError(await session.postText(path, body), body);
    }
    for (const contentType of ['text/plain', 'application/xml', 'multipart/form-data', ';']) {
      const client = createClient(baseUrl, session.accessToken, { 'Content-Type': contentType });
      expectClientError(await client.postText(path, validText), contentType);
    }
  },
);

it('answers 400 to an address with a NUL', async () => {
  expectError(await session.postLogin(`a\u0000${email}`, PASSWORD), 400, 'invalid_request');
});

it('answers 400 to malformed cursors', async () => {
  const cursors = [
    '',
    '%00',
    '%ff',
    'a&since=b',
    '0000-01-01T00:00:00.000Z',
    '2026-02-30T00:00:00.000Z',
  ];
  for (const cursor of [...cursors, ...sampleValues(fc.string().map(encodeURIComponent), 40)]) {
    expectError(await session.getJson(`/sync?since=${cursor}`), 400, 'invalid_request');
  }
});

it('answers 401 to malformed bearer tokens', async () => {
  const segmentArbitrary = fc.json().map((json) => Buffer.from(json).toString('base64url'));
  const jwtArbitrary = fc
    .array(segmentArbitrary, { minLength: 3, maxLength: 3 })
    .map((segments) => segments.join('.'));
  for (const token of sampleValues(fc.oneof(fc.string(), jwtArbitrary), 40)) {
    expectError(await createClient(baseUrl, token).pullPage(), 401, 'invalid_token');
    expectError(await createClient(baseUrl, token).deleteAccount(), 401, 'invalid_token');
  }
});

it.each([
  ['GET', '/%zz'],
  ['GET', '/account'],
  ['PUT', '/sync'],
  ['POST', '/health'],
])('answers 4xx to %s %s', async (method, path) => {
  expectClientError(await sendRequest(baseUrl + path, { method }), path);
});

it.each(
  [
    undefined,
    null,
    '',
    'abc',
    '\u0000',
    '\ud800',
    '1e9',
    '0000-01-01',
    -1,
    1e308,
    true,
    [],
    {},
  ].map((value) => [value]),
)('gives each change a result when any one of its fields is %j', async (replacement) => {
  const demoChanges = generateDemoChanges('2026-11-19');
  const mutations = ['payProfile', 'goal', 'payStub']
    .map((entity) => demoChanges.find((change) => change.entity === entity))
    .concat(createDayChange())
    .flatMap((change) => listMutations(change, replacement));
  const { body } = await session.pushChanges(mutations);
  expect(pushResponseSchema.parse(body).results).toHaveLength(mutations.length);
  expect((await session.pullPage()).status).toBe(200);
});
