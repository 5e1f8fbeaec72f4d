import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { createTemporaryDirectory, RELEASE_API_URL, runExpoCommand } from './expoCli';

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

const temporaryDirectory = createTemporaryDirectory();
const outputDirectory = join(temporaryDirectory, 'export');

function readOutputFile(path) {
  return readFileSync(join(outputDirectory, path));
}

function getBundlePath(platform) {
  return JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform].bundle;
}

beforeAll(async () => {
  // Metro caches inlined variables under TMPDIR; RELEASE_API_URL must not reach a later export.
  await runExpoCommand(['expo', 'export', '--source-maps', '--output-dir', outputDirectory], {
    TMPDIR: temporaryDirectory,
    TEMP: temporaryDirectory,
  });
});

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('is Hermes bytecode with the configured API address', () => {
    const bundle = readOutputFile(getBundlePath(platform));

    expect(bundle.readBigUInt64LE()).toBe(HERMES_MAGIC_NUMBER);
    expect(bundle.includes(RELEASE_API_URL)).toBe(true);
  });

  test('holds only the app, core and their dependencies', () => {
    const { sources } = JSON.parse(readOutputFile(`${getBundlePath(platform)}.map`));
    const toolingPattern = /(^|\/)(dev|e2e|benchmarks|test|apps\/server)\/|\.test\.tsx?$/;
    const projectSources = sources.filter((source) => !source.includes('node_modules/'));

    expect(projectSources).toContain('/apps/mobile/src/App.tsx');
    expect(projectSources.filter((source) => toolingPattern.test(source))).toEqual([]);
    expect(sources.filter((source) => source.includes('/react-native-web/'))).toEqual([]);
  });
});
