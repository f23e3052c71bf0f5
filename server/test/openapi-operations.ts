import { readFileSync } from 'node:fs';
import type { Route } from '../src/common/route';

export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  const?: unknown;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  minItems?: number;
  maxItems?: number;
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  exclusiveMinimum?: number;
  maximum?: number;
}

interface OperationObject {
  security?: unknown[];
  parameters?: { in: string; name: string; required?: boolean; schema: JsonSchema }[];
  requestBody?: { content: Partial<Record<string, { schema: JsonSchema }>> };
}

export interface Operation {
  method: Route['method'];
  path: string;
  isPublic: boolean;
  pathSchema: JsonSchema;
  querySchema: JsonSchema;
  bodySchema?: JsonSchema;
}

const document = JSON.parse(readFileSync(new URL('../openapi.json', import.meta.url), 'utf8')) as {
  paths: Record<string, Record<Route['method'], OperationObject>>;
  components: { schemas: Record<string, JsonSchema> };
};

/** Follows references, and takes the first alternative of a union. */
export function resolveSchema(schema: JsonSchema): JsonSchema {
  const next = schema.$ref
    ? document.components.schemas[schema.$ref.split('/').at(-1) ?? '']
    : (schema.anyOf ?? schema.oneOf)?.[0];
  return next ? resolveSchema(next) : { ...schema, type: [schema.type].flat()[0] };
}

function toObjectSchema(operation: OperationObject, location: string): JsonSchema {
  const parameters = (operation.parameters ?? []).filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
  };
}

export const OPERATIONS: Operation[] = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    method: method as Route['method'],
    path,
    isPublic: operation.security?.length === 0,
    pathSchema: toObjectSchema(operation, 'path'),
    querySchema: toObjectSchema(operation, 'query'),
    bodySchema: operation.requestBody?.content['application/json']?.schema,
  })),
);

export function buildUrl(operation: Operation, pathValues: object, query: object = {}): string {
  const path = operation.path.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(pathValues[name as never])),
  );
  const queryEntries = Object.entries(query).filter(([, value]) => value !== undefined);
  return `${path}?${new URLSearchParams(queryEntries.map(([name, value]): [string, string] => [name, String(value)])).toString()}`;
}
