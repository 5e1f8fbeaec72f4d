import closeWithGrace from 'close-with-grace';
import { loadConfig } from './config';
import { runCommand } from './runCommand';
import { startServer } from './startServer';

const SHUTDOWN_TIMEOUT_MS = 20_000;

await runCommand(async () => {
  const server = await startServer(loadConfig(process.env));
  closeWithGrace(
    {
      delay: SHUTDOWN_TIMEOUT_MS,
      logger: server.log,
      // The default handler logs the error's message, which can hold query parameters.
      onSecondError: (err) => server.log.fatal({ err }, 'uncaught error during shutdown'),
    },
    async ({ err, signal }) => {
      if (err) server.log.fatal({ err }, 'uncaught error');
      server.log.info({ signal }, 'shutting down');
      await server.close();
    },
  );
});
