import { execSync } from 'node:child_process';
import { resolveDatabaseUrl, runMaintenanceStatement } from '@kilowage/dev/database';
import type { TestProject } from 'vitest/node';

/** Reports an unreachable PostgreSQL once, and builds the bundle that the process tests run. */
export default async function prepareTestRun(project: TestProject) {
  await runMaintenanceStatement(resolveDatabaseUrl(), 'select 1');
  execSync('npm run build', { cwd: project.config.root, stdio: 'pipe' });
}
