import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createTemporaryDirectory, runExpoCommand } from './expoCli';

const HTTP_URL = 'http://api.kilowage.invalid';
const EXPECTED_FAILURE = {
  output: expect.stringContaining('EXPO_PUBLIC_API_URL must be an https:// URL'),
};

const bundlePath = join(createTemporaryDirectory(), 'main.jsbundle');

// Xcode and Gradle bundle a release with `expo export:embed --dev false`.
test.each([undefined, HTTP_URL, 'https://'])('a release build refuses %s', async (apiUrl) => {
  const build = runExpoCommand(
    ['expo', 'export:embed', '--platform', 'ios', '--dev', 'false', '--bundle-output', bundlePath],
    { EXPO_PUBLIC_API_URL: apiUrl },
  );

  await expect(build).rejects.toMatchObject(EXPECTED_FAILURE);
});

test('EAS Build refuses an HTTP address before it compiles anything', async () => {
  const evaluation = runExpoCommand(['expo', 'config'], {
    EAS_BUILD: 'true',
    EXPO_PUBLIC_API_URL: HTTP_URL,
  });

  await expect(evaluation).rejects.toMatchObject(EXPECTED_FAILURE);
});

test('development accepts an HTTP address', async () => {
  const { stdout } = await runExpoCommand(['expo', 'config', '--json'], {
    EXPO_PUBLIC_API_URL: HTTP_URL,
  });

  expect(JSON.parse(stdout).name).toBe('Kilowage');
});
