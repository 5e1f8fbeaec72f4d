import { expect, test } from 'vitest';
import { loginRequestSchema, signupRequestSchema } from '../../src';
import { listIssues } from '../support/listIssues';

const EMAIL = 'pat@example.com';

test('the e-mail address is normalized and the password is unchanged', () => {
  expect(
    signupRequestSchema.parse({ email: " Pat.O'Neil+line@Example.COM ", password: ' Two Words ' }),
  ).toEqual({ email: "pat.o'neil+line@example.com", password: ' Two Words ' });
});

test.each([
  ['', 'required'],
  ['pat@example', 'invalid_email'],
  [`${'a'.repeat(243)}@example.com`, 'invalid_email'],
])('the e-mail address %j fails with %s', (email, code) => {
  expect(listIssues(signupRequestSchema, { email, password: 'a'.repeat(8) })).toEqual([
    `email ${code}`,
  ]);
});

test.each([
  [7, ['password password_too_short']],
  [8, []],
  [128, []],
  [129, ['password password_too_long']],
])('a new password of %i characters gives %j', (length, expected) => {
  expect(listIssues(signupRequestSchema, { email: EMAIL, password: 'a'.repeat(length) })).toEqual(
    expected,
  );
});

test('login requires a password but no minimum length', () => {
  expect(listIssues(loginRequestSchema, { email: EMAIL, password: 'a' })).toEqual([]);
  expect(listIssues(loginRequestSchema, { email: EMAIL, password: '' })).toEqual([
    'password required',
  ]);
});
