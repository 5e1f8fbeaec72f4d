import { revokeAllSessions } from './auth/revokeAllSessions';
import { loadConfig } from './config';
import { runCommand } from './runCommand';

await runCommand(async () => {
  const sessionCount = await revokeAllSessions(loadConfig(process.env).databaseUrl);
  process.stdout.write(`Revoked sign-in sessions: ${sessionCount}\n`);
});
