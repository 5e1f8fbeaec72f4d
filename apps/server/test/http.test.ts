import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { createClient, createUser, sendRequest } from './support/api';
import { startSuiteServer } from './support/servers';

const ALLOWED_ORIGIN = 'https://app.example.com';
const { baseUrl, anonymousClient } = await startSuiteServer({ corsOrigins: [ALLOWED_ORIGIN] });

function sendPreflight(origin: string) {
  const headers = { Origin: origin, 'Access-Control-Request-Method': 'DELETE' };
  return sendRequest(`${baseUrl}/account`, { method: 'OPTIONS', headers });
}

it('sends security headers and forbids caching', async () => {
  const { headers } = await anonymousClient.getJson('/health');
  expect(Object.fromEntries(headers)).toMatchObject({
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

it('allows a cacheable preflight for DELETE from configured origins only', async () => {
  expect(Object.fromEntries((await sendPreflight(ALLOWED_ORIGIN)).headers)).toMatchObject({
    'access-control-allow-origin': ALLOWED_ORIGIN,
    'access-control-allow-methods': 'GET, POST, DELETE',
    'access-control-allow-headers': 'Authorization, Content-Type',
    'access-control-max-age': '7200',
  });
  const { headers } = await sendPreflight('https://other.example.com');
  expect(headers.has('Access-Control-Allow-Origin')).toBe(false);
});

it('exposes Retry-After on an error response', async () => {
  const { headers } = await createClient(baseUrl, undefined, { Origin: ALLOWED_ORIGIN }).pullPage();
  expect(headers.get('Access-Control-Allow-Origin')).toBe(ALLOWED_ORIGIN);
  expect(headers.get('Access-Control-Expose-Headers')).toBe('Retry-After');
});

it.each([
  ['/auth/login', 8192],
  ['/sync', 16_777_216],
])('refuses a body for %s above %i bytes before it is sent', async (path, limitBytes) => {
  const { accessToken } = await createUser(baseUrl);
  const headers = {
    Authorization: `Bearer ${accessToken}`,
    'Content-Type': 'application/json',
    'Content-Length': limitBytes + 1,
  };
  const pendingRequest = request(baseUrl + path, { method: 'POST', headers });
  pendingRequest.flushHeaders();
  const [response] = await once(pendingRequest, 'response');
  expect(response.statusCode).toBe(413);
  expect(await json(response)).toEqual({
    code: 'payload_too_large',
    message: `The request body exceeds ${limitBytes} bytes.`,
  });
  pendingRequest.destroy();
});

it('describes every route and the change format in OpenAPI', async () => {
  const { paths, components } = (await anonymousClient.getJson('/openapi.json')).body;
  const operations = Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => `${method} ${path}`),
  );
  expect(operations.sort()).toEqual([
    'delete /account',
    'get /health',
    'get /sync',
    'post /auth/login',
    'post /auth/logout',
    'post /auth/password',
    'post /auth/password-reset',
    'post /auth/recovery-code',
    'post /auth/refresh',
    'post /auth/signup',
    'post /sync',
  ]);
  const { schema } = paths['/auth/signup'].post.requestBody.content['application/json'];
  expect(schema.properties.password).toMatchObject({ minLength: 8, maxLength: 128 });
  expect(JSON.stringify(components.schemas.ChangeInput)).toContain('rateSnapshot');
});
