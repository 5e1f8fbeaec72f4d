import { resolve } from 'node:path';
import spawn from 'nano-spawn';

/** Writes a production web build that calls the API at `/api` on its own origin. */
export async function exportPreview(outputDirectory: string): Promise<void> {
  await spawn('npm', ['run', 'export', '--', '--output-dir', resolve(outputDirectory)], {
    cwd: new URL('..', import.meta.url),
    stderr: 'inherit',
  });
}
