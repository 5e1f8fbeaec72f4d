import swagger from '@fastify/swagger';
import { changeSchema } from '@kilowage/core';
import type { FastifyInstance } from 'fastify';
import { createJsonSchemaTransformObject, jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Serves `/openapi.json`, which describes the routes that are registered after this call. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  // No route schema refers to `changeSchema`, because each pushed change is validated alone.
  const schemaRegistry = z.registry<{ id?: string }>().add(changeSchema, { id: 'Change' });
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kilowage API', version: '1' },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: jsonSchemaTransform,
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });
  server.get('/openapi.json', { schema: { hide: true } }, async () => server.swagger());
}
