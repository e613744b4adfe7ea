import { type JsonSchema, type } from 'arktype';
import { description, version } from '../../../package.json';
import { type ErrorCode, ERRORS } from './errors';
import { defineRoute, type Route, type Schema } from './http/route';

const PARAMETER = /:(\w+)(\{[^}]*\})?/g;

const ErrorReply = type({ code: type.enumerated(...Object.keys(ERRORS)), message: 'string', 'field?': 'string' });

/** Checks that JSON Schema cannot express are left out, so the document may allow more than the server does. */
const jsonSchema = (schema: Schema<unknown>): JsonSchema =>
  schema.in.toJsonSchema({ dialect: null, fallback: (context) => context.base });

const json = (schema: object): object => ({ 'application/json': { schema } });

const binary = (types: string[]): object => Object.fromEntries(types.map((mediaType) => [mediaType, {}]));

function errorsOf({ access, unthrottled, body, query, errors = [] }: Route): ErrorCode[] {
  const codes: ErrorCode[] = unthrottled ? [...errors] : ['throttled', ...errors];
  if (access !== 'public') codes.push('unauthenticated');
  if (access === 'admin') codes.push('forbidden');
  if (body || query) codes.push('invalid');
  if (body) codes.push('bad_json', 'too_deep', 'too_large');
  return [...new Set(codes)];
}

function responses(route: Route): object {
  const content = route.reply ? json(jsonSchema(route.reply)) : route.produces && binary(route.produces);
  const replies: Record<number, { description: string; content?: object }> = {};
  for (const status of route.statuses ?? [content ? 200 : 204])
    replies[status] = { description: status === 201 ? 'Created' : 'Success', content };
  for (const code of errorsOf(route)) {
    const [status, message] = ERRORS[code];
    replies[status] = {
      description: `${replies[status]?.description ?? ''}\n\n\`${code}\`: ${message}`.trim(),
      content: json({ $ref: '#/components/schemas/Error' }),
    };
  }
  return replies;
}

function parameters({ path, query }: Route): object[] {
  const { properties = {}, required = [] } = query ? (jsonSchema(query) as JsonSchema.Object) : {};
  return [
    ...[...path.matchAll(PARAMETER)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string' },
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
}

function operation(route: Route): object {
  const content = route.body ? json(jsonSchema(route.body)) : route.consumes && binary(route.consumes);
  return {
    summary: route.summary,
    description: route.access === 'admin' ? 'Admins only.' : undefined,
    security: route.access === 'public' ? [] : undefined,
    parameters: parameters(route),
    requestBody: content && { required: true, content },
    responses: responses(route),
  };
}

function openApiDocument(routes: Route[]): object {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(PARAMETER, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Asbestos Air Test Reporting', description, version },
    security: [{ accessToken: [] }],
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      schemas: { Error: jsonSchema(ErrorReply) },
    },
  };
}

export function openApiRoute(routes: () => Route[]): Route {
  let document: object | undefined;
  return defineRoute({
    method: 'GET',
    path: '/api/openapi.json',
    access: 'public',
    summary: 'This document',
    reply: type('object'),
    handle: async () => (document ??= openApiDocument(routes())),
  });
}
