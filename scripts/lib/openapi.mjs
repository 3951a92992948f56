import { readFileSync } from 'node:fs';
import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { routes } from '../../server/features/index.js';
import { fullPath, routeKey } from '../../server/platform/http/routes.js';
import { REPLIES } from '../../server/replies/index.js';
import { inRoot } from './files.mjs';

export const OPENAPI_FILE = inRoot('docs/openapi.json');

const CALLERS = {
  public: 'Anyone',
  user: 'Anyone signed in',
  member: 'Members',
  leader: 'Administrators and leaders',
  admin: 'Administrators',
};

const refusal = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      reason: z.string().optional(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .meta({ id: 'Refusal' });

function bodyOf({ body, upload }) {
  if (!body && !upload) return undefined;
  const file = z.string().meta({ format: 'binary' });
  return {
    content: {
      ...(body && { 'application/json': { schema: body } }),
      ...(upload && { 'multipart/form-data': { schema: z.object({ ...body?.shape, [upload]: file }) } }),
    },
  };
}

function contentOf(route) {
  const schema = REPLIES[routeKey(route)];
  return schema ? { 'application/json': { schema } } : route.produces && { [route.produces]: {} };
}

function describe(route) {
  const path = fullPath(route).replace(/:(\w+)/g, '{$1}');
  const names = [...path.matchAll(/{(\w+)}/g)].map(([, name]) => name);
  return {
    method: route.method,
    path,
    summary: route.summary,
    tags: [CALLERS[route.access]],
    security: route.access === 'public' ? [] : [{ session: [] }],
    request: {
      params: z.object(Object.fromEntries(names.map((name) => [name, z.string()]))),
      query: route.query,
      body: bodyOf(route),
    },
    responses: {
      [route.status ?? '2XX']: {
        description: 'Success',
        content: contentOf(route),
      },
      '4XX': {
        description: 'A refusal, worded in the Accept-Language',
        content: { 'application/json': { schema: refusal } },
      },
    },
  };
}

export function openApiText() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  for (const route of routes.filter(({ isPage }) => !isPage)) registry.registerPath(describe(route));
  const { version } = JSON.parse(readFileSync(inRoot('package.json')));
  const info = { title: 'Community Contact Network', version };
  const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({ openapi: '3.1.0', info });
  return `${JSON.stringify(document, null, 1)}\n`;
}
