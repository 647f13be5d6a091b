import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { errorBodySchema } from '../utils/errors.js';
import { noContentResponse } from '../utils/schemas.js';

/** Makes the Zod schemas of the routes the source of validation, serialization and the OpenAPI document. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.addHook('preHandler', async (request, reply) => {
    if (request.routeOptions.schema?.response === noContentResponse) {
      reply.status(204);
    }
  });

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Pilcrow', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) =>
      jsonSchemaTransform({
        ...input,
        schema: {
          ...input.schema,
          security: input.route.config?.access === 'public' ? [] : [{ accessToken: [] }],
          response: { ...(input.schema?.response as object), default: errorBodySchema },
        },
      }),
    transformObject: jsonSchemaTransformObject,
  });
}
