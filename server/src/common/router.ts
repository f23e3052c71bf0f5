import { promisify } from 'node:util';
import { LIMITS } from '@outdo/domain';
import express, { type Request, type RequestHandler, Router } from 'express';
import { z } from 'zod';
import { UnauthorizedError, ValidationError } from './errors';
import type { RateLimiter } from './rate-limiter';
import { type Authenticate, getSuccessStatuses, type Route } from './route';

const MAX_REPORTED_FIELD_COUNT = 20;

export function createRouter(routes: Route[], authenticate: Authenticate, rateLimiter: RateLimiter): Router {
  const router = Router();
  // A literal path such as /matches/open must be registered before /matches/{id}.
  const orderedRoutes = routes.toSorted((left, right) => countParameters(left) - countParameters(right));
  for (const route of orderedRoutes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, createHandler(route, authenticate, rateLimiter));
  }
  return router;
}

function createHandler(route: Route, authenticate: Authenticate, rateLimiter: RateLimiter): RequestHandler {
  const readJsonBody = promisify(express.json({ limit: route.maxBodyBytes ?? LIMITS.jsonBodyBytes }));
  const bodySchema = route.body && z.compile(route.body);
  const responseSchema = route.response && z.compile(route.response);

  return async (request, response) => {
    const session = route.access === 'user' ? await authenticate(getBearerToken(request)) : undefined;
    if (route.rateLimit)
      await rateLimiter.consumeRequest(route.rateLimit, session?.userId ?? String(request.ip));
    if (route.body) await readJsonBody(request, response);

    response.status(getSuccessStatuses(route)[0]);
    const result = await route.handle({
      ...session,
      params: parseInput(route.params, request.params, 'path'),
      query: parseInput(route.query, request.query, 'query'),
      body: parseInput(bodySchema, request.body ?? {}, 'body'),
      request,
      response,
    });

    if (responseSchema) response.json(responseSchema.parse(result));
    else if (!route.rawContentType) response.end();
  };
}

function countParameters(route: Route): number {
  return route.path.split('{').length - 1;
}

function getBearerToken(request: Request): string {
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new UnauthorizedError('unauthorized', 'the Authorization header holds no bearer token');
  return token;
}

function parseInput<Output>(schema: z.ZodType<Output> | undefined, input: unknown, location: string): Output {
  if (!schema) return undefined as Output;
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_REPORTED_FIELD_COUNT);
  throw new ValidationError(
    Object.fromEntries(issues.map((issue) => [issue.path.join('.') || location, issue.message])),
  );
}
