import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseEnv } from 'node:util';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** The variables of the repository's `.env` file, overridden by those of the process. */
export function readEnvironment(): Record<string, string | undefined> {
  const filePath = join(REPOSITORY_DIRECTORY, '.env');
  const fileVariables = existsSync(filePath) ? parseEnv(readFileSync(filePath, 'utf8')) : {};
  return { ...fileVariables, ...process.env };
}
