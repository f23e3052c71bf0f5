import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import { getSuccessStatuses, type Route } from './route';
import { errorSchema } from './schemas';

export function createOpenApiDocument(routes: Route[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    paths[route.path] = { ...paths[route.path], [route.method]: createOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Outdo API', version: '1.0.0' },
    security: [{ bearerAuth: [] }],
    components: { securitySchemes: { bearerAuth: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    paths,
  });
}

function createOperation(route: Route): ZodOpenApiOperationObject {
  const success = { description: 'Success', content: getResponseContent(route) };
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: route.access === 'public' ? [] : undefined,
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
    },
    requestBody: getRequestBody(route),
    responses: {
      ...Object.fromEntries(getSuccessStatuses(route).map((status) => [status, success])),
      default: { description: 'Error', content: { 'application/json': { schema: errorSchema } } },
    },
  };
}

function getRequestBody({ body, fileField }: Route): ZodOpenApiOperationObject['requestBody'] {
  if (fileField) {
    const schema = z.object({ [fileField]: z.string().meta({ format: 'binary' }) });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function getResponseContent({ response, rawContentType }: Route) {
  if (rawContentType) return { [rawContentType]: { schema: z.string() } };
  return response && { 'application/json': { schema: response } };
}
