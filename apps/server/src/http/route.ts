import type { Role } from '@airtest/domain';
import type { JsonSchema, ToJsonSchema } from 'arktype';
import type { Context } from 'hono';
import type { AppDeps } from '../deps';
import type { ErrorCode } from '../errors';

/** Who is calling. It comes from the access token, never from the request's body. */
export interface Session {
  id: string;
  userId: string;
  consultancyId: string;
  role: Role;
  deviceId: string;
}

export type Access = 'public' | 'user' | 'admin';

export interface Call<A extends Access, Body, Query> {
  deps: AppDeps;
  session: A extends 'public' ? undefined : Session;
  body: Body;
  query: Query;
  /** A part of the path, by its name in `path`. */
  param(name: string): string;
  c: Context;
}

/** The parts of an arktype schema that we use. Comparing with its whole type is too deep for the compiler. */
export interface Schema<T> {
  (value: unknown): unknown;
  infer: T;
  in: { toJsonSchema(options: ToJsonSchema.Options): JsonSchema };
}

export interface Route<A extends Access = Access, Body = unknown, Query = unknown, Reply = unknown> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** In Hono's syntax, such as `/api/people/:id`. */
  path: string;
  access: A;
  /** Spared the limit on rate. */
  unthrottled?: boolean;
  summary: string;
  /** A JSON body. */
  body?: Schema<Body>;
  maxBodyBytes?: number;
  query?: Schema<Query>;
  /** The JSON reply. With neither this nor `produces`, the reply is empty. */
  reply?: Schema<Reply>;
  /** The media types of a body, and of a reply, that is not JSON. */
  consumes?: string[];
  produces?: string[];
  /** The statuses of success, when they are not 200, or 204 for an empty reply. */
  statuses?: (200 | 201)[];
  /** Errors beyond those that `access`, `body` and `query` imply. */
  errors?: ErrorCode[];
  handle(call: Call<A, Body, Query>): Promise<NoInfer<Reply> | Response>;
}

/** One call of the API. The server's checks and the OpenAPI document are both made from it. */
export function defineRoute<A extends Access, Body = undefined, Query = undefined, Reply = void>(
  route: Route<A, Body, Query, Reply>,
): Route {
  return route as Route;
}
