import { writeFileSync } from 'node:fs';

import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { type Endpoint, ENDPOINTS } from '../src/schemas/endpoints.js';
import { errorResponseSchema } from '../src/schemas/errors.js';
import { LIMITS } from '../src/schemas/limits.js';
import { pushPayloadSchema } from '../src/schemas/realtime.js';

function createRoute(operationId: string, endpoint: Endpoint): RouteConfig {
  const { method, path, summary, isPublic, params, query, body } = endpoint;
  return {
    operationId,
    method,
    path,
    summary,
    security: isPublic ? [] : [{ sessionToken: [] }],
    request: {
      params,
      query,
      body: body && {
        required: true,
        content: { 'application/json': { schema: body } },
      },
    },
    responses: {
      200: {
        description: 'Success',
        content: {
          'application/json': { schema: endpoint.response ?? z.object({}) },
        },
      },
      default: {
        description: 'Error',
        content: { 'application/json': { schema: errorResponseSchema } },
      },
    },
  };
}

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', 'sessionToken', {
  type: 'http',
  scheme: 'bearer',
});
for (const [operationId, endpoint] of Object.entries(ENDPOINTS)) {
  registry.registerPath(createRoute(operationId, endpoint));
}

const document = new OpenApiGeneratorV31([
  ...registry.definitions,
  pushPayloadSchema,
]).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Fondly API', version: '1.0.0' },
  'x-limits': LIMITS,
});

writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
