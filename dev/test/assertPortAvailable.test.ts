import { expect, it } from 'vitest';
import { assertPortAvailable } from '../src/launcher/assertPortAvailable';
import { occupyPort } from './occupyPort';

it('names a port that is in use and what needs it', async () => {
  const port = await occupyPort();
  await expect(assertPortAvailable('127.0.0.1', port, 'the API')).rejects.toThrow(
    `Port ${port}, which the API needs, is in use.`,
  );
});
