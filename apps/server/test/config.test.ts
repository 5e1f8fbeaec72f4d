import { expect, it } from 'vitest';
import { loadConfig } from '../src/config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://kilowage@localhost/kilowage',
  JWT_SECRET: '8f2b61c0d97e4a35b1c86d02e7f94a53',
};

it('defaults to loopback, with no CORS origin and no trusted proxy', () => {
  expect(loadConfig({ ...REQUIRED_VARIABLES, PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    corsOrigins: [],
    trustedProxies: [],
  });
});

it('parses comma-separated lists', () => {
  const config = loadConfig({
    ...REQUIRED_VARIABLES,
    CORS_ORIGINS: 'https://app.example.com, http://localhost:8081',
    TRUSTED_PROXIES: '10.0.0.0/8,::1',
  });
  expect(config.corsOrigins).toEqual(['https://app.example.com', 'http://localhost:8081']);
  expect(config.trustedProxies).toEqual(['10.0.0.0/8', '::1']);
});

it.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://kilowage:hunter2@localhost/kilowage'],
  ['JWT_SECRET', undefined],
  ['JWT_SECRET', REQUIRED_VARIABLES.JWT_SECRET.slice(1)],
  ['JWT_SECRET', `${'a'.repeat(63)}b`],
  ['JWT_SECRET', 'my-jwt-secret-'.repeat(4)],
  ['PORT', '70000'],
  ['CORS_ORIGINS', '*'],
  ['CORS_ORIGINS', 'https://app.example.com/path'],
  ['TRUSTED_PROXIES', 'true'],
  ['MAX_REQUESTS_PER_IP', '-5'],
])('refuses %s=%s, naming the variable and not its value', (name, value) => {
  const loadInvalidConfig = () => loadConfig({ ...REQUIRED_VARIABLES, [name]: value });
  expect(loadInvalidConfig).toThrow(`${name}: `);
  expect(loadInvalidConfig).not.toThrow(String(value));
});
