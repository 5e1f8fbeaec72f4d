import { loadConfig, startServer, type ServerConfig } from '@kilowage/server';
import { createTemporaryDatabase } from './database';
import { createTestEnvironment } from './serverEnvironment';

export { revokeAllSessions } from '@kilowage/server';

export interface TestServerOptions {
  /** Defaults to a free port. */
  port?: number;
  corsOrigins?: string[];
  /** A database that the caller owns and `stopServer` keeps. Defaults to a temporary one. */
  databaseUrl?: string;
  config?: Partial<Omit<ServerConfig, 'databaseUrl'>>;
}

export interface TestServer {
  baseUrl: string;
  databaseUrl: string;
  stopServer: () => Promise<void>;
}

/** Starts the production server in this process, on loopback, with raised per-IP limits. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { port = 0, corsOrigins = [], config } = options;
  const { databaseUrl, dropDatabase } = options.databaseUrl
    ? { databaseUrl: options.databaseUrl, dropDatabase: undefined }
    : await createTemporaryDatabase();
  try {
    const baseConfig = loadConfig(createTestEnvironment(databaseUrl));
    const server = await startServer({
      ...baseConfig,
      logLevel: 'error',
      port,
      corsOrigins,
      ...config,
    });
    return {
      baseUrl: server.listeningOrigin,
      databaseUrl,
      async stopServer(): Promise<void> {
        await server.close();
        await dropDatabase?.();
      },
    };
  } catch (error) {
    await dropDatabase?.();
    throw error;
  }
}
