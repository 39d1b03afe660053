// Generates the OpenAPI document from the routes' own schemas and access levels.
import swagger from '@fastify/swagger';
import { errorSchema } from '@nearby/core';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { accessOf } from '../../model/accounts/access';
import type { App } from '../../platform/http/appType';

export async function addOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Nearby API', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const access = accessOf(input.route.config);
      const answers = input.schema?.response as object | undefined;
      const schema = {
        tags: [input.url.split('/')[1] ?? ''],
        ...input.schema,
        ...(answers && { response: { ...answers, default: errorSchema } }),
        security: access === 'public' ? [] : [{ token: [] }],
        'x-access': access,
      };
      return jsonSchemaTransform({ ...input, schema });
    },
  });
}
