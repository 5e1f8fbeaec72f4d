import type { FastifyInstance } from 'fastify';
import { applyMigrations } from './applyMigrations';
import type { ServerConfig } from './config';
import { createServer } from './createServer';

/** Applies pending migrations, then listens on `config.host` and `config.port`. */
export async function startServer(config: ServerConfig): Promise<FastifyInstance> {
  await applyMigrations(config.databaseUrl);
  const server = await createServer(config);
  await server.listen({ host: config.host, port: config.port });
  return server;
}
