import { z } from 'zod';
import { campaignFieldsSchema, campaignSchema, segmentSchema } from '../campaign/campaign';
import { countSchema, createTextSchema, idSchema } from '../common/fields';
import {
  documentSchema,
  emptyInputSchema,
  idInputSchema,
  MAIL_ROUTE_TIMEOUT_MS,
  type RouteTable,
} from './routeDefinition';

const unsubscribeRoute = {
  path: '/unsubscribe/:token',
  access: 'public',
  input: z.object({ token: createTextSchema(100) }),
  output: documentSchema,
} as const;

export const campaignRoutes = {
  /** Latest first. */
  listCampaigns: {
    method: 'GET',
    path: '/campaigns',
    access: 'owner',
    input: emptyInputSchema,
    output: z.object({ campaigns: z.array(campaignSchema) }),
  },
  getCampaign: {
    method: 'GET',
    path: '/campaigns/:id',
    access: 'owner',
    input: idInputSchema,
    output: campaignSchema,
  },
  /** Creates a draft if `id` is new. Only a draft can be changed or deleted. */
  saveCampaign: {
    method: 'PUT',
    path: '/campaigns/:id',
    access: 'owner',
    input: campaignFieldsSchema.extend({ id: idSchema }),
    output: z.void(),
  },
  deleteCampaign: {
    method: 'DELETE',
    path: '/campaigns/:id',
    access: 'owner',
    input: idInputSchema,
    output: z.void(),
  },
  countRecipients: {
    method: 'POST',
    path: '/campaigns/recipient-count',
    access: 'owner',
    input: z.object({ segment: segmentSchema }),
    output: z.object({ recipientCount: countSchema }),
  },
  /** Sends the message to the caller alone. */
  sendTestMessage: {
    method: 'POST',
    path: '/campaigns/test',
    access: 'owner',
    input: campaignFieldsSchema,
    output: z.void(),
    timeoutMs: MAIL_ROUTE_TIMEOUT_MS,
  },
  /** Queues a draft, or the remaining recipients of a failed campaign. Otherwise it does nothing. */
  sendCampaign: {
    method: 'POST',
    path: '/campaigns/:id/send',
    access: 'owner',
    input: idInputSchema,
    output: campaignSchema,
  },
  /** Changes nothing, so that a mail scanner that follows the link unsubscribes nobody. */
  getUnsubscribePage: { ...unsubscribeRoute, method: 'GET' },
  unsubscribe: { ...unsubscribeRoute, method: 'POST' },
} as const satisfies RouteTable;
