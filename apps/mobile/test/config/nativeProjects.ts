import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { glob } from 'tinyglobby';
import { APP_DIRECTORY, runExpoCommand } from './expoCli';

/** Runs `expo prebuild` on a copy of the app's configuration. */
export async function generateNativeProjects(projectDirectory: string) {
  for (const name of ['app.config.ts', 'assets', 'package.json']) {
    cpSync(join(APP_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    join(APP_DIRECTORY, '../../node_modules'),
    join(projectDirectory, 'node_modules'),
    'junction',
  );
  await runExpoCommand(['expo', 'prebuild', projectDirectory, '--no-install']);
}

/** Reads the matching files of every installed package, a superset of the autolinked ones. */
export async function readLibraryFiles(pattern: string) {
  const paths = await glob(
    [`node_modules/**/${pattern}`, `apps/mobile/node_modules/**/${pattern}`],
    { cwd: join(APP_DIRECTORY, '../..'), absolute: true },
  );
  return paths.map((path) => readFileSync(path, 'utf8'));
}
