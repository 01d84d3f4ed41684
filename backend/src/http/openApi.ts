import swagger from '@fastify/swagger';
import {
  campaignSchema,
  CONTENT_TYPES,
  customerSchema,
  dateSchema,
  dayReportSchema,
  emailSchema,
  errorBodySchema,
  idSchema,
  invoiceSchema,
  itemSchema,
  MAX_PUSH_RECORDS,
  memberSchema,
  periodClosingSchema,
  priceListSchema,
  ROUTES,
  saleDetailSchema,
  shopSchema,
  syncRecordSchema,
  timestampSchema,
  verificationSchema,
  zReportSchema,
  type RouteAccess,
  type RouteDefinition,
  type RouteName,
} from '@muselet/domain';
import Fastify, { type FastifySchema } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../../package.json';
import { buildRequestSchema } from './registerRoutes';

const NAMED_SCHEMAS = {
  Campaign: campaignSchema,
  Customer: customerSchema,
  Date: dateSchema,
  DayReport: dayReportSchema,
  Email: emailSchema,
  Error: errorBodySchema,
  Id: idSchema,
  Invoice: invoiceSchema,
  Item: itemSchema,
  Member: memberSchema,
  PeriodClosing: periodClosingSchema,
  PriceList: priceListSchema,
  Sale: saleDetailSchema,
  Shop: shopSchema,
  SyncRecord: syncRecordSchema,
  Timestamp: timestampSchema,
  Verification: verificationSchema,
  ZReport: zReportSchema,
};

const SECURITY_SCHEMES = {
  accessToken: { type: 'http', scheme: 'bearer' },
  shopId: { type: 'apiKey', in: 'header', name: 'X-Shop-Id' },
  deviceId: { type: 'apiKey', in: 'header', name: 'X-Device-Id' },
} as const;

const SHOP_SECURITY = [{ accessToken: [], shopId: [], deviceId: [] }];
const ACCESS_DOCUMENTATION: Record<RouteAccess, FastifySchema> = {
  public: { description: 'Needs no token.', security: [] },
  user: { description: 'For any signed-in user.', security: [{ accessToken: [] }] },
  member: { description: 'For an owner or a cashier of the shop.', security: SHOP_SECURITY },
  owner: { description: 'For an owner of the shop.', security: SHOP_SECURITY },
};

const DOCUMENT_CONTENT_TYPES: Partial<Record<RouteName, string>> = {
  downloadInvoice: CONTENT_TYPES.pdf,
  exportAccounts: CONTENT_TYPES.xlsx,
  exportList: CONTENT_TYPES.xlsx,
  getUnsubscribePage: 'text/html',
  unsubscribe: 'text/html',
};

/** The push route accepts any value as a record, in order to reject it alone. The document shows the valid ones. */
const DOCUMENTED_ROUTES = {
  ...ROUTES,
  pushRecords: {
    ...ROUTES.pushRecords,
    input: ROUTES.pushRecords.input.extend({ records: z.array(syncRecordSchema).max(MAX_PUSH_RECORDS) }),
  },
};

function buildResponse(description: string, schema: z.ZodType, contentType = 'application/json'): object {
  return { description, content: { [contentType]: { schema } } };
}

function buildSuccessResponse(name: RouteName): object {
  const { output } = ROUTES[name];
  const contentType = DOCUMENT_CONTENT_TYPES[name];
  if (contentType !== undefined) return { 200: buildResponse('The document', z.file(), contentType) };
  if (output instanceof z.ZodVoid) return { 204: z.null().describe('Success') };
  return { 200: buildResponse('Success', output) };
}

/** Describes `ROUTES` in OpenAPI 3.1. It needs no database. */
export async function buildOpenApiDocument(): Promise<object> {
  for (const [id, schema] of Object.entries(NAMED_SCHEMAS)) z.globalRegistry.add(schema, { id });

  const server = Fastify();
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Muselet API', version: manifest.version },
      components: { securitySchemes: SECURITY_SCHEMES },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  for (const [name, route] of Object.entries<RouteDefinition>(DOCUMENTED_ROUTES)) {
    const schema = {
      operationId: name,
      ...ACCESS_DOCUMENTATION[route.access],
      ...buildRequestSchema(route),
      response: {
        ...buildSuccessResponse(name as RouteName),
        default: buildResponse('Error', errorBodySchema),
      },
    };
    server.route({ method: route.method, url: route.path, schema, handler: () => undefined });
  }
  await server.ready();
  return server.swagger();
}
