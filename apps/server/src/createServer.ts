import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { fastify, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { registerAccountRoutes } from './auth/accountRoutes';
import { registerPasswordRoutes } from './auth/passwordRoutes';
import { registerSessionRoutes } from './auth/sessionRoutes';
import type { ServerConfig } from './config';
import { openDatabase } from './database/connection';
import { handleError, handleNotFound } from './http/errorHandler';
import { registerHealthRoute } from './http/healthRoute';
import { LOG_SERIALIZERS } from './http/logSerializers';
import { registerOpenApi } from './http/openApi';
import { createRequestRateHook } from './http/rateLimit';
import { DEFAULT_BODY_LIMIT_BYTES, REQUEST_TIMEOUT_MS } from './limits';
import { createServices } from './services';
import { registerSyncRoutes } from './sync/syncRoutes';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** Constructs the server without listening or migrating. Closing it closes its connection pool. */
export async function createServer(config: ServerConfig): Promise<FastifyInstance> {
  const server: FastifyInstance = fastify({
    logger: { level: config.logLevel, serializers: LOG_SERIALIZERS },
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // The default refuses the whole body, so one change would block the rest of its batch.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    // A request on an open connection is served during shutdown; the pool closes after it.
    return503OnClosing: false,
    frameworkErrors: handleError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleNotFound);

  await server.register(helmet);
  await server.register(cors, {
    origin: config.corsOrigins,
    methods: ['GET', 'POST', 'DELETE'],
    allowedHeaders: ['Authorization', 'Content-Type'],
    exposedHeaders: ['Retry-After'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  server.addHook('onSend', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
    // Shutdown closes idle connections once; a busy one would stay open and block it.
    if (!server.server.listening) reply.header('Connection', 'close');
  });
  await registerOpenApi(server);

  const database = openDatabase(config, server.log);
  server.addHook('onClose', () => database.$client.end());
  registerHealthRoute(server, database);

  const services = createServices(config, database);
  await server.register(async (rateLimitedScope) => {
    rateLimitedScope.decorateRequest('session');
    rateLimitedScope.addHook('onRequest', createRequestRateHook(config.maxRequestsPerIp));
    registerAccountRoutes(rateLimitedScope, services);
    registerSessionRoutes(rateLimitedScope, services);
    registerPasswordRoutes(rateLimitedScope, services);
    registerSyncRoutes(rateLimitedScope, services);
  });
  return server;
}
