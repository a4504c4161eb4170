import { allEndpoints } from '@pabal/contract/all';
import { bytes, hasJsonBody, type Endpoint } from '@pabal/contract/core/endpoint';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import * as z from 'zod';

const schemaOf = (type: z.ZodType, io: 'input' | 'output') =>
  omit(
    z.toJSONSchema(type, {
      io,
      unrepresentable: 'any',
      // A named format says the same as its long pattern.
      override: ({ jsonSchema }) => jsonSchema.format && delete jsonSchema.pattern,
    }),
    '$schema',
  );

const json = (schema: object) => ({ 'application/json': { schema } });
const text = { type: 'string' };

const uploadBody = {
  'multipart/form-data': {
    schema: {
      type: 'object',
      required: ['file'],
      properties: { name: text, file: { ...text, format: 'binary' } },
    },
  },
};

const refusalBody = json({
  type: 'object',
  properties: {
    error: {
      type: 'object',
      properties: { code: text, message: text, fields: { type: 'object', additionalProperties: text } },
    },
  },
});

function operationOf(endpoint: Endpoint) {
  const input = schemaOf(endpoint.input, 'input') as z.core.JSONSchema.ObjectSchema;
  const inPath = [...endpoint.path.matchAll(/:(\w+)/g)].map(([, name = '']) => name);
  const body = {
    ...input,
    properties: omit(input.properties, inPath),
    required: input.required?.filter((name) => !inPath.includes(name)),
  };

  return {
    summary: endpoint.summary,
    description: `Caller: ${endpoint.caller}`,
    tags: [endpoint.path.split('/')[1]],
    security: endpoint.caller === 'anyone' ? [] : undefined,
    parameters: Object.entries(input.properties ?? {})
      .filter(([name]) => inPath.includes(name) || !hasJsonBody(endpoint))
      .map(([name, schema]) => ({
        name,
        in: inPath.includes(name) ? 'path' : 'query',
        required: input.required?.includes(name),
        schema,
      })),
    requestBody: endpoint.multipart
      ? { content: uploadBody }
      : hasJsonBody(endpoint)
        ? { content: json(body) }
        : undefined,
    responses: {
      '2XX':
        endpoint.output === bytes
          ? { description: 'The file', content: { '*/*': {} } }
          : { description: 'The answer', content: json(schemaOf(endpoint.output, 'output')) },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

const byPath = groupBy(allEndpoints, ({ path }) => path.replace(/:(\w+)/g, '{$1}'));

export const openApi = {
  openapi: '3.1.0',
  info: { title: 'Pabal', version: '1' },
  servers: [{ url: '/api' }],
  security: [{ bearer: [] }],
  components: {
    securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    responses: { Refusal: { description: 'A refusal', content: refusalBody } },
  },
  paths: mapValues(byPath, (endpoints) =>
    Object.fromEntries(endpoints.map((endpoint) => [endpoint.method.toLowerCase(), operationOf(endpoint)])),
  ),
};
