import type { components, paths } from './api.generated';

export type ApiSchemas = components['schemas'];
export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that offer `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];
type JsonContent<Holder> = Holder extends { content: { 'application/json': infer Json } } ? Json : void;

export type ApiResponse<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? JsonContent<Responses[Exclude<keyof Responses, 'default'>]>
    : never;

export type ApiBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { requestBody: { content: infer Content } }
    ? Content extends { 'application/json': infer Json }
      ? Json
      : FormData
    : undefined;

export type ApiQuery<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { parameters: { query?: infer Query } } ? Query : undefined;

export type ApiPathParams<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { parameters: { path: infer Params } } ? Params : undefined;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
