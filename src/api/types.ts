import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'patch' | 'delete';

/** The path templates that accept `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

export type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

export type UrlParameters<Op> = Op extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

export type RequestBody<Op> = Op extends { requestBody: { content: infer Content } }
  ? { body: Content extends { 'application/json': infer Json } ? Json : FormData }
  : { body?: never };

type JsonContent<Response> = Response extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;

export type ResponseBody<Op> = Op extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;
