import {
  documentSchema,
  getPathParameterNames,
  MAX_PUSH_BYTES,
  ROUTES,
  type DocumentResponse,
  type RouteDefinition,
  type RouteName,
} from '@muselet/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import { authorizeRequest } from '../auth/authorization';
import type { ServerContext } from '../context';
import type { Handlers } from './handlerTypes';

const MAX_PUBLIC_BODY_BYTES = 64 * 1024;

type UntypedHandler = (context: ServerContext, input: object) => Promise<unknown>;

declare module 'fastify' {
  interface FastifyRequest {
    handlerContext: ServerContext;
  }
}

/** Splits the route's input schema into Fastify's path, query and body schemas. */
export function buildRequestSchema({ method, path, input }: RouteDefinition): FastifySchema {
  const parameterNames = getPathParameterNames(path);
  const entries = Object.entries(input.shape);
  const parameters = entries.filter(([name]) => parameterNames.includes(name));
  const fields = entries.filter(([name]) => !parameterNames.includes(name));
  return {
    ...(parameters.length > 0 && { params: z.object(Object.fromEntries(parameters)) }),
    ...(fields.length > 0 && {
      [method === 'GET' ? 'querystring' : 'body']: z.object(Object.fromEntries(fields)),
    }),
  };
}

function getValidatedInput(request: FastifyRequest, schema: FastifySchema): object {
  return {
    ...(schema.querystring !== undefined && (request.query as object)),
    ...(schema.body !== undefined && (request.body as object)),
    ...(request.params as object),
  };
}

function sendDocument(reply: FastifyReply, { contentType, fileName, body }: DocumentResponse): FastifyReply {
  if (fileName !== undefined) reply.header('content-disposition', `attachment; filename="${fileName}"`);
  return reply.type(contentType).send(body);
}

export function registerRoutes(server: FastifyInstance, context: ServerContext, handlers: Handlers): void {
  const ipRateLimit = {
    max: context.signInLimits.requestsPerIp.max,
    timeWindow: context.signInLimits.requestsPerIp.windowMs,
  };
  server.decorateRequest('handlerContext');

  for (const [name, route] of Object.entries<RouteDefinition>(ROUTES)) {
    // `Handlers` pairs each name with its own context and input types, which a loop cannot express.
    const handleRequest = handlers[name as RouteName] as UntypedHandler;
    const schema = buildRequestSchema(route);
    server.route({
      method: route.method,
      url: route.path,
      schema,
      bodyLimit: route.maxBodyBytes ?? (route.access === 'public' ? MAX_PUBLIC_BODY_BYTES : MAX_PUSH_BYTES),
      config: { rateLimit: route.isRateLimitedByIp === true && ipRateLimit },
      // Authorization comes before the body is read, so a stranger's upload is never parsed.
      onRequest: async (request) => {
        request.handlerContext = await authorizeRequest(context, route.access, request.headers);
      },
      handler: async (request, reply) => {
        const output = await handleRequest(request.handlerContext, getValidatedInput(request, schema));
        reply.header('cache-control', 'no-store');
        if (route.output === documentSchema) return sendDocument(reply, output as DocumentResponse);
        return reply.code(output === undefined ? 204 : 200).send(output);
      },
    });
  }
}
