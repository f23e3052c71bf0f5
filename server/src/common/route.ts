import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { RateLimit } from './rate-limiter';

export interface Session {
  userId: string;
  sessionId: string;
}

/** Resolves an access token to its session, or rejects with `UnauthorizedError`. */
export type Authenticate = (accessToken: string) => Promise<Session>;

type Access = 'public' | 'user';
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

type RouteInput<RouteAccess extends Access, Params, Query, Body> = {
  params: Parsed<Params>;
  query: Parsed<Query>;
  body: Parsed<Body>;
  request: Request;
  response: Response;
} & (RouteAccess extends 'user' ? Session : unknown);

interface RouteDefinition<RouteAccess extends Access, Params, Query, Body, Result> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI form: `/users/{id}`. */
  path: string;
  access: RouteAccess;
  params?: Params;
  query?: Query;
  body?: Body;
  maxBodyBytes?: number;
  /** The name of the file field of a multipart request, which the handler reads from `request`. */
  fileField?: string;
  /** The JSON response. Undeclared fields are removed from it. Without it, the status is 204. */
  response?: Result;
  /** The content type of a response that the handler writes to `response` itself. */
  rawContentType?: string;
  /** The first is the default; the handler selects another with `response.status`. */
  successStatuses?: [number, ...number[]];
  /** Counted per user, or per address on a public route. */
  rateLimit?: RateLimit;
  handle(
    input: RouteInput<RouteAccess, Params, Query, Body>,
  ): Promise<Result extends z.ZodType ? z.input<Result> : void>;
}

export type Route = RouteDefinition<Access, z.ZodObject, z.ZodObject, z.ZodType, z.ZodType>;

/** Declares an operation once, for validation, access control and the OpenAPI document. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Body extends z.ZodType | undefined = undefined,
  Result extends z.ZodType | undefined = undefined,
>(definition: RouteDefinition<RouteAccess, Params, Query, Body, Result>): Route {
  return definition as unknown as Route;
}

export function getSuccessStatuses(route: Route): [number, ...number[]] {
  return route.successStatuses ?? [route.response || route.rawContentType ? 200 : 204];
}
