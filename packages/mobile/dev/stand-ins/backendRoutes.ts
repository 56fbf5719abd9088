// Types that tie FakeBackend's routes and bodies to the generated API schema.

import type { paths } from '../../src/services/schema';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** A route of the rider API, such as `GET /rides/{id}`. */
export type Route = {
  [Path in keyof paths]: {
    [M in Method]: paths[Path][M] extends { responses: unknown }
      ? `${Uppercase<M>} ${Path}`
      : never;
  }[Method];
}[keyof paths];

type Operation<R extends Route> =
  R extends `${infer M} ${infer Path extends keyof paths}`
    ? paths[Path][Lowercase<M> & Method]
    : never;

type JsonContent<Body> = { content: { 'application/json': Body } };

export type ResponseBody<R extends Route> =
  Operation<R> extends {
    responses:
      { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
  }
    ? Body
    : undefined;

export type RequestBody<R extends Route> =
  Operation<R> extends { requestBody: JsonContent<infer Body> }
    ? Body
    : undefined;

export interface RecordedRequest<R extends Route = Route> {
  route: R;
  /** The `{id}` segment of the path; empty if the route has none. */
  id: string;
  query: Record<string, string>;
  /** Keyed by lower-case name. */
  headers: Record<string, string>;
  body: RequestBody<R>;
}

export type RouteHandler<R extends Route> =
  ResponseBody<R> extends undefined
    ? (request: RecordedRequest<R>) => void
    : (
        request: RecordedRequest<R>
      ) => ResponseBody<R> | Promise<ResponseBody<R>>;

export type RouteTable = { [R in Route]?: RouteHandler<R> };
