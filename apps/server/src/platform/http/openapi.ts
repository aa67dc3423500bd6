import type { Endpoint } from '@water/core';
import { z } from 'zod';

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  return z.toJSONSchema(schema, { target: 'openapi-3.0', io });
}

function jsonContent(schema: z.ZodType, io: 'input' | 'output'): object {
  return { 'application/json': { schema: jsonSchema(schema, io) } };
}

function parameters(place: 'path' | 'query' | 'header', schema: z.ZodType | undefined): object[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = jsonSchema(schema, 'input');
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

const binary = { schema: { type: 'string', format: 'binary' } };
const retryKeyHeader = z.object({ 'Idempotency-Key': z.string() });
const refusal = z.looseObject({ code: z.string(), message: z.string() });

function operation({
  summary,
  access,
  params,
  query,
  body,
  retryKey,
  upload,
  reply,
}: Endpoint): object {
  const content = upload ? { 'image/*': binary } : body && jsonContent(body, 'input');
  return {
    summary,
    tags: [access],
    security: access === 'public' ? [] : [{ bearer: [] }],
    parameters: [
      ...parameters('path', params),
      ...parameters('query', query),
      ...parameters('header', retryKey && retryKeyHeader),
    ],
    requestBody: content && { content },
    responses: {
      200: {
        description: 'Done',
        content: reply ? jsonContent(reply, 'output') : { '*/*': binary },
      },
      '4XX': { description: 'Refused', content: jsonContent(refusal, 'output') },
    },
  };
}

export function describeApi(endpoints: readonly Endpoint[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {})[endpoint.method.toLowerCase()] =
      operation(endpoint);
  }
  return {
    openapi: '3.0.3',
    info: { title: 'Water Delivery Marketplace', version: '1' },
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  };
}
